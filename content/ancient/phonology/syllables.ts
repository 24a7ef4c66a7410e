import {
  ACUTE,
  BREVE,
  CIRCUMFLEX,
  DIAERESIS,
  IOTA_SUBSCRIPT,
  MACRON,
} from '@/lib/greek/diacritics';

export type AccentType = 'acute' | 'circumflex';

/** The vowel or diphthong of one syllable. */
export interface Nucleus {
  /** The letters with their combining marks, and the hyphen if the ending starts inside it. */
  text: string;
  /** Index of `text` in the decomposed word. */
  startIndex: number;
  isLong: boolean;
}

// A υ belongs to a following ι rather than to a preceding vowel: ἀκηκο-υῖα.
const DIPHTHONG = `(?:[αεου]-?ι|[αεηοω]-?υ(?!ι))(?!${MACRON}?${DIAERESIS})`;
const NUCLEUS_PATTERN = new RegExp(`(?:(${DIPHTHONG})|[αεηιουω])[\u0300-\u0345]*`, 'g');
const LONG_VOWEL_PATTERN = new RegExp(`[ηω]|${MACRON}|${CIRCUMFLEX}|${IOTA_SUBSCRIPT}`);
const FINAL_AI_OR_OI_PATTERN = new RegExp(`[αο]-?ι(?!${DIAERESIS})[\u0300-\u0345]*$`);

/** Returns one nucleus per syllable of an NFD word. An unmarked α, ι or υ counts as short. */
export function findNuclei(decomposedWord: string): Nucleus[] {
  const nuclei: Nucleus[] = [];
  // `exec` is several times faster than `matchAll`, and this runs for every generated form.
  let match: RegExpExecArray | null;
  while ((match = NUCLEUS_PATTERN.exec(decomposedWord)) !== null) {
    const text = match[0];
    const isDiphthong = match[1] !== undefined;
    const isLong = isDiphthong || (LONG_VOWEL_PATTERN.test(text) && !text.includes(BREVE));
    nuclei.push({ text, startIndex: match.index, isLong });
  }
  return nuclei;
}

export function countSyllables(word: string): number {
  return findNuclei(word.normalize('NFD')).length;
}

export function getAccentType(nucleus: Nucleus): AccentType | null {
  if (nucleus.text.includes(ACUTE)) return 'acute';
  return nucleus.text.includes(CIRCUMFLEX) ? 'circumflex' : null;
}

/** True if an NFD word ends in -αι or -οι, which usually count as short for the accent. */
export function hasFinalAiOrOi(decomposedWord: string): boolean {
  return FINAL_AI_OR_OI_PATTERN.test(decomposedWord);
}

/** Returns `decomposedWord` in NFC, with `replacement` in the position of `nucleus`. */
export function replaceNucleus(
  decomposedWord: string,
  nucleus: Nucleus,
  replacement: string,
): string {
  const before = decomposedWord.slice(0, nucleus.startIndex);
  const after = decomposedWord.slice(nucleus.startIndex + nucleus.text.length);
  return `${before}${replacement}${after}`.normalize('NFC');
}
