import { composeFormGloss, type GlossInflections } from '@/lib/glosses/composeFormGloss';
import type { Deck, Language } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';
import { createFormId, parseFormId } from '@/lib/grammar/slotCodes';
import type { SqlReader } from '@/services/database';

import { extractFeatures, FEATURE_COLUMNS, type FeatureColumns } from './slots';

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
  glossEn: string;
  isCommon: boolean;
}

interface FormRow extends FeatureColumns {
  code: string;
  deck: Deck;
  text: string;
  alternatives: string | null;
  ending_index: number | null;
  is_common: number;
}

/** Returns every form of a lemma in new-card order, or none if `lemmaId` is unknown. */
export function readLemmaForms(reader: SqlReader, lemmaId: string): Promise<Form[]> {
  return readForms(reader, lemmaId, null);
}

export async function readForm(reader: SqlReader, formId: string): Promise<Form | null> {
  const { lemmaId, slotCode } = parseFormId(formId);
  const [form] = await readForms(reader, lemmaId, slotCode);
  return form ?? null;
}

/** An uninflected word has no form to produce, so its card asks for the meaning. */
export function isUninflected(form: Form): boolean {
  return Object.keys(form.features).length === 0;
}

async function readForms(
  reader: SqlReader,
  lemmaId: string,
  slotCode: string | null,
): Promise<Form[]> {
  const [lemma] = await reader.queryRows<{
    lemma_key: number;
    language: Language;
    gloss_inflections: string;
  }>('SELECT lemma_key, language, gloss_inflections FROM lemmas WHERE lemma_id = ?', [lemmaId]);
  if (!lemma) return [];

  const rows = await reader.queryRows<FormRow>(
    `SELECT code, deck, text, alternatives, ending_index, is_common, ${FEATURE_COLUMNS}
     FROM forms CROSS JOIN slots USING (slot_key)
     WHERE lemma_key = $lemmaKey AND ($slotCode IS NULL OR code = $slotCode)
     ORDER BY study_order`,
    { $lemmaKey: lemma.lemma_key, $slotCode: slotCode },
  );
  const glossInflections = JSON.parse(lemma.gloss_inflections) as GlossInflections;
  return rows.map((row) => {
    const features = extractFeatures(row);
    return {
      id: createFormId(lemmaId, row.code),
      lemmaId,
      deck: row.deck,
      features,
      text: row.text,
      alternatives: row.alternatives?.split('|') ?? [],
      endingIndex: row.ending_index,
      glossEn: composeFormGloss(glossInflections, features, lemma.language),
      isCommon: row.is_common === 1,
    };
  });
}
