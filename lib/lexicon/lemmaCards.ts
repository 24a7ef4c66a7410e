import { CARD_COLUMNS } from '@/lib/cards/cardTable';
import { readIsSuspended } from '@/lib/cards/suspensions';
import type { Card, CardState } from '@/lib/scheduling/card';
import type { SqlReader } from '@/services/database';

export type LearningStage = 'new' | 'learning' | 'learned';

export const LEARNING_STAGES: Record<CardState, LearningStage> = {
  new: 'new',
  learning: 'learning',
  review: 'learned',
  relearning: 'learned',
};

export interface LemmaCards {
  isSuspended: boolean;
  /** A form that has never been graded may have no entry. */
  cardsByFormId: Record<string, Card>;
}

export async function readLemmaCards(reader: SqlReader, lemmaId: string): Promise<LemmaCards> {
  const cards = await reader.queryRows<Card>(
    `SELECT ${CARD_COLUMNS} FROM lemmas CROSS JOIN cards USING (lemma_key)
     WHERE lemmas.lemma_id = ?`,
    [lemmaId],
  );
  return {
    isSuspended: await readIsSuspended(reader, lemmaId),
    cardsByFormId: Object.fromEntries(cards.map((card) => [card.formId, card])),
  };
}

export type StageCounts = Record<LearningStage | 'total', number>;

export interface LemmaProgress {
  isSuspended: boolean;
  commonForms: StageCounts;
  allForms: StageCounts;
}

interface StateCountRow {
  state: CardState;
  isCommon: number;
  formCount: number;
}

export async function readLemmaProgress(
  reader: SqlReader,
  lemmaId: string,
): Promise<LemmaProgress> {
  const rows = await reader.queryRows<StateCountRow>(
    `SELECT coalesce(cards.state, 'new') AS state, forms.is_common AS isCommon, count(*) AS formCount
     FROM lemmas CROSS JOIN forms USING (lemma_key) LEFT JOIN cards USING (lemma_key, slot_key)
     WHERE lemmas.lemma_id = ? GROUP BY cards.state, forms.is_common`,
    [lemmaId],
  );
  return {
    isSuspended: await readIsSuspended(reader, lemmaId),
    commonForms: countStages(rows.filter((row) => row.isCommon)),
    allForms: countStages(rows),
  };
}

function countStages(rows: StateCountRow[]): StageCounts {
  const counts = { new: 0, learning: 0, learned: 0, total: 0 };
  for (const { state, formCount } of rows) {
    counts[LEARNING_STAGES[state]] += formCount;
    counts.total += formCount;
  }
  return counts;
}
