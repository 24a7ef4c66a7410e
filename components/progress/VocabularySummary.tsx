import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import type { Vocabulary } from '@/lib/statistics/vocabulary';
import { formatCount, formatPercentage } from '@/lib/text/numbers';

export function VocabularySummary({ vocabulary }: { vocabulary: Vocabulary }): ReactNode {
  const { learnedFormCount, learnedLemmaCount, textCoverage } = vocabulary;
  return (
    <View style={styles.summary}>
      <ThemedText color="textSecondary">
        {formatCount(learnedFormCount, 'form')} of {formatCount(learnedLemmaCount, 'word')} learned
      </ThemedText>
      <ProgressBar label="Estimated text coverage" fraction={textCoverage} />
      <ThemedText variant="caption" color="textSecondary">
        About {formatPercentage(textCoverage)} of the words on a typical page
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.sm } });
