import { FEATURE_NAMES, type FeatureName, type Features } from '@/lib/grammar/features';
import { FEATURE_LABELS, listLabels } from '@/lib/grammar/labels';
import { createSearchKey } from '@/lib/greek/searchKey';

import { matchesForm, type AnswerForm, type AnswerRules } from './spellings';

function countDifferences(features: Features, expected: Features): number {
  return FEATURE_NAMES.filter((name) => features[name] !== expected[name]).length;
}

/** Returns the word that tells two formations of one cell apart: "second" aorist, "weak" pronoun. */
function describeVariant(features: Features, expected: Features): string {
  if (features.variant === expected.variant) return '';
  if (!features.tense) return features.variant ? 'weak form' : 'strong form';
  if (features.tense !== expected.tense) return '';
  return `${features.variant ? 'second' : 'first'} ${FEATURE_LABELS.tense[features.tense]}`;
}

/** Names person, case and number, and those other features that differ from `expected`. */
function describeDifferences(features: Features, expected: Features): string {
  const selectDiffering = (names: FeatureName[]): FeatureName[] =>
    names.filter((name) => features[name] !== expected[name]);
  return [
    describeVariant(features, expected),
    listLabels(features, selectDiffering(['tense', 'mood', 'voice', 'degree'])).join(' '),
    expected.degree && !features.degree ? 'positive degree' : '',
    listLabels(features, ['person', 'case', 'number', ...selectDiffering(['gender'])]).join(' '),
  ]
    .filter((part) => part !== '')
    .join(', ');
}

/**
 * Returns a sentence that names the form of `lemmaForms` that `normalizedText` spells, or null if
 * it spells none. Of several such forms, it names the one whose features are closest to `expected`.
 */
export function describeOtherForm(
  normalizedText: string,
  expected: Features,
  lemmaForms: AnswerForm[],
  rules: AnswerRules,
): string | null {
  const key = createSearchKey(normalizedText);
  // The lexicon has one character per letter, so the length rules out most forms.
  const hasSameKey = (text: string): boolean =>
    text.length === key.length && createSearchKey(text) === key;
  const [closestFeatures] = lemmaForms
    // A verb has hundreds of forms, and comparing search keys is much cheaper than `matchesForm`.
    .filter((form) => [form.text, ...form.alternatives].some(hasSameKey))
    .filter((form) => matchesForm(normalizedText, form, rules))
    .map((form) => form.features)
    .sort(
      (first, second) => countDifferences(first, expected) - countDifferences(second, expected),
    );
  return closestFeatures ? `That's the ${describeDifferences(closestFeatures, expected)}.` : null;
}
