import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FigureRow } from '@/components/ui/FigureRow';
import { SPACE } from '@/constants/layout';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import type { Language } from '@/lib/grammar/categories';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import { readActivity } from '@/lib/statistics/activity';
import { formatInteger, formatPercentage } from '@/lib/text/numbers';

/** Renders nothing on a day without reviews. */
export function TodayFigures({ language }: { language: Language }): ReactNode {
  const { data: today } = useUserQuery(['todayActivity', language], (reader, now) =>
    readActivity(reader, language, {
      start: getStudyDayStart(now).getTime(),
      end: getStudyDayStart(now, 1).getTime(),
    }),
  );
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
