import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';

import { FigureRow } from '@/components/ui/FigureRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Panel } from '@/components/ui/Panel';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import { useProgressSummary } from '@/hooks/useProgressSummary';
import { useSetting } from '@/hooks/useSettings';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import {
  readPeriodReport,
  type Period,
  type PeriodReport,
  type ProgressSummary,
} from '@/lib/statistics/progressReport';
import { formatInteger, formatPercentage } from '@/lib/text/numbers';

import { ForecastPanel } from './ForecastPanel';
import { ReviewsPanel } from './ReviewsPanel';
import { VocabularySummary } from './VocabularySummary';
import { WeakSpotsPanel } from './WeakSpotsPanel';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function ProgressScreen(): ReactNode {
  const router = useRouter();
  const language = useSetting('activeLang');
  const [period, setPeriod] = useState<Period>('month');
  const summaryQuery = useProgressSummary();
  const reportQuery = useUserQuery(['periodReport', language, period], (reader, now) =>
    readPeriodReport(reader, language, period, now),
  );

  return (
    <Screen>
      <NavigationBar title="Progress" />
      <ScrollColumn hasBottomInset>
        <QueryView query={summaryQuery}>
          {(summary) =>
            summary ? (
              <>
                <SegmentedControl
                  label="Period"
                  options={PERIOD_OPTIONS}
                  selectedValue={period}
                  onChange={setPeriod}
                />
                <QueryView query={reportQuery}>
                  {(report) => <ProgressPanels summary={summary} report={report} />}
                </QueryView>
              </>
            ) : (
              <StatusMessage
                icon={ChartColumn}
                title="No progress yet"
                message={`Your streak, reviews and weak spots in ${LANGUAGE_LABELS[language].full} appear here after your first session.`}
                action={{ label: 'Start studying', onPress: () => router.navigate('/review') }}
              />
            )
          }
        </QueryView>
      </ScrollColumn>
    </Screen>
  );
}

function ProgressPanels({
  summary,
  report,
}: {
  summary: ProgressSummary;
  report: PeriodReport;
}): ReactNode {
  return (
    <>
      <Panel isPadded>
        <FigureRow
          figures={[
            { label: 'Forms learned', value: formatInteger(summary.vocabulary.learnedFormCount) },
            {
              label: 'Retention',
              value: report.retention === null ? '–' : formatPercentage(report.retention),
            },
            { label: 'Day streak', value: formatInteger(summary.streakDayCount), color: 'orange' },
          ]}
        />
      </Panel>
      <ReviewsPanel key={report.period} period={report.period} activities={report.activities} />
      <WeakSpotsPanel topics={summary.topics} />
      <ForecastPanel cardCounts={report.forecast} now={report.now} />
      <Panel isPadded>
        <PanelHeading title="Text coverage" trailing="Estimate" />
        <VocabularySummary vocabulary={summary.vocabulary} />
      </Panel>
    </>
  );
}
