import type { Transaction } from '@/lib/database/database';

export type RecordType =
  'card' | 'reviewLog' | 'tombstone' | 'suspension' | 'setting' | 'deckFilter' | 'reset';

/** Queues a record for the next push. Call it in the transaction that writes the record. */
export function enqueueRecord(
  transaction: Transaction,
  recordType: RecordType,
  recordKey: string,
): Promise<void> {
  return transaction.runStatement(
    'REPLACE INTO sync_outbox (record_type, record_key) VALUES (?, ?)',
    [recordType, recordKey],
  );
}
