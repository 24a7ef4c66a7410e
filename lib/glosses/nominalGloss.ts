import type { Language } from '@/lib/grammar/categories';
import type { Case, Degree, Features } from '@/lib/grammar/features';

import type { AdjectiveInflections, NounInflections, PronounInflections } from './glossInflections';

const CASE_PREPOSITIONS: Partial<Record<Case, string>> = { genitive: 'of', dative: 'to' };

const DEGREE_ADVERBS: Record<Degree, string> = { comparative: 'more', superlative: 'most' };

function markCase(nounPhrase: string, features: Features, language: Language): string {
  if (features.case === 'vocative') {
    return language === 'ancient' ? `O ${nounPhrase}` : `${nounPhrase}!`;
  }
  const preposition = features.case && CASE_PREPOSITIONS[features.case];
  return preposition ? `${preposition} the ${nounPhrase}` : nounPhrase;
}

export function composeNounGloss(
  noun: NounInflections,
  features: Features,
  language: Language,
): string {
  return markCase(noun[features.number ?? 'singular'], features, language);
}

export function composeAdjectiveGloss(
  adjective: Omit<AdjectiveInflections, 'kind'>,
  features: Features,
  language: Language,
): string {
  const { degree, number } = features;
  const modifier = degree
    ? (adjective[degree] ?? `${DEGREE_ADVERBS[degree]} ${adjective.positive}`)
    : adjective.positive;
  const head = number === 'plural' ? 'ones' : 'one';
  const nounPhrase = adjective.isPostpositive ? `${head} ${modifier}` : `${modifier} ${head}`;
  return markCase(nounPhrase, features, language);
}

export function composePronounGloss(
  pronoun: PronounInflections,
  features: Features,
  language: Language,
): string {
  const { number = 'singular', gender = 'm', case: grammaticalCase = 'nominative' } = features;
  const { subject, object, possessive, ...degreeForms } = pronoun[number][gender];
  const degreeForm = features.degree && degreeForms[features.degree];
  if (grammaticalCase === 'nominative' || grammaticalCase === 'vocative') {
    return markCase(degreeForm ?? subject, features, language);
  }
  // The Modern weak genitive (μου) is both the possessive and the indirect object.
  const isWeakGenitive = features.variant === 'weak' && grammaticalCase === 'genitive';
  if (language === 'modern' && isWeakGenitive && possessive) {
    return `${possessive}, to ${object}`;
  }
  const preposition = CASE_PREPOSITIONS[grammaticalCase];
  return [preposition, degreeForm ?? object].filter(Boolean).join(' ');
}
