import type { Conjugation, PersonalEndings } from './conjugation';

const UNSTRESSED_NONPAST_ENDINGS: PersonalEndings = {
  singular: { first: ['ω'], second: ['εις'], third: ['ει'] },
  plural: { first: ['ουμε'], second: ['ετε'], third: ['ουν', 'ουνε'] },
};

const STRESSED_NONPAST_ENDINGS: PersonalEndings = {
  singular: { first: ['ώ'], second: ['είς'], third: ['εί'] },
  plural: { first: ['ούμε'], second: ['είτε'], third: ['ούν', 'ούνε'] },
};

const CONTRACTED_NONPAST_ENDINGS: PersonalEndings = {
  singular: { first: ['ω'], second: ['ς'], third: ['ει'] },
  plural: { first: ['με'], second: ['τε'], third: ['νε', 'ν'] },
};

const PAST_ENDINGS: PersonalEndings = {
  singular: { first: ['α'], second: ['ες'], third: ['ε'] },
  plural: { first: ['αμε'], second: ['ατε'], third: ['αν', 'ανε'] },
};

const STRESSED_IMPERFECT_ENDINGS: PersonalEndings = {
  singular: { first: ['ούσα'], second: ['ούσες'], third: ['ούσε'] },
  plural: { first: ['ούσαμε'], second: ['ούσατε'], third: ['ούσαν', 'ούσανε'] },
};

/** A conjugation is named after its first person, with the second person where that is ambiguous. */
export const ACTIVE_CONJUGATIONS = {
  // First conjugation: γράφω
  ω: {
    present: UNSTRESSED_NONPAST_ENDINGS,
    imperfect: PAST_ENDINGS,
    imperative: { singular: [{ text: 'ε', stress: 'antepenult' }], plural: ['ετε'] },
    gerund: ['οντας'],
  },
  // Contracted verbs, whose other forms keep a γ: ακούω, ακούς, άκουγα
  'ω(ς)': {
    present: CONTRACTED_NONPAST_ENDINGS,
    imperfect: {
      singular: { first: ['γα'], second: ['γες'], third: ['γε'] },
      plural: { first: ['γαμε'], second: ['γατε'], third: ['γαν', 'γανε'] },
    },
    imperative: { singular: [{ text: 'γε', stress: 'antepenult' }], plural: ['τε', 'γετε'] },
    gerund: ['γοντας'],
  },
  // Second conjugation, first class: αγαπάω
  άω: {
    present: {
      singular: { first: ['άω', 'ώ'], second: ['άς'], third: ['άει', 'ά'] },
      plural: { first: ['άμε', 'ούμε'], second: ['άτε'], third: ['άνε', 'ούν', 'άν', 'ούνε'] },
    },
    imperfect: {
      singular: { first: ['ούσα', 'αγα'], second: ['ούσες', 'αγες'], third: ['ούσε', 'αγε'] },
      plural: {
        first: ['ούσαμε', 'αγαμε'],
        second: ['ούσατε', 'αγατε'],
        third: ['ούσαν', 'ούσανε', 'αγαν', 'αγανε'],
      },
    },
    imperative: {
      singular: [
        { text: 'α', stress: 'penult' },
        { text: 'αγε', stress: 'antepenult' },
      ],
      plural: ['άτε'],
    },
    gerund: ['ώντας'],
  },
  // Learned verbs of the first class that also have the colloquial present: εκτιμώ, εκτιμάει
  'ώ(άει)': {
    present: {
      singular: { first: ['ώ', 'άω'], second: ['άς'], third: ['ά', 'άει'] },
      plural: { first: ['ούμε', 'άμε'], second: ['άτε'], third: ['ούν', 'άνε', 'ούνε'] },
    },
    imperfect: STRESSED_IMPERFECT_ENDINGS,
    imperative: { singular: [], plural: ['άτε'] },
    gerund: ['ώντας'],
  },
  // Learned verbs of the first class: συνιστώ, συνιστάς
  'ώ(άς)': {
    present: {
      singular: { first: ['ώ'], second: ['άς'], third: ['ά'] },
      plural: { first: ['ούμε'], second: ['άτε'], third: ['ούν', 'ούνε'] },
    },
    imperfect: STRESSED_IMPERFECT_ENDINGS,
    imperative: { singular: [], plural: ['άτε'] },
    gerund: ['ώντας'],
  },
  // Second conjugation, second class: θεωρώ
  ώ: {
    present: STRESSED_NONPAST_ENDINGS,
    imperfect: STRESSED_IMPERFECT_ENDINGS,
    imperative: { singular: [], plural: ['είτε'] },
    gerund: ['ώντας'],
  },
  // Ancient verbs in -όω: πληρώ, πληροίς
  'ώ(οίς)': {
    present: {
      singular: { first: ['ώ'], second: ['οίς'], third: ['οί'] },
      plural: { first: ['ούμε'], second: ['οίτε'], third: ['ούν'] },
    },
    imperfect: STRESSED_IMPERFECT_ENDINGS,
    imperative: { singular: [], plural: [] },
    gerund: ['ώντας'],
  },
} satisfies Record<string, Conjugation>;

/** The perfective non-past, which follows θα and να. Every passive stem takes `ώ`. */
export const PERFECTIVE_ENDINGS = {
  // γράψω
  ω: UNSTRESSED_NONPAST_ENDINGS,
  // φάω, φας
  'ω(ς)': CONTRACTED_NONPAST_ENDINGS,
  // δω, δεις; γραφτώ
  ώ: STRESSED_NONPAST_ENDINGS,
} satisfies Record<string, PersonalEndings>;

export const PAST_TENSE_ENDINGS = {
  // έγραψα
  α: PAST_ENDINGS,
  // A learned augment, which is not used before the two-syllable endings: διηύθυνα, διευθύναμε
  'α(αν)': {
    singular: PAST_ENDINGS.singular,
    plural: { first: [], second: [], third: ['αν'] },
  },
  // γράφτηκα
  ηκα: {
    singular: { first: ['ηκα'], second: ['ηκες'], third: ['ηκε'] },
    plural: { first: ['ήκαμε'], second: ['ήκατε'], third: ['ηκαν', 'ήκανε'] },
  },
  // The ancient aorist, without its obsolete first and second person plural: συνελήφθην
  ην: {
    singular: { first: ['ην'], second: ['ης'], third: ['η'] },
    plural: { first: [], second: [], third: ['ησαν'] },
  },
  // The ancient aorist, where only its third person survives: εξελέγη
  η: {
    singular: { first: [], second: [], third: ['η'] },
    plural: { first: [], second: [], third: ['ησαν'] },
  },
} satisfies Record<string, PersonalEndings>;
