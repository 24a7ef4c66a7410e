import { DIAERESIS } from '@/lib/greek/diacritics';

/** One letter, or two that spell one sound, in lower case and with σ for ς. */
export interface Grapheme {
  letters: string;
  /** The combining marks on the last letter. */
  marks: string;
}

/** Splits a word into letters, and joins each pair that is in `digraphs` and is not a hiatus. */
export function splitGraphemes(word: string, digraphs: string[]): Grapheme[] {
  const decomposedWord = word.normalize('NFD').toLowerCase().replaceAll('ς', 'σ');
  const graphemes: Grapheme[] = [];
  for (const [, letter = '', marks = ''] of decomposedWord.matchAll(/(\p{L})(\p{M}*)/gu)) {
    const previous = graphemes.at(-1);
    const isHiatus = previous?.marks !== '' || marks.includes(DIAERESIS);
    if (previous && !isHiatus && digraphs.includes(previous.letters + letter)) {
      previous.letters += letter;
      previous.marks = marks;
    } else {
      graphemes.push({ letters: letter, marks });
    }
  }
  return graphemes;
}

export function lookUpSound(sounds: Record<string, string>, letters: string): string {
  const sound = sounds[letters];
  if (sound === undefined) throw new Error(`no pronunciation rule for the letter "${letters}"`);
  return sound;
}
