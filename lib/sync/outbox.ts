import type { Transaction } from '@/lib/database/database';
import { queryAggregate } from '@/lib/database/queryAggregate';
import type { SqlReader } from '@/services/database';

/** In the order in which a pulled page is merged. A reset is last, so that it covers its own page. */
export const RECORD_TYPES = [
  'tombstone',
  'reviewLog',
  'card',
  'suspension',
  'setting',
  'deckFilter',
  'reset',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface OutboxEntry {
  sequenceNumber: number;
  recordType: RecordType;
  recordKey: string;
}

const INSERT_MISSING_ENTRIES = 'INSERT OR IGNORE INTO sync_outbox (record_type, record_key)';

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

/** Queues each card directly after its logs, so that an interrupted push splits at most one history. */
export async function enqueueAllProgress(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    `${INSERT_MISSING_ENTRIES}
     SELECT record_type, record_key FROM (
       SELECT 'tombstone' AS record_type, log_id AS record_key, form_id FROM review_log_tombstones
       UNION ALL SELECT 'reviewLog', id, form_id FROM review_logs
       UNION ALL SELECT 'card', form_id, form_id FROM cards
     ) ORDER BY form_id, record_type = 'card'`,
  );
  await transaction.runStatement(
    `${INSERT_MISSING_ENTRIES} SELECT 'suspension', lemma_id FROM suspensions`,
  );
}

/** Queues every setting and deck filter that the learner has changed from its default. */
export function enqueueAllPreferences(transaction: Transaction): Promise<void> {
  return transaction.runStatement(
    `${INSERT_MISSING_ENTRIES}
     SELECT 'setting', name FROM settings
     UNION ALL SELECT 'deckFilter', language || '.' || deck FROM deck_filters`,
  );
}

export function dequeueRecords(
  transaction: Transaction,
  recordType: RecordType,
  recordKeys: string[],
): Promise<void> {
  return transaction.runStatement(
    `DELETE FROM sync_outbox
     WHERE record_type = ? AND record_key IN (SELECT value FROM json_each(?))`,
    [recordType, JSON.stringify(recordKeys)],
  );
}

/** A record that was edited after `entries` were read has a new sequence number, so it stays queued. */
export function deleteOutboxEntries(
  transaction: Transaction,
  entries: OutboxEntry[],
): Promise<void> {
  return transaction.runStatement(
    'DELETE FROM sync_outbox WHERE sequence_number IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map((entry) => entry.sequenceNumber))],
  );
}

export function readOutboxEntries(
  reader: SqlReader,
  afterSequenceNumber: number,
  limit: number,
): Promise<OutboxEntry[]> {
  return reader.queryRows<OutboxEntry>(
    `SELECT sequence_number AS sequenceNumber, record_type AS recordType, record_key AS recordKey
     FROM sync_outbox WHERE sequence_number > ? ORDER BY sequence_number LIMIT ?`,
    [afterSequenceNumber, limit],
  );
}

export async function countOutboxEntries(reader: SqlReader): Promise<number> {
  const { entryCount } = await queryAggregate<{ entryCount: number }>(
    reader,
    'SELECT COUNT(*) AS entryCount FROM sync_outbox',
  );
  return entryCount;
}
