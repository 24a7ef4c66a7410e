import type { Transaction } from '@/lib/database/database';
import { readDeviceState } from '@/lib/database/deviceState';
import { isLaterVersion } from '@/services/sync';

import { dequeueRecords, RECORD_TYPES, type RecordType } from './outbox';
import { readLocalRecords, type DecodedRecord } from './recordCodec';
import { RECORD_TABLES, type SyncedRow } from './recordTables';
import { isClearedByReset } from './reset';

/** Stores each pulled record that is later than the local version. Returns the types that changed. */
export async function mergeRecords(
  transaction: Transaction,
  records: DecodedRecord[],
): Promise<RecordType[]> {
  const resetAt = await readDeviceState(transaction, 'resetAt');
  const isVoid = ({ recordType, updatedAt }: DecodedRecord): boolean =>
    resetAt !== null && updatedAt <= resetAt && isClearedByReset(recordType);

  const changedTypes: RecordType[] = [];
  for (const recordType of RECORD_TYPES) {
    const recordsOfType = records.filter(
      (record) => record.recordType === recordType && !isVoid(record),
    );
    if (recordsOfType.length === 0) continue;
    const writtenRowCount = await mergeRecordsOfType(transaction, recordType, recordsOfType);
    if (writtenRowCount > 0) changedTypes.push(recordType);
  }
  return changedTypes;
}

async function mergeRecordsOfType(
  transaction: Transaction,
  recordType: RecordType,
  records: DecodedRecord[],
): Promise<number> {
  const recordKeys = records.map((record) => record.recordKey);
  const localRecords = await readLocalRecords(transaction, recordType, recordKeys);
  const localRecordsByName = new Map(localRecords.map((record) => [record.name, record]));

  const laterRows: SyncedRow[] = [];
  const syncedKeys: string[] = [];
  for (const record of records) {
    const localRecord = localRecordsByName.get(record.name);
    if (localRecord && isLaterVersion(localRecord, record)) continue;
    syncedKeys.push(record.recordKey);
    if (record.payload !== localRecord?.payload) laterRows.push(record.row);
  }

  await RECORD_TABLES[recordType].writePulledRows(transaction, laterRows);
  await dequeueRecords(transaction, recordType, syncedKeys);
  return laterRows.length;
}
