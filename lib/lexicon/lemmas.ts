import type { Language, PartOfSpeech } from '@/lib/grammar/categories';
import type { Gender } from '@/lib/grammar/features';
import type { SqlReader } from '@/services/database';

import type { Definition } from './definitions';
import type { Etymology } from './etymology';

export interface Lemma {
  id: string;
  language: Language;
  headword: string;
  partOfSpeech: PartOfSpeech;
  gender: Gender | null;
  frequencyRank: number;
  gloss: string;
}

export interface LemmaEntry extends Lemma {
  /** What a dictionary prints after the headword, such as "-ου, ὁ". */
  citationSuffix: string | null;
  principalParts: string[];
  ipa: string;
  audioKey: string | null;
  etymology: Etymology | null;
  definitions: Definition[];
}

/** Selects a row of `lemmas` as a `Lemma`. */
export const LEMMA_COLUMNS = `
  lemmas.lemma_id AS id, lemmas.language, lemmas.headword, lemmas.part_of_speech AS partOfSpeech,
  lemmas.gender, lemmas.frequency_rank AS frequencyRank, lemmas.gloss`;

export async function readLemma(reader: SqlReader, lemmaId: string): Promise<Lemma | null> {
  const [lemma] = await reader.queryRows<Lemma>(
    `SELECT ${LEMMA_COLUMNS} FROM lemmas WHERE lemma_id = ?`,
    [lemmaId],
  );
  return lemma ?? null;
}

type LemmaEntryRow = Omit<LemmaEntry, 'principalParts' | 'etymology' | 'definitions'> & {
  principalParts: string;
  etymology: string | null;
  definitions: string;
};

export async function readLemmaEntry(
  reader: SqlReader,
  lemmaId: string,
): Promise<LemmaEntry | null> {
  const [row] = await reader.queryRows<LemmaEntryRow>(
    `SELECT ${LEMMA_COLUMNS}, citation_suffix AS citationSuffix, principal_parts AS principalParts,
            ipa, audio_key AS audioKey, etymology, definitions
     FROM lemmas JOIN lemma_details USING (lemma_key) WHERE lemma_id = ?`,
    [lemmaId],
  );
  if (!row) return null;
  return {
    ...row,
    principalParts: JSON.parse(row.principalParts) as string[],
    etymology: row.etymology === null ? null : (JSON.parse(row.etymology) as Etymology),
    definitions: JSON.parse(row.definitions) as Definition[],
  };
}
