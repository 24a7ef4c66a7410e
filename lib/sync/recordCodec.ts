import { z } from 'zod';

import type { SqlReader } from '@/services/database';
import type { SyncRecord } from '@/services/sync';

import { RECORD_TYPES, type RecordType } from './outbox';
import { RECORD_TABLES, type SyncedRow } from './recordTables';

const PAYLOAD_VERSION = 1;

const payloadSchema = z.object({ version: z.literal(PAYLOAD_VERSION), data: z.unknown() });

/** A pulled record that has passed validation. */
export interface DecodedRecord extends SyncRecord {
  recordType: RecordType;
  recordKey: string;
  row: SyncedRow;
}

export function getRecordName(recordType: RecordType, recordKey: string): string {
  return `${recordType}.${recordKey}`;
}

/** Returns this device's version of each of `recordKeys` that it has. */
export async function readLocalRecords(
  reader: SqlReader,
  recordType: RecordType,
  recordKeys: string[],
): Promise<SyncRecord[]> {
  if (recordKeys.length === 0) return [];
  const table = RECORD_TABLES[recordType];
  const rows = await table.readRows(reader, recordKeys);
  return rows.map((row) => ({
    name: getRecordName(recordType, table.getKey(row)),
    updatedAt: row.updatedAt,
    payload: encodePayload(row),
  }));
}

/** Returns null if `record` is malformed, or has a type or payload version that this release lacks. */
export function decodeRecord(record: SyncRecord): DecodedRecord | null {
  const recordType = RECORD_TYPES.find((type) => record.name.startsWith(getRecordName(type, '')));
  const payload = payloadSchema.safeParse(tryParseJson(record.payload));
  if (!recordType || !payload.success) return null;

  const table = RECORD_TABLES[recordType];
  const { data: row } = table.schema.safeParse(payload.data.data);
  if (!row || row.updatedAt !== record.updatedAt) return null;

  const recordKey = table.getKey(row);
  if (getRecordName(recordType, recordKey) !== record.name) return null;
  return { ...record, recordType, recordKey, row };
}

/** Payloads are compared as text, so the properties are sorted by name. */
function encodePayload(row: SyncedRow): string {
  const properties = Object.entries(row).sort(([name], [otherName]) => (name < otherName ? -1 : 1));
  return JSON.stringify({ version: PAYLOAD_VERSION, data: Object.fromEntries(properties) });
}

function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
