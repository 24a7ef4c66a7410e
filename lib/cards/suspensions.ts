import type { Database, Transaction } from '@/lib/database/database';
import { queryJsonArray } from '@/lib/database/queryAggregate';
import { enqueueRecord } from '@/lib/sync/outbox';
import { getNextUpdatedAt } from '@/lib/sync/timestamps';
import type { SqlReader } from '@/services/database';

/** Whether all cards of a lemma are withheld from study. It is separate from their scheduling state. */
export interface Suspension {
  lemmaId: string;
  isSuspended: boolean;
  updatedAt: number;
}

/** A subquery that lists the `lemma_key` of each suspended lemma. */
export const SUSPENDED_LEMMA_KEYS = `
  SELECT lemma_key FROM suspensions CROSS JOIN lemmas USING (lemma_id) WHERE is_suspended`;

export async function readSuspension(
  reader: SqlReader,
  lemmaId: string,
): Promise<Suspension | null> {
  const [row] = await reader.queryRows<{ is_suspended: number; updated_at: number }>(
    'SELECT is_suspended, updated_at FROM suspensions WHERE lemma_id = ?',
    [lemmaId],
  );
  return row ? { lemmaId, isSuspended: row.is_suspended === 1, updatedAt: row.updated_at } : null;
}

export async function readSuspendedLemmaIds(reader: SqlReader): Promise<Set<string>> {
  return new Set(
    await queryJsonArray<string>(
      reader,
      'SELECT json_group_array(lemma_id) FROM suspensions WHERE is_suspended',
    ),
  );
}

export async function readIsSuspended(reader: SqlReader, lemmaId: string): Promise<boolean> {
  return (await readSuspension(reader, lemmaId))?.isSuspended ?? false;
}

/** Stores `suspension` unchanged, without queueing it for sync. */
export function writeSuspension(transaction: Transaction, suspension: Suspension): Promise<void> {
  return transaction.runStatement(
    'REPLACE INTO suspensions (lemma_id, is_suspended, updated_at) VALUES (?, ?, ?)',
    [suspension.lemmaId, Number(suspension.isSuspended), suspension.updatedAt],
  );
}

export function saveSuspension(
  database: Database,
  { lemmaId, isSuspended }: Omit<Suspension, 'updatedAt'>,
  now: Date,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const previous = await readSuspension(transaction, lemmaId);
    const updatedAt = await getNextUpdatedAt(transaction, previous?.updatedAt, now);
    await writeSuspension(transaction, { lemmaId, isSuspended, updatedAt });
    await enqueueRecord(transaction, 'suspension', lemmaId);
  });
}
