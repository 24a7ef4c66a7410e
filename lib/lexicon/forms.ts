import { queryJsonArray } from '@/lib/database/queryAggregate';
import { composeFormGloss, type GlossInflections } from '@/lib/glosses/composeFormGloss';
import type { Deck } from '@/lib/grammar/categories';
import { FEATURE_VALUES, type Features, type Gender } from '@/lib/grammar/features';
import { createFormId, getSlotCode, parseFormId, parseSlotCode } from '@/lib/grammar/slotCodes';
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
  const rows = await readSlotRows(reader, lemmaId, [slotCode]);
  const [form] = await convertRows(reader, lemmaId, rows);
  return form ?? null;
}

/** Returns true if the cell of `form` also has a second formation (ἔστην) or a weak form (μοι). */
export async function readHasVariant(reader: SqlReader, form: Form): Promise<boolean> {
  if (form.features.variant) return false;
  const slotCodes = FEATURE_VALUES.variant.map((variant) =>
    getSlotCode({ ...form.features, variant }),
  );
  return (await readSlotRows(reader, form.lemmaId, slotCodes)).length > 0;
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

function readSlotRows(reader: SqlReader, lemmaId: string, slotCodes: string[]): Promise<FormRow[]> {
  return queryJsonArray(
    reader,
    `${SELECT_FORMS} AND slot_key IN (SELECT slot_key FROM json_each(?) CROSS JOIN slots ON code = value)`,
    [lemmaId, JSON.stringify(slotCodes)],
  );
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
