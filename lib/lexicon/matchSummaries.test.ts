import { createTestDevice } from '@/test/testDevice';

import { findMatchRange, summarizeMatches } from './matchSummaries';
import { searchLexicon } from './search';

describe('summarizeMatches', () => {
  let database;

  beforeAll(async () => {
    ({ database } = await createTestDevice());
  });

  it.each([
    ['ancient', 'λογου', ['λόγου: genitive singular']],
    ['ancient', 'ελυον', ['ἔλυον: imperfect indicative active, 1st singular or 3rd plural']],
    ['ancient', 'των', ['τῶν: genitive plural masculine, feminine or neuter']],
    ['modern', 'θαλασσες', ['θάλασσες: nominative, accusative or vocative plural']],
    [
      'modern',
      'γραψω',
      [
        'θα γράψω: future indicative active, 1st singular',
        'να γράψω: aorist subjunctive active, 1st singular',
      ],
    ],
    ['ancient', 'λογος', []],
  ])('describes the %s query %s', async (language, query, expectedLines) => {
    const [{ lemma, matchedForms }] = await searchLexicon(database, language, query);

    const summaries = summarizeMatches(lemma, matchedForms);

    expect(summaries.map(({ text, parse }) => `${text}: ${parse}`).sort()).toEqual(expectedLines);
  });
});

describe('findMatchRange', () => {
  it.each([
    ['ἔλεγον', 'ελεγ', { start: 0, end: 4 }],
    ['θεός', ' ΘΕΟΣ, ', { start: 0, end: 4 }],
    ['ᾠδῇ', 'ωδ', { start: 0, end: 2 }],
    ['θα γράψω', 'γραψ', { start: 3, end: 7 }],
    ['θα γράψω', 'θα  γρ', { start: 0, end: 5 }],
    ['ἔλεγον', 'λεγ', null],
    ['λόγος', 'logos', null],
  ])('locates in %s the query "%s"', (text, query, expectedRange) => {
    expect(findMatchRange(text, query)).toEqual(expectedRange);
  });
});
