import type { Language } from '@/lib/grammar/categories';
import { createSearchKey } from '@/lib/greek/searchKey';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { removeGrammarLabels, splitSenses } from '../glosses/glossColumns';
import { getOrCreateValue, memoizeFunction } from '../memoize';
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

/** The endings that follow one stem, and at the same index the slot of each. */
interface EndingSet {
  endings: string[];
  slotKeys: number[];
}

function listTerms({ headword, alternativeHeadwords, gloss }: LexiconEntry): Set<string> {
  const headwords = [headword, ...alternativeHeadwords];
  const senses = splitSenses(removeGrammarLabels(gloss).replace(/[()!?]/g, ''));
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

/** Stems and endings recur in many forms, and Unicode normalization is slow. */
const getStemKey = memoizeFunction(createSearchKey);
const getEndingKey = memoizeFunction(createSearchKey);

/** Any split gives the same search results. Splitting at the ending makes the index smallest. */
function splitFormKeys(
  { text, alternatives, endingIndex }: InflectedForm,
  language: Language,
): SplitWord[] {
  const mainWord = getMainWord(text, language);
  const mainWordIndex = mainWord === text ? 0 : text.lastIndexOf(mainWord);
  const { stem, ending } = splitWordAt(mainWord, (endingIndex ?? 0) - mainWordIndex);
  const primary = { stem: getStemKey(stem), ending: getEndingKey(ending) };
  const splitKeys = [primary];
  for (const alternative of alternatives) {
    const parts = splitWordAt(getMainWord(alternative, language), stem.length);
    const key = getStemKey(parts.stem) + getEndingKey(parts.ending);
    const hasPrimaryStem = key.startsWith(primary.stem);
    splitKeys.push(
      splitWordAt(key, hasPrimaryStem ? primary.stem.length : key.length - primary.ending.length),
    );
  }
  return splitKeys;
}

function groupEndingsByStem(forms: SlottedForm[], language: Language): Map<string, EndingSet> {
  const endingSetsByStem = new Map<string, EndingSet>();
  for (const { form, slotKey } of forms) {
    for (const { stem, ending } of splitFormKeys(form, language)) {
      const endingSet = getOrCreateValue(endingSetsByStem, stem, () => ({
        endings: [],
        slotKeys: [],
      }));
      endingSet.endings.push(ending);
      endingSet.slotKeys.push(slotKey);
    }
  }
  return endingSetsByStem;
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
    for (const [stem, { endings, slotKeys }] of groupEndingsByStem(forms, entry.language)) {
      const signature = `${endings.join()} ${slotKeys.join()}`;
      const endingSetKey = this.endingSets.getOrCreateKey(signature, (key) => {
        slotKeys.forEach((slotKey, index) =>
          this.insertEnding([key, endings[index] ?? '', slotKey]),
        );
      });
      this.insertStem([entry.language, stem, lemmaKey, endingSetKey]);
    }
  }
}
