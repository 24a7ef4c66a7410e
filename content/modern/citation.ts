import type { Features, Gender, GrammaticalNumber } from '@/lib/grammar/features';

import type { InflectedForm } from '../types';
import { matchesSelector } from './cells';

const DEFINITE_ARTICLES: Record<GrammaticalNumber, Record<Gender, string>> = {
  singular: { m: 'ο', f: 'η', n: 'το' },
  plural: { m: 'οι', f: 'οι', n: 'τα' },
};

/**
 * Each part is the first form that matches one of its selectors, which are tried in order. A
 * paradigm lists the active before the passive, and the first person singular before the others.
 */
const PRINCIPAL_PART_SELECTORS: Features[][] = [
  [{ tense: 'present', mood: 'indicative' }],
  [{ tense: 'future' }],
  [{ tense: 'aorist', mood: 'indicative' }, { tense: 'imperfect' }],
  [{ tense: 'present', mood: 'indicative', voice: 'passive' }],
  [{ tense: 'aorist', mood: 'indicative', voice: 'passive' }],
  [{ tense: 'perfect', mood: 'participle', voice: 'passive' }],
];

function findForm(forms: InflectedForm[], selector: Features): InflectedForm | undefined {
  return forms.find(({ features }) => matchesSelector(features, selector));
}

/** γράφω, θα γράψω, έγραψα, γράφομαι, γράφτηκα, γραμμένος. Empty for any word but a verb. */
export function findPrincipalParts(forms: InflectedForm[]): InflectedForm[] {
  const parts = PRINCIPAL_PART_SELECTORS.flatMap((selectors) =>
    selectors.flatMap((selector) => findForm(forms, selector) ?? []).slice(0, 1),
  );
  return [...new Set(parts)];
}

/** Returns the ending of a form after a hyphen, or null if `headword` has another stem. */
function abbreviateForm({ text, endingIndex }: InflectedForm, headword: string): string | null {
  const sharesStem = endingIndex !== null && headword.startsWith(text.slice(0, endingIndex));
  return sharesStem ? `-${text.slice(endingIndex)}` : null;
}

/** Returns a noun's article (ο/η), or the feminine and neuter of a word of three genders (-ή, -ό). */
export function formatCitationSuffix(
  forms: InflectedForm[],
  citationForm: InflectedForm,
  nounGenders: Gender[],
): string | null {
  if (nounGenders.length > 0) {
    const articles = DEFINITE_ARTICLES[citationForm.features.number ?? 'singular'];
    return nounGenders.map((gender) => articles[gender]).join('/');
  }
  const genderForms = (['f', 'n'] as const).flatMap(
    (gender) => findForm(forms, { ...citationForm.features, gender }) ?? [],
  );
  if (genderForms.length === 0) return null;
  const endings = genderForms.map((form) => abbreviateForm(form, citationForm.text));
  return (endings.includes(null) ? genderForms.map(({ text }) => text) : endings).join(', ');
}
