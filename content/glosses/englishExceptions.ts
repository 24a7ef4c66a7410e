import { z } from 'zod';

import { readYaml } from '../lexicon/readTable';

function createMapSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Map<string, Value>> {
  return z.record(z.string(), valueSchema).transform((record) => new Map(Object.entries(record)));
}

const word = z.string();
const wordSet = z.array(word).transform((words) => new Set(words));

/** The facts of English that the inflection libraries lack or get wrong. */
export const ENGLISH_EXCEPTIONS = readYaml(
  'content/glosses/englishExceptions.yaml',
  z.strictObject({
    verbs: createMapSchema(z.tuple([word, word, word, word])),
    doublingVerbs: wordSet,
    verbParaphrases: createMapSchema(word),
    stativeVerbs: wordSet,
    plurals: createMapSchema(word),
    degrees: createMapSchema(z.tuple([word, word])),
    suffixedAdjectives: wordSet,
    postpositiveAdjectives: wordSet,
    prepositions: wordSet,
    numerals: wordSet,
    determiners: wordSet,
    pronounNumbers: createMapSchema(z.tuple([word, word])),
  }),
);
