import type { Sense } from '@/lib/lexicon/definitions';

import { measureGlossOverlap } from './glossOverlap';

/**
 * How an entry was found: under the lemma's headword, through a spelling rule or cross-reference
 * that denotes the same word, or through one that may lead to a different word.
 */
export type MatchKind = 'direct' | 'indirect' | 'tentative';

/** A dictionary entry that may define a lemma. */
export interface Candidate {
  senses: Sense[];
  matchKind: MatchKind;
  /** True if the entry's part of speech or gender differs from the lemma's. */
  hasGrammarConflict: boolean;
}

const SCORE_WEIGHTS = {
  glossInAnySense: 4,
  glossInFirstSense: 2,
  notDirect: -3,
  grammarConflict: -3,
  /** Breaks ties: the longer of two homograph entries is usually the more frequent word. */
  senseCountLogarithm: 0.5,
};

/** Returns the fraction of the significant words of `gloss` that occur in `senses`. */
export function measureSenseOverlap(gloss: string, senses: Pick<Sense, 'text'>[]): number {
  return measureGlossOverlap(gloss, senses.map((sense) => sense.text).join(' '));
}

function scoreCandidate(
  { senses, matchKind, hasGrammarConflict }: Candidate,
  gloss: string,
): number {
  return (
    SCORE_WEIGHTS.glossInAnySense * measureSenseOverlap(gloss, senses) +
    SCORE_WEIGHTS.glossInFirstSense * measureSenseOverlap(gloss, senses.slice(0, 1)) +
    SCORE_WEIGHTS.notDirect * Number(matchKind !== 'direct') +
    SCORE_WEIGHTS.grammarConflict * Number(hasGrammarConflict) +
    SCORE_WEIGHTS.senseCountLogarithm * Math.log(senses.length)
  );
}

/**
 * Returns the senses of the candidate that best matches `gloss`. A tentative candidate qualifies
 * only if it shares a word with `gloss`.
 */
export function selectCandidate(candidates: Candidate[], gloss: string): Sense[] {
  const qualifiedCandidates = candidates.filter(({ senses, matchKind }) =>
    matchKind === 'tentative' ? measureSenseOverlap(gloss, senses) > 0 : senses.length > 0,
  );
  if (qualifiedCandidates.length < 2) return qualifiedCandidates[0]?.senses ?? [];

  const [bestCandidate] = qualifiedCandidates
    .map((candidate) => ({ senses: candidate.senses, score: scoreCandidate(candidate, gloss) }))
    .sort((first, second) => second.score - first.score);
  return bestCandidate?.senses ?? [];
}
