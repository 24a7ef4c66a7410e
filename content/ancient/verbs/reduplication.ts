import { addAugment } from './augment';

const UNASPIRATED_STOPS: Record<string, string> = { φ: 'π', θ: 'τ', χ: 'κ' };

/** Not ρ, or the double consonants ζ, ξ and ψ. */
const SINGLE_CONSONANT_PATTERN = /^[βγδθκλμνπστφχ][αεηιουω]/;
const STOP_AND_LIQUID_PATTERN = /^(?!γν)[βγδθκπτφχ][λμνρ]/;

/**
 * Returns the perfect spellings of an unaccented stem. A single consonant, or a stop before a
 * liquid or nasal, is repeated with ε. Any other stem is augmented instead (Smyth 440–442).
 */
export function reduplicateStem(stem: string): string[] {
  const letters = stem.normalize('NFD');
  if (!SINGLE_CONSONANT_PATTERN.test(letters) && !STOP_AND_LIQUID_PATTERN.test(letters)) {
    return addAugment(stem);
  }
  const consonant = stem.charAt(0);
  return [`${UNASPIRATED_STOPS[consonant] ?? consonant}ε${stem}`];
}
