import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { writeCard } from '@/lib/cards/cardTable';
import { writeReviewLog, type ReviewLog } from '@/lib/cards/reviewLogTable';
import type { Database } from '@/lib/database/database';
import { LANGUAGES, type Language } from '@/lib/grammar/categories';
import { createFormId } from '@/lib/grammar/slotCodes';
import { Grade, type Card, type CardState } from '@/lib/scheduling/card';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import { computeLogChecksum } from '@/lib/sync/logChecksum';

import { createRandom, type Random } from './random';

export interface HistorySize {
  dayCount: number;
  /** In both languages together. */
  cardCount: number;
  /** At least 2: the first grade and one learning step. */
  logsPerCard: number;
}

const RANDOM_SEED = 1;
const INTERVAL_GROWTH = 2.2;
const BASE_FAILURE_RATE = 0.07;
const WEAK_FAILURE_RATE = 0.3;
const WEAK_SLOT_PATTERN = /aor\..*pass|gen\.pl|\.imp\./;

/**
 * Writes a synthetic study history of an exact size, ending at `now`. The cards are the first
 * common forms of each language. Intervals grow geometrically; they do not come from FSRS.
 */
export async function seedHistory(database: Database, size: HistorySize, now: Date): Promise<void> {
  const random = createRandom(RANDOM_SEED);
  for (const language of LANGUAGES) {
    const formIds = await readFirstFormIds(database, language, size.cardCount / LANGUAGES.length);
    await database.runInTransaction(async (transaction) => {
      for (const [index, formId] of formIds.entries()) {
        const ageDays = Math.floor((size.dayCount * (formIds.length - 1 - index)) / formIds.length);
        const logs = createLogs(formId, ageDays, size.logsPerCard, now, random);
        for (const log of logs) await writeReviewLog(transaction, log);
        await writeCard(transaction, createCard(logs), computeLogChecksum(logs));
      }
    });
  }
}

async function readFirstFormIds(
  database: Database,
  language: Language,
  limit: number,
): Promise<string[]> {
  const rows = await database.queryRows<{ lemma_id: string; code: string }>(
    `SELECT lemma_id, code FROM lemmas CROSS JOIN forms USING (lemma_key) CROSS JOIN slots USING (slot_key)
     WHERE lemmas.language = ? AND is_common ORDER BY frequency_rank, study_order LIMIT ?`,
    [language, limit],
  );
  return rows.map((row) => createFormId(row.lemma_id, row.code));
}

function createLogs(
  formId: string,
  ageDays: number,
  logCount: number,
  now: Date,
  random: Random,
): ReviewLog[] {
  // The card is next due between today and the end of a full further interval.
  const dueDay = Math.max(1, ageDays * (0.99 + random() * (INTERVAL_GROWTH - 1)));
  const getDay = (logIndex: number): number =>
    logIndex < 2 ? 0 : Math.floor(dueDay / INTERVAL_GROWTH ** (logCount - logIndex));
  const failureRate = WEAK_SLOT_PATTERN.test(formId) ? WEAK_FAILURE_RATE : BASE_FAILURE_RATE;
  const initialStates: CardState[] = ['new', 'learning'];

  return Array.from({ length: logCount }, (_, logIndex) => {
    const reviewedAt =
      now.getTime() -
      (ageDays - getDay(logIndex)) * millisecondsInDay -
      (logCount - logIndex) * millisecondsInMinute;
    return {
      id: `seed-${logIndex}-${formId}`,
      formId,
      grade: random() < failureRate ? Grade.Again : Grade.Good,
      mode: 'flash',
      typed: null,
      reviewedAt,
      elapsedDays: getDay(logIndex) - getDay(logIndex - 1),
      scheduledDays: getDay(logIndex + 1) - getDay(logIndex),
      previousState: initialStates[logIndex] ?? 'review',
      updatedAt: reviewedAt,
    };
  });
}

function createCard(logs: ReviewLog[]): Card {
  const lastLog = logs.at(-1);
  if (!lastLog) throw new Error('logs is empty; logsPerCard must be at least 2');
  return {
    formId: lastLog.formId,
    state: 'review',
    due: getStudyDayStart(new Date(lastLog.reviewedAt), lastLog.scheduledDays).getTime(),
    stability: Math.max(1, lastLog.scheduledDays),
    difficulty: 5,
    reps: logs.length,
    lapses: logs.filter((log) => log.previousState === 'review' && log.grade === Grade.Again)
      .length,
    learningSteps: 0,
    lastReview: lastLog.reviewedAt,
    updatedAt: lastLog.updatedAt,
  };
}
