import type { Language } from '@/lib/grammar/categories';
import type { Features, Gender } from '@/lib/grammar/features';
import { createFormId } from '@/lib/grammar/slotCodes';
import { createSearchKey } from '@/lib/greek/searchKey';
import type { SqlReader } from '@/services/database';

import { getSlotFeatures } from './forms';
import type { Lemma } from './lemmas';
import { getMainWord } from './searchMainWord';
import { SELECT_MATCHING_FORMS, SELECT_MATCHING_LEMMAS } from './searchQueries';

export const MAX_QUERY_LENGTH = 100;
const DEFAULT_RESULT_LIMIT = 50;

/** What surrounds a word that is pasted from a text. Straight quotes, % and _ are searched as text. */
const SURROUNDING_PUNCTUATION_PATTERN = /^[ .,;:·!?()[\]«»“”]+|[ .,;:·!?()[\]«»“”]+$/g;

export interface MatchedForm {
  id: string;
  features: Features;
  /** The spelling that matched, which may be one of the form's alternatives. */
  text: string;
}

export interface SearchResult {
  lemma: Lemma;
  /** False if the query is only the beginning of what it matched. */
  isExact: boolean;
  /**
   * For an exact match, every form that equals the query, in new-card order. For a prefix match,
   * one form that begins with the query, unless the headword does.
   */
  matchedForms: MatchedForm[];
}

interface LemmaRow extends Lemma {
  lemmaKey: number;
  isExact: number;
}

interface FormRow {
  lemmaKey: number;
  code: string;
  gender: Gender | null;
  text: string;
  alternatives: string | null;
}

function normalizeQuery(query: string): string {
  return createSearchKey(query.slice(0, MAX_QUERY_LENGTH))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(SURROUNDING_PUNCTUATION_PATTERN, '');
}

/** A query with a particle (θα γράψω) keeps only the forms that have it, if there are any. */
function createMatchedForms({ id, language }: Lemma, rows: FormRow[], key: string): MatchedForm[] {
  const word = getMainWord(key, language);
  const forms = rows.map((row) => {
    const spellings = [row.text, ...(row.alternatives?.split('|') ?? [])];
    const getWordKey = (spelling: string): string =>
      createSearchKey(getMainWord(spelling, language));
    const text =
      spellings.find((spelling) => getWordKey(spelling) === word) ??
      spellings.find((spelling) => getWordKey(spelling).startsWith(word)) ??
      row.text;
    return {
      id: createFormId(id, row.code),
      features: getSlotFeatures(row.code, row.gender),
      text,
    };
  });
  const wholeMatches = forms.filter((form) => createSearchKey(form.text) === key);
  return key !== word && wholeMatches.length > 0 ? wholeMatches : forms;
}

/**
 * Finds the lemmas with a headword, form, transliterated headword or gloss word that begins with
 * `query`. Exact matches come first, and each group is in rank order.
 */
export async function searchLexicon(
  reader: SqlReader,
  language: Language,
  query: string,
  limit: number = DEFAULT_RESULT_LIMIT,
): Promise<SearchResult[]> {
  const key = normalizeQuery(query);
  if (key === '') return [];
  const formParameters = { $language: language, $word: getMainWord(key, language) };

  const lemmaRows = await reader.queryRows<LemmaRow>(SELECT_MATCHING_LEMMAS, {
    ...formParameters,
    $key: key,
    $limit: limit,
  });
  const prefixLemmaKeys = lemmaRows
    .filter((row) => !row.isExact && !createSearchKey(row.headword).startsWith(key))
    .map((row) => row.lemmaKey);
  const formRows = await reader.queryRows<FormRow>(SELECT_MATCHING_FORMS, {
    ...formParameters,
    $prefixLemmaKeys: JSON.stringify(prefixLemmaKeys),
  });

  return lemmaRows.map(({ lemmaKey, isExact, ...lemma }) => {
    const rows = formRows.filter((row) => row.lemmaKey === lemmaKey);
    return { lemma, isExact: isExact === 1, matchedForms: createMatchedForms(lemma, rows, key) };
  });
}
