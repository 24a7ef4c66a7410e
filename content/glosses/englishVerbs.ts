import nlp from 'compromise';
import type { EnglishVerbsIrregular } from 'english-verbs-irregular';
import irregularVerbs from 'english-verbs-irregular/dist/verbs.json';

import type { VerbForms } from '@/lib/glosses/glossInflections';
import { BE } from '@/lib/glosses/verbPhrase';

import { ENGLISH_EXCEPTIONS } from './englishExceptions';

interface Conjugation {
  PresentTense: string;
  PastTense: string;
  Gerund: string;
}

const formsByBase = new Map<string, VerbForms>([[BE.base, BE]]);

function deriveVerbForms(base: string): VerbForms {
  const [regular] = nlp.tokenize(base).tag('Infinitive').verbs().conjugate() as Conjugation[];
  if (!regular) throw new Error(`"${base}" cannot be conjugated as an English verb`);
  const [irregular = []] = (irregularVerbs as EnglishVerbsIrregular)[base] ?? [];
  const [past = regular.PastTense, pastParticiple = past] = irregular;
  return {
    base,
    thirdPerson: regular.PresentTense,
    past,
    pastParticiple,
    presentParticiple: regular.Gerund,
  };
}

/** Returns the forms of a one-word English verb. */
export function conjugateVerb(base: string): VerbForms {
  const exception = ENGLISH_EXCEPTIONS.verbs.get(base);
  if (exception) {
    const [thirdPerson, past, pastParticiple, presentParticiple] = exception;
    return { base, thirdPerson, past, pastParticiple, presentParticiple };
  }
  const forms = formsByBase.get(base) ?? deriveVerbForms(base);
  formsByBase.set(base, forms);
  return forms;
}
