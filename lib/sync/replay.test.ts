import { readCard } from '@/lib/cards/cardTable';
import { undoReview } from '@/lib/cards/reviews';
import { Grade } from '@/lib/scheduling/card';
import {
  createPairWithReview,
  createSyncDevice,
  createSyncedPair,
  dumpTables,
  failSaves,
  FORM_ID,
  getTimeAfterNoon,
  readLogIds,
  runDuringRequest,
  syncDevices,
} from '@/test/syncDevices';
import { gradeForm, gradeForms } from '@/test/testDevice';

describe('a card that was graded on two devices', () => {
  it.each([
    ['deviceA', 'deviceB'],
    ['deviceB', 'deviceA'],
  ])(
    'reflects both logs on both devices when %s pushes before %s',
    async (firstName, secondName) => {
      const pair = await createSyncedPair();
      await gradeForm(pair.deviceA, FORM_ID, Grade.Easy);
      await gradeForm(pair.deviceB, FORM_ID, Grade.Again, getTimeAfterNoon(5));

      await syncDevices(pair[firstName], pair[secondName], pair[firstName]);

      expect(await readCard(pair.deviceA.database, FORM_ID)).toMatchObject({
        state: 'relearning',
        reps: 2,
        lapses: 1,
      });
      expect(await dumpTables(pair.deviceB)).toEqual(await dumpTables(pair.deviceA));
    },
  );

  it('reflects all 11 logs when a fresh device grades it as new', async () => {
    const { account, deviceA } = await createSyncedPair();
    await gradeForms(deviceA, Array(10).fill(FORM_ID), Grade.Good);
    const freshDevice = await createSyncDevice(account);
    await gradeForm(freshDevice, FORM_ID, Grade.Good, getTimeAfterNoon(5));

    await syncDevices(deviceA, freshDevice, deviceA);

    expect(await readCard(deviceA.database, FORM_ID)).toMatchObject({ state: 'review', reps: 11 });
    expect(await dumpTables(freshDevice)).toEqual(await dumpTables(deviceA));
  });

  it('is replayed when its reps equal the number of logs but it reflects other logs', async () => {
    const { deviceA, deviceB, review } = await createPairWithReview(Grade.Again);
    await undoReview(deviceA.database, review, getTimeAfterNoon(1));
    await gradeForm(deviceA, FORM_ID, Grade.Easy, getTimeAfterNoon(2));
    await gradeForm(deviceB, FORM_ID, Grade.Again, getTimeAfterNoon(3));

    await syncDevices(deviceA, deviceB);

    expect(await readCard(deviceB.database, FORM_ID)).toMatchObject({ reps: 2, lapses: 1 });
  });

  it('stops changing although one of its logs never reaches iCloud', async () => {
    const { account, deviceA, deviceB } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good);
    await gradeForm(deviceB, FORM_ID, Grade.Good, getTimeAfterNoon(5));
    failSaves(account, `reviewLog.${logId}`);
    await expect(syncDevices(deviceB, deviceA)).rejects.toThrow();
    const records = account.listZoneRecords();

    await expect(syncDevices(deviceB, deviceA)).rejects.toThrow();

    expect(account.listZoneRecords()).toEqual(records);
  });
});

describe('a card that was graded on one device', () => {
  it('is not replayed when its logs arrive on other pages', async () => {
    const { account, deviceA, deviceB } = await createSyncedPair();
    account.maxPageSize = 1;
    await gradeForms(deviceA, Array(3).fill(FORM_ID), Grade.Good);
    const card = await readCard(deviceA.database, FORM_ID);

    await syncDevices(deviceA, deviceB);

    expect(await readCard(deviceB.database, FORM_ID)).toEqual(card);
  });

  it('is rebuilt after another device replayed only a part of its logs', async () => {
    const { account, deviceA, deviceB } = await createSyncedPair();
    await gradeForm(deviceA, FORM_ID, Grade.Good);
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good);
    failSaves(account, `reviewLog.${logId}`);
    runDuringRequest(deviceA, 'saveRecords', () => syncDevices(deviceB));
    await expect(syncDevices(deviceA)).rejects.toThrow();
    account.getSaveError = () => null;

    await syncDevices(deviceA);

    expect(await readCard(deviceA.database, FORM_ID)).toMatchObject({ reps: 2 });
  });
});

describe('undoing a pushed grade', () => {
  it('restores the previous state on both devices', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good);
    const review = await gradeForm(deviceA, FORM_ID, Grade.Easy, getTimeAfterNoon(10));
    await syncDevices(deviceA, deviceB);

    await undoReview(deviceA.database, review, getTimeAfterNoon(11));
    await syncDevices(deviceA, deviceB);

    expect(await readCard(deviceB.database, FORM_ID)).toEqual({
      ...review.previousCard,
      updatedAt: getTimeAfterNoon(11).getTime(),
    });
    expect(await readLogIds(deviceB)).toEqual([logId]);
    expect(await dumpTables(deviceA)).toEqual(await dumpTables(deviceB));
  });

  it('keeps a concurrent grade of another device', async () => {
    const { deviceA, deviceB, review } = await createPairWithReview(Grade.Easy);
    await gradeForm(deviceB, FORM_ID, Grade.Again, getTimeAfterNoon(1));

    await undoReview(deviceA.database, review, getTimeAfterNoon(2));
    await syncDevices(deviceA, deviceB, deviceA);

    expect(await readCard(deviceA.database, FORM_ID)).toMatchObject({
      state: 'learning',
      reps: 1,
      lapses: 0,
    });
  });

  it('keeps a grade that was pulled in between, without waiting for a sync', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const review = await gradeForm(deviceA, FORM_ID, Grade.Again);
    await gradeForm(deviceB, FORM_ID, Grade.Easy, getTimeAfterNoon(1));
    await syncDevices(deviceB, deviceA);

    await undoReview(deviceA.database, review, getTimeAfterNoon(2));

    expect(await readCard(deviceA.database, FORM_ID)).toMatchObject({ state: 'review', reps: 1 });
  });
});
