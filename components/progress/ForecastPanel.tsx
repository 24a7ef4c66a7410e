import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { sumValues } from '@/lib/math/sumValues';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import { FORECAST_DAY_COUNT } from '@/lib/statistics/forecast';
import { formatCount } from '@/lib/text/numbers';

import { BarChartPanel } from './BarChartPanel';
import type { Bar } from './BarPlot';

export function ForecastPanel({ cardCounts, now }: { cardCounts: number[]; now: Date }): ReactNode {
  const formatDay = (dayOffset: number): string =>
    dayOffset === 0 ? 'Today' : format(getStudyDayStart(now, dayOffset), 'MMM d');
  const totalCount = sumValues(cardCounts);
  const bars = cardCounts.map((cardCount, dayOffset): Bar => ({
    description: `${formatDay(dayOffset)}: ${formatCount(cardCount, 'card')} due`,
    segments: [{ value: cardCount, color: 'accent' }],
  }));

  return (
    <BarChartPanel
      title="Coming up"
      summary={`${formatCount(totalCount, 'card')} in ${FORECAST_DAY_COUNT} days`}
      bars={bars}
      axisLabels={[0, FORECAST_DAY_COUNT / 2, FORECAST_DAY_COUNT - 1].map(formatDay)}
    />
  );
}
