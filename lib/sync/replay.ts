import { readCard, readLogChecksum, saveCard } from '@/lib/cards/cardTable';
import { readReviewLogs } from '@/lib/cards/reviewLogTable';
import type { Database, Transaction } from '@/lib/database/database';
import { createNewCard, type Card } from '@/lib/scheduling/card';
import { gradeCard } from '@/lib/scheduling/scheduler';
import { readSettings } from '@/lib/settings/settingsTable';
import type { SqlReader } from '@/services/database';

import { computeLogChecksum } from './logChecksum';

/** Small enough that a grade never waits long for the database. */
const VERIFICATION_BATCH_SIZE = 50;

/**
 * Rebuilds a card from its surviving logs, and returns its new `updatedAt`. The result depends on
 * this device's time zone and retention, so it is a local write and the last writer wins.
 */
export async function replayCard(
  transaction: Transaction,
  formId: string,
  now: Date,
): Promise<number> {
  const { retention, weights } = await readSettings(transaction);
  const logs = await readReviewLogs(transaction, formId);
  let card = createNewCard(formId);
  for (const { grade, reviewedAt } of logs) {
    card = gradeCard(card, grade, { now: new Date(reviewedAt), retention, weights }).card;
  }
  return saveCard(transaction, card, computeLogChecksum(logs), now);
}

/** Call it whenever the logs of cards change. The next completed pull compares each with its logs. */
export function markCardsUnverified(
  transaction: Transaction,
  rows: { formId: string }[],
): Promise<void> {
  return transaction.runStatement(
    'INSERT OR IGNORE INTO unverified_cards (form_id) SELECT value FROM json_each(?)',
    [JSON.stringify(rows.map((row) => row.formId))],
  );
}

/**
 * Marks each pulled card that reflects fewer reviews than this device has logs. Marking any other
 * pulled card would let two devices with different logs replace each other's replay without end.
 */
export function markIncompleteCardsUnverified(
  transaction: Transaction,
  cards: Card[],
): Promise<void> {
  return transaction.runStatement(
    `INSERT OR IGNORE INTO unverified_cards (form_id)
     SELECT form_id FROM cards
     WHERE form_id IN (SELECT value FROM json_each(?))
       AND reps < (SELECT COUNT(*) FROM review_logs WHERE review_logs.form_id = cards.form_id)`,
    [JSON.stringify(cards.map((card) => card.formId))],
  );
}

/** Replays each unverified card that does not reflect exactly its surviving logs. */
export async function verifyCards(database: Database, now: Date): Promise<void> {
  while ((await readUnverifiedFormIds(database)).length > 0) {
    await database.runInTransaction(async (transaction) => {
      for (const formId of await readUnverifiedFormIds(transaction)) {
        if (!(await matchesLogs(transaction, formId))) await replayCard(transaction, formId, now);
        await transaction.runStatement('DELETE FROM unverified_cards WHERE form_id = ?', [formId]);
      }
    });
  }
}

async function readUnverifiedFormIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ form_id: string }>(
    'SELECT form_id FROM unverified_cards LIMIT ?',
    [VERIFICATION_BATCH_SIZE],
  );
  return rows.map((row) => row.form_id);
}

async function matchesLogs(reader: SqlReader, formId: string): Promise<boolean> {
  const logs = await readReviewLogs(reader, formId);
  const { reps } = await readCard(reader, formId);
  const logChecksum = await readLogChecksum(reader, formId);
  return reps === logs.length && logChecksum === computeLogChecksum(logs);
}
