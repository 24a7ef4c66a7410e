import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { useContentQuery } from '@/hooks/useDatabaseQuery';
import type { Language } from '@/lib/grammar/categories';
import { MAX_RESULT_COUNT, readSearchOutcome } from '@/lib/lexicon/searchOutcome';

import { LemmaList } from './LemmaList';
import { NoMatches } from './NoMatches';
import { SearchResultRow } from './SearchResultRow';

const TRUNCATION_FOOTNOTE = `The first ${MAX_RESULT_COUNT} matches. Keep typing to narrow them down.`;

export function SearchResults({
  language,
  query,
}: {
  language: Language;
  query: string;
}): ReactNode {
  const outcomeQuery = useContentQuery(['search', language, query], (reader) =>
    readSearchOutcome(reader, language, query),
  );
  return (
    <QueryView query={outcomeQuery}>
      {(outcome) =>
        outcome.results.length === 0 ? (
          <NoMatches outcome={outcome} />
        ) : (
          <LemmaList
            items={outcome.results}
            renderRow={(result) => <SearchResultRow result={result} query={outcome.query} />}
            footnote={outcome.isTruncated ? TRUNCATION_FOOTNOTE : undefined}
          />
        )
      }
    </QueryView>
  );
}
