import { CIRCUMFLEX, GRAVE } from '@/lib/greek/diacritics';

import { canCarryMark, formatLetter, parseLetters } from './letters';
import { parseMarks } from './marks';

export const APOSTROPHE = "'";

const APOSTROPHE_PATTERN = /[‘’ʻʼʽ′]/g;
const ENCLOSING_APOSTROPHES_PATTERN = /^\s*'(.*)'\s*$/;
const PUNCTUATION_PATTERN = /(?!')\p{P}/gu;
const ZERO_WIDTH_PATTERN = /\p{Cf}/gu;

/** A dead key that does not compose leaves a spacing mark, such as U+0384 or U+1FBF. */
const SPACING_MARKS_PATTERN = /((?:[\p{Sk}\u037A\u02C6~]\p{M}*)+)(\p{L}?)/gu;

/** The caret, tilde and inverted breve, spacing or combining, which stand in for the circumflex. */
const CIRCUMFLEX_SUBSTITUTE_PATTERN = /[\u0302\u0303\u0311\u02C6^~]/g;

/** The Latin letters whose glyphs are identical to Greek ones. */
const GREEK_HOMOGLYPHS: Record<string, string> = {
  A: 'Α',
  B: 'Β',
  E: 'Ε',
  H: 'Η',
  I: 'Ι',
  K: 'Κ',
  M: 'Μ',
  N: 'Ν',
  O: 'Ο',
  P: 'Ρ',
  T: 'Τ',
  X: 'Χ',
  Y: 'Υ',
  Z: 'Ζ',
  o: 'ο',
};

export function hasGreekLetter(text: string): boolean {
  return /[α-ω]/.test(text.normalize('NFD').toLowerCase());
}

/** Puts spacing marks on the next letter if it can carry them, and otherwise on the previous one. */
function attachSpacingMarks(text: string): string {
  return text.replace(SPACING_MARKS_PATTERN, (_match, spacingMarks: string, nextLetter: string) => {
    // NFKD turns most spacing marks into a space and a combining character.
    const combiningMarks = spacingMarks
      .normalize('NFKD')
      .replaceAll(' ', '')
      .replaceAll('`', GRAVE)
      .replace(CIRCUMFLEX_SUBSTITUTE_PATTERN, CIRCUMFLEX);
    const nextBase = nextLetter.normalize('NFKD').charAt(0);
    const fitsNextLetter = parseMarks(combiningMarks).every((mark) => canCarryMark(nextBase, mark));
    return fitsNextLetter ? nextLetter + combiningMarks : combiningMarks + nextLetter;
  });
}

/** Text without any Greek letter came from a Latin keyboard, so it is left unchanged. */
function replaceLatinHomoglyphs(text: string): string {
  if (!hasGreekLetter(text)) return text;
  return text.normalize('NFD').replace(/[a-z]/gi, (letter) => GREEK_HOMOGLYPHS[letter] ?? letter);
}

/** Keeps an apostrophe that is not a quotation mark, because it may be meant as a diacritic. */
function removePunctuation(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, APOSTROPHE)
    .replace(PUNCTUATION_PATTERN, '')
    .replace(ENCLOSING_APOSTROPHES_PATTERN, '$1');
}

/**
 * Returns `text` in NFC, without the differences that come from a keyboard or from pasting: variant
 * code points, mark order, length marks, zero-width characters, punctuation and repeated spaces.
 */
export function normalizeAnswer(text: string): string {
  const visibleText = text.replace(ZERO_WIDTH_PATTERN, '');
  // NFKD maps variants such as the micro sign to Greek letters, and every lunate sigma to ς.
  const decomposedText = attachSpacingMarks(replaceLatinHomoglyphs(visibleText))
    .normalize('NFKD')
    .replace(CIRCUMFLEX_SUBSTITUTE_PATTERN, CIRCUMFLEX)
    .replace(/ς(?=\p{L})/gu, 'σ');
  const singleSpacedText = removePunctuation(decomposedText).replace(/\s[\s\p{M}]*/gu, ' ');
  return parseLetters(singleSpacedText).map(formatLetter).join('').trim();
}
