import { mapEndings, type Conjugation, type VoicePair } from '../conjugation';
import { PRESENT_ACTIVE, PRESENT_MIDDLE } from './thematic';

/** ἔλυσα, ἔφηνα (Smyth 383). */
// prettier-ignore
const FIRST_AORIST_ACTIVE: Conjugation = {
  past: {
    singular: { first: 'α',     second: 'ας',        third: 'ε(ν)' },
    plural:   { first: 'αμεν',  second: 'ατε',       third: 'αν' },
  },
  optative: {
    singular: { first: 'αιμι',  second: 'ειας / αις', third: 'ειε(ν) / αι' },
    plural:   { first: 'αιμεν', second: 'αιτε',      third: 'ειαν / αιεν' },
  },
  imperative: {
    singular: {                 second: 'ον',        third: 'ατω' },
    plural:   {                 second: 'ατε',       third: 'αντων / ατωσαν' },
  },
  subjunctive: PRESENT_ACTIVE.subjunctive,
  infinitive: 'αι',
  hasPenultInfinitive: true,
  participles: [{ type: 'ας' }],
};

/** ἐλυσάμην (Smyth 383). */
// prettier-ignore
export const FIRST_AORIST_MIDDLE: Conjugation = {
  past: {
    singular: { first: 'αμην',   second: 'ω',     third: 'ατο' },
    plural:   { first: 'αμεθα',  second: 'ασθε',  third: 'αντο' },
  },
  optative: {
    singular: { first: 'αιμην',  second: 'αιο',   third: 'αιτο' },
    plural:   { first: 'αιμεθα', second: 'αισθε', third: 'αιντο' },
  },
  imperative: {
    singular: {                  second: 'αι',    third: 'ασθω' },
    plural:   {                  second: 'ασθε',  third: 'ασθων / ασθωσαν' },
  },
  subjunctive: PRESENT_MIDDLE.subjunctive,
  infinitive: 'ασθαι',
  participles: [{ prefix: 'α', type: 'μενος' }],
};

export const FIRST_AORIST: VoicePair = { active: FIRST_AORIST_ACTIVE, middle: FIRST_AORIST_MIDDLE };

/** ἐφάνην (Smyth 402). */
// prettier-ignore
export const SECOND_AORIST_PASSIVE: Conjugation = {
  past: {
    singular: { first: 'ην',            second: 'ης',          third: 'η' },
    plural:   { first: 'ημεν',          second: 'ητε',         third: 'ησαν' },
  },
  subjunctive: {
    singular: { first: 'ῶ',             second: 'ῇς',          third: 'ῇ' },
    plural:   { first: 'ῶμεν',          second: 'ῆτε',         third: 'ῶσι(ν)' },
  },
  optative: {
    singular: { first: 'είην',          second: 'είης',        third: 'είη' },
    plural:   { first: 'εῖμεν / είημεν', second: 'εῖτε / είητε', third: 'εῖεν / είησαν' },
  },
  imperative: {
    singular: {                         second: 'ηθι',         third: 'ητω' },
    plural:   {                         second: 'ητε',         third: 'εντων / ητωσαν' },
  },
  infinitive: 'ῆναι',
  participles: [{ type: 'είς' }],
};

/** ἐλύθην. The imperative ending -θι loses its aspiration after θ: λύθητι (Smyth 125 b). */
export const FIRST_AORIST_PASSIVE: Conjugation = mapEndings(
  {
    ...SECOND_AORIST_PASSIVE,
    imperative: { ...SECOND_AORIST_PASSIVE.imperative, singular: { second: 'ητι', third: 'ητω' } },
    participles: [{ prefix: 'θ', type: 'είς' }],
  },
  (ending) => `θ${ending}`,
);
