import { deriveContractEndings, DIGAMMA_PRESENT } from './contraction';

describe('deriveContractEndings', () => {
  it.each([
    ['α', { first: 'ῶ', second: 'ᾷς', third: 'ᾷ' }],
    ['ε', { first: 'ῶ', second: 'εῖς', third: 'εῖ' }],
    ['ο', { first: 'ῶ', second: 'οῖς', third: 'οῖ' }],
    ['η', { first: 'ῶ', second: 'ῇς', third: 'ῇ' }],
  ])('contracts the singular indicative of a stem in %s', (stemVowel, expected) => {
    expect(deriveContractEndings(stemVowel).active.indicative.singular).toEqual(expected);
  });

  it.each([
    ['α', 'ᾶν'],
    ['ε', 'εῖν'],
    ['ο', 'οῦν'],
  ])('contracts the infinitive of a stem in %s', (stemVowel, expected) => {
    expect(deriveContractEndings(stemVowel).active.infinitive).toBe(expected);
  });

  it('accents only the endings on which the uncontracted accent falls', () => {
    expect(deriveContractEndings('ε').active.past).toEqual({
      singular: { first: 'ουν', second: 'εις', third: 'ει' },
      plural: { first: 'οῦμεν', second: 'εῖτε', third: 'ουν' },
    });
  });

  it('merges variants that contract alike', () => {
    expect(deriveContractEndings('ο').middle.indicative.singular.second).toBe('οῖ');
  });
});

describe('DIGAMMA_PRESENT', () => {
  it('contracts only to ει', () => {
    expect(DIGAMMA_PRESENT.active.indicative.plural).toEqual({
      first: 'εομεν',
      second: 'εῖτε',
      third: 'εουσι(ν)',
    });
  });
});
