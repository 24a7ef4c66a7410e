import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { QUEUE_COLORS } from '@/constants/colors';
import { CORNER, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { sumValues } from '@/lib/math/sumValues';
import type { Activity } from '@/lib/statistics/activity';
import { PERIODS, type Period } from '@/lib/statistics/progressReport';
import { formatCount, formatInteger } from '@/lib/text/numbers';

import { BarChartPanel } from './BarChartPanel';
import type { Bar } from './BarPlot';

const LEGEND_ITEMS = [
  { label: 'New cards', color: QUEUE_COLORS.new },
  { label: 'Seen before', color: QUEUE_COLORS.due },
];

export function ReviewsPanel({
  period,
  activities,
}: {
  period: Period;
  activities: Activity[];
}): ReactNode {
  const { spanCount, daysPerSpan } = PERIODS[period];
  const isWeekly = daysPerSpan > 1;
  const totalCount = sumValues(activities.map((activity) => activity.reviewCount));
  const dailyAverage = Math.round(totalCount / (spanCount * daysPerSpan));
  const labeledActivities = activities.filter(
    (_, index) => index === 0 || index === Math.floor(spanCount / 2),
  );

  const bars = activities.map(({ start, reviewCount, newCount }): Bar => ({
    description: isWeekly
      ? `Week of ${format(start, 'MMM d')}: ${formatCount(reviewCount, 'review')}`
      : `${format(start, 'MMM d')}: ${formatCount(reviewCount, 'review')}, ${newCount} new`,
    segments: [
      { value: reviewCount - newCount, color: QUEUE_COLORS.due },
      { value: newCount, color: QUEUE_COLORS.new },
    ],
  }));

  return (
    <BarChartPanel
      title="Reviews"
      summary={`${formatInteger(totalCount)} in all · ${formatInteger(dailyAverage)} a day`}
      bars={bars}
      axisLabels={[
        ...labeledActivities.map(({ start }) => format(start, isWeekly ? 'MMM yyyy' : 'MMM d')),
        'Today',
      ]}
      legend={<Legend />}
    />
  );
}

function Legend(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ label, color }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <ThemedText variant="small" color="textSecondary">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SPACE.sm, height: SPACE.sm, borderRadius: CORNER.pill },
});
