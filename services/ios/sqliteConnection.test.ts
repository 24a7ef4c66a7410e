import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Each of its statements returns the bound parameters as rows. */
function createNativeDatabase() {
  const statement = {
    executeAsync: async (parameters) => ({ getAllAsync: async () => parameters }),
  };
  return { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };
}

it('runs a repeated query with new parameters, without preparing it again', async () => {
  const nativeDatabase = createNativeDatabase();
  openDatabaseAsync.mockResolvedValue(nativeDatabase);
  const connection = createSqliteConnection('user.db');
  await connection.queryRows('SELECT ?', [1]);

  expect(await connection.queryRows('SELECT ?', [2])).toEqual([2]);
  expect(nativeDatabase.prepareAsync).toHaveBeenCalledTimes(1);
});

it('opens the file again after a failure', async () => {
  openDatabaseAsync
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(createNativeDatabase());
  const connection = createSqliteConnection('user.db');
  await expect(connection.queryRows('SELECT ?', [1])).rejects.toThrow('disk I/O error');

  expect(await connection.queryRows('SELECT ?', [1])).toEqual([1]);
});
