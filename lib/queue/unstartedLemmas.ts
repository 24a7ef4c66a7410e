import { SUSPENDED_LEMMA_KEYS } from '@/lib/cards/suspensions';
import { queryJsonArray } from '@/lib/database/queryAggregate';
import { createMatchingLemmasQuery, type ResolvedFilter } from '@/lib/decks/resolvedFilter';
import type { SqlReader } from '@/services/database';

import { HAS_LISTED_SLOT, type StudyScope } from './studyScope';

interface UnstartedLemma {
  lemmaKey: number;
  availableCount: number;
}

/** The columns of `lemma_totals` for each form scope. */
const TOTAL_COLUMNS = {
  all: { forms: 'started_count', participles: 'started_participle_count' },
  common: { forms: 'started_common_count', participles: 'started_common_participle_count' },
};

const STARTED_COUNT_OF_SLOTS = `(
  SELECT count(*) FROM cards
  WHERE lemma_key = matching_lemmas.lemma_key AND ${HAS_LISTED_SLOT}
    AND state != 'new' AND (is_common OR $formScope = 'all')
)`;

/** Returns the `limit` most frequent lemmas that have an eligible form which is not started. */
export async function readUnstartedLemmas(
  reader: SqlReader,
  scope: StudyScope,
  limit: number,
): Promise<UnstartedLemma[]> {
  // A verb occurs in two decks, Verbs and Participles.
  const countsByLemmaKey = new Map<number, number>();
  for (const filter of scope.filters) {
    for (const [lemmaKey, availableCount] of await readDeckLemmas(reader, filter, limit)) {
      countsByLemmaKey.set(lemmaKey, (countsByLemmaKey.get(lemmaKey) ?? 0) + availableCount);
    }
  }
  return [...countsByLemmaKey]
    .map(([lemmaKey, availableCount]) => ({ lemmaKey, availableCount }))
    .sort((first, second) => first.lemmaKey - second.lemmaKey)
    .slice(0, limit);
}

/** Subtracts each lemma's matching started cards from its matching forms. */
function readDeckLemmas(
  reader: SqlReader,
  filter: ResolvedFilter,
  limit: number,
): Promise<[lemmaKey: number, availableCount: number][]> {
  const matchingLemmas = createMatchingLemmasQuery(filter);
  return queryJsonArray(
    reader,
    `SELECT json_group_array(json_array(lemma_key, available_count)) FROM (
       SELECT lemma_key,
              form_count - iif(started_count, ${getStartedCountSql(filter)}, 0) AS available_count
       FROM (${matchingLemmas.sql}) AS matching_lemmas LEFT JOIN lemma_totals USING (lemma_key)
       WHERE available_count > 0 AND lemma_key NOT IN (${SUSPENDED_LEMMA_KEYS})
       ORDER BY frequency_rank LIMIT $limit
     )`,
    { ...matchingLemmas.parameters, $limit: limit },
  );
}

function getStartedCountSql({ hasChips, deck, formScope }: ResolvedFilter): string {
  if (hasChips) return STARTED_COUNT_OF_SLOTS;
  const { forms, participles } = TOTAL_COLUMNS[formScope];
  return deck === 'participle' ? participles : `${forms} - ${participles}`;
}
