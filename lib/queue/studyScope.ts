import type { DeckFilter } from '@/lib/decks/deckFilter';
import { readDeckFilters } from '@/lib/decks/deckFilterTable';
import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

/** What the learner has chosen to study: a language and the filters of its enabled decks. */
export interface StudyScope {
  language: Language;
  filters: DeckFilter[];
}

export async function readStudyScope(reader: SqlReader, language: Language): Promise<StudyScope> {
  const filters = await readDeckFilters(reader, language);
  return { language, filters: filters.filter((filter) => filter.enabled) };
}
