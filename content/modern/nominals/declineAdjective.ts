import { FEATURE_VALUES } from '@/lib/grammar/features';

import { addFeatures, type Cell } from '../cells';
import { ADJECTIVE_DECLENSIONS, type AdjectiveClass } from './adjectiveEndings';
import { declineStems, extractStem, type Nominal } from './declension';

/** Declines a word of three genders from its masculine headwords. */
export function declineAdjective(adjective: Nominal<AdjectiveClass>): Cell[] {
  return FEATURE_VALUES.gender.flatMap((gender) => {
    const stems = adjective.headwords.flatMap((headword) =>
      adjective.classNames.map((className) => {
        const declensions = ADJECTIVE_DECLENSIONS[className];
        const stem = extractStem(headword, declensions.m[adjective.headwordNumber]);
        return { stem, declension: declensions[gender] };
      }),
    );
    return addFeatures(declineStems(stems, adjective.mobileStress), { gender });
  });
}

/** Declines a comparative, a superlative or a passive participle, all of which follow όμορφος. */
export function declineDerivedAdjective(headwords: string[]): Cell[] {
  return declineAdjective({
    headwords,
    headwordNumber: 'singular',
    classNames: ['ος-η-ο'],
    mobileStress: ['fixed'],
  });
}
