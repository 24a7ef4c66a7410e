import { MACRON } from '@/lib/greek/diacritics';

import { findNuclei, replaceNucleus } from './syllables';

const VOWEL_LETTERS_PATTERN = new RegExp(`^[α-ω-]+${MACRON}?`);

/** Puts the combining mark `breathing` on the initial vowel or diphthong of `word`. */
export function addBreathing(word: string, breathing: string): string {
  const decomposedWord = word.normalize('NFD');
  const [nucleus] = findNuclei(decomposedWord);
  if (nucleus?.startIndex !== 0) throw new Error(`word "${word}" does not start with a vowel`);
  const replacement = nucleus.text.replace(VOWEL_LETTERS_PATTERN, `$&${breathing}`);
  return replaceNucleus(decomposedWord, nucleus, replacement);
}
