import type { Strictness } from '@/lib/settings/settings';

import { getMismatches, type Alignment } from './alignment';
import { haveSameBase, type Letter } from './letters';
import type { Mark } from './marks';
import { getLetterName, getMarkName } from './names';
import { subtractMarks, type AnswerForm, type Spelling } from './spellings';

/** A letter that was typed with the right base and the wrong diacritics. */
interface MarkMismatch {
  expected: Letter;
  missingMarks: Mark[];
  extraMarks: Mark[];
}

/** Returns "a", "a and b" or "a, b and c", without repetitions. */
function joinPhrases(phrases: string[], conjunction: 'and' | 'or'): string {
  return [...new Set(phrases)].join(', ').replace(/, (?=[^,]*$)/, ` ${conjunction} `);
}

function addIndefiniteArticle(name: string): string {
  return `${/^[aeiou]/.test(name) ? 'an' : 'a'} ${name}`;
}

/** Returns the start of a sentence about the letters of `mismatches`: "The first letter takes". */
function describeSubject(mismatches: MarkMismatch[], { letters }: Spelling): string {
  const letter = mismatches[0]?.expected;
  if (letter === undefined || mismatches.length > 1) return 'The marked letters take';
  if (letter === letters[0]) return 'The first letter takes';
  if (letter === letters.at(-1)) return 'The last letter takes';
  const isUnique = letters.filter((other) => haveSameBase(other, letter)).length === 1;
  return `${isUnique ? 'The' : 'The marked'} ${getLetterName(letter)} takes`;
}

/** Names the marks that are missing or, if none is, the extra ones. */
function describeMarks(mismatches: MarkMismatch[], spelling: Spelling): string {
  const getName = (mark: Mark): string => getMarkName(mark, spelling.orthography);
  const omissions = mismatches.filter(({ missingMarks }) => missingMarks.length > 0);
  if (omissions.length > 0) {
    const names = omissions.flatMap(({ missingMarks }) => missingMarks.map(getName));
    const list = joinPhrases(names.map(addIndefiniteArticle), 'and');
    return `${describeSubject(omissions, spelling)} ${list}.`;
  }
  const names = mismatches.flatMap(({ extraMarks }) => extraMarks.map(getName));
  return `${describeSubject(mismatches, spelling)} no ${joinPhrases(names, 'or')}.`;
}

function hasCorrectStem({ spelling, pairs }: Alignment, form: AnswerForm): boolean {
  if (spelling.text !== form.text || !form.endingIndex) return false;
  return pairs.slice(0, form.endingIndex).every((pair) => pair.isMatch);
}

/** Returns one sentence on what is wrong in `alignment`. Wrong letters take priority over marks. */
export function describeMismatch(
  alignment: Alignment,
  form: AnswerForm,
  strictness: Strictness,
): string {
  const letterMessages: string[] = [];
  const markMismatches: MarkMismatch[] = [];

  for (const { typed, expected } of getMismatches(alignment)) {
    if (typed && expected && haveSameBase(typed, expected)) {
      markMismatches.push({
        expected,
        missingMarks: subtractMarks(expected, typed, strictness),
        extraMarks: subtractMarks(typed, expected, strictness),
      });
    } else if (typed && expected) {
      letterMessages.push(
        `It's spelled with ${getLetterName(expected)}, not ${getLetterName(typed)}.`,
      );
    } else if (expected) {
      letterMessages.push(`One ${getLetterName(expected)} is missing.`);
    } else if (typed) {
      letterMessages.push(`There's an extra ${getLetterName(typed)}.`);
    }
  }

  if (letterMessages.length > 1) {
    return hasCorrectStem(alignment, form)
      ? "The stem is right, but the ending isn't."
      : 'Several letters are different.';
  }
  return letterMessages[0] ?? describeMarks(markMismatches, alignment.spelling);
}
