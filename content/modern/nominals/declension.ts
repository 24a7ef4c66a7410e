import { FEATURE_VALUES, type GrammaticalNumber } from '@/lib/grammar/features';

import type { Cell } from '../cells';
import { attachEnding, type Spelling, type StressRule } from '../phonology/attachEnding';
import { FINAL, hasAccent, removeAccent, setStress } from '../phonology/stress';

const CASES = ['nominative', 'genitive', 'accusative', 'vocative'] as const;

/**
 * A plain string leaves the stress where the headword has it, unless it has an accent itself.
 * With a `mobile` ending the stress differs from word to word, so the lexicon row gives it.
 */
type CaseEnding = string | { text: string; stress: 'mobile' | 'penult' };

/** The endings of each case, the primary one first. */
type CaseEndings = Record<(typeof CASES)[number], CaseEnding[]>;
export type Declension = Record<GrammaticalNumber, CaseEndings>;

export function markMobile(text: string): CaseEnding {
  return { text, stress: 'mobile' };
}

export function stressPenult(text: string): CaseEnding {
  return { text, stress: 'penult' };
}

function removeDiacritics(text: string): string {
  return removeAccent(text).replace('ϊ', 'ι');
}

/** Removes the nominative ending from `headword`. An oxytone headword leaves an unaccented stem. */
export function extractStem(headword: string, { nominative: [ending = ''] }: CaseEndings): string {
  const endingText = typeof ending === 'string' ? ending : ending.text;
  const stemLength = headword.length - endingText.length;
  if (removeDiacritics(headword.slice(stemLength)) !== removeDiacritics(endingText)) {
    throw new Error(`"${headword}" lacks the ending "-${endingText}" of its inflectionClass`);
  }
  return (hasAccent(headword) ? headword : setStress(headword, FINAL)).slice(0, stemLength);
}

function attachCaseEnding(
  stem: string,
  ending: CaseEnding,
  mobileStress: StressRule[],
): Spelling[] {
  if (typeof ending === 'string') return [attachEnding(stem, ending)];
  const stressRules = ending.stress === 'mobile' ? mobileStress : [ending.stress];
  return stressRules.map((stressRule) => attachEnding(stem, ending.text, stressRule));
}

interface DeclinedStem {
  stem: string;
  declension: Declension;
}

/** Returns the eight cells of case and number. Each further stem adds alternative spellings. */
export function declineStems(stems: DeclinedStem[], mobileStress: StressRule[]): Cell[] {
  return FEATURE_VALUES.number.flatMap((number) =>
    CASES.map((grammaticalCase) => ({
      features: { case: grammaticalCase, number },
      spellings: stems.flatMap(({ stem, declension }) =>
        declension[number][grammaticalCase].flatMap((ending) =>
          attachCaseEnding(stem, ending, mobileStress),
        ),
      ),
    })),
  );
}

/** What the lexicon says about a declined word. `headwords` have glide marks. */
export interface Nominal<ClassName> {
  headwords: string[];
  /** Plural for a word without a singular. */
  headwordNumber: GrammaticalNumber;
  classNames: ClassName[];
  mobileStress: StressRule[];
}
