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

/** Returns each spelling of `row` in each of its classes, with the primary one first. */
function listWords(row: NominalRow): NominalWord[] {
  const number = row.lacks.includes('singular') ? 'plural' : 'singular';
  return getSpellings(row).flatMap((nominative, index) =>
    row.class.map((inflectionClass) => ({
      inflectionClass,
      nominative,
      number,
      stem: row.stem[index] ?? '',
    })),
  );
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
