import { diffArrays } from 'diff/lib/diff/array.js';

import type { Strictness } from '@/lib/settings/settings';

import { haveSameBase, parseLetters, type Letter } from './letters';
import {
  listSpellings,
  matchesLetter,
  type AnswerForm,
  type AnswerRules,
  type Spelling,
} from './spellings';

/** An answer with more mismatches than this was not an attempt at that spelling. */
const MAX_ATTEMPT_MISMATCH_COUNT = 3;

/** One position of an alignment. `typed` is null for a missing letter, `expected` for an extra one. */
export interface LetterPair {
  typed: Letter | null;
  expected: Letter | null;
  isMatch: boolean;
}

export interface Alignment {
  spelling: Spelling;
  pairs: LetterPair[];
}

function zipLetters(
  typedLetters: Letter[],
  expectedLetters: Letter[],
  strictness: Strictness,
): LetterPair[] {
  const length = Math.max(typedLetters.length, expectedLetters.length);
  return Array.from({ length }, (_value, index) => {
    const typed = typedLetters[index] ?? null;
    const expected = expectedLetters[index] ?? null;
    const isMatch =
      typed !== null && expected !== null && matchesLetter(typed, expected, strictness);
    return { typed, expected, isMatch };
  });
}

/** Aligns by base letter, so that a wrong diacritic is one mismatch and shifts nothing. */
function alignLetters(
  typedLetters: Letter[],
  expectedLetters: Letter[],
  strictness: Strictness,
): LetterPair[] {
  const changes = diffArrays(typedLetters, expectedLetters, { comparator: haveSameBase });
  const typedQueue = [...typedLetters];
  const expectedQueue = [...expectedLetters];
  const pairs: LetterPair[] = [];
  let unpairedLetters: Letter[] = [];

  for (const [index, { added, removed, count }] of changes.entries()) {
    if (!added) unpairedLetters = typedQueue.splice(0, count);
    // A removal followed by an addition is a substitution, which the addition completes.
    if (removed && changes[index + 1]?.added) continue;
    const counterparts = removed ? [] : expectedQueue.splice(0, count);
    pairs.push(...zipLetters(unpairedLetters, counterparts, strictness));
    unpairedLetters = [];
  }
  return pairs;
}

export function getMismatches({ pairs }: Alignment): LetterPair[] {
  return pairs.filter((pair) => !pair.isMatch);
}

/** Aligns `normalizedText` with the closest spelling of `form`, or with its primary text if none is close. */
export function alignWithForm(
  normalizedText: string,
  form: AnswerForm,
  rules: AnswerRules,
): Alignment {
  const typedLetters = parseLetters(normalizedText);
  return listSpellings(form, rules)
    .map((spelling) => ({
      spelling,
      pairs: alignLetters(typedLetters, spelling.letters, rules.strictness),
    }))
    .filter(
      (alignment) =>
        alignment.spelling.text === form.text ||
        getMismatches(alignment).length <= MAX_ATTEMPT_MISMATCH_COUNT,
    )
    .reduce((closest, alignment) =>
      getMismatches(alignment).length < getMismatches(closest).length ? alignment : closest,
    );
}
