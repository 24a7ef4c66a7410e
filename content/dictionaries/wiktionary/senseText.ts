import type { Sense } from '@/lib/lexicon/definitions';

/** Pointers to other parts of Wiktionary, which the app does not show. */
const CROSS_REFERENCE_PATTERNS = {
  wholeLine: /^(?:\([^()]*\) )?(?:also |and |for .* )?see (?=.*\p{Script=Greek}).*$/u,
  parenthesis: / \(for \w+ see [^()]*\)|, see (?:above|below)/,
  lineEnd: /: see$|(?<!\bto) see \p{Script=Greek}+$/u,
};

/** Some pages write the pronoun with a capital iota. A modal verb has no infinitive. */
const FIRST_PERSON_PATTERN = /(?<=^|[,)] )[IΙ] (?!(?:can|may|must)\b)(am\b)?/g;

export function removeCrossReferences(text: string): string {
  return Object.values(CROSS_REFERENCE_PATTERNS).reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ''),
    text,
  );
}

/** Rewrites "I need" and "I am equal", as older pages translate verbs, with "to". */
export function convertToInfinitives({ level, text }: Sense): Sense {
  return {
    level,
    text: text.replace(FIRST_PERSON_PATTERN, (_match, copula) => (copula ? 'to be' : 'to ')),
  };
}
