import { getOrCreateValue } from '@/content/memoize';
import type { InflectedForm } from '@/content/types';
import type { Features } from '@/lib/grammar/features';

import { removeLengthMarks } from '../phonology/spelling';
import { findNuclei } from '../phonology/syllables';
import { ADJECTIVE_ENDINGS } from './adjectiveEndings';
import { listGenderForms } from './caseTable';
import { attachSuffix, declineMixed, type MixedSuffixes } from './mixedDeclension';
import { attachGenderEndings } from './stems';

/** The participles of the first and third declensions (Smyth 305–310). */
// prettier-ignore
const PARTICIPLE_SUFFIXES = {
  ων:  { masculine: 'ων',  neuter: 'ον',  stem: 'οντ',  dativePlural: 'ουσι', feminineStem: 'ουσ' }, // λύων
  ών:  { masculine: 'ών',  neuter: 'όν',  stem: 'όντ',  dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // λιπών
  άων: { masculine: 'ῶν',  neuter: 'ῶν',  stem: 'ώντ',  dativePlural: 'ῶσι',  feminineStem: 'ώσ' },  // τιμῶν
  έων: { masculine: 'ῶν',  neuter: 'οῦν', stem: 'ούντ', dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // ποιῶν, δηλῶν
  ας:  { masculine: 'ᾱς',  neuter: 'αν',  stem: 'αντ',  dativePlural: 'ᾱσι',  feminineStem: 'ᾱσ' },  // λύσας
  άς:  { masculine: 'ᾱ́ς',  neuter: 'άν',  stem: 'άντ',  dativePlural: 'ᾶσι',  feminineStem: 'ᾱ́σ' },  // ἱστάς
  είς: { masculine: 'είς', neuter: 'έν',  stem: 'έντ',  dativePlural: 'εῖσι', feminineStem: 'είσ' }, // λυθείς
  ούς: { masculine: 'ούς', neuter: 'όν',  stem: 'όντ',  dativePlural: 'οῦσι', feminineStem: 'ούσ' }, // διδούς
  ύς:  { masculine: 'ῡ́ς',  neuter: 'ύν',  stem: 'ύντ',  dativePlural: 'ῦσι',  feminineStem: 'ῡ́σ' },  // δεικνύς
  ώς:  { masculine: 'ώς',  neuter: 'ός',  stem: 'ότ',   dativePlural: 'όσι',  feminineStem: 'υί' },  // λελυκώς
  αώς: { masculine: 'ώς',  neuter: 'ός',  stem: 'ώτ',   dativePlural: 'ῶσι',  feminineStem: 'ώσ' },  // ἑστώς
} satisfies Record<string, MixedSuffixes>;

/** `μενος` has recessive accent (λυόμενος), and `μένος` is the perfect (λελυμένος). */
export type ParticipleType = keyof typeof PARTICIPLE_SUFFIXES | 'μενος' | 'μένος';
export const PARTICIPLE_TYPES = [
  ...Object.keys(PARTICIPLE_SUFFIXES),
  'μενος',
  'μένος',
] as ParticipleType[];

function declineStem(stem: string, type: ParticipleType): InflectedForm[] {
  const tables =
    type === 'μενος' || type === 'μένος'
      ? attachGenderEndings(attachSuffix(stem, type.replace('ος', '')), ADJECTIVE_ENDINGS.ἀγαθός)
      : declineMixed(stem, PARTICIPLE_SUFFIXES[type]);
  return listGenderForms(tables);
}

/** Participles are a large part of all forms, and many stems end in the same syllable. */
const declensionCache = new Map<string, InflectedForm[]>();

/** Every participle has the same cells in the same order, so those of one system share them. */
const cellCache = new Map<string, Features[]>();

/**
 * Splits `stem` at the last vowel before its hyphen: παιδευ-ο into παιδ and ευ-ο. The accent of a
 * participle never falls on `prefix`, so every form starts with it.
 */
function splitAtLastSyllable(stem: string): { prefix: string; stemEnd: string } {
  const decomposedStem = stem.normalize('NFD');
  const [beforeHyphen = ''] = decomposedStem.split('-');
  const index = findNuclei(beforeHyphen).at(-1)?.startIndex ?? 0;
  return {
    prefix: removeLengthMarks(decomposedStem.slice(0, index)),
    stemEnd: decomposedStem.slice(index).normalize('NFC'),
  };
}

/**
 * Returns the 30 forms of a participle, each with `features` added. `stem` is the unaccented text
 * before the suffix that names `type`: λῡσ for λύσας, λῡ-ο for λυόμενος. For ὤν and εἵς it is the
 * combining breathing alone.
 */
export function declineParticiple(
  stem: string,
  type: ParticipleType,
  features: Features,
): InflectedForm[] {
  const { prefix, stemEnd } = splitAtLastSyllable(stem);
  const forms = getOrCreateValue(declensionCache, `${stemEnd} ${type}`, () =>
    declineStem(stemEnd, type),
  );
  const cells = getOrCreateValue(cellCache, JSON.stringify(features), () =>
    forms.map((form) => Object.assign({}, form.features, features)),
  );
  return forms.map((form, index) => ({
    features: cells[index] ?? features,
    text: prefix + form.text,
    alternatives: form.alternatives.map((alternative) => prefix + alternative),
    endingIndex: form.endingIndex === null ? null : prefix.length + form.endingIndex,
  }));
}
