import { queryJsonArray } from '@/lib/database/queryAggregate';
import { composeFormGloss, type GlossInflections } from '@/lib/glosses/composeFormGloss';
import type { Deck } from '@/lib/grammar/categories';
import type { Features, Gender } from '@/lib/grammar/features';
import { createFormId, parseFormId, parseSlotCode } from '@/lib/grammar/slotCodes';
import type { SqlReader } from '@/services/database';

export interface Form {
  id: string;
  lemmaId: string;
  deck: Deck;
  /** Empty for an uninflected word. A noun's forms carry the noun's gender. */
  features: Features;
  text: string;
  alternatives: string[];
  /** Index in `text` at which the ending starts, or null if the form cannot be segmented. */
  endingIndex: number | null;
  isCommon: boolean;
  /** The lemma's English words, from which `getFormGloss` composes this form's gloss. */
  glossInflections: GlossInflections;
}

type FormRow = [
  studyOrder: number,
  slotCode: string,
  deck: Deck,
  gender: Gender | null,
  text: string,
  alternatives: string | null,
  endingIndex: number | null,
  isCommon: number,
];

const SELECT_FORMS = `
  SELECT json_group_array(json_array(
    study_order, code, deck, gender, text, alternatives, ending_index, is_common
  ))
  FROM forms JOIN slots USING (slot_key)
  WHERE lemma_key = (SELECT lemma_key FROM lemmas WHERE lemma_id = ?)`;

/** Returns every form of a lemma in new-card order, or none if `lemmaId` is unknown. */
export async function readLemmaForms(reader: SqlReader, lemmaId: string): Promise<Form[]> {
  const rows = await queryJsonArray<FormRow>(reader, SELECT_FORMS, [lemmaId]);
  rows.sort(([firstOrder], [secondOrder]) => firstOrder - secondOrder);
  return convertRows(reader, lemmaId, rows);
}

export async function readForm(reader: SqlReader, formId: string): Promise<Form | null> {
  const { lemmaId, slotCode } = parseFormId(formId);
  const rows = await queryJsonArray<FormRow>(
    reader,
    `${SELECT_FORMS} AND slot_key IN (SELECT slot_key FROM slots WHERE code = ?)`,
    [lemmaId, slotCode],
  );
  const [form] = await convertRows(reader, lemmaId, rows);
  return form ?? null;
}

/** Returns the English of one form, such as "they wrote". */
export function getFormGloss(form: Form): string {
  return composeFormGloss(form.glossInflections, form.features, parseFormId(form.id).language);
}

/** An uninflected word has no form to produce, so its card asks for the meaning. */
export function isUninflected(form: Form): boolean {
  return Object.keys(form.features).length === 0;
}

/** The code of a noun's slot omits its gender. */
export function getSlotFeatures(slotCode: string, gender: Gender | null): Features {
  const features = parseSlotCode(slotCode);
  return gender && !features.gender ? { ...features, gender } : features;
}

async function convertRows(reader: SqlReader, lemmaId: string, rows: FormRow[]): Promise<Form[]> {
  const [lemma] = await reader.queryRows<{ gloss_inflections: string }>(
    'SELECT gloss_inflections FROM lemmas WHERE lemma_id = ?',
    [lemmaId],
  );
  if (!lemma) return [];

  const glossInflections = JSON.parse(lemma.gloss_inflections) as GlossInflections;
  return rows.map(([, slotCode, deck, gender, text, alternatives, endingIndex, isCommon]) => ({
    id: createFormId(lemmaId, slotCode),
    lemmaId,
    deck,
    features: getSlotFeatures(slotCode, gender),
    text,
    alternatives: alternatives?.split('|') ?? [],
    endingIndex,
    isCommon: isCommon === 1,
    glossInflections,
  }));
}
