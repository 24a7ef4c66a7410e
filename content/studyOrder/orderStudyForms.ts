import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';

import type { InflectedForm, StudyForm } from '../types';

interface StudyOrderOptions {
  headword: string;
  /** The relative frequency of a form within its lemma, on any non-negative scale. */
  getWeight: (form: InflectedForm, index: number) => number;
  /** How many of the most frequent forms are common. */
  commonCount: number;
  /** The cell that serves as the headword, or null if there is none. */
  citationFeatures: Features | null;
  /** Selects forms that are common in addition to the most frequent, such as principal parts. */
  isAlwaysCommon?: (form: InflectedForm) => boolean;
  /** Selects forms that are not common even if fewer than `commonCount` others remain. */
  isNeverCommon?: (form: InflectedForm) => boolean;
}

function hasFeatures(form: InflectedForm, features: Features): boolean {
  return FEATURE_NAMES.every((name) => form.features[name] === features[name]);
}

/** A preceding particle does not count, since the learner does not type it: θα γράφω. */
function matchesHeadword(spelling: string, headword: string): boolean {
  if (!spelling.endsWith(headword)) return false;
  return spelling === headword || spelling.endsWith(` ${headword}`);
}

export function isSpelledLikeHeadword(
  { text, alternatives }: InflectedForm,
  headword: string,
): boolean {
  return (
    matchesHeadword(text, headword) ||
    alternatives.some((alternative) => matchesHeadword(alternative, headword))
  );
}

/**
 * Returns a lemma's forms in new-card order: the common forms, then the others, each by descending
 * weight, then the citation form.
 *
 * A form spelled like the headword is never common, because its card would show its own answer.
 * The form of an uninflected word is always common, because its card asks for the meaning.
 */
export function orderStudyForms(forms: InflectedForm[], options: StudyOrderOptions): StudyForm[] {
  const { headword, getWeight, commonCount, citationFeatures, isAlwaysCommon, isNeverCommon } =
    options;
  const weightedForms = forms
    .map((form, index) => ({ form, weight: getWeight(form, index) }))
    .sort((first, second) => second.weight - first.weight);
  const totalWeight = weightedForms.reduce((sum, { weight }) => sum + weight, 0);
  const isUninflected = forms.every((form) => hasFeatures(form, {}));
  const citationForm =
    citationFeatures && forms.find((form) => hasFeatures(form, citationFeatures));

  let candidateCount = 0;
  const studyForms = weightedForms.map(({ form, weight }): StudyForm => {
    const { features, text, alternatives, endingIndex } = form;
    const isCitation = !isUninflected && form === citationForm;
    const isCandidate =
      !isCitation && !isSpelledLikeHeadword(form, headword) && !isNeverCommon?.(form);
    if (isCandidate) candidateCount += 1;
    const isCommon =
      isUninflected ||
      (isCandidate && (candidateCount <= commonCount || isAlwaysCommon?.(form) === true));
    const share = totalWeight > 0 ? weight / totalWeight : 1 / forms.length;
    return { features, text, alternatives, endingIndex, isCommon, isCitation, share };
  });

  return [
    ...studyForms.filter((form) => form.isCommon),
    ...studyForms.filter((form) => !form.isCommon && !form.isCitation),
    ...studyForms.filter((form) => form.isCitation),
  ];
}
