import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { memo, useMemo, type ReactNode } from 'react';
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

interface RankedLemmasProps {
  language: Language;
  firstIndex: number;
}

/** The lemmas of `language` in rank order. The list holds only indices; each row reads its page. */
export function RankedLemmas({ language, firstIndex }: RankedLemmasProps): ReactNode {
  // Queries run in order, so the first page has arrived by the time that the count shows the list.
  useLemmaPage(language, firstIndex);
  const countQuery = useContentQuery(['lemmaCount', language], (reader) =>
    countLemmas(reader, language),
  );
  const indices = useMemo(
    () =>
      Array.from(
        { length: (countQuery.data ?? 0) - firstIndex },
        (_, offset) => firstIndex + offset,
      ),
    [countQuery.data, firstIndex],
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

const RankedLemmaRow = memo(function RankedLemmaRow({
  language,
  index,
}: {
  language: Language;
  index: number;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const pageQuery = useLemmaPage(language, index);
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
});

/** Reads the page that contains `index`. Unlike `useContentQuery`, it never returns a previous page. */
function useLemmaPage(language: Language, index: number): UseQueryResult<Lemma[]> {
  const pageIndex = Math.floor(index / LEMMA_PAGE_SIZE);
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['lemmaPage', language, pageIndex],
    queryFn: () => readLemmaPage(database, language, pageIndex),
    gcTime: PAGE_CACHE_DURATION_MS,
  });
}
