import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Database } from 'sql.js';
import { z } from 'zod';

export const RELEASE_RECORD_SCHEMA = z.strictObject({
  contentVersion: z.int(),
  contentHash: z.string(),
  /** `<language>:<slot code>` */
  slotCodes: z.array(z.string()),
  lemmaIds: z.array(z.string()),
});

/** What the release guard compares between two builds of the content. */
export type ReleaseRecord = z.infer<typeof RELEASE_RECORD_SCHEMA>;

/** The checksums of the dictionary files stand in for the definitions. */
const PINNED_FILES_PATH = 'content/sources/pinnedFiles.tsv';

/** Definitions and audio keys are left out, because they depend on the sources and the build mode. */
const HASHED_QUERIES = [
  'SELECT * FROM lemmas',
  'SELECT lemma_key, citation_suffix, principal_parts, ipa, etymology FROM lemma_details',
  'SELECT * FROM slots',
  'SELECT * FROM forms',
  'SELECT * FROM slot_sets',
  'SELECT * FROM deck_lemmas',
  'SELECT * FROM search_terms',
  'SELECT * FROM search_stems',
  'SELECT * FROM search_endings',
];

function hashContent(database: Database): string {
  const hash = createHash('sha256').update(readFileSync(PINNED_FILES_PATH));
  for (const query of HASHED_QUERIES) {
    const statement = database.prepare(query);
    hash.update(statement.getColumnNames().join());
    while (statement.step()) hash.update(JSON.stringify(statement.get()));
    statement.free();
  }
  return hash.digest('hex');
}

function selectColumn(database: Database, query: string): string[] {
  return database.exec(query).flatMap(({ values }) => values.map(([value]) => String(value)));
}

export function createReleaseRecord(database: Database): ReleaseRecord {
  return {
    contentVersion: Number(selectColumn(database, 'SELECT content_version FROM content_meta')[0]),
    contentHash: hashContent(database),
    slotCodes: selectColumn(
      database,
      "SELECT DISTINCT language || ':' || code FROM slots ORDER BY 1",
    ),
    lemmaIds: selectColumn(database, 'SELECT lemma_id FROM lemmas ORDER BY 1'),
  };
}
