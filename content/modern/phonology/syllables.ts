import { GLIDE_MARK } from '@/lib/greek/diacritics';

/** The vowel letter or digraph at the center of a syllable. */
interface Nucleus {
  text: string;
  /** Index in the word of the letter that takes the accent: the second letter of a digraph. */
  accentIndex: number;
}

const VOWEL_DIGRAPHS = new Set('αι αί ει εί οι οί υι υί ου ού αυ αύ ευ εύ ηυ ηύ'.split(' '));
const VOWEL_LETTERS = new Set('αεηιουωάέήίόύώϊϋΐΰ');

/** Returns one nucleus per syllable of `word`. A vowel with a glide mark forms no syllable. */
export function findNuclei(word: string): Nucleus[] {
  const nuclei: Nucleus[] = [];
  for (let index = 0; index < word.length; index += 1) {
    if (!VOWEL_LETTERS.has(word.charAt(index))) continue;
    const letterPair = word.slice(index, index + 2);
    const text = VOWEL_DIGRAPHS.has(letterPair) ? letterPair : word.charAt(index);
    index += text.length - 1;
    if (word.charAt(index + 1) !== GLIDE_MARK) nuclei.push({ text, accentIndex: index });
  }
  return nuclei;
}

export function countSyllables(word: string): number {
  return findNuclei(word).length;
}

export function startsWithVowel(word: string): boolean {
  return VOWEL_LETTERS.has(word.charAt(0));
}
