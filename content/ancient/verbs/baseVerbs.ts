import { z } from 'zod';

import { readTable, readYaml } from '@/content/lexicon/readTable';
import { FEATURE_VALUES } from '@/lib/grammar/features';

import { PARTICIPLE_TYPES } from '../nominals/participles';
import { getLexiconPath } from '../paths';
import { removeLengthMarks } from '../phonology/spelling';
import type { BaseVerb, Verb } from './conjugate';
import { isPreverb } from './preverbs';
import { PART_NAMES, type PartName } from './principalParts';
import { deriveRegularParts } from './regularVerbs';
import { SYSTEM_CODES } from './systems';

/** The verbs whose principal parts are listed, by name. A digit tells homographs apart. */
type BaseVerbs = Map<string, BaseVerb>;

export const WORD_LIST = z.string().transform((cell) => cell.split(' ').filter(Boolean));

const PART_COLUMNS = Object.fromEntries(PART_NAMES.map((name) => [name, WORD_LIST]));
const PRINCIPAL_PARTS_ROW = z.object({
  base: z.string().min(1),
  ...(PART_COLUMNS as Record<PartName, typeof WORD_LIST>),
  citedVariants: WORD_LIST,
});

const PERSON_TABLE = z
  .partialRecord(
    z.enum(FEATURE_VALUES.number),
    z.partialRecord(z.enum(FEATURE_VALUES.person), z.string()),
  )
  .optional();

const PARTICIPLE = z
  .strictObject({ stem: z.string(), type: z.enum(PARTICIPLE_TYPES) })
  .transform(({ stem, type }) => ({ prefix: stem, type }));

const CONJUGATION = z.strictObject({
  indicative: PERSON_TABLE,
  past: PERSON_TABLE,
  subjunctive: PERSON_TABLE,
  optative: PERSON_TABLE,
  imperative: PERSON_TABLE,
  infinitive: z.string().optional(),
  participles: z.array(PARTICIPLE).optional(),
});

const IRREGULAR_FORMS_BY_BASE = z.record(
  z.string(),
  z.partialRecord(z.enum(SYSTEM_CODES), CONJUGATION),
);

export function readBaseVerbs(): BaseVerbs {
  const rows = readTable(getLexiconPath('verbPrincipalParts.tsv'), PRINCIPAL_PARTS_ROW);
  const irregularForms = readYaml(
    getLexiconPath('verbIrregularForms.yaml'),
    IRREGULAR_FORMS_BY_BASE,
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
  if (!preverbs.every(isPreverb)) {
    throw new Error(`unknown preverb in composition "${composition}"`);
  }
  const baseVerb = baseVerbs.get(removeLengthMarks(base)) ?? { parts: deriveRegularParts(base) };
  return { preverbs, ...baseVerb };
}
