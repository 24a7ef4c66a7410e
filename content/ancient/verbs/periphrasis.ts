import type { InflectedForm } from '@/content/types';

import { splitVariants } from '../nominals/caseTable';
import type { Conjugation } from './conjugation';
import type { FiniteCell } from './systems';

/** The forms of εἰμί that complete the perfect middle (Smyth 405, 599). */
// prettier-ignore
const AUXILIARY_FORMS: Conjugation = {
  indicative: { singular: { second: 'εἶ' },   plural: { third: 'εἰσί(ν)' } },
  past:       { singular: { second: 'ἦσθα' }, plural: { third: 'ἦσαν' } },
  subjunctive: {
    singular: { first: 'ὦ',             second: 'ᾖς',          third: 'ᾖ' },
    plural:   { first: 'ὦμεν',          second: 'ἦτε',         third: 'ὦσι(ν)' },
  },
  optative: {
    singular: { first: 'εἴην',          second: 'εἴης',        third: 'εἴη' },
    plural:   { first: 'εἶμεν / εἴημεν', second: 'εἶτε / εἴητε', third: 'εἶεν / εἴησαν' },
  },
};

/** Spells a cell of the perfect middle with its masculine participle: γεγραμμένοι εἰσί(ν). */
export function spellPeriphrasis(
  participleForms: InflectedForm[],
  { tableName, number, person }: FiniteCell,
): string[] {
  const participle = participleForms.find(
    ({ features }) =>
      features.gender === 'm' && features.case === 'nominative' && features.number === number,
  );
  if (participle === undefined) return [];
  const auxiliaries = splitVariants(AUXILIARY_FORMS[tableName]?.[number]?.[person]);
  return [participle.text, ...participle.alternatives].flatMap((text) =>
    auxiliaries.map((auxiliary) => `${text} ${auxiliary}`),
  );
}
