import type { Degree, Gender, Tense } from '@/lib/grammar/features';

export interface VerbForms {
  base: string;
  thirdPerson: string;
  past: string;
  pastParticiple: string;
  presentParticiple: string;
}

/** One English meaning of a Greek verb. A flag that is false is absent, to keep the JSON small. */
export interface VerbSense extends VerbForms {
  /** The uninflected words after the verb: "out" in "carry out", "afraid" in "be afraid". */
  complement?: string;
  isIntransitive?: true;
  isStative?: true;
  isImpersonal?: true;
  /** Set if the present indicative has future meaning: εἶμι "I will go". */
  isFuturate?: true;
}

export const OTHER_SENSE_KEYS = [
  'middle',
  'futureMiddle',
  'aoristMiddle',
  'perfectMiddle',
  'passive',
  'secondAorist',
  'secondPerfect',
  'perfect',
  'perfective',
  'passivePerfective',
  'imperative',
  'participle',
] as const;
export type OtherSenseKey = (typeof OTHER_SENSE_KEYS)[number];

export interface VerbInflections {
  kind: 'verb';
  senses: { main: VerbSense } & Partial<Record<OtherSenseKey, VerbSense>>;
  /**
   * Set if the headword is not active. A middle deponent has an aorist middle, so its passive forms
   * are true passives. A passive deponent's passive forms have the active meaning.
   */
  deponent?: 'middle' | 'passive';
  /** The tenses in which a verb with an active headword has no active forms. */
  tensesWithoutActive?: Tense[];
}

export interface NounInflections {
  kind: 'noun';
  singular: string;
  plural: string;
  /** The singular term of address, if it differs: "sir" for "gentleman". */
  vocative?: string;
}

/** A degree that is formed with "more" or "most" is absent. */
export type DegreeForms = Partial<Record<Degree, string>>;

export interface AdjectiveInflections extends DegreeForms {
  kind: 'adjective';
  positive: string;
  /** Set if the adjective follows its noun: "one worthy of praise". */
  isPostpositive?: true;
}

export interface PronounForms extends DegreeForms {
  subject: string;
  object: string;
  possessive?: string;
  /** The second meaning of the strong forms of Modern αυτός. */
  demonstrative?: string;
}

/** Pronouns, articles, numerals and quantifiers: the words that take neither "the" nor "one". */
export interface PronounInflections {
  kind: 'pronoun';
  singular: Record<Gender, PronounForms>;
  plural: Record<Gender, PronounForms>;
}

export interface UninflectedGloss {
  kind: 'uninflected';
  text: string;
}

/** The English words, derived at build time, from which the gloss of each form is composed. */
export type GlossInflections =
  VerbInflections | NounInflections | AdjectiveInflections | PronounInflections | UninflectedGloss;
