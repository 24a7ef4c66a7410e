import type { Language } from '@/lib/grammar/categories';
import type { Voice } from '@/lib/grammar/features';
import type { SqlValue } from '@/services/database';

import { FILTER_FEATURES, type DeckFilter } from './deckFilter';

const FEATURE_COLUMNS = FILTER_FEATURES.map((name) => `value -> '${name}' AS "${name}"`).join(', ');

const FEATURE_CONDITIONS = FILTER_FEATURES.map(
  (name) =>
    `(filters."${name}" = '[]' OR slots."${name}" IN (SELECT value FROM json_each(filters."${name}")))`,
).join(' AND ');

/**
 * Common table expressions over the parameters of `createFilterParameters`:
 *
 * - `filters`: one row per deck filter.
 * - `matching_slots`: the slots that the chips of their deck's filter select.
 * - `scoped_lemmas`: the rows of `deck_lemmas` within each filter's rank and form scope.
 *
 * Queries test membership as `+slot_key IN matching_slots`. The unary plus stops SQLite from
 * seeking an index once per matching slot, of which there can be over a thousand.
 */
export const FILTER_TABLES = `
  filters AS MATERIALIZED (
    SELECT value ->> 'deck' AS deck, value ->> 'maxRank' AS max_rank,
           value ->> 'formScope' AS form_scope, ${FEATURE_COLUMNS}
    FROM json_each($filters)
  ),
  matching_slots AS MATERIALIZED (
    SELECT slot_key FROM filters CROSS JOIN slots
    WHERE slots.language = $language AND slots.deck = filters.deck AND ${FEATURE_CONDITIONS}
  ),
  scoped_lemmas AS NOT MATERIALIZED (
    SELECT deck_lemmas.* FROM filters CROSS JOIN deck_lemmas
    WHERE deck_lemmas.language = $language AND deck_lemmas.deck = filters.deck
      AND deck_lemmas.form_scope = filters.form_scope
      AND deck_lemmas.frequency_rank <= filters.max_rank
  )`;

export function createFilterParameters(
  language: Language,
  filters: DeckFilter[],
): Record<string, SqlValue> {
  const rows = filters.map(({ deck, maxRank, formScope, selectedValues }) => ({
    deck,
    maxRank,
    formScope,
    ...selectedValues,
    voice: expandVoices(selectedValues.voice),
  }));
  return { $language: language, $filters: JSON.stringify(rows) };
}

/** A mediopassive form is both middle and passive. */
function expandVoices(voices: Voice[]): Voice[] {
  const matchesMediopassive = voices.includes('middle') || voices.includes('passive');
  return matchesMediopassive ? [...voices, 'mediopassive'] : voices;
}
