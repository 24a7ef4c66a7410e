import type { PartOfSpeech } from '@/lib/grammar/categories';

import type { Translation } from './translations';

const PREPOSITIONAL_PHRASE_PATTERN =
  /^(?:according to|against|at|by|for|from|in|into|on|out of|upon|to (?:an?|the))(?: |$)/;
const FINITE_CLAUSE_PATTERN =
  /^(?:I|he|she|we|they|am|is|are|was|were|has|had|it will) (?!who|that)/;
/** The object of a verb, as in "with another" or "of a punishment". */
const VERB_OBJECT_PATTERN = /^(?:(?:with|an?|the) |of [^,]*$)/;

/** English that cannot translate a word of each part of speech. */
const EXAMPLE_PATTERNS: Partial<Record<PartOfSpeech, RegExp[]>> = {
  noun: [PREPOSITIONAL_PHRASE_PATTERN, FINITE_CLAUSE_PATTERN],
  verb: [PREPOSITIONAL_PHRASE_PATTERN, FINITE_CLAUSE_PATTERN, VERB_OBJECT_PATTERN],
};

/**
 * Tells whether `translation` renders an example or an object, as "from a place" does under a verb.
 * `headingWordClass` is the word class that the heading of its section gives, if any.
 */
export function isExampleTranslation(
  { labels, idiom, phrases }: Translation,
  partOfSpeech: PartOfSpeech,
  headingWordClass: string | undefined,
): boolean {
  const patterns = EXAMPLE_PATTERNS[partOfSpeech];
  if (patterns === undefined) return false;
  const text = phrases.join(', ');
  const hasOtherUse = (idiom ?? labels.wordClass ?? headingWordClass) !== undefined;
  return text.includes('?') || (!hasOtherUse && patterns.some((pattern) => pattern.test(text)));
}
