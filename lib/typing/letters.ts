import { createSearchKey } from '@/lib/greek/searchKey';

import { areMarksExclusive, MARK_DEFINITIONS, MARKS, parseMarks, type Mark } from './marks';

/** A base character, which can be a space, with its diacritics. */
export interface Letter {
  base: string;
  marks: Mark[];
}

const LETTER_PATTERN = /(\P{M})(\p{M}*)/gu;

/** Drops combining characters that are not in `MARKS`, such as the macron, or that have no base. */
export function parseLetters(text: string): Letter[] {
  return Array.from(
    text.normalize('NFD').matchAll(LETTER_PATTERN),
    ([, base = '', marks = '']) => ({
      base,
      marks: parseMarks(marks),
    }),
  );
}

/** Returns the NFC text of `letter`, whatever the order of its marks. */
export function formatLetter({ base, marks }: Letter): string {
  const combiningCharacters = MARKS.filter((mark) => marks.includes(mark)).map(
    (mark) => MARK_DEFINITIONS[mark].combiningCharacter,
  );
  return (base + combiningCharacters.join('')).normalize('NFC');
}

/** Ignores letter case and final sigma. */
export function haveSameBase(first: Letter, second: Letter): boolean {
  return first.base === second.base || createSearchKey(first.base) === createSearchKey(second.base);
}

export function canCarryMark(base: string, mark: Mark): boolean {
  return [...MARK_DEFINITIONS[mark].baseLetters].includes(base.toLowerCase());
}

/** Removes `mark` if `letter` has it. Otherwise adds it, replacing any mark that excludes it. */
export function toggleMark({ base, marks }: Letter, mark: Mark): Letter {
  if (marks.includes(mark)) return { base, marks: marks.filter((other) => other !== mark) };
  return { base, marks: [...marks.filter((other) => !areMarksExclusive(mark, other)), mark] };
}
