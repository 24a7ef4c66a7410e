import type { Database } from '@/lib/database/database';
import type { Card, Grade } from '@/lib/scheduling/card';
import { gradeCard, type SchedulingOptions } from '@/lib/scheduling/scheduler';
import { enqueueRecord } from '@/lib/sync/outbox';

import { readCard, saveCard } from './cardTable';
import { writeReviewLog, writeTombstone } from './reviewLogTable';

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
    const updatedAt = await saveCard(transaction, card, options.now);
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
    return { logId, previousCard };
  });
}

/** Restores the card's previous state with a new `updatedAt`, and replaces the log with a tombstone. */
export function undoReview(
  database: Database,
  { logId, previousCard }: SavedReview,
  now: Date,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const updatedAt = await saveCard(transaction, previousCard, now);
    await writeTombstone(transaction, { logId, formId: previousCard.formId, updatedAt });
    await enqueueRecord(transaction, 'tombstone', logId);
  });
}
