import type { ZodType } from 'zod';

import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Features, Gender } from '@/lib/grammar/features';

import { readTable, type LocatedRow } from '../../lexicon/readTable';
import type { Cell } from '../cells';
import {
  generateAdjectiveCells,
  generateNounCells,
  generateUninflectedCells,
  generateVerbCells,
} from './inflectRows';
import { getLexiconPath } from './paths';
import { ADJECTIVE_ROW, NOUN_ROW, UNINFLECTED_ROW, VERB_ROW, type UninflectedRow } from './rows';

/** The columns that only some tables have. */
interface OptionalColumns {
  gender: Gender[];
  otherGlosses: string;
  commonCells: Features[];
  rareCells: Features[];
  passivePercent: number | null;
}

export interface Lemma extends LocatedRow<UninflectedRow>, OptionalColumns {
  partOfSpeech: PartOfSpeech;
  /** Returns every cell, including those not in use. */
  generateCells: () => Cell[];
}

const DEFAULT_COLUMNS: OptionalColumns = {
  gender: [],
  otherGlosses: '',
  commonCells: [],
  rareCells: [],
  passivePercent: null,
};

function readLemmaTable<Row extends UninflectedRow>(
  fileName: string,
  partOfSpeech: PartOfSpeech,
  rowSchema: ZodType<Row>,
  generateRowCells: (row: Row) => Cell[],
): Lemma[] {
  return readTable(getLexiconPath(fileName), rowSchema).map((row) => ({
    ...DEFAULT_COLUMNS,
    ...row,
    partOfSpeech,
    generateCells: (): Cell[] => {
      try {
        return generateRowCells(row);
      } catch (error) {
        throw new Error(`${row.location}: ${(error as Error).message}`, { cause: error });
      }
    },
  }));
}

function compareByRank(first: Lemma, second: Lemma): number {
  return second.frequency - first.frequency || (first.id < second.id ? -1 : 1);
}

/** Returns the rows of all tables in rank order. */
export function readLemmas(): Lemma[] {
  return [
    ...readLemmaTable('verbs.tsv', 'verb', VERB_ROW, generateVerbCells),
    ...readLemmaTable('nouns.tsv', 'noun', NOUN_ROW, generateNounCells),
    ...readLemmaTable('adjectives.tsv', 'adjective', ADJECTIVE_ROW, generateAdjectiveCells),
    ...readLemmaTable('pronouns.tsv', 'pronoun', ADJECTIVE_ROW, generateAdjectiveCells),
    ...readLemmaTable('articles.tsv', 'article', ADJECTIVE_ROW, generateAdjectiveCells),
    ...readLemmaTable('other.tsv', 'other', UNINFLECTED_ROW, generateUninflectedCells),
  ].sort(compareByRank);
}
