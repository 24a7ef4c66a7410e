import type { Language } from '@/lib/grammar/categories';
import { createSearchKey } from '@/lib/greek/searchKey';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { removeGovernedCases, splitSenses } from '../glosses/glossColumns';
import type { InflectedForm, LexiconEntry } from '../types';
import { KeyRegistry } from './keyRegistry';
import type { RankedLemma } from './rankedLemmas';
import type { RowBuffer, RowInserter } from './rowBuffer';
import type { SlottedForm } from './slotWriter';
import { listTransliterations } from './transliterate';

/** These words find a lemma only if they are a whole sense of its gloss. */
const GLOSS_STOP_WORDS = ['a', 'an', 'be', 'of', "one's", 'oneself', 'the', 'to'];

interface SplitWord {
  stem: string;
  ending: string;
}

function listTerms({ headword, alternativeHeadwords, gloss }: LexiconEntry): Set<string> {
  const headwords = [headword, ...alternativeHeadwords];
  const senses = splitSenses(removeGovernedCases(gloss).replace(/[()!?]/g, ''));
  const glossWords = senses
    .flatMap((sense) => sense.split(/[ -]/))
    .filter((word) => word !== '' && !GLOSS_STOP_WORDS.includes(word));
  const terms = [
    ...headwords,
    ...headwords.flatMap(listTransliterations),
    ...senses,
    ...glossWords,
  ];
  return new Set(terms.map(createSearchKey));
}

function splitWordAt(word: string, index: number): SplitWord {
  // A query is never split before its first letter, so a stem must not be empty.
  return index > 0
    ? { stem: word.slice(0, index), ending: word.slice(index) }
    : { stem: word, ending: '' };
}

const searchKeyCache = new Map<string, string>();

/** Stems and endings recur in many forms, and Unicode normalization is slow. */
function getCachedSearchKey(text: string): string {
  let key = searchKeyCache.get(text);
  if (key === undefined) {
    key = createSearchKey(text);
    searchKeyCache.set(text, key);
  }
  return key;
}

/** Any split gives the same search results. Splitting at the ending makes the index smallest. */
function splitFormKeys(
  { text, alternatives, endingIndex }: InflectedForm,
  language: Language,
): SplitWord[] {
  const mainWord = getMainWord(text, language);
  const stemLength = (endingIndex ?? 0) - text.lastIndexOf(mainWord);
  const { stem, ending } = splitWordAt(mainWord, stemLength);
  const primary = { stem: getCachedSearchKey(stem), ending: getCachedSearchKey(ending) };
  const alternativeKeys = alternatives.map((alternative) => {
    const parts = splitWordAt(getMainWord(alternative, language), stem.length);
    const key = getCachedSearchKey(parts.stem) + getCachedSearchKey(parts.ending);
    const hasPrimaryStem = key.startsWith(primary.stem);
    return splitWordAt(
      key,
      hasPrimaryStem ? primary.stem.length : key.length - primary.ending.length,
    );
  });
  return [primary, ...alternativeKeys];
}

/** Writes `search_terms`, `search_stems` and `search_endings`. */
export class SearchIndexWriter {
  private readonly endingSets = new KeyRegistry();
  private readonly insertTerm: RowInserter;
  private readonly insertStem: RowInserter;
  private readonly insertEnding: RowInserter;

  constructor(rowBuffer: RowBuffer) {
    this.insertTerm = rowBuffer.prepareInsert('INSERT INTO search_terms', [
      'language',
      'term',
      'lemma_key',
    ]);
    this.insertStem = rowBuffer.prepareInsert('INSERT INTO search_stems', [
      'language',
      'stem',
      'lemma_key',
      'ending_set_key',
    ]);
    // An alternative that differs from its form only in diacritics repeats a row.
    this.insertEnding = rowBuffer.prepareInsert('INSERT OR IGNORE INTO search_endings', [
      'ending_set_key',
      'ending',
      'slot_key',
    ]);
  }

  writeTerms({ lemmaKey, entry }: RankedLemma): void {
    for (const term of listTerms(entry)) this.insertTerm([entry.language, term, lemmaKey]);
  }

  writeStemsAndEndings({ lemmaKey, entry }: RankedLemma, forms: SlottedForm[]): void {
    const endingsByStem = new Map<string, { ending: string; slotKey: number }[]>();
    for (const { form, slotKey } of forms) {
      for (const { stem, ending } of splitFormKeys(form, entry.language)) {
        const endings = endingsByStem.get(stem) ?? [];
        endings.push({ ending, slotKey });
        endingsByStem.set(stem, endings);
      }
    }

    for (const [stem, endings] of endingsByStem) {
      const signature = endings.map(({ ending, slotKey }) => ending + slotKey).join();
      const endingSetKey = this.endingSets.getOrCreateKey(signature, (key) => {
        for (const { ending, slotKey } of endings) this.insertEnding([key, ending, slotKey]);
      });
      this.insertStem([entry.language, stem, lemmaKey, endingSetKey]);
    }
  }
}
