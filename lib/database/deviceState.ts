import type { SqlReader } from '@/services/database';

import type { Transaction } from './database';

interface DeviceState {
  /** The content file to which the cards are linked. */
  contentFileName: string;
  /** When progress was last reset, in Unix milliseconds. */
  resetAt: number;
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
