import { FakeICloudAccount } from '@/dev/fakes/fakeICloudAccount';
import { readCard } from '@/lib/cards/cardTable';
import { readSuspension, saveSuspension } from '@/lib/cards/suspensions';
import { readDeviceState } from '@/lib/database/deviceState';
import { Grade } from '@/lib/scheduling/card';
import {
  createSyncDevice,
  createSyncedPair,
  dumpTables,
  failSaves,
  FORM_ID,
  LEMMA_ID,
  readLogIds,
  runDuringRequest,
  syncDevices,
} from '@/test/syncDevices';
import { gradeForm, gradeForms, NOON } from '@/test/testDevice';

import { countOutboxEntries } from './outbox';
import { runSync } from './runSync';

const NEWER_RECORD = {
  name: 'suspension.el-kai',
  updatedAt: 1,
  payload: '{"version":2,"data":{}}',
};

describe('a push', () => {
  it('sends a record again if it was edited in flight', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await saveSuspension(deviceA.database, { lemmaId: LEMMA_ID, isSuspended: true }, NOON);
    runDuringRequest(deviceA, 'saveRecords', () =>
      saveSuspension(deviceA.database, { lemmaId: LEMMA_ID, isSuspended: false }, NOON),
    );

    await syncDevices(deviceA, deviceB);

    expect(await readSuspension(deviceB.database, LEMMA_ID)).toMatchObject({ isSuspended: false });
  });

  it('duplicates nothing when its response is lost', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good);
    runDuringRequest(deviceA, 'saveRecords', () => Promise.reject(new Error('networkFailure')));
    await expect(syncDevices(deviceA)).rejects.toThrow('networkFailure');

    await syncDevices(deviceA, deviceB);

    expect(await readLogIds(deviceB)).toEqual([logId]);
    expect(await countOutboxEntries(deviceA.database)).toBe(0);
  });

  it('continues with later batches after one record fails', async () => {
    const { account, deviceA } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Again);
    await gradeForms(deviceA, Array(200).fill(FORM_ID), Grade.Again);
    failSaves(account, `reviewLog.${logId}`);

    await expect(syncDevices(deviceA)).rejects.toThrow('internalError');

    expect(await countOutboxEntries(deviceA.database)).toBe(1);
  });

  it('keeps the outbox and reports the retry-after interval when iCloud storage is full', async () => {
    const { account, deviceA } = await createSyncedPair();
    await gradeForm(deviceA, FORM_ID, Grade.Good);
    failSaves(account, '', { message: 'quotaExceeded', retryAfterSeconds: 300 });

    await expect(syncDevices(deviceA)).rejects.toMatchObject({ retryAfterMs: 300_000 });

    expect(await countOutboxEntries(deviceA.database)).toBe(2);
  });
});

describe('a pull', () => {
  it('starts again when its change token has expired', async () => {
    const { account, deviceA, deviceB } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good);
    await syncDevices(deviceA);
    account.expireChangeTokens();

    await syncDevices(deviceB);

    expect(await readLogIds(deviceB)).toEqual([logId]);
  });

  it('that starts again is not followed by a push of the records that iCloud has', async () => {
    const { account, deviceA } = await createSyncedPair();
    await gradeForm(deviceA, FORM_ID, Grade.Good);
    await syncDevices(deviceA);
    account.expireChangeTokens();
    const saveRecords = jest.spyOn(deviceA.iCloud, 'saveRecords');

    await syncDevices(deviceA);

    expect(saveRecords).not.toHaveBeenCalled();
  });

  it('skips an undecodable record and merges the rest', async () => {
    const { account, deviceA, deviceB } = await createSyncedPair();
    account.saveRecords([NEWER_RECORD]);
    await gradeForm(deviceA, FORM_ID, Grade.Good);

    await syncDevices(deviceA, deviceB);

    expect(await readCard(deviceB.database, FORM_ID)).toMatchObject({ reps: 1 });
  });

  it.each([
    ['1', []],
    ['2', [NEWER_RECORD]],
  ])(
    'fetches a record that version 1 skipped again only after an update (version %s)',
    async (appVersion, expectedRecords) => {
      const { account, deviceA } = await createSyncedPair();
      account.saveRecords([NEWER_RECORD]);
      await syncDevices(deviceA);
      deviceA.services.appVersion = appVersion;
      const fetchZoneChanges = jest.spyOn(account, 'fetchZoneChanges');

      await syncDevices(deviceA);

      expect(fetchZoneChanges).toHaveLastReturnedWith({
        value: expect.objectContaining({ records: expectedRecords }),
      });
    },
  );
});

describe('a device with synced progress', () => {
  let account, device, logId;

  beforeEach(async () => {
    account = new FakeICloudAccount();
    device = await createSyncDevice(account);
    ({ logId } = await gradeForm(device, FORM_ID, Grade.Good));
    await syncDevices(device);
  });

  it('keeps the progress and discards the change token on sign-out', async () => {
    device.iCloud.mode = 'off';

    await syncDevices(device);

    expect(await readLogIds(device)).toEqual([logId]);
    expect(await readDeviceState(device.database, 'changeToken')).toBeNull();
  });

  it('merges the progress with that of another account', async () => {
    const otherDevice = await createSyncDevice(new FakeICloudAccount('_account2'));
    await gradeForm(otherDevice, FORM_ID, Grade.Good);

    device.iCloud.switchAccount(otherDevice.iCloud.account);
    await syncDevices(otherDevice, device, otherDevice);

    expect(await readCard(device.database, FORM_ID)).toMatchObject({ reps: 2 });
    expect(await dumpTables(otherDevice)).toEqual(await dumpTables(device));
  });

  it('keeps the outbox when the account changes during a push', async () => {
    await gradeForm(device, FORM_ID, Grade.Good);
    runDuringRequest(device, 'saveRecords', () =>
      device.iCloud.switchAccount(new FakeICloudAccount('_account2')),
    );

    await expect(syncDevices(device)).rejects.toThrow('signed out during a request');

    expect(await countOutboxEntries(device.database)).toBe(2);
  });

  it('uploads everything again when the zone is missing', async () => {
    account.deleteZone('zoneNotFound');

    await syncDevices(device);

    expect(account.listZoneRecords()).toHaveLength(2);
  });

  it('keeps the progress and uploads nothing after the learner deletes the iCloud data', async () => {
    account.deleteZone('userDeletedZone');

    await syncDevices(device, device);

    expect(await readLogIds(device)).toEqual([logId]);
    expect(account.listZoneRecords()).toEqual([]);
  });

  it('uploads the deleted iCloud data again on Sync now', async () => {
    account.deleteZone('userDeletedZone');
    await syncDevices(device);

    await runSync(device, 'manual');

    expect(account.listZoneRecords()).toHaveLength(2);
  });
});
