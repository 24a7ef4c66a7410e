import { placeRecessiveAccent, removeAccent } from '../phonology/accent';
import { ADJECTIVE_ENDINGS, RECESSIVE_CLASSES } from './adjectiveEndings';
import type { GenderTables } from './caseTable';
import { CONSONANT_DECLENSIONS, declineBareStemNeuter } from './consonantStems';
import { declineMixed, type MixedSuffixes } from './mixedDeclension';
import { attachGenderEndings, findStem, removeEnding } from './stems';
import { isKeyOf, type NominalWord } from './types';

/** The adjectives of the first and third declensions (Smyth 298, 299, 305). */
// prettier-ignore
const MIXED_SUFFIXES = {
  ἅπας:    { masculine: 'ᾱς',  neuter: 'αν', stem: 'αντ', dativePlural: 'ᾱσι',  feminineStem: 'ᾱσ' },
  ἑκών:    { masculine: 'ών',  neuter: 'όν', stem: 'όντ', dativePlural: 'οῦσι', feminineStem: 'ούσ' },
  ἄκων:    { masculine: 'ων',  neuter: 'ον', stem: 'οντ', dativePlural: 'ουσι', feminineStem: 'ουσ' },
  μέλας:   { masculine: 'ᾱς',  neuter: 'αν', stem: 'αν',  dativePlural: 'ασι',  feminineStem: 'αιν', vocative: 'αν' },
  τέρην:   { masculine: 'ην',  neuter: 'εν', stem: 'εν',  dativePlural: 'εσι',  feminineStem: 'ειν', vocative: 'εν' },
  χαρίεις: { masculine: 'εις', neuter: 'εν', stem: 'εντ', dativePlural: 'εσι',  feminineStem: 'εσσ', vocative: 'εν' },
} satisfies Record<string, MixedSuffixes>;

/** The consonant stems of one or two endings, whose masculine and feminine decline like a noun. */
const CONSONANT_CLASSES = {
  πένης: { declineMasculine: CONSONANT_DECLENSIONS.φύλαξ, hasNeuter: false },
  ἄρρην: { declineMasculine: CONSONANT_DECLENSIONS.δαίμων, hasNeuter: true },
  εὔελπις: { declineMasculine: CONSONANT_DECLENSIONS.χάρις, hasNeuter: true },
};

/** Declines an adjective, or a pronoun or numeral that has the endings of one. */
export function declineAdjective(word: NominalWord): GenderTables {
  const { inflectionClass, nominative } = word;
  if (isKeyOf(ADJECTIVE_ENDINGS, inflectionClass)) {
    const endings = ADJECTIVE_ENDINGS[inflectionClass];
    const stem = findStem(word, endings.m);
    const isRecessive = RECESSIVE_CLASSES.includes(inflectionClass);
    return attachGenderEndings(
      isRecessive ? placeRecessiveAccent(removeAccent(stem)) : stem,
      endings,
    );
  }
  if (isKeyOf(MIXED_SUFFIXES, inflectionClass)) {
    const suffixes = MIXED_SUFFIXES[inflectionClass];
    return declineMixed(removeAccent(removeEnding(nominative, suffixes.masculine)), suffixes);
  }
  if (isKeyOf(CONSONANT_CLASSES, inflectionClass)) {
    const { declineMasculine, hasNeuter } = CONSONANT_CLASSES[inflectionClass];
    const masculine = declineMasculine(nominative, word.stem);
    return {
      m: masculine,
      f: masculine,
      n: hasNeuter ? declineBareStemNeuter(nominative, word.stem) : undefined,
    };
  }
  throw new Error(`unknown adjective class "${inflectionClass}"`);
}

function getDegreeClass(nominative: string): string {
  if (nominative.endsWith('ων')) return 'βελτίων';
  return nominative.endsWith('ρος') ? 'ἄξιος' : 'ἀγαθός';
}

/** Declines a comparative or superlative, whose class follows from its suffix. */
export function declineDegree(nominative: string): GenderTables {
  return declineAdjective({
    inflectionClass: getDegreeClass(nominative),
    nominative,
    number: 'singular',
    stem: '',
  });
}
