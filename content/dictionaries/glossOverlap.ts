/** Words that occur in too many definitions to tell two homographs apart. */
const STOP_WORDS = new Set(
  'a an the to of be in on at for by with from up out off or and as it is one oneself s'.split(' '),
);

const SUFFIX_PATTERN = /(?<=[a-z]{3})(?:ing|ness|ily|ly|ies|ied|ed|es|e|s|y)$/;
const STEM_LENGTH = 6;

/** Rewrites the British -our as -or: "honour" becomes "honor". */
export function foldBritishSpelling(text: string): string {
  return text.replace(/(?<=[a-z]{2})our/, 'or');
}

/** Folds inflections and British spellings, so that "honoured" matches "honor". */
function getStem(word: string): string {
  return foldBritishSpelling(word).replace(SUFFIX_PATTERN, '').slice(0, STEM_LENGTH);
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** Returns the fraction, from 0 to 1, of the significant words of `gloss` that occur in `text`. */
export function measureGlossOverlap(gloss: string, text: string): number {
  const glossWords = splitWords(gloss);
  const contentWords = glossWords.filter((word) => !STOP_WORDS.has(word));
  const significantWords = contentWords.length > 0 ? contentWords : glossWords;
  // LSJ hyphenates compounds that are now one word, such as "to-day".
  const textWords = splitWords(text.includes('-') ? `${text} ${text.replaceAll('-', '')}` : text);
  const matchCount = significantWords
    .map(getStem)
    .filter((stem) =>
      textWords.some((word) => word[0] === stem[0] && getStem(word) === stem),
    ).length;
  return matchCount === 0 ? 0 : matchCount / significantWords.length;
}
