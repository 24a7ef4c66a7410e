import { attachEnding, type Spelling } from '../phonology/attachEnding';
import { ANTEPENULT, getStressPosition, hasAccent, removeAccent } from '../phonology/stress';
import { startsWithVowel } from '../phonology/syllables';
import { removeGlideMarks } from '../phonology/synizesis';

export interface Augment {
  /** The prefixes that an internal augment follows. Empty for the external augment. */
  prefix: string;
  vowel: 'έ' | 'ή';
}

/** The shape that a preposition takes before a vowel. Others (προ, περι, υπερ, εισ) do not change. */
const PREVOCALIC_PREPOSITIONS = Object.entries({
  // The adverb ξανά ends like ανά but keeps its vowel: ξαναέγραψα.
  ξανα: 'ξανα',
  αμφι: 'αμφ',
  ανα: 'αν',
  αντι: 'αντ',
  απο: 'απ',
  δια: 'δι',
  επι: 'επ',
  κατα: 'κατ',
  μετα: 'μετ',
  παρα: 'παρ',
  υπο: 'υπ',
  // υπό has a diaeresis after προ: προϋπέθετα.
  ϋπο: 'ϋπ',
  εκ: 'εξ',
  εγ: 'εν',
  εμ: 'εν',
  συγ: 'συν',
  συλ: 'συν',
  συμ: 'συν',
  συρ: 'συν',
  συ: 'συν',
});

function getPrevocalicPrefix(prefix: string): string {
  const entry = PREVOCALIC_PREPOSITIONS.find(([preposition]) => prefix.endsWith(preposition));
  if (!entry) return prefix;
  const [preposition, prevocalicPreposition] = entry;
  return prefix.slice(0, -preposition.length) + prevocalicPreposition;
}

/** Returns `stem` with a stressed augment. Before a vowel, ή replaces it and έ is not added. */
function addAugment(stem: string, { prefix, vowel }: Augment): string {
  // A glide in the prefix becomes a full vowel before the augment: διαλύω, διέλυσα.
  const letters = prefix === '' ? stem : removeGlideMarks(stem);
  if (!letters.startsWith(prefix)) {
    throw new Error(`stem "${stem}" does not start with the augment prefix "${prefix}"`);
  }
  const base = letters.slice(prefix.length);
  if (!startsWithVowel(base)) return getPrevocalicPrefix(prefix) + vowel + base;
  return vowel === 'ή' ? prefix + vowel + base.slice(1) : stem;
}

/**
 * Builds a past form. Its stress recedes to the antepenult, and the augment appears only where it
 * can carry that stress: έγραψα and ανέλαβα, but γράψαμε and αναλάβαμε.
 */
export function attachPastEnding(stem: string, ending: string, augment: Augment): Spelling {
  if (hasAccent(ending)) return attachEnding(stem, ending);
  const augmentedStem = addAugment(removeAccent(stem), augment);
  const augmentPosition = getStressPosition(augmentedStem + ending);
  return augmentPosition !== null && augmentPosition <= ANTEPENULT
    ? attachEnding(augmentedStem, ending)
    : attachEnding(stem, ending, 'antepenult');
}
