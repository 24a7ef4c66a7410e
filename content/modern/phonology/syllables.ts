import { GLIDE_MARK } from '@/lib/greek/diacritics';

/** The vowel letter or digraph at the center of a syllable. */
export interface Nucleus {
  text: string;
  /** Index in the word of the letter that takes the accent: the second letter of a digraph. */
  accentIndex: number;
}

const VOWEL_DIGRAPH = '[αεου][ιί]|[αεηο][υύ]';
const VOWEL_LETTER = '[αεηιουωάέήίόύώϊϋΐΰ]';
const VOWEL = new RegExp(`${VOWEL_DIGRAPH}|${VOWEL_LETTER}`, 'g');

/** Returns one nucleus per syllable of `word`. A vowel with a glide mark forms no syllable. */
export function findNuclei(word: string): Nucleus[] {
  return [...word.matchAll(VOWEL)]
    .map((match) => ({ text: match[0], accentIndex: match.index + match[0].length - 1 }))
    .filter(({ accentIndex }) => word[accentIndex + 1] !== GLIDE_MARK);
}

export function countSyllables(word: string): number {
  return findNuclei(word).length;
}

export function startsWithVowel(word: string): boolean {
  return word.search(VOWEL) === 0;
}
