import { groupByKeys } from '@/content/groupByKeys';
import type { InflectedForm, LexiconEntry, VerificationResult } from '@/content/types';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { createForm, removeLengthMarks } from '../phonology/spelling';

/** One cell of a published paradigm. */
export interface ReferenceCell {
  headword: string;
  features: Features;
  /** The spellings that the reference gives, in NFC and without length marks. */
  spellings: string[];
}

export interface CellComparison {
  /** True if a generated spelling is among those of the reference. */
  isMatch: boolean;
  isPrimaryMatch: boolean;
  /** True if the lexicon has no form in this cell. */
  isMissing: boolean;
  description: string;
}

export function createReferenceCell(
  headword: string,
  features: Features,
  markedSpellings: string[],
): ReferenceCell {
  const { text, alternatives } = createForm(features, markedSpellings);
  return { headword: removeLengthMarks(headword), features, spellings: [text, ...alternatives] };
}

/** Compares a reference cell with `forms`, the generated forms that fill the same cell. */
function compareCell(cell: ReferenceCell, forms: InflectedForm[]): CellComparison {
  const spellings = forms.flatMap((form) => [form.text, ...form.alternatives]);
  const slot = `${cell.headword} ${getSlotCode(cell.features)}`;
  return {
    isMatch: spellings.some((spelling) => cell.spellings.includes(spelling)),
    isPrimaryMatch: forms.some((form) => cell.spellings.includes(form.text)),
    isMissing: forms.length === 0,
    description: `${slot}: expected ${cell.spellings.join('/')}, generated ${spellings.join('/') || 'nothing'}`,
  };
}

/** No reference labels variants, so that feature is ignored. */
function fillsCell(form: InflectedForm, cell: ReferenceCell): boolean {
  return FEATURE_NAMES.every(
    (name) => name === 'variant' || form.features[name] === cell.features[name],
  );
}

/** Tells the noun κύριος from the adjective: only a noun has a case without a gender. */
function hasPartOfSpeech({ partOfSpeech }: LexiconEntry, { features }: ReferenceCell): boolean {
  if (features.mood !== undefined) return partOfSpeech === 'verb';
  if (features.gender === undefined) return partOfSpeech === 'noun';
  return ['adjective', 'pronoun', 'article'].includes(partOfSpeech);
}

/** Compares each reference cell whose lemma is in `entries`, and skips the others. */
export function compareCells(entries: LexiconEntry[], cells: ReferenceCell[]): CellComparison[] {
  const entriesByHeadword = groupByKeys(entries, (entry) => [
    entry.headword,
    ...entry.alternativeHeadwords,
  ]);
  return [...groupByKeys(cells, (cell) => [cell.headword])].flatMap(([headword, headwordCells]) => {
    const homographs = (entriesByHeadword.get(headword) ?? [])
      .map((entry) => ({ entry, forms: entry.generateParadigm().forms }))
      // A search alias such as πλόος for πλοῦς names a paradigm that the lexicon does not have.
      .filter(
        ({ entry, forms }) =>
          entry.headword === headword || forms.some((form) => form.alternatives.includes(headword)),
      );
    return headwordCells.flatMap((cell) => {
      const lemmas = homographs.filter(({ entry }) => hasPartOfSpeech(entry, cell));
      const cellForms = lemmas.flatMap(({ forms }) =>
        forms.filter((form) => fillsCell(form, cell)),
      );
      return lemmas.length === 0 ? [] : compareCell(cell, cellForms);
    });
  });
}

/** Returns the agreement with a reference, then that of primary forms alone, then the cells in use. */
export function summarizeComparisons(
  referenceName: string,
  comparisons: CellComparison[],
  minimumRate: number,
): VerificationResult[] {
  const measureRate = (
    rateName: string,
    isMatch: (comparison: CellComparison) => boolean,
  ): VerificationResult => ({
    label: `Ancient, ${referenceName}: ${rateName}`,
    matchCount: comparisons.filter(isMatch).length,
    totalCount: comparisons.length,
    minimumRate: null,
    mismatches: comparisons
      .filter((comparison) => !isMatch(comparison))
      .map(({ description }) => description),
  });
  return [
    { ...measureRate('cells', ({ isMatch }) => isMatch), minimumRate },
    measureRate('primary forms', ({ isPrimaryMatch }) => isPrimaryMatch),
    measureRate('cells in use', ({ isMissing }) => !isMissing),
  ];
}
