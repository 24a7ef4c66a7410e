import type { GlossInflections } from '@/lib/glosses/glossInflections';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';

import type { GlossColumns, LexiconEntry } from '../types';
import {
  findLabeledSense,
  getFirstSense,
  parseUsage,
  PLURAL_LABEL,
  VOCATIVE_LABEL,
} from './glossColumns';
import { deriveAdjectiveInflections, deriveNounInflections } from './nominalInflections';
import { derivePronounInflections, isDeterminer } from './pronounInflections';
import { deriveVerbInflections } from './verbInflections';

export function isFeatureless(features: Features): boolean {
  return FEATURE_NAMES.every((name) => features[name] === undefined);
}

/** Inflects an entry's English gloss. `cells` are the features of the entry's forms. */
export function deriveGlossInflections(
  entry: GlossColumns & Pick<LexiconEntry, 'headword' | 'partOfSpeech'>,
  cells: Features[],
): GlossInflections {
  const { headword, partOfSpeech, gloss } = entry;
  const flags = parseUsage(entry.usage);
  const sense = getFirstSense(gloss);

  if (cells.every(isFeatureless)) return { kind: 'uninflected', text: gloss };
  if (partOfSpeech === 'verb') return deriveVerbInflections(headword, entry, cells);
  if (partOfSpeech === 'noun') {
    const plural = findLabeledSense(gloss, PLURAL_LABEL);
    const vocative = findLabeledSense(gloss, VOCATIVE_LABEL);
    return {
      ...deriveNounInflections(sense, flags),
      ...(plural && { plural }),
      ...(vocative && { vocative }),
    };
  }
  if (partOfSpeech === 'pronoun' || partOfSpeech === 'article' || isDeterminer(sense)) {
    return derivePronounInflections(gloss);
  }
  return deriveAdjectiveInflections(
    sense,
    cells.some((cell) => cell.degree !== undefined),
  );
}
