import { getOrCreateValue, memoizeFunction } from './memoize';

describe('getOrCreateValue', () => {
  it.each([0, false, null])('returns the cached value %s', (cachedValue) => {
    expect(getOrCreateValue(new Map([['key', cachedValue]]), 'key', () => 1)).toBe(cachedValue);
  });
});

describe('memoizeFunction', () => {
  it('returns the result for each text', () => {
    const countLetters = memoizeFunction((text) => text.length);

    expect(['ω', 'εις', 'ω'].map(countLetters)).toEqual([1, 3, 1]);
  });

  it('computes the result for a repeated text once', () => {
    const countLetters = jest.fn((text) => text.length);

    ['ω', 'ω'].forEach(memoizeFunction(countLetters));

    expect(countLetters).toHaveBeenCalledTimes(1);
  });
});
