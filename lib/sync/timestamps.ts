import { readDeviceState } from '@/lib/database/deviceState';
import type { SqlReader } from '@/services/database';

/**
 * Returns the `updatedAt` of a local write. It is after the record's previous value and after the
 * last reset, so that the write wins over both even if this device's clock is behind.
 */
export async function getNextUpdatedAt(
  reader: SqlReader,
  previousUpdatedAt: number | undefined,
  now: Date,
): Promise<number> {
  const resetAt = await readDeviceState(reader, 'resetAt');
  return Math.max(now.getTime(), (previousUpdatedAt ?? 0) + 1, (resetAt ?? 0) + 1);
}
