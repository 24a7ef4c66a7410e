import type { LexiconEntry } from '@/content/types';

export interface AncientEntry extends LexiconEntry {
  /** Frequency in the wider corpus. It orders the lemmas that have the same Attic frequency. */
  tieBreakFrequency: number;
}
