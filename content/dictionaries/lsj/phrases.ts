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
const ELLIPSIS_PATTERN = /\s*\.(?: ?\.)+/g;

/** Each pattern matches the start of something that follows a translation and is not part of it. */
const TRAILER_PATTERNS = {
  /** A Greek word is kept where it completes the English, as in "member of a φράτρα". */
  greek:
    /(?<![\p{Script=Greek}\p{M}])(?!(?<=\b(?:an?|the|of|for›)›? )\p{Script=Greek}{3,}(?: ?§| ?$| [a-z‹]))-?\p{Script=Greek}/u,
  citation: /[§=\d([\])*<>]/,
  abbreviation: /\b[A-Za-z-]+\.(?![^‹]*›|$)/,
  finalAbbreviation:
    /\b(?:[A-Z][a-z]*|etc|cf|al|abs|pl|sg|c|v|nom|gen|dat|acc|inf|part|neg|opp|sq|foreg|pers|poet|dub|ib|fem|masc|neut|infr|supr)\.$/,
  /** Roman text with no further italics. */
  commentary:
    /(?:(?<=[?!.]›)|\b(?:especially|often|usually|sometimes|mostly|hence|used|first in|only in|as in|but|whether)\b)[^‹›]*$/,
};

/** Roman words that are left dangling when the trailer is cut off. */
const DANGLING_WORDS_PATTERN =
  /(?:\s+(?:an?|the|of|in|as|or|and|with|by|for|from|to|at|on|like|so|also|only|once|first|always|probably|perhaps|properly|figuratively|that is,|found|joined|coupled|called|is|which))+\s*$/;
/** The roman words with which a translation may start. Any others make the phrase a remark. */
const OPENING_PATTERN =
  /^(?:(?:or|and|an?|the|any|to|be|that is,|especially|perhaps|probably|hence|generally|so|also|kind of|sort of) )*‘?‹/;
/** A verb that means nothing without the Greek word after it, as in "‹to be› ἄρχων". */
const INCOMPLETE_PHRASE_PATTERN =
  /^‹(?:to )?(?:be|become|make|act as|serve as|one who is)› (?!τι)\p{Script=Greek}/u;
/** LSJ renders some senses in Latin, which it sets in italics like its English. */
const LATIN_WORDS = new Set(
  `adsum auspicium cerniculum coire collatio delitesco exceptio habet indutus inire legatus librarius
  litterularum membrum milites muliebre muliebria ordinarius pathicus praetorius pudenda pudendum
  qualiter quis refellere responsum scalpsit scribere sensu sirimpio subula symphoniae titubo tumix
  venenum versum volumen votum vulgus`.split(/\s+/),
);

function expandAbbreviations(text: string): string {
  return text.replace(
    ABBREVIATION_PATTERN,
    (abbreviation) => ABBREVIATION_EXPANSIONS[abbreviation.replace(' ', '')] ?? abbreviation,
  );
}

function removeTrailer(phrase: string): string {
  const trailerIndexes = Object.values(TRAILER_PATTERNS)
    .map((pattern) => phrase.search(pattern))
    .filter((index) => index >= 0);
  if (trailerIndexes.length === 0) return phrase;
  return phrase.slice(0, Math.min(...trailerIndexes)).replace(DANGLING_WORDS_PATTERN, '');
}

function convertToPlainText(phrase: string): string {
  return phrase
    .replace(/[‹›]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[?!])|^[ .…-]+|[ .…]+$/g, '')
    .replace(/(?: (?:an?|the|or|and|that is,))+$/, '');
}

/**
 * Returns the comma-separated translations with which `markedText` starts, as plain text. Each
 * includes the roman words that complete its italics, as in "‹hinder from› a thing".
 */
export function readPhrases(markedText: string): string[] {
  const phrases: string[] = [];
  for (const markedPhrase of markedText.split(',')) {
    const fullPhrase = expandAbbreviations(markedPhrase.replace(ELLIPSIS_PATTERN, ' …')).trim();
    const phrase = removeTrailer(fullPhrase);
    const isRemark = phrases.length > 0 && !OPENING_PATTERN.test(phrase);
    const text = convertToPlainText(phrase);
    const isFragment = INCOMPLETE_PHRASE_PATTERN.test(fullPhrase);
    if (isRemark || isFragment || !/‹.*[A-Za-z]/.test(phrase)) break;
    if (!text.split(' ').some((word) => LATIN_WORDS.has(word))) phrases.push(text);
    if (phrase !== fullPhrase) break;
  }
  return phrases;
}
