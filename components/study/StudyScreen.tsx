import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { TabScreen } from '@/components/ui/TabScreen';
import { useProgressSummary } from '@/hooks/useProgressSummary';
import { useStudyOverview } from '@/hooks/useStudyOverview';

import { FirstUseGuide } from './FirstUseGuide';
import { ProgressPanel } from './ProgressPanel';
import { TodayPanel } from './TodayPanel';
import { WeakestSpotPanel } from './WeakestSpotPanel';
import { WeekPanel } from './WeekPanel';

export function StudyScreen(): ReactNode {
  const overviewQuery = useStudyOverview();
  const { data: summary } = useProgressSummary();
  return (
    <TabScreen title="Study">
      <ScrollColumn>
        <QueryView query={overviewQuery}>
          {(overview) => (
            <>
              <TodayPanel overview={overview} />
              {summary === null && <FirstUseGuide />}
              {summary && (
                <>
                  <WeekPanel
                    studiedWeekdays={summary.studiedWeekdays}
                    streakDayCount={summary.streakDayCount}
                  />
                  <ProgressPanel vocabulary={summary.vocabulary} />
                  <WeakestSpotPanel topics={summary.topics} />
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollColumn>
    </TabScreen>
  );
}
