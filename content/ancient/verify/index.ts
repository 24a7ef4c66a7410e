import type { LexiconEntry, VerificationResult } from '@/content/types';

import { measureCardCoverage } from './cardCoverage';
import { readAtticCorpus } from './corpus';
import { measureCorpusAgreement } from './corpusAgreement';
import { readGameCells } from './gameReference';
import { checkOrthography } from './orthography';
import { compareCells, summarizeComparisons } from './referenceCells';
import { readTextbookCells } from './textbookReference';
import { readUnimorphCells } from './unimorphReference';

const REFERENCES = [
  { name: 'textbook paradigms', readCells: readTextbookCells, minimumRate: 0.995 },
  { name: 'attic-greek-game', readCells: readGameCells, minimumRate: 0.99 },
  { name: 'UniMorph', readCells: readUnimorphCells, minimumRate: 0.98 },
];

const COVERAGE_CARD_COUNT = 2000;

/** Compares the generated forms of `entries`, which are in rank order, with the public references. */
export function verifyAncient(entries: LexiconEntry[]): VerificationResult[] {
  const corpus = readAtticCorpus();
  return [
    ...REFERENCES.flatMap(({ name, readCells, minimumRate }) =>
      summarizeComparisons(name, compareCells(entries, readCells()), minimumRate),
    ),
    ...measureCorpusAgreement(entries, corpus),
    checkOrthography(entries),
    measureCardCoverage(entries, corpus, COVERAGE_CARD_COUNT),
  ];
}
