import nlp from 'compromise';
import pluralize from 'pluralize';

import type { AdjectiveInflections, NounInflections } from '@/lib/glosses/glossInflections';

import { ENGLISH_EXCEPTIONS } from './englishExceptions';
import type { UsageFlag } from './glossColumns';

/** The two-syllable adjectives with these endings take -er and -est: happy, narrow, noble. */
const COMPARABLE_DISYLLABLE_PATTERN = /([^aeiou]y|ow|[^aeiou]le)$/;

/** Returns the index of the preposition that ends the head of a phrase, or -1. */
function findPrepositionIndex(words: string[]): number {
  return words.length > 1
    ? words.findIndex((word) => ENGLISH_EXCEPTIONS.prepositions.has(word))
    : -1;
}

function pluralizeNoun(noun: string): string {
  return ENGLISH_EXCEPTIONS.plurals.get(noun) ?? pluralize.plural(noun);
}

export function deriveNounInflections(singular: string, flags: UsageFlag[]): NounInflections {
  if (flags.includes('mass') || flags.includes('plural')) {
    return { kind: 'noun', singular, plural: singular };
  }
  const words = singular.split(' ');
  const prepositionIndex = findPrepositionIndex(words);
  const headIndex = (prepositionIndex > 0 ? prepositionIndex : words.length) - 1;
  const pluralWords = words.map((word, index) =>
    index === headIndex ? pluralizeNoun(word) : word,
  );
  const plural = ENGLISH_EXCEPTIONS.plurals.get(singular) ?? pluralWords.join(' ');
  return { kind: 'noun', singular, plural };
}

function takesDegreeSuffixes(adjective: string): boolean {
  if (!/^[a-z]+$/.test(adjective) || ENGLISH_EXCEPTIONS.periphrasticAdjectives.has(adjective)) {
    return false;
  }
  const withoutSilentE = adjective.replace(/(?<![^aeiou]l)e$/, '');
  const syllableCount = withoutSilentE.match(/[aeiou]+y?|y(?![aeou])/g)?.length;
  return (
    syllableCount === 1 || (syllableCount === 2 && COMPARABLE_DISYLLABLE_PATTERN.test(adjective))
  );
}

function deriveDegrees(
  positive: string,
): Pick<AdjectiveInflections, 'comparative' | 'superlative'> {
  const exception = ENGLISH_EXCEPTIONS.degrees.get(positive);
  if (exception) return { comparative: exception[0], superlative: exception[1] };
  if (!takesDegreeSuffixes(positive)) return {};
  const [forms] = nlp.tokenize(positive).tag('Adjective').adjectives().conjugate() as {
    Comparative: string;
    Superlative: string;
  }[];
  return { comparative: forms?.Comparative, superlative: forms?.Superlative };
}

export function deriveAdjectiveInflections(
  positive: string,
  hasDegrees: boolean,
): AdjectiveInflections {
  const isPostpositive =
    ENGLISH_EXCEPTIONS.postpositiveAdjectives.has(positive) ||
    findPrepositionIndex(positive.split(' ')) >= 0;
  return {
    kind: 'adjective',
    positive,
    ...(hasDegrees && deriveDegrees(positive)),
    ...(isPostpositive && { isPostpositive }),
  };
}
