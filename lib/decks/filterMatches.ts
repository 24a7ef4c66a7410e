import type { SqlReader } from '@/services/database';

import type { DeckFilter } from './deckFilter';
import { createFilterParameters, FILTER_TABLES } from './filterSql';

export interface FilterMatches {
  cardCount: number;
  lemmaCount: number;
}

/** Counts the forms and lemmas that `filter` selects, whether or not it is enabled. */
export async function countFilterMatches(
  reader: SqlReader,
  filter: DeckFilter,
): Promise<FilterMatches> {
  const [matches] = await reader.queryRows<FilterMatches>(
    `WITH ${FILTER_TABLES},
     set_matches AS MATERIALIZED (
       SELECT count(*) AS lemma_count, (
         SELECT count(*) FROM slot_sets
         WHERE slot_sets.slot_set_key = scoped_lemmas.slot_set_key AND +slot_key IN matching_slots
       ) AS slot_count
       FROM scoped_lemmas GROUP BY slot_set_key
     )
     SELECT sum(lemma_count * slot_count) AS cardCount, sum(lemma_count) AS lemmaCount
     FROM set_matches WHERE slot_count > 0 HAVING count(*) > 0`,
    createFilterParameters(filter.language, [filter]),
  );
  return matches ?? { cardCount: 0, lemmaCount: 0 };
}
