import pluralize from 'pluralize';

import type {
  AdjectiveInflections,
  DegreeForms,
  NounInflections,
} from '@/lib/glosses/glossInflections';

import { ENGLISH_EXCEPTIONS } from './englishExceptions';
import { appendSuffix } from './englishSpelling';
import type { UsageFlag } from './glossColumns';

const IN_LAW_SUFFIX = '-in-law';

/** Returns the index of the preposition that ends the head of a phrase, or -1. */
function findPrepositionIndex(words: string[]): number {
  return words.length > 1
    ? words.findIndex((word) => ENGLISH_EXCEPTIONS.prepositions.has(word))
    : -1;
}

function pluralizeNoun(noun: string): string {
  if (noun.endsWith(IN_LAW_SUFFIX)) return noun.replace(IN_LAW_SUFFIX, `s${IN_LAW_SUFFIX}`);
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

/** Indexes the degrees by every degree, since a gloss may be a comparative already: κρείττων. */
function indexDegrees(): Map<string, DegreeForms> {
  const degreesByPositive = new Map(ENGLISH_EXCEPTIONS.degrees);
  for (const positive of ENGLISH_EXCEPTIONS.suffixedAdjectives) {
    degreesByPositive.set(positive, [appendSuffix(positive, 'er'), appendSuffix(positive, 'est')]);
  }
  return new Map(
    [...degreesByPositive].flatMap(([positive, [comparative, superlative]]) =>
      [positive, comparative, superlative].map((word) => [word, { comparative, superlative }]),
    ),
  );
}

const DEGREES_BY_ADJECTIVE = indexDegrees();

export function deriveDegrees(adjective: string): DegreeForms {
  const positive = adjective.replace(/^(more|most|very) /, '');
  const periphrasticDegrees = { comparative: `more ${positive}`, superlative: `most ${positive}` };
  return DEGREES_BY_ADJECTIVE.get(positive) ?? (positive === adjective ? {} : periphrasticDegrees);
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
