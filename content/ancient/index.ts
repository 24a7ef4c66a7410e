import type { LexiconEntry } from '@/content/types';

import { readAncientNominals } from './nominals';
import type { AncientEntry } from './types';
import { readAncientVerbs } from './verbs';

function compareByFrequency(first: AncientEntry, second: AncientEntry): number {
  return (
    second.frequencyPerMillion - first.frequencyPerMillion ||
    second.tieBreakFrequency - first.tieBreakFrequency ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the Attic lexicon in rank order. */
export function readAncientLexicon(): LexiconEntry[] {
  return [...readAncientNominals(), ...readAncientVerbs()]
    .sort(compareByFrequency)
    .map((entry, index) => ({
      ...entry,
      generateParadigm: () => entry.generateParadigm(index + 1),
    }));
}
