import { z } from 'zod';

import { FEATURE_NAMES, FEATURE_VALUES, type Features } from '@/lib/grammar/features';

import type { Cell } from '../cells';
import type { Spelling } from '../phonology/attachEnding';
import type { Augment } from '../verbs/augment';
import type { PrincipalPart } from '../verbs/conjugation';

const FEATURE_NAMES_BY_VALUE = new Map<string, string>(
  FEATURE_NAMES.flatMap((name) => FEATURE_VALUES[name].map((value) => [value, name] as const)),
);
const GREEK_LETTERS = /^[ά-ώΐ]+$/;
const AUGMENT = /^(?:([α-ωϊϋ]+)-)?([έή])$/;

/** Wraps `parseText` so that an error it throws is reported with the file, line and value. */
export function defineColumn<Value>(parseText: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch (error) {
      context.addIssue((error as Error).message);
      return z.NEVER;
    }
  });
}

/** Defines a column of items separated by spaces. An empty cell is read as `defaultText`. */
export function defineListColumn<Item>(
  parseItem: (text: string) => Item,
  defaultText = '',
): z.ZodType<Item[], string> {
  return defineColumn((text) => (text || defaultText).split(' ').filter(Boolean).map(parseItem));
}

export function parseName<Name extends string>(text: string, names: readonly Name[]): Name {
  const name = names.find((candidate) => candidate === text);
  if (!name) throw new Error(`expected one of ${names.join(', ')}; found "${text}"`);
  return name;
}

export function parseKey<Key extends string>(text: string, table: Record<Key, unknown>): Key {
  return parseName(text, Object.keys(table) as Key[]);
}

export function parseWord(text: string): string {
  if (!GREEK_LETTERS.test(text)) {
    throw new Error(`expected lower-case monotonic Greek letters; found "${text}"`);
  }
  return text;
}

/** Parses feature values joined by periods: `genitive.plural`. */
export function parseSelector(text: string): Features {
  const entries = text.split('.').map((value) => {
    const name = FEATURE_NAMES_BY_VALUE.get(value);
    if (!name) throw new Error(`unknown feature value "${value}" in selector "${text}"`);
    return [name, value];
  });
  return Object.fromEntries(entries) as Features;
}

/** Parses spellings joined by slashes, each with an optional hyphen before its ending: `αυτ-ήν/αυτ-ή`. */
export function parseSpellings(text: string): Spelling[] {
  return text.split('/').map((spelling) => ({
    text: parseWord(spelling.replace('-', '')),
    endingIndex: spelling.includes('-') ? spelling.indexOf('-') : null,
  }));
}

/** Parses `genitive.singular=φω-τός`. */
export function parseOverride(text: string): Cell {
  const [selector = '', spellings = ''] = text.split('=');
  return { features: parseSelector(selector), spellings: parseSpellings(spellings) };
}

/** Parses the augment vowel, after its prefix if it is internal: `ή`, `ανα-έ`. */
export function parseAugment(text: string): Augment {
  const [, prefix = '', vowel] = AUGMENT.exec(text) ?? [];
  if (vowel !== 'έ' && vowel !== 'ή') {
    throw new Error(`expected an augment such as "ή" or "ανα-έ"; found "${text}"`);
  }
  return { prefix, vowel };
}

/** Defines a column of parts such as `γράψ-ω`, whose ending is a key of `endingTables`. */
export function definePrincipalPartColumn<Key extends string, Endings>(
  endingTables: Record<Key, Endings>,
): z.ZodType<PrincipalPart<Endings>[], string> {
  return defineListColumn((text) => {
    const [stem = '', ending = ''] = text.split('-');
    return { stem: parseWord(stem), endings: endingTables[parseKey(ending, endingTables)] };
  });
}
