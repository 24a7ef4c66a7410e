import type { CaseTable } from './caseTable';
import { CONSONANT_DECLENSIONS } from './consonantStems';
import { NOUN_ENDINGS } from './nounEndings';
import { attachEndings, findStem } from './stems';
import { isKeyOf, type NominalWord } from './types';

export function declineNoun(word: NominalWord): CaseTable {
  const { inflectionClass } = word;
  if (isKeyOf(NOUN_ENDINGS, inflectionClass)) {
    const endings = NOUN_ENDINGS[inflectionClass];
    return attachEndings(findStem(word, endings), endings);
  }
  if (isKeyOf(CONSONANT_DECLENSIONS, inflectionClass)) {
    return CONSONANT_DECLENSIONS[inflectionClass](word.nominative, word.stem);
  }
  throw new Error(`unknown noun class "${inflectionClass}"`);
}
