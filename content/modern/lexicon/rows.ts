import { z } from 'zod';

import { FEATURE_VALUES } from '@/lib/grammar/features';

import { COMMON_COLUMNS } from '../../lexicon/readTable';
import { ADJECTIVE_DECLENSIONS } from '../nominals/adjectiveEndings';
import { NOUN_DECLENSIONS } from '../nominals/nounEndings';
import {
  ACTIVE_CONJUGATIONS,
  PAST_TENSE_ENDINGS,
  PERFECTIVE_ENDINGS,
} from '../verbs/activeEndings';
import { PASSIVE_CONJUGATIONS } from '../verbs/passiveEndings';
import {
  defineColumn,
  defineListColumn,
  definePrincipalPartColumn,
  parseAugment,
  parseKey,
  parseName,
  parseOverride,
  parseSelector,
  parseWord,
} from './columns';

export type InflectionClass<ClassName> = ClassName[] | 'indeclinable' | 'irregular';

function defineClassColumn<ClassName extends string>(
  declensions: Record<ClassName, unknown>,
): z.ZodType<InflectionClass<ClassName>, string> {
  return defineColumn((text) =>
    text === 'indeclinable' || text === 'irregular'
      ? text
      : text.split(' ').map((className) => parseKey(className, declensions)),
  );
}

export const UNINFLECTED_ROW = z.object({
  ...COMMON_COLUMNS,
  variants: defineListColumn(parseWord),
  synizesis: defineListColumn(parseWord),
});

const INFLECTED_ROW = UNINFLECTED_ROW.extend({
  overrides: defineListColumn(parseOverride),
  unusedCells: defineListColumn(parseSelector),
  commonCells: defineListColumn(parseSelector),
  rareCells: defineListColumn(parseSelector),
});

const NOMINAL_ROW = INFLECTED_ROW.extend({
  stress: defineListColumn(
    (text) => parseName(text, ['fixed', 'penult', 'final'] as const),
    'fixed',
  ),
});

export const NOUN_ROW = NOMINAL_ROW.extend({
  gender: defineColumn((text) =>
    text.split(' ').map((gender) => parseName(gender, FEATURE_VALUES.gender)),
  ),
  inflectionClass: defineClassColumn(NOUN_DECLENSIONS),
});

/** Adjectives, numerals, pronouns and articles. */
export const ADJECTIVE_ROW = NOMINAL_ROW.extend({
  inflectionClass: defineClassColumn(ADJECTIVE_DECLENSIONS),
  comparative: defineListColumn(parseWord),
  superlative: defineListColumn(parseWord),
});

export const VERB_ROW = INFLECTED_ROW.extend({
  otherGlosses: z.string(),
  present: definePrincipalPartColumn(ACTIVE_CONJUGATIONS),
  perfective: definePrincipalPartColumn(PERFECTIVE_ENDINGS),
  passivePresent: definePrincipalPartColumn(PASSIVE_CONJUGATIONS),
  passivePerfective: definePrincipalPartColumn(PERFECTIVE_ENDINGS),
  perfectParticiple: defineListColumn(parseWord),
  presentParticiple: defineListColumn(parseWord),
  augment: defineListColumn(parseAugment, 'έ'),
  imperfect: definePrincipalPartColumn(PAST_TENSE_ENDINGS),
  aorist: definePrincipalPartColumn(PAST_TENSE_ENDINGS),
  passiveAorist: definePrincipalPartColumn(PAST_TENSE_ENDINGS),
  passivePercent: z
    .string()
    .regex(/^\d{0,2}$/, 'expected an integer from 0 to 99, or an empty cell')
    .transform((text) => (text === '' ? null : Number(text))),
});

export type UninflectedRow = z.output<typeof UNINFLECTED_ROW>;
export type NominalRow = z.output<typeof NOMINAL_ROW>;
export type NounRow = z.output<typeof NOUN_ROW>;
export type AdjectiveRow = z.output<typeof ADJECTIVE_ROW>;
export type VerbRow = z.output<typeof VERB_ROW>;
