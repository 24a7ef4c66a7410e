import type { Features } from '@/lib/grammar/features';

import type { VerbForms, VerbSense } from './glossInflections';
import type { VerbMeaning } from './verbMeaning';

/** An English construction. "will have written" is `will`, then the perfect in its base form. */
export interface Construction {
  prefix?: string;
  /** The form of the first verb after the prefix. */
  form: 'present' | 'past' | 'base' | 'presentParticiple' | 'pastParticiple';
  aspect?: 'progressive' | 'perfect';
}

interface Auxiliary {
  verb: VerbForms;
  nextForm: Construction['form'];
}

export const BE: VerbForms = {
  base: 'be',
  thirdPerson: 'is',
  past: 'was',
  pastParticiple: 'been',
  presentParticiple: 'being',
};

const HAVE: VerbForms = {
  base: 'have',
  thirdPerson: 'has',
  past: 'had',
  pastParticiple: 'had',
  presentParticiple: 'having',
};

const FINITE_FORMS_OF_BE = {
  present: {
    singular: { first: 'am', second: 'are', third: 'is' },
    plural: { first: 'are', second: 'are', third: 'are' },
  },
  past: {
    singular: { first: 'was', second: 'were', third: 'was' },
    plural: { first: 'were', second: 'were', third: 'were' },
  },
};

/** The forms of "can". "be able to" supplies the others. */
const FORMS_OF_CAN: Partial<Record<Construction['form'], string>> = {
  present: 'can',
  past: 'could',
};

const AUXILIARIES = {
  perfect: { verb: HAVE, nextForm: 'pastParticiple' },
  progressive: { verb: BE, nextForm: 'presentParticiple' },
  passive: { verb: BE, nextForm: 'pastParticiple' },
} satisfies Record<string, Auxiliary>;

function inflectVerb(verb: VerbForms, form: Construction['form'], features: Features): string {
  const { number = 'singular', person = 'third' } = features;
  if (verb.base === BE.base && (form === 'present' || form === 'past')) {
    return FINITE_FORMS_OF_BE[form][number][person];
  }
  if (form === 'present') {
    return number === 'singular' && person === 'third' ? verb.thirdPerson : verb.base;
  }
  return verb[form];
}

function listAuxiliaries(
  { sense, diathesis }: VerbMeaning,
  { aspect, form }: Construction,
): Auxiliary[] {
  const auxiliaries: Auxiliary[] = [];
  if (aspect === 'perfect') auxiliaries.push(AUXILIARIES.perfect);
  // English has "was being written" but avoids "will be being written".
  const allowsProgressive = !sense.isStative && !(diathesis === 'passive' && form === 'base');
  if (aspect === 'progressive' && allowsProgressive) auxiliaries.push(AUXILIARIES.progressive);
  if (diathesis === 'passive') auxiliaries.push(AUXILIARIES.passive);
  return auxiliaries;
}

function inflectSense(sense: VerbSense, form: Construction['form'], features: Features): string {
  const modal = sense.base === BE.base && sense.complement === 'able to' && FORMS_OF_CAN[form];
  if (modal) return modal;
  const verb = inflectVerb(sense, form, features);
  return sense.complement ? `${verb} ${sense.complement}` : verb;
}

/** Returns a predicate without its subject, in agreement with the person and number of `features`. */
export function composeVerbPhrase(
  meaning: VerbMeaning,
  construction: Construction,
  features: Features,
): string {
  const words = construction.prefix ? [construction.prefix] : [];
  let { form } = construction;
  for (const { verb, nextForm } of listAuxiliaries(meaning, construction)) {
    words.push(inflectVerb(verb, form, features));
    form = nextForm;
  }
  words.push(inflectSense(meaning.sense, form, features));
  if (meaning.diathesis === 'benefactive') words.push('(for oneself)');
  return words.join(' ');
}
