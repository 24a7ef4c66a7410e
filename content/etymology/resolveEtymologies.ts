import { createSearchKey } from '@/lib/greek/searchKey';
import type {
  Etymology,
  EtymologyRelation,
  EtymologyStep,
  EtymologyTerm,
} from '@/lib/lexicon/etymology';

import { measureGlossOverlap } from '../dictionaries/glossOverlap';
import { removeGrammarLabels } from '../glosses/glossColumns';
import { groupByKeys } from '../groupByKeys';
import { getOrCreateValue } from '../memoize';
import type { LexiconEntry } from '../types';
import { DEFAULT_LANGUAGE_CODES, LANGUAGE_NAMES, LEXICON_LANGUAGES } from './languages';
import { parseEtymology, type ParsedStep, type ParsedTerm } from './parseEtymology';

/** Lexicon entries by `language:headword`. */
type HeadwordIndex = Map<string, LexiconEntry[]>;

/** The relations by which a word continues an earlier word, as opposed to imitating it. */
const DESCENT_RELATIONS: EtymologyRelation[] = [
  'from',
  'inherited',
  'borrowed',
  'learned',
  'diminutive',
  'variant',
];

/**
 * Returns the only lemma other than `entry` that `term` can denote. A term with a gloss denotes
 * only lemmas whose gloss shares a word with it, which is how a homograph is chosen or excluded.
 */
function findLinkedEntry(
  term: ParsedTerm,
  entry: LexiconEntry,
  index: HeadwordIndex,
): LexiconEntry | undefined {
  const { languageCode, word, gloss } = term;
  const language = LEXICON_LANGUAGES[languageCode];
  if (language === undefined || word === undefined) return undefined;
  const candidates = (index.get(`${language}:${word}`) ?? [])
    .filter((candidate) => candidate !== entry)
    .filter((candidate) => gloss === undefined || measureGlossOverlap(gloss, candidate.gloss) > 0);
  return candidates.length === 1 ? candidates[0] : undefined;
}

function resolveChain(
  chain: ParsedStep[],
  entry: LexiconEntry,
  index: HeadwordIndex,
): EtymologyStep[] {
  let previousLanguageCode = DEFAULT_LANGUAGE_CODES[entry.language];

  function resolveTerm(term: ParsedTerm): EtymologyTerm {
    const linkedEntry = findLinkedEntry(term, entry, index);
    const namesLanguage = term.languageCode !== previousLanguageCode || term.word === undefined;
    previousLanguageCode = term.languageCode;
    return {
      languageName: namesLanguage ? LANGUAGE_NAMES[term.languageCode] : undefined,
      word: term.word,
      gloss: term.gloss ?? (linkedEntry && removeGrammarLabels(linkedEntry.gloss)),
      lemmaId: linkedEntry?.id,
    };
  }

  return chain.map((step) => ({ ...step, terms: step.terms.map(resolveTerm) }));
}

/** Tells a continuation of `ancestor` from a derivative of it, such as an adjective of a noun. */
function isSameWord(ancestor: LexiconEntry, entry: LexiconEntry): boolean {
  const hasSameSpelling = createSearchKey(ancestor.headword) === createSearchKey(entry.headword);
  return hasSameSpelling || ancestor.partOfSpeech === entry.partOfSpeech;
}

/** Returns the Ancient lemma that the Modern `entry` continues, through whole words only. */
function findAncestor(
  chain: ParsedStep[],
  entry: LexiconEntry,
  index: HeadwordIndex,
): LexiconEntry | undefined {
  for (const { qualifier, relation, terms } of chain) {
    const [term, ...otherTerms] = terms;
    const isDescent = DESCENT_RELATIONS.includes(relation) && !qualifier && otherTerms.length === 0;
    if (!term || !isDescent || term.languageCode === DEFAULT_LANGUAGE_CODES.modern) {
      return undefined;
    }

    const ancestor = findLinkedEntry(term, entry, index);
    if (ancestor) return isSameWord(ancestor, entry) ? ancestor : undefined;
  }
  return undefined;
}

/**
 * Parses and links the etymologies of `entries`, the lemmas of both languages in rank order. The
 * result omits a lemma that has neither an etymology nor a descendant.
 */
export function resolveEtymologies(entries: LexiconEntry[]): Map<string, Etymology> {
  const index = groupByKeys(entries, ({ language, headword }) => [`${language}:${headword}`]);
  const etymologiesById = new Map<string, Etymology>();

  function getOrCreateEtymology(lemmaId: string): Etymology {
    return getOrCreateValue(etymologiesById, lemmaId, () => ({ chains: [], descendants: [] }));
  }

  for (const entry of entries) {
    const chains = parseEtymology(entry);
    const [mainChain] = chains;
    if (mainChain === undefined) continue;
    getOrCreateEtymology(entry.id).chains = chains.map((chain) =>
      resolveChain(chain, entry, index),
    );

    const ancestor =
      entry.language === 'modern' ? findAncestor(mainChain, entry, index) : undefined;
    if (ancestor) {
      const { id: lemmaId, headword, gloss } = entry;
      getOrCreateEtymology(ancestor.id).descendants.push({ lemmaId, headword, gloss });
    }
  }
  return etymologiesById;
}
