import { z } from 'zod';

import { COMMON_COLUMNS } from '@/content/lexicon/readTable';
import { FEATURE_VALUES } from '@/lib/grammar/features';

import { removeLengthMarks } from '../phonology/spelling';
import { splitVariants } from './caseTable';

const VARIANTS = z.string().default('').transform(splitVariants);

/** A row of any table but the verbs. A table omits the columns that its words do not need. */
export const NOMINAL_ROW = z
  .strictObject({
    ...COMMON_COLUMNS,
    tieBreakFrequency: COMMON_COLUMNS.frequency,
    /** The headword with vowel lengths, then its other standard spellings. Empty if it has neither. */
    spellings: VARIANTS,
    /** Headwords under which other dictionaries list the word. They are searchable, not declined. */
    aliases: VARIANTS,
    gender: VARIANTS.pipe(z.array(z.enum(FEATURE_VALUES.gender))),
    /** Model words. Empty for an uninflected word, and for one that the YAML file spells out. */
    class: VARIANTS,
    /** For a consonant stem, one accented stem per spelling. */
    stem: VARIANTS,
    /** The cells that are not in use. */
    lacks: VARIANTS.pipe(
      z.array(z.enum([...FEATURE_VALUES.number, ...FEATURE_VALUES.case, ...FEATURE_VALUES.gender])),
    ),
    comparative: VARIANTS,
    superlative: VARIANTS,
  })
  .refine(
    ({ spellings: [spelling], headword }) =>
      spelling === undefined || removeLengthMarks(spelling) === headword,
    {
      path: ['spellings'],
      error: 'expected the headword, with its length marks, as the first spelling',
    },
  );
export type NominalRow = z.infer<typeof NOMINAL_ROW>;

export const NOUN_ROW = NOMINAL_ROW.refine(({ gender }) => gender.length > 0, {
  path: ['gender'],
  error: 'expected at least one gender for a noun',
});

const SPELLING = z.string().regex(/^[\p{Script=Greek}\p{M}()/ -]+$/u, 'expected Greek spellings');

/** Cells by case name, or a list in the order of `FEATURE_VALUES.case`. */
const CASE_CELLS = z.preprocess(
  (cells) =>
    Array.isArray(cells)
      ? Object.fromEntries(cells.map((cell, index) => [FEATURE_VALUES.case[index], cell]))
      : cells,
  z.partialRecord(z.enum(FEATURE_VALUES.case), SPELLING),
);
const CASE_TABLE = z.strictObject({ singular: CASE_CELLS, plural: CASE_CELLS }).partial();

/** The cells of one word that replace those of its class. */
const IRREGULAR_CELLS = CASE_TABLE.extend({
  m: CASE_TABLE,
  f: CASE_TABLE,
  n: CASE_TABLE,
  weak: CASE_TABLE,
}).partial();
export type IrregularCells = z.infer<typeof IRREGULAR_CELLS>;

export const IRREGULAR_CELLS_BY_HEADWORD = z.record(z.string(), IRREGULAR_CELLS);
