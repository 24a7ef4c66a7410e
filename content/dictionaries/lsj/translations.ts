import { foldBritishSpelling } from '../glossOverlap';
import { inheritLabels, NOUN_LABEL, readConstruction, readLabels, type Labels } from './labels';
import { readPhrases } from './phrases';

/** A run of synonymous translations, such as "bind, tie, fetter". */
export interface Translation {
  labels: Labels;
  /** The roman and Greek text before the translations. */
  introduction: string;
  /** The Greek idiom that is translated, if it is not the headword alone. */
  idiom?: string;
  phrases: string[];
}

const GREEK_RUN_PATTERN =
  /-?\p{Script=Greek}(?:[\p{Script=Greek}\p{M}’.,\- ]*[\p{Script=Greek}\p{M}’.])?/gu;
/** A synonym or an antonym, as in "= κλῆρος," or "opp. ψευδής,", which starts no example. */
const GREEK_REFERENCE_PATTERN =
  /(?:=|\b(?:opp\.|like|for|of|from|to|than|with)) ?\p{Script=Greek}[\p{Script=Greek}\p{M}, ]*[IVX\d. ]*(?=,|$)/gu;
/** The abbreviated headword and the pronouns that show a construction, as in "δ. τινά τινος". */
const CONSTRUCTION_PATTERN =
  /^(?:(?:\p{Script=Greek}{1,5}\.|τ[ιίὶ]|τιν(?:[αάὰιίὶ]|[οόὸ]ς))(?:,? |$))+$/u;
/** An article with the abbreviated headword, as in "τὸ δ." or "ἡ -κή". */
const SUBSTANTIVE_PATTERN = /^(?:ὁ|ἡ|τὸ|οἱ|αἱ|τὰ) (?:\p{Script=Greek}+\.|-\p{Script=Greek}+)$/u;
/** A set phrase: an article or a preposition with one or two words, none abbreviated or a name. */
const IDIOM_PATTERN =
  /^(?:ὁ|ἡ|τὸ|οἱ|αἱ|τὰ|ἐν|ἐκ|ἐξ|εἰς|ἐς|πρὸς|ἀπὸ|ἐπὶ|διὰ|κατὰ|παρὰ|μετὰ|(?:ἀπ|ἀφ|ἐπ|ἐφ|δι|κατ|καθ|παρ)’)(?: \p{Ll}+){1,2}$/u;
/** Italics after these words are a cognate, an antonym, a rejected reading or a class of verbs. */
const NON_TRANSLATION_PATTERN =
  /\b(?:(?:cf|Cf|opp|sc|Lat|Skt|Goth|Lith|OHG|OE|Germ|Engl|Ital|Fr|Hebr)\.|not\b|Verbs?(?: [a-z]+)+)[^,]*$|\bobsc\./;
/** The rendering of an object alone, as in "τι ‹at› a thing". */
const OBJECT_PATTERN = /^(?:of|at|for|from|to|in|with|by|on|upon|against|about) (?:a |one\b|some)/;
/** Roman words that belong to the translation that they precede, as in "a kind of ‹x›". */
const LEADING_WORDS_PATTERN =
  /(?:^|, |\. )((?:(?:an? |the )?(?:kind|sort|species|name|part|one) of(?: an?| the)?|(?:an?|the|any)(?: [a-z’-]+){0,3}|to(?: be)?|be|one’s|[a-z]{2,}(?:al|ary|ic|ward)) )$/;
/** Words that can stand directly before a translation without being part of it. */
const CONNECTIVE_PATTERN =
  /\b(?:also|hence|then|so|and|but|simply|generally|mostly|commonly|merely|later|sense|usually|rarely|only|always|perhaps|literally|either)$/i;

/** Returns the construction that directly follows the translations, as in "‹lack›, c. gen.". */
function readTrailingConstruction(body: string): string | undefined {
  const nextPhrase = body.split(',').find((phrase) => !phrase.includes('‹'));
  return nextPhrase?.startsWith(' c.') ? readConstruction(nextPhrase) : undefined;
}

/** Tells whether the italics after `introduction` continue a sentence in roman type. */
function isInsideSentence(introduction: string): boolean {
  return /[a-z‘]-?$/i.test(introduction) && !CONNECTIVE_PATTERN.test(introduction);
}

