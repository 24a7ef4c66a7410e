import { setImmediate } from 'node:timers/promises';

import initSqlJs, { type Database } from 'sql.js';

import { CONTENT_SCHEMA } from '@/lib/database/contentSchema';
import type { Definition } from '@/lib/lexicon/definitions';

import { resolveEtymologies } from '../etymology/resolveEtymologies';
import { transcribeToIpa } from '../ipa/transcribe';
import { CONTENT_DATE } from './contentVersion';
import { LemmaWriter, type DetailedLemma } from './lemmaWriter';
import type { RankedLemma } from './rankedLemmas';
import { RowBuffer } from './rowBuffer';

const PROGRESS_INTERVAL = 2_000;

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

/** Returns the result of `action`. The message of an error starts with `location`. */
function runWithLocation<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new Error(message.startsWith(location) ? message : `${location}: ${message}`, {
      cause: error,
    });
  }
}

function addDetails(lemmas: RankedLemma[]): DetailedLemma[] {
  const etymologiesById = resolveEtymologies(lemmas.map(({ entry }) => entry));
  return lemmas.map((lemma) => {
    const { id, language, phoneticSpelling, location } = lemma.entry;
    const ipa = runWithLocation(location, () => transcribeToIpa(phoneticSpelling, language));
    return { ipa, etymology: etymologiesById.get(id), ...lemma };
  });
}

/** Returns a complete content database without dictionary definitions or audio keys. */
export async function createContentDatabase(
  lemmas: RankedLemma[],
  contentVersion: number,
  onProgress?: (lemmaCount: number) => void,
): Promise<Database> {
  const database = await createEmptyDatabase(lemmas.length * RESERVED_BYTES_PER_LEMMA);
  database.run('BEGIN');
  database.run('INSERT INTO content_meta (content_version, built_at) VALUES (?, ?)', [
    contentVersion,
    CONTENT_DATE,
  ]);

  const rowBuffer = new RowBuffer(database);
  const lemmaWriter = new LemmaWriter(rowBuffer);
  // Work on headwords is several times faster in a pass of its own than between paradigms, which
  // evict its code and tables from the processor's cache.
  for (const lemma of lemmas) lemmaWriter.writeSearchTerms(lemma);
  for (const [index, lemma] of addDetails(lemmas).entries()) {
    runWithLocation(lemma.entry.location, () => lemmaWriter.writeLemma(lemma));
    if ((index + 1) % PROGRESS_INTERVAL === 0) {
      onProgress?.(index + 1);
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
