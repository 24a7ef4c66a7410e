import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { LEMMA_COLUMNS, type Lemma } from './lemmas';

export const LEMMA_PAGE_SIZE = 25;

/** Returns one page of a language's lemmas in rank order. `pageIndex` starts at 0. */
export function readLemmaPage(
  reader: SqlReader,
  language: Language,
  pageIndex: number,
): Promise<Lemma[]> {
  return reader.queryRows<Lemma>(
    `SELECT ${LEMMA_COLUMNS} FROM lemmas WHERE language = ? AND frequency_rank > ?
     ORDER BY frequency_rank LIMIT ?`,
    [language, pageIndex * LEMMA_PAGE_SIZE, LEMMA_PAGE_SIZE],
  );
}
