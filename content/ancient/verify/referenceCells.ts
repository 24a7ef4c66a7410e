import type { InflectedForm, LexiconEntry } from '@/content/types';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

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

/** Maps each headword and alternative headword to its entries, of which homographs have several. */
export function indexByHeadword(entries: LexiconEntry[]): Map<string, LexiconEntry[]> {
  const entriesByHeadword = new Map<string, LexiconEntry[]>();
  for (const entry of entries) {
    for (const headword of [entry.headword, ...entry.alternativeHeadwords]) {
      entriesByHeadword.set(headword, [...(entriesByHeadword.get(headword) ?? []), entry]);
    }
  }
  return entriesByHeadword;
}

/** Compares a reference cell with `forms`, the generated forms that fill the same cell. */
export function compareCell(cell: ReferenceCell, forms: InflectedForm[]): CellComparison {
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

/** Compares each reference cell whose headword is in `entries`, and skips the others. */
export function compareCells(entries: LexiconEntry[], cells: ReferenceCell[]): CellComparison[] {
  const entriesByHeadword = indexByHeadword(entries);
  const formsByHeadword = new Map<string, InflectedForm[] | undefined>();
  for (const headword of new Set(cells.map((cell) => cell.headword))) {
    const homographs = entriesByHeadword.get(headword);
    formsByHeadword.set(
      headword,
      homographs?.flatMap((entry) => entry.generateParadigm().forms),
    );
  }

  return cells.flatMap((cell) => {
    const cellForms = formsByHeadword.get(cell.headword)?.filter((form) => fillsCell(form, cell));
    return cellForms === undefined ? [] : compareCell(cell, cellForms);
  });
}
