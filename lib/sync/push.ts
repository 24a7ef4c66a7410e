import type { SqlReader } from '@/services/database';
import type { PushFailure, SyncError, SyncRecord } from '@/services/sync';

import { assertAccountUnchanged } from './account';
import { deleteOutboxEntries, readOutboxEntries, RECORD_TYPES, type OutboxEntry } from './outbox';
import { getRecordName, readLocalRecords } from './recordCodec';
import type { SyncContext } from './syncContext';

const PUSH_BATCH_SIZE = 200;

/** Pushes the outbox in batches. Rejects if any record failed; that record stays queued. */
export async function pushChanges(context: SyncContext): Promise<void> {
  let firstError: SyncError | undefined;
  let entries = await readOutboxEntries(context.database, 0, PUSH_BATCH_SIZE);

  while (entries.length > 0) {
    const failures = await pushBatch(context, entries);
    // A few failed records must not block the rest, but a refusal applies to later batches too.
    const refusal = failures.find(({ error }) => error.retryAfterMs > 0);
    if (refusal) throw refusal.error;
    firstError ??= failures[0]?.error;
    if (failures.length === entries.length) break;

    const lastSequenceNumber = Math.max(...entries.map((entry) => entry.sequenceNumber));
    entries = await readOutboxEntries(context.database, lastSequenceNumber, PUSH_BATCH_SIZE);
  }
  if (firstError) throw firstError;
}

async function pushBatch(context: SyncContext, entries: OutboxEntry[]): Promise<PushFailure[]> {
  const { database, services } = context;
  const records = await database.runExclusively((reader) => readQueuedRecords(reader, entries));
  const failures = await services.syncStore.pushRecords(records);
  await assertAccountUnchanged(context);

  const failedNames = new Set(failures.map((failure) => failure.name));
  const completedEntries = entries.filter(
    ({ recordType, recordKey }) => !failedNames.has(getRecordName(recordType, recordKey)),
  );
  await database.runInTransaction((transaction) =>
    deleteOutboxEntries(transaction, completedEntries),
  );
  return failures;
}

/** An entry whose row no longer exists, such as the log of an undone review, yields no record. */
async function readQueuedRecords(reader: SqlReader, entries: OutboxEntry[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const recordType of RECORD_TYPES) {
    const recordKeys = entries
      .filter((entry) => entry.recordType === recordType)
      .map((entry) => entry.recordKey);
    records.push(...(await readLocalRecords(reader, recordType, recordKeys)));
  }
  return records;
}
