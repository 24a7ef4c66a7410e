import { countSyllables, findNuclei } from './syllables';

/** Stress positions count syllables from the end of the word. */
export const FINAL = 1;
export const PENULT = 2;
export const ANTEPENULT = 3;

const UNACCENTED_VOWELS = 'αεηιουωϊϋ';
const ACCENTED_VOWELS = 'άέήίόύώΐΰ';
const ACCENTED_VOWEL = new RegExp(`[${ACCENTED_VOWELS}]`);

/** An accent on the first of two vowels shows that they are no digraph; without it, a diaeresis does. */
const SEPARATED_VOWELS = [
  { withAccent: 'άι', withDiaeresis: 'αϊ' },
  { withAccent: 'έι', withDiaeresis: 'εϊ' },
  { withAccent: 'όι', withDiaeresis: 'οϊ' },
  { withAccent: 'άυ', withDiaeresis: 'αϋ' },
  { withAccent: 'όυ', withDiaeresis: 'οϋ' },
];

export function hasAccent(text: string): boolean {
  return ACCENTED_VOWEL.test(text);
}

export function removeAccent(word: string): string {
  const pair = SEPARATED_VOWELS.find(({ withAccent }) => word.includes(withAccent));
  if (pair) return word.replace(pair.withAccent, pair.withDiaeresis);
  return word.replace(ACCENTED_VOWEL, (vowel) =>
    UNACCENTED_VOWELS.charAt(ACCENTED_VOWELS.indexOf(vowel)),
  );
}

/** Returns the position of the accented syllable, or null if `word` has no accent. */
export function getStressPosition(word: string): number | null {
  const nuclei = findNuclei(word);
  const stressedIndex = nuclei.findIndex(({ text }) => hasAccent(text));
  return stressedIndex === -1 ? null : nuclei.length - stressedIndex;
}

/** Moves the accent to `position`, or to the first syllable if `word` is too short. */
export function setStress(word: string, position: number): string {
  const letters = removeAccent(word);
  const nuclei = findNuclei(letters);
  const nucleus = nuclei[Math.max(nuclei.length - position, 0)];
  if (!nucleus) throw new Error(`word "${word}" has no syllable at stress position ${position}`);

  const head = letters.slice(0, nucleus.accentIndex);
  const tail = letters.slice(nucleus.accentIndex);
  const pair = SEPARATED_VOWELS.find(({ withDiaeresis }) => tail.startsWith(withDiaeresis));
  if (pair) return head + tail.replace(pair.withDiaeresis, pair.withAccent);
  return head + ACCENTED_VOWELS.charAt(UNACCENTED_VOWELS.indexOf(tail.charAt(0))) + tail.slice(1);
}

/** A word of one syllable is written without an accent: δω, πες, πιες, γιος. */
export function applyMonosyllableRule(word: string): string {
  return countSyllables(word) === 1 ? removeAccent(word) : word;
}
