import type { Database, Transaction } from '@/lib/database/database';
import { readDeviceState, writeDeviceState } from '@/lib/database/deviceState';
import type { SqlReader } from '@/services/database';

import { enqueueRecord, type RecordType } from './outbox';
import { getNextUpdatedAt } from './timestamps';

/** Progress whose `updatedAt` is at or before this one is void in the account `accountId`. */
export interface Reset {
  accountId: string;
  updatedAt: number;
}

export type ResetScope = 'allDevices' | 'thisDevice';

/** Tombstones are not listed: an undone review stays undone even if its log is pulled again. */
const PROGRESS_TABLES = [
  { recordType: 'card', tableName: 'cards', keyColumn: 'form_id' },
  { recordType: 'reviewLog', tableName: 'review_logs', keyColumn: 'id' },
  { recordType: 'suspension', tableName: 'suspensions', keyColumn: 'lemma_id' },
] as const;

export function isClearedByReset(recordType: RecordType): boolean {
  return PROGRESS_TABLES.some((table) => table.recordType === recordType);
}

export async function readResetScope(reader: SqlReader): Promise<ResetScope> {
  return (await readDeviceState(reader, 'syncMode')) === 'on' ? 'allDevices' : 'thisDevice';
}

/** Returns the last reset of the current account, or null if there was none. */
export async function readReset(reader: SqlReader): Promise<Reset | null> {
  const accountId = await readDeviceState(reader, 'accountId');
  const updatedAt = await readDeviceState(reader, 'resetAt');
  return accountId === null || updatedAt === null ? null : { accountId, updatedAt };
}

/**
 * Deletes every card, review log and suspension. The reset is pushed only if sync is on and
 * `confirmedScope`, the scope that the learner was shown, is `allDevices`.
 */
export function resetProgress(
  database: Database,
  confirmedScope: ResetScope,
  now: Date,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    // Progress from a device whose clock is ahead can be later than `now`.
    const resetAt = await getNextUpdatedAt(transaction, await readLastUpdatedAt(transaction), now);
    await deleteProgress(transaction, resetAt);

    const accountId = await readDeviceState(transaction, 'accountId');
    const currentScope = await readResetScope(transaction);
    if (accountId !== null && currentScope === 'allDevices' && confirmedScope === 'allDevices') {
      await writeDeviceState(transaction, 'resetAt', resetAt);
      await enqueueRecord(transaction, 'reset', accountId);
    } else {
      // iCloud keeps its copy. The next pull must return all of it, not only its later changes.
      await writeDeviceState(transaction, 'changeToken', null);
    }
  });
}

/** Applies a reset that another device made. One that names another account is ignored. */
export async function applyPulledReset(transaction: Transaction, reset: Reset): Promise<void> {
  if (reset.accountId !== (await readDeviceState(transaction, 'accountId'))) return;
  if (await readDeviceState(transaction, 'isJoiningAccount')) {
    await restampQueuedProgress(transaction, reset.updatedAt);
  }
  await deleteProgress(transaction, reset.updatedAt);
  await writeDeviceState(transaction, 'resetAt', reset.updatedAt);
}

async function readLastUpdatedAt(reader: SqlReader): Promise<number> {
  let lastUpdatedAt = 0;
  for (const { tableName } of PROGRESS_TABLES) {
    const [row] = await reader.queryRows<{ updatedAt: number | null }>(
      `SELECT MAX(updated_at) AS updatedAt FROM ${tableName}`,
    );
    lastUpdatedAt = Math.max(lastUpdatedAt, row?.updatedAt ?? 0);
  }
  return lastUpdatedAt;
}

async function deleteProgress(transaction: Transaction, resetAt: number): Promise<void> {
  for (const { recordType, tableName, keyColumn } of PROGRESS_TABLES) {
    await transaction.runStatement(`DELETE FROM ${tableName} WHERE updated_at <= ?`, [resetAt]);
    await transaction.runStatement(
      `DELETE FROM sync_outbox
       WHERE record_type = ? AND record_key NOT IN (SELECT ${keyColumn} FROM ${tableName})`,
      [recordType],
    );
  }
  // A card that was graded both before and after resetAt has lost some of its logs.
  await transaction.runStatement(
    'INSERT OR IGNORE INTO unverified_cards (form_id) SELECT form_id FROM cards',
  );
}

/** Progress that a device brings into an account was never subject to that account's past reset. */
async function restampQueuedProgress(transaction: Transaction, resetAt: number): Promise<void> {
  for (const { recordType, tableName, keyColumn } of PROGRESS_TABLES) {
    await transaction.runStatement(
      `UPDATE ${tableName} SET updated_at = $resetAt + 1
       WHERE updated_at <= $resetAt
         AND ${keyColumn} IN (SELECT record_key FROM sync_outbox WHERE record_type = $recordType)`,
      { $resetAt: resetAt, $recordType: recordType },
    );
  }
}
