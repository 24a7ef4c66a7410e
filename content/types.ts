import type { Language, PartOfSpeech } from '@/lib/grammar/categories';
import type { Features, Gender } from '@/lib/grammar/features';

/** One paradigm cell, as a morphology engine generates it. All text is NFC, without length marks. */
export interface InflectedForm {
  /** Unique within a lemma. Empty for an uninflected word. A noun's cells omit `gender`. */
  features: Features;
  text: string;
  /** Other standard spellings of this cell, each written out in full. */
  alternatives: string[];
  /** Index in `text` at which the ending starts, or null if the form cannot be segmented. */
  endingIndex: number | null;
}

export interface StudyForm extends InflectedForm {
  isCommon: boolean;
  /** True for the cell of an inflected word that serves as its headword. */
  isCitation: boolean;
  /** Estimated fraction of the lemma's tokens that are this form. A lemma's shares add up to 1. */
  share: number;
}

export interface Paradigm {
  /** In new-card order: common forms first, the citation form last. */
  forms: StudyForm[];
  /** What a dictionary prints after the headword, such as "-ου, ὁ" or "-ή, -ό". */
  citationSuffix: string | null;
  /** Empty except for verbs. */
  principalParts: string[];
}

/** The lexicon columns from which English glosses are generated, as written in the row. */
export interface GlossColumns {
  gloss: string;
  usage: string;
  otherGlosses: string;
}

/** One validated lexicon row. */
export interface LexiconEntry extends GlossColumns {
  id: string;
  language: Language;
  headword: string;
  /** Other accepted spellings of the headword, such as πράσσω for πράττω. */
  alternativeHeadwords: string[];
  /**
   * The headword with the facts that its spelling omits. Ancient: U+0304 on each long α, ι and υ.
   * Modern: U+032F after each unstressed /i/ spelling that is a glide (synizesis).
   */
  phoneticSpelling: string;
  partOfSpeech: PartOfSpeech;
  gender: Gender | null;
  frequencyPerMillion: number;
  /** The structured etymology, as written in the row. Empty if none is recorded. */
  etymology: string;
  /** `filePath:lineNumber` of the row, for error messages. */
  location: string;
  generateParadigm: () => Paradigm;
}

/** One measured rate of `content:verify`. */
export interface VerificationResult {
  label: string;
  matchCount: number;
  totalCount: number;
  /** The lowest passing value of `matchCount / totalCount`, or null if the rate is only reported. */
  minimumRate: number | null;
  /** One line per mismatch. */
  mismatches: string[];
}
