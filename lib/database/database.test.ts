import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '@/content/sqlJsConnection';

import { Database } from './database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

async function createDatabase() {
  const sqlJs = await initSqlJs();
  const database = new Database(createSqlJsConnection(new sqlJs.Database()));
  await migrateDatabase(database, [CREATE_NOTES]);
  return database;
}

const insertNote = (transaction) => transaction.runStatement('INSERT INTO notes VALUES (?)', ['a']);

async function insertNoteAndFail(transaction) {
  await insertNote(transaction);
  throw new Error('injected failure');
}

describe('runInTransaction', () => {
  it('discards the writes of a callback that throws', async () => {
    const database = await createDatabase();

    await expect(database.runInTransaction(insertNoteAndFail)).rejects.toThrow('injected failure');

    expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
  });

  it('hides uncommitted writes from a concurrent query', async () => {
    const database = await createDatabase();

    const [, query] = await Promise.allSettled([
      database.runInTransaction(insertNoteAndFail),
      database.queryRows('SELECT * FROM notes'),
    ]);

    expect(query.value).toEqual([]);
  });

  it('commits a transaction that overlaps a failing one', async () => {
    const database = await createDatabase();

    await Promise.allSettled([
      database.runInTransaction(insertNote),
      database.runInTransaction(insertNoteAndFail),
    ]);

    expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
  });

  it('notifies listeners of commits only', async () => {
    const database = await createDatabase();
    const listener = jest.fn();
    database.subscribeToCommits(listener);

    await Promise.allSettled([
      database.runInTransaction(insertNote),
      database.runInTransaction(insertNoteAndFail),
    ]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const database = await createDatabase();
    await database.runInTransaction(insertNote);

    await migrateDatabase(database, [CREATE_NOTES, 'ALTER TABLE notes ADD rank INTEGER']);

    expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'a', rank: null }]);
  });

  it('keeps the data when a migration fails halfway', async () => {
    const database = await createDatabase();
    await database.runInTransaction(insertNote);

    await expect(
      migrateDatabase(database, [CREATE_NOTES, 'DROP TABLE notes; INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await database.queryRows('SELECT * FROM notes')).toEqual([{ text: 'a' }]);
  });

  it('rejects a database from a newer release', async () => {
    await expect(migrateDatabase(await createDatabase(), [])).rejects.toThrow(
      'user_version is 1, but this release supports at most 0',
    );
  });
});
