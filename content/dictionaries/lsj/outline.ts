import type { Sense } from '@/lib/lexicon/definitions';

import { readHeadingLabels, readTranslations, type Translation } from './clauses';
import { formatLabels, inheritLabels, type Labels } from './labels';
import type { LsjSection } from './parseEntry';

/** A sense before its labels are formatted. */
export interface LabeledSense {
  /** Senses with the same index belong to one of LSJ's main divisions (I, II, ...). */
  divisionIndex: number;
  labels: Labels;
  text: string;
}

const MAIN_DIVISION_DEPTH = 2;
/** Further translations are appended to a sense only while it is shorter than this. */
const TARGET_SENSE_LENGTH = 70;
const MAX_SUBSENSE_COUNT = 8;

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
    const prefix = parts.length === 0 ? '' : formatLabels({ ...labels, voice: '', wordClass: '' });
    parts.push(`${prefix}${idiom ? `${idiom}: ` : ''}${newPhrases.join(', ')}`);
  }
  return parts.join('; ');
}

/** Returns one sense for each voice and word class. An idiom is kept only if it opens the section. */
function readSectionSenses(markedText: string): Omit<LabeledSense, 'divisionIndex'>[] {
  const [opening = ''] = markedText.split('§', 1);
  const translations = readTranslations(markedText).filter(
    ({ idiom }) => idiom === undefined || opening.includes(idiom),
  );
  return translations.flatMap((translation) => {
    const group = translations.filter(({ labels }) => hasSameGrammar(labels, translation.labels));
    return group[0] === translation
      ? [{ labels: translation.labels, text: joinTranslations(group) }]
      : [];
  });
}

/** Returns the senses of `sections`, each with the labels of the headings that enclose it. */
export function readSenses(sections: LsjSection[]): LabeledSense[] {
  const senses: LabeledSense[] = [];
  let headings: { depth: number; labels: Labels }[] = [];
  let divisionIndex = 0;
  for (const { depth, number, markedText } of sections) {
    headings = headings.filter((heading) => heading.depth < depth);
    const inheritedLabels = headings.at(-1)?.labels ?? {};
    if (depth <= MAIN_DIVISION_DEPTH) divisionIndex += 1;

    for (const { labels, text } of readSectionSenses(markedText)) {
      senses.push({ divisionIndex, labels: inheritLabels(labels, inheritedLabels), text });
    }

    // Only a lettered heading, such as "B. WITH DAT.", gives the construction of its subsections.
    const { voice, wordClass, construction } = readHeadingLabels(markedText);
    const isLettered = /^[A-H]$/.test(number);
    const labels = { voice, wordClass, construction: isLettered ? construction : undefined };
    if (/\w/.test(number)) headings.push({ depth, labels: inheritLabels(labels, inheritedLabels) });
  }
  return senses;
}

/** Returns a two-level outline, in which the first sense of each division is the main sense. */
export function createOutline(senses: LabeledSense[]): Sense[] {
  const outline: Sense[] = [];
  const seenTexts = new Set<string>();
  let mainSense: LabeledSense | undefined;
  let subsenseCount = 0;
  for (const sense of senses) {
    const fullText = formatLabels(sense.labels) + sense.text;
    if (seenTexts.has(fullText)) continue;
    seenTexts.add(fullText).add(sense.text);

    if (sense.divisionIndex !== mainSense?.divisionIndex) {
      mainSense = sense;
      subsenseCount = 0;
      outline.push({ level: 1, text: fullText });
    } else if (subsenseCount < MAX_SUBSENSE_COUNT) {
      subsenseCount += 1;
      const labels = hasSameGrammar(sense.labels, mainSense.labels)
        ? { ...sense.labels, voice: undefined, wordClass: undefined }
        : sense.labels;
      outline.push({ level: 2, text: formatLabels(labels) + sense.text });
    }
  }
  return outline;
}
