import { memoizeFunction } from '@/content/memoize';
import { ACUTE, CIRCUMFLEX, MACRON } from '@/lib/greek/diacritics';

import {
  countSyllables,
  findNuclei,
  getAccentType,
  hasFinalAiOrOi,
  replaceNucleus,
  type AccentType,
} from './syllables';

interface Accent {
  /** Counted from the start of the word, from 0. */
  syllableIndex: number;
  type: AccentType;
}

interface PersistentAccentOptions {
  /** The accent that a long ultima takes. A short ultima always takes the acute. Default: acute. */
  ultimaAccent?: AccentType;
  /** Final -αι and -οι count as long in the optative (παιδεύοι) and as short elsewhere. */
  isOptative?: boolean;
}

interface RecessiveAccentOptions {
  /** The accent does not recede beyond this syllable, such as the augment's in παρεῖχον. */
  leftmostSyllableIndex?: number;
  isOptative?: boolean;
}

const ACCENT_PATTERN = new RegExp(`${ACUTE}|${CIRCUMFLEX}`);
const DOUBLE_CONSONANT_END_PATTERN = /[ξψ]$/;
const UNMARKED_VOWEL_PATTERN = /^[αιυ][\u0300-\u0342]*$/;

/** Memoized, because it is called with the ending of every form. */
export const hasAccent = memoizeFunction((text) => ACCENT_PATTERN.test(text.normalize('NFD')));

/** Returns the first accent of `word`, or null if it has none. */
export function findAccent(word: string): Accent | null {
  const accentTypes = findNuclei(word.normalize('NFD')).map(getAccentType);
  const syllableIndex = accentTypes.findIndex((type) => type !== null);
  const type = accentTypes[syllableIndex];
  return type ? { syllableIndex, type } : null;
}

/** Removes the accent, and keeps the length that a circumflex shows: πρᾶξις becomes πρᾱξις. */
export function removeAccent(word: string): string {
  const decomposedWord = word.normalize('NFD');
  const nucleus = findNuclei(decomposedWord).find((candidate) => getAccentType(candidate) !== null);
  if (nucleus === undefined) return word.normalize('NFC');

  const vowel = nucleus.text.replace(ACCENT_PATTERN, '');
  const needsMacron =
    nucleus.isLong && UNMARKED_VOWEL_PATTERN.test(vowel) && !vowel.includes(MACRON);
  const replacement = needsMacron ? `${vowel.slice(0, 1)}${MACRON}${vowel.slice(1)}` : vowel;
  return replaceNucleus(decomposedWord, nucleus, replacement);
}

/**
 * Accents an unaccented word on `syllableIndex`, or on the nearest later syllable that the length
 * of the ultima allows (Smyth 163–169).
 */
export function placePersistentAccent(
  word: string,
  syllableIndex: number,
  { ultimaAccent = 'acute', isOptative = false }: PersistentAccentOptions = {},
): string {
  const decomposedWord = word.normalize('NFD');
  const nuclei = findNuclei(decomposedWord);
  const ultimaIndex = nuclei.length - 1;
  const isUltimaLong =
    nuclei[ultimaIndex]?.isLong === true && (isOptative || !hasFinalAiOrOi(decomposedWord));
  const allowsAntepenult = !isUltimaLong && !DOUBLE_CONSONANT_END_PATTERN.test(decomposedWord);
  const earliestIndex = ultimaIndex - (allowsAntepenult ? 2 : 1);
  const accentIndex = Math.min(Math.max(syllableIndex, earliestIndex, 0), ultimaIndex);

  const nucleus = nuclei[accentIndex];
  if (nucleus === undefined) throw new Error(`word "${word}" has no vowel to accent`);
  const isCircumflex =
    nucleus.isLong &&
    (accentIndex === ultimaIndex
      ? ultimaAccent === 'circumflex'
      : accentIndex === ultimaIndex - 1 && !isUltimaLong);
  const accentedVowel = isCircumflex
    ? `${nucleus.text.replace(MACRON, '')}${CIRCUMFLEX}`
    : `${nucleus.text}${ACUTE}`;
  return replaceNucleus(decomposedWord, nucleus, accentedVowel);
}

/** Accents an unaccented word as far from its end as the rules allow: ἔλῡον, λῦε, βῆ. */
export function placeRecessiveAccent(
  word: string,
  { leftmostSyllableIndex = 0, isOptative = false }: RecessiveAccentOptions = {},
): string {
  return placePersistentAccent(word, leftmostSyllableIndex, {
    ultimaAccent: 'circumflex',
    isOptative,
  });
}

/** Accents the penult of an unaccented word: παιδεῦσαι, λελυκέναι. */
export function placePenultAccent(word: string): string {
  return placePersistentAccent(word, countSyllables(word) - 2);
}
