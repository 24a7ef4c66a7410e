import { screen } from '@testing-library/react-native';

import { readCard } from '@/lib/cards/cardTable';
import { Grade } from '@/lib/scheduling/card';
import { saveSetting } from '@/lib/settings/settingsTable';

import { advanceTime, answerCards, launchApp, pressButton, returnToForeground } from '../screens';
import {
  createSyncDevice,
  createSyncedPair,
  dumpTables,
  failSaves,
  FORM_ID,
  getTimeAfterNoon,
  syncDevices,
} from '../syncDevices';
import { createTestDevice, gradeForm, NOON } from '../testDevice';

/** Longer than the delay between a commit and its push. */
const PUSH_DURATION_MS = 2000;

/** Grades the first card Good in the app, waits for the push and quits. Returns the card's row. */
async function studyOneCard(device) {
  await launchApp(device);
  await pressButton('Start');
  await answerCards('Good');
  await advanceTime(PUSH_DURATION_MS);
  screen.unmount();
  return (await dumpTables(device)).cards[0];
}

describe('acceptance check 11: iCloud signed out', () => {
  it('shows no error during a review', async () => {
    await launchApp(await createTestDevice());

    await pressButton('Start');
    await answerCards('Good', 2);
    await advanceTime(PUSH_DURATION_MS);

    expect(screen.queryByText(/Couldn.t/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });

  it('shows "Sync off" in Settings', async () => {
    const device = await createTestDevice();
    await studyOneCard(device);

    await launchApp(device, { initialUrl: '/settings' });

    expect(screen.getByText('Sync off')).toBeOnTheScreen();
  });

  it('keeps the review after a relaunch', async () => {
    const device = await createTestDevice();
    await studyOneCard(device);

    await launchApp(device);

    expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: two devices on the same iCloud', () => {
  it('gives a card graded on device A the same due date on device B', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const { form_id: formId, due } = await studyOneCard(deviceA);

    await launchApp(deviceB);

    expect(await readCard(deviceB.database, formId)).toMatchObject({ state: 'learning', due });
    expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
  });
});

describe('a pull while the app is open', () => {
  it('refreshes Study on foreground', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    await launchApp(deviceB);
    await gradeForm(deviceA, 'el-kai:base', Grade.Easy);
    await syncDevices(deviceA);

    await returnToForeground();

    expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
  });

  it('schedules a pulled reminder on Sync now', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    deviceB.services.reminders.permission = 'granted';
    await launchApp(deviceB, { initialUrl: '/settings' });
    await saveSetting(deviceA.database, 'reminderTime', '19:30', NOON);
    await syncDevices(deviceA);

    await pressButton('Sync now');

    expect(deviceB.services.reminders.scheduledTime).toEqual(new Date('2027-01-11T19:30'));
  });

  it('leaves the revealed card on screen, and its grade builds on the pulled review', async () => {
    const { deviceA, deviceB } = await createSyncedPair();
    const { form_id: formId } = await studyOneCard(deviceA);
    await saveSetting(deviceA.database, 'mode', 'type', NOON);
    await saveSetting(deviceA.database, 'activeLang', 'ancient', NOON);
    await syncDevices(deviceA);
    deviceB.iCloud.network.disconnect();
    await launchApp(deviceB);
    await pressButton('Start');
    await pressButton('Show answer');

    deviceB.iCloud.network.reconnect();
    await advanceTime();
    await pressButton(/^Good/);

    expect(await readCard(deviceB.database, formId)).toMatchObject({ reps: 2 });
  });
});

describe('the iCloud row of Settings', () => {
  it('shows a completed sync with its time', async () => {
    await launchApp(await createSyncDevice(), { initialUrl: '/settings' });

    await advanceTime(190_000);

    expect(screen.getByText('Synced 2 minutes ago')).toBeOnTheScreen();
  });

  it('shows a slow sync', async () => {
    const device = await createSyncDevice();
    device.iCloud.mode = 'slow';

    await launchApp(device, { initialUrl: '/settings' });

    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  });

  it('shows the pending count and the last sync when iCloud storage is full', async () => {
    const { account, deviceA } = await createSyncedPair();
    await gradeForm(deviceA, FORM_ID, Grade.Good);
    failSaves(account, '', { message: 'quotaExceeded' });

    await launchApp(deviceA, { initialUrl: '/settings', now: getTimeAfterNoon(120) });

    expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 2 hours ago')).toBeOnTheScreen();
  });

  it('shows "Sync off" after the iCloud data is deleted, until Sync now', async () => {
    const { account, deviceA } = await createSyncedPair();
    account.deleteZone('userDeletedZone');
    await launchApp(deviceA, { initialUrl: '/settings' });
    expect(screen.getByText('Sync off')).toBeOnTheScreen();

    await pressButton('Sync now');

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });
});
