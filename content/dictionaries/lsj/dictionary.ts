import type { Sense } from '@/lib/lexicon/definitions';

import { measureSenseOverlap, selectCandidate, type Candidate } from '../selectCandidate';
import { applySpellingRules } from '../spellingRules';
import type { Dictionary, EntryReference, LemmaQuery } from '../types';
import {
  createNarrowestCandidate,
  createOwnCandidate,
  createSubentryCandidate,
} from './candidates';
import { createEntryIndex, type EntryIndex } from './entryIndex';
import { createOutline } from './outline';
import { parseEntry } from './parseEntry';
import { createReferencedCandidate, prependReferencedSense } from './referencedSenses';
import { findCrossReferences } from './references';
import { readOwnSenses, readSenses } from './senses';
import { ADJECTIVE_RULES, createLooseKey, DIALECT_RULES, VERB_RULES } from './spellings';

function listSpellings({ headword }: LemmaQuery): string[] {
  return [headword, ...applySpellingRules([headword], DIALECT_RULES)];
}

function findOwnCandidates(entryIndex: EntryIndex, lemma: LemmaQuery): Candidate[] {
  return listSpellings(lemma)
    .flatMap(entryIndex.findByHeadword)
    .flatMap((rawEntry) => {
      const entry = parseEntry(rawEntry.xmlBytes);
      const candidate = createOwnCandidate(entry, lemma);
      const references = findCrossReferences(entryIndex, rawEntry, entry);
      return [
        { ...candidate, senses: prependReferencedSense(candidate.senses, references, lemma) },
        ...references.map((reference) => createReferencedCandidate(reference, lemma)),
      ];
    });
}

/** Looks for a verb under its other voice or another tense stem. */
function findVerbCandidates(entryIndex: EntryIndex, lemma: LemmaQuery): Candidate[] {
  const headwords = [
    ...applySpellingRules(listSpellings(lemma), VERB_RULES),
    ...lemma.alternativeHeadwords,
  ];
  return [...new Set(headwords)].flatMap(entryIndex.findByHeadword).flatMap((rawEntry) => {
    const entry = parseEntry(rawEntry.xmlBytes);
    return [
      createNarrowestCandidate(entry, lemma, 'indirect'),
      ...findCrossReferences(entryIndex, rawEntry, entry).map((reference) =>
        createReferencedCandidate(reference, lemma),
      ),
    ];
  });
}

/** Looks for an adverb or a noun within the entry of its adjective. */
function findAdjectiveCandidates(entryIndex: EntryIndex, lemma: LemmaQuery): Candidate[] {
  return applySpellingRules(listSpellings(lemma).map(createLooseKey), ADJECTIVE_RULES)
    .flatMap(entryIndex.findByLooseHeadword)
    .map(({ xmlBytes }) =>
      createSubentryCandidate(readSenses(parseEntry(xmlBytes), lemma), lemma, 'tentative'),
    );
}

/** Looks in the entries that list the lemma as a variant, or that differ from it in accent. */
function findVariantCandidates(entryIndex: EntryIndex, lemma: LemmaQuery): Candidate[] {
  const spellings = listSpellings(lemma);
  // The alternative headword of an adverb may be its adjective, whose senses are not the adverb's.
  const alternativeHeadwords = lemma.partOfSpeech === 'other' ? [] : lemma.alternativeHeadwords;
  const rawEntries = new Set([
    ...spellings.flatMap(entryIndex.findByVariant),
    ...[...spellings, ...alternativeHeadwords].flatMap(entryIndex.findByLooseHeadword),
  ]);
  return [...rawEntries]
    .filter(({ headword }) => !spellings.includes(headword))
    .map(({ xmlBytes }) => createNarrowestCandidate(parseEntry(xmlBytes), lemma, 'tentative'))
    .filter(({ hasGrammarConflict }) => !hasGrammarConflict);
}

function findSenses(entryIndex: EntryIndex, lemma: LemmaQuery): Sense[] {
  const ownCandidates = findOwnCandidates(entryIndex, lemma);
  const ownSenses = selectCandidate(ownCandidates, lemma.gloss);
  if (measureSenseOverlap(lemma.gloss, ownSenses) > 0) return ownSenses;

  const findBaseCandidates =
    lemma.partOfSpeech === 'verb' ? findVerbCandidates : findAdjectiveCandidates;
  const candidates = [
    ...ownCandidates,
    ...findBaseCandidates(entryIndex, lemma),
    ...findVariantCandidates(entryIndex, lemma),
  ];
  return selectCandidate(candidates, lemma.gloss);
}

function getSenses(entryIndex: EntryIndex, reference: EntryReference, lemma: LemmaQuery): Sense[] {
  const { headword, homograph, sectionPaths } = reference;
  const rawEntry = entryIndex.findByHeadword(headword)[homograph - 1];
  const senses = rawEntry ? readOwnSenses(parseEntry(rawEntry.xmlBytes), lemma) : [];
  const selectedSenses = sectionPaths.flatMap((path) =>
    senses.filter(({ sectionPath }) => matchesPath(sectionPath, path)),
  );
  return createOutline(sectionPaths.length > 0 ? selectedSenses : senses, lemma.partOfSpeech);
}

/** "B.II" matches that section alone, and "B.II.*" also matches its subsections. */
function matchesPath(sectionPath: string, pathPattern: string): boolean {
  return pathPattern.endsWith('.*')
    ? `${sectionPath}.`.startsWith(pathPattern.slice(0, -1))
    : sectionPath === pathPattern;
}

/** `xmlFiles` are the TEI files of the dictionary, in alphabetical order. */
export function createLsjDictionary(xmlFiles: Buffer[]): Dictionary {
  const entryIndex = createEntryIndex(xmlFiles);
  return {
    findSenses: (lemma) => findSenses(entryIndex, lemma),
    getSenses: (reference, lemma) => getSenses(entryIndex, reference, lemma),
  };
}
