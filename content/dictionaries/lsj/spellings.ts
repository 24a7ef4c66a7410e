import {
  ACUTE,
  BREVE,
  CIRCUMFLEX,
  DIAERESIS,
  GRAVE,
  IOTA_SUBSCRIPT,
  MACRON,
} from '@/lib/greek/diacritics';

import type { SpellingRule } from '../spellingRules';

/** From the lexicon's Attic spelling to the spelling under which LSJ may list the word. */
export const DIALECT_RULES: SpellingRule[] = [
  [/ττ/g, 'σσ'],
  [/ρρ/, 'ρσ'],
  [/ῄσκ/, 'ήσκ'],
  [/ώζ/, 'ῴζ'],
  [/κλῄω$/, 'κλείω'],
  [/μείγνυ/, 'μίγνυ'],
  [/κτίρω$/, 'κτείρω'],
  [/ους$/, 'οος'],
  [/οῦς$/, 'όος'],
  [/οῦς$/, 'εός'],
  [/ῆ$/, 'έη'],
  [/^ξ(?=[υύ])/, 'σ'],
];

/** From a verb's headword to the other voice or person under which LSJ may list it. */
export const VERB_RULES: SpellingRule[] = [
  [/ομαι$/, 'ω'],
  [/ομαι$/, 'ωμι'],
  [/[αε]μαι$/, 'ημι'],
  [/υμαι$/, 'υμι'],
  [/ει$/, 'ω'],
  [/ω$/, 'ομαι'],
];

/** From the loose key of an adverb or a noun to that of the adjective under which LSJ has it. */
export const ADJECTIVE_RULES: SpellingRule[] = [
  [/(?:ως|ον|η|α)$/, 'ος'],
  [/(?:ως|ες)$/, 'ης'],
  [/εως$/, 'υς'],
  [/ονως$/, 'ων'],
  [/εντως$/, 'εις'],
];

const EDITORIAL_MARK_PATTERN = new RegExp(
  `${MACRON}|${BREVE}|${DIAERESIS}|(?<=.)-(?=.)|[*†,. ]`,
  'g',
);
const UNSTABLE_MARK_PATTERN = new RegExp([ACUTE, GRAVE, CIRCUMFLEX, IOTA_SUBSCRIPT].join('|'), 'g');

/** Returns `spelling` without LSJ's length marks and word-internal hyphens. */
export function createExactKey(spelling: string): string {
  return spelling.normalize('NFD').replace(EDITORIAL_MARK_PATTERN, '');
}

/** Also removes the marks on which editors disagree (ἕτοιμος, ἑτοῖμος), but keeps breathings. */
export function createLooseKey(spelling: string): string {
  return createExactKey(spelling).replace(UNSTABLE_MARK_PATTERN, '').toLowerCase();
}
