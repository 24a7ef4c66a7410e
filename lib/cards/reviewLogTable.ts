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

export function writeReviewLog(transaction: Transaction, log: ReviewLog): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO review_logs (
       id, form_id, language, grade, mode, typed, reviewed_at, elapsed_days, scheduled_days,
       previous_state, updated_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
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
  await transaction.runStatement('DELETE FROM review_logs WHERE id = ?', [tombstone.logId]);
}

export async function hasReviewLogs(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM review_logs LIMIT 1');
  return rows.length > 0;
}
