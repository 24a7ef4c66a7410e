import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Language } from '@/lib/grammar/categories';
import { LEMMA_PAGE_SIZE, readLemmaPage } from '@/lib/lexicon/lemmaPages';
import type { Lemma } from '@/lib/lexicon/lemmas';

/** A page leaves the cache this long after its last row unmounts, so scrolling never loads the table. */
const PAGE_CACHE_DURATION_MS = 1000;

/** Reads the page that contains `index`. Unlike `useContentQuery`, it never returns a previous page. */
export function useLemmaPage(language: Language, index: number): UseQueryResult<Lemma[]> {
  const pageIndex = Math.floor(index / LEMMA_PAGE_SIZE);
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['lemmaPage', language, pageIndex],
    queryFn: () => readLemmaPage(database, language, pageIndex),
    gcTime: PAGE_CACHE_DURATION_MS,
  });
}
