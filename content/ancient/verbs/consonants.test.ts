import { deriveConsonantPerfect, joinConsonants } from './consonants';

describe('joinConsonants', () => {
  it.each([
    ['labial', 'μαι', 'μμαι'],
    ['labial', 'σω', 'ψω'],
    ['velar', 'ται', 'κται'],
    ['velar', 'θην', 'χθην'],
    ['dental', 'ται', 'σται'],
    ['dental', 'κα', 'κα'],
    ['nu', 'κα', 'γκα'],
  ])('joins a %s stem to -%s', (consonantClass, suffix, expected) => {
    expect(joinConsonants(consonantClass, suffix)).toBe(expected);
  });

  it.each([
    ['labial', 'φθε'],
    ['lambda', 'λθε'],
  ])('drops the σ of -σθε after a %s stem', (consonantClass, expected) => {
    expect(joinConsonants(consonantClass, 'σθε')).toBe(expected);
  });
});

describe('deriveConsonantPerfect', () => {
  it('gives the indicative of πέπεμμαι, without a third person plural', () => {
    expect(deriveConsonantPerfect('nasalLabial').indicative).toEqual({
      singular: { first: 'μμαι', second: 'μψαι', third: 'μπται' },
      plural: { first: 'μμεθα', second: 'μφθε' },
    });
  });
});
