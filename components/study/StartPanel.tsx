import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { GreekText } from '@/components/ui/GreekText';
import { Panel } from '@/components/ui/Panel';
import { ThemedText } from '@/components/ui/ThemedText';
import { QUEUE_COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import { estimateMinutes } from '@/lib/queue/cardQueue';
import type { StudyOverview } from '@/lib/queue/studyOverview';
import { formatCount, formatInteger } from '@/lib/text/numbers';

export function StartPanel({
  overview: { language, counts },
}: {
  overview: StudyOverview;
}): ReactNode {
  const router = useRouter();
  const labels = LANGUAGE_LABELS[language];
  return (
    <Panel style={styles.panel}>
      <View>
        <GreekText variant="title" color="accent">
          {labels.native}
        </GreekText>
        <ThemedText color="textSecondary">
          {labels.full} · about {formatCount(estimateMinutes(counts), 'minute')} today
        </ThemedText>
      </View>
      <FigureRow
        figures={[
          { label: 'Due', value: formatInteger(counts.due), color: QUEUE_COLORS.due },
          {
            label: 'Learning',
            value: formatInteger(counts.learning),
            color: QUEUE_COLORS.learning,
          },
          { label: 'New today', value: formatInteger(counts.new), color: QUEUE_COLORS.new },
        ]}
      />
      <Button label="Start" onPress={() => router.navigate('/review')} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.xl, paddingTop: SPACE.lg, gap: SPACE.xl },
});
