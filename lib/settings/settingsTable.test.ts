import { createTestDevice, NOON } from '@/test/testDevice';

import { readSettings, saveSetting } from './settingsTable';

it('has the documented defaults on a fresh install', async () => {
  const { database } = await createTestDevice();

  expect(await readSettings(database)).toMatchObject({
    activeLang: 'modern',
    mode: 'flash',
    strictness: 'exact',
    acceptMonotonicAncient: false,
    newPerDay: 20,
    retention: 0.9,
    reminderTime: null,
  });
});

it('queues only the changed setting for sync', async () => {
  const { database } = await createTestDevice();

  await saveSetting(database, 'retention', 0.85, NOON);

  expect(await database.queryRows('SELECT record_key FROM sync_outbox')).toEqual([
    { record_key: 'retention' },
  ]);
});

it.each([
  ['newPerDay', 201],
  ['retention', 0.5],
  ['reminderTime', '25:00'],
])('rejects %s = %s', async (name, value) => {
  const { database } = await createTestDevice();

  await expect(saveSetting(database, name, value, NOON)).rejects.toThrow();
});
