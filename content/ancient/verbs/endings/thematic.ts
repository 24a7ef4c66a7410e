import type { Conjugation, VoicePair } from '../conjugation';

/** λύω, ἔλυον (Smyth 383). */
// prettier-ignore
export const PRESENT_ACTIVE: Conjugation = {
  indicative: {
    singular: { first: 'ω',     second: 'εις',  third: 'ει' },
    plural:   { first: 'ομεν',  second: 'ετε',  third: 'ουσι(ν)' },
  },
  past: {
    singular: { first: 'ον',    second: 'ες',   third: 'ε(ν)' },
    plural:   { first: 'ομεν',  second: 'ετε',  third: 'ον' },
  },
  subjunctive: {
    singular: { first: 'ω',     second: 'ῃς',   third: 'ῃ' },
    plural:   { first: 'ωμεν',  second: 'ητε',  third: 'ωσι(ν)' },
  },
  optative: {
    singular: { first: 'οιμι',  second: 'οις',  third: 'οι' },
    plural:   { first: 'οιμεν', second: 'οιτε', third: 'οιεν' },
  },
  imperative: {
    singular: {                 second: 'ε',    third: 'ετω' },
    plural:   {                 second: 'ετε',  third: 'οντων / ετωσαν' },
  },
  infinitive: 'ειν',
  participles: [{ type: 'ων' }],
};

/** λύομαι, ἐλυόμην (Smyth 383). */
// prettier-ignore
export const PRESENT_MIDDLE: Conjugation = {
  indicative: {
    singular: { first: 'ομαι',   second: 'ῃ / ει', third: 'εται' },
    plural:   { first: 'ομεθα',  second: 'εσθε',  third: 'ονται' },
  },
  past: {
    singular: { first: 'ομην',   second: 'ου',    third: 'ετο' },
    plural:   { first: 'ομεθα',  second: 'εσθε',  third: 'οντο' },
  },
  subjunctive: {
    singular: { first: 'ωμαι',   second: 'ῃ',     third: 'ηται' },
    plural:   { first: 'ωμεθα',  second: 'ησθε',  third: 'ωνται' },
  },
  optative: {
    singular: { first: 'οιμην',  second: 'οιο',   third: 'οιτο' },
    plural:   { first: 'οιμεθα', second: 'οισθε', third: 'οιντο' },
  },
  imperative: {
    singular: {                  second: 'ου',    third: 'εσθω' },
    plural:   {                  second: 'εσθε',  third: 'εσθων / εσθωσαν' },
  },
  infinitive: 'εσθαι',
  participles: [{ prefix: 'ο', type: 'μενος' }],
};

export const THEMATIC_PRESENT: VoicePair = { active: PRESENT_ACTIVE, middle: PRESENT_MIDDLE };

/** ἔλιπον, ἐλιπόμην: the endings of the present, with other accents (Smyth 384). */
export const THEMATIC_AORIST: VoicePair = {
  active: {
    ...PRESENT_ACTIVE,
    indicative: undefined,
    infinitive: 'εῖν',
    participles: [{ type: 'ών' }],
  },
  middle: {
    ...PRESENT_MIDDLE,
    indicative: undefined,
    imperative: { ...PRESENT_MIDDLE.imperative, singular: { second: 'οῦ', third: 'εσθω' } },
    infinitive: 'έσθαι',
  },
};

function selectFutureMoods({
  indicative,
  optative,
  infinitive,
  participles,
}: Conjugation = {}): Conjugation {
  return { indicative, optative, infinitive, participles };
}

/** The future has the endings of a present, but no past tense, subjunctive or imperative. */
export function deriveFutureEndings(present: VoicePair): VoicePair {
  return { active: selectFutureMoods(present.active), middle: selectFutureMoods(present.middle) };
}
