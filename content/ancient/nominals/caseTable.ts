import type { InflectedForm } from '@/content/types';
import { FEATURE_VALUES } from '@/lib/grammar/features';
import type { Case, Features, Gender, GrammaticalNumber } from '@/lib/grammar/features';

import { createForm } from '../phonology/spelling';

/**
 * The endings or the marked spellings of one gender. The variants in a cell are separated by " / ",
 * with the primary one first. A cell that is not in use is absent.
 */
export type CaseTable = Record<GrammaticalNumber, Partial<Record<Case, string>>>;
export type GenderTables = Partial<Record<Gender, CaseTable>>;

export const VARIANT_SEPARATOR = ' / ';

export function splitVariants(cell: string | undefined): string[] {
  if (!cell) return [];
  return cell.includes(VARIANT_SEPARATOR) ? cell.split(VARIANT_SEPARATOR) : [cell];
}

/** Builds a table from the variants of each cell. A cell without variants is left out. */
export function createCaseTable(
  getVariants: (number: GrammaticalNumber, grammaticalCase: Case) => string[],
): CaseTable {
  const table: CaseTable = { singular: {}, plural: {} };
  for (const number of FEATURE_VALUES.number) {
    for (const grammaticalCase of FEATURE_VALUES.case) {
      const variants = getVariants(number, grammaticalCase);
      if (variants.length > 0) table[number][grammaticalCase] = variants.join(VARIANT_SEPARATOR);
    }
  }
  return table;
}

/** Returns a table whose cells have the variants of all `tables`, in that order. */
export function mergeCaseTables(tables: CaseTable[]): CaseTable {
  return createCaseTable((number, grammaticalCase) =>
    tables.flatMap((table) => splitVariants(table[number][grammaticalCase])),
  );
}

export function mergeGenderTables(paradigms: GenderTables[]): Required<GenderTables> {
  const mergeGender = (gender: Gender): CaseTable =>
    mergeCaseTables(paradigms.flatMap((tables) => tables[gender] ?? []));
  return { m: mergeGender('m'), f: mergeGender('f'), n: mergeGender('n') };
}

/** Returns a copy of `table` in which the cells of `overrides` replace the existing ones. */
export function overrideCells(table: CaseTable, overrides: Partial<CaseTable> = {}): CaseTable {
  return {
    singular: { ...table.singular, ...overrides.singular },
    plural: { ...table.plural, ...overrides.plural },
  };
}

/** Returns one form per cell of a table of marked spellings, each with `features` added. */
export function listCaseForms(table: Partial<CaseTable>, features: Features = {}): InflectedForm[] {
  const forms: InflectedForm[] = [];
  for (const number of FEATURE_VALUES.number) {
    for (const grammaticalCase of FEATURE_VALUES.case) {
      const spellings = splitVariants(table[number]?.[grammaticalCase]);
      if (spellings.length === 0) continue;
      // V8 builds the object several times faster with the spread last.
      forms.push(createForm({ case: grammaticalCase, number, ...features }, spellings));
    }
  }
  return forms;
}

export function listGenderForms(tables: GenderTables, features: Features = {}): InflectedForm[] {
  return FEATURE_VALUES.gender.flatMap((gender) =>
    listCaseForms(tables[gender] ?? {}, { gender, ...features }),
  );
}
