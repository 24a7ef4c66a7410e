import { readDeckFilters } from '@/lib/decks/deckFilterTable';
import { resolveFilter, type ResolvedFilter } from '@/lib/decks/resolvedFilter';
import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

/** What the learner has chosen to study: a language and the filters of its enabled decks. */
export interface StudyScope {
  language: Language;
  filters: ResolvedFilter[];
}

/**
 * Tests a row against the JSON array `$slotKeys`. The unary plus stops SQLite from seeking an index
 * once per listed slot, of which there can be a thousand.
 */
export const HAS_LISTED_SLOT = '+slot_key IN (SELECT value FROM json_each($slotKeys))';

export async function readStudyScope(reader: SqlReader, language: Language): Promise<StudyScope> {
  const enabledFilters = (await readDeckFilters(reader, language)).filter(({ enabled }) => enabled);
  return {
    language,
    filters: await Promise.all(enabledFilters.map((filter) => resolveFilter(reader, filter))),
  };
}

export function serializeSlotKeys(filters: ResolvedFilter[]): string {
  return JSON.stringify(filters.flatMap((filter) => filter.slotKeys));
}
