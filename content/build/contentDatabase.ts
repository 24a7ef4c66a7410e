import { setImmediate } from 'node:timers/promises';

import initSqlJs, { type Database } from 'sql.js';

import { CONTENT_SCHEMA } from '@/lib/database/contentSchema';
import type { Definition } from '@/lib/lexicon/definitions';

import { resolveEtymologies } from '../etymology/resolveEtymologies';
import { CONTENT_DATE } from './contentVersion';
import { LemmaWriter } from './lemmaWriter';
import type { RankedLemma } from './rankedLemmas';
import { RowBuffer } from './rowBuffer';

const LEMMAS_PER_BATCH = 10;
const PROGRESS_INTERVAL = 200 * LEMMAS_PER_BATCH;

/** Slightly more than the database needs per lemma before it is compacted. */
const RESERVED_BYTES_PER_LEMMA = 5_500;

/**
 * sql.js copies its in-memory file each time that file grows, so the file starts at its final size.
 * SQLite ignores the bytes after its last page, and `VACUUM` removes them.
 */
async function createEmptyDatabase(reservedByteCount: number): Promise<Database> {
  const sqlJs = await initSqlJs();
  const schemaDatabase = new sqlJs.Database().run(CONTENT_SCHEMA);
  const schemaBytes = schemaDatabase.export();
  schemaDatabase.close();
  const fileBytes = Buffer.alloc(schemaBytes.length + reservedByteCount);
  fileBytes.set(schemaBytes);
  // A failed build is discarded, so it needs no journal. The cache, in KiB, holds the indexes.
  return new sqlJs.Database(fileBytes).run(
    'PRAGMA journal_mode = OFF; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -20000',
  );
}

/** Returns a complete content database without dictionary definitions or audio keys. */
export async function createContentDatabase(
  lemmas: RankedLemma[],
  contentVersion: number,
  onProgress?: (lemmaCount: number) => void,
): Promise<Database> {
  const etymologiesById = resolveEtymologies(lemmas.map(({ entry }) => entry));
  const database = await createEmptyDatabase(lemmas.length * RESERVED_BYTES_PER_LEMMA);
  database.run('BEGIN');
  database.run('INSERT INTO content_meta (content_version, built_at) VALUES (?, ?)', [
    contentVersion,
    CONTENT_DATE,
  ]);

  const rowBuffer = new RowBuffer(database);
  const lemmaWriter = new LemmaWriter(rowBuffer, etymologiesById);
  for (let startIndex = 0; startIndex < lemmas.length; startIndex += LEMMAS_PER_BATCH) {
    const endIndex = Math.min(startIndex + LEMMAS_PER_BATCH, lemmas.length);
    lemmaWriter.writeLemmas(lemmas.slice(startIndex, endIndex));
    if (endIndex % PROGRESS_INTERVAL === 0) {
      onProgress?.(endIndex);
      // Yields to the event loop, so that a failed background task stops the build early.
      await setImmediate();
    }
  }
  rowBuffer.flush();
  database.run('COMMIT');
  return database;
}

const LEMMA_ID_CONDITION = 'lemma_key = (SELECT lemma_key FROM lemmas WHERE lemma_id = ?)';

export function writeDefinitionsAndAudioKeys(
  database: Database,
  definitionsById: Map<string, Definition[]>,
  audioKeysById: Map<string, string>,
): void {
  const updateDefinitions = database.prepare(
    `UPDATE lemma_details SET definitions = ? WHERE ${LEMMA_ID_CONDITION}`,
  );
  const updateAudioKey = database.prepare(
    `UPDATE lemma_details SET audio_key = ? WHERE ${LEMMA_ID_CONDITION}`,
  );
  database.run('BEGIN');
  for (const [id, definitions] of definitionsById) {
    updateDefinitions.run([JSON.stringify(definitions), id]);
  }
  for (const [id, audioKey] of audioKeysById) updateAudioKey.run([audioKey, id]);
  database.run('COMMIT');
}

/** Compacts and closes the database, and returns the bytes of its file. */
export function serializeDatabase(database: Database): Uint8Array {
  database.run('VACUUM');
  const bytes = database.export();
  database.close();
  return bytes;
}
