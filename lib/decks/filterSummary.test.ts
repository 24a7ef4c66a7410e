import { createFilter } from '@/test/testDevice';

import { summarizeFilter } from './filterSummary';

it.each([
  [{}, 'Top 10,000'],
  [{ enabled: false, maxRank: 500 }, 'Off'],
  [{ tense: ['aorist'], mood: ['indicative'], maxRank: 500 }, 'Aorist, indicative · top 500'],
  [{ formScope: 'all' }, 'Top 10,000 · all forms'],
])('summarizes %j as "%s"', (changes, expected) => {
  expect(summarizeFilter(createFilter('ancient', 'verb', changes))).toBe(expected);
});
