import {
  findAccent,
  hasAccent,
  placePenultAccent,
  placeRecessiveAccent,
  removeAccent,
} from '../phonology/accent';
import { countSyllables } from '../phonology/syllables';
import { attachPreverbs, type Preverb } from './preverbs';

/** A stem with its preverbs, and the facts about it that limit the accent. */
export interface PrefixedStem {
  text: string;
  leftmostAccentIndex: number;
  /** True if the imperative ending -οῦ yields its accent: ἀπόδου, but ἐνθοῦ (Smyth 426 c). */
  hasRecessiveImperative: boolean;
}

/**
 * Attaches `preverbs` to `stem`. The accent cannot precede an augment or a reduplication
 * (παρεῖχον, ἀφῖκται), nor the last syllable of the preverbs (ἀπόδος; Smyth 426).
 */
export function prefixStem(
  preverbs: readonly Preverb[],
  stem: string,
  isAugmented: boolean,
): PrefixedStem {
  const text = attachPreverbs(preverbs, stem);
  const stemSyllableCount = countSyllables(stem);
  const stemStartIndex = countSyllables(text) - stemSyllableCount;
  return {
    text,
    leftmostAccentIndex: isAugmented ? stemStartIndex : stemStartIndex - 1,
    hasRecessiveImperative: stemSyllableCount === 0 && countSyllables(preverbs.at(-1) ?? '') > 1,
  };
}

/** Returns the marked spelling of a finite form, which is recessive unless `ending` is accented. */
export function accentFiniteForm(stem: PrefixedStem, ending: string, isOptative: boolean): string {
  const finalEnding = stem.hasRecessiveImperative && ending === 'οῦ' ? 'ου' : ending;
  const word = `${stem.text}-${finalEnding}`;
  if (hasAccent(finalEnding)) return word;
  return placeRecessiveAccent(word, {
    leftmostSyllableIndex: stem.leftmostAccentIndex,
    isOptative,
  });
}

/** Returns the marked spelling of an infinitive, whose accent is the same in compounds. */
export function accentInfinitive(
  stem: PrefixedStem,
  ending: string,
  isPenultAccented: boolean,
): string {
  return isPenultAccented
    ? placePenultAccent(`${stem.text}-${ending}`)
    : accentFiniteForm(stem, ending, false);
}

/**
 * Attaches `preverbs` to a form of an irregular paradigm. An unaccented form is recessive. An
 * accented form keeps its accent, except that an oxytone recedes in compounds: λαβέ and ἐστί, but
 * ἀπόλαβε and πάρεστι (Smyth 424).
 */
export function accentIrregularForm(
  preverbs: readonly Preverb[],
  form: string,
  isAugmented: boolean,
): string {
  const accent = findAccent(form);
  const isOxytone = accent?.type === 'acute' && accent.syllableIndex === countSyllables(form) - 1;
  const isRecessive = accent === null || (isOxytone && preverbs.length > 0);
  if (!isRecessive) return attachPreverbs(preverbs, form);

  const { text, leftmostAccentIndex } = prefixStem(preverbs, removeAccent(form), isAugmented);
  return placeRecessiveAccent(text, { leftmostSyllableIndex: leftmostAccentIndex });
}
