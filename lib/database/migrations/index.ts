import { CREATE_INITIAL_SCHEMA } from './1-initialSchema';
import { CREATE_REVIEW_TOTALS } from './2-reviewTotals';
import { CREATE_LEMMA_TOTALS } from './3-lemmaTotals';

/**
 * Migration `n` (from 1) takes the user database from `user_version` n - 1 to n. A released
 * migration is never edited; a schema change appends one. Times are Unix milliseconds.
 */
export const MIGRATIONS: readonly string[] = [
  CREATE_INITIAL_SCHEMA,
  CREATE_REVIEW_TOTALS,
  CREATE_LEMMA_TOTALS,
];
