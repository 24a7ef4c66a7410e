import type { GlossInflections } from '@/lib/glosses/glossInflections';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';

import type { GlossColumns, LexiconEntry } from '../types';
import { findPluralSense, getFirstSense, parseUsage } from './glossColumns';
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
    const plural = findPluralSense(gloss);
    return plural ? { kind: 'noun', singular: sense, plural } : deriveNounInflections(sense, flags);
  }
  if (partOfSpeech === 'pronoun' || partOfSpeech === 'article' || isDeterminer(sense)) {
    return derivePronounInflections(gloss);
  }
  return deriveAdjectiveInflections(
    sense,
    cells.some((cell) => cell.degree !== undefined),
  );
}
