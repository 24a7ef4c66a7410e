import { FakeICloudAccount } from '@/dev/fakes/fakeICloudAccount';
import { readCard } from '@/lib/cards/cardTable';
import { undoReview } from '@/lib/cards/reviews';
import { Grade } from '@/lib/scheduling/card';
import { readSettings, saveSetting } from '@/lib/settings/settingsTable';
import {
  createPairWithReview,
  createSyncDevice,
  createSyncedPair,
  dumpTables,
  FORM_ID,
  getTimeAfterNoon,
  OTHER_FORM_ID,
  readLogIds,
  runDuringRequest,
  suspendLemma,
  syncDevices,
} from '@/test/syncDevices';
import { gradeForm, NOON } from '@/test/testDevice';

import { resetProgress } from './reset';

const NO_PROGRESS = { cards: [], review_logs: [], suspensions: [] };

function resetDevice({ database }, scope = 'allDevices') {
  return resetProgress(database, scope, getTimeAfterNoon(10));
}

describe('a reset while sync is on', () => {
  it('empties a device that was offline with older progress in both languages', async () => {
    const { deviceA, deviceB } = await createPairWithReview();
    await gradeForm(deviceB, 'el-kai:base', Grade.Good);
    await suspendLemma(deviceB);

    await resetDevice(deviceA);
    await syncDevices(deviceB, deviceA, deviceB);

    expect(await dumpTables(deviceA)).toMatchObject(NO_PROGRESS);
    expect(await dumpTables(deviceB)).toMatchObject(NO_PROGRESS);
  });

  it('keeps a later offline review as the first review of its card', async () => {
    const { deviceA, deviceB } = await createPairWithReview();
    await resetDevice(deviceA);
    const { logId } = await gradeForm(deviceB, FORM_ID, Grade.Good, getTimeAfterNoon(20));

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await readLogIds(deviceA)).toEqual([logId]);
    expect(await readCard(deviceA.database, FORM_ID)).toMatchObject({ state: 'learning', reps: 1 });
  });

  it('keeps a later review from a device whose clock is behind', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await resetDevice(deviceA);
    await syncDevices(deviceA, deviceB);
    const { logId } = await gradeForm(deviceB, FORM_ID, Grade.Good, getTimeAfterNoon(-60));

    await syncDevices(deviceB, deviceA);

    expect(await readLogIds(deviceA)).toEqual([logId]);
  });

  it('deletes an earlier review from a device whose clock is ahead', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await gradeForm(deviceB, FORM_ID, Grade.Good, getTimeAfterNoon(60));
    await syncDevices(deviceB, deviceA);

    await resetDevice(deviceA);
    await syncDevices(deviceA, deviceB);

    expect(await dumpTables(deviceB)).toMatchObject(NO_PROGRESS);
  });

  it('leaves nothing for a fresh device to pull', async () => {
    const { account, deviceA } = await createPairWithReview();
    account.maxPageSize = 1;
    const freshDevice = await createSyncDevice(account);

    await resetDevice(deviceA);
    await syncDevices(deviceA, freshDevice);

    expect(await dumpTables(freshDevice)).toMatchObject(NO_PROGRESS);
  });

  it('is not reverted by an undo in a session that was open on another device', async () => {
    const { deviceA, deviceB } = await createPairWithReview();
    const review = await gradeForm(deviceB, FORM_ID, Grade.Good, getTimeAfterNoon(5));
    await resetDevice(deviceA);
    await syncDevices(deviceA, deviceB);

    await undoReview(deviceB.database, review, getTimeAfterNoon(20));

    expect(await dumpTables(deviceB)).toMatchObject(NO_PROGRESS);
  });

  it('keeps the settings', async () => {
    const { deviceA } = await createSyncedPair();
    await saveSetting(deviceA.database, 'newPerDay', 5, NOON);

    await resetDevice(deviceA);

    expect(await readSettings(deviceA.database)).toMatchObject({ newPerDay: 5 });
  });
});

describe('a reset of one device', () => {
  it('is never pushed, and the progress returns when sync is on again', async () => {
    const { deviceA, deviceB, review } = await createPairWithReview();
    deviceA.iCloud.mode = 'off';
    await syncDevices(deviceA);
    await resetDevice(deviceA);

    deviceA.iCloud.mode = 'on';
    await syncDevices(deviceA, deviceB);

    expect(await readLogIds(deviceA)).toEqual([review.logId]);
    expect(await readLogIds(deviceB)).toEqual([review.logId]);
  });

  it('restarts a pull that was in flight', async () => {
    const { deviceB, review } = await createPairWithReview();
    runDuringRequest(deviceB, 'fetchZoneChanges', () => resetDevice(deviceB, 'thisDevice'));

    await syncDevices(deviceB);

    expect(await readLogIds(deviceB)).toEqual([review.logId]);
  });
});

describe('a reset and a second account', () => {
  async function createAccountsWithReset() {
    const { account, deviceA } = await createPairWithReview();
    const otherDevice = await createSyncDevice(new FakeICloudAccount('_account2'));
    const { logId: otherLogId } = await gradeForm(otherDevice, OTHER_FORM_ID, Grade.Good);
    await syncDevices(otherDevice);
    await resetDevice(deviceA);
    return { account, deviceA, otherDevice, otherLogId };
  }

  it('is not pushed to the account that the device switches to', async () => {
    const { deviceA, otherDevice, otherLogId } = await createAccountsWithReset();

    deviceA.iCloud.switchAccount(otherDevice.iCloud.account);
    await syncDevices(deviceA, otherDevice);

    expect(await readLogIds(deviceA)).toEqual([otherLogId]);
    expect(await readLogIds(otherDevice)).toEqual([otherLogId]);
  });

  it('is ignored if its record reaches the other account', async () => {
    const { account, deviceA, otherDevice, otherLogId } = await createAccountsWithReset();
    await syncDevices(deviceA);

    otherDevice.iCloud.account.saveRecords(account.listZoneRecords());
    await syncDevices(otherDevice);

    expect(await readLogIds(otherDevice)).toContain(otherLogId);
  });

  it('does not apply to older progress that a device brings into the account', async () => {
    const { account, deviceA, otherDevice, otherLogId } = await createAccountsWithReset();

    otherDevice.iCloud.switchAccount(account);
    await syncDevices(deviceA, otherDevice, deviceA);

    expect(await readLogIds(otherDevice)).toEqual([otherLogId]);
    expect(await dumpTables(deviceA)).toEqual(await dumpTables(otherDevice));
  });
});
