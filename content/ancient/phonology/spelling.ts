/**
 * The engine works on marked spellings: NFC text with a macron on each long α, ι and υ, a hyphen
 * before the ending, and a movable final consonant in parentheses, as in λῡ́-ουσι(ν).
 */
import type { InflectedForm } from '@/content/types';
import type { Features } from '@/lib/grammar/features';
import { BREVE, MACRON } from '@/lib/greek/diacritics';

const LENGTH_MARK_PATTERN = new RegExp(`${MACRON}|${BREVE}`, 'g');
const MARKED_VOWEL_PATTERN = new RegExp(`[ᾱῑῡᾰῐῠᾹῙῩᾸῘῨ]|${MACRON}|${BREVE}`);
const MOVABLE_CONSONANT_PATTERN = /\((.)\)$/;

export function removeLengthMarks(word: string): string {
  // Most words have no mark, and normalization dominates the time of paradigm generation.
  if (!MARKED_VOWEL_PATTERN.test(word)) return word.normalize('NFC');
  return word.normalize('NFD').replace(LENGTH_MARK_PATTERN, '').normalize('NFC');
}

function expandMovableConsonant(spelling: string): string[] {
  if (!spelling.endsWith(')')) return [spelling];
  return [
    spelling.replace(MOVABLE_CONSONANT_PATTERN, ''),
    spelling.replace(MOVABLE_CONSONANT_PATTERN, '$1'),
  ];
}

/** Builds a paradigm cell from its marked spellings. The first one supplies the primary text. */
export function createForm(features: Features, markedSpellings: readonly string[]): InflectedForm {
  const spellings = markedSpellings.map(removeLengthMarks);
  const texts: string[] = [];
  for (const spelling of spellings) {
    for (const text of expandMovableConsonant(spelling.replace('-', ''))) {
      if (!texts.includes(text)) texts.push(text);
    }
  }
  const [text] = texts;
  if (text === undefined) {
    throw new Error(`markedSpellings is empty for features ${JSON.stringify(features)}`);
  }

  const hyphenIndex = spellings[0]?.indexOf('-') ?? -1;
  const isSegmented = hyphenIndex > 0 && hyphenIndex < text.length;
  return {
    features,
    text,
    alternatives: texts.slice(1),
    endingIndex: isSegmented ? hyphenIndex : null,
  };
}
