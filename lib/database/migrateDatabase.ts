import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version is ${storedVersion}, but this release supports at most ${migrations.length}`,
    );
  }

  for (const [index, migration] of migrations.slice(storedVersion).entries()) {
    await database.runInTransaction(async (transaction) => {
      await transaction.runScript(migration);
      // PRAGMA accepts no bound parameters.
      await transaction.runScript(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}
