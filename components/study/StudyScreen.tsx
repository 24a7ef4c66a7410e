import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { TabScreen } from '@/components/ui/TabScreen';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import { useStudyOverview } from '@/hooks/useStudyOverview';
import { hasReviewLogs } from '@/lib/cards/reviewLogTable';

import { FirstUseGuide } from './FirstUseGuide';
import { TodayPanel } from './TodayPanel';

export function StudyScreen(): ReactNode {
  const overviewQuery = useStudyOverview();
  const { data: hasStudied } = useUserQuery(['hasReviewLogs'], hasReviewLogs);
  return (
    <TabScreen title="Study">
      <ScrollColumn>
        <QueryView query={overviewQuery}>
          {(overview) => (
            <>
              <TodayPanel overview={overview} />
              {hasStudied === false && <FirstUseGuide />}
            </>
          )}
        </QueryView>
      </ScrollColumn>
    </TabScreen>
  );
}
