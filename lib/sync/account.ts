import type { Database } from '@/lib/database/database';
import { readDeviceState, writeDeviceState, type SyncMode } from '@/lib/database/deviceState';
import { SyncError } from '@/services/sync';

import type { SyncContext } from './syncContext';

/** Forgets what the device knew about its previous account. Local progress stays. */
export function joinAccount(database: Database, accountId: string): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await writeDeviceState(transaction, 'accountId', accountId);
    await writeDeviceState(transaction, 'syncMode', 'on');
    await writeDeviceState(transaction, 'isJoiningAccount', true);
    await writeDeviceState(transaction, 'changeToken', null);
    await writeDeviceState(transaction, 'resetAt', null);
    await writeDeviceState(transaction, 'lastSyncedAt', null);
  });
}

/** Discards the change token if `syncMode` differs from the stored mode. */
export async function saveSyncMode(database: Database, syncMode: SyncMode): Promise<void> {
  if ((await readDeviceState(database, 'syncMode')) === syncMode) return;
  await database.runInTransaction(async (transaction) => {
    await writeDeviceState(transaction, 'syncMode', syncMode);
    await writeDeviceState(transaction, 'changeToken', null);
  });
}

/** Call it before committing a response, which is valid only for the account that the sync began with. */
export async function assertAccountUnchanged({ database, services }: SyncContext): Promise<void> {
  const accountId = await readDeviceState(database, 'accountId');
  const status = await services.syncStore.getStatus();
  if (status.state === 'off' || status.accountId !== accountId) {
    throw new SyncError('transient', `accountId "${accountId}" was signed out during a request`);
  }
}
