import type { Gender } from '@/lib/grammar/features';

import { measureSenseOverlap, type Candidate, type MatchKind } from '../selectCandidate';
import type { LemmaQuery } from '../types';
import { ACTIVE_LABEL, ADVERB_LABEL, IMPERSONAL_LABEL, NOUN_LABEL } from './labels';
import { createOutline } from './outline';
import type { LsjEntry } from './parseEntry';
import { readOwnSenses, readSenses, type LabeledSense } from './senses';
import { createExactKey } from './spellings';

const ARTICLES: Record<Gender, string[]> = { m: ['ὁ', 'οἱ'], f: ['ἡ', 'αἱ'], n: ['τό', 'τά'] };
const ARTICLE_PATTERN = /(?<=^|[ ,])(?:ὁ|ἡ|τό|οἱ|αἱ|τά)(?= ?[,:;]| [a-z]|$)/g;

/** LSJ marks a noun by the article that follows its headword. */
function hasGrammarConflict({ preamble }: LsjEntry, { partOfSpeech, gender }: LemmaQuery): boolean {
  const articles: string[] = preamble.match(ARTICLE_PATTERN) ?? [];
  if (partOfSpeech !== 'noun') return partOfSpeech !== 'article' && articles.length > 0;
  return !articles.some((article) => gender === null || ARTICLES[gender].includes(article));
}

/** Tells whether a sense in another word's entry names `lemma` or has its voice or word class. */
function isSenseOfLemma(
  { labels, context }: LabeledSense,
  { headword, partOfSpeech }: LemmaQuery,
): boolean {
  if (context.split(' ').map(createExactKey).includes(createExactKey(headword))) return true;
  if (partOfSpeech === 'other') return labels.wordClass === ADVERB_LABEL;
  if (partOfSpeech === 'noun') return labels.wordClass === NOUN_LABEL;
  if (headword.endsWith('ει')) return labels.usage === IMPERSONAL_LABEL;
  return headword.endsWith('μαι') && (labels.voice ?? ACTIVE_LABEL) !== ACTIVE_LABEL;
}

/** Returns all of the entry that has the lemma's headword. */
export function createOwnCandidate(entry: LsjEntry, lemma: LemmaQuery): Candidate {
  const senses = createOutline(readOwnSenses(entry, lemma), lemma.partOfSpeech);
  return { senses, matchKind: 'direct', hasGrammarConflict: hasGrammarConflict(entry, lemma) };
}

/** Returns those of another word's `senses` that are about `lemma`, such as an adjective's adverb. */
export function createSubentryCandidate(
  senses: LabeledSense[],
  lemma: LemmaQuery,
  matchKind: MatchKind,
): Candidate {
  const lemmaSenses = senses.filter((sense) => isSenseOfLemma(sense, lemma));
  return {
    senses: createOutline(lemmaSenses, lemma.partOfSpeech),
    matchKind,
    hasGrammarConflict: false,
  };
}

/**
 * Returns the part of another word's entry that is about `lemma`. Returns all of it if no such part
 * is marked, or if the lemma's gloss is found only outside that part.
 */
export function createNarrowestCandidate(
  entry: LsjEntry,
  lemma: LemmaQuery,
  matchKind: MatchKind,
): Candidate {
  const senses = readSenses(entry, lemma);
  const wholeEntry = {
    senses: createOutline(senses, lemma.partOfSpeech),
    matchKind,
    hasGrammarConflict: hasGrammarConflict(entry, lemma),
  };
  const subentry = createSubentryCandidate(senses, lemma, matchKind);
  const isSameNoun = lemma.partOfSpeech === 'noun' && !wholeEntry.hasGrammarConflict;
  const missesGloss =
    measureSenseOverlap(lemma.gloss, subentry.senses) === 0 &&
    measureSenseOverlap(lemma.gloss, wholeEntry.senses) > 0;
  return subentry.senses.length === 0 || isSameNoun || missesGloss ? wholeEntry : subentry;
}
