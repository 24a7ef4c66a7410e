/** Each pattern matches the start of something that follows a translation and is not part of it. */
const TRAILER_PATTERNS = {
  /** A number in italics is part of the translation. */
  citation: /[§=([\])*<>]|\d(?![^‹]*›)/,
  abbreviation: /\b[A-Za-z-]+\.(?![^‹]*›|$)/,
  finalAbbreviation:
    /\b(?:[A-Z][a-z]*|etc|cf|al|abs|pl|sg|c|v|nom|gen|dat|acc|inf|part|neg|opp|sq|foreg|pers|poet|dub|ib|fem|masc|neut|infr|supr)\.$/,
  /** Roman text with no further italics. */
  commentary:
    /(?:(?<=[?!.]›)|\b(?:especially|often|usually|sometimes|mostly|hence|used|first in|only in|as in|but|whether)\b)[^‹›]*$/,
};

const GREEK_WORD_PATTERN = /-?\p{Script=Greek}[\p{Script=Greek}\p{M}]*/gu;
/** The indefinite pronouns with which LSJ shows a construction. */
const OBJECT_PRONOUN_PATTERN = /^τ[ιίὶ](?:ν.ς?)?$/;
/** English that needs another word: unclosed italics, or a final article or "of". */
const OPEN_ENGLISH_PATTERN = /(?:‹[^›]*[a-z]|\b(?:an?|the|of|for›|same›)›?) $/;
/** What follows a single Greek word, as opposed to the first word of an example. */
const ENGLISH_CONTINUATION_PATTERN = /^›?(?: ?§| ?$| [a-z‹])/;

/** Roman words that are left dangling when the trailer is cut off. */
const DANGLING_WORDS_PATTERN =
  /(?:\s+(?:an?|the|of|in|as|or|and|with|by|for|from|to|at|on|like|so|also|only|once|first|always|probably|perhaps|properly|figuratively|that is,|found|joined|coupled|called|is|which))+\s*$/;

/** Returns the index of the first Greek that does not complete the English, as in "of a φράτρα". */
function findGreekTrailer(phrase: string): number {
  const trailer = [...phrase.matchAll(GREEK_WORD_PATTERN)].find(
    ({ 0: word, index }) =>
      word.startsWith('-') ||
      OBJECT_PRONOUN_PATTERN.test(word) ||
      !OPEN_ENGLISH_PATTERN.test(phrase.slice(0, index)) ||
      !ENGLISH_CONTINUATION_PATTERN.test(phrase.slice(index + word.length)),
  );
  return trailer?.index ?? -1;
}

/** Returns the marked `phrase` without the example, citation or remark that follows it. */
export function removeTrailer(phrase: string): string {
  const trailerIndexes = [
    findGreekTrailer(phrase),
    ...Object.values(TRAILER_PATTERNS).map((pattern) => phrase.search(pattern)),
  ].filter((index) => index >= 0);
  if (trailerIndexes.length === 0) return phrase;
  return phrase.slice(0, Math.min(...trailerIndexes)).replace(DANGLING_WORDS_PATTERN, '');
}
