import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useContentQuery } from '@/hooks/useDatabaseQuery';
import type { Language } from '@/lib/grammar/categories';
import { countLemmas, LEMMA_PAGE_SIZE, readLemmaPage } from '@/lib/lexicon/lemmaPages';
import type { Lemma } from '@/lib/lexicon/lemmas';

import { LemmaList } from './LemmaList';
import { LemmaRow } from './LemmaRow';

/** A page leaves the cache this long after its last row unmounts, so scrolling never loads the table. */
const PAGE_CACHE_DURATION_MS = 1000;
const TYPICAL_ROW_HEIGHT = 66;

/** Every lemma of `language` in rank order. The list holds only indices; each row reads its page. */
export function RankedLemmas({ language }: { language: Language }): ReactNode {
  // Queries run in order, so the first page has arrived by the time that the count shows the list.
  useLemmaPage(language, 0);
  const countQuery = useContentQuery(['lemmaCount', language], (reader) =>
    countLemmas(reader, language),
  );
  const indices = useMemo(
    () => Array.from({ length: countQuery.data ?? 0 }, (_, index) => index),
    [countQuery.data],
  );
  return (
    <QueryView query={countQuery}>
      {() => (
        <LemmaList
          items={indices}
          renderRow={(index) => <RankedLemmaRow language={language} index={index} />}
        />
      )}
    </QueryView>
  );
}

function RankedLemmaRow({ language, index }: { language: Language; index: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const pageQuery = useLemmaPage(language, Math.floor(index / LEMMA_PAGE_SIZE));
  const lemma = pageQuery.data?.[index % LEMMA_PAGE_SIZE];
  if (lemma) return <LemmaRow lemma={lemma} />;
  if (!pageQuery.isError) return <View style={{ height: TYPICAL_ROW_HEIGHT * fontScale }} />;
  return (
    <Row
      title="Couldn't load this word"
      subtitle="Tap to try again"
      hasChevron={false}
      onPress={() => void pageQuery.refetch()}
    />
  );
}

/** Unlike `useContentQuery`, this never keeps a previous result: a recycled row would show it. */
function useLemmaPage(language: Language, pageIndex: number): UseQueryResult<Lemma[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['lemmaPage', language, pageIndex],
    queryFn: () => readLemmaPage(database, language, pageIndex),
    gcTime: PAGE_CACHE_DURATION_MS,
  });
}
