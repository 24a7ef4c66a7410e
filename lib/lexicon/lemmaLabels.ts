import { FEATURE_LABELS } from '@/lib/grammar/labels';

import type { Lemma } from './lemmas';

/** Returns "noun, masculine", "verb" or "uninflected word". */
export function describeWordClass({ partOfSpeech, gender }: Lemma): string {
  const wordClass = partOfSpeech === 'other' ? 'uninflected word' : partOfSpeech;
  return gender ? `${wordClass}, ${FEATURE_LABELS.gender[gender]}` : wordClass;
}
