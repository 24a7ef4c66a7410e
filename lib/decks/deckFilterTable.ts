import type { Database, Transaction } from '@/lib/database/database';
import { DECKS, type Deck, type Language } from '@/lib/grammar/categories';
import { enqueueRecord } from '@/lib/sync/outbox';
import { getNextUpdatedAt } from '@/lib/sync/timestamps';
import type { SqlReader } from '@/services/database';

import { createDefaultDeckFilter, deckFilterSchema, type DeckFilter } from './deckFilter';

/** Returns the key under which `filter` is synced, such as `ancient.verb`. */
export function getDeckFilterKey(filter: DeckFilter): string {
  return `${filter.language}.${filter.deck}`;
}

/** Returns the saved filter of a deck, or the default if it was never saved. */
export async function readDeckFilter(
  reader: SqlReader,
  language: Language,
  deck: Deck,
): Promise<DeckFilter> {
  return findFilter(await readSavedFilters(reader, language), language, deck);
}

/** Returns the filter of each deck, in `DECKS` order. */
export async function readDeckFilters(
  reader: SqlReader,
  language: Language,
): Promise<DeckFilter[]> {
  const savedFilters = await readSavedFilters(reader, language);
  return DECKS.map((deck) => findFilter(savedFilters, language, deck));
}

async function readSavedFilters(reader: SqlReader, language: Language): Promise<DeckFilter[]> {
  const rows = await reader.queryRows<{ value: string }>(
    'SELECT value FROM deck_filters WHERE language = ?',
    [language],
  );
  return rows.map((row) => JSON.parse(row.value) as DeckFilter);
}

function findFilter(savedFilters: DeckFilter[], language: Language, deck: Deck): DeckFilter {
  return (
    savedFilters.find((filter) => filter.deck === deck) ?? createDefaultDeckFilter(language, deck)
  );
}

/** Stores `filter` unchanged, without queueing it for sync. */
export function writeDeckFilter(
  transaction: Transaction,
  filter: DeckFilter,
  updatedAt: number,
): Promise<void> {
  return transaction.runStatement(
    'REPLACE INTO deck_filters (language, deck, value, updated_at) VALUES (?, ?, ?, ?)',
    [filter.language, filter.deck, JSON.stringify(filter), updatedAt],
  );
}

/** Rejects, and writes nothing, if `filter` is invalid. */
export function saveDeckFilter(database: Database, filter: DeckFilter, now: Date): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const [previous] = await transaction.queryRows<{ updated_at: number }>(
      'SELECT updated_at FROM deck_filters WHERE language = ? AND deck = ?',
      [filter.language, filter.deck],
    );
    const updatedAt = await getNextUpdatedAt(transaction, previous?.updated_at, now);
    await writeDeckFilter(transaction, deckFilterSchema.parse(filter), updatedAt);
    await enqueueRecord(transaction, 'deckFilter', getDeckFilterKey(filter));
  });
}
