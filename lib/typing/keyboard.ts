import type { Language } from '@/lib/grammar/categories';

import { canCarryMark, formatLetter, parseLetters, toggleMark } from './letters';
import { MARK_DEFINITIONS, type Mark } from './marks';

export const MAX_ANSWER_LENGTH = 60;

/** The letter rows of the standard Greek layout. */
export const LETTER_ROWS = {
  top: ['ς', 'ε', 'ρ', 'τ', 'υ', 'θ', 'ι', 'ο', 'π'],
  middle: ['α', 'σ', 'δ', 'φ', 'γ', 'η', 'ξ', 'κ', 'λ'],
  bottom: ['ζ', 'χ', 'ψ', 'ω', 'β', 'ν', 'μ'],
};

export const MARK_KEYS: Record<Language, Mark[]> = {
  modern: ['acute', 'diaeresis'],
  ancient: [
    'smoothBreathing',
    'roughBreathing',
    'acute',
    'circumflex',
    'grave',
    'iotaSubscript',
    'diaeresis',
  ],
};

/** The content of the answer field. An empty selection is the caret. */
export interface FieldState {
  text: string;
  selection: { start: number; end: number };
}

export const EMPTY_FIELD: FieldState = { text: '', selection: { start: 0, end: 0 } };

export type Keystroke =
  { kind: 'character'; character: string } | { kind: 'mark'; mark: Mark } | { kind: 'backspace' };

interface MarkKeyState {
  /** The mark on the letter before the caret or, if the key is disabled, on a sample letter. */
  preview: string;
  isEnabled: boolean;
  isSelected: boolean;
}

const LAST_LETTER_PATTERN = /\P{M}?\p{M}*$/u;

function toggleLastMark(text: string, mark: Mark): string {
  return text.replace(LAST_LETTER_PATTERN, (letterText) => {
    const [letter] = parseLetters(letterText);
    return letter && canCarryMark(letter.base, mark)
      ? formatLetter(toggleMark(letter, mark))
      : letterText;
  });
}

/** Returns the text that precedes the caret after `keystroke`. */
function editBeforeCaret({ text, selection }: FieldState, keystroke: Keystroke): string {
  const precedingText = text.slice(0, selection.start);
  switch (keystroke.kind) {
    case 'character':
      return (precedingText + keystroke.character).trimStart();
    case 'mark':
      return toggleLastMark(text.slice(0, selection.end), keystroke.mark);
    case 'backspace':
      return selection.start < selection.end
        ? precedingText
        : precedingText.replace(LAST_LETTER_PATTERN, '');
  }
}

/** Ignores a keystroke that would make the text longer than `MAX_ANSWER_LENGTH`. */
export function applyKeystroke(field: FieldState, keystroke: Keystroke): FieldState {
  const precedingText = editBeforeCaret(field, keystroke);
  const text = precedingText + field.text.slice(field.selection.end);
  if (text.length > MAX_ANSWER_LENGTH) return field;
  return { text, selection: { start: precedingText.length, end: precedingText.length } };
}

export function getMarkKeyState({ text, selection }: FieldState, mark: Mark): MarkKeyState {
  const letter = parseLetters(text.slice(0, selection.end)).at(-1);
  const isEnabled = letter !== undefined && canCarryMark(letter.base, mark);
  const base = isEnabled ? letter.base : MARK_DEFINITIONS[mark].baseLetters.charAt(0);
  return {
    preview: formatLetter({ base: base.toLowerCase(), marks: [mark] }),
    isEnabled,
    isSelected: isEnabled && letter.marks.includes(mark),
  };
}
