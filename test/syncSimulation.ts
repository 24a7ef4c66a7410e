import * as fc from 'fast-check';

import { FakeICloudAccount } from '@/dev/fakes/fakeICloudAccount';
import { saveReview, undoReview } from '@/lib/cards/reviews';
import { saveSuspension } from '@/lib/cards/suspensions';
import { readDeviceState } from '@/lib/database/deviceState';
import { saveDeckFilter } from '@/lib/decks/deckFilterTable';
import { GRADES } from '@/lib/scheduling/card';
import { readSettings, saveSetting } from '@/lib/settings/settingsTable';
import { resetProgress } from '@/lib/sync/reset';

import { SimulatedDevice } from './simulatedDevice';
import { failSaves, FORM_ID, LEMMA_ID, OTHER_FORM_ID, readLogIds } from './syncDevices';
import { createFilter, NOON } from './testDevice';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const FORM_IDS = [FORM_ID, OTHER_FORM_ID, 'el-unreleased:base'];

/** Each event has a relative frequency, an arbitrary for its value, and its effect on one device. */
const EVENTS = {
  grade: {
    weight: 20,
    values: fc.record({ formId: fc.constantFrom(...FORM_IDS), grade: fc.constantFrom(...GRADES) }),
    async apply({ database, services, sessionReviews }, review, { model }) {
      const logId = `log-${model.logUpdateTimes.size}`;
      const options = { ...(await readSettings(database)), now: services.getNow() };
      sessionReviews.push(await saveReview(database, { ...review, logId, typed: null }, options));
      const [log] = await database.queryRows('SELECT * FROM review_logs WHERE id = ?', [logId]);
      model.logUpdateTimes.set(logId, log.updated_at);
    },
  },
  undo: {
    weight: 6,
    async apply(device, _value, { model }) {
      const review = device.sessionReviews.pop();
      if (!review) return;
      await undoReview(device.database, review, device.services.getNow());
      model.undoneLogIds.add(review.logId);
    },
  },
  suspend: {
    weight: 2,
    values: fc.boolean(),
    apply: ({ database, services }, isSuspended) =>
      saveSuspension(database, { lemmaId: LEMMA_ID, isSuspended }, services.getNow()),
  },
  changeSetting: {
    weight: 4,
    values: fc.constantFrom(['retention', 0.8], ['retention', 0.95], ['newPerDay', 5]),
    apply: ({ database, services }, [name, value]) =>
      saveSetting(database, name, value, services.getNow()),
  },
  changeFilter: {
    weight: 2,
    values: fc.constantFrom(100, 500),
    apply: ({ database, services }, maxRank) =>
      saveDeckFilter(database, createFilter('modern', 'verb', { maxRank }), services.getNow()),
  },
  reset: {
    weight: 1,
    async apply(device, _value, { model }) {
      for (const logId of await readLogIds(device)) model.resetLogIds.add(logId);
      await resetProgress(device.database, 'allDevices', device.services.getNow());
      model.resetAt = Math.max(model.resetAt, await readDeviceState(device.database, 'resetAt'));
    },
  },
  skewClock: {
    weight: 3,
    values: fc.constantFrom(0, MINUTE_MS, -MINUTE_MS, 3 * DAY_MS, -3 * DAY_MS),
    apply: (device, clockOffsetMs) => Object.assign(device, { clockOffsetMs }),
  },
  disconnect: { weight: 2, apply: ({ iCloud }) => iCloud.network.disconnect() },
  refuse: { weight: 1, apply: ({ iCloud }) => Object.assign(iCloud, { mode: 'refuse' }) },
  failRecords: {
    weight: 2,
    values: fc.constantFrom('card', 'reviewLog', 'tombstone', 'reset'),
    apply: ({ iCloud }, recordType) => failSaves(iCloud.account, recordType),
  },
  restoreService: { weight: 6, apply: restoreService },
  expireTokens: { weight: 1, apply: ({ iCloud }) => iCloud.account.expireChangeTokens() },
  advanceSync: {
    weight: 18,
    values: fc.integer({ min: 1, max: 5 }),
    apply: (device, stepCount) => device.advanceSync(stepCount),
  },
  completeSync: { weight: 14, apply: (device) => device.advanceSync() },
  restartApp: { weight: 4, apply: (device) => device.restartApp() },

  signOut: { weight: 2, apply: ({ iCloud }) => Object.assign(iCloud, { mode: 'off' }) },
  switchAccount: {
    weight: 4,
    values: fc.constantFrom(0, 1),
    apply: ({ iCloud }, accountIndex, { accounts }) => iCloud.switchAccount(accounts[accountIndex]),
  },
  deleteZone: {
    weight: 1,
    values: fc.constantFrom('userDeletedZone', 'zoneNotFound'),
    apply: ({ iCloud }, errorCode) => iCloud.account.deleteZone(errorCode),
  },
};

/** Returns an arbitrary list of events on three devices. A delay of 0 makes timestamps tie. */
export function createEventsArbitrary(excludedEventNames) {
  const weightedEvents = Object.entries(EVENTS)
    .filter(([name]) => !excludedEventNames.includes(name))
    .map(([name, { weight, values = fc.constant(null) }]) => ({
      weight,
      arbitrary: fc.record({
        name: fc.constant(name),
        deviceIndex: fc.constantFrom(0, 1, 2),
        delayMs: fc.constantFrom(0, 1, MINUTE_MS, DAY_MS),
        value: values,
      }),
    }));
  return fc.array(fc.oneof(...weightedEvents), { maxLength: 100, size: 'max' });
}

/** Applies `events` to devices that start empty and synced with the first of two accounts. */
export async function runSimulation(testDevices, events) {
  const clock = { time: NOON.getTime() };
  const accounts = ['_account1', '_account2'].map((accountId) =>
    Object.assign(new FakeICloudAccount(accountId), { maxPageSize: 5, maxBatchSize: 4 }),
  );
  const devices = testDevices.map((device) => new SimulatedDevice(device, accounts[0], clock));
  const model = {
    logUpdateTimes: new Map(),
    undoneLogIds: new Set(),
    /** The logs that a device had when the learner reset it. */
    resetLogIds: new Set(),
    resetAt: 0,
  };
  const simulation = { accounts, devices, model };

  for (const device of devices) await device.clearDatabase();
  await runSyncRounds(simulation, 1);
  for (const { name, deviceIndex, delayMs, value } of events) {
    clock.time += delayMs;
    await EVENTS[name].apply(devices[deviceIndex], value, simulation);
  }
  return simulation;
}

/** Restarts each device, online and signed in to the first account, and syncs each once per round. */
export async function runSyncRounds({ accounts, devices }, roundCount) {
  for (const device of devices) {
    await device.restartApp();
    device.iCloud.switchAccount(accounts[0]);
    restoreService(device);
  }
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    for (const device of devices) await device.advanceSync();
  }
}

/** Returns the sorted ids of the reviews that no undo or reset applied to. */
export function listExpectedLogIds({ model }) {
  return [...model.logUpdateTimes]
    .filter(([, updatedAt]) => updatedAt > model.resetAt)
    .map(([logId]) => logId)
    .filter((logId) => !model.undoneLogIds.has(logId) && !model.resetLogIds.has(logId))
    .sort();
}

function restoreService({ iCloud }) {
  iCloud.mode = 'on';
  iCloud.network.reconnect();
  iCloud.account.getSaveError = () => null;
}
