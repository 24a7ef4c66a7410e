import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlParameters } from '../database';

/** Opens the file on first use, so that a failure reaches the startup screen and can be retried. */
export function createSqliteConnection(fileName: string): SqlConnection {
  let openedDatabase: SQLiteDatabase | undefined;

  async function getDatabase(): Promise<SQLiteDatabase> {
    openedDatabase ??= await openDatabase(fileName);
    return openedDatabase;
  }

  return {
    async queryRows<Row>(sql: string, parameters: SqlParameters = []): Promise<Row[]> {
      const database = await getDatabase();
      return database.getAllAsync<Row>(sql, parameters);
    },
    async runStatement(sql, parameters = []): Promise<void> {
      const database = await getDatabase();
      await database.runAsync(sql, parameters);
    },
    async runScript(sql): Promise<void> {
      const database = await getDatabase();
      await database.execAsync(sql);
    },
  };
}

async function openDatabase(fileName: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(fileName);
  // Qualified with "main", so that the attached content file is never written to.
  await database.execAsync('PRAGMA main.journal_mode = WAL');
  return database;
}
