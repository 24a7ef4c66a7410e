import { readDeviceState, writeDeviceState } from '@/lib/database/deviceState';
import { SyncError } from '@/services/sync';

import { joinAccount, saveSyncMode } from './account';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './syncContext';

/** `manual` is a tap on Sync now. */
export type SyncTrigger = 'automatic' | 'manual';

/**
 * Checks the account, pulls and then pushes. It keeps all of its state in the database, so it may
 * stop at any point and run again. Calls on one database must not overlap.
 */
export async function runSync(context: SyncContext, trigger: SyncTrigger): Promise<void> {
  const { database, services } = context;
  const status = await services.syncStore.getStatus();
  if (status.state === 'off') return saveSyncMode(database, 'signedOut');
  if (status.accountId !== (await readDeviceState(database, 'accountId'))) {
    await joinAccount(database, status.accountId);
  }

  const isDataDeleted = (await readDeviceState(database, 'syncMode')) === 'dataDeleted';
  if (isDataDeleted && trigger === 'automatic') return;
  await saveSyncMode(database, 'on');

  try {
    await pullChanges(context, { shouldRecreateDeletedData: isDataDeleted });
    await pushChanges(context);
    await database.runInTransaction((transaction) =>
      writeDeviceState(transaction, 'lastSyncedAt', services.getNow().getTime()),
    );
  } catch (error) {
    if (!(error instanceof SyncError && error.kind === 'dataDeleted')) throw error;
    await saveSyncMode(database, 'dataDeleted');
  }
}
