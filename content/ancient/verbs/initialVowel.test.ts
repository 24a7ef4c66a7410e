import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

import { splitInitialVowel } from './initialVowel';

describe('splitInitialVowel', () => {
  it.each([
    ['αἱρε', { vowel: 'αι', breathing: ROUGH_BREATHING, remainder: 'ρε' }],
    ['ᾖσαν', { vowel: 'ῇ', breathing: SMOOTH_BREATHING, remainder: 'σαν' }],
    ['ἐαω', { vowel: 'ε', breathing: SMOOTH_BREATHING, remainder: 'αω' }],
  ])('splits %s after its first syllable nucleus', (word, expected) => {
    expect(splitInitialVowel(word)).toEqual(expected);
  });

  it.each(['λυ', 'ῥε'])('returns null for the consonant stem %s', (word) => {
    expect(splitInitialVowel(word)).toBeNull();
  });
});
