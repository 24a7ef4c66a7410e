import { FEATURE_VALUES, type GrammaticalNumber, type Person } from '@/lib/grammar/features';

import { splitVariants, VARIANT_SEPARATOR } from '../nominals/caseTable';
import type { ParticipleType } from '../nominals/participles';

/**
 * The endings of one mood. The variants in a cell are separated by " / ", with the primary one
 * first. An ending that is written with an accent keeps it; any other form has recessive accent.
 */
type PersonTable = Partial<Record<GrammaticalNumber, Partial<Record<Person, string>>>>;

/** `past` is the augmented indicative: the imperfect, the aorist or the pluperfect. */
export const FINITE_TABLE_NAMES = [
  'indicative',
  'past',
  'subjunctive',
  'optative',
  'imperative',
] as const;
export type FiniteTableName = (typeof FINITE_TABLE_NAMES)[number];

interface Participle {
  /** The text between the tense stem and the suffix, such as the ο of λυόμενος. */
  prefix?: string;
  type: ParticipleType;
}

/** The endings of one voice of a tense system. */
export interface Conjugation extends Partial<Record<FiniteTableName, PersonTable>> {
  infinitive?: string;
  /** True if the infinitive is accented on the last syllable of its stem: παιδεῦσαι, λελύσθαι. */
  hasPenultInfinitive?: boolean;
  participles?: Participle[];
}

/** The conjugations that share a tense stem. The passive aorist has active endings. */
export interface VoicePair {
  active?: Conjugation;
  middle?: Conjugation;
}

/** Returns the replacement for `ending`, or null if the form is not in use. */
type EndingTransform = (ending: string, isOptative: boolean) => string | null;

function mapCell(cell: string, transform: EndingTransform, isOptative: boolean): string {
  const endings = splitVariants(cell).flatMap((ending) => transform(ending, isOptative) ?? []);
  return [...new Set(endings)].join(VARIANT_SEPARATOR);
}

function mapPersonTable(
  table: PersonTable,
  transform: EndingTransform,
  isOptative: boolean,
): PersonTable {
  const mappedTable: Required<PersonTable> = { singular: {}, plural: {} };
  for (const number of FEATURE_VALUES.number) {
    for (const person of FEATURE_VALUES.person) {
      const cell = table[number]?.[person];
      const mappedCell = cell && mapCell(cell, transform, isOptative);
      if (mappedCell) mappedTable[number][person] = mappedCell;
    }
  }
  return mappedTable;
}

/** Returns `conjugation` with `transform` applied to each finite ending and to the infinitive. */
export function mapEndings(conjugation: Conjugation, transform: EndingTransform): Conjugation {
  const mappedConjugation = { ...conjugation };
  for (const name of FINITE_TABLE_NAMES) {
    const table = conjugation[name];
    if (table) mappedConjugation[name] = mapPersonTable(table, transform, name === 'optative');
  }
  if (conjugation.infinitive) {
    mappedConjugation.infinitive = mapCell(conjugation.infinitive, transform, false);
  }
  return mappedConjugation;
}
