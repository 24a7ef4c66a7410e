import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openStudyTab } from '@/components/app/openStudyTab';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { SPACE } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import { resetProgress, type ResetScope } from '@/lib/sync/reset';
import { readResetPreview } from '@/lib/sync/resetPreview';

import { ResetForm } from './ResetForm';

const COMPLETION_MESSAGES: Record<ResetScope, string> = {
  allDevices: 'Every form is new again. Your other devices follow the next time they sync.',
  thisDevice: 'Every form is new again on this device.',
};

export function ResetScreen(): ReactNode {
  const { database, services } = useRuntime();
  const router = useRouter();
  const { bottom } = useSafeAreaInsets();
  const previewQuery = useUserQuery(['resetPreview'], readResetPreview);
  const reset = useMutation({
    mutationFn: (scope: ResetScope) => resetProgress(database, scope, services.getNow()),
  });

  return (
    <Screen>
      <NavigationBar title="Reset progress" />
      {reset.isSuccess ? (
        <StatusMessage
          icon={CircleCheck}
          title="Progress reset"
          message={COMPLETION_MESSAGES[reset.variables]}
          action={{ label: 'Go to Study', onPress: () => openStudyTab(router) }}
        />
      ) : (
        // The footer ends in the bottom inset. The offset lets the keyboard cover all but a gap.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={Math.min(0, SPACE.md - bottom)}
          style={styles.body}
        >
          <QueryView query={previewQuery}>
            {(preview) => (
              // The key discards the typed confirmation if the scope changes.
              <ResetForm
                key={preview.scope}
                preview={preview}
                isResetting={reset.isPending}
                hasError={reset.isError}
                onReset={() => reset.mutate(preview.scope)}
              />
            )}
          </QueryView>
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
