import type { Cell } from '../cells';
import { declineStems, extractStem, type Nominal } from './declension';
import { NOUN_DECLENSIONS, type NounClass } from './nounEndings';

export function declineNoun(noun: Nominal<NounClass>): Cell[] {
  const stems = noun.headwords.flatMap((headword) =>
    noun.classNames.map((className) => {
      const declension = NOUN_DECLENSIONS[className];
      return { stem: extractStem(headword, declension[noun.headwordNumber]), declension };
    }),
  );
  return declineStems(stems, noun.mobileStress);
}
