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

/**
 * Each started lemma contributes its frequency, times the share of its tokens that are its learned
 * forms or its headword. The headword counts because every card of the lemma shows it.
 */
export function readVocabulary(reader: SqlReader, language: Language): Promise<Vocabulary> {
  return queryAggregate(
    reader,
    `WITH started_lemmas AS (
       SELECT lemma_key, sum(learned_count) AS learned_count,
              sum(learned_basis_points) AS learned_basis_points
       FROM card_totals WHERE language = ? AND started_count > 0 GROUP BY lemma_key
     )
     SELECT total(learned_count) AS learnedFormCount,
            total(learned_count > 0) AS learnedLemmaCount,
            total(
              frequency_per_million / 1e6 * (learned_basis_points + citation_share_basis_points) / 1e4
            ) AS textCoverage
     FROM started_lemmas CROSS JOIN lemmas USING (lemma_key)`,
    [language],
  );
}
