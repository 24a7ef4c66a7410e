import { Grade } from '@/lib/scheduling/card';

import { alignWithForm } from './alignment';
import { createAnswerDiff, type AnswerDiff } from './answerDiff';
import { describeMismatch } from './describeMismatch';
import { describeOtherForm } from './describeOtherForm';
import { normalizeAnswer } from './normalizeAnswer';
import { getParticle, prependParticle } from './particle';
import { matchesForm, type AnswerForm, type AnswerRules } from './spellings';

export interface WrongAnswer {
  outcome: 'wrong';
  typedText: string;
  /** The form's text or the alternative that is closest to `typedText`. */
  expectedText: string;
  diff: AnswerDiff;
  explanation: string;
}

/** `typedText` is the normalized input, with the form's particle. An empty answer counts as wrong. */
export type AnswerResult =
  { outcome: 'correct'; typedText: string } | { outcome: 'empty' } | WrongAnswer;

/**
 * Grades `typed`, for which `findInputError` returned null, as an answer for `form`. `lemmaForms`
 * are the forms of the same lemma, and only serve to explain a wrong answer.
 */
export function checkAnswer(
  typed: string,
  form: AnswerForm,
  lemmaForms: AnswerForm[],
  rules: AnswerRules,
): AnswerResult {
  const normalizedText = normalizeAnswer(typed);
  if (normalizedText === '') return { outcome: 'empty' };

  const typedText = prependParticle(normalizedText, getParticle(form.text));
  if (matchesForm(typedText, form, rules)) return { outcome: 'correct', typedText };

  const alignment = alignWithForm(typedText, form, rules);
  // The two texts differ only if the form has a particle.
  const otherFormDescriptions = [...new Set([typedText, normalizedText])].map((text) =>
    describeOtherForm(text, form.features, lemmaForms, rules),
  );
  return {
    outcome: 'wrong',
    typedText,
    expectedText: alignment.spelling.text,
    diff: createAnswerDiff(alignment),
    explanation:
      otherFormDescriptions.find((description) => description !== null) ??
      describeMismatch(alignment, form, rules.strictness),
  };
}

export function proposeGrade({ outcome }: AnswerResult): Grade {
  return outcome === 'correct' ? Grade.Good : Grade.Again;
}
