import type { Transaction } from '@/lib/database/database';
import { readDeviceState, writeDeviceState } from '@/lib/database/deviceState';
import { SyncError, type PullOptions, type PullPage } from '@/services/sync';

import { assertAccountUnchanged } from './account';
import { mergeRecords } from './mergeRecords';
import {
  enqueueAllPreferences,
  enqueueAllProgress,
  enqueueRecord,
  type RecordType,
} from './outbox';
import { decodeRecord } from './recordCodec';
import { verifyCards } from './replay';
import { readReset } from './reset';
import type { SyncContext } from './syncContext';

/** Merges every remote change, one page per transaction, and then replays the cards that need it. */
export async function pullChanges(context: SyncContext, options: PullOptions): Promise<void> {
  const { database, services } = context;
  const skippingAppVersion = await readDeviceState(database, 'skippingAppVersion');
  if (skippingAppVersion !== null && skippingAppVersion !== services.appVersion) {
    await database.runInTransaction(discardChangeToken);
  }

  try {
    await pullPages(context, options);
  } catch (error) {
    if (!(error instanceof SyncError && error.kind === 'tokenInvalid')) throw error;
    await database.runInTransaction(discardChangeToken);
    await pullPages(context, options);
  }
  await verifyCards(database, services.getNow());
}

async function discardChangeToken(transaction: Transaction): Promise<void> {
  await writeDeviceState(transaction, 'changeToken', null);
  await writeDeviceState(transaction, 'skippingAppVersion', null);
}

/** Commits each page together with its change token. */
export async function pullPages(context: SyncContext, options: PullOptions): Promise<void> {
  const { database, services, onSettingsPulled } = context;
  let hasMore = true;
  while (hasMore) {
    const requestToken = await readDeviceState(database, 'changeToken');
    const page = await services.syncStore.pullRecords(requestToken, options);
    await assertAccountUnchanged(context);
    const changedTypes = await database.runInTransaction((transaction) =>
      applyPage(transaction, page, requestToken, services.appVersion),
    );
    if (changedTypes.includes('setting')) await onSettingsPulled();
    hasMore = page.hasMore;
  }
}

async function applyPage(
  transaction: Transaction,
  page: PullPage,
  requestToken: string | null,
  appVersion: string,
): Promise<RecordType[]> {
  if ((await readDeviceState(transaction, 'changeToken')) !== requestToken) {
    throw new SyncError('tokenInvalid', 'A local reset discarded changeToken during the request');
  }

  // Where the store lists everything that it has, the device queues everything that it has. The
  // merge dequeues each listed record, which leaves those that the store lacks or has lost.
  if (requestToken === null) {
    const reset = await readReset(transaction);
    if (reset) await enqueueRecord(transaction, 'reset', reset.accountId);
    await enqueueAllProgress(transaction);
  }
  if (!page.hasMore) await enqueueAllPreferences(transaction);

  const records = page.records.flatMap((record) => decodeRecord(record) ?? []);
  const changedTypes = await mergeRecords(transaction, records);

  if (records.length < page.records.length) {
    await writeDeviceState(transaction, 'skippingAppVersion', appVersion);
  }
  if (!page.hasMore) await writeDeviceState(transaction, 'isJoiningAccount', false);
  await writeDeviceState(transaction, 'changeToken', page.changeToken);
  return changedTypes;
}
