import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FigureRow } from '@/components/ui/FigureRow';
import { SPACE } from '@/constants/layout';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import type { Language } from '@/lib/grammar/categories';
import { listTimeSpans, readActivities } from '@/lib/statistics/activity';
import { formatInteger, formatPercentage } from '@/lib/text/numbers';

/** Renders nothing on a day without reviews. */
export function TodayFigures({ language }: { language: Language }): ReactNode {
  const { data: activities } = useUserQuery(['todayActivity', language], (reader, now) =>
    readActivities(reader, language, listTimeSpans(now, 1)),
  );
  const today = activities?.[0];
  if (!today || today.reviewCount === 0) return null;
  return (
    <View style={styles.container}>
      <Divider />
      <FigureRow
        align="center"
        figures={[
          { label: 'Reviews today', value: formatInteger(today.reviewCount) },
          { label: 'Accuracy', value: formatPercentage(1 - today.missedCount / today.reviewCount) },
          { label: 'New', value: formatInteger(today.newCount) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACE.xl, paddingTop: 0, gap: SPACE.lg },
});
