import { addMinutes } from 'date-fns/addMinutes';

import { FakeICloudAccount } from '@/dev/fakes/fakeICloudAccount';
import { createFakeSyncServices, FakeICloudClient } from '@/dev/fakes/fakeICloudClient';
import { saveSuspension } from '@/lib/cards/suspensions';
import { Grade } from '@/lib/scheduling/card';
import { runSync } from '@/lib/sync/runSync';

import { createTestDevice, gradeForm, NOON } from './testDevice';

export const FORM_ID = 'grc-logos:gen.sg';
export const OTHER_FORM_ID = 'grc-logos:acc.sg';
export const LEMMA_ID = 'grc-logos';

const SYNCED_TABLES = [
  'cards',
  'review_logs',
  'review_log_tombstones',
  'suspensions',
  'settings',
  'deck_filters',
];
export const USER_TABLES = [...SYNCED_TABLES, 'sync_outbox', 'unverified_cards', 'device_state'];

export function getTimeAfterNoon(minuteCount) {
  return addMinutes(NOON, minuteCount);
}

/** Returns a test device that is signed in to `account` and has never synced. It is also a `SyncContext`. */
export async function createSyncDevice(account = new FakeICloudAccount()) {
  const { services, database } = await createTestDevice();
  const iCloud = new FakeICloudClient('on', account);
  return {
    services: { ...services, ...createFakeSyncServices(iCloud) },
    database,
    iCloud,
    onSettingsPulled: async () => undefined,
  };
}

/** Returns two devices that have both synced with one empty account. */
export async function createSyncedPair() {
  const account = new FakeICloudAccount();
  const deviceA = await createSyncDevice(account);
  const deviceB = await createSyncDevice(account);
  await syncDevices(deviceA, deviceB);
  return { account, deviceA, deviceB };
}

/** Returns two devices that share one review of `FORM_ID`, graded on `deviceA` at noon. */
export async function createPairWithReview(grade = Grade.Easy) {
  const pair = await createSyncedPair();
  const review = await gradeForm(pair.deviceA, FORM_ID, grade);
  await syncDevices(pair.deviceA, pair.deviceB);
  return { ...pair, review };
}

export function suspendLemma({ database }, now = NOON) {
  return saveSuspension(database, { lemmaId: LEMMA_ID, isSuspended: true }, now);
}

/** Runs one sync on each device, in order, at noon. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await runSync({ ...device, services: { ...device.services, getNow: () => NOON } }, 'automatic');
  }
}

export async function dumpTables({ database }, tableNames = SYNCED_TABLES) {
  const rowsByTable = {};
  for (const tableName of tableNames) {
    rowsByTable[tableName] = await database.queryRows(`SELECT * FROM ${tableName} ORDER BY 1`);
  }
  return rowsByTable;
}

export async function readLogIds({ database }) {
  const rows = await database.queryRows('SELECT id FROM review_logs ORDER BY reviewed_at, id');
  return rows.map((row) => row.id);
}

/** Runs `action` once, after the server has handled the next call of `methodName` and before the device gets the response. */
export function runDuringRequest({ iCloud }, methodName, action) {
  const sendRequest = iCloud[methodName].bind(iCloud);
  jest.spyOn(iCloud, methodName).mockImplementationOnce(async (...parameters) => {
    const response = await sendRequest(...parameters);
    await action();
    return response;
  });
}

/** Makes each save fail of a record whose name starts with `namePrefix`. */
export function failSaves(account, namePrefix, errorFields = {}) {
  const error = { code: 'other', message: 'internalError', ...errorFields };
  account.getSaveError = ({ name }) => (name.startsWith(namePrefix) ? error : null);
}
