import irregularVerbs from 'english-verbs-irregular/dist/verbs.json';

import type { VerbForms } from '@/lib/glosses/glossInflections';

import { ENGLISH_EXCEPTIONS } from './englishExceptions';
import { appendSuffix } from './englishSpelling';

const PAST_FORMS_BY_BASE = new Map<string, string[][]>(Object.entries(irregularVerbs));

/** Returns the forms of a one-word English verb. */
export function conjugateVerb(base: string): VerbForms {
  const exception = ENGLISH_EXCEPTIONS.verbs.get(base);
  if (exception) {
    const [thirdPerson, past, pastParticiple, presentParticiple] = exception;
    return { base, thirdPerson, past, pastParticiple, presentParticiple };
  }
  const [past = appendSuffix(base, 'ed'), pastParticiple = past] =
    PAST_FORMS_BY_BASE.get(base)?.[0] ?? [];
  return {
    base,
    thirdPerson: appendSuffix(base, 's'),
    past,
    pastParticiple,
    presentParticiple: appendSuffix(base, 'ing'),
  };
}
