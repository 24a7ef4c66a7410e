import { FakeICloudAccount } from '@/dev/fakes/fakeICloudAccount';
import { Grade } from '@/lib/scheduling/card';
import { saveSetting } from '@/lib/settings/settingsTable';
import { createSyncDevice, FORM_ID, OTHER_FORM_ID } from '@/test/syncDevices';
import { gradeForm, gradeForms, NOON } from '@/test/testDevice';

import { SyncScheduler } from './syncScheduler';

let device, scheduler, stopScheduling, pullRecords, pushRecords;

beforeEach(async () => {
  device = await createSyncDevice();
  jest.useFakeTimers({ now: NOON });
  scheduler = new SyncScheduler(device);
  stopScheduling = scheduler.startScheduling();
  await advanceSeconds(10);
  pullRecords = jest.spyOn(device.services.syncStore, 'pullRecords');
  pushRecords = jest.spyOn(device.services.syncStore, 'pushRecords');
});

afterEach(() => {
  stopScheduling();
  jest.useRealTimers();
});

function advanceSeconds(secondCount) {
  return jest.advanceTimersByTimeAsync(secondCount * 1000);
}

it('makes no request directly after a grade', async () => {
  await gradeForm(device, FORM_ID, Grade.Good);
  await advanceSeconds(1);

  expect(pullRecords).not.toHaveBeenCalled();
});

it('coalesces consecutive grades into one push', async () => {
  await gradeForms(device, [FORM_ID, OTHER_FORM_ID], Grade.Good);
  await advanceSeconds(2);

  expect(pushRecords).toHaveBeenCalledTimes(1);
  expect(device.iCloud.account.listZoneRecords()).toHaveLength(4);
});

it('pushes a saved setting', async () => {
  await saveSetting(device.database, 'newPerDay', 5, NOON);
  await advanceSeconds(2);

  expect([...device.iCloud.account.keyValueRecords.keys()]).toEqual(['setting.newPerDay']);
});

it.each(['on', 'off'])('leaves no timer running after a grade with sync %s', async (mode) => {
  device.iCloud.mode = mode;

  await gradeForm(device, FORM_ID, Grade.Good);
  await advanceSeconds(10);

  expect(jest.getTimerCount()).toBe(0);
});

it('runs one further sync for all requests made during a slow one', async () => {
  device.iCloud.mode = 'slow';

  scheduler.requestSync('automatic');
  scheduler.requestSync('automatic');
  scheduler.requestSync('manual');
  await advanceSeconds(60);

  expect(pullRecords).toHaveBeenCalledTimes(2);
});

it.each([
  [4, 1],
  [5, 2],
  [14, 2],
  [15, 3],
  [35, 4],
])(
  'doubles the backoff: after %i s offline it has made %i attempts',
  async (secondCount, attemptCount) => {
    device.iCloud.network.disconnect();

    scheduler.requestSync('automatic');
    await gradeForm(device, FORM_ID, Grade.Good);
    await advanceSeconds(secondCount);

    expect(pullRecords).toHaveBeenCalledTimes(attemptCount);
  },
);

it.each([
  [29, 1],
  [30, 2],
])(
  'waits for a retry-after of 30 s: after %i s it has made %i attempts',
  async (secondCount, attemptCount) => {
    device.iCloud.mode = 'refuse';

    scheduler.requestSync('automatic');
    device.iCloud.network.reconnect();
    await advanceSeconds(secondCount);

    expect(pullRecords).toHaveBeenCalledTimes(attemptCount);
  },
);

it('pushes at once on reconnect', async () => {
  device.iCloud.network.disconnect();
  await gradeForm(device, FORM_ID, Grade.Good);
  await advanceSeconds(3600);

  device.iCloud.network.reconnect();
  await advanceSeconds(0);

  expect(device.iCloud.account.listZoneRecords()).toHaveLength(2);
});

it('syncs when the account changes', async () => {
  device.iCloud.switchAccount(new FakeICloudAccount('_account2'));
  await advanceSeconds(0);

  expect(pullRecords).toHaveBeenCalledTimes(1);
});
