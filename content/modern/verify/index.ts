import type { PartOfSpeech } from '@/lib/grammar/categories';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { readMirrorFile } from '../../sources/mirror';
import type { LexiconEntry, VerificationResult } from '../../types';
import { createVerificationResult } from '../../verificationResult';
import { readLemmas, type Lemma } from '../lexicon/readLemmas';
import { findAccentViolation } from './accentRules';
import { compareCells, type CellComparison } from './compareCells';
import { parseEnglishWiktionary } from './englishWiktionary';
import { parseGreekWiktionary } from './greekWiktionary';
import { getTableKey, indexReferenceForms, type Reference } from './reference';

const SOURCES = [
  {
    name: 'English Wiktionary',
    path: 'DevJa0717/ellinika/tools/drills/wiktionary-el-extract.jsonl.gz',
    parseSource: parseEnglishWiktionary,
    minimumRates: { noun: 0.995, adjective: 0.995, verb: 0.99 },
  },
  {
    name: 'Greek Wiktionary',
    path: 'SimonOsipov/learn-greek-easy/data/greek_lexicon.csv.gz',
    parseSource: parseGreekWiktionary,
    minimumRates: { noun: 0.99, adjective: 0.99, verb: 0.98 },
  },
];
const COMPARED_PARTS_OF_SPEECH = ['noun', 'adjective', 'verb'] as const satisfies PartOfSpeech[];
const MINIMUM_DICTIONARY_RATE = 0.99;

function createResult(
  label: string,
  totalCount: number,
  mismatches: string[],
  minimumRate: number | null,
): VerificationResult {
  return createVerificationResult({
    label: `Modern ${label}`,
    totalCount,
    minimumRate,
    mismatches,
  });
}

function compareLemma(lemma: Lemma, reference: Reference): CellComparison[] {
  const table = [lemma.headword, ...lemma.variants]
    .map((headword) => reference.get(getTableKey(headword, lemma.partOfSpeech)))
    .find((candidate) => candidate !== undefined);
  return table ? compareCells(lemma.headword, lemma.generateCells(), table) : [];
}

function summarizeComparisons(
  label: string,
  comparisons: CellComparison[],
  minimumRate: number,
): VerificationResult[] {
  const describeCells = (...outcomes: CellComparison['outcome'][]): string[] =>
    comparisons
      .filter(({ outcome }) => outcomes.includes(outcome))
      .map(({ description }) => description);
  const unusedCells = describeCells('unused');
  const usedCount = comparisons.length - unusedCells.length;
  return [
    createResult(label, usedCount, describeCells('mismatch'), minimumRate),
    createResult(
      `${label}, primary form only`,
      usedCount,
      describeCells('mismatch', 'alternative'),
      null,
    ),
    createResult(`${label}, not marked as unused`, comparisons.length, unusedCells, null),
  ];
}

function verifyAgainstSources(lemmas: Lemma[]): VerificationResult[] {
  return SOURCES.flatMap(({ name, path, parseSource, minimumRates }) => {
    const reference = indexReferenceForms(parseSource(readMirrorFile(path).toString()));
    return COMPARED_PARTS_OF_SPEECH.flatMap((partOfSpeech) =>
      summarizeComparisons(
        `${partOfSpeech} cells of ${name}`,
        lemmas
          .filter((lemma) => lemma.partOfSpeech === partOfSpeech)
          .flatMap((lemma) => compareLemma(lemma, reference)),
        minimumRates[partOfSpeech],
      ),
    );
  });
}

async function verifySpelling(commonWords: string[]): Promise<VerificationResult> {
  // The package is an ES module with top-level await. Its word list has no affix flags.
  const { default: dictionary } = await import('dictionary-el');
  const validWords = new Set(Buffer.from(dictionary.dic).toString().split(/\r?\n/));
  const mismatches = commonWords.filter((word) => !validWords.has(word));
  return createResult(
    'common forms in dictionary-el',
    commonWords.length,
    mismatches,
    MINIMUM_DICTIONARY_RATE,
  );
}

function verifyAccents(words: string[]): VerificationResult {
  const mismatches = words.flatMap((word) => {
    const violation = findAccentViolation(word);
    return violation ? `${word}: ${violation}` : [];
  });
  return createResult('spellings that obey the accent rules', words.length, mismatches, 1);
}

export async function verifyModern(entries: LexiconEntry[]): Promise<VerificationResult[]> {
  // A paradigm omits the cells that are not in use, so the comparison reads the rows of `entries`.
  const entryIds = new Set(entries.map(({ id }) => id));
  const lemmas = readLemmas().filter(({ id }) => entryIds.has(id));
  const forms = entries.flatMap((entry) => entry.generateParadigm().forms);
  const commonTexts = forms.filter(({ isCommon }) => isCommon).map(({ text }) => text);
  const allTexts = forms.flatMap(({ text, alternatives }) => [text, ...alternatives]);
  return [
    ...verifyAgainstSources(lemmas),
    await verifySpelling(commonTexts.map((spelling) => getMainWord(spelling, 'modern'))),
    verifyAccents(allTexts.map((spelling) => getMainWord(spelling, 'modern'))),
  ];
}
