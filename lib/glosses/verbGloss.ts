import type { Language } from '@/lib/grammar/categories';
import type {
  Features,
  Gender,
  GrammaticalNumber,
  Mood,
  Person,
  Tense,
} from '@/lib/grammar/features';

import type { VerbInflections } from './glossInflections';
import { composeAdjectiveGloss, selectHeadNoun } from './nominalGloss';
import { resolveVerbMeaning, type VerbMeaning } from './verbMeaning';
import { BE, composeVerbPhrase, type Construction } from './verbPhrase';

type TenseConstructions = { default: Construction } & Partial<Record<Tense, Construction>>;

/** Outside the indicative, present and aorist differ in aspect only, which English leaves unmarked. */
const CONSTRUCTIONS: Record<Mood, TenseConstructions> = {
  indicative: {
    default: { form: 'present' },
    imperfect: { form: 'past', aspect: 'progressive' },
    future: { prefix: 'will', form: 'base' },
    futureContinuous: { prefix: 'will', form: 'base', aspect: 'progressive' },
    aorist: { form: 'past' },
    perfect: { form: 'present', aspect: 'perfect' },
    pluperfect: { form: 'past', aspect: 'perfect' },
    futurePerfect: { prefix: 'will', form: 'base', aspect: 'perfect' },
  },
  subjunctive: {
    default: { prefix: 'may', form: 'base' },
    perfect: { prefix: 'may', form: 'base', aspect: 'perfect' },
  },
  optative: {
    default: { prefix: 'might', form: 'base' },
    future: { prefix: 'would', form: 'base' },
    perfect: { prefix: 'might', form: 'base', aspect: 'perfect' },
    futurePerfect: { prefix: 'would', form: 'base', aspect: 'perfect' },
  },
  conditional: {
    default: { prefix: 'would', form: 'base' },
    perfect: { prefix: 'would', form: 'base', aspect: 'perfect' },
  },
  imperative: {
    default: { form: 'base' },
  },
  infinitive: {
    default: { prefix: 'to', form: 'base' },
    future: { prefix: 'to be about to', form: 'base' },
    perfect: { prefix: 'to', form: 'base', aspect: 'perfect' },
    futurePerfect: { prefix: 'to be going to', form: 'base', aspect: 'perfect' },
  },
  participle: {
    default: { form: 'presentParticiple' },
    future: { prefix: 'about to', form: 'base' },
    aorist: { form: 'presentParticiple', aspect: 'perfect' },
    perfect: { form: 'presentParticiple', aspect: 'perfect' },
    futurePerfect: { prefix: 'going to', form: 'base', aspect: 'perfect' },
  },
};

type PersonTable = Record<GrammaticalNumber, Record<Person, string>>;

const SUBJECTS: PersonTable = {
  singular: { first: 'I', second: 'you', third: 'he/she/it' },
  plural: { first: 'we', second: 'you', third: 'they' },
};

const OBJECTS: PersonTable = {
  singular: { first: 'me', second: 'you', third: 'him/her/it' },
  plural: { first: 'us', second: 'you', third: 'them' },
};

interface AgreeingPronoun {
  placeholder: string;
  byPerson: PersonTable;
  singularByGender: Record<Gender, string>;
}

const REFLEXIVE: AgreeingPronoun = {
  placeholder: 'oneself',
  byPerson: {
    singular: { first: 'myself', second: 'yourself', third: 'himself/herself/itself' },
    plural: { first: 'ourselves', second: 'yourselves', third: 'themselves' },
  },
  singularByGender: { m: 'himself', f: 'herself', n: 'itself' },
};

const POSSESSIVE: AgreeingPronoun = {
  placeholder: "one's",
  byPerson: {
    singular: { first: 'my', second: 'your', third: 'his/her/its' },
    plural: { first: 'our', second: 'your', third: 'their' },
  },
  singularByGender: { m: 'his', f: 'her', n: 'its' },
};

function inflectPronoun(pronoun: AgreeingPronoun, { person, number, gender }: Features): string {
  if (!number) return pronoun.placeholder;
  if (gender && number === 'singular') return pronoun.singularByGender[gender];
  return pronoun.byPerson[number][person ?? 'third'];
}

function composePredicate(meaning: VerbMeaning, mood: Mood, features: Features): string {
  const construction = CONSTRUCTIONS[mood][meaning.tense] ?? CONSTRUCTIONS[mood].default;
  return composeVerbPhrase(meaning, construction, features);
}

function composeClause(meaning: VerbMeaning, features: Features, language: Language): string {
  const { mood = 'indicative', number = 'singular', person = 'third' } = features;
  const predicate = composePredicate(meaning, mood, features);
  const isImpersonal = meaning.sense.isImpersonal && number === 'singular' && person === 'third';
  const subject = isImpersonal ? 'it' : SUBJECTS[number][person];
  const object = isImpersonal ? 'it' : OBJECTS[number][person];

  switch (mood) {
    case 'infinitive':
      return predicate;
    case 'imperative':
      return person === 'second' ? `${predicate}!` : `let ${object} ${predicate}`;
    case 'subjunctive': {
      const isFirstPlural = person === 'first' && number === 'plural';
      const isHortatory = language === 'ancient' && isFirstPlural && meaning.tense !== 'perfect';
      return isHortatory
        ? `let ${object} ${composePredicate(meaning, 'imperative', features)}`
        : `(that) ${subject} ${predicate}`;
    }
    default:
      return `${subject} ${predicate}`;
  }
}

/** Returns the adjective that translates a Modern participle in -μένος, if English has one. */
function findResultState({ senses }: VerbInflections): string | undefined {
  const { base, pastParticiple, complement, isIntransitive } = senses.participle ?? senses.main;
  if (!isIntransitive) return complement ? `${pastParticiple} ${complement}` : pastParticiple;
  return [BE.base, 'become', 'get'].includes(base) ? complement : undefined;
}

function composeParticiple(verb: VerbInflections, features: Features, language: Language): string {
  const isResultative = language === 'modern' && features.tense === 'perfect' && features.case;
  const resultState = isResultative ? findResultState(verb) : undefined;
  const meaning = resolveVerbMeaning(verb, features);
  const phrase = resultState ?? composePredicate(meaning, 'participle', features);

  const { case: grammaticalCase = 'nominative' } = features;
  if (grammaticalCase === 'nominative' || grammaticalCase === 'accusative') return phrase;
  // An agent is no thing, whatever its gender: τῶν λεγόντων, but τῶν λεγομένων.
  const hasAgentSubject = meaning.diathesis !== 'passive' && !meaning.sense.isImpersonal;
  const headNoun = hasAgentSubject ? 'one' : selectHeadNoun(features, language);
  return resultState && !resultState.includes(' ')
    ? composeAdjectiveGloss({ positive: phrase }, features, language)
    : composeAdjectiveGloss(
        { positive: phrase, isPostpositive: true },
        features,
        language,
        headNoun,
      );
}

export function composeVerbGloss(
  verb: VerbInflections,
  features: Features,
  language: Language,
): string {
  const gloss =
    features.mood === 'participle'
      ? composeParticiple(verb, features, language)
      : composeClause(resolveVerbMeaning(verb, features), features, language);
  return gloss
    .replace(/\boneself\b/g, inflectPronoun(REFLEXIVE, features))
    .replace(/\bone's\b/g, inflectPronoun(POSSESSIVE, features));
}
