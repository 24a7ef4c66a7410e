import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

import { hasAccent, placePersistentAccent } from '../phonology/accent';
import { addBreathing } from '../phonology/breathing';
import { countSyllables } from '../phonology/syllables';
import { deriveNeuter } from './adjectiveEndings';
import { overrideCells, type GenderTables } from './caseTable';
import { CONSONANT_ENDINGS } from './consonantStems';
import { NOUN_ENDINGS } from './nounEndings';
import { accentLikeStem, attachEndings } from './stems';

/** The forms of a suffix. Each is written with an accent if the suffix carries the accent. */
export interface MixedSuffixes {
  masculine: string;
  neuter: string;
  /** The masculine and neuter stem. */
  stem: string;
  dativePlural: string;
  feminineStem: string;
  /** The masculine vocative, where it differs from the nominative. */
  vocative?: string;
}

/** Accents the last syllable of `base`, unless `suffix` has an accent. */
export function attachSuffix(base: string, suffix: string): string {
  if (base === SMOOTH_BREATHING || base === ROUGH_BREATHING) {
    return `-${addBreathing(suffix, base)}`;
  }
  const word = base.includes('-') ? `${base}${suffix}` : `${base}-${suffix}`;
  return hasAccent(suffix) ? word : placePersistentAccent(word, countSyllables(base) - 1);
}

/** Declines a word with a third-declension masculine and neuter and a first-declension feminine. */
export function declineMixed(base: string, suffixes: MixedSuffixes): GenderTables {
  const stem = attachSuffix(base, suffixes.stem);
  const masculine = overrideCells(attachEndings(stem, CONSONANT_ENDINGS), {
    singular: {
      nominative: attachSuffix(base, suffixes.masculine),
      vocative: attachSuffix(base, suffixes.vocative ?? suffixes.masculine),
    },
    plural: { dative: attachSuffix(base, `${suffixes.dativePlural}(ν)`) },
  });
  const feminineEndings = suffixes.feminineStem.endsWith('ί')
    ? NOUN_ENDINGS.μοῖρα
    : NOUN_ENDINGS.θάλαττα;
  return {
    m: masculine,
    f: attachEndings(attachSuffix(base, suffixes.feminineStem), feminineEndings),
    n: deriveNeuter(
      masculine,
      attachSuffix(base, suffixes.neuter),
      accentLikeStem(`${stem}α`, stem),
    ),
  };
}
