import { LEMMA_COLUMNS } from './lemmas';
import { FEATURE_COLUMNS } from './slots';

/** Sorts after every character of a search key, so that a prefix match is an index range. */
const MAX_CHARACTER = 'char(0x10FFFF)';

/** Every way to split `$word` into a non-empty stem and an ending. */
const SPLITS = `
  splits (stem, ending) AS (
    SELECT $word, '' WHERE $word != ''
    UNION ALL
    SELECT substr(stem, 1, length(stem) - 1), substr(stem, -1) || ending
    FROM splits WHERE length(stem) > 1
  )`;

/** The forms that begin with `$word` and whose stem is no longer than it. CROSS JOIN fixes the order. */
const ENDING_MATCHES = `
  ending_matches AS (
    SELECT stems.lemma_key, endings.slot_key, endings.ending = splits.ending AS is_exact
    FROM splits
    CROSS JOIN search_stems stems ON stems.language = $language AND stems.stem = splits.stem
    CROSS JOIN search_endings endings ON endings.ending_set_key = stems.ending_set_key
      AND endings.ending >= splits.ending AND endings.ending < splits.ending || ${MAX_CHARACTER}
  )`;

/** The stems that are longer than `$word` and begin with it. All of their forms match. */
const STEM_MATCHES = `
  stem_matches AS (
    SELECT lemma_key, ending_set_key FROM search_stems
    WHERE language = $language AND stem > $word AND stem < $word || ${MAX_CHARACTER}
  )`;

/** Selects at most `$limit` lemmas with a term that begins with `$key` or a form that begins with `$word`. */
export const SELECT_MATCHING_LEMMAS = `
  WITH RECURSIVE ${SPLITS}, ${ENDING_MATCHES}, ${STEM_MATCHES},
  ranked_matches AS (
    SELECT lemma_key, max(is_exact) AS is_exact
    FROM (
      SELECT lemma_key, term = $key AS is_exact FROM search_terms
      WHERE language = $language AND term >= $key AND term < $key || ${MAX_CHARACTER}
      UNION ALL
      SELECT lemma_key, is_exact FROM ending_matches
      UNION ALL
      SELECT lemma_key, FALSE FROM stem_matches
    )
    GROUP BY lemma_key
    ORDER BY is_exact DESC, lemma_key
    LIMIT $limit
  )
  SELECT lemma_key AS lemmaKey, is_exact AS isExact, ${LEMMA_COLUMNS}
  FROM ranked_matches CROSS JOIN lemmas USING (lemma_key)
  ORDER BY is_exact DESC, lemma_key`;

/**
 * Selects every form that equals `$word`, and for each lemma in the JSON array `$prefixLemmaKeys`
 * the first form in study order that begins with `$word`.
 */
export const SELECT_MATCHING_FORMS = `
  WITH RECURSIVE ${SPLITS}, ${ENDING_MATCHES}, ${STEM_MATCHES},
  prefix_matches AS (
    SELECT lemma_key, slot_key FROM ending_matches
    UNION ALL
    SELECT lemma_key, slot_key FROM stem_matches CROSS JOIN search_endings USING (ending_set_key)
  ),
  matching_forms AS (
    SELECT lemma_key, slot_key, text, alternatives, study_order
    FROM ending_matches CROSS JOIN forms USING (lemma_key, slot_key)
    WHERE is_exact
    UNION ALL
    -- With min(), SQLite takes the other columns from the row that has the minimum.
    SELECT lemma_key, slot_key, text, alternatives, min(study_order)
    FROM prefix_matches CROSS JOIN forms USING (lemma_key, slot_key)
    WHERE lemma_key IN (SELECT value FROM json_each($prefixLemmaKeys))
    GROUP BY lemma_key
  )
  SELECT lemma_key AS lemmaKey, text, alternatives, code, ${FEATURE_COLUMNS}
  FROM matching_forms CROSS JOIN slots USING (slot_key)
  ORDER BY lemma_key, study_order`;
