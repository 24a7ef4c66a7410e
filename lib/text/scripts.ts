/** A word in the Greek and Greek Extended blocks. */
const GREEK_WORD = String.raw`(?:[\u0370-\u03FF\u1F00-\u1FFF]\p{M}*)+`;
const GREEK_PHRASE_PATTERN = new RegExp(`(${GREEK_WORD}(?:[, ]+${GREEK_WORD})*)`, 'u');

export function containsGreek(text: string): boolean {
  return GREEK_PHRASE_PATTERN.test(text);
}

/** Splits `text` into Greek phrases and the text between them. Joined, the runs equal `text`. */
export function splitByScript(text: string): string[] {
  return text.split(GREEK_PHRASE_PATTERN).filter((run) => run !== '');
}
