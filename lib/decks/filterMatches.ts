import { queryAggregate } from '@/lib/database/queryAggregate';
import type { SqlReader } from '@/services/database';

import type { DeckFilter } from './deckFilter';
import { createMatchingLemmasQuery, resolveFilter } from './resolvedFilter';

interface FilterMatches {
  cardCount: number;
  lemmaCount: number;
}

/** Counts the forms and lemmas that `filter` selects, whether or not it is enabled. */
export async function countFilterMatches(
  reader: SqlReader,
  filter: DeckFilter,
): Promise<FilterMatches> {
  const matchingLemmas = createMatchingLemmasQuery(await resolveFilter(reader, filter));
  return queryAggregate(
    reader,
    `SELECT total(form_count) AS cardCount, count(*) AS lemmaCount FROM (${matchingLemmas.sql})`,
    matchingLemmas.parameters,
  );
}
