import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import type { LemmaProgress, StageCounts } from '@/lib/lexicon/lemmaCards';

import { EntryPanel } from './EntryPanel';

export function LemmaProgressPanel({ progress }: { progress: LemmaProgress }): ReactNode {
  const { commonForms, allForms } = progress;
  const hasCommonSubset = commonForms.total > 0 && commonForms.total < allForms.total;
  return (
    <EntryPanel title="Your cards" caption={describeStatus(progress)}>
      {hasCommonSubset && <LearnedBar label="Common forms" counts={commonForms} />}
      <LearnedBar label={allForms.total === 1 ? 'Its one card' : 'All forms'} counts={allForms} />
    </EntryPanel>
  );
}

function describeStatus({ isSuspended, allForms }: LemmaProgress): string | undefined {
  if (isSuspended) return 'Suspended';
  if (allForms.new === allForms.total) return 'Not started';
  return allForms.learning > 0 ? `${allForms.learning} learning` : undefined;
}

function LearnedBar({ label, counts }: { label: string; counts: StageCounts }): ReactNode {
  return (
    <View style={styles.bar}>
      <View accessible style={styles.labels}>
        <ThemedText style={styles.name}>{label}</ThemedText>
        <ThemedText color="textSecondary">
          {counts.learned} of {counts.total} learned
        </ThemedText>
      </View>
      <ProgressBar label={label} fraction={counts.learned / counts.total} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  name: { flexGrow: 1 },
});
