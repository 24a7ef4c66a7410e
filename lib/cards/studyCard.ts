import { parseFormId } from '@/lib/grammar/slotCodes';
import { readForm, readHasVariant, type Form } from '@/lib/lexicon/forms';
import { readLemma, type Lemma } from '@/lib/lexicon/lemmas';
import type { Card } from '@/lib/scheduling/card';
import type { SqlReader } from '@/services/database';

import { readCard } from './cardTable';

/** A card together with the content that it displays. */
export interface StudyCard {
  card: Card;
  form: Form;
  lemma: Lemma;
  /** True if another form of the lemma differs only in its `variant`. */
  hasVariant: boolean;
}

export async function readStudyCard(reader: SqlReader, formId: string): Promise<StudyCard> {
  const form = await readForm(reader, formId);
  const lemma = await readLemma(reader, parseFormId(formId).lemmaId);
  if (!form || !lemma) throw new Error(`formId "${formId}" is not in the installed content`);
  return {
    card: await readCard(reader, formId),
    form,
    lemma,
    hasVariant: await readHasVariant(reader, form),
  };
}
