import { inheritLabels, NOUN_LABEL, readConstruction, readLabels, type Labels } from './labels';
import { cleanPhrase } from './phrases';

/** A run of synonymous translations, such as "bind, tie, fetter". */
export interface Translation {
  labels: Labels;
  /** The Greek idiom that is translated, if it is not the headword alone. */
  idiom?: string;
  phrases: string[];
}

const GREEK_LETTER_PATTERN = /\p{Script=Greek}/u;
const GREEK_RUN_PATTERN =
  /-?\p{Script=Greek}(?:[\p{Script=Greek}\p{M}’.,\- ]*[\p{Script=Greek}\p{M}’.])?/gu;
/** A synonym or an antonym, as in "= κλῆρος," or "opp. ψευδής,", which starts no example. */
const GREEK_REFERENCE_PATTERN =
  /(?:=|\b(?:opp\.|like|for|of|from|to)) ?\p{Script=Greek}[\p{Script=Greek}\p{M}, ]*[IVX\d. ]*(?=,|$)/gu;
/** The abbreviated headword and the pronouns that show a construction, as in "δ. τινά τινος". */
const CONSTRUCTION_PATTERN =
  /^(?:(?:\p{Script=Greek}{1,5}\.|τ[ιίὶ]|τιν(?:[αάὰιίὶ]|[οόὸ]ς))(?:,? |$))+$/u;
/** An article with the abbreviated headword, as in "τὸ δ.". */
const SUBSTANTIVE_PATTERN = /^(?:ὁ|ἡ|τὸ|οἱ|αἱ|τὰ) \p{Script=Greek}+\.$/u;
/** Two to four words, none of them abbreviated. */
const IDIOM_PATTERN = /^[\p{Script=Greek}’]+(?: [\p{Script=Greek}’]+){1,3}$/u;
/** Italics after these words are a cognate, an antonym or a rejected reading. */
const NON_TRANSLATION_PATTERN =
  /\b(?:(?:cf|Cf|opp|sc|Lat|Skt|Goth|Lith|OHG|OE|Germ|Engl|Ital|Fr|Hebr)\.|not|Verbs?(?: [a-z]+)+)[^,]*$|\bobsc\./;

/** Returns the phrases of `body` up to the first one that is not a translation. */
function readPhrases(body: string): string[] {
  const phrases: string[] = [];
  for (const markedPhrase of body.split(',')) {
    const phrase = cleanPhrase(markedPhrase);
    if (phrase === null) break;
    phrases.push(phrase);
    if (GREEK_LETTER_PATTERN.test(markedPhrase) || markedPhrase.includes('§')) break;
  }
  return phrases;
}

/** Returns the construction that directly follows the translations, as in "‹lack›, c. gen.". */
function readTrailingConstruction(body: string): string | undefined {
  const nextPhrase = body.split(',').find((phrase) => !phrase.includes('‹'));
  return nextPhrase?.startsWith(' c.') ? readConstruction(nextPhrase) : undefined;
}

/** Roman words that belong to the translation that they precede, as in "a kind of ‹cake›". */
const LEADING_WORDS_PATTERN =
  /(?:^|, |\. )((?:(?:a |the )?(?:kind|sort|species|name|part|one) of(?: an?| the)?|(?:an?|the|any)(?: [a-z’-]+){0,3}|to(?: be)?|be|one’s) )$/;

function readTranslation(clause: string): Translation | null {
  const italicIndex = clause.indexOf('‹');
  const introduction = clause.slice(0, italicIndex);
  if (italicIndex < 0 || NON_TRANSLATION_PATTERN.test(introduction)) return null;

  const leadingWords = LEADING_WORDS_PATTERN.exec(introduction)?.[1] ?? '';
  const body = leadingWords + clause.slice(italicIndex);
  const labels = readLabels(introduction.trim());
  labels.construction ??= readTrailingConstruction(body);
  const phrases = readPhrases(body);
  if (phrases.length === 0) return null;

  const unexplainedText = introduction.slice(0, italicIndex - leadingWords.length);
  if (isInsideSentence(unexplainedText)) return null;

  const greekRuns = introduction.replace(GREEK_REFERENCE_PATTERN, '').match(GREEK_RUN_PATTERN);
  const greekText = (greekRuns ?? []).join(', ');
  if (greekText === '' || CONSTRUCTION_PATTERN.test(greekText)) return { labels, phrases };
  if (SUBSTANTIVE_PATTERN.test(greekText)) {
    return { labels: { ...labels, wordClass: NOUN_LABEL }, phrases };
  }
  // Single words after a label are forms of the headword, as in "Adv. -λῶς ‹kindly›".
  const hasOnlySingleWords = !/[^,] /.test(greekText);
  if (hasOnlySingleWords && (labels.voice ?? labels.wordClass)) return { labels, phrases };
  const isWhollyItalic = /^‹[^›]*›(?: ?[,.]|$)/.test(body);
  if (IDIOM_PATTERN.test(greekText) && isWhollyItalic && !introduction.includes('§')) {
    return { labels, idiom: greekText, phrases };
  }
  return null;
}

/** Words that can stand directly before a translation without being part of it. */
const CONNECTIVE_PATTERN =
  /\b(?:also|hence|then|so|and|but|simply|generally|mostly|commonly|merely|later|sense|usually|rarely|only|always|perhaps|literally|either)$/i;

/** Tells whether the italics after `precedingText` continue a sentence in roman type. */
function isInsideSentence(precedingText: string): boolean {
  const text = precedingText.trim();
  return /[a-z‘-]$/i.test(text) && !CONNECTIVE_PATTERN.test(text);
}

function splitClauses(markedText: string): string[] {
  return markedText.split(/[;:]|\. (?=Adv\.)/).map((clause) => clause.trim());
}

/** Returns the labels with which `markedText` starts, before any translation or citation. */
export function readHeadingLabels(markedText: string): Labels {
  const [heading = ''] = markedText.split(/[‹§;:—]/, 1);
  return readLabels(heading.trim());
}

/** LSJ starts a new use within a section, such as another voice, with a dash. */
function readPassage(passage: string): Translation[] {
  const headingLabels = readHeadingLabels(passage);
  const translations: Translation[] = [];
  let continuesExample = false;
  for (const clause of splitClauses(passage)) {
    const translation: Translation | null = continuesExample ? null : readTranslation(clause);
    if (translation) {
      const { voice, wordClass } = headingLabels;
      const labels = inheritLabels(translation.labels, { voice, wordClass });
      translations.push({ ...translation, labels });
    }
    // The translation of an example runs on until its citation.
    const isExample: boolean = clause.includes('‹') && (!translation || !!translation.idiom);
    continuesExample = isExample && !clause.includes('§');
  }
  return translations;
}

/** Returns the translations of the headword in a section, without those of quoted examples. */
export function readTranslations(markedText: string): Translation[] {
  return markedText.split(/—|\. (?=Adv\.)/).flatMap((passage) => readPassage(passage.trim()));
}
