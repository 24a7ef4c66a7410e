import { parse } from 'csv-parse/sync';

import type { Language } from '@/lib/grammar/categories';

import { readMirrorFile } from '../sources/mirror';
import type { LexiconEntry, VerificationResult } from '../types';
import { createVerificationResult } from '../verificationResult';
import { LENGTH_MARK, PITCH_MARKS } from './ancientIpa';
import { transcribeToIpa } from './transcribe';

/** Removes syllable breaks and writes the acute alike on short and long vowels. */
function normalizeAncientNotation(ipa: string): string {
  return ipa.normalize('NFD').replace(/[ .]/g, '').replaceAll(PITCH_MARKS.rising, PITCH_MARKS.high);
}

/** Symbols that the Modern reference uses interchangeably. */
const MODERN_EQUIVALENTS: Record<string, string> = {
  r: 'ɾ',
  ɱ: 'm',
  j: 'ʝ',
  ɛ: 'e',
  ɔ: 'o',
  ɐ: 'a',
};

/**
 * Removes syllable breaks, ties and the optional nasal before a voiced stop, moves the stress mark
 * to its vowel, and leaves a monosyllable unmarked.
 */
function normalizeModernNotation(ipa: string): string {
  const symbols = [...ipa.normalize('NFD').replace(/[\p{M} .()ˌⁿ]/gu, '')];
  const segments = symbols
    .map((symbol) => MODERN_EQUIVALENTS[symbol] ?? symbol)
    .join('')
    .replace(/ˈ([^aeiou]*)/g, '$1ˈ')
    .replace(/m(?=b)|n(?=d)|[ŋɲ](?=[ɡɟ])/g, '');
  return segments.match(/[aeiou]/g)?.length === 1 ? segments.replace('ˈ', '') : segments;
}

interface Comparison {
  label: string;
  minimumRate: number | null;
  normalizeNotation: (ipa: string) => string;
}

const REFERENCE_PATHS: Record<Language, string> = {
  ancient: 'CUNY-CL/wikipron/data/scrape/tsv/grc_grek_broad.tsv.gz',
  modern:
    'christopherthompson81/vernacula-phonemizer/tools/referee-eval/referees/el.kaikki-greek.tsv.gz',
};

const COMPARISONS: Record<Language, Comparison[]> = {
  ancient: [
    {
      label: 'Ancient IPA, with length and pitch, against WikiPron',
      minimumRate: 0.95,
      normalizeNotation: normalizeAncientNotation,
    },
    {
      label: 'Ancient IPA, ignoring vowel length, against WikiPron',
      minimumRate: null,
      normalizeNotation: (ipa) => normalizeAncientNotation(ipa).replaceAll(LENGTH_MARK, ''),
    },
  ],
  modern: [
    {
      label: 'Modern IPA, with stress, against Wiktionary',
      minimumRate: 0.97,
      normalizeNotation: normalizeModernNotation,
    },
  ],
};

/** The Modern reference writes ði̯a for a word that is said both as [ði.a] and as [ðʝa]. */
function expandOptionalGlide(ipa: string): string[] {
  return [...new Set([ipa, ipa.replace('ði̯', 'ðʝ')])];
}

function readReference(language: Language): Map<string, string[]> {
  const rows = parse(readMirrorFile(REFERENCE_PATHS[language]), {
    delimiter: '\t',
    quote: false,
    relaxColumnCount: true,
  });
  const transcriptionsByWord = new Map<string, string[]>();
  for (const [word = '', ...transcriptions] of rows) {
    transcriptionsByWord.set(word, [
      ...(transcriptionsByWord.get(word) ?? []),
      ...transcriptions.flatMap(expandOptionalGlide),
    ]);
  }
  return transcriptionsByWord;
}

/** Compares the IPA of each headword that the reference has with any of its transcriptions there. */
export function verifyIpa(entries: LexiconEntry[], language: Language): VerificationResult[] {
  const reference = readReference(language);
  const sharedWords = entries.flatMap(({ headword, phoneticSpelling }) => {
    const expected = reference.get(headword);
    return expected
      ? { headword, actual: transcribeToIpa(phoneticSpelling, language), expected }
      : [];
  });

  return COMPARISONS[language].map(({ label, minimumRate, normalizeNotation }) => {
    const mismatches = sharedWords
      .filter(
        ({ actual, expected }) =>
          !expected.map(normalizeNotation).includes(normalizeNotation(actual)),
      )
      .map(({ headword, actual, expected }) => `${headword}\t${actual}\t${expected.join(' | ')}`);
    const totalCount = sharedWords.length;
    return createVerificationResult({ label, totalCount, minimumRate, mismatches });
  });
}
