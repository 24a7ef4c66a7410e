const ABBREVIATION_EXPANSIONS: Record<string, string> = {
  'esp.': 'especially',
  'freq.': 'often',
  'usu.': 'usually',
  'sts.': 'sometimes',
  'perh.': 'perhaps',
  'prob.': 'probably',
  'prop.': 'properly',
  'lit.': 'literally',
  'orig.': 'originally',
  'metaph.': 'figuratively',
  'i.e.': 'that is,',
};
const ABBREVIATION_PATTERN = /\b(?:i\. ?e|[a-z]+)\./g;

/** The start of whatever follows a translation: Greek, a citation, a number or a reference. */
const TRAILER_PATTERN =
  /-?\p{Script=Greek}|[§=\d([\])*]|\b[A-Za-z]+\.(?![^‹]*›| ?\.|$)|\b(?:etc|cf|al|abs|pl|c|v)\./u;
/** Roman words that are left dangling when the trailer is cut off. */
const DANGLING_WORDS_PATTERN =
  /(?:\s+(?:a|an|the|of|in|as|or|and|but|with|by|for|from|to|at|on|like|so|also|only|once|first|mostly|always|especially|often|usually|sometimes|probably|perhaps|properly|figuratively|that is,|used|found|joined|coupled))+\s*$/;
const ELLIPSIS_PATTERN = /\s*\.(?: ?\.)+/g;
/** LSJ renders some senses in Latin, which it sets in italics like its English. */
const LATIN_PATTERN = /\b(?:membrum|pudend(?:a|um)|muliebri[a-z]*|virile|sensu|pati|coire|inire)\b/;

function expandAbbreviations(text: string): string {
  return text.replace(
    ABBREVIATION_PATTERN,
    (abbreviation) => ABBREVIATION_EXPANSIONS[abbreviation.replace(' ', '')] ?? abbreviation,
  );
}

/**
 * Returns the plain text of one comma-separated phrase, with the roman words that complete its
 * italics ("‹hinder from› a thing"), or null if the phrase is not a translation.
 */
export function cleanPhrase(markedPhrase: string): string | null {
  const expandedPhrase = expandAbbreviations(markedPhrase.replace(ELLIPSIS_PATTERN, ' …')).trim();
  const trailerIndex = expandedPhrase.search(TRAILER_PATTERN);
  const phrase =
    trailerIndex < 0
      ? expandedPhrase
      : expandedPhrase.slice(0, trailerIndex).replace(DANGLING_WORDS_PATTERN, '');
  if (!/‹.*\p{L}/u.test(phrase) || LATIN_PATTERN.test(phrase)) return null;
  return phrase
    .replace(/[‹›]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.…]+|[\s.…]+$/g, '');
}
