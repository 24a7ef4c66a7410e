import { attachPastEnding } from './augment';

const EXTERNAL_AUGMENT = { prefix: '', vowel: 'έ' } as const;

describe('external augment', () => {
  it.each([
    ['γραψ', 'α', 'έγραψα'],
    ['γραφ', 'αν', 'έγραφαν'],
    ['πι\u032Fασ', 'ε', 'έπιασε'],
  ])('carries the stress of %s-%s', (stem, ending, expectedText) => {
    expect(attachPastEnding(stem, ending, EXTERNAL_AUGMENT).text).toBe(expectedText);
  });

  it.each([
    ['γραψ', 'αμε', 'γράψαμε'],
    ['δουλεψ', 'α', 'δούλεψα'],
    ['ακουσ', 'α', 'άκουσα'],
    ['ζ', 'ούσα', 'ζούσα'],
  ])('is absent from %s-%s, where it would be unstressed', (stem, ending, expectedText) => {
    expect(attachPastEnding(stem, ending, EXTERNAL_AUGMENT).text).toBe(expectedText);
  });

  it.each([
    ['θελ', 'ήθελα'],
    ['ελπιζ', 'ήλπιζα'],
  ])('can be ή before %s', (stem, expectedText) => {
    expect(attachPastEnding(stem, 'α', { prefix: '', vowel: 'ή' }).text).toBe(expectedText);
  });
});

describe('internal augment', () => {
  it.each([
    ['ανα', 'αναλαβ', 'ανέλαβα'],
    ['περι', 'περιγραψ', 'περιέγραψα'],
    ['εκ', 'εκφρασ', 'εξέφρασα'],
    ['συλ', 'συλλαβ', 'συνέλαβα'],
    ['εγ', 'εγκριν', 'ενέκρινα'],
    ['εγκατα', 'εγκαταλειψ', 'εγκατέλειψα'],
    ['ξανα', 'ξαναγραψ', 'ξαναέγραψα'],
    ['δια', 'δι\u032Fαλυσ', 'διέλυσα'],
  ])('follows the prevocalic shape of %s', (prefix, stem, expectedText) => {
    expect(attachPastEnding(stem, 'α', { prefix, vowel: 'έ' }).text).toBe(expectedText);
  });

  it('replaces the initial vowel of the base verb with ή', () => {
    expect(attachPastEnding('παραγαγ', 'ε', { prefix: 'παρ', vowel: 'ή' }).text).toBe('παρήγαγε');
  });

  it('is absent where it would be unstressed', () => {
    expect(attachPastEnding('αναλαβ', 'αμε', { prefix: 'ανα', vowel: 'έ' }).text).toBe('αναλάβαμε');
  });

  it('rejects a prefix that the stem lacks', () => {
    expect(() => attachPastEnding('γραψ', 'α', { prefix: 'ανα', vowel: 'έ' })).toThrow(
      'stem "γραψ" does not start with the augment prefix "ανα"',
    );
  });
});
