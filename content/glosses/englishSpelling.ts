import { ENGLISH_EXCEPTIONS } from './englishExceptions';

const CLOSED_MONOSYLLABLE_PATTERN = /^(s?qu|[^aeiou])*[aeiou][^aeiouwxy]$/;
const CONSONANT_Y_PATTERN = /[^aeiou]y$/;
const ES_SUFFIX_PATTERN = /(s|sh|ch|x|z|[^aeiou]o)$/;

/** Appends an inflectional suffix by the regular spelling rules of English. */
export function appendSuffix(word: string, suffix: 's' | 'ed' | 'ing' | 'er' | 'est'): string {
  const withoutLastLetter = word.slice(0, -1);
  if (suffix === 's') {
    if (CONSONANT_Y_PATTERN.test(word)) return `${withoutLastLetter}ies`;
    return ES_SUFFIX_PATTERN.test(word) ? `${word}es` : `${word}s`;
  }
  if (CLOSED_MONOSYLLABLE_PATTERN.test(word) || ENGLISH_EXCEPTIONS.doublingVerbs.has(word)) {
    return word + word.slice(-1) + suffix;
  }
  if (suffix === 'ing') {
    if (word.endsWith('ie')) return `${word.slice(0, -2)}ying`;
    return (/[^eoy]e$/.test(word) ? withoutLastLetter : word) + suffix;
  }
  if (CONSONANT_Y_PATTERN.test(word)) return `${withoutLastLetter}i${suffix}`;
  return (word.endsWith('e') ? withoutLastLetter : word) + suffix;
}
