import type { z } from 'zod';

import { CARD_COLUMNS, writeCard } from '@/lib/cards/cardTable';
import {
  REVIEW_LOG_COLUMNS,
  writeReviewLog,
  writeTombstone,
  type ReviewLog,
  type Tombstone,
} from '@/lib/cards/reviewLogTable';
import { writeSuspension, type Suspension } from '@/lib/cards/suspensions';
import type { Transaction } from '@/lib/database/database';
import { getDeckFilterKey, writeDeckFilter } from '@/lib/decks/deckFilterTable';
import type { SettingName } from '@/lib/settings/settings';
import { writeSetting, type SettingRecord } from '@/lib/settings/settingsTable';
import type { SqlReader } from '@/services/database';

import type { RecordType } from './outbox';
import {
  cardSchema,
  deckFilterRecordSchema,
  resetSchema,
  reviewLogSchema,
  settingRecordSchema,
  suspensionSchema,
  tombstoneSchema,
} from './recordSchemas';
import { markCardsUnverified, markIncompleteCardsUnverified } from './replay';
import { applyPulledReset, readReset, type Reset } from './reset';

export interface SyncedRow {
  updatedAt: number;
}

/** How one record type is validated and stored on the device. */
interface RecordTable<Row extends SyncedRow> {
  schema: z.ZodType<Row>;
  getKey(row: Row): string;
  /** Omits each key that has no row. */
  readRows(reader: SqlReader, keys: string[]): Promise<Row[]>;
  writePulledRows(transaction: Transaction, rows: Row[]): Promise<void>;
}

const cardTable: RecordTable<z.infer<typeof cardSchema>> = {
  schema: cardSchema,
  getKey: (card) => card.formId,
  readRows(reader, keys) {
    const select = `SELECT ${CARD_COLUMNS}, log_checksum AS logChecksum FROM cards`;
    return queryByKeys(reader, select, 'form_id', keys);
  },
  async writePulledRows(transaction, cards) {
    for (const card of cards) await writeCard(transaction, card, card.logChecksum);
    await markIncompleteCardsUnverified(transaction, cards);
  },
};

const reviewLogTable: RecordTable<ReviewLog> = {
  schema: reviewLogSchema,
  getKey: (log) => log.id,
  readRows: (reader, keys) =>
    queryByKeys(reader, `SELECT ${REVIEW_LOG_COLUMNS} FROM review_logs`, 'id', keys),
  async writePulledRows(transaction, logs) {
    for (const log of logs) await writeReviewLog(transaction, log);
    await markCardsUnverified(transaction, logs);
  },
};

const tombstoneTable: RecordTable<Tombstone> = {
  schema: tombstoneSchema,
  getKey: (tombstone) => tombstone.logId,
  readRows(reader, keys) {
    const select =
      'SELECT log_id AS logId, form_id AS formId, updated_at AS updatedAt FROM review_log_tombstones';
    return queryByKeys(reader, select, 'log_id', keys);
  },
  async writePulledRows(transaction, tombstones) {
    for (const tombstone of tombstones) await writeTombstone(transaction, tombstone);
    await markCardsUnverified(transaction, tombstones);
  },
};

const suspensionTable: RecordTable<Suspension> = {
  schema: suspensionSchema,
  getKey: (suspension) => suspension.lemmaId,
  async readRows(reader, keys) {
    type Row = { lemmaId: string; isSuspended: number; updatedAt: number };
    const select =
      'SELECT lemma_id AS lemmaId, is_suspended AS isSuspended, updated_at AS updatedAt FROM suspensions';
    const rows = await queryByKeys<Row>(reader, select, 'lemma_id', keys);
    return rows.map((row) => ({ ...row, isSuspended: row.isSuspended === 1 }));
  },
  async writePulledRows(transaction, suspensions) {
    for (const suspension of suspensions) await writeSuspension(transaction, suspension);
  },
};

const settingTable: RecordTable<SettingRecord> = {
  schema: settingRecordSchema,
  getKey: (setting) => setting.name,
  async readRows(reader, keys) {
    type Row = { name: SettingName; value: string; updatedAt: number };
    const select = 'SELECT name, value, updated_at AS updatedAt FROM settings';
    const rows = await queryByKeys<Row>(reader, select, 'name', keys);
    return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
  },
  async writePulledRows(transaction, settings) {
    for (const setting of settings) await writeSetting(transaction, setting);
  },
};

const deckFilterTable: RecordTable<z.infer<typeof deckFilterRecordSchema>> = {
  schema: deckFilterRecordSchema,
  getKey: ({ filter }) => getDeckFilterKey(filter),
  async readRows(reader, keys) {
    type Row = { value: string; updatedAt: number };
    const select = 'SELECT value, updated_at AS updatedAt FROM deck_filters';
    const rows = await queryByKeys<Row>(reader, select, "language || '.' || deck", keys);
    return rows.map(({ value, updatedAt }) => ({ filter: JSON.parse(value), updatedAt }));
  },
  async writePulledRows(transaction, rows) {
    for (const { filter, updatedAt } of rows) await writeDeckFilter(transaction, filter, updatedAt);
  },
};

const resetTable: RecordTable<Reset> = {
  schema: resetSchema,
  getKey: (reset) => reset.accountId,
  async readRows(reader, keys) {
    const reset = await readReset(reader);
    return reset && keys.includes(reset.accountId) ? [reset] : [];
  },
  async writePulledRows(transaction, resets) {
    for (const reset of resets) await applyPulledReset(transaction, reset);
  },
};

export const RECORD_TABLES: Record<RecordType, RecordTable<SyncedRow>> = {
  card: cardTable,
  reviewLog: reviewLogTable,
  tombstone: tombstoneTable,
  suspension: suspensionTable,
  setting: settingTable,
  deckFilter: deckFilterTable,
  reset: resetTable,
};

function queryByKeys<Row>(
  reader: SqlReader,
  select: string,
  keyExpression: string,
  keys: string[],
): Promise<Row[]> {
  const sql = `${select} WHERE ${keyExpression} IN (SELECT value FROM json_each(?))`;
  return reader.queryRows<Row>(sql, [JSON.stringify(keys)]);
}
