import { parseArgs } from 'node:util';

import { LANGUAGES, type Language } from '@/lib/grammar/categories';

import { createContentDatabase, serializeDatabase } from '../build/contentDatabase';
import { CONTENT_VERSION } from '../build/contentVersion';
import { writeFileAtomically } from '../build/files';
import { rankLemmas, type RankedLemma } from '../build/rankedLemmas';
import { readLexicon } from '../lexicon/readLexicon';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: buildSample.ts <outputFile> [--without=<lemmaId>] [--content-version=<integer>]';
const MAX_SAMPLE_RANK = 150;

/** The words that tests name, whatever their rank. */
const TESTED_HEADWORDS: Record<Language, string[]> = {
  modern: ['γράφω', 'έρχομαι', 'θάλασσα', 'θεός', 'θυμάμαι', 'καλός', 'λόγος', 'μόνος', 'σηκώνω'],
  ancient: ['θάλαττα', 'θεός', 'ἱερός', 'λόγος', 'λύω', 'μόνος', 'ὁδός', 'φέρω', 'φοβέομαι'],
};

function isInSample({ frequencyRank, entry }: RankedLemma): boolean {
  return (
    frequencyRank <= MAX_SAMPLE_RANK || TESTED_HEADWORDS[entry.language].includes(entry.headword)
  );
}

// Builds the small content database of the tests. Each lemma keeps its rank in the full lexicon.
runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { without: { type: 'string' }, 'content-version': { type: 'string' } },
  });
  const [outputFile] = positionals;
  const contentVersion = Number(values['content-version'] ?? CONTENT_VERSION);
  if (!outputFile || !Number.isInteger(contentVersion)) throw new Error(USAGE);

  const sample = rankLemmas(LANGUAGES.map(readLexicon)).filter(isInSample);
  const lemmas = sample.filter(({ entry }) => entry.id !== values.without);
  if (values.without !== undefined && lemmas.length === sample.length) {
    throw new Error(`--without "${values.without}" is not the id of a lemma in the sample`);
  }
  writeFileAtomically(
    outputFile,
    serializeDatabase(await createContentDatabase(lemmas, contentVersion)),
  );
});
