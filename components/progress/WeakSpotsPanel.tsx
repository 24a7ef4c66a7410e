import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { getTopicLabel } from '@/lib/grammar/labels';
import {
  MIN_TOPIC_REVIEW_COUNT,
  WEAK_ACCURACY_LIMIT,
  type TopicAccuracy,
} from '@/lib/statistics/weakSpots';
import { formatInteger, formatPercentage } from '@/lib/text/numbers';

const COLLAPSED_TOPIC_COUNT = 3;
const VERY_WEAK_ACCURACY_LIMIT = 0.7;

export function WeakSpotsPanel({ topics }: { topics: TopicAccuracy[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <Panel isPadded>
      <PanelHeading title="Weak spots" trailing="Recent accuracy" />
      {topics.length === 0 && (
        <ThemedText color="textSecondary">
          Keep going. A tense, mood or case appears here once you have reviewed it{' '}
          {MIN_TOPIC_REVIEW_COUNT} times.
        </ThemedText>
      )}
      {visibleTopics.map((topic) => (
        <TopicRow key={getTopicLabel(topic.features)} topic={topic} />
      ))}
      {topics.length > COLLAPSED_TOPIC_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${topics.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </Panel>
  );
}

function TopicRow({
  topic: { features, accuracy, reviewCount },
}: {
  topic: TopicAccuracy;
}): ReactNode {
  const router = useRouter();
  const label = getTopicLabel(features);
  return (
    <View style={styles.row}>
      <View style={styles.measure}>
        <View aria-hidden style={styles.labels}>
          <ThemedText>{label}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {formatPercentage(accuracy)} of {formatInteger(reviewCount)}
          </ThemedText>
        </View>
        <ProgressBar
          label={`${label} accuracy`}
          fraction={accuracy}
          color={getAccuracyColor(accuracy)}
        />
      </View>
      <Button
        variant="text"
        label="Practice"
        accessibilityLabel={`Practice the ${label.toLowerCase()}`}
        onPress={() => router.navigate({ pathname: '/practice', params: features })}
      />
    </View>
  );
}

function getAccuracyColor(accuracy: number): ColorName {
  if (accuracy < VERY_WEAK_ACCURACY_LIMIT) return 'red';
  return accuracy < WEAK_ACCURACY_LIMIT ? 'orange' : 'green';
}

// The negative margins align the labels of text buttons with the panel's padding.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.md },
  measure: { flex: 1, gap: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  expandButton: { marginVertical: -SPACE.sm },
});
