import type { Sense } from '@/lib/lexicon/definitions';

import type { LexiconEntry } from '../types';

/** The facts about a lemma that select its dictionary entry. */
export type LemmaQuery = Pick<
  LexiconEntry,
  'headword' | 'alternativeHeadwords' | 'partOfSpeech' | 'gender' | 'gloss'
>;

/** Names an entry where the search would select a wrong one. */
export interface EntryReference {
  headword: string;
  /** From 1: the position among LSJ's homographs, or the number of Wiktionary's "Etymology". */
  homograph: number;
  /** LSJ only: the sections to show, in order, such as "B.II". Empty for the whole entry. */
  sectionPaths: string[];
}

export interface Dictionary {
  /** Returns the outline of the entry that best matches `lemma`, or no senses if none does. */
  findSenses: (lemma: LemmaQuery) => Sense[];
  getSenses: (reference: EntryReference, lemma: LemmaQuery) => Sense[];
}
