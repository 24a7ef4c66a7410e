import type { UseQueryResult } from '@tanstack/react-query';

import { readProgressSummary, type ProgressSummary } from '@/lib/statistics/progressReport';

import { useUserQuery } from './useDatabaseQuery';
import { useSetting } from './useSettings';

/** The progress in the active language. Study and Progress share this query. */
export function useProgressSummary(): UseQueryResult<ProgressSummary | null> {
  const language = useSetting('activeLang');
  return useUserQuery(['progressSummary', language], (reader, now) =>
    readProgressSummary(reader, language, now),
  );
}
