import {
  FEATURE_NAMES,
  FEATURE_VALUES,
  type FeatureName,
  type Features,
} from '@/lib/grammar/features';
import { describeFeatures } from '@/lib/grammar/labels';
import { createSearchKey } from '@/lib/greek/searchKey';

import type { Lemma } from './lemmas';
import type { MatchedForm } from './search';

/** One spelling with its closely related parses. */
export interface MatchSummary {
  text: string;
  /** "imperfect indicative active, 1st singular or 3rd plural" */
  parse: string;
}

/** Parses read well as one phrase if they differ only within one of these sets. */
const MERGEABLE_FEATURE_SETS: FeatureName[][] = [['number', 'person'], ['case'], ['gender']];

const GREEK_WORD_PATTERN = /[α-ω]+/g;

/**
 * Describes the matched forms of `lemma` in as few phrases as stay readable, keeping their order.
 * A match of the headword needs no parse, and has no summaries.
 */
export function summarizeMatches(lemma: Lemma, forms: MatchedForm[]): MatchSummary[] {
  if (forms.some((form) => form.text === lemma.headword)) return [];

  const groups: { text: string; parses: Features[] }[] = [];
  for (const { text, features } of forms) {
    // A noun's gender belongs to the lemma, and says nothing about the form.
    const parse = lemma.partOfSpeech === 'noun' ? { ...features, gender: undefined } : features;
    const group = groups.find(
      (candidate) => candidate.text === text && canMergeParse(candidate.parses, parse),
    );
    if (group) group.parses.push(parse);
    else groups.push({ text, parses: [parse] });
  }
  return groups.map(({ text, parses }) => ({
    text,
    parse: mergePhrases(parses.sort(compareParses).map(describeFeatures)),
  }));
}

/** Returns the index range of the NFC `text` that `query` spells at the start of a word, if any. */
export function findMatchRange(text: string, query: string): { start: number; end: number } | null {
  const queryKey = createSearchKey(query).match(GREEK_WORD_PATTERN)?.join(' ');
  if (queryKey === undefined) return null;
  const start = ` ${createSearchKey(text)}`.indexOf(` ${queryKey}`);
  return start < 0 ? null : { start, end: start + queryKey.length };
}

function canMergeParse(parses: Features[], parse: Features): boolean {
  const differingNames = FEATURE_NAMES.filter((name) =>
    parses.some((otherParse) => otherParse[name] !== parse[name]),
  );
  return MERGEABLE_FEATURE_SETS.some((names) =>
    differingNames.every((name) => names.includes(name)),
  );
}

/** Orders the parses of one summary as a grammar lists them. */
function compareParses(first: Features, second: Features): number {
  const name = MERGEABLE_FEATURE_SETS.flat().find(
    (candidate) => first[candidate] !== second[candidate],
  );
  if (name === undefined) return 0;
  const values: readonly (string | undefined)[] = FEATURE_VALUES[name];
  return values.indexOf(first[name]) - values.indexOf(second[name]);
}

/** Writes the shared first and last words once: "nominative, accusative or vocative plural". */
function mergePhrases(phrases: string[]): string {
  const wordLists = phrases.map((phrase) => phrase.split(' '));
  const prefixWords = findSharedPrefix(wordLists);
  const remainders = wordLists.map((words) => words.slice(prefixWords.length));
  const suffixWords = findSharedPrefix(remainders.map((words) => [...words].reverse())).reverse();
  const options = remainders.map((words) =>
    words.slice(0, words.length - suffixWords.length).join(' '),
  );
  const optionWords =
    options.length > 1 ? [options.slice(0, -1).join(', '), 'or', options.at(-1)] : [];
  return [...prefixWords, ...optionWords, ...suffixWords].join(' ');
}

function findSharedPrefix([firstWords = [], ...otherLists]: string[][]): string[] {
  const endIndex = firstWords.findIndex((word, index) =>
    otherLists.some((words) => words[index] !== word),
  );
  return endIndex < 0 ? firstWords : firstWords.slice(0, endIndex);
}
