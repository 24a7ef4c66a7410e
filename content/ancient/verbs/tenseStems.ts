import { splitVariants } from '../nominals/caseTable';
import { removeAccent } from '../phonology/accent';
import { addAugment, removeAugment } from './augment';
import type { Conjugation, VoicePair } from './conjugation';
import {
  AORIST_FORMATIONS,
  AORIST_PASSIVE_FORMATIONS,
  FUTURE_FORMATIONS,
  PERFECT_FORMATIONS,
  PRESENT_FORMATIONS,
  type Formation,
} from './formations';
import { splitInitialVowel } from './initialVowel';

const FORMATIONS = {
  present: PRESENT_FORMATIONS,
  future: FUTURE_FORMATIONS,
  aorist: AORIST_FORMATIONS,
  aoristPassive: AORIST_PASSIVE_FORMATIONS,
  perfect: PERFECT_FORMATIONS,
};

export type PartKind = keyof typeof FORMATIONS;
export type EndingVoice = keyof VoicePair;

/** What one principal part says about its tense. The stems are unaccented. */
export interface TenseStem {
  stem: string;
  augmentedStems: string[];
  endings: VoicePair;
  /** The voice of the endings with which the part is written. */
  partVoice: EndingVoice;
}

interface FormationMatch {
  formation: Formation;
  partVoice: EndingVoice;
  /** The form without its ending, which is augmented if the form is an aorist. */
  formStem: string;
}

/** A first person singular, then optionally its `[stem-]` and its `(past tense,past tense)`. */
const PART_PATTERN = /^([^[(]+)(?:\[(.+)-\])?(?:\((.+)\))?$/;

function removeSuffix(text: string, suffix: string): string {
  if (!text.endsWith(suffix)) throw new Error(`expected "${text}" to end with "${suffix}"`);
  return text.slice(0, text.length - suffix.length);
}

function matchFormation(kind: PartKind, form: string, namedStem = ''): FormationMatch {
  const unaccentedForm = removeAccent(form);
  for (const formation of FORMATIONS[kind]) {
    if (!namedStem.endsWith(formation.stemEnd ?? '')) continue;
    for (const partVoice of ['active', 'middle'] as const) {
      const ending = formation[partVoice];
      if (ending !== undefined && (form.endsWith(ending) || unaccentedForm.endsWith(ending))) {
        return {
          formation,
          partVoice,
          formStem: removeSuffix(unaccentedForm, removeAccent(ending)),
        };
      }
    }
  }
  throw new Error(`principal part "${form}" matches no ${kind} formation`);
}

function removePastEnding(pastForm: string, conjugation: Conjugation | undefined): string {
  const [ending = ''] = splitVariants(conjugation?.past?.singular?.first);
  return removeSuffix(removeAccent(pastForm), removeAccent(ending));
}

/**
 * Analyzes a principal part, such as ἔλῡσα, εἶδον[ἰδ-] or ἔχω(εἶχον). `present` is the verb's
 * present, which shows the initial vowel that an aorist's augment has lengthened.
 */
export function parsePrincipalPart(kind: PartKind, part: string, present: string): TenseStem {
  const [, form = part, namedStem, pastForms] = PART_PATTERN.exec(part) ?? [];
  const { formation, partVoice, formStem } = matchFormation(kind, form, namedStem);
  const { endings, stemEnd = '' } = formation;

  if (kind === 'aorist' || kind === 'aoristPassive') {
    const stem = namedStem
      ? removeSuffix(namedStem, stemEnd)
      : removeAugment(formStem, removeAccent(present));
    return { stem, augmentedStems: [formStem], endings, partVoice };
  }

  // A perfect that starts with a vowel is already lengthened: ἦχα, ἤχη (Smyth 444).
  const isLengthened = kind === 'perfect' && splitInitialVowel(formStem) !== null;
  const augmentedStems =
    pastForms?.split(',').map((pastForm) => removePastEnding(pastForm, endings[partVoice])) ??
    (isLengthened ? [formStem] : addAugment(formStem));
  return { stem: formStem, augmentedStems, endings, partVoice };
}
