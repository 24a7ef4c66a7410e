import type { CaseTable } from './caseTable';

/** Smyth 216–227. */
// prettier-ignore
const FIRST_DECLENSION = {
  τιμή: {
    singular: { nominative: 'η',  genitive: 'ης', dative: 'ῃ',   accusative: 'ην', vocative: 'η' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  χώρα: {
    singular: { nominative: 'ᾱ',  genitive: 'ᾱς', dative: 'ᾳ',   accusative: 'ᾱν', vocative: 'ᾱ' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  μοῖρα: {
    singular: { nominative: 'α',  genitive: 'ᾱς', dative: 'ᾳ',   accusative: 'αν', vocative: 'α' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  θάλαττα: {
    singular: { nominative: 'α',  genitive: 'ης', dative: 'ῃ',   accusative: 'αν', vocative: 'α' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  // Nouns in -της, and compounds in -άρχης, -μέτρης, -πώλης and -τρίβης.
  πολίτης: {
    singular: { nominative: 'ης', genitive: 'ου', dative: 'ῃ',   accusative: 'ην', vocative: 'α' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  τελώνης: {
    singular: { nominative: 'ης', genitive: 'ου', dative: 'ῃ',   accusative: 'ην', vocative: 'η' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  νεανίας: {
    singular: { nominative: 'ᾱς', genitive: 'ου', dative: 'ᾳ',   accusative: 'ᾱν', vocative: 'ᾱ' },
    plural:   { nominative: 'αι', genitive: 'ῶν', dative: 'αις', accusative: 'ᾱς', vocative: 'αι' },
  },
  συκῆ: {
    singular: { nominative: 'ῆ',  genitive: 'ῆς', dative: 'ῇ',   accusative: 'ῆν', vocative: 'ῆ' },
    plural:   { nominative: 'αῖ', genitive: 'ῶν', dative: 'αῖς', accusative: 'ᾶς', vocative: 'αῖ' },
  },
  μνᾶ: {
    singular: { nominative: 'ᾶ',  genitive: 'ᾶς', dative: 'ᾷ',   accusative: 'ᾶν', vocative: 'ᾶ' },
    plural:   { nominative: 'αῖ', genitive: 'ῶν', dative: 'αῖς', accusative: 'ᾶς', vocative: 'αῖ' },
  },
} satisfies Record<string, CaseTable>;

/** Smyth 231–239. */
// prettier-ignore
const SECOND_DECLENSION = {
  λόγος: {
    singular: { nominative: 'ος', genitive: 'ου', dative: 'ῳ',   accusative: 'ον',  vocative: 'ε' },
    plural:   { nominative: 'οι', genitive: 'ων', dative: 'οις', accusative: 'ους', vocative: 'οι' },
  },
  δῶρον: {
    singular: { nominative: 'ον', genitive: 'ου', dative: 'ῳ',   accusative: 'ον', vocative: 'ον' },
    plural:   { nominative: 'α',  genitive: 'ων', dative: 'οις', accusative: 'α',  vocative: 'α' },
  },
  νοῦς: {
    singular: { nominative: 'οῦς', genitive: 'οῦ', dative: 'ῷ',   accusative: 'οῦν', vocative: 'οῦ' },
    plural:   { nominative: 'οῖ',  genitive: 'ῶν', dative: 'οῖς', accusative: 'οῦς', vocative: 'οῖ' },
  },
  περίπλους: {
    singular: { nominative: 'ους', genitive: 'ου', dative: 'ῳ',   accusative: 'ουν', vocative: 'ου' },
    plural:   { nominative: 'οι',  genitive: 'ων', dative: 'οις', accusative: 'ους', vocative: 'οι' },
  },
  ὀστοῦν: {
    singular: { nominative: 'οῦν', genitive: 'οῦ', dative: 'ῷ',   accusative: 'οῦν', vocative: 'οῦν' },
    plural:   { nominative: 'ᾶ',   genitive: 'ῶν', dative: 'οῖς', accusative: 'ᾶ',   vocative: 'ᾶ' },
  },
  // The Attic declension. The breve makes ω count as short, so that the accent never changes.
  νεώς: {
    singular: { nominative: 'ω̆ς', genitive: 'ω̆',  dative: 'ῳ̆',  accusative: 'ω̆ν', vocative: 'ω̆ς' },
    plural:   { nominative: 'ῳ̆',  genitive: 'ω̆ν', dative: 'ῳ̆ς', accusative: 'ω̆ς', vocative: 'ῳ̆' },
  },
} satisfies Record<string, CaseTable>;

/** Stems in σ and in a vowel (Smyth 263–279). The ω of -εως and -εων counts as short. */
// prettier-ignore
const THIRD_DECLENSION = {
  γένος: {
    singular: { nominative: 'ος', genitive: 'ους', dative: 'ει',     accusative: 'ος', vocative: 'ος' },
    plural:   { nominative: 'η',  genitive: 'ῶν',  dative: 'εσι(ν)', accusative: 'η',  vocative: 'η' },
  },
  γέρας: {
    singular: { nominative: 'ας', genitive: 'ως', dative: 'ᾳ / αι', accusative: 'ας', vocative: 'ας' },
    plural:   { nominative: 'ᾱ',  genitive: 'ῶν', dative: 'ασι(ν)', accusative: 'ᾱ',  vocative: 'ᾱ' },
  },
  πόλις: {
    singular: { nominative: 'ις',  genitive: 'εω̆ς', dative: 'ει',     accusative: 'ιν',  vocative: 'ι' },
    plural:   { nominative: 'εις', genitive: 'εω̆ν', dative: 'εσι(ν)', accusative: 'εις', vocative: 'εις' },
  },
  // Poetic words whose stem keeps its ι in every case.
  πόρτις: {
    singular: { nominative: 'ις',  genitive: 'ιος', dative: 'ῑ / ιϊ', accusative: 'ιν',  vocative: 'ι' },
    plural:   { nominative: 'ιες', genitive: 'ιων', dative: 'ισι(ν)', accusative: 'ιας', vocative: 'ιες' },
  },
  πῆχυς: {
    singular: { nominative: 'υς',  genitive: 'εω̆ς', dative: 'ει',     accusative: 'υν',  vocative: 'υ' },
    plural:   { nominative: 'εις', genitive: 'εω̆ν', dative: 'εσι(ν)', accusative: 'εις', vocative: 'εις' },
  },
  ἰχθύς: {
    singular: { nominative: 'ύς',  genitive: 'ύος', dative: 'ύϊ / ύι', accusative: 'ύν',       vocative: 'ύ' },
    plural:   { nominative: 'ύες', genitive: 'ύων', dative: 'ύσι(ν)',  accusative: 'ῦς / ύας', vocative: 'ύες' },
  },
  βότρυς: {
    singular: { nominative: 'υς',  genitive: 'υος', dative: 'υϊ / υι', accusative: 'υν',       vocative: 'υ' },
    plural:   { nominative: 'υες', genitive: 'υων', dative: 'υσι(ν)',  accusative: 'ῡς / υας', vocative: 'υες' },
  },
  βασιλεύς: {
    singular: { nominative: 'εύς',      genitive: 'έως', dative: 'εῖ',      accusative: 'έᾱ',  vocative: 'εῦ' },
    plural:   { nominative: 'εῖς / ῆς', genitive: 'έων', dative: 'εῦσι(ν)', accusative: 'έᾱς', vocative: 'εῖς / ῆς' },
  },
  πειθώ: {
    singular: { nominative: 'ώ', genitive: 'οῦς', dative: 'οῖ', accusative: 'ώ', vocative: 'οῖ' },
    plural:   {},
  },
} satisfies Record<string, CaseTable>;

/** The endings of each class whose stem follows from the nominative. A model word names the class. */
export const NOUN_ENDINGS = { ...FIRST_DECLENSION, ...SECOND_DECLENSION, ...THIRD_DECLENSION };
