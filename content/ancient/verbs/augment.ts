import { addBreathing } from '../phonology/breathing';
import { splitInitialVowel } from './initialVowel';

/** The temporal augment (Smyth 435–437). Any other vowel is unchanged. */
const LENGTHENED_VOWELS: Record<string, string[]> = {
  α: ['η'],
  ᾱ: ['η'],
  ε: ['η'],
  ι: ['ῑ'],
  ο: ['ω'],
  υ: ['ῡ'],
  αι: ['ῃ'],
  ᾳ: ['ῃ'],
  οι: ['ῳ'],
  αυ: ['ηυ'],
  ευ: ['ηυ', 'ευ'],
};

function lengthenVowel(vowel: string): string[] {
  return LENGTHENED_VOWELS[vowel] ?? [vowel];
}

/** Returns the augmented spellings of an unaccented stem, the primary one first. */
export function addAugment(stem: string): string[] {
  const initial = splitInitialVowel(stem);
  if (initial === null) return [`ἐ${stem.replace(/^ῥ/, 'ρρ')}`];
  return lengthenVowel(initial.vowel).map(
    (vowel) => `${addBreathing(vowel, initial.breathing)}${initial.remainder}`,
  );
}

/** Removes the augment from an unaccented stem. `present` shows which vowel was lengthened. */
export function removeAugment(augmentedStem: string, present: string): string {
  const augment = splitInitialVowel(augmentedStem);
  const original = splitInitialVowel(present);
  if (augment && original && lengthenVowel(original.vowel).includes(augment.vowel)) {
    return `${addBreathing(original.vowel, augment.breathing)}${augment.remainder}`;
  }
  if (augment?.vowel === 'ε') return augment.remainder.replace(/^ρρ/, 'ῥ');
  throw new Error(
    `stem "${augmentedStem}" has no regular augment for present "${present}"; expected its unaugmented stem in brackets`,
  );
}
