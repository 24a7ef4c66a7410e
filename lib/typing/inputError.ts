import { parseLetters } from './letters';
import { APOSTROPHE, hasGreekLetter, normalizeAnswer } from './normalizeAnswer';

/** Returns the reason why `typed` cannot be graded, or null if it can. Empty input can be graded. */
export function findInputError(typed: string): string | null {
  const text = normalizeAnswer(typed);
  const invalidCharacter = parseLetters(text)
    .map((letter) => letter.base)
    .find((base) => base !== ' ' && !hasGreekLetter(base));

  if (invalidCharacter === undefined) return null;
  if (!hasGreekLetter(text)) return 'Type your answer in Greek letters.';
  if (invalidCharacter === APOSTROPHE) return 'Remove the apostrophe. Marks have their own keys.';
  if (/[a-z]/i.test(invalidCharacter)) {
    return `“${invalidCharacter}” is a Latin letter. Use Greek letters only.`;
  }
  return `Remove “${invalidCharacter}”. Use Greek letters only.`;
}
