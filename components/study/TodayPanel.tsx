import type { ReactNode } from 'react';

import type { StudyOverview } from '@/lib/queue/studyOverview';

import { CaughtUpPanel } from './CaughtUpPanel';
import { EmptyQueuePanel } from './EmptyQueuePanel';
import { StartPanel } from './StartPanel';

export function TodayPanel({ overview }: { overview: StudyOverview }): ReactNode {
  const { status } = overview;
  switch (status.kind) {
    case 'ready':
      return <StartPanel overview={overview} />;
    case 'caughtUp':
      return <CaughtUpPanel overview={overview} nextCardAt={status.nextCardAt} />;
    default:
      return <EmptyQueuePanel cause={status.kind} language={overview.language} />;
  }
}
