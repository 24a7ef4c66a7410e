import {
  ACUTE,
  BREVE,
  CIRCUMFLEX,
  DIAERESIS,
  GRAVE,
  IOTA_SUBSCRIPT,
  MACRON,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from './diacritics';

const DIPHTHONGS = ['αι', 'ει', 'οι', 'υι', 'αυ', 'ευ', 'ηυ', 'ου'];

/** "Or", "where?" and "how?" are the monosyllables that monotonic spelling accents. */
const ACCENTED_MONOSYLLABLES = ['ἤ', 'ἢ', 'ή', 'ποῦ', 'πού', 'πῶς', 'πώς'];

/** A comma between letters is part of the word, as in ό,τι. */
const WORD_PATTERN = /(?:[\p{L}\p{M}]|,(?=\p{L}))+/gu;
const VOWEL_PAIR_PATTERN = /(?<=([αεηιουω])(\p{M}*))([ιυ])(\p{M}*)/giu;
const NUCLEUS_PATTERN = new RegExp(`(?:${DIPHTHONGS.join('|')})(?!${DIAERESIS})|[αεηιουω]`, 'gi');
const POLYTONIC_ACCENT_PATTERN = new RegExp(`${GRAVE}|${CIRCUMFLEX}`, 'g');
const OMITTED_MARK_PATTERN = new RegExp(
  [SMOOTH_BREATHING, ROUGH_BREATHING, IOTA_SUBSCRIPT, MACRON, BREVE].join('|'),
  'g',
);

/**
 * Writes a diaeresis exactly where two separate vowels would otherwise read as a diphthong in
 * monotonic spelling: ἀίδιος becomes αΐδιος, and πρωΐ becomes πρωί.
 */
function normalizeDiaereses(decomposedWord: string): string {
  return decomposedWord.replace(
    VOWEL_PAIR_PATTERN,
    (_match, first: string, firstMarks: string, second: string, secondMarks: string) => {
      const isHiatus = firstMarks !== '' || secondMarks.includes(DIAERESIS);
      const looksLikeDiphthong =
        DIPHTHONGS.includes((first + second).toLowerCase()) && !firstMarks.includes(ACUTE);
      const diaeresis = isHiatus && looksLikeDiphthong ? DIAERESIS : '';
      return second + diaeresis + secondMarks.replace(DIAERESIS, '');
    },
  );
}

function convertWord(word: string): string {
  const withAcutes = word.normalize('NFD').replace(POLYTONIC_ACCENT_PATTERN, ACUTE);
  const accentedWord = normalizeDiaereses(withAcutes).replace(OMITTED_MARK_PATTERN, '');
  const isMonosyllable = accentedWord.match(NUCLEUS_PATTERN)?.length === 1;
  const losesAccent = isMonosyllable && !ACCENTED_MONOSYLLABLES.includes(word.toLowerCase());
  return (losesAccent ? accentedWord.replace(ACUTE, '') : accentedWord).normalize('NFC');
}

/** Returns `text` in standard monotonic spelling, in which a monosyllable has no accent. */
export function convertToMonotonic(text: string): string {
  return text.normalize('NFC').replace(WORD_PATTERN, convertWord);
}
