import type { Sense } from '@/lib/lexicon/definitions';

import { measureSenseOverlap, selectCandidate, type Candidate } from '../selectCandidate';
import { applySpellingRules } from '../spellingRules';
import type { Dictionary, EntryReference, LemmaQuery } from '../types';
import { createCandidate, createNarrowestCandidate, createSubentryCandidate } from './candidates';
import { createEntryIndex, type EntryIndex, type RawEntry } from './entryIndex';
import { createOutline } from './outline';
import { parseEntry, type LsjEntry } from './parseEntry';
import { findCrossReferences } from './references';
import { readSenses } from './senses';
import { ADJECTIVE_RULES, createLooseKey, DIALECT_RULES, VERB_RULES } from './spellings';

function findSenses(entryIndex: EntryIndex, lemma: LemmaQuery): Sense[] {
  /** Returns a candidate for each of `rawEntries` and for each entry to which they refer. */
  function readCandidates(
    rawEntries: RawEntry[],
    readEntry: (entry: LsjEntry) => Candidate,
  ): Candidate[] {
    return [...new Set(rawEntries)].flatMap((rawEntry) => {
      const entry = parseEntry(rawEntry.xml);
      const referencedCandidates = findCrossReferences(entryIndex, rawEntry, entry).map(
        ({ target, isSynonym }) =>
          createNarrowestCandidate(
            parseEntry(target.xml),
            lemma,
            isSynonym ? 'indirect' : 'tentative',
          ),
      );
      return [readEntry(entry), ...referencedCandidates];
    });
  }

  const { headword, alternativeHeadwords, partOfSpeech, gloss } = lemma;
  const headwords = [headword, ...alternativeHeadwords];
  const spellings = [...headwords, ...applySpellingRules(headwords, DIALECT_RULES)];
  const ownEntries = spellings.flatMap(entryIndex.findByHeadword);
  const ownCandidates = readCandidates(ownEntries, (entry) =>
    createCandidate(entry, lemma, 'direct'),
  );
  const ownSenses = selectCandidate(ownCandidates, gloss);
  if (measureSenseOverlap(gloss, ownSenses) > 0) return ownSenses;

  const verbEntries =
    partOfSpeech === 'verb'
      ? applySpellingRules(spellings, VERB_RULES).flatMap(entryIndex.findByHeadword)
      : [];
  const adjectiveEntries = applySpellingRules(
    spellings.map(createLooseKey),
    ADJECTIVE_RULES,
  ).flatMap(entryIndex.findByLooseHeadword);
  const similarEntries = [
    ...spellings.flatMap(entryIndex.findByVariant),
    ...spellings.flatMap(entryIndex.findByLooseHeadword),
  ];
  const candidates = [
    ...ownCandidates,
    ...readCandidates(verbEntries, (entry) => createNarrowestCandidate(entry, lemma, 'indirect')),
    ...adjectiveEntries.map(({ xml }) =>
      createSubentryCandidate(parseEntry(xml), lemma, 'tentative'),
    ),
    ...similarEntries
      .filter((rawEntry) => !ownEntries.includes(rawEntry))
      .map(({ xml }) => createNarrowestCandidate(parseEntry(xml), lemma, 'tentative')),
  ];
  return selectCandidate(candidates, gloss);
}

function getSenses(entryIndex: EntryIndex, reference: EntryReference, lemma: LemmaQuery): Sense[] {
  const { headword, homograph, sectionPaths } = reference;
  const rawEntry = entryIndex.findByHeadword(headword)[homograph - 1];
  const senses = rawEntry ? readSenses(parseEntry(rawEntry.xml)) : [];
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
export function createLsjDictionary(xmlFiles: string[]): Dictionary {
  const entryIndex = createEntryIndex(xmlFiles);
  return {
    findSenses: (lemma) => findSenses(entryIndex, lemma),
    getSenses: (reference, lemma) => getSenses(entryIndex, reference, lemma),
  };
}
