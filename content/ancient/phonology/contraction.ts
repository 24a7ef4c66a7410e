import { findAccent, placePersistentAccent, removeAccent } from './accent';
import { countSyllables } from './syllables';

/**
 * The contraction of a stem vowel (row) with the first vowel of an ending (column), after
 * Smyth 59. The column ει is the genuine diphthong: pass the infinitive ending -ειν as -εν.
 */
// prettier-ignore
const CONTRACTIONS: Record<string, Record<string, string>> = {
  α: { α: 'ᾱ', αι: 'αι', ε: 'ᾱ',  ει: 'ᾳ',  η: 'ᾱ', ῃ: 'ᾳ',  ο: 'ω',  οι: 'ῳ',  ου: 'ω',  ω: 'ω', ῳ: 'ῳ' },
  ε: { α: 'η', αι: 'ῃ',  ε: 'ει', ει: 'ει', η: 'η', ῃ: 'ῃ',  ο: 'ου', οι: 'οι', ου: 'ου', ω: 'ω', ῳ: 'ῳ' },
  ο: { α: 'ω', αι: 'αι', ε: 'ου', ει: 'οι', η: 'ω', ῃ: 'οι', ο: 'ου', οι: 'οι', ου: 'ου', ω: 'ω', ῳ: 'ῳ' },
  η: { α: 'η', αι: 'ῃ',  ε: 'η',  ει: 'ῃ',  η: 'η', ῃ: 'ῃ',  ο: 'ω',  οι: 'ῳ',  ου: 'ω',  ω: 'ω', ῳ: 'ῳ' },
  ω: { α: 'ω', αι: 'ῳ',  ε: 'ω',  ει: 'ῳ',  η: 'ω', ῃ: 'ῳ',  ο: 'ω',  οι: 'ῳ',  ου: 'ω',  ω: 'ω', ῳ: 'ῳ' },
};

const JUNCTION_PATTERN = /^(.*)([αεοηω])-(αι|ει|οι|ου|[αεηῃοωῳ])(.*)$/;

/**
 * Contracts the vowels on either side of the hyphen in an accented word: τῑμά-ομεν becomes
 * τῑμ-ῶμεν. The contracted vowel belongs to the ending. It takes the circumflex if the first vowel
 * had the accent, and keeps the accent of the second vowel (Smyth 171).
 */
export function contractVowels(word: string): string {
  const [, stem = '', firstVowel = '', secondVowel = '', remainder = ''] =
    JUNCTION_PATTERN.exec(removeAccent(word)) ?? [];
  const contractedVowel = CONTRACTIONS[firstVowel]?.[secondVowel];
  if (contractedVowel === undefined) {
    throw new Error(`word "${word}" has no pair of vowels that contract at its hyphen`);
  }

  const contractedWord = `${stem}-${contractedVowel}${remainder}`;
  const accent = findAccent(word);
  if (accent === null) return contractedWord;

  const firstVowelIndex = countSyllables(stem);
  return accent.syllableIndex <= firstVowelIndex
    ? placePersistentAccent(contractedWord, accent.syllableIndex, { ultimaAccent: 'circumflex' })
    : placePersistentAccent(contractedWord, accent.syllableIndex - 1, {
        ultimaAccent: accent.type,
      });
}
