import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/createTestServices';
import { loadSampleContent } from '@/test/sampleContent';
import { launchApp, pressButton } from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';

function launchWithCorruptCopy(services) {
  jest.spyOn(services.contentFiles, 'computeMd5').mockResolvedValueOnce('0');
  return launchApp({ services });
}

it('shows the copied fraction while installing', async () => {
  const services = await createTestServices();
  jest.spyOn(services.contentFiles, 'computeMd5').mockReturnValue(new Promise(() => undefined));

  await launchApp({ services });

  expect(screen.getByRole('progressbar', { name: 'Preparing words' })).toHaveAccessibilityValue({
    now: 100,
  });
});

it('offers only Retry when the first installation fails', async () => {
  await launchWithCorruptCopy(await createTestServices());

  expect(screen.getByText("Couldn't prepare words. Retry.")).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveTextContent('Retry');
});

it('reaches Study after Retry', async () => {
  await launchWithCorruptCopy(await createTestServices());

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('continues with the previous content after a failed rebuild', async () => {
  const { services } = await createTestDevice();
  await launchWithCorruptCopy({ ...services, bundledContent: loadSampleContent(2) });

  await pressButton('Continue with the previous words');

  expect(screen.getByLabelText('New today: 20')).toBeOnTheScreen();
});

it('stops at a user database from a newer release', async () => {
  const device = await createTestDevice();
  await device.services.connection.runScript('PRAGMA user_version = 999');

  await launchApp(device);

  expect(screen.getByText("Couldn't open your progress.")).toBeOnTheScreen();
});
