import { queryAggregate } from '@/lib/database/queryAggregate';
import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { LEMMA_COLUMNS, type Lemma } from './lemmas';

export const LEMMA_PAGE_SIZE = 100;

export async function countLemmas(reader: SqlReader, language: Language): Promise<number> {
  const { lemmaCount } = await queryAggregate<{ lemmaCount: number }>(
    reader,
    'SELECT count(*) AS lemmaCount FROM lemmas WHERE language = ?',
    [language],
  );
  return lemmaCount;
}

/** Returns one page of a language's lemmas in rank order. `pageIndex` starts at 0. */
export function readLemmaPage(
  reader: SqlReader,
  language: Language,
  pageIndex: number,
): Promise<Lemma[]> {
  return reader.queryRows<Lemma>(
    `SELECT ${LEMMA_COLUMNS} FROM lemmas WHERE language = ?
     ORDER BY frequency_rank LIMIT ? OFFSET ?`,
    [language, LEMMA_PAGE_SIZE, pageIndex * LEMMA_PAGE_SIZE],
  );
}
