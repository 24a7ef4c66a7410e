import type { LexiconEntry, Paradigm } from '@/content/types';

/** A lexicon entry before the verbs and the other words are merged into one ranking. */
export interface AncientEntry extends Omit<LexiconEntry, 'generateParadigm'> {
  /** Frequency in the wider corpus. It orders the lemmas that have the same Attic frequency. */
  tieBreakFrequency: number;
  /** `rank` starts at 1, and decides how many forms are common. */
  generateParadigm: (rank: number) => Paradigm;
}
