import {
  ANTEPENULT,
  applyMonosyllableRule,
  FINAL,
  getStressPosition,
  PENULT,
  removeAccent,
  setStress,
} from './stress';
import { countSyllables } from './syllables';
import { removeGlideMarks } from './synizesis';

/** One written form. `endingIndex` is null if the form cannot be segmented. */
export interface Spelling {
  text: string;
  endingIndex: number | null;
}

/**
 * Where the stress falls when the ending has no accent of its own. `fixed` keeps the accent of the
 * stem; after a stem without one, it stresses the first syllable of the ending.
 */
export type StressRule = 'fixed' | 'final' | 'penult' | 'antepenult';

const STRESS_POSITIONS = { final: FINAL, penult: PENULT, antepenult: ANTEPENULT };

function resolveStressPosition(stem: string, ending: string, stressRule: StressRule): number {
  if (stressRule !== 'fixed') return STRESS_POSITIONS[stressRule];
  const position = (getStressPosition(stem) ?? 0) + countSyllables(ending);
  // The three-syllable rule: όνομα, ονόματος.
  return Math.min(position, ANTEPENULT);
}

/** Joins `stem` and `ending`, which may have glide marks, and writes the accent. */
export function attachEnding(
  stem: string,
  ending: string,
  stressRule: StressRule = 'fixed',
): Spelling {
  const position = getStressPosition(ending) ?? resolveStressPosition(stem, ending, stressRule);
  const stressedWord = setStress(removeAccent(stem + removeAccent(ending)), position);
  const text = removeGlideMarks(applyMonosyllableRule(stressedWord));
  const endingLength = removeGlideMarks(ending).length;
  return { text, endingIndex: endingLength === 0 ? null : text.length - endingLength };
}
