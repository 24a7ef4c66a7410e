import type { Database } from 'sql.js';

import type { Features } from '@/lib/grammar/features';

import { orderStudyForms } from '../studyOrder/orderStudyForms';
import type { InflectedForm, LexiconEntry } from '../types';
import { createContentDatabase } from './contentDatabase';
import { rankLemmas } from './rankedLemmas';

/** A hyphen in `segmentedText` marks where the ending starts. */
type TestForm = [segmentedText: string, features: Features, ...alternatives: string[]];

type TestEntry = Partial<LexiconEntry> & Pick<LexiconEntry, 'id' | 'headword' | 'gloss'>;

function createTestForm([segmentedText, features, ...alternatives]: TestForm): InflectedForm {
  const endingIndex = segmentedText.includes('-') ? segmentedText.indexOf('-') : null;
  return { text: segmentedText.replace('-', ''), features, alternatives, endingIndex };
}

/** Creates an entry for tests. Its first form is the citation form, and one other form is common. */
export function createTestEntry(entry: TestEntry, testForms: TestForm[]): LexiconEntry {
  const forms = orderStudyForms(testForms.map(createTestForm), {
    headword: entry.headword,
    getWeight: () => 1,
    commonCount: 1,
    citationFeatures: testForms[0]?.[1] ?? null,
  });
  return {
    language: entry.id.startsWith('grc-') ? 'ancient' : 'modern',
    alternativeHeadwords: [],
    phoneticSpelling: entry.headword,
    partOfSpeech: 'verb',
    gender: null,
    frequencyPerMillion: 1,
    usage: '',
    otherGlosses: '',
    etymology: '',
    location: 'test.tsv:2',
    generateParadigm: () => ({ forms, citationSuffix: null, principalParts: [] }),
    ...entry,
  };
}

export function createTestContent(...lexicons: LexiconEntry[][]): Promise<Database> {
  return createContentDatabase(rankLemmas(lexicons), 1);
}
