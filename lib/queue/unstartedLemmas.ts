import { SUSPENDED_LEMMA_KEYS } from '@/lib/cards/suspensions';
import { queryJsonArray } from '@/lib/database/queryAggregate';
import { createMatchingLemmasQuery, type ResolvedFilter } from '@/lib/decks/resolvedFilter';
import { MAX_FREQUENCY_RANK } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { DAILY_LIMIT_PER_LEMMA } from './newCardQuotas';
import { HAS_LISTED_SLOT, type StudyScope } from './studyScope';

interface UnstartedLemma {
  lemmaKey: number;
  rank: number;
  availableCount: number;
}

type DeckLemmaRow = [lemmaKey: number, rank: number, availableCount: number];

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

/**
 * Returns the most frequent lemmas that have an eligible form which is not started: as many as
 * supply `cardCount` cards within their daily limits, or else all of them.
 */
export async function readUnstartedLemmas(
  reader: SqlReader,
  scope: StudyScope,
  cardCount: number,
): Promise<UnstartedLemma[]> {
  let lemmas: UnstartedLemma[] = [];
  // No later deck is read beyond the rank at which the earlier ones supply enough cards.
  let lastRank = MAX_FREQUENCY_RANK;
  for (const filter of scope.filters) {
    const maxRank = Math.min(filter.maxRank, lastRank);
    lemmas = mergeLemmas(lemmas, await readDeckLemmas(reader, { ...filter, maxRank }, cardCount));
    lastRank = findLastNeededRank(lemmas, cardCount);
    lemmas = lemmas.filter((lemma) => lemma.rank <= lastRank);
  }
  return lemmas;
}

/** Returns the lemmas in rank order. A verb occurs in two decks, Verbs and Participles. */
function mergeLemmas(lemmas: UnstartedLemma[], rows: DeckLemmaRow[]): UnstartedLemma[] {
  const lemmasByKey = new Map(lemmas.map((lemma) => [lemma.lemmaKey, lemma]));
  for (const [lemmaKey, rank, deckCount] of rows) {
    const availableCount = (lemmasByKey.get(lemmaKey)?.availableCount ?? 0) + deckCount;
    lemmasByKey.set(lemmaKey, { lemmaKey, rank, availableCount });
  }
  return [...lemmasByKey.values()].sort((first, second) => first.rank - second.rank);
}

function findLastNeededRank(lemmas: UnstartedLemma[], cardCount: number): number {
  let suppliedCount = 0;
  for (const { rank, availableCount } of lemmas) {
    suppliedCount += Math.min(availableCount, DAILY_LIMIT_PER_LEMMA);
    if (suppliedCount >= cardCount) return rank;
  }
  return MAX_FREQUENCY_RANK;
}

/** Subtracts each lemma's matching started cards from its matching forms. */
function readDeckLemmas(
  reader: SqlReader,
  filter: ResolvedFilter,
  limit: number,
): Promise<DeckLemmaRow[]> {
  const matchingLemmas = createMatchingLemmasQuery(filter);
  return queryJsonArray(
    reader,
    `SELECT json_group_array(json_array(lemma_key, frequency_rank, available_count)) FROM (
       SELECT lemma_key, frequency_rank,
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
