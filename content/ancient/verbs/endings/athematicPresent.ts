import { mapEndings, type Conjugation } from '../conjugation';
import { FIRST_AORIST_MIDDLE, SECOND_AORIST_PASSIVE } from './aorist';
import { PRESENT_ACTIVE, PRESENT_MIDDLE } from './thematic';

// The endings of the -μι verbs include the final vowel of the stem (Smyth 416–418).

/** ἵστημι. */
// prettier-ignore
export const ALPHA_PRESENT_ACTIVE: Conjugation = {
  indicative: {
    singular: { first: 'ημι',           second: 'ης',          third: 'ησι(ν)' },
    plural:   { first: 'αμεν',          second: 'ατε',         third: 'ᾶσι(ν)' },
  },
  past: {
    singular: { first: 'ην',            second: 'ης',          third: 'η' },
    plural:   { first: 'αμεν',          second: 'ατε',         third: 'ασαν' },
  },
  optative: {
    singular: { first: 'αίην',          second: 'αίης',        third: 'αίη' },
    plural:   { first: 'αῖμεν / αίημεν', second: 'αῖτε / αίητε', third: 'αῖεν / αίησαν' },
  },
  imperative: {
    singular: {                         second: 'η',           third: 'ατω' },
    plural:   {                         second: 'ατε',         third: 'αντων / ατωσαν' },
  },
  subjunctive: SECOND_AORIST_PASSIVE.subjunctive,
  infinitive: 'άναι',
  participles: [{ type: 'άς' }],
};

/** ἵσταμαι. */
// prettier-ignore
export const ALPHA_PRESENT_MIDDLE: Conjugation = {
  indicative: {
    singular: { first: 'αμαι',   second: 'ασαι',  third: 'αται' },
    plural:   { first: 'αμεθα',  second: 'ασθε',  third: 'ανται' },
  },
  past: {
    singular: { first: 'αμην',   second: 'ασο',   third: 'ατο' },
    plural:   { first: 'αμεθα',  second: 'ασθε',  third: 'αντο' },
  },
  subjunctive: {
    singular: { first: 'ῶμαι',   second: 'ῇ',     third: 'ῆται' },
    plural:   { first: 'ώμεθα',  second: 'ῆσθε',  third: 'ῶνται' },
  },
  optative: {
    singular: { first: 'αίμην',  second: 'αῖο',   third: 'αῖτο' },
    plural:   { first: 'αίμεθα', second: 'αῖσθε', third: 'αῖντο' },
  },
  imperative: {
    singular: {                  second: 'ασο',   third: 'ασθω' },
    plural:   {                  second: 'ασθε',  third: 'ασθων / ασθωσαν' },
  },
  infinitive: 'ασθαι',
  participles: [{ prefix: 'α', type: 'μενος' }],
};

/** δύναμαι, ἐπίσταμαι: recessive δύνωμαι and δύναιτο, and ἐδύνω (Smyth 424 c, 465 b). */
export const ALPHA_PRESENT_DEPONENT: Conjugation = {
  ...FIRST_AORIST_MIDDLE,
  indicative: ALPHA_PRESENT_MIDDLE.indicative,
  past: {
    ...ALPHA_PRESENT_MIDDLE.past,
    singular: { first: 'αμην', second: 'ω / ασο', third: 'ατο' },
  },
  imperative: {
    ...ALPHA_PRESENT_MIDDLE.imperative,
    singular: { second: 'ασο / ω', third: 'ασθω' },
  },
};

/** τίθημι. */
// prettier-ignore
export const EPSILON_PRESENT_ACTIVE: Conjugation = {
  indicative: {
    singular: { first: 'ημι',  second: 'ης / εῖς', third: 'ησι(ν)' },
    plural:   { first: 'εμεν', second: 'ετε',     third: 'εᾱσι(ν)' },
  },
  past: {
    singular: { first: 'ην',   second: 'εις',     third: 'ει' },
    plural:   { first: 'εμεν', second: 'ετε',     third: 'εσαν' },
  },
  imperative: {
    singular: {                second: 'ει',      third: 'ετω' },
    plural:   {                second: 'ετε',     third: 'εντων / ετωσαν' },
  },
  subjunctive: SECOND_AORIST_PASSIVE.subjunctive,
  optative: SECOND_AORIST_PASSIVE.optative,
  infinitive: 'έναι',
  participles: [{ type: 'είς' }],
};

/** τίθεμαι. The optative also has forms in -οι- (Smyth 746 c). */
// prettier-ignore
export const EPSILON_PRESENT_MIDDLE: Conjugation = {
  indicative: {
    singular: { first: 'εμαι',           second: 'εσαι',         third: 'εται' },
    plural:   { first: 'εμεθα',          second: 'εσθε',         third: 'ενται' },
  },
  past: {
    singular: { first: 'εμην',           second: 'εσο',          third: 'ετο' },
    plural:   { first: 'εμεθα',          second: 'εσθε',         third: 'εντο' },
  },
  optative: {
    singular: { first: 'είμην',          second: 'εῖο',          third: 'εῖτο / οῖτο' },
    plural:   { first: 'είμεθα / οίμεθα', second: 'εῖσθε / οῖσθε', third: 'εῖντο / οῖντο' },
  },
  imperative: {
    singular: {                          second: 'εσο',          third: 'εσθω' },
    plural:   {                          second: 'εσθε',         third: 'εσθων / εσθωσαν' },
  },
  subjunctive: ALPHA_PRESENT_MIDDLE.subjunctive,
  infinitive: 'εσθαι',
  participles: [{ prefix: 'ε', type: 'μενος' }],
};

