import type { Sense } from '@/lib/lexicon/definitions';

import { measureSenseOverlap, type Candidate } from '../selectCandidate';
import type { LemmaQuery } from '../types';
import { createNarrowestCandidate } from './candidates';
import { parseEntry } from './parseEntry';
import type { CrossReference } from './references';

/** The labels before a sense, and everything after its first group of translations. */
const SENSE_DETAIL_PATTERN = /^\(.*?\) |;.*/g;

function findGlossSense(senses: Sense[], { gloss }: LemmaQuery): Sense | undefined {
  return senses.find((sense) => measureSenseOverlap(gloss, [sense]) > 0);
}

/** Returns the senses of the target, or one such as "feminine of ἀστός “townsman, citizen”". */
export function createReferencedCandidate(
  { target, isSynonym, derivation }: CrossReference,
  lemma: LemmaQuery,
): Candidate {
  const matchKind = isSynonym ? 'indirect' : 'tentative';
  const { senses } = createNarrowestCandidate(parseEntry(target.xmlBytes), lemma, matchKind);
  // A synonym may have another gender, as δρεπάνη has for δρέπανον.
  const candidate: Candidate = { senses, matchKind, hasGrammarConflict: false };
  if (derivation === undefined || lemma.partOfSpeech !== 'noun') return candidate;

  const baseSense = findGlossSense(senses, lemma);
  if (baseSense === undefined) return candidate;
  const translation = baseSense.text.replace(SENSE_DETAIL_PATTERN, '');
  const text = `${derivation} ${target.headword} “${translation}”`;
  return { ...candidate, senses: [{ level: 1, text }] };
}

/**
 * Completes an entry that gives its first sense by reference, as in "= X. II. ‹marginal sense›",
 * with the sense of X that matches the gloss, or else with the first sense of X.
 */
export function prependReferencedSense(
  ownSenses: Sense[],
  references: CrossReference[],
  lemma: LemmaQuery,
): Sense[] {
  if (ownSenses.length === 0 || findGlossSense(ownSenses.slice(0, 1), lemma)) return ownSenses;

  const referencedSenses = references
    .filter(({ sharesFirstSense }) => sharesFirstSense || !findGlossSense(ownSenses, lemma))
    .flatMap((reference) => {
      const { senses } = createReferencedCandidate(reference, lemma);
      const fallbackSenses = reference.sharesFirstSense ? senses.slice(0, 1) : [];
      return findGlossSense(senses, lemma) ?? fallbackSenses;
    });
  const text = referencedSenses[0]?.text;
  if (text === undefined) return ownSenses;
  return [{ level: 1, text }, ...ownSenses.filter((sense) => sense.text !== text)];
}
