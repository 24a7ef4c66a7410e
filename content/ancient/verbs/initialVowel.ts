import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

export interface InitialVowel {
  /** The vowel or diphthong in NFC, without its breathing. */
  vowel: string;
  /** The combining breathing mark. */
  breathing: string;
  remainder: string;
}

// The breathing stands on the second letter of a diphthong, so it marks where the vowel ends.
const INITIAL_VOWEL_PATTERN = new RegExp(
  `^([αεηιουω]{0,2}\\p{M}*?)(${SMOOTH_BREATHING}|${ROUGH_BREATHING})(\\p{M}*)(.*)$`,
  'u',
);

/** Splits off the initial vowel of `word`. Returns null if `word` starts with a consonant. */
export function splitInitialVowel(word: string): InitialVowel | null {
  const match = INITIAL_VOWEL_PATTERN.exec(word.normalize('NFD'));
  if (match === null) return null;
  const [, letters = '', breathing = '', marks = '', remainder = ''] = match;
  return {
    vowel: `${letters}${marks}`.normalize('NFC'),
    breathing,
    remainder: remainder.normalize('NFC'),
  };
}
