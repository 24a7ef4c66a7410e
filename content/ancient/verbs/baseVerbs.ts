import { join } from 'node:path';

import { z } from 'zod';

import { readTable, readYaml } from '@/content/lexicon/readTable';
import { FEATURE_VALUES } from '@/lib/grammar/features';

import { PARTICIPLE_TYPES } from '../nominals/participles';
import { removeLengthMarks } from '../phonology/spelling';
import type { BaseVerb, Verb } from './conjugate';
import { isPreverb } from './preverbs';
import { PART_NAMES, type PartName } from './principalParts';
import { deriveRegularParts } from './regularVerbs';
import { SYSTEM_CODES } from './systems';

export const LEXICON_DIRECTORY = join(__dirname, '../../lexicon/ancient');

/** The verbs whose principal parts are listed, by name. A digit tells homographs apart. */
export type BaseVerbs = Map<string, BaseVerb>;

export const wordListSchema = z.string().transform((cell) => cell.split(' ').filter(Boolean));

const partColumns = Object.fromEntries(PART_NAMES.map((name) => [name, wordListSchema]));
const partsRowSchema = z.object({
  base: z.string().min(1),
  ...(partColumns as Record<PartName, typeof wordListSchema>),
  citedVariants: wordListSchema,
});

const personTableSchema = z
  .partialRecord(
    z.enum(FEATURE_VALUES.number),
    z.partialRecord(z.enum(FEATURE_VALUES.person), z.string()),
  )
  .optional();

const participleSchema = z
  .strictObject({ stem: z.string(), type: z.enum(PARTICIPLE_TYPES) })
  .transform(({ stem, type }) => ({ prefix: stem, type }));

const conjugationSchema = z.strictObject({
  indicative: personTableSchema,
  past: personTableSchema,
  subjunctive: personTableSchema,
  optative: personTableSchema,
  imperative: personTableSchema,
  infinitive: z.string().optional(),
  participles: z.array(participleSchema).optional(),
});

const irregularFormsSchema = z.record(
  z.string(),
  z.partialRecord(z.enum(SYSTEM_CODES), conjugationSchema),
);

export function readBaseVerbs(): BaseVerbs {
  const rows = readTable(join(LEXICON_DIRECTORY, 'verbPrincipalParts.tsv'), partsRowSchema);
  const irregularForms = readYaml(
    join(LEXICON_DIRECTORY, 'verbIrregularForms.yaml'),
    irregularFormsSchema,
  );
  return new Map(
    rows.map((row) => [
      row.base,
      { parts: row, citedVariants: row.citedVariants, irregularForms: irregularForms[row.base] },
    ]),
  );
}

/** Resolves a composition such as "συν-ἐκ-βάλλω". A base that is not in `baseVerbs` is regular. */
export function resolveVerb(composition: string, baseVerbs: BaseVerbs): Verb {
  const preverbs = composition.split('-');
  const base = preverbs.pop() ?? '';
  if (!preverbs.every(isPreverb))
    throw new Error(`unknown preverb in composition "${composition}"`);
  const baseVerb = baseVerbs.get(removeLengthMarks(base)) ?? { parts: deriveRegularParts(base) };
  return { preverbs, ...baseVerb };
}
