import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

import { addBreathing } from './breathing';

it.each([
  ['ών', SMOOTH_BREATHING, 'ὤν'],
  ['οῦσα', SMOOTH_BREATHING, 'οὖσα'],
  ['είς', ROUGH_BREATHING, 'εἵς'],
  ['ῷ', ROUGH_BREATHING, 'ᾧ'],
])('puts the breathing on the first syllable of %s', (word, breathing, expected) => {
  expect(addBreathing(word, breathing)).toBe(expected);
});

it('rejects a word that starts with a consonant', () => {
  expect(() => addBreathing('λύω', SMOOTH_BREATHING)).toThrow('"λύω" does not start with a vowel');
});
