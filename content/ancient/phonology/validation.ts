import {
  ACUTE,
  CIRCUMFLEX,
  DIAERESIS,
  IOTA_SUBSCRIPT,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from '@/lib/greek/diacritics';

import { findNuclei, getAccentType, hasFinalAiOrOi, type Nucleus } from './syllables';

const MARKS = [ACUTE, CIRCUMFLEX, DIAERESIS, IOTA_SUBSCRIPT, ROUGH_BREATHING, SMOOTH_BREATHING];
const WORD_PATTERN = new RegExp(`^(?:[α-ω]|${MARKS.join('|')})+$`);
const MISPLACED_SIGMA_PATTERN = /ς.|σ$/;
const BREATHING_PATTERN = new RegExp(`${SMOOTH_BREATHING}|${ROUGH_BREATHING}`, 'g');
const SHORT_VOWEL_PATTERN = /^[εο][^ιυ]*$/;

/** The ω of πόλεως and ἵλεως arose from a short vowel, so the antepenult keeps its accent. */
const METATHESIS_END_PATTERN = new RegExp(`ε[λρ]?ω${IOTA_SUBSCRIPT}?[νς]?$`);

function countBreathings(text: string): number {
  return text.match(BREATHING_PATTERN)?.length ?? 0;
}

function findBreathingError(word: string, firstNucleus: Nucleus): string | null {
  if (word.startsWith('ρ')) {
    return word[1] === ROUGH_BREATHING ? null : 'initial ρ has no rough breathing';
  }
  if (firstNucleus.startIndex > 0) {
    // A smooth breathing inside a word is the coronis of a crasis, as in καλοκἀγαθία.
    return word.includes(ROUGH_BREATHING) ? 'rough breathing inside the word' : null;
  }
  if (countBreathings(firstNucleus.text) === 0) return 'initial vowel has no breathing';
  if (countBreathings(word) > 1) return 'more than one breathing';
  const isSmoothUpsilon = word.startsWith('υ') && !word.includes(ROUGH_BREATHING);
  return isSmoothUpsilon ? 'initial υ has no rough breathing' : null;
}

/** Returns the rule of letters or breathings that a displayed word breaks, or null. */
export function findSpellingError(text: string): string | null {
  const word = text.normalize('NFD');
  if (text !== text.normalize('NFC')) return 'text is not NFC';
  if (!WORD_PATTERN.test(word)) return 'unexpected character';
  if (MISPLACED_SIGMA_PATTERN.test(word)) return 'misplaced sigma';
  const [firstNucleus] = findNuclei(word);
  return firstNucleus === undefined ? 'no vowel' : findBreathingError(word, firstNucleus);
}

/**
 * Returns the rule of accent that a displayed word breaks, or null. An α, ι or υ may have either
 * length. The rules do not apply to clitics (μοι), or across an enclitic suffix (ὥστε).
 */
export function findAccentError(text: string, isFinalDiphthongLong = false): string | null {
  const word = text.normalize('NFD');
  const nuclei = findNuclei(word);
  const [accented, ...otherAccented] = nuclei.filter((nucleus) => getAccentType(nucleus) !== null);
  const ultima = nuclei.at(-1);
  if (accented === undefined || ultima === undefined) return 'no accent';
  if (otherAccented.length > 0) return 'more than one accent';

  const isCircumflex = getAccentType(accented) === 'circumflex';
  if (isCircumflex && SHORT_VOWEL_PATTERN.test(accented.text)) return 'circumflex on a short vowel';

  const isUltimaShort =
    SHORT_VOWEL_PATTERN.test(ultima.text) || (hasFinalAiOrOi(word) && !isFinalDiphthongLong);
  const isUltimaLong = ultima.isLong && !isUltimaShort;
  if (accented === ultima) return null;
  if (accented === nuclei.at(-2)) {
    if (isCircumflex) return isUltimaLong ? 'circumflex before a long ultima' : null;
    return accented.isLong && isUltimaShort ? 'acute on a long penult before a short ultima' : null;
  }
  if (accented !== nuclei.at(-3)) return 'accent before the antepenult';
  if (isCircumflex) return 'circumflex on the antepenult';
  return isUltimaLong && !METATHESIS_END_PATTERN.test(word)
    ? 'accent on the antepenult before a long ultima'
    : null;
}
