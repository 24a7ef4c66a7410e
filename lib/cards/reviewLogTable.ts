import type { Transaction } from '@/lib/database/database';
import { parseFormId } from '@/lib/grammar/slotCodes';
import type { CardState, Grade } from '@/lib/scheduling/card';
import type { StudyMode } from '@/lib/settings/settings';
import type { SqlReader } from '@/services/database';

/** One grade. A log is never edited. Times are Unix milliseconds. */
export interface ReviewLog {
  id: string;
  formId: string;
  grade: Grade;
  mode: StudyMode;
  typed: string | null;
  reviewedAt: number;
  elapsedDays: number;
  scheduledDays: number;
  /** The card's state before this grade. */
  previousState: CardState;
  /** The `updatedAt` that this grade gave the card. Unlike `reviewedAt`, it never runs backwards. */
  updatedAt: number;
}

/** Marks the review log `logId` as undone. */
export interface Tombstone {
  logId: string;
  formId: string;
  updatedAt: number;
}

/** Selects a row of `review_logs` as a `ReviewLog`. */
export const REVIEW_LOG_COLUMNS = `
  id, form_id AS formId, grade, mode, typed, reviewed_at AS reviewedAt, elapsed_days AS elapsedDays,
  scheduled_days AS scheduledDays, previous_state AS previousState, updated_at AS updatedAt`;

/** Returns the surviving logs of a card, oldest first, in the same order on every device. */
export function readReviewLogs(reader: SqlReader, formId: string): Promise<ReviewLog[]> {
  return reader.queryRows<ReviewLog>(
    `SELECT ${REVIEW_LOG_COLUMNS} FROM review_logs
     WHERE form_id = ? ORDER BY reviewed_at, updated_at, id`,
    [formId],
  );
}

/** Stores `log` unless it has a tombstone, without queueing it for sync. */
export async function writeReviewLog(transaction: Transaction, log: ReviewLog): Promise<void> {
  // REPLACE would delete a stored log without running the trigger that maintains review_totals.
  await deleteReviewLog(transaction, log.id);
  await transaction.runStatement(
    `INSERT INTO review_logs (
       id, form_id, language, grade, mode, typed, reviewed_at, elapsed_days, scheduled_days,
       previous_state, updated_at
     ) SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?
     WHERE NOT EXISTS (SELECT 1 FROM review_log_tombstones WHERE log_id = ?)`,
    [
      log.id,
      log.formId,
      parseFormId(log.formId).language,
      log.grade,
      log.mode,
      log.typed,
      log.reviewedAt,
      log.elapsedDays,
      log.scheduledDays,
      log.previousState,
      log.updatedAt,
      log.id,
    ],
  );
}

/** Stores `tombstone` and deletes its log, so that `review_logs` holds surviving reviews only. */
export async function writeTombstone(
  transaction: Transaction,
  tombstone: Tombstone,
): Promise<void> {
  await transaction.runStatement(
    'REPLACE INTO review_log_tombstones (log_id, form_id, updated_at) VALUES (?, ?, ?)',
    [tombstone.logId, tombstone.formId, tombstone.updatedAt],
  );
  await deleteReviewLog(transaction, tombstone.logId);
}

function deleteReviewLog(transaction: Transaction, logId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM review_logs WHERE id = ?', [logId]);
}

export async function isSurvivingLog(reader: SqlReader, logId: string): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM review_logs WHERE id = ?', [logId]);
  return rows.length > 0;
}
