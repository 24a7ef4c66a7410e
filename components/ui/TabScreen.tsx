import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, GUTTER, SPACE } from '@/constants/layout';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useDisplayedLanguage } from '@/hooks/useDisplayedLanguage';
import { useUpdateSetting } from '@/hooks/useSettings';
import { LANGUAGES } from '@/lib/grammar/categories';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';

import { Screen } from './Screen';
import { SegmentedControl } from './SegmentedControl';
import { ThemedText } from './ThemedText';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value].short }));

/** A tab's page: its large title and the language toggle, above `children`. */
export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const language = useDisplayedLanguage();
  const updateSetting = useUpdateSetting();
  return (
    <ThemeProvider language={language}>
      <Screen>
        <View style={styles.header}>
          <ThemedText role="heading" variant="largeTitle" maxFontSizeMultiplier={1}>
            {title}
          </ThemedText>
          <SegmentedControl
            label="Language"
            options={LANGUAGE_OPTIONS}
            selectedValue={language}
            onChange={(value) => void updateSetting('activeLang', value)}
          />
        </View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
