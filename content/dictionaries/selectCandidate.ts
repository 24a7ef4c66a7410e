import type { Sense } from '@/lib/lexicon/definitions';

import { measureGlossOverlap } from './glossOverlap';

/** A dictionary entry that may define a lemma. */
export interface Candidate {
  senses: Sense[];
  /** True if the entry was found under a derived spelling or through a cross-reference. */
  isIndirect: boolean;
  /** True if the entry's part of speech or gender differs from the lemma's. */
  hasGrammarConflict: boolean;
}

const SCORE_WEIGHTS = {
  glossInAnySense: 4,
  glossInFirstSense: 2,
  indirect: -3,
  grammarConflict: -3,
  /** Breaks ties: the longer of two homograph entries is usually the more frequent word. */
  senseCountLogarithm: 0.5,
};

function scoreCandidate(candidate: Candidate, gloss: string): number {
  const { senses, isIndirect, hasGrammarConflict } = candidate;
  return (
    SCORE_WEIGHTS.glossInAnySense * measureSenseOverlap(gloss, senses) +
    SCORE_WEIGHTS.glossInFirstSense * measureSenseOverlap(gloss, senses.slice(0, 1)) +
    SCORE_WEIGHTS.indirect * Number(isIndirect) +
    SCORE_WEIGHTS.grammarConflict * Number(hasGrammarConflict) +
    SCORE_WEIGHTS.senseCountLogarithm * Math.log(senses.length)
  );
}

export function measureSenseOverlap(gloss: string, senses: Sense[]): number {
  return measureGlossOverlap(gloss, senses.map((sense) => sense.text).join(' '));
}

/**
 * Returns the senses of the candidate that best matches `gloss`. A candidate with a grammar
 * conflict qualifies only if it shares a word with `gloss`.
 */
export function selectCandidate(candidates: Candidate[], gloss: string): Sense[] {
  const [best] = candidates
    .filter(({ senses }) => senses.length > 0)
    .filter(
      ({ senses, hasGrammarConflict }) =>
        !hasGrammarConflict || measureSenseOverlap(gloss, senses) > 0,
    )
    .map((candidate) => ({ senses: candidate.senses, score: scoreCandidate(candidate, gloss) }))
    .sort((first, second) => second.score - first.score);
  return best?.senses ?? [];
}
