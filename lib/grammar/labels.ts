import type { Deck, Language } from './categories';
import {
  FEATURE_NAMES,
  lookUpFeature,
  type FeatureName,
  type Features,
  type FeatureTable,
} from './features';

export const LANGUAGE_LABELS: Record<Language, { short: string; full: string; native: string }> = {
  modern: { short: 'Modern', full: 'Modern Greek', native: 'Νέα Ελληνικά' },
  ancient: { short: 'Ancient', full: 'Ancient Greek', native: 'Ἀρχαία Ἑλληνική' },
};

export const DECK_LABELS: Record<Deck, string> = {
  verb: 'Verbs',
  noun: 'Nouns',
  adjective: 'Adjectives',
  pronoun: 'Pronouns',
  article: 'Articles',
  participle: 'Participles',
  other: 'Other',
};

export const FEATURE_LABELS: FeatureTable = {
  tense: {
    present: 'present',
    imperfect: 'imperfect',
    future: 'future',
    futureContinuous: 'future continuous',
    aorist: 'aorist',
    perfect: 'perfect',
    pluperfect: 'pluperfect',
    futurePerfect: 'future perfect',
  },
  mood: {
    indicative: 'indicative',
    subjunctive: 'subjunctive',
    optative: 'optative',
    conditional: 'conditional',
    imperative: 'imperative',
    infinitive: 'infinitive',
    participle: 'participle',
  },
  voice: { active: 'active', middle: 'middle', passive: 'passive', mediopassive: 'middle/passive' },
  person: { first: '1st', second: '2nd', third: '3rd' },
  case: {
    nominative: 'nominative',
    genitive: 'genitive',
    dative: 'dative',
    accusative: 'accusative',
    vocative: 'vocative',
  },
  number: { singular: 'singular', plural: 'plural' },
  gender: { m: 'masculine', f: 'feminine', n: 'neuter' },
  degree: { comparative: 'comparative', superlative: 'superlative' },
  variant: { secondAorist: 'second aorist', secondPerfect: 'second perfect', weak: 'weak form' },
};

/** The two lines of a card's grammatical label. Either can be empty. */
interface FormLabel {
  title: string;
  detail: string;
}

/**
 * Returns "Aorist indicative active" and "3rd person plural", or "Dative singular" and "Feminine".
 * With `hasVariant`, the label says that the first formation or the strong form is meant.
 */
export function getFormLabel(features: Features, hasVariant = false): FormLabel {
  if (features.mood) {
    const agreement = features.person
      ? `${joinLabels(features, ['person'])} person ${joinLabels(features, ['number'])}`
      : joinLabels(features, ['case', 'number', 'gender']);
    return {
      title: capitalizeText(`${hasVariant ? 'first ' : ''}${describeConjugation(features)}`),
      detail: capitalizeText(agreement),
    };
  }
  const details = listLabels(features, ['gender', 'degree', 'variant']);
  if (hasVariant) details.push('strong form');
  return {
    title: capitalizeText(joinLabels(features, ['case', 'number'])),
    detail: capitalizeText(details.join(', ')),
  };
}

/** Returns the parse on one line, in lower case: "aorist indicative passive, 3rd singular". */
export function describeFeatures(features: Features): string {
  const parts = features.mood
    ? [describeConjugation(features), joinLabels(features, ['person', 'case', 'number', 'gender'])]
    : [
        joinLabels(features, ['case', 'number', 'gender']),
        joinLabels(features, ['degree', 'variant'], ', '),
      ];
  return parts.filter((part) => part !== '').join(', ') || 'uninflected';
}

/** Names a part of the grammar: "Aorist passive", "Imperative" or "Genitive plural". */
export function getTopicLabel(features: Features): string {
  return capitalizeText(joinLabels(features, FEATURE_NAMES));
}

/** Returns the label of each of `names` that `features` has, in the order of `names`. */
export function listLabels(
  features: Features,
  names: FeatureName[],
  labels = FEATURE_LABELS,
): string[] {
  return names.flatMap((name) => lookUpFeature(labels, features, name) ?? []);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A verb's variant is a second formation of its tense: "second aorist", "second pluperfect". */
function describeConjugation(features: Features): string {
  const conjugation = joinLabels(features, ['tense', 'mood', 'voice']);
  return features.variant ? `second ${conjugation}` : conjugation;
}

function joinLabels(features: Features, names: FeatureName[], separator = ' '): string {
  return listLabels(features, names).join(separator);
}