/** δίδωμι. */
// prettier-ignore
export const OMICRON_PRESENT_ACTIVE: Conjugation = {
  indicative: {
    singular: { first: 'ωμι',           second: 'ως',          third: 'ωσι(ν)' },
    plural:   { first: 'ομεν',          second: 'οτε',         third: 'οᾱσι(ν)' },
  },
  past: {
    singular: { first: 'ουν',           second: 'ους',         third: 'ου' },
    plural:   { first: 'ομεν',          second: 'οτε',         third: 'οσαν' },
  },
  subjunctive: {
    singular: { first: 'ῶ',             second: 'ῷς',          third: 'ῷ' },
    plural:   { first: 'ῶμεν',          second: 'ῶτε',         third: 'ῶσι(ν)' },
  },
  optative: {
    singular: { first: 'οίην',          second: 'οίης',        third: 'οίη' },
    plural:   { first: 'οῖμεν / οίημεν', second: 'οῖτε / οίητε', third: 'οῖεν / οίησαν' },
  },
  imperative: {
    singular: {                         second: 'ου',          third: 'οτω' },
    plural:   {                         second: 'οτε',         third: 'οντων / οτωσαν' },
  },
  infinitive: 'όναι',
  participles: [{ type: 'ούς' }],
};

/** δίδομαι. */
// prettier-ignore
export const OMICRON_PRESENT_MIDDLE: Conjugation = {
  indicative: {
    singular: { first: 'ομαι',   second: 'οσαι',  third: 'οται' },
    plural:   { first: 'ομεθα',  second: 'οσθε',  third: 'ονται' },
  },
  past: {
    singular: { first: 'ομην',   second: 'οσο',   third: 'οτο' },
    plural:   { first: 'ομεθα',  second: 'οσθε',  third: 'οντο' },
  },
  subjunctive: {
    singular: { first: 'ῶμαι',   second: 'ῷ',     third: 'ῶται' },
    plural:   { first: 'ώμεθα',  second: 'ῶσθε',  third: 'ῶνται' },
  },
  optative: {
    singular: { first: 'οίμην',  second: 'οῖο',   third: 'οῖτο' },
    plural:   { first: 'οίμεθα', second: 'οῖσθε', third: 'οῖντο' },
  },
  imperative: {
    singular: {                  second: 'οσο',   third: 'οσθω' },
    plural:   {                  second: 'οσθε',  third: 'οσθων / οσθωσαν' },
  },
  infinitive: 'οσθαι',
  participles: [{ prefix: 'ο', type: 'μενος' }],
};

/** The subjunctive and optative of -νυμι verbs are thematic: δεικνύω, δεικνύοιμι. */
function deriveUpsilonMoods({ subjunctive, optative }: Conjugation): Conjugation {
  return mapEndings({ subjunctive, optative }, (ending) => `υ${ending}`);
}

/** δείκνυμι. */
// prettier-ignore
export const UPSILON_PRESENT_ACTIVE: Conjugation = {
  ...deriveUpsilonMoods(PRESENT_ACTIVE),
  indicative: {
    singular: { first: 'ῡμι',  second: 'ῡς',  third: 'ῡσι(ν)' },
    plural:   { first: 'υμεν', second: 'υτε', third: 'υᾱσι(ν)' },
  },
  past: {
    singular: { first: 'ῡν',   second: 'ῡς',  third: 'ῡ' },
    plural:   { first: 'υμεν', second: 'υτε', third: 'υσαν' },
  },
  imperative: {
    singular: {                second: 'ῡ',   third: 'υτω' },
    plural:   {                second: 'υτε', third: 'υντων / υτωσαν' },
  },
  infinitive: 'ύναι',
  participles: [{ type: 'ύς' }],
};

/** δείκνυμαι. */
// prettier-ignore
export const UPSILON_PRESENT_MIDDLE: Conjugation = {
  ...deriveUpsilonMoods(PRESENT_MIDDLE),
  indicative: {
    singular: { first: 'υμαι',  second: 'υσαι', third: 'υται' },
    plural:   { first: 'υμεθα', second: 'υσθε', third: 'υνται' },
  },
  past: {
    singular: { first: 'υμην',  second: 'υσο',  third: 'υτο' },
    plural:   { first: 'υμεθα', second: 'υσθε', third: 'υντο' },
  },
  imperative: {
    singular: {                 second: 'υσο',  third: 'υσθω' },
    plural:   {                 second: 'υσθε', third: 'υσθων / υσθωσαν' },
  },
  infinitive: 'υσθαι',
  participles: [{ prefix: 'υ', type: 'μενος' }],
};
