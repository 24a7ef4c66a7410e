import type { Conjugation } from '../conjugation';
import { PRESENT_ACTIVE } from './thematic';

/** λέλυκα, ἐλελύκη. The pluperfect endings with ει throughout are later Attic (Smyth 701). */
// prettier-ignore
export const PERFECT_ACTIVE: Conjugation = {
  indicative: {
    singular: { first: 'α',           second: 'ας',        third: 'ε(ν)' },
    plural:   { first: 'αμεν',        second: 'ατε',       third: 'ᾱσι(ν)' },
  },
  past: {
    singular: { first: 'η / ειν',      second: 'ης / εις',   third: 'ει(ν)' },
    plural:   { first: 'εμεν / ειμεν', second: 'ετε / ειτε', third: 'εσαν / εισαν' },
  },
  subjunctive: PRESENT_ACTIVE.subjunctive,
  optative: PRESENT_ACTIVE.optative,
  imperative: PRESENT_ACTIVE.imperative,
  infinitive: 'έναι',
  participles: [{ type: 'ώς' }],
};

/** λέλυμαι, ἐλελύμην. The subjunctive and optative are periphrastic (Smyth 383). */
// prettier-ignore
export const PERFECT_MIDDLE: Conjugation = {
  indicative: {
    singular: { first: 'μαι',  second: 'σαι', third: 'ται' },
    plural:   { first: 'μεθα', second: 'σθε', third: 'νται' },
  },
  past: {
    singular: { first: 'μην',  second: 'σο',  third: 'το' },
    plural:   { first: 'μεθα', second: 'σθε', third: 'ντο' },
  },
  imperative: {
    singular: {                second: 'σο',  third: 'σθω' },
    plural:   {                second: 'σθε', third: 'σθων / σθωσαν' },
  },
  infinitive: 'σθαι',
  hasPenultInfinitive: true,
  participles: [{ type: 'μένος' }],
};
