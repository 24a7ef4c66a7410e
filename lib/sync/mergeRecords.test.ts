import { readCard } from '@/lib/cards/cardTable';
import { readSuspension } from '@/lib/cards/suspensions';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { readDeckFilter, saveDeckFilter } from '@/lib/decks/deckFilterTable';
import { Grade } from '@/lib/scheduling/card';
import { readSettings, saveSetting } from '@/lib/settings/settingsTable';
import { loadSampleContent, REMOVED_FORM_ID } from '@/test/sampleContent';
import {
  createSyncDevice,
  createSyncedPair,
  dumpTables,
  FORM_ID,
  getTimeAfterNoon,
  LEMMA_ID,
  readLogIds,
  suspendLemma,
  syncDevices,
} from '@/test/syncDevices';
import { createFilter, gradeForm, NOON } from '@/test/testDevice';

describe('merging', () => {
  it('keeps both an offline grade and a later suspension of its lemma', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await gradeForm(deviceA, FORM_ID, Grade.Good);
    await suspendLemma(deviceB, getTimeAfterNoon(5));

    await syncDevices(deviceB, deviceA, deviceB);

    expect(await readCard(deviceB.database, FORM_ID)).toMatchObject({ reps: 1 });
    expect(await readSuspension(deviceA.database, LEMMA_ID)).toMatchObject({ isSuspended: true });
  });

  it('delivers a review that was graded before the last pull and pushed after it', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const { logId } = await gradeForm(deviceA, FORM_ID, Grade.Good, getTimeAfterNoon(-5));

    await syncDevices(deviceB, deviceA, deviceB);

    expect(await readLogIds(deviceB)).toEqual([logId]);
  });

  it('keeps the other settings and filters when a fresh device switches language', async () => {
    const { account, deviceA } = await createSyncedPair();
    await saveSetting(deviceA.database, 'newPerDay', 5, NOON);
    await saveDeckFilter(deviceA.database, createFilter('ancient', 'verb', { maxRank: 500 }), NOON);
    const freshDevice = await createSyncDevice(account);
    await saveSetting(freshDevice.database, 'activeLang', 'ancient', getTimeAfterNoon(5));

    await syncDevices(deviceA, freshDevice, deviceA);

    expect(await readSettings(deviceA.database)).toMatchObject({
      activeLang: 'ancient',
      newPerDay: 5,
    });
    expect(await readDeckFilter(deviceA.database, 'ancient', 'verb')).toMatchObject({
      maxRank: 500,
    });
    expect(await dumpTables(freshDevice)).toEqual(await dumpTables(deviceA));
  });

  it('never pushes a default', async () => {
    const { account } = await createSyncedPair();

    expect(account.keyValueRecords.size).toBe(0);
  });

  it.each([
    [5, 7],
    [7, 5],
  ])('breaks a tie between the values %i and %i in the same way', async (valueA, valueB) => {
    const { deviceA, deviceB } = await createSyncedPair();
    await saveSetting(deviceA.database, 'newPerDay', valueA, NOON);
    await saveSetting(deviceB.database, 'newPerDay', valueB, NOON);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await readSettings(deviceA.database)).toMatchObject({ newPerDay: 7 });
    expect(await readSettings(deviceB.database)).toMatchObject({ newPerDay: 7 });
  });

  it('pushes a setting again after an earlier value overwrote it in the key-value store', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await saveSetting(deviceA.database, 'newPerDay', 5, NOON);
    await syncDevices(deviceA);
    const earlierRecords = await deviceA.iCloud.readKeyValueRecords();
    await saveSetting(deviceB.database, 'newPerDay', 7, getTimeAfterNoon(5));
    await syncDevices(deviceB);

    await deviceA.iCloud.writeKeyValueRecords(earlierRecords);
    await syncDevices(deviceB, deviceA);

    expect(await readSettings(deviceA.database)).toMatchObject({ newPerDay: 7 });
  });
});

describe('a card whose form the installed content lacks', () => {
  async function pullUnknownCard() {
    const { deviceA, deviceB } = await createSyncedPair();
    await prepareContent(deviceB.database, {
      ...deviceB.services,
      bundledContent: loadSampleContent(2),
    });
    await gradeForm(deviceA, REMOVED_FORM_ID, Grade.Good);
    await syncDevices(deviceA, deviceB);
    return deviceB;
  }

  it('is stored as archived', async () => {
    const device = await pullUnknownCard();

    expect((await dumpTables(device)).cards).toMatchObject([{ reps: 1, is_archived: 1 }]);
  });

  it('is restored by content that has the form', async () => {
    const device = await pullUnknownCard();

    await prepareContent(device.database, device.services);

    expect((await dumpTables(device)).cards).toMatchObject([{ reps: 1, is_archived: 0 }]);
  });
});
