import type { InflectedForm } from '@/content/types';
import type { PartOfSpeech } from '@/lib/grammar/categories';
import { FEATURE_VALUES } from '@/lib/grammar/features';

import { createForm } from '../phonology/spelling';
import { declineAdjective, declineDegree } from './adjectives';
import {
  listCaseForms,
  listGenderForms,
  mergeCaseTables,
  mergeGenderTables,
  overrideCells,
} from './caseTable';
import { declineNoun } from './nouns';
import type { IrregularCells, NominalRow } from './rows';
import type { NominalWord } from './types';

function getSpellings(row: NominalRow): string[] {
  return row.spellings.length > 0 ? row.spellings : [row.headword];
}

/** Returns the variant at `index` of a column, whose single value otherwise applies to all. */
function selectVariant(variants: string[], index: number): string {
  return variants[index] ?? variants[0] ?? '';
}

/** Returns the variants of the word in `row`, with the primary one first. */
function listWords(row: NominalRow): NominalWord[] {
  if (row.class.length === 0) return [];
  const spellings = getSpellings(row);
  return Array.from({ length: Math.max(spellings.length, row.class.length) }, (_, index) => ({
    inflectionClass: selectVariant(row.class, index),
    nominative: selectVariant(spellings, index),
    number: row.lacks.includes('singular') ? 'plural' : 'singular',
    stem: selectVariant(row.stem, index),
  }));
}

function listNounForms(row: NominalRow, irregularCells: IrregularCells): InflectedForm[] {
  const regularTable = mergeCaseTables(listWords(row).map(declineNoun));
  return listCaseForms(overrideCells(regularTable, irregularCells));
}

function listAdjectiveForms(row: NominalRow, irregularCells: IrregularCells): InflectedForm[] {
  const regularTables = mergeGenderTables(listWords(row).map(declineAdjective));
  const positiveForms = FEATURE_VALUES.gender.flatMap((gender) =>
    listCaseForms(overrideCells(regularTables[gender], irregularCells[gender]), { gender }),
  );
  const comparedForms = FEATURE_VALUES.degree.flatMap((degree) =>
    listGenderForms(mergeGenderTables(row[degree].map(declineDegree)), { degree }),
  );
  return [...positiveForms, ...comparedForms];
}

/** Returns the forms of a word that has no gender, such as ἐγώ. */
function listGenderlessForms(irregularCells: IrregularCells): InflectedForm[] {
  return [
    ...listCaseForms(irregularCells),
    ...listCaseForms(irregularCells.weak ?? {}, { variant: 'weak' }),
  ];
}

/** Returns the forms of a word other than a verb, in the order in which a grammar lists them. */
export function generateNominalForms(
  row: NominalRow,
  partOfSpeech: PartOfSpeech,
  irregularCells: IrregularCells = {},
): InflectedForm[] {
  const forms =
    partOfSpeech === 'noun'
      ? listNounForms(row, irregularCells)
      : [...listAdjectiveForms(row, irregularCells), ...listGenderlessForms(irregularCells)];
  if (forms.length === 0) return [createForm({}, getSpellings(row))];

  return forms.filter(
    ({ features }) => !row.lacks.some((value) => Object.values(features).includes(value)),
  );
}
