import { readMirrorFile } from '@/content/sources/mirror';
import { FEATURE_NAMES, lookUpFeature } from '@/lib/grammar/features';
import type { FeatureName, Features, FeatureTable } from '@/lib/grammar/features';
import {
  ACUTE,
  CIRCUMFLEX,
  GRAVE,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from '@/lib/greek/diacritics';

import { removeAccent } from '../phonology/accent';

/** The Attic tokens that have the same lemma, tag and spelling. */
export interface CorpusForm {
  lemma: string;
  /** Nine positions, in the format of the Ancient Greek Dependency Treebank. */
  tag: string;
  text: string;
  tokenCount: number;
}

const CORPUS_FILE = 'derived/ancient_form_counts.tsv.gz';

const ENCLITIC_ACCENT_PATTERN = new RegExp(`(?<=(?:${ACUTE}|${CIRCUMFLEX}).*)${ACUTE}`);
/** The corpus marks elision with an apostrophe, and the parts of a split crasis with a hyphen. */
const PARTIAL_WORD_PATTERN = /[’'ʼ᾽-]/;
const CORONIS_PATTERN = new RegExp(
  `^[βγδζθκλμνξπστφχψ].*(?:${SMOOTH_BREATHING}|${ROUGH_BREATHING})`,
);

const TAG_INDEXES: Partial<Record<FeatureName, number>> = {
  person: 1,
  number: 2,
  tense: 3,
  mood: 4,
  voice: 5,
  gender: 6,
  case: 7,
};

/** The tag letters that agree with each feature value. */
// prettier-ignore
const TAG_LETTERS: FeatureTable = {
  person: { first: '1', second: '2', third: '3' },
  number: { singular: 's', plural: 'p' },
  tense: { present: 'p', imperfect: 'i', future: 'f', futureContinuous: '', aorist: 'a', perfect: 'r', pluperfect: 'l', futurePerfect: 't' },
  mood: { indicative: 'i', subjunctive: 's', optative: 'o', conditional: '', imperative: 'm', infinitive: 'n', participle: 'p' },
  voice: { active: 'a', middle: 'me', passive: 'pe', mediopassive: 'mpe' },
  gender: { m: 'mc', f: 'fc', n: 'n' },
  case: { nominative: 'n', genitive: 'g', dative: 'd', accusative: 'a', vocative: 'v' },
  degree: { comparative: 'c', superlative: 's' },
  variant: { secondAorist: '', secondPerfect: '', weak: '' },
};

/** Spells a token as it stands alone: in lower case, without a grave or an enclitic's accent. */
export function normalizeToken(token: string): string {
  const decomposedToken = token.toLowerCase().normalize('NFD').replaceAll(GRAVE, ACUTE);
  return decomposedToken.replace(ENCLITIC_ACCENT_PATTERN, '').normalize('NFC');
}

export function hasElisionOrCrasis(text: string): boolean {
  return PARTIAL_WORD_PATTERN.test(text) || CORONIS_PATTERN.test(text.normalize('NFD'));
}

/** A clitic gains or loses its accent in context (εἴ τινα), so either side may lack an accent. */
export function isSameWord(token: string, spelling: string): boolean {
  if (token.length !== spelling.length) return false;
  return token === spelling || token === removeAccent(spelling) || removeAccent(token) === spelling;
}

/** True if `tag` has every feature in `features` but degree and variant, which it marks unevenly. */
export function agreesWithTag(features: Features, tag: string): boolean {
  return FEATURE_NAMES.every((name) => {
    const tagIndex = TAG_INDEXES[name];
    const letters = lookUpFeature(TAG_LETTERS, features, name);
    return (
      tagIndex === undefined || letters === undefined || letters.includes(tag.charAt(tagIndex))
    );
  });
}

export function readAtticCorpus(): CorpusForm[] {
  const [, ...lines] = readMirrorFile(CORPUS_FILE).toString().trimEnd().split('\n');
  return lines.flatMap((line) => {
    const [lemma = '', tag = '', token = '', atticCount] = line.split('\t');
    const tokenCount = Number(atticCount);
    return tokenCount > 0 ? { lemma, tag, text: normalizeToken(token), tokenCount } : [];
  });
}

export function countTokens(corpusForms: CorpusForm[]): number {
  return corpusForms.reduce((sum, { tokenCount }) => sum + tokenCount, 0);
}
