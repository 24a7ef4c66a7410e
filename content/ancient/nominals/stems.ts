import { removeDiacritics } from '@/lib/greek/diacritics';

import { findAccent, hasAccent, placePersistentAccent, removeAccent } from '../phonology/accent';
import { countSyllables } from '../phonology/syllables';
import { createCaseTable, splitVariants, type CaseTable, type GenderTables } from './caseTable';
import type { NominalWord } from './types';

/** Returns `word` without the letters of `ending`. The stem has no accent if the ending had it. */
export function removeEnding(word: string, ending: string): string {
  const letters = removeDiacritics(ending);
  if (!removeDiacritics(word).endsWith(letters)) {
    throw new Error(`"${word}" does not have the ending -${ending} of its class`);
  }
  const endingPattern = new RegExp(`(\\p{L}\\p{M}*){${letters.length}}$`, 'u');
  return word.replace(endingPattern, '');
}

/** Returns the nominative of `word` without the nominative ending of `endings`. */
export function findStem({ nominative, number }: NominalWord, endings: CaseTable): string {
  const [ending] = splitVariants(endings[number].nominative);
  if (ending === undefined) throw new Error(`the class of "${nominative}" has no ${number}`);
  return removeEnding(nominative, ending);
}

/**
 * Attaches `endings` to `stem`. An ending that is written with an accent keeps it. Otherwise the
 * accent persists on the syllable where `stem` has it, or falls on the ending if `stem` has none.
 * An accented long ultima takes the circumflex in the genitive and dative (Smyth 176).
 * A hyphen in `stem` starts the highlighted ending earlier.
 */
export function attachEndings(stem: string, endings: CaseTable): CaseTable {
  const prefix = removeAccent(stem.includes('-') ? stem : `${stem}-`);
  const accentIndex = findAccent(stem)?.syllableIndex ?? countSyllables(stem);
  return createCaseTable((number, grammaticalCase) => {
    const isGenitiveOrDative = grammaticalCase === 'genitive' || grammaticalCase === 'dative';
    const ultimaAccent = isGenitiveOrDative ? 'circumflex' : 'acute';
    return splitVariants(endings[number][grammaticalCase]).map((ending) =>
      hasAccent(ending)
        ? `${prefix}${ending}`
        : placePersistentAccent(`${prefix}${ending}`, accentIndex, { ultimaAccent }),
    );
  });
}

/** Accents `word` on the syllable where `stem` has its accent, as far as the rules allow. */
export function accentLikeStem(word: string, stem: string): string {
  const accent = findAccent(stem);
  if (accent === null) throw new Error(`expected an accented stem, found "${stem}"`);
  return placePersistentAccent(removeAccent(word), accent.syllableIndex);
}

export function attachGenderEndings(stem: string, endings: Required<GenderTables>): GenderTables {
  return {
    m: attachEndings(stem, endings.m),
    f: attachEndings(stem, endings.f),
    n: attachEndings(stem, endings.n),
  };
}
