import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';

import { createSqlJsConnection } from '@/content/sqlJsConnection';
import type { SqlConnection } from '@/services/database';

import { getDatabasePath } from '../fakes/memoryFileStorage';

const STORAGE_KEY = 'deltos-user-database';
const SAVE_DELAY_MS = 50;

/** Opens the user database that IndexedDB holds, and stores it there again after each commit. */
export async function openPersistentConnection(sqlJs: SqlJsStatic): Promise<SqlConnection> {
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveSnapshot(): Promise<void> {
    // database.export() would reopen the connection and so detach the content.
    const snapshot = new sqlJs.Database();
    database.run('VACUUM main INTO ?', [getDatabasePath(snapshot)]);
    const bytes = snapshot.export();
    snapshot.close();
    await set(STORAGE_KEY, bytes);
  }

  return {
    ...connection,
    async runScript(sql): Promise<void> {
      await connection.runScript(sql);
      if (sql !== 'COMMIT') return;
      clearTimeout(saveTimer);
      saveTimer = setTimeout(() => void saveSnapshot(), SAVE_DELAY_MS);
    },
  };
}
