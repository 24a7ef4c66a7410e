import type { Sense } from '@/lib/lexicon/definitions';

import type { LexiconEntry } from '../types';

/** The facts about a lemma that select its dictionary entry. */
export type LemmaQuery = Pick<
  LexiconEntry,
  'headword' | 'alternativeHeadwords' | 'partOfSpeech' | 'gender' | 'gloss'
>;

export interface Dictionary {
  /**
   * Returns the outline of the entry for `lemma`, or no senses if there is none. `entryName`
   * replaces the search by headword.
   */
  findSenses: (lemma: LemmaQuery, entryName?: string) => Sense[];
}
