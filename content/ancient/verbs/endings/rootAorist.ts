import type { Conjugation } from '../conjugation';
import { FIRST_AORIST_MIDDLE, SECOND_AORIST_PASSIVE } from './aorist';
import {
  ALPHA_PRESENT_ACTIVE,
  EPSILON_PRESENT_MIDDLE,
  OMICRON_PRESENT_ACTIVE,
  OMICRON_PRESENT_MIDDLE,
  UPSILON_PRESENT_ACTIVE,
} from './athematicPresent';

// The endings of the root aorists include the final vowel of the root (Smyth 416, 682–687).

/** ἔστην, ἔβην. */
// prettier-ignore
export const ETA_ROOT_ACTIVE: Conjugation = {
  ...SECOND_AORIST_PASSIVE,
  imperative: {
    singular: {  second: 'ηθι', third: 'ητω' },
    plural:   {  second: 'ητε', third: 'αντων / ητωσαν' },
  },
  optative: ALPHA_PRESENT_ACTIVE.optative,
  participles: [{ type: 'άς' }],
};

/** ἀπέδραν. */
// prettier-ignore
export const ALPHA_ROOT_ACTIVE: Conjugation = {
  ...ETA_ROOT_ACTIVE,
  past: {
    singular: { first: 'ᾱν',   second: 'ᾱς',  third: 'ᾱ' },
    plural:   { first: 'ᾱμεν', second: 'ᾱτε', third: 'ᾱσαν' },
  },
  subjunctive: {
    singular: { first: 'ῶ',    second: 'ᾷς',  third: 'ᾷ' },
    plural:   { first: 'ῶμεν', second: 'ᾶτε', third: 'ῶσι(ν)' },
  },
  imperative: {
    singular: {                second: 'ᾱθι', third: 'ᾱτω' },
    plural:   {                second: 'ᾱτε', third: 'αντων / ᾱτωσαν' },
  },
  infinitive: 'ᾶναι',
};

/** ἐπριάμην. */
export const ALPHA_ROOT_MIDDLE: Conjugation = {
  ...FIRST_AORIST_MIDDLE,
  imperative: { ...FIRST_AORIST_MIDDLE.imperative, singular: { second: 'ω', third: 'ασθω' } },
};

/** ἔθηκα, ἔθεμεν. */
// prettier-ignore
export const EPSILON_ROOT_ACTIVE: Conjugation = {
  ...SECOND_AORIST_PASSIVE,
  past: {
    singular: { first: 'ηκα',          second: 'ηκας',       third: 'ηκε(ν)' },
    plural:   { first: 'εμεν / ηκαμεν', second: 'ετε / ηκατε', third: 'εσαν / ηκαν' },
  },
  imperative: {
    singular: {                        second: 'ες',         third: 'ετω' },
    plural:   {                        second: 'ετε',        third: 'εντων / ετωσαν' },
  },
  infinitive: 'εῖναι',
};

/** ἐθέμην. */
export const EPSILON_ROOT_MIDDLE: Conjugation = {
  ...EPSILON_PRESENT_MIDDLE,
  indicative: undefined,
  past: { ...EPSILON_PRESENT_MIDDLE.past, singular: { first: 'εμην', second: 'ου', third: 'ετο' } },
  imperative: { ...EPSILON_PRESENT_MIDDLE.imperative, singular: { second: 'οῦ', third: 'εσθω' } },
  infinitive: 'έσθαι',
};

/** ἔδωκα, ἔδομεν. */
// prettier-ignore
export const OMICRON_ROOT_ACTIVE: Conjugation = {
  ...OMICRON_PRESENT_ACTIVE,
  indicative: undefined,
  past: {
    singular: { first: 'ωκα',          second: 'ωκας',       third: 'ωκε(ν)' },
    plural:   { first: 'ομεν / ωκαμεν', second: 'οτε / ωκατε', third: 'οσαν / ωκαν' },
  },
  imperative: {
    singular: {                        second: 'ος',         third: 'οτω' },
    plural:   {                        second: 'οτε',        third: 'οντων / οτωσαν' },
  },
  infinitive: 'οῦναι',
};

/** ἐδόμην. */
export const OMICRON_ROOT_MIDDLE: Conjugation = {
  ...OMICRON_PRESENT_MIDDLE,
  indicative: undefined,
  past: { ...OMICRON_PRESENT_MIDDLE.past, singular: { first: 'ομην', second: 'ου', third: 'οτο' } },
  imperative: { ...OMICRON_PRESENT_MIDDLE.imperative, singular: { second: 'οῦ', third: 'οσθω' } },
  infinitive: 'όσθαι',
};

/** ἔγνων. */
// prettier-ignore
export const OMEGA_ROOT_ACTIVE: Conjugation = {
  ...OMICRON_ROOT_ACTIVE,
  past: {
    singular: { first: 'ων',   second: 'ως',  third: 'ω' },
    plural:   { first: 'ωμεν', second: 'ωτε', third: 'ωσαν' },
  },
  imperative: {
    singular: {                second: 'ωθι', third: 'ωτω' },
    plural:   {                second: 'ωτε', third: 'οντων / ωτωσαν' },
  },
  infinitive: 'ῶναι',
};

/** ἔδυν, ἔφυν. Attic has no optative. */
// prettier-ignore
export const UPSILON_ROOT_ACTIVE: Conjugation = {
  past: {
    singular: { first: 'ῡν',   second: 'ῡς',  third: 'ῡ' },
    plural:   { first: 'ῡμεν', second: 'ῡτε', third: 'ῡσαν' },
  },
  imperative: {
    singular: {                second: 'ῡθι', third: 'ῡτω' },
    plural:   {                second: 'ῡτε', third: 'υντων / ῡτωσαν' },
  },
  subjunctive: UPSILON_PRESENT_ACTIVE.subjunctive,
  infinitive: 'ῦναι',
  participles: [{ type: 'ύς' }],
};
