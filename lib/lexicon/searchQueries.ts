import { LEMMA_COLUMNS } from './lemmas';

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
  term_matches AS (
    SELECT lemma_key, term = $key AS is_exact FROM search_terms
    WHERE language = $language AND term >= $key AND term < $key || ${MAX_CHARACTER}
  ),
  -- If the terms alone fill the result, no prefix match can rank after the last of them. For a
  -- one-letter query this keeps thousands of stems out of the sort.
  cutoff (max_lemma_key) AS (
    SELECT coalesce(
      (SELECT DISTINCT lemma_key FROM term_matches ORDER BY lemma_key LIMIT 1 OFFSET $limit),
      (SELECT max(lemma_key) FROM lemmas)
    )
  ),
  ranked_matches AS (
    SELECT lemma_key, max(is_exact) AS is_exact
    FROM (
      SELECT lemma_key, is_exact FROM term_matches
      UNION ALL
      SELECT lemma_key, is_exact FROM ending_matches
      UNION ALL
      SELECT lemma_key, FALSE FROM stem_matches
    )
    WHERE is_exact OR lemma_key <= (SELECT max_lemma_key FROM cutoff)
    GROUP BY lemma_key
    ORDER BY is_exact DESC, lemma_key
    LIMIT $limit
  )
  SELECT lemma_key AS lemmaKey, is_exact AS isExact, ${LEMMA_COLUMNS}
  FROM ranked_matches CROSS JOIN lemmas USING (lemma_key)
  ORDER BY is_exact DESC, lemma_key`;

/**
 * Selects every form that equals `$word`, and for each lemma in the JSON array `$prefixLemmaKeys`
 * one form that begins with `$word`.
 */
export const SELECT_MATCHING_FORMS = `
  WITH RECURSIVE ${SPLITS}, ${ENDING_MATCHES}, ${STEM_MATCHES},
  prefix_lemmas AS (SELECT value FROM json_each($prefixLemmaKeys)),
  prefix_matches AS (
    SELECT lemma_key, slot_key FROM ending_matches WHERE lemma_key IN prefix_lemmas
    UNION ALL
    SELECT lemma_key, slot_key FROM stem_matches CROSS JOIN search_endings USING (ending_set_key)
    WHERE lemma_key IN prefix_lemmas
  ),
  matching_forms AS (
    SELECT lemma_key, slot_key FROM ending_matches WHERE is_exact
    UNION ALL
    -- Slots are numbered as they first occur in study order, so a low key is a familiar cell.
    SELECT lemma_key, min(slot_key) FROM prefix_matches GROUP BY lemma_key
  )
  SELECT lemma_key AS lemmaKey, text, alternatives, code, gender
  FROM matching_forms
  CROSS JOIN forms USING (lemma_key, slot_key)
  CROSS JOIN slots USING (slot_key)
  ORDER BY lemma_key, study_order`;
