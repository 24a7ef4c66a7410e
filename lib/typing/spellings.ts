import type { Language } from '@/lib/grammar/categories';
import { convertToMonotonic } from '@/lib/greek/monotonic';
import type { Form } from '@/lib/lexicon/forms';
import type { Settings, Strictness } from '@/lib/settings/settings';

import { haveSameBase, parseLetters, toggleMark, type Letter } from './letters';
import { ACCENTS, MARKS, type Mark } from './marks';
import type { Orthography } from './names';
import { normalizeAnswer } from './normalizeAnswer';

export type AnswerForm = Pick<Form, 'features' | 'text' | 'alternatives' | 'endingIndex'>;

export interface AnswerRules extends Pick<Settings, 'strictness' | 'acceptMonotonicAncient'> {
  language: Language;
}

/** One accepted way to write a form. */
export interface Spelling {
  /** The form's text or one of its alternatives, as the lexicon spells it. */
  text: string;
  /** What the learner has to type. The bases are those of `text`; the marks can be monotonic. */
  letters: Letter[];
  orthography: Orthography;
}

export const ORTHOGRAPHIES: Record<Language, Orthography> = {
  modern: 'monotonic',
  ancient: 'polytonic',
};

const GRADED_MARKS: Record<Strictness, readonly Mark[]> = {
  exact: MARKS,
  ignoreAccents: ['smoothBreathing', 'roughBreathing', 'iotaSubscript'],
  ignoreAll: [],
};

/** Returns the marks that `strictness` grades, `letter` has and `otherLetter` lacks. */
export function subtractMarks(letter: Letter, otherLetter: Letter, strictness: Strictness): Mark[] {
  return GRADED_MARKS[strictness].filter(
    (mark) => letter.marks.includes(mark) && !otherLetter.marks.includes(mark),
  );
}

export function matchesLetter(typed: Letter, expected: Letter, strictness: Strictness): boolean {
  return (
    haveSameBase(typed, expected) &&
    subtractMarks(typed, expected, strictness).length === 0 &&
    subtractMarks(expected, typed, strictness).length === 0
  );
}

/** Returns the standard monotonic spelling, and the one in which a monosyllable keeps its accent. */
function createMonotonicSpellings({ text, letters }: Spelling): Spelling[] {
  const standardLetters = parseLetters(normalizeAnswer(convertToMonotonic(text)));
  const accentedLetters = standardLetters.map((letter, index) => {
    const hadAccent = letters[index]?.marks.some((mark) => ACCENTS.includes(mark));
    return hadAccent && !letter.marks.includes('acute') ? toggleMark(letter, 'acute') : letter;
  });
  return [
    { text, letters: standardLetters, orthography: 'monotonic' },
    { text, letters: accentedLetters, orthography: 'monotonic' },
  ];
}

/** Returns every spelling of `form` that `rules` accept, starting with its primary text. */
export function listSpellings(form: AnswerForm, rules: AnswerRules): Spelling[] {
  const spellings = [form.text, ...form.alternatives].map((text) => ({
    text,
    letters: parseLetters(normalizeAnswer(text)),
    orthography: ORTHOGRAPHIES[rules.language],
  }));
  return rules.language === 'ancient' && rules.acceptMonotonicAncient
    ? [...spellings, ...spellings.flatMap(createMonotonicSpellings)]
    : spellings;
}

export function matchesForm(normalizedText: string, form: AnswerForm, rules: AnswerRules): boolean {
  const typedLetters = parseLetters(normalizedText);
  return listSpellings(form, rules).some(
    ({ letters }) =>
      letters.length === typedLetters.length &&
      letters.every((expected, index) => {
        const typed = typedLetters[index];
        return typed !== undefined && matchesLetter(typed, expected, rules.strictness);
      }),
  );
}
