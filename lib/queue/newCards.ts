import type { Deck, Language } from '@/lib/grammar/categories';
import { createFormId } from '@/lib/grammar/slotCodes';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

import { allocateNewCards, type LemmaQuota } from './newCardQuotas';
import { HAS_LISTED_SLOT, serializeSlotKeys, type StudyScope } from './studyScope';
import { readUnstartedLemmas } from './unstartedLemmas';

interface NewCard {
  formId: string;
  deck: Deck;
}

/** Returns the new cards that remain for the study day of `now`, in study order. */
export async function readNewCards(
  reader: SqlReader,
  scope: StudyScope,
  newPerDay: number,
  now: Date,
): Promise<NewCard[]> {
  const startedLemmaKeys = await readLemmaKeysStartedToday(reader, scope.language, now);
  const allowance = newPerDay - startedLemmaKeys.length;
  if (allowance <= 0) return [];

  // Each card started today may have used up one card of a lemma's daily limit.
  const lemmas = await readUnstartedLemmas(reader, scope, allowance + startedLemmaKeys.length);
  const supplies = lemmas.map((lemma) => ({
    ...lemma,
    startedTodayCount: startedLemmaKeys.filter((key) => key === lemma.lemmaKey).length,
  }));
  return readUnstartedForms(reader, scope, allocateNewCards(supplies, allowance));
}

export async function hasUnstartedForms(reader: SqlReader, scope: StudyScope): Promise<boolean> {
  const lemmas = await readUnstartedLemmas(reader, scope, 1);
  return lemmas.length > 0;
}

/** Returns one lemma key per card that had its first grade today. An archived card's key is null. */
async function readLemmaKeysStartedToday(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<(number | null)[]> {
  const rows = await reader.queryRows<{ lemma_key: number | null }>(
    `SELECT lemma_key FROM cards WHERE form_id IN (
       SELECT form_id FROM review_logs
       WHERE language = ? AND reviewed_at >= ? AND reviewed_at < ? AND previous_state = 'new'
     )`,
    [language, getStudyDayStart(now).getTime(), getStudyDayStart(now, 1).getTime()],
  );
  return rows.map((row) => row.lemma_key);
}

/** SQLite has no per-row LIMIT, so this takes the largest quota for each row of `quotas`. */
const FIRST_UNSTARTED_SLOTS = `
  SELECT slot_key FROM forms
  WHERE lemma_key = quotas.lemma_key
    AND (is_common OR +slot_key IN (SELECT value FROM json_each($allFormsSlotKeys)))
    AND ${HAS_LISTED_SLOT}
    AND NOT EXISTS (
      SELECT 1 FROM cards
      WHERE cards.lemma_key = forms.lemma_key AND cards.slot_key = forms.slot_key AND state != 'new'
    )
  ORDER BY study_order LIMIT $maxCardCount`;

/** Returns the first `cardCount` eligible, unstarted forms of each lemma in `quotas`. */
async function readUnstartedForms(
  reader: SqlReader,
  { filters }: StudyScope,
  quotas: LemmaQuota[],
): Promise<NewCard[]> {
  const rows = await reader.queryRows<{ lemma_id: string; code: string; deck: Deck }>(
    `WITH quotas AS MATERIALIZED (
       SELECT value ->> 'lemmaKey' AS lemma_key, value ->> 'cardCount' AS card_count
       FROM json_each($quotas)
     ),
     unstarted_forms AS (
       SELECT lemma_key, slot_key, card_count,
              row_number() OVER (PARTITION BY lemma_key ORDER BY study_order) AS position
       FROM quotas CROSS JOIN forms USING (lemma_key)
       WHERE slot_key IN (${FIRST_UNSTARTED_SLOTS})
     )
     SELECT lemma_id, code, deck
     FROM unstarted_forms CROSS JOIN lemmas USING (lemma_key) CROSS JOIN slots USING (slot_key)
     WHERE position <= card_count ORDER BY lemma_key, position`,
    {
      $quotas: JSON.stringify(quotas),
      $maxCardCount: Math.max(0, ...quotas.map((quota) => quota.cardCount)),
      $slotKeys: serializeSlotKeys(filters),
      $allFormsSlotKeys: serializeSlotKeys(filters.filter((filter) => filter.formScope === 'all')),
    },
  );
  return rows.map((row) => ({ formId: createFormId(row.lemma_id, row.code), deck: row.deck }));
}
