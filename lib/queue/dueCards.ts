import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { SUSPENDED_LEMMA_KEYS } from '@/lib/cards/suspensions';
import { DECKS, type Deck } from '@/lib/grammar/categories';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader, SqlValue } from '@/services/database';

import type { StudyScope } from './studyScope';

const LEARN_AHEAD_MINUTES = 20;

/**
 * A review card's `due` is 04:00 in the time zone in which it was graded. After travel that is
 * another local hour, so the card belongs to the study day whose start is nearest.
 */
const TIME_ZONE_TOLERANCE_HOURS = 12;

/** A deck that is off has a maximum rank of 0, and one without chips has no slot keys. */
function getDeckCondition(deck: Deck): string {
  return `WHEN '${deck}' THEN
    frequency_rank <= $${deck}MaxRank
    AND iif($${deck}SlotKeys IS NOT NULL, slot_key IN (SELECT value FROM json_each($${deck}SlotKeys)), TRUE)`;
}

const IS_ELIGIBLE = `
  language = $language AND state != 'new' AND lemma_key IS NOT NULL
  AND CASE deck ${DECKS.map(getDeckCondition).join(' ')} END
  AND lemma_key NOT IN (${SUSPENDED_LEMMA_KEYS})`;

/** A review card of today or earlier, or a learning card within the learn-ahead limit. */
const IS_QUEUED = `
  due <= max($reviewCutoff, $learningCutoff)
  AND due <= iif(state = 'review', $reviewCutoff, $learningCutoff)`;

export interface QueuedCardCounts {
  deck: Deck;
  reviewCount: number;
  learningCount: number;
  /** How many of `learningCount` are not due yet. */
  learnAheadCount: number;
}

export function countQueuedCards(
  reader: SqlReader,
  scope: StudyScope,
  now: Date,
): Promise<QueuedCardCounts[]> {
  return reader.queryRows<QueuedCardCounts>(
    `SELECT deck,
            sum(state = 'review') AS reviewCount,
            sum(state != 'review') AS learningCount,
            sum(state != 'review' AND due > $now) AS learnAheadCount
     FROM cards WHERE ${IS_QUEUED} AND ${IS_ELIGIBLE}
     GROUP BY deck`,
    createQueueParameters(scope, now),
  );
}

export interface QueuedCard {
  formId: string;
  /** False for a learning card that is shown early only if nothing else is left. */
  isDue: boolean;
}

/** Returns the first `limit` queued cards, ordered by due date. */
export async function readQueuedCards(
  reader: SqlReader,
  scope: StudyScope,
  now: Date,
  limit: number,
): Promise<QueuedCard[]> {
  const rows = await reader.queryRows<{ form_id: string; is_due: number }>(
    `SELECT form_id, state = 'review' OR due <= $now AS is_due
     FROM cards WHERE ${IS_QUEUED} AND ${IS_ELIGIBLE}
     ORDER BY due, frequency_rank LIMIT $limit`,
    { ...createQueueParameters(scope, now), $limit: limit },
  );
  return rows.map((row) => ({ formId: row.form_id, isDue: row.is_due === 1 }));
}

/** Returns the earliest `due` of the started cards in `scope`, or null if there are none. */
export async function readEarliestDue(
  reader: SqlReader,
  scope: StudyScope,
): Promise<number | null> {
  const [row] = await reader.queryRows<{ due: number }>(
    `SELECT due FROM cards WHERE ${IS_ELIGIBLE} ORDER BY due LIMIT 1`,
    createScopeParameters(scope),
  );
  return row?.due ?? null;
}

/** Counts the started cards in `scope` for each distinct `due` before `end`. */
export function countCardsByDue(
  reader: SqlReader,
  scope: StudyScope,
  end: Date,
): Promise<{ due: number; cardCount: number }[]> {
  return reader.queryRows(
    `SELECT due, count(*) AS cardCount FROM cards WHERE due < $end AND ${IS_ELIGIBLE} GROUP BY due`,
    { ...createScopeParameters(scope), $end: end.getTime() },
  );
}

function createScopeParameters({ language, filters }: StudyScope): Record<string, SqlValue> {
  const parameters: Record<string, SqlValue> = { $language: language };
  for (const deck of DECKS) {
    const filter = filters.find((candidate) => candidate.deck === deck);
    parameters[`$${deck}MaxRank`] = filter?.maxRank ?? 0;
    parameters[`$${deck}SlotKeys`] = filter?.hasChips ? JSON.stringify(filter.slotKeys) : null;
  }
  return parameters;
}

function createQueueParameters(scope: StudyScope, now: Date): Record<string, SqlValue> {
  const toleranceEnd = addHours(getStudyDayStart(now), TIME_ZONE_TOLERANCE_HOURS);
  return {
    ...createScopeParameters(scope),
    $now: now.getTime(),
    $reviewCutoff: Math.max(now.getTime(), toleranceEnd.getTime()),
    $learningCutoff: addMinutes(now, LEARN_AHEAD_MINUTES).getTime(),
  };
}
