import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { getEtymologySegments, type Descendant } from './etymology';
import { readLemmaEntry, type LemmaEntry } from './lemmas';

/** The same word in the other language. */
export interface Counterpart extends Descendant {
  language: Language;
}

/**
 * Returns the Modern descendants of an Ancient lemma, or the ancestor of a Modern one: the source
 * word that lists it as a descendant.
 */
export async function readCounterparts(
  reader: SqlReader,
  { id, language, etymology }: LemmaEntry,
): Promise<Counterpart[]> {
  if (language === 'ancient') {
    return (etymology?.descendants ?? []).map((word) => ({ ...word, language: 'modern' }));
  }
  const links = getEtymologySegments(etymology).filter((segment) => segment.kind === 'link');
  for (const { lemmaId } of links) {
    const source = await readLemmaEntry(reader, lemmaId);
    if (source?.etymology?.descendants.some((descendant) => descendant.lemmaId === id)) {
      return [{ lemmaId, language: 'ancient', headword: source.headword, gloss: source.gloss }];
    }
  }
  return [];
}
