import { FEATURE_VALUES } from '@/lib/grammar/features';
import type {
  Features,
  GrammaticalNumber,
  Person,
  Tense,
  Variant,
  Voice,
} from '@/lib/grammar/features';

import { FINITE_TABLE_NAMES, type FiniteTableName } from './conjugation';

/** One voice of a tense system. The present includes the imperfect, and the perfect the pluperfect. */
export interface TenseSystem {
  tense: Tense;
  voice: Voice;
  /** Marks the second of two formations that differ in meaning, such as ἔστην beside ἔστησα. */
  variant?: Variant;
}

/** The systems by the codes that the lexicon uses. */
// prettier-ignore
export const TENSE_SYSTEMS = {
  'pres.act':    { tense: 'present',       voice: 'active' },
  'pres.mp':     { tense: 'present',       voice: 'mediopassive' },
  'fut.act':     { tense: 'future',        voice: 'active' },
  'fut.mid':     { tense: 'future',        voice: 'middle' },
  'fut.pass':    { tense: 'future',        voice: 'passive' },
  'aor.act':     { tense: 'aorist',        voice: 'active' },
  'aor.mid':     { tense: 'aorist',        voice: 'middle' },
  'aor.pass':    { tense: 'aorist',        voice: 'passive' },
  'aor2.act':    { tense: 'aorist',        voice: 'active',  variant: 'secondAorist' },
  'aor2.mid':    { tense: 'aorist',        voice: 'middle',  variant: 'secondAorist' },
  'aor2.pass':   { tense: 'aorist',        voice: 'passive', variant: 'secondAorist' },
  'perf.act':    { tense: 'perfect',       voice: 'active' },
  'perf2.act':   { tense: 'perfect',       voice: 'active',  variant: 'secondPerfect' },
  'perf.mp':     { tense: 'perfect',       voice: 'mediopassive' },
  'futperf.act': { tense: 'futurePerfect', voice: 'active' },
  'futperf.mp':  { tense: 'futurePerfect', voice: 'mediopassive' },
} satisfies Record<string, TenseSystem>;

export type SystemCode = keyof typeof TENSE_SYSTEMS;
export const SYSTEM_CODES = Object.keys(TENSE_SYSTEMS) as SystemCode[];

/** Where a finite form stands in the ending tables, and its features. */
export interface FiniteCell {
  tableName: FiniteTableName;
  number: GrammaticalNumber;
  person: Person;
  features: Features;
}

const PAST_TENSES: Partial<Record<Tense, Tense>> = { present: 'imperfect', perfect: 'pluperfect' };

function listFiniteCells({ tense: systemTense, ...otherFeatures }: TenseSystem): FiniteCell[] {
  const cells: FiniteCell[] = [];
  for (const tableName of FINITE_TABLE_NAMES) {
    const tense = tableName === 'past' ? (PAST_TENSES[systemTense] ?? systemTense) : systemTense;
    const mood = tableName === 'past' ? 'indicative' : tableName;
    for (const number of FEATURE_VALUES.number) {
      for (const person of FEATURE_VALUES.person) {
        const features: Features = { tense, mood, person, number, ...otherFeatures };
        cells.push({ tableName, number, person, features });
      }
    }
  }
  return cells;
}

/** Every finite cell that a system could have, in the order of a grammar. */
export const FINITE_CELLS = Object.fromEntries(
  SYSTEM_CODES.map((code) => [code, listFiniteCells(TENSE_SYSTEMS[code])]),
) as Record<SystemCode, FiniteCell[]>;
