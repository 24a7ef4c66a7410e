import { saveReview } from '@/lib/cards/reviews';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { Database } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrateDatabase';
import { createDefaultDeckFilter } from '@/lib/decks/deckFilter';
import { saveDeckFilter } from '@/lib/decks/deckFilterTable';
import { DECKS } from '@/lib/grammar/categories';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { saveSetting } from '@/lib/settings/settingsTable';

import { createTestServices } from './createTestServices';

/** The default time of the tests: a Monday at noon, local time. */
export const NOON = new Date('2027-01-11T12:00');

/** Returns the services and database of a device with the sample content installed and `settings` saved. */
export async function createTestDevice(settings = {}) {
  const services = await createTestServices();
  const database = new Database(services.connection);
  await migrateDatabase(database);
  await prepareContent(database, services);
  for (const [name, value] of Object.entries(settings))
    await saveSetting(database, name, value, NOON);
  return { services, database };
}

/** Saves a flashcard review, as the review screen does. */
export function gradeForm({ database, services }, formId, grade, now = NOON) {
  return saveReview(
    database,
    { logId: services.createUuid(), formId, grade, typed: null },
    { ...DEFAULT_SETTINGS, now },
  );
}

export async function gradeForms(device, formIds, grade, now = NOON) {
  for (const formId of formIds) await gradeForm(device, formId, grade, now);
}

/** Returns a deck's default filter with `changes`, whose other properties are chip selections. */
export function createFilter(
  language,
  deck,
  { enabled = true, maxRank = 10_000, formScope = 'common', ...chips } = {},
) {
  const filter = createDefaultDeckFilter(language, deck);
  return {
    ...filter,
    enabled,
    maxRank,
    formScope,
    selectedValues: { ...filter.selectedValues, ...chips },
  };
}

export async function disableAllDecks({ database }, language) {
  for (const deck of DECKS)
    await saveDeckFilter(database, createFilter(language, deck, { enabled: false }), NOON);
}

export async function enableOnlyDeck(device, language, deck, changes = {}) {
  await disableAllDecks(device, language);
  await saveDeckFilter(device.database, createFilter(language, deck, changes), NOON);
}
