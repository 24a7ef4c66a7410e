import { memo, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { MAX_FREQUENCY_RANK, type Language } from '@/lib/grammar/categories';
import { LEMMA_PAGE_SIZE } from '@/lib/lexicon/lemmaPages';

import { LemmaList } from './LemmaList';
import { LemmaRow } from './LemmaRow';
import { useLemmaPage } from './useLemmaPage';

const TYPICAL_ROW_HEIGHT = 74;

interface RankedLemmasProps {
  language: Language;
  firstIndex: number;
}

/** The lemmas of `language` in rank order. The list holds only indices; each row reads its page. */
export function RankedLemmas({ language, firstIndex }: RankedLemmasProps): ReactNode {
  const firstPageQuery = useLemmaPage(language, firstIndex);
  const indices = useMemo(
    () =>
      Array.from({ length: MAX_FREQUENCY_RANK - firstIndex }, (_, offset) => firstIndex + offset),
    [firstIndex],
  );
  return (
    <QueryView query={firstPageQuery}>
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
