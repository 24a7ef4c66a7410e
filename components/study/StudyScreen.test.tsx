import { screen } from '@testing-library/react-native';

import { Grade } from '@/lib/scheduling/card';
import { launchApp, pressButton, pressControl, returnToForeground } from '@/test/screens';
import { createTestDevice, disableAllDecks, enableOnlyDeck, gradeForm } from '@/test/testDevice';

it('explains how it works on first use', async () => {
  await launchApp(await createTestDevice());

  expect(screen.getByText('How it works')).toBeOnTheScreen();
});

it('says that all decks are off', async () => {
  const device = await createTestDevice();
  await disableAllDecks(device, 'modern');

  await launchApp(device);

  expect(screen.getByText('All decks are off')).toBeOnTheScreen();
});

it('says that the filters match nothing', async () => {
  const device = await createTestDevice();
  await enableOnlyDeck(device, 'modern', 'verb', { tense: ['imperfect'], mood: ['imperative'] });

  await launchApp(device);

  expect(screen.getByText('No cards match your filters')).toBeOnTheScreen();
});

it('links from an empty queue to Decks', async () => {
  const device = await createTestDevice();
  await disableAllDecks(device, 'modern');
  await launchApp(device);

  await pressButton('Open Decks');

  expect(screen).toHavePathname('/decks');
});

it('says that new cards are paused when the limit is 0 and nothing is started', async () => {
  await launchApp(await createTestDevice({ newPerDay: 0 }));

  expect(screen.getByText('New cards are paused')).toBeOnTheScreen();
});

it('gives the due time of a learning card when caught up', async () => {
  const device = await createTestDevice({ newPerDay: 1 });
  await gradeForm(device, 'el-kai:base', Grade.Good);

  await launchApp(device);

  expect(screen.getByText('Your next Modern Greek card is due in 10 minutes')).toBeOnTheScreen();
});

it('updates the counts when the app is resumed on the next day', async () => {
  const device = await createTestDevice({ newPerDay: 1 });
  await gradeForm(device, 'el-kai:base', Grade.Good);
  await launchApp(device);

  jest.setSystemTime(new Date('2027-01-12T09:00'));
  await returnToForeground();

  expect(screen.getByLabelText('Learning: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('New today: 1')).toBeOnTheScreen();
});

it('recovers from a failed read with Try again', async () => {
  const device = await createTestDevice();
  await launchApp(device);
  const { queryRows } = device.services.connection;
  const queryRowsSpy = jest
    .spyOn(device.services.connection, 'queryRows')
    .mockImplementation((sql, parameters) =>
      queryRows(sql.replace('deck_filters', 'missing_table'), parameters),
    );
  await pressControl('radio', 'Ancient');
  queryRowsSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText(/^Ancient Greek/)).toBeOnTheScreen();
});
