import type { InflectedForm } from '@/content/types';
import type { Features } from '@/lib/grammar/features';
import { ROUGH_BREATHING, SMOOTH_BREATHING } from '@/lib/greek/diacritics';

import { findAccent, placePersistentAccent } from '../phonology/accent';
import { addBreathing } from '../phonology/breathing';
import { countSyllables } from '../phonology/syllables';
import { attachEndings, listGenderForms, type CaseTable, type GenderTables } from './caseTable';

interface ParticipleSuffixes {
  /** The masculine and neuter stem. It is accented if the suffix carries the accent. */
  stem: string;
  feminineStem: string;
  masculineNominative: string;
  neuterNominative: string;
  dativePlural: string;
}

/** The participles of the first and third declensions (Smyth 305–310). */
// prettier-ignore
const PARTICIPLE_SUFFIXES = {
  ων:  { masculineNominative: 'ων',  neuterNominative: 'ον',  stem: 'οντ',  dativePlural: 'ουσι', feminineStem: 'ουσ' }, // λύων
  ών:  { masculineNominative: 'ών',  neuterNominative: 'όν',  stem: 'όντ',  dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // λιπών
  άων: { masculineNominative: 'ῶν',  neuterNominative: 'ῶν',  stem: 'ώντ',  dativePlural: 'ῶσι',  feminineStem: 'ώσ' },  // τιμῶν
  έων: { masculineNominative: 'ῶν',  neuterNominative: 'οῦν', stem: 'ούντ', dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // ποιῶν, δηλῶν
  ας:  { masculineNominative: 'ᾱς',  neuterNominative: 'αν',  stem: 'αντ',  dativePlural: 'ᾱσι',  feminineStem: 'ᾱσ' },  // λύσας
  άς:  { masculineNominative: 'ᾱ́ς',  neuterNominative: 'άν',  stem: 'άντ',  dativePlural: 'ᾶσι',  feminineStem: 'ᾱ́σ' },  // ἱστάς
  είς: { masculineNominative: 'είς', neuterNominative: 'έν',  stem: 'έντ',  dativePlural: 'εῖσι', feminineStem: 'είσ' }, // λυθείς
  ούς: { masculineNominative: 'ούς', neuterNominative: 'όν',  stem: 'όντ',  dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // διδούς
  ύς:  { masculineNominative: 'ῡ́ς',  neuterNominative: 'ύν',  stem: 'ύντ',  dativePlural: 'ῦσι',  feminineStem: 'ῡ́σ' },  // δεικνύς
  ώς:  { masculineNominative: 'ώς',  neuterNominative: 'ός',  stem: 'ότ',   dativePlural: 'όσι',  feminineStem: 'υί' },  // λελυκώς
  αώς: { masculineNominative: 'ώς',  neuterNominative: 'ός',  stem: 'ώτ',   dativePlural: 'ῶσι',  feminineStem: 'ώσ' },  // ἑστώς
} satisfies Record<string, ParticipleSuffixes>;

/** `μενος` has recessive accent (λυόμενος), and `μένος` is the perfect (λελυμένος). */
export type ParticipleType = keyof typeof PARTICIPLE_SUFFIXES | 'μενος' | 'μένος';

// The tables omit the vocative, which participles hardly use.
// prettier-ignore
const CASE_ENDINGS = {
  masculine: {
    singular: {                    genitive: 'ος',  dative: 'ι',   accusative: 'α' },
    plural:   { nominative: 'ες',  genitive: 'ων',                 accusative: 'ας' },
  },
  neuter: {
    singular: {                    genitive: 'ος',  dative: 'ι' },
    plural:   { nominative: 'α',   genitive: 'ων',                 accusative: 'α' },
  },
  feminine: {
    singular: { nominative: 'α',   genitive: 'ης',  dative: 'ῃ',   accusative: 'αν' },
    plural:   { nominative: 'αι',  genitive: 'ῶν',  dative: 'αις', accusative: 'ᾱς' },
  },
  feminineAfterIota: {
    singular: { nominative: 'α',   genitive: 'ᾱς',  dative: 'ᾳ',   accusative: 'αν' },
    plural:   { nominative: 'αι',  genitive: 'ῶν',  dative: 'αις', accusative: 'ᾱς' },
  },
  middleMasculine: {
    singular: { nominative: 'ος',  genitive: 'ου',  dative: 'ῳ',   accusative: 'ον' },
    plural:   { nominative: 'οι',  genitive: 'ων',  dative: 'οις', accusative: 'ους' },
  },
  middleFeminine: {
    singular: { nominative: 'η',   genitive: 'ης',  dative: 'ῃ',   accusative: 'ην' },
    plural:   { nominative: 'αι',  genitive: 'ων',  dative: 'αις', accusative: 'ᾱς' },
  },
  middleNeuter: {
    singular: { nominative: 'ον',  genitive: 'ου',  dative: 'ῳ',   accusative: 'ον' },
    plural:   { nominative: 'α',   genitive: 'ων',  dative: 'οις', accusative: 'α' },
  },
} satisfies Record<string, CaseTable>;

function attachSuffix(stem: string, suffix: string): string {
  if (stem === SMOOTH_BREATHING || stem === ROUGH_BREATHING)
    return `-${addBreathing(suffix, stem)}`;
  const word = stem.includes('-') ? `${stem}${suffix}` : `${stem}-${suffix}`;
  return findAccent(suffix) === null ? placePersistentAccent(word, countSyllables(stem) - 1) : word;
}

function declineMiddleParticiple(participleStem: string): GenderTables {
  return {
    m: attachEndings(participleStem, CASE_ENDINGS.middleMasculine),
    f: attachEndings(participleStem, CASE_ENDINGS.middleFeminine),
    n: attachEndings(participleStem, CASE_ENDINGS.middleNeuter),
  };
}

function declineActiveParticiple(stem: string, suffixes: ParticipleSuffixes): GenderTables {
  const participleStem = attachSuffix(stem, suffixes.stem);
  const masculine = attachEndings(participleStem, CASE_ENDINGS.masculine);
  masculine.singular.nominative = attachSuffix(stem, suffixes.masculineNominative);
  masculine.plural.dative = `${attachSuffix(stem, suffixes.dativePlural)}(ν)`;

  const neuter = attachEndings(participleStem, CASE_ENDINGS.neuter);
  neuter.singular.nominative = attachSuffix(stem, suffixes.neuterNominative);
  neuter.singular.accusative = neuter.singular.nominative;
  neuter.plural.dative = masculine.plural.dative;

  const feminine = attachEndings(
    attachSuffix(stem, suffixes.feminineStem),
    suffixes.feminineStem.endsWith('σ') ? CASE_ENDINGS.feminine : CASE_ENDINGS.feminineAfterIota,
  );
  return { m: masculine, f: feminine, n: neuter };
}

/**
 * Returns the 24 forms of a participle, each with `features` added. `stem` is the unaccented text
 * before the suffix that names `type`: λῡσ for λύσας, λῡ-ο for λυόμενος. For ὤν and εἵς it is the
 * combining breathing alone.
 */
export function declineParticiple(
  stem: string,
  type: ParticipleType,
  features: Features,
): InflectedForm[] {
  const tables =
    type === 'μενος' || type === 'μένος'
      ? declineMiddleParticiple(attachSuffix(stem, type.replace('ος', '')))
      : declineActiveParticiple(stem, PARTICIPLE_SUFFIXES[type]);
  return listGenderForms(tables, features);
}
