import { removeGrammarLabels, splitSenses } from '../../glosses/glossColumns';
import { measureSenseOverlap } from '../selectCandidate';
import type { LemmaQuery } from '../types';
import { isExampleTranslation } from './examples';
import { formatLabels, inheritLabels, readLabels, type Labels } from './labels';
import { isLetteredSection, type LsjEntry, type LsjSection } from './parseEntry';
import { findItalicGloss, getHeading, readTranslations, type Translation } from './translations';

/** A sense before its labels are formatted. */
export interface LabeledSense {
  /** The numbers of the sense's section and of those that enclose it, such as "B.II.2". */
  sectionPath: string;
  /** Senses with the same index belong to one of LSJ's main divisions (A, B, I, II). */
  divisionIndex: number;
  labels: Labels;
  /** The text that introduces the sense and its enclosing sections, with the forms it is about. */
  context: string;
  text: string;
}

interface Heading {
  depth: number;
  number: string;
  text: string;
  /** The labels that apply to all subsections. */
  labels: Labels;
}

/** A section with its position in the entry. */
interface LocatedSection extends Pick<LabeledSense, 'sectionPath' | 'divisionIndex'> {
  markedText: string;
  /** The headings of the enclosing sections. */
  parents: Heading[];
  /** `parents`, followed by the section's own heading if it is numbered. */
  headings: Heading[];
}

const MAIN_DIVISION_DEPTH = 2;
/** The path of the text before the first numbered section. */
const OPENING_SECTION_PATH = '0';
/** Further translations are appended to a sense only while it is shorter than this. */
const TARGET_SENSE_LENGTH = 60;

function hasSameGrammar(first: Labels, second: Labels): boolean {
  return first.voice === second.voice && first.wordClass === second.wordClass;
}

/** Joins translations that share a voice and a word class, without repeating a phrase. */
function joinTranslations(translations: Translation[]): string {
  const seenPhrases = new Set<string>();
  const parts: string[] = [];
  let previousLabelText = '';
  for (const { labels, idiom, phrases } of translations) {
    const newPhrases = [...new Set(phrases)].filter((phrase) => !seenPhrases.has(phrase));
    if (newPhrases.length === 0 || parts.join('; ').length >= TARGET_SENSE_LENGTH) continue;
    newPhrases.forEach((phrase) => seenPhrases.add(phrase));
    const { usage, subject, construction } = labels;
    const labelText = formatLabels({ usage, subject, construction });
    const prefix = parts.length === 0 || labelText === previousLabelText ? '' : labelText;
    previousLabelText = labelText;
    parts.push(`${prefix}${idiom ? `${idiom}: ` : ''}${newPhrases.join(', ')}`);
  }
  return parts.join('; ');
}

/** Returns the translations of the headword in `section`. An idiom must open the section. */
function readHeadwordTranslations(
  { markedText, headings }: LocatedSection,
  { partOfSpeech }: LemmaQuery,
): Translation[] {
  const [opening = ''] = markedText.split('§', 1);
  const wordClass = headings.at(-1)?.labels.wordClass;
  return readTranslations(markedText)
    .filter(({ idiom }) => idiom === undefined || opening.includes(idiom))
    .filter((translation) => !isExampleTranslation(translation, partOfSpeech, wordClass));
}

/** Groups `translations` by voice and word class. */
function groupTranslations(translations: Translation[]): { first: Translation; text: string }[] {
  return translations.flatMap((translation) => {
    const group = translations.filter(({ labels }) => hasSameGrammar(labels, translation.labels));
    return group[0] === translation ? [{ first: translation, text: joinTranslations(group) }] : [];
  });
}

function readSectionHeading(
  { depth, number, markedText }: LsjSection,
  inheritedLabels: Labels,
): Heading {
  const text = getHeading(markedText);
  const { voice, wordClass, construction } = readLabels(text);
  // Only a lettered heading, such as "B. WITH DAT.", gives the construction of its subsections.
  const isLettered = isLetteredSection(number);
  const labels = { voice, wordClass, construction: isLettered ? construction : undefined };
  return { depth, number, text, labels: inheritLabels(labels, inheritedLabels) };
}

function locateSections(entry: LsjEntry): LocatedSection[] {
  const sections: LocatedSection[] = [];
  let headings: Heading[] = [];
  let divisionIndex = 0;
  for (const section of [{ depth: 1, number: '', markedText: entry.preamble }, ...entry.sections]) {
    const parents = headings.filter((heading) => heading.depth < section.depth);
    const inheritedLabels = parents.at(-1)?.labels ?? {};
    const isNumbered = /\w/.test(section.number);
    headings = isNumbered ? [...parents, readSectionHeading(section, inheritedLabels)] : parents;
    if (section.depth <= MAIN_DIVISION_DEPTH) divisionIndex += 1;
    const sectionPath = headings.map(({ number }) => number).join('.') || OPENING_SECTION_PATH;
    sections.push({
      sectionPath,
      divisionIndex,
      markedText: section.markedText,
      parents,
      headings,
    });
  }
  return sections;
}

function readSectionSenses(section: LocatedSection, lemma: LemmaQuery): LabeledSense[] {
  const { sectionPath, divisionIndex, parents, headings } = section;
  return groupTranslations(readHeadwordTranslations(section, lemma)).map(
    ({ first, text }, index) => {
      // A section's own heading governs only its first sense: later ones change voice or class.
      const governingHeadings = index === 0 ? headings : parents;
      const headingTexts = governingHeadings.map((heading) => heading.text);
      return {
        sectionPath,
        divisionIndex,
        labels: inheritLabels(first.labels, governingHeadings.at(-1)?.labels ?? {}),
        context: [...headingTexts, first.introduction].join(' '),
        text,
      };
    },
  );
}

/** Returns the senses of `entry`, each with the labels of the headings that enclose it. */
export function readSenses(entry: LsjEntry, lemma: LemmaQuery): LabeledSense[] {
  return locateSections(entry).flatMap((section) => readSectionSenses(section, lemma));
}

/**
 * Like `readSenses`, for the lemma's own entry. LSJ sometimes gives a common sense only within a
 * remark or an example. Such italics are added where they equal a sense of the lemma's gloss.
 */
export function readOwnSenses(entry: LsjEntry, lemma: LemmaQuery): LabeledSense[] {
  const sections = locateSections(entry).map((section) => ({
    senses: readSectionSenses(section, lemma),
    ...section,
  }));
  const listSenses = (): LabeledSense[] => sections.flatMap(({ senses }) => senses);
  for (const glossSense of splitSenses(removeGrammarLabels(lemma.gloss))) {
    if (measureSenseOverlap(glossSense, listSenses()) > 0) continue;
    for (const { sectionPath, divisionIndex, markedText, headings, senses } of sections) {
      const text = findItalicGloss(markedText, glossSense);
      if (text === undefined) continue;
      const labels = headings.at(-1)?.labels ?? {};
      // Index 1 is after the section's main sense and before those of other voices.
      senses.splice(1, 0, { sectionPath, divisionIndex, labels, context: '', text });
      break;
    }
  }
  return listSenses();
}
