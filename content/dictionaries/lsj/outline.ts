import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Sense } from '@/lib/lexicon/definitions';

import { ACTIVE_LABEL, formatLabels, NOUN_LABEL, type Labels } from './labels';
import type { LabeledSense } from './senses';

const MAX_SUBSENSE_COUNT = 10;
const GRAMMATICAL_LABEL_NAMES = ['voice', 'wordClass', 'construction'] as const;

function omitLabels(labels: Labels, impliedLabels: Labels): Labels {
  const remainingLabels = { ...labels };
  for (const name of GRAMMATICAL_LABEL_NAMES) {
    if (labels[name] === impliedLabels[name]) remainingLabels[name] = undefined;
  }
  return remainingLabels;
}

/** Removes the labels that tell a reader of this lemma nothing. */
function removeRedundantLabels(senses: LabeledSense[], partOfSpeech: PartOfSpeech): LabeledSense[] {
  const hasOneWordClass = new Set(senses.map(({ labels }) => labels.wordClass)).size === 1;
  const isNominal = partOfSpeech === 'noun' || partOfSpeech === 'article';
  return senses.map((sense) => {
    const { voice, wordClass } = sense.labels;
    // With other words than verbs, "Act." and "Pass." describe a meaning, not a voice.
    const keepsVoice = partOfSpeech === 'verb' && voice !== ACTIVE_LABEL;
    const isImplied = isNominal
      ? wordClass === NOUN_LABEL
      : partOfSpeech === 'other' && hasOneWordClass;
    const labels = {
      ...sense.labels,
      voice: keepsVoice ? voice : undefined,
      wordClass: isImplied ? undefined : wordClass,
    };
    return { ...sense, labels };
  });
}

/** Returns a two-level outline, in which the first sense of each division is the main sense. */
export function createOutline(senses: LabeledSense[], partOfSpeech: PartOfSpeech): Sense[] {
  const outline: Sense[] = [];
  const seenTexts = new Set<string>();
  let mainSense: LabeledSense | undefined;
  let subsenseCount = 0;
  for (const sense of removeRedundantLabels(senses, partOfSpeech)) {
    const labeledText = formatLabels(sense.labels) + sense.text;
    if (seenTexts.has(labeledText)) continue;
    seenTexts.add(labeledText).add(sense.text);

    if (sense.divisionIndex !== mainSense?.divisionIndex) {
      mainSense = sense;
      subsenseCount = 0;
      outline.push({ level: 1, text: labeledText });
    } else if (subsenseCount < MAX_SUBSENSE_COUNT) {
      subsenseCount += 1;
      const labels = omitLabels(sense.labels, mainSense.labels);
      outline.push({ level: 2, text: formatLabels(labels) + sense.text });
    }
  }
  return outline;
}
