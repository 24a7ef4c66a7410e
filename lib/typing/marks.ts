import {
  ACUTE,
  CIRCUMFLEX,
  DIAERESIS,
  GRAVE,
  IOTA_SUBSCRIPT,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from '@/lib/greek/diacritics';

/**
 * The diacritics that count in an answer, in the order in which NFC composes them. NFC does not
 * reorder an accent and a breathing, because they have the same combining class.
 */
export const MARKS = [
  'diaeresis',
  'smoothBreathing',
  'roughBreathing',
  'acute',
  'grave',
  'circumflex',
  'iotaSubscript',
] as const;
export type Mark = (typeof MARKS)[number];

export const ACCENTS: Mark[] = ['acute', 'grave', 'circumflex'];

interface MarkDefinition {
  combiningCharacter: string;
  /** The lower-case letters that can carry the mark. */
  baseLetters: string;
}

export const MARK_DEFINITIONS: Record<Mark, MarkDefinition> = {
  diaeresis: { combiningCharacter: DIAERESIS, baseLetters: 'ιυ' },
  smoothBreathing: { combiningCharacter: SMOOTH_BREATHING, baseLetters: 'αεηιουωρ' },
  roughBreathing: { combiningCharacter: ROUGH_BREATHING, baseLetters: 'αεηιουωρ' },
  acute: { combiningCharacter: ACUTE, baseLetters: 'αεηιουω' },
  grave: { combiningCharacter: GRAVE, baseLetters: 'αεηιουω' },
  circumflex: { combiningCharacter: CIRCUMFLEX, baseLetters: 'αηιυω' },
  iotaSubscript: { combiningCharacter: IOTA_SUBSCRIPT, baseLetters: 'αηω' },
};

/** A letter carries at most one mark of each group. */
const EXCLUSIVE_GROUPS: Mark[][] = [ACCENTS, ['smoothBreathing', 'roughBreathing', 'diaeresis']];

export function areMarksExclusive(first: Mark, second: Mark): boolean {
  return EXCLUSIVE_GROUPS.some((group) => group.includes(first) && group.includes(second));
}

/** Returns the marks among the combining characters of `decomposedText`, in the order of `MARKS`. */
export function parseMarks(decomposedText: string): Mark[] {
  return MARKS.filter((mark) => decomposedText.includes(MARK_DEFINITIONS[mark].combiningCharacter));
}
