import {
  ETYMOLOGY_QUALIFIERS,
  RELATION_PHRASES,
  type EtymologyRelation,
  type EtymologyStep,
} from '@/lib/lexicon/etymology';

import type { LexiconEntry } from '../types';
import { DEFAULT_LANGUAGE_CODES, LANGUAGE_NAMES } from './languages';

export interface ParsedTerm {
  languageCode: string;
  word?: string;
  gloss?: string;
}

export type ParsedStep = EtymologyStep<ParsedTerm>;

type EtymologyCell = Pick<LexiconEntry, 'etymology' | 'language' | 'location'>;

const RELATIONS = Object.keys(RELATION_PHRASES) as EtymologyRelation[];
const RELATIONS_WITHOUT_TERMS: EtymologyRelation[] = ['imitative', 'uncertain'];

/** `code:word (gloss)`. A parenthesis that follows no space is part of the word: `*(s)teg-`. */
const TERM_PATTERN =
  /^(?:(?<code>[a-z-]+):)?(?<word>[^\s:;<+]+(?: [^\s:;<+()]+)*)?(?: \((?<gloss>[^()]+)\))?$/;

function createSyntaxError(cell: EtymologyCell, problem: string): Error {
  return new Error(`${cell.location}: invalid etymology "${cell.etymology}": ${problem}`);
}

function parseTerm(text: string, cell: EtymologyCell): ParsedTerm {
  const { code, word, gloss } = TERM_PATTERN.exec(text)?.groups ?? {};
  if (code === undefined && word === undefined) {
    throw createSyntaxError(cell, `expected "code:word (gloss)", found "${text}"`);
  }
  if (code !== undefined && !Object.hasOwn(LANGUAGE_NAMES, code)) {
    throw createSyntaxError(cell, `unknown language code "${code}"`);
  }
  if (code === undefined && /[a-z]/i.test(word ?? '')) {
    throw createSyntaxError(cell, `expected a language code before the non-Greek word "${word}"`);
  }
  return {
    languageCode: code ?? DEFAULT_LANGUAGE_CODES[cell.language],
    word: word?.normalize('NFC'),
    gloss,
  };
}

function parseStep(text: string, cell: EtymologyCell): ParsedStep {
  const words = text.split(' ');
  const qualifier = ETYMOLOGY_QUALIFIERS.find((name) => name === words[0]);
  const [relationName, ...termWords] = qualifier ? words.slice(1) : words;
  const relation = RELATIONS.find((name) => name === relationName);
  if (relation === undefined) {
    throw createSyntaxError(
      cell,
      `unknown relation "${relationName}"; expected one of ${RELATIONS.join(', ')}`,
    );
  }

  const termTexts = termWords.length === 0 ? [] : termWords.join(' ').split(' + ');
  const expectsTerms = !RELATIONS_WITHOUT_TERMS.includes(relation);
  const hasTerms = termTexts.length > 0;
  if (hasTerms !== expectsTerms) {
    throw createSyntaxError(
      cell,
      `relation "${relation}" takes ${expectsTerms ? 'at least one term' : 'no terms'}`,
    );
  }
  return { qualifier, relation, terms: termTexts.map((termText) => parseTerm(termText, cell)) };
}

/**
 * Parses the `etymology` column into chains of steps. An empty cell has no chains.
 *
 *     cell  = chain { "; " chain }
 *     chain = step { " < " step }
 *     step  = [ "probably " | "perhaps " ] relation [ " " term { " + " term } ]
 *     term  = [ code ":" ] [ word ] [ " (" gloss ")" ]
 */
export function parseEtymology(cell: EtymologyCell): ParsedStep[][] {
  if (cell.etymology === '') return [];
  return cell.etymology
    .split('; ')
    .map((chain) => chain.split(' < ').map((step) => parseStep(step, cell)));
}
