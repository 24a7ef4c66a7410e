import type { Transaction } from '@/lib/database/database';
import { parseFormId } from '@/lib/grammar/slotCodes';
import { createNewCard, type Card } from '@/lib/scheduling/card';
import { EMPTY_LOG_CHECKSUM } from '@/lib/sync/logChecksum';
import { enqueueRecord } from '@/lib/sync/outbox';
import { getNextUpdatedAt } from '@/lib/sync/timestamps';
import type { SqlReader } from '@/services/database';

/** Selects a row of `cards` as a `Card`. */
export const CARD_COLUMNS = `
  cards.form_id AS formId, cards.state, cards.due, cards.stability, cards.difficulty, cards.reps,
  cards.lapses, cards.learning_steps AS learningSteps, cards.last_review AS lastReview,
  cards.updated_at AS updatedAt`;

/** The subquery yields nulls for a form that the content lacks, which archives the card. */
const LINK_CARDS_TO_CONTENT = `
  UPDATE cards SET (lemma_key, slot_key, deck, frequency_rank, is_common, share_basis_points) = (
    SELECT forms.lemma_key, forms.slot_key, slots.deck, lemmas.frequency_rank, forms.is_common,
      forms.share_basis_points
    FROM lemmas CROSS JOIN slots CROSS JOIN forms
    WHERE lemmas.lemma_id = cards.lemma_id AND slots.code = cards.slot_code
      AND forms.lemma_key = lemmas.lemma_key AND forms.slot_key = slots.slot_key
  )`;

/** Returns the stored card of `formId`, or a new card if it has no row. */
export async function readCard(reader: SqlReader, formId: string): Promise<Card> {
  const [card] = await reader.queryRows<Card>(
    `SELECT ${CARD_COLUMNS} FROM cards WHERE form_id = ?`,
    [formId],
  );
  return card ?? createNewCard(formId);
}

/** Returns the checksum of the review logs that the stored card of `formId` reflects. */
export async function readLogChecksum(reader: SqlReader, formId: string): Promise<number> {
  const [row] = await reader.queryRows<{ log_checksum: number }>(
    'SELECT log_checksum FROM cards WHERE form_id = ?',
    [formId],
  );
  return row?.log_checksum ?? EMPTY_LOG_CHECKSUM;
}

/** Stores `card` unchanged, without queueing it for sync. */
export async function writeCard(
  transaction: Transaction,
  card: Card,
  logChecksum = EMPTY_LOG_CHECKSUM,
): Promise<void> {
  const { language, lemmaId, slotCode } = parseFormId(card.formId);
  // REPLACE would delete the row without running the trigger that maintains lemma_totals.
  await transaction.runStatement('DELETE FROM cards WHERE form_id = ?', [card.formId]);
  await transaction.runStatement(
    `INSERT INTO cards (
       form_id, state, due, stability, difficulty, reps, lapses, learning_steps, last_review,
       updated_at, log_checksum, language, lemma_id, slot_code
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      card.formId,
      card.state,
      card.due,
      card.stability,
      card.difficulty,
      card.reps,
      card.lapses,
      card.learningSteps,
      card.lastReview,
      card.updatedAt,
      logChecksum,
      language,
      lemmaId,
      slotCode,
    ],
  );
  await transaction.runStatement(`${LINK_CARDS_TO_CONTENT} WHERE form_id = ?`, [card.formId]);
}

/** Stores `card` as a local write and queues it for sync. Returns the `updatedAt` that it received. */
export async function saveCard(
  transaction: Transaction,
  card: Card,
  logChecksum: number,
  now: Date,
): Promise<number> {
  const storedCard = await readCard(transaction, card.formId);
  const updatedAt = await getNextUpdatedAt(transaction, storedCard.updatedAt, now);
  await writeCard(transaction, { ...card, updatedAt }, logChecksum);
  await enqueueRecord(transaction, 'card', card.formId);
  return updatedAt;
}

/** Matches every card to the attached content by form id, archiving and restoring as needed. */
export function linkAllCardsToContent(transaction: Transaction): Promise<void> {
  return transaction.runStatement(LINK_CARDS_TO_CONTENT);
}