/** Returns null if the Greek before `translation` is a quoted example, which it translates. */
function interpretGreek(translation: Translation, body: string): Translation | null {
  const { introduction, labels, phrases } = translation;
  const greekRuns = introduction.replace(GREEK_REFERENCE_PATTERN, '').match(GREEK_RUN_PATTERN);
  if (greekRuns === null) return translation;

  const greekText = greekRuns.join(', ');
  if (CONSTRUCTION_PATTERN.test(greekText)) {
    return OBJECT_PATTERN.test(phrases.join()) ? null : translation;
  }
  if (SUBSTANTIVE_PATTERN.test(greekText)) {
    return { ...translation, labels: { ...labels, wordClass: labels.wordClass ?? NOUN_LABEL } };
  }
  // Single words after a label are forms of the headword, as in "Adv. -λῶς ‹kindly›".
  const hasOnlySingleWords = !/[^,] /.test(greekText);
  if (hasOnlySingleWords && (labels.voice ?? labels.wordClass)) return translation;

  const isAdjacent = introduction.replace(/ ?,$/, '').endsWith(greekText);
  const isWhollyItalic = /^‹[^›]*›(?: ?[,.]|$)/.test(body);
  const isIdiom = IDIOM_PATTERN.test(greekText) && isAdjacent && isWhollyItalic;
  return isIdiom ? { ...translation, idiom: greekText } : null;
}

function readClause(clause: string): Translation | null {
  const italicIndex = clause.indexOf('‹');
  if (italicIndex < 0) return null;
  const leadingWords = LEADING_WORDS_PATTERN.exec(clause.slice(0, italicIndex))?.[1] ?? '';
  const bodyIndex = italicIndex - leadingWords.length;
  const introduction = clause.slice(0, bodyIndex).trim();
  if (NON_TRANSLATION_PATTERN.test(introduction) || isInsideSentence(introduction)) return null;

  const body = clause.slice(bodyIndex);
  const phrases = readPhrases(body);
  if (phrases.length === 0) return null;
  const construction = readTrailingConstruction(body);
  const labels = inheritLabels(readLabels(introduction), { construction });
  return interpretGreek({ labels, introduction, phrases }, body);
}

/** Folds "to honour" and "an arm-pit" into the spellings of a gloss: "honor", "armpit". */
function createGlossKey(text: string): string {
  return foldBritishSpelling(text.replace(/^(?:to|an?|the|one’s) |-(?=\w)/g, ''));
}

/** Returns the first italic phrase of `markedText` that equals `glossSense`. */
export function findItalicGloss(markedText: string, glossSense: string): string | undefined {
  const glossKey = createGlossKey(glossSense);
  return markedText.match(/(?<=‹)[^›]*/g)?.find((phrase) => createGlossKey(phrase) === glossKey);
}

/** Returns the start of `markedText`, before any translation or citation. */
export function getHeading(markedText: string): string {
  const [heading = ''] = markedText.split(/[‹§;:—]/, 1);
  return heading.trim();
}

function readPassage(passage: string): Translation[] {
  const { voice, wordClass } = readLabels(getHeading(passage));
  const translations: Translation[] = [];
  let continuesExample = false;
  // A semicolon between Greek and italics is a Greek question mark.
  for (const clause of passage.split(/:|;(?<!\p{Script=Greek}[ .]*;)|;(?! ?‹)/u)) {
    const translation: Translation | null = continuesExample ? null : readClause(clause.trim());
    if (translation) {
      const labels = inheritLabels(translation.labels, { voice, wordClass });
      translations.push({ ...translation, labels });
    }
    // The translation of an example runs on until its citation.
    const isExample: boolean =
      clause.includes('‹') && (translation === null || translation.idiom !== undefined);
    continuesExample = isExample && !clause.includes('§');
  }
  return translations;
}

/**
 * Returns the translations of the headword in a section, without those of quoted examples. Within
 * a section, a dash or "Adv." starts a passage on another voice or word class.
 */
export function readTranslations(markedText: string): Translation[] {
  return markedText
    .split(/—|[.§] (?=Adv\.)/)
    .filter((passage) => passage.includes('‹'))
    .flatMap((passage) => readPassage(passage.trim()));
}
