import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { capitalizeText } from '@/lib/grammar/labels';
import type { LearningStage } from '@/lib/lexicon/lemmaCards';

import { STAGE_MARK_GAP } from './gridLayout';
import { StageMark } from './StageMark';

const STAGES: LearningStage[] = ['new', 'learning', 'learned'];

/** Explains the marks of the cells while no cell is selected. */
export function StageLegend({ isSuspended }: { isSuspended: boolean }): ReactNode {
  return (
    <View style={styles.legend}>
      <View style={styles.stages}>
        {STAGES.map((stage) => (
          <View key={stage} style={styles.stage}>
            <StageMark stage={stage} />
            <ThemedText variant="caption">{capitalizeText(stage)}</ThemedText>
          </View>
        ))}
      </View>
      <ThemedText variant="caption" color="textSecondary" align="center">
        {isSuspended ? 'These cards are suspended.' : 'Tap a form for its meaning and card.'}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACE.xs },
  stages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
  stage: { flexDirection: 'row', alignItems: 'center', gap: STAGE_MARK_GAP },
});
