import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlParameters } from '../database';

/** Opens the file on first use, so that a failure reaches the startup screen and can be retried. */
export function createSqliteConnection(fileName: string): SqlConnection {
  let openedDatabase: SQLiteDatabase | undefined;
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function getDatabase(): Promise<SQLiteDatabase> {
    openedDatabase ??= await openDatabase(fileName);
    return openedDatabase;
  }

  async function queryRows<Row>(sql: string, parameters: SqlParameters = []): Promise<Row[]> {
    const database = await getDatabase();
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    const result = await statement.executeAsync<Row>(parameters);
    // Reading past the last row ends the statement, which releases its locks.
    return result.getAllAsync();
  }

  return {
    queryRows,
    async runStatement(sql, parameters): Promise<void> {
      await queryRows(sql, parameters);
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
