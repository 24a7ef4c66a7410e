import type { LexiconEntry } from '../types';

export interface RankedLemma {
  lemmaKey: number;
  frequencyRank: number;
  entry: LexiconEntry;
}

/** Numbers the entries of the lexicons, each of which is one language in rank order. */
export function rankLemmas(lexicons: LexiconEntry[][]): RankedLemma[] {
  const locationsById = new Map<string, string>();
  for (const { id, location } of lexicons.flat()) {
    const firstLocation = locationsById.get(id);
    if (firstLocation) {
      throw new Error(`${location}: duplicate id "${id}", also at ${firstLocation}`);
    }
    locationsById.set(id, location);
  }
  return lexicons
    .flatMap((entries) => entries.map((entry, index) => ({ entry, frequencyRank: index + 1 })))
    .map((lemma, index) => ({ lemmaKey: index + 1, ...lemma }));
}
