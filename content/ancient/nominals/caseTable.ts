import type { InflectedForm } from '@/content/types';
import { FEATURE_VALUES } from '@/lib/grammar/features';
import type { Case, Features, Gender, GrammaticalNumber } from '@/lib/grammar/features';

import { findAccent, placePersistentAccent, removeAccent } from '../phonology/accent';
import { createForm } from '../phonology/spelling';
import { countSyllables } from '../phonology/syllables';

/**
 * The endings or the marked spellings of one gender. The variants in a cell are separated by ", ",
 * with the primary one first. A cell that is not in use is absent.
 */
export type CaseTable = Record<GrammaticalNumber, Partial<Record<Case, string>>>;
export type GenderTables = Partial<Record<Gender, CaseTable>>;

export const VARIANT_SEPARATOR = ', ';

/** Returns a table with `transform` applied to each variant of each cell. */
export function mapCaseTable(
  table: CaseTable,
  transform: (variant: string, grammaticalCase: Case) => string,
): CaseTable {
  const mappedTable: CaseTable = { singular: {}, plural: {} };
  for (const number of FEATURE_VALUES.number) {
    for (const grammaticalCase of FEATURE_VALUES.case) {
      const cell = table[number][grammaticalCase];
      if (cell === undefined) continue;
      mappedTable[number][grammaticalCase] = cell
        .split(VARIANT_SEPARATOR)
        .map((variant) => transform(variant, grammaticalCase))
        .join(VARIANT_SEPARATOR);
    }
  }
  return mappedTable;
}

export function isGenitiveOrDative(grammaticalCase: Case): boolean {
  return grammaticalCase === 'genitive' || grammaticalCase === 'dative';
}

/**
 * Attaches `endings` to `stem`. An ending that is written with an accent keeps it. Otherwise the
 * accent persists on the syllable where `stem` has it, or falls on the ending if `stem` has none.
 * An accented long ultima takes the circumflex in the genitive and dative (Smyth 176).
 * A hyphen in `stem` starts the highlighted ending earlier.
 */
export function attachEndings(stem: string, endings: CaseTable): CaseTable {
  const prefix = removeAccent(stem.includes('-') ? stem : `${stem}-`);
  const accentIndex = findAccent(stem)?.syllableIndex ?? countSyllables(stem);
  return mapCaseTable(endings, (ending, grammaticalCase) => {
    const word = `${prefix}${ending}`;
    if (findAccent(ending) !== null) return word;
    const ultimaAccent = isGenitiveOrDative(grammaticalCase) ? 'circumflex' : 'acute';
    return placePersistentAccent(word, accentIndex, { ultimaAccent });
  });
}

/** Returns one form per cell of a table of marked spellings, each with `features` added. */
export function listCaseForms(table: CaseTable, features: Features = {}): InflectedForm[] {
  const forms: InflectedForm[] = [];
  for (const number of FEATURE_VALUES.number) {
    for (const grammaticalCase of FEATURE_VALUES.case) {
      const cell = table[number][grammaticalCase];
      if (cell === undefined) continue;
      const cellFeatures = { ...features, case: grammaticalCase, number };
      forms.push(createForm(cellFeatures, cell.split(VARIANT_SEPARATOR)));
    }
  }
  return forms;
}

export function listGenderForms(tables: GenderTables, features: Features = {}): InflectedForm[] {
  return FEATURE_VALUES.gender.flatMap((gender) => {
    const table = tables[gender];
    return table === undefined ? [] : listCaseForms(table, { ...features, gender });
  });
}
