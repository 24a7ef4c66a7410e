import { formatLabels, inheritLabels, readLabels, type Labels } from './labels';
import type { LsjEntry, LsjSection } from './parseEntry';
import { getHeading, readTranslations, type Translation } from './translations';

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
  for (const { labels, idiom, phrases } of translations) {
    const newPhrases = [...new Set(phrases)].filter((phrase) => !seenPhrases.has(phrase));
    if (newPhrases.length === 0 || parts.join('; ').length >= TARGET_SENSE_LENGTH) continue;
    newPhrases.forEach((phrase) => seenPhrases.add(phrase));
    const { usage, subject, construction } = labels;
    const prefix = parts.length === 0 ? '' : formatLabels({ usage, subject, construction });
    parts.push(`${prefix}${idiom ? `${idiom}: ` : ''}${newPhrases.join(', ')}`);
  }
  return parts.join('; ');
}

/** Groups a section's translations by voice and word class. An idiom must open the section. */
function groupTranslations(markedText: string): { first: Translation; text: string }[] {
  const [opening = ''] = markedText.split('§', 1);
  const translations = readTranslations(markedText).filter(
    ({ idiom }) => idiom === undefined || opening.includes(idiom),
  );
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
  const isLettered = /^[A-H]$/.test(number);
  const labels = { voice, wordClass, construction: isLettered ? construction : undefined };
  return { depth, number, text, labels: inheritLabels(labels, inheritedLabels) };
}

/** Returns the senses of `entry`, each with the labels of the headings that enclose it. */
export function readSenses(entry: LsjEntry): LabeledSense[] {
  const senses: LabeledSense[] = [];
  let headings: Heading[] = [];
  let divisionIndex = 0;
  for (const section of [{ depth: 1, number: '', markedText: entry.preamble }, ...entry.sections]) {
    const parents = headings.filter((heading) => heading.depth < section.depth);
    const inheritedLabels = parents.at(-1)?.labels ?? {};
    const isNumbered = /\w/.test(section.number);
    headings = isNumbered ? [...parents, readSectionHeading(section, inheritedLabels)] : parents;
    if (section.depth <= MAIN_DIVISION_DEPTH) divisionIndex += 1;

    for (const [index, { first, text }] of groupTranslations(section.markedText).entries()) {
      // A section's own heading governs only its first sense: later ones change voice or class.
      const governingHeadings = index === 0 ? headings : parents;
      senses.push({
        sectionPath: headings.map(({ number }) => number).join('.') || OPENING_SECTION_PATH,
        divisionIndex,
        labels: inheritLabels(first.labels, governingHeadings.at(-1)?.labels ?? {}),
        context: [...governingHeadings.map((heading) => heading.text), first.introduction].join(
          ' ',
        ),
        text,
      });
    }
  }
  return senses;
}
