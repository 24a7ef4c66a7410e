import type { ReactNode } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSetting } from '@/hooks/useSettings';
import { createDailyQueue } from '@/lib/queue/dailyQueue';

import { ReviewSession } from './ReviewSession';

export function DailyReviewScreen(): ReactNode {
  const { database } = useRuntime();
  const newPerDay = useSetting('newPerDay');
  return (
    <ReviewSession createQueue={(language) => createDailyQueue(database, language, newPerDay)} />
  );
}
