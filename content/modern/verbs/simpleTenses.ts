import { addFeatures, type Cell } from '../cells';
import { declineDerivedAdjective } from '../nominals/declineAdjective';
import { attachEnding } from '../phonology/attachEnding';
import { hasAccent, removeAccent } from '../phonology/stress';
import { PAST_TENSE_ENDINGS } from './activeEndings';
import { attachPastEnding, type Augment } from './augment';
import {
  conjugateParts,
  type Conjugation,
  type PersonalEndings,
  type PrincipalPart,
} from './conjugation';
import {
  buildActiveAoristImperative,
  buildPassiveAoristImperative,
  buildPresentImperative,
} from './imperatives';

/**
 * The principal parts of a verb. The three past tenses are given only where they do not follow from
 * the present and perfective stems. Any other empty list means that the part is not in use.
 */
export interface Verb {
  present: PrincipalPart<Conjugation>[];
  perfective: PrincipalPart[];
  passivePresent: PrincipalPart<Conjugation>[];
  passivePerfective: PrincipalPart[];
  perfectParticiple: string[];
  presentParticiple: string[];
  augment: Augment[];
  imperfect: PrincipalPart[];
  aorist: PrincipalPart[];
  passiveAorist: PrincipalPart[];
}

export const PRESENT = { tense: 'present', mood: 'indicative' } as const;
export const IMPERFECT = { tense: 'imperfect', mood: 'indicative' } as const;
const AORIST = { tense: 'aorist', mood: 'indicative' } as const;
/** The perfective non-past (γράψω), which is never used without a particle. */
export const DEPENDENT = { tense: 'aorist', mood: 'subjunctive' } as const;

function selectTense(
  parts: PrincipalPart<Conjugation>[],
  tense: 'present' | 'imperfect',
): PrincipalPart[] {
  return parts.map(({ stem, endings }) => ({ stem, endings: endings[tense] }));
}

function replaceEndings(parts: PrincipalPart[], endings: PersonalEndings): PrincipalPart[] {
  return parts.map(({ stem }) => ({ stem, endings }));
}

/** An irregular stem with an accent (πήρ-α, υπήρχ-α) keeps it and takes no further augment. */
function conjugatePast(
  irregularParts: PrincipalPart[],
  regularParts: PrincipalPart[],
  augments: Augment[],
): Cell[] {
  const parts =
    irregularParts.length > 0
      ? irregularParts
      : regularParts.map(({ stem, endings }) => ({ stem: removeAccent(stem), endings }));
  return conjugateParts(parts, (stem, ending) =>
    hasAccent(stem)
      ? attachEnding(stem, ending)
      : augments.map((augment) => attachPastEnding(stem, ending, augment)),
  );
}

function conjugateActive(verb: Verb): Cell[] {
  const regularImperfect = selectTense(verb.present, 'imperfect');
  const regularAorist = replaceEndings(verb.perfective, PAST_TENSE_ENDINGS.α);
  const gerunds = verb.present.flatMap(({ stem, endings: { gerund = [] } }) =>
    gerund.map((ending) => attachEnding(stem, ending)),
  );
  return [
    ...addFeatures(conjugateParts(selectTense(verb.present, 'present'), attachEnding), PRESENT),
    ...addFeatures(conjugatePast(verb.imperfect, regularImperfect, verb.augment), IMPERFECT),
    ...addFeatures(conjugatePast(verb.aorist, regularAorist, verb.augment), AORIST),
    ...addFeatures(conjugateParts(verb.perfective, attachEnding), DEPENDENT),
    ...addFeatures(buildPresentImperative(verb.present), { tense: 'present' }),
    ...addFeatures(buildActiveAoristImperative(verb.perfective), { tense: 'aorist' }),
    { features: { tense: 'present', mood: 'participle' }, spellings: gerunds },
  ];
}

function conjugatePassive(verb: Verb): Cell[] {
  const { passivePresent, passivePerfective } = verb;
  const regularAorist = replaceEndings(passivePerfective, PAST_TENSE_ENDINGS.ηκα);
  const present = conjugateParts(selectTense(passivePresent, 'present'), attachEnding);
  const imperfect = conjugateParts(selectTense(passivePresent, 'imperfect'), attachEnding);
  const aoristImperative = buildPassiveAoristImperative(verb.perfective, passivePerfective);
  const presentParticiple = declineDerivedAdjective(verb.presentParticiple);
  const perfectParticiple = declineDerivedAdjective(verb.perfectParticiple);
  return [
    ...addFeatures(present, PRESENT),
    ...addFeatures(imperfect, IMPERFECT),
    ...addFeatures(conjugatePast(verb.passiveAorist, regularAorist, verb.augment), AORIST),
    ...addFeatures(conjugateParts(passivePerfective, attachEnding), DEPENDENT),
    ...addFeatures(buildPresentImperative(passivePresent), { tense: 'present' }),
    ...addFeatures(aoristImperative, { tense: 'aorist' }),
    ...addFeatures(presentParticiple, { tense: 'present', mood: 'participle' }),
    ...addFeatures(perfectParticiple, { tense: 'perfect', mood: 'participle' }),
  ];
}

/** Returns the forms that consist of one word. */
export function conjugateSimpleTenses(verb: Verb): Cell[] {
  return [
    ...addFeatures(conjugateActive(verb), { voice: 'active' }),
    ...addFeatures(conjugatePassive(verb), { voice: 'passive' }),
  ];
}
