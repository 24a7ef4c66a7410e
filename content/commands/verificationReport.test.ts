import { formatResult } from './verificationReport';

describe('formatResult', () => {
  it.each([
    [97, 100, 0.97, 'pass Nouns: 97.00% (97 of 100), minimum 97.00%'],
    [96, 100, 0.97, 'FAIL Nouns: 96.00% (96 of 100), minimum 97.00%'],
    [0, 0, 0.97, 'FAIL Nouns: no data (0 of 0), minimum 97.00%'],
    [1, 3, null, '     Nouns: 33.33% (1 of 3)'],
  ])('reports %d of %d with minimum %p', (matchCount, totalCount, minimumRate, expected) => {
    const result = { label: 'Nouns', matchCount, totalCount, minimumRate, mismatches: [] };

    expect(formatResult(result)).toBe(expected);
  });
});
