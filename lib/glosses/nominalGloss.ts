import type { Language } from '@/lib/grammar/categories';
import type { Case, Degree, Features } from '@/lib/grammar/features';

import type {
  AdjectiveInflections,
  NounInflections,
  PronounForms,
  PronounInflections,
} from './glossInflections';

type HeadNoun = 'one' | 'thing';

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
  const { number = 'singular' } = features;
  const isVocativeSingular = features.case === 'vocative' && number === 'singular';
  const nounPhrase = isVocativeSingular && noun.vocative ? noun.vocative : noun[number];
  return markCase(nounPhrase, features, language);
}

function inflectDegree(
  adjective: Omit<AdjectiveInflections, 'kind'>,
  degree: Degree,
  language: Language,
): string {
  // The Modern superlative in -ότατος is absolute. The relative one is the comparative with an article.
  if (language === 'modern' && degree === 'superlative') return `very ${adjective.positive}`;
  return adjective[degree] ?? `${DEGREE_ADVERBS[degree]} ${adjective.positive}`;
}

/** An Ancient neuter without a noun usually denotes a thing: τὰ ἀληθῆ, "the true things". */
export function selectHeadNoun({ gender }: Features, language: Language): HeadNoun {
  return language === 'ancient' && gender === 'n' ? 'thing' : 'one';
}

export function composeAdjectiveGloss(
  adjective: Omit<AdjectiveInflections, 'kind'>,
  features: Features,
  language: Language,
  headNoun = selectHeadNoun(features, language),
): string {
  const { degree, number } = features;
  const modifier = degree ? inflectDegree(adjective, degree, language) : adjective.positive;
  const head = number === 'plural' ? `${headNoun}s` : headNoun;
  const nounPhrase = adjective.isPostpositive ? `${head} ${modifier}` : `${modifier} ${head}`;
  return markCase(nounPhrase, features, language);
}

function declinePronoun(forms: PronounForms, features: Features, language: Language): string {
  const { case: grammaticalCase = 'nominative' } = features;
  const { subject, object, possessive } = forms;
  const degreeForm = features.degree && forms[features.degree];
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

export function composePronounGloss(
  pronoun: PronounInflections,
  features: Features,
  language: Language,
): string {
  const forms = pronoun[features.number ?? 'singular'][features.gender ?? 'm'];
  const gloss = declinePronoun(forms, features, language);
  const { demonstrative } = forms;
  if (!demonstrative || features.variant === 'weak') return gloss;
  const demonstrativeForms = { subject: demonstrative, object: demonstrative };
  return `${gloss}, ${declinePronoun(demonstrativeForms, features, language)}`;
}
