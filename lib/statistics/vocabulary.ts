import { queryAggregate } from '@/lib/database/queryAggregate';
import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

/** A form is learned once its card has left the learning steps for the first time. */
export interface Vocabulary {
  learnedFormCount: number;
  /** Lemmas with at least one learned form. */
  learnedLemmaCount: number;
  /** The estimated fraction of running text that the learned forms account for. */
  textCoverage: number;
}

const LEMMA_KEYS = 'SELECT lemma_key FROM lemmas WHERE language = $language';
const FIRST_LEMMA_KEY = `${LEMMA_KEYS} ORDER BY frequency_rank LIMIT 1`;
const LAST_LEMMA_KEY = `${LEMMA_KEYS} ORDER BY frequency_rank DESC LIMIT 1`;

/**
 * Each started lemma contributes its frequency, times the share of its tokens that are its learned
 * forms or its headword. The headword counts because every card of the lemma shows it.
 */
export function readVocabulary(reader: SqlReader, language: Language): Promise<Vocabulary> {
  return queryAggregate(
    reader,
    `SELECT total(learned_count) AS learnedFormCount,
            count(*) FILTER (WHERE learned_count > 0) AS learnedLemmaCount,
            total(frequency_per_million * (learned_basis_points + citation_share_basis_points))
              / 1e6 / 1e4 AS textCoverage
     FROM lemma_totals CROSS JOIN lemmas USING (lemma_key)
     WHERE started_count > 0
       AND lemma_totals.lemma_key BETWEEN (${FIRST_LEMMA_KEY}) AND (${LAST_LEMMA_KEY})`,
    { $language: language },
  );
}
