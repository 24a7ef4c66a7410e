import type { UseQueryResult } from '@tanstack/react-query';

import { readStudyOverview, type StudyOverview } from '@/lib/queue/studyOverview';

import { useUserQuery } from './useDatabaseQuery';
import { useSetting } from './useSettings';

/** The counts of the active language. Study and Decks share this query, so they always agree. */
export function useStudyOverview(): UseQueryResult<StudyOverview> {
  const language = useSetting('activeLang');
  const newPerDay = useSetting('newPerDay');
  return useUserQuery(['studyOverview', language, newPerDay], (reader, now) =>
    readStudyOverview(reader, language, newPerDay, now),
  );
}
