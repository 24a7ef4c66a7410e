import { removeTrailer } from './trailers';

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

/** The section of another entry, as in "part covered by the θώραξ I". */
const SECTION_NUMBER_PATTERN = /(?<=\p{Script=Greek}) (?:[IV]+(?:\. ?\d)?|\d)(?=›|$)/gu;
/** A comma that is not a thousands separator. */
const PHRASE_SEPARATOR_PATTERN = /,(?!\d{3})/;

/** The roman words with which a translation may start. Any others make the phrase a remark. */
const OPENING_PATTERN =
  /^(?:(?:or|and|an?|the|any|to|be|that is,|especially|perhaps|probably|hence|generally|so|also|kind of|sort of) )*‘?‹/;
/** A verb that means nothing without the Greek word after it, as in "‹to be› ἄρχων". */
const INCOMPLETE_PHRASE_PATTERN =
  /^‹(?:to )?(?:be|become|make|act as|serve as|one who is)› (?!τι)\p{Script=Greek}/u;
/** Italics that need the Greek after them, as in "‹the conduct of a καλὸς κἀγαθός›". */
const GREEK_COMPLEMENT_PATTERN = /‹[^›]*\b(?:an?|the|of|as|be|one’s) (?!τι)\p{Script=Greek}/u;
const UNCLOSED_ITALICS_PATTERN = /‹[^›]*$/;
/** Italics in a sentence about the word, in a metrical scheme or in an abbreviated title. */
const DISCUSSION_PATTERN =
  /^the (?:sense|notion) |^‹?the ‹?\w+› often |›(?: of \w+)? was\b|⏑|^‹[A-Z]{2}/;
/** LSJ renders some senses in Latin, which it sets in italics like its English. */
const LATIN_WORDS = new Set(
  `adsum auspicium cerniculum coire collatio consilii defunctus delitesco equester erectio exceptio
  exonerare fascinum habet indutus inire lectio legatus librarius litterularum membrum milites
  militum muliebre muliebria ordinarius pathicus peregrinorum praeputii praetorius pudenda pudendum
  pueros qualiter quintana quis refellere responsum sacer scalpsit scribere sensu sirimpio
  stratioticum subula symphoniae titubo tumix venenum versum vitium volumen votum vulgus`.split(
    /\s+/,
  ),
);

function expandAbbreviations(text: string): string {
  return text.replace(
    ABBREVIATION_PATTERN,
    (abbreviation) => ABBREVIATION_EXPANSIONS[abbreviation.replace(' ', '')] ?? abbreviation,
  );
}

function convertToPlainText(phrase: string): string {
  return phrase
    .replace(/[‹›]/g, '')
    .replace(/\s+|(?<=…)(?=\w)/g, ' ')
    .replace(/ (?=[?!])|^[ .…-]+|[ .…]+$/g, '')
    .replace(/(?:(?<!…) (?:an?|the|or|and|that is,))+$/, '');
}

/**
 * Returns the comma-separated translations with which `markedText` starts, as plain text. Each
 * includes the roman words that complete its italics, as in "‹hinder from› a thing".
 */
export function readPhrases(markedText: string): string[] {
  const phrases: string[] = [];
  for (const markedPhrase of markedText.split(PHRASE_SEPARATOR_PATTERN)) {
    const fullPhrase = expandAbbreviations(markedPhrase.replace(ELLIPSIS_PATTERN, ' …'))
      .trim()
      .replace(SECTION_NUMBER_PATTERN, '');
    const phrase = removeTrailer(fullPhrase);
    const isRemark =
      DISCUSSION_PATTERN.test(phrase) || (phrases.length > 0 && !OPENING_PATTERN.test(phrase));
    const text = convertToPlainText(phrase);
    const isFragment = INCOMPLETE_PHRASE_PATTERN.test(fullPhrase);
    if (isRemark || isFragment || !/‹.*[A-Za-z]/.test(phrase)) break;
    const lacksComplement =
      UNCLOSED_ITALICS_PATTERN.test(phrase) && GREEK_COMPLEMENT_PATTERN.test(fullPhrase);
    const isLatin = text.split(' ').some((word) => LATIN_WORDS.has(word));
    if (!lacksComplement && !isLatin) phrases.push(text);
    if (phrase !== fullPhrase) break;
  }
  return phrases;
}
