import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';

/** Floats above every screen, since the language toggle saves a setting from any tab. */
export function SettingSaveError(): ReactNode {
  const { hasSaveError, dismissSaveError } = useStore(useRuntime().settingsStore);
  const { top } = useSafeAreaInsets();
  if (!hasSaveError) return null;

  return (
    <View style={[styles.overlay, { top }]}>
      <ErrorBanner
        message="Couldn't save that setting. Check that your device has free storage."
        action={{ label: 'OK', onPress: dismissSaveError }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...CONTENT_COLUMN, position: 'absolute', paddingHorizontal: GUTTER },
});
