import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

/** One word of a published inflection table. A perfective subjunctive is listed without να. */
export interface ReferenceForm {
  headword: string;
  partOfSpeech: PartOfSpeech;
  features: Features;
  word: string;
}

/** The words of one lemma by slot code. */
export type ReferenceTable = Map<string, string[]>;

/** Tables by `getTableKey`. Homographs of one part of speech share a table. */
export type Reference = Map<string, ReferenceTable>;

export function getTableKey(headword: string, partOfSpeech: PartOfSpeech): string {
  return `${headword} ${partOfSpeech}`;
}

export function indexReferenceForms(forms: ReferenceForm[]): Reference {
  const reference: Reference = new Map();
  for (const { headword, partOfSpeech, features, word } of forms) {
    const tableKey = getTableKey(headword, partOfSpeech);
    const table: ReferenceTable = reference.get(tableKey) ?? new Map();
    const slotCode = getSlotCode(features);
    table.set(slotCode, [...(table.get(slotCode) ?? []), word]);
    reference.set(tableKey, table);
  }
  return reference;
}
