import type { Database } from '@/lib/database/database';
import type { Card, Grade } from '@/lib/scheduling/card';
import { gradeCard, type SchedulingOptions } from '@/lib/scheduling/scheduler';
import { addLogToChecksum } from '@/lib/sync/logChecksum';
import { enqueueRecord } from '@/lib/sync/outbox';
import { markCardsUnverified, replayCard } from '@/lib/sync/replay';

import { readCard, readLogChecksum, saveCard } from './cardTable';
import { isSurvivingLog, writeReviewLog, writeTombstone } from './reviewLogTable';

export interface Review {
  logId: string;
  formId: string;
  grade: Grade;
  /** The text that the learner entered, or null if the card was self-graded. */
  typed: string | null;
}

/** What `undoReview` needs to revert a grade. */
export interface SavedReview {
  logId: string;
  previousCard: Card;
  previousLogChecksum: number;
}

/** Writes the graded card, its review log and their outbox entries in one transaction. */
export function saveReview(
  database: Database,
  { logId, formId, grade, typed }: Review,
  options: SchedulingOptions,
): Promise<SavedReview> {
  return database.runInTransaction(async (transaction) => {
    // A sync may have changed the card since it was displayed, so it is read again here.
    const previousCard = await readCard(transaction, formId);
    const { card, elapsedDays, scheduledDays } = gradeCard(previousCard, grade, options);
    const previousLogChecksum = await readLogChecksum(transaction, formId);
    const logChecksum = addLogToChecksum(previousLogChecksum, logId);
    const updatedAt = await saveCard(transaction, card, logChecksum, options.now);
    await writeReviewLog(transaction, {
      id: logId,
      formId,
      grade,
      mode: typed === null ? 'flash' : 'type',
      typed,
      reviewedAt: options.now.getTime(),
      elapsedDays,
      scheduledDays,
      previousState: previousCard.state,
      updatedAt,
    });
    await enqueueRecord(transaction, 'reviewLog', logId);
    await markCardsUnverified(transaction, [card]);
    return { logId, previousCard, previousLogChecksum };
  });
}

/**
 * Restores the card's previous state with a new `updatedAt`, and replaces the log with a tombstone.
 * Does nothing if a reset from another device has already deleted the review.
 */
export function undoReview(
  database: Database,
  { logId, previousCard, previousLogChecksum }: SavedReview,
  now: Date,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    if (!(await isSurvivingLog(transaction, logId))) return;
    const { formId } = previousCard;
    const hasSyncChangedLogs =
      (await readLogChecksum(transaction, formId)) !== addLogToChecksum(previousLogChecksum, logId);

    const updatedAt = await saveCard(transaction, previousCard, previousLogChecksum, now);
    await writeTombstone(transaction, { logId, formId, updatedAt });
    await enqueueRecord(transaction, 'tombstone', logId);
    await markCardsUnverified(transaction, [previousCard]);
    // previousCard lacks any review that was pulled after the grade.
    if (hasSyncChangedLogs) await replayCard(transaction, formId, now);
  });
}
