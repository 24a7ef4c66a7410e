import { queryJsonArray } from '@/lib/database/queryAggregate';
import type { Voice } from '@/lib/grammar/features';
import type { SqlReader, SqlValue } from '@/services/database';

import { FILTER_FEATURES, type DeckFilter } from './deckFilter';

export interface ResolvedFilter extends DeckFilter {
  hasChips: boolean;
  /** The slots of the deck that the chips select. */
  slotKeys: number[];
}

export async function resolveFilter(
  reader: SqlReader,
  filter: DeckFilter,
): Promise<ResolvedFilter> {
  const selectedValues = {
    ...filter.selectedValues,
    voice: expandVoices(filter.selectedValues.voice),
  };
  const restrictedFeatures = FILTER_FEATURES.filter((name) => selectedValues[name].length > 0);
  const chipConditions = restrictedFeatures.map(
    (name) => `AND "${name}" IN (SELECT value FROM json_each($${name}))`,
  );
  const chipParameters = restrictedFeatures.map((name) => [
    `$${name}`,
    JSON.stringify(selectedValues[name]),
  ]);
  const slotKeys = await queryJsonArray<number>(
    reader,
    `SELECT json_group_array(slot_key) FROM slots
     WHERE language = $language AND deck = $deck ${chipConditions.join(' ')}`,
    { $language: filter.language, $deck: filter.deck, ...Object.fromEntries(chipParameters) },
  );
  return { ...filter, hasChips: restrictedFeatures.length > 0, slotKeys };
}

/** A mediopassive form is both middle and passive. */
function expandVoices(voices: Voice[]): Voice[] {
  const matchesMediopassive = voices.includes('middle') || voices.includes('passive');
  return matchesMediopassive ? [...voices, 'mediopassive'] : voices;
}

const IS_IN_RANGE = `
  language = $language AND deck = $deck AND form_scope = $formScope AND frequency_rank <= $maxRank`;

const LEMMAS_OF_DECK = `
  SELECT lemma_key, frequency_rank, form_count FROM deck_lemmas WHERE ${IS_IN_RANGE}`;

const LEMMAS_OF_SLOTS = `
  SELECT lemma_key, frequency_rank, slot_count AS form_count
  FROM deck_lemmas CROSS JOIN (
    SELECT slot_set_key, count(*) AS slot_count FROM slot_sets
    WHERE form_scope = $formScope AND slot_key IN (SELECT value FROM json_each($slotKeys))
    GROUP BY slot_set_key
  ) USING (slot_set_key)
  WHERE ${IS_IN_RANGE}`;

/**
 * Returns a subquery with the `lemma_key`, `frequency_rank` and matching `form_count` of each lemma
 * that `filter` selects. It reads no row of `forms`.
 */
export function createMatchingLemmasQuery(filter: ResolvedFilter): {
  sql: string;
  parameters: Record<string, SqlValue>;
} {
  return {
    sql: filter.hasChips ? LEMMAS_OF_SLOTS : LEMMAS_OF_DECK,
    parameters: {
      $language: filter.language,
      $deck: filter.deck,
      $formScope: filter.formScope,
      $maxRank: filter.maxRank,
      $slotKeys: JSON.stringify(filter.slotKeys),
    },
  };
}
