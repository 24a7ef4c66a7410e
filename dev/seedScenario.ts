import { subDays } from 'date-fns/subDays';

import { saveReview } from '@/lib/cards/reviews';
import { prepareContent } from '@/lib/contentInstall/prepareContent';
import { Database } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrateDatabase';
import { createDefaultDeckFilter } from '@/lib/decks/deckFilter';
import { saveDeckFilter } from '@/lib/decks/deckFilterTable';
import { DECKS } from '@/lib/grammar/categories';
import { Grade } from '@/lib/scheduling/card';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { saveSetting } from '@/lib/settings/settingsTable';
import type { Services } from '@/services/services';

import type { Scenario } from './scenario';
import { seedHistory } from './seedHistory';

const HISTORY_SIZES = {
  day: { dayCount: 1, cardCount: 40, logsPerCard: 2 },
  month: { dayCount: 30, cardCount: 900, logsPerCard: 4 },
  years: { dayCount: 1095, cardCount: 8000, logsPerCard: 7 },
  benchmark: { dayCount: 500, cardCount: 10_000, logsPerCard: 10 },
};

/** Installs the content and writes the settings, filters and progress that `scenario` names. */
export async function seedScenario(services: Services, scenario: Scenario): Promise<void> {
  const database = new Database(services.connection);
  const now = services.getNow();
  await migrateDatabase(database);
  await prepareContent(database, services);

  for (const name of ['activeLang', 'mode', 'strictness', 'newPerDay'] as const) {
    const value = scenario[name];
    if (value !== undefined) await saveSetting(database, name, value, now);
  }

  for (const deck of scenario.decks === 'off' ? DECKS : []) {
    const filter = createDefaultDeckFilter(
      scenario.activeLang ?? DEFAULT_SETTINGS.activeLang,
      deck,
    );
    await saveDeckFilter(database, { ...filter, enabled: false }, now);
  }

  if (scenario.history) await seedHistory(database, HISTORY_SIZES[scenario.history], now);

  // One Easy grade long ago makes a form overdue. The gaps keep the forms in the listed order.
  for (const [index, formId] of (scenario.due ?? []).entries()) {
    const review = { logId: services.createUuid(), formId, grade: Grade.Easy, typed: null };
    await saveReview(database, review, {
      ...DEFAULT_SETTINGS,
      now: subDays(now, 300 - 10 * index),
    });
  }
}
