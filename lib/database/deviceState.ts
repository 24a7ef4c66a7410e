import type { SqlReader } from '@/services/database';

import type { Transaction } from './database';

/** `dataDeleted` means that the learner deleted the app's iCloud data and has not synced since. */
export type SyncMode = 'on' | 'signedOut' | 'dataDeleted';

/** Times are Unix milliseconds. */
interface DeviceState {
  /** The content file to which the cards are linked. */
  contentFileName: string;
  syncMode: SyncMode;
  /** The iCloud account to which the values below belong. It stays after a sign-out. */
  accountId: string;
  /** True until the first pull from the account has completed. */
  isJoiningAccount: boolean;
  changeToken: string;
  lastSyncedAt: number;
  /** When the account's progress was last reset. */
  resetAt: number;
  /** The app version that skipped a pulled record which it could not decode. */
  skippingAppVersion: string;
}

export async function readDeviceState<Name extends keyof DeviceState>(
  reader: SqlReader,
  name: Name,
): Promise<DeviceState[Name] | null> {
  const [row] = await reader.queryRows<{ value: string }>(
    'SELECT value FROM device_state WHERE name = ?',
    [name],
  );
  return row ? (JSON.parse(row.value) as DeviceState[Name]) : null;
}

export function writeDeviceState<Name extends keyof DeviceState>(
  transaction: Transaction,
  name: Name,
  value: DeviceState[Name] | null,
): Promise<void> {
  return transaction.runStatement('REPLACE INTO device_state (name, value) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
