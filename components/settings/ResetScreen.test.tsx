import { fireEvent, screen } from '@testing-library/react-native';

import { Grade } from '@/lib/scheduling/card';
import { advanceTime, launchApp, pressButton, returnToForeground } from '@/test/screens';
import { createSyncedPair, readLogIds, syncDevices } from '@/test/syncDevices';
import { gradeForm } from '@/test/testDevice';

async function openResetScreen(syncMode = 'on') {
  const pair = await createSyncedPair();
  await gradeForm(pair.deviceA, 'el-kai:base', Grade.Easy);
  await syncDevices(pair.deviceA, pair.deviceB);
  pair.deviceA.iCloud.mode = syncMode;
  await launchApp(pair.deviceA, { initialUrl: '/settings' });
  await pressButton('Reset progress');
  return pair;
}

function typeConfirmation(text) {
  fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), text);
}

it('says what will be erased, and that synced devices are included', async () => {
  await openResetScreen();

  expect(screen.getByText('Erase 1 card and 1 review?')).toBeOnTheScreen();
  expect(screen.getByText('On all your synced devices')).toBeOnTheScreen();
});

it('says that only this device is reset while sync is off', async () => {
  await openResetScreen('off');

  expect(screen.getByText('On this device only')).toBeOnTheScreen();
});

it.each(['', 'RESE', 'RESETS'])('keeps the button disabled for "%s"', async (text) => {
  await openResetScreen();

  typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Reset on all devices' })).toBeDisabled();
});

it('returns Study to a full allowance of new cards', async () => {
  await openResetScreen('off');

  typeConfirmation('reset ');
  await pressButton('Reset on this device');
  await pressButton('Go to Study');

  expect(screen.getByLabelText('New today: 20')).toBeOnTheScreen();
});

it('erases the progress of a synced device', async () => {
  const { deviceB } = await openResetScreen();

  typeConfirmation('RESET');
  await pressButton('Reset on all devices');
  await advanceTime(2000);
  await syncDevices(deviceB);

  expect(await readLogIds(deviceB)).toEqual([]);
});

it('asks for the confirmation again if sync turns on after it was typed', async () => {
  const { deviceA } = await openResetScreen('off');
  typeConfirmation('RESET');

  deviceA.iCloud.mode = 'on';
  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Reset on all devices' })).toBeDisabled();
});

it('reports a failed reset and keeps the progress', async () => {
  const { deviceA } = await openResetScreen();
  jest
    .spyOn(deviceA.services.connection, 'runStatement')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  typeConfirmation('RESET');
  await pressButton('Reset on all devices');

  expect(screen.getByText(/^Couldn't reset/)).toBeOnTheScreen();
  expect(await readLogIds(deviceA)).toHaveLength(1);
});
