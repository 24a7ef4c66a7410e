import { existsSync, readFileSync } from 'node:fs';

import initSqlJs, { type Database } from 'sql.js';

import { DATABASE_PATH } from './paths';

export async function openBuiltDatabase(): Promise<Database> {
  if (!existsSync(DATABASE_PATH)) {
    throw new Error(`${DATABASE_PATH} does not exist; run "npm run content:build"`);
  }
  return new (await initSqlJs()).Database(readFileSync(DATABASE_PATH));
}
