import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';

it.each(['/nowhere', '/deck/adverb'])(
  'leads from the unknown route %s back to Study',
  async (initialUrl) => {
    await launchApp(await createTestDevice(), { initialUrl });

    await pressButton('Back to Study');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  },
);

it('leads from a screen that throws back to Study', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await createTestDevice({ reminderTime: '19:00' });
  device.services.reminders.permission = 'granted';
  device.services.TimePicker = () => {
    throw new Error('injected failure');
  };
  await launchApp(device, { initialUrl: '/settings' });

  await pressButton('Back to Study');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('reverts a setting that cannot be saved, and says so', async () => {
  const device = await createTestDevice();
  await launchApp(device);
  jest
    .spyOn(device.services.connection, 'runStatement')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('radio', 'Ancient');

  expect(screen.getByRole('radio', { name: 'Modern' })).toBeChecked();
  expect(screen.getByText(/^Couldn't save that setting/)).toBeOnTheScreen();
});
