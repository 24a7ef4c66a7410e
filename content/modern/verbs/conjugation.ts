import { FEATURE_VALUES, type GrammaticalNumber, type Person } from '@/lib/grammar/features';

import type { Cell } from '../cells';
import type { Spelling, StressRule } from '../phonology/attachEnding';

/** The endings of each person, the primary one first. A person not in use has none. */
export type PersonalEndings = Record<GrammaticalNumber, Record<Person, string[]>>;

/** The endings that follow an imperfective stem. */
export interface Conjugation {
  present: PersonalEndings;
  imperfect: PersonalEndings;
  imperative: { singular: { text: string; stress: StressRule }[]; plural: string[] };
  /** The indeclinable participle, which only the active voice has. */
  gerund?: string[];
}

/** A stem, with glide marks, and the endings that it takes. */
export interface PrincipalPart<Endings = PersonalEndings> {
  stem: string;
  endings: Endings;
}

/** Returns the six cells of person and number. Each further part adds alternative spellings. */
export function conjugateParts(
  parts: PrincipalPart[],
  inflectStem: (stem: string, ending: string) => Spelling | Spelling[],
): Cell[] {
  return FEATURE_VALUES.number.flatMap((number) =>
    FEATURE_VALUES.person.map((person) => ({
      features: { person, number },
      spellings: parts.flatMap(({ stem, endings }) =>
        endings[number][person].flatMap((ending) => inflectStem(stem, ending)),
      ),
    })),
  );
}
