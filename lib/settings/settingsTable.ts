import type { Database, Transaction } from '@/lib/database/database';
import { enqueueRecord } from '@/lib/sync/outbox';
import { getNextUpdatedAt } from '@/lib/sync/timestamps';
import type { SqlReader } from '@/services/database';

import { DEFAULT_SETTINGS, settingsSchema, type SettingName, type Settings } from './settings';

export interface SettingRecord {
  name: SettingName;
  value: Settings[SettingName];
  updatedAt: number;
}

/** Returns the stored settings, with the default for each one that was never changed. */
export async function readSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.queryRows<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
  );
  const storedValues = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedValues };
}

/** Stores `setting` unchanged, without queueing it for sync. */
export function writeSetting(transaction: Transaction, setting: SettingRecord): Promise<void> {
  return transaction.runStatement(
    'REPLACE INTO settings (name, value, updated_at) VALUES (?, ?, ?)',
    [setting.name, JSON.stringify(setting.value), setting.updatedAt],
  );
}

/** Rejects, and writes nothing, if `value` is outside the range of the setting `name`. */
export function saveSetting<Name extends SettingName>(
  database: Database,
  name: Name,
  value: Settings[Name],
  now: Date,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    settingsSchema.shape[name].parse(value);
    const [previous] = await transaction.queryRows<{ updated_at: number }>(
      'SELECT updated_at FROM settings WHERE name = ?',
      [name],
    );
    const updatedAt = await getNextUpdatedAt(transaction, previous?.updated_at, now);
    await writeSetting(transaction, { name, value, updatedAt });
    await enqueueRecord(transaction, 'setting', name);
  });
}
