import { getCommonCount, type CommonCounts } from '@/content/studyOrder/commonCount';
import { orderStudyForms } from '@/content/studyOrder/orderStudyForms';
import type { InflectedForm, Paradigm } from '@/content/types';
import type { PartOfSpeech } from '@/lib/grammar/categories';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { formatCitationSuffix } from './citation';
import { generateNominalForms } from './forms';
import type { IrregularCells, NominalRow } from './rows';

export type NominalPartOfSpeech = Exclude<PartOfSpeech, 'verb' | 'participle'>;

export interface NominalLemma {
  row: NominalRow;
  partOfSpeech: NominalPartOfSpeech;
  irregularCells: IrregularCells | undefined;
  /** The corpus share of each slot code among words of this kind. */
  slotShares: ReadonlyMap<string, number>;
}

const COMMON_COUNTS: Record<NominalPartOfSpeech, CommonCounts> = {
  noun: [7, 7, 4],
  adjective: [16, 8, 4],
  pronoun: [24, 16, 8],
  article: [24, 24, 24],
  other: [1, 1, 1],
};

/** Up to this rank, the comparative and superlative are learned with the adjective. */
const COMMON_DEGREE_MAX_RANK = 1000;

function isDegreeCitation({ features }: InflectedForm): boolean {
  return (
    features.degree !== undefined &&
    features.case === 'nominative' &&
    features.number === 'singular' &&
    features.gender === 'm'
  );
}

/** Selects the vocatives, and the plural of a mass noun that has a singular. */
function isRareNounForm({ features }: InflectedForm, { usage, lacks }: NominalRow): boolean {
  const hasRarePlural = usage === 'mass' && !lacks.includes('singular');
  return features.case === 'vocative' || (hasRarePlural && features.number === 'plural');
}

export function generateNominalParadigm(lemma: NominalLemma, rank: number): Paradigm {
  const { row, partOfSpeech, irregularCells, slotShares } = lemma;
  const forms = generateNominalForms(row, partOfSpeech, irregularCells);
  const citationForm = forms.find((form) => form.text === row.headword);
  if (citationForm === undefined) {
    throw new Error(
      `headword "${row.headword}" is not among its forms, which start with "${forms[0]?.text}"`,
    );
  }

  return {
    forms: orderStudyForms(forms, {
      headword: row.headword,
      getWeight: (form) => slotShares.get(getSlotCode(form.features)) ?? 0,
      commonCount: getCommonCount(COMMON_COUNTS[partOfSpeech], rank),
      citationFeatures: citationForm.features,
      isAlwaysCommon: (form) => rank <= COMMON_DEGREE_MAX_RANK && isDegreeCitation(form),
      isNeverCommon: (form) => partOfSpeech === 'noun' && isRareNounForm(form, row),
    }),
    citationSuffix: formatCitationSuffix(forms, citationForm, row.gender),
    principalParts: [],
  };
}
