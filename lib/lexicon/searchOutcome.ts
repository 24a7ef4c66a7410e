import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { searchLexicon, type SearchResult } from './search';

export const MAX_RESULT_COUNT = 50;

/** Includes its inputs, because it stays on screen while the next search runs. */
export interface SearchOutcome {
  language: Language;
  query: string;
  results: SearchResult[];
  /** True if more than `MAX_RESULT_COUNT` lemmas match. */
  isTruncated: boolean;
  /** The other language, if only it has a match. */
  suggestedLanguage: Language | null;
}

export async function readSearchOutcome(
  reader: SqlReader,
  language: Language,
  query: string,
): Promise<SearchOutcome> {
  const results = await searchLexicon(reader, language, query, MAX_RESULT_COUNT + 1);
  const otherLanguage = language === 'modern' ? 'ancient' : 'modern';
  const otherResults =
    results.length === 0 ? await searchLexicon(reader, otherLanguage, query, 1) : [];
  return {
    language,
    query,
    results: results.slice(0, MAX_RESULT_COUNT),
    isTruncated: results.length > MAX_RESULT_COUNT,
    suggestedLanguage: otherResults.length > 0 ? otherLanguage : null,
  };
}
