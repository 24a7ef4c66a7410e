/** The monosyllables whose accent distinguishes them from a homograph. */
const ACCENTED_MONOSYLLABLES = ['ή', 'πού', 'πώς'];

const ACCENTED_VOWEL = /[άέήίόύώΐΰ]/g;
const VOWEL_SOUND = /[αεου][ιί]|[αεηο][υύ]|[αεηιουωάέήίόύώϊϋΐΰ]/g;

/** An unstressed /i/ beside another vowel, which may or may not form a syllable. */
const POSSIBLE_GLIDE = /(?<![αεηιουωάέήίόύώ])(ει|οι|ι|υ)(?=[αεοωάέόώ])|(?<=[άό])[ιη]/g;

/** A diaeresis is needed only where its vowel would otherwise complete a digraph. */
const SUPERFLUOUS_DIAERESIS = /(?<![αεου])[ϊΐ]|(?<=ου)[ϊΐ]|(?<![αεηο])[ϋΰ]/;

function countVowelSounds(text: string): number {
  return text.match(VOWEL_SOUND)?.length ?? 0;
}

/**
 * Returns the rule of monotonic spelling that `word` breaks, or null. It reads only the letters, so
 * that it is independent of the engine, and therefore accepts either reading of a possible glide.
 */
export function findAccentViolation(word: string): string | null {
  if (SUPERFLUOUS_DIAERESIS.test(word)) return 'superfluous diaeresis';
  const accentCount = word.match(ACCENTED_VOWEL)?.length ?? 0;
  if (accentCount > 1) return 'more than one accent';

  const shortestReading = word.replace(POSSIBLE_GLIDE, '');
  if (accentCount === 0) {
    return countVowelSounds(shortestReading) > 1 ? 'polysyllable without an accent' : null;
  }
  if (countVowelSounds(word) === 1 && !ACCENTED_MONOSYLLABLES.includes(word)) {
    return 'accented monosyllable';
  }
  const [, textAfterAccent = ''] = shortestReading.split(ACCENTED_VOWEL);
  return countVowelSounds(textAfterAccent) > 2 ? 'accent before the antepenult' : null;
}
