import { parsePrincipalPart } from './tenseStems';

describe('parsePrincipalPart', () => {
  it.each([
    ['present', 'γράφω', 'γραφ', 'ἐγραφ'],
    ['aorist', 'ἔγραψα', 'γραψ', 'ἐγραψ'],
    ['aoristPassive', 'ἐγράφην', 'γραφ', 'ἐγραφ'],
    ['perfect', 'γέγραφα', 'γεγραφ', 'ἐγεγραφ'],
  ])('derives both stems of the %s %s', (kind, part, stem, augmentedStem) => {
    expect(parsePrincipalPart(kind, part, 'γράφω')).toMatchObject({
      stem,
      augmentedStems: [augmentedStem],
    });
  });

  it('does not augment a perfect that starts with a vowel', () => {
    expect(parsePrincipalPart('perfect', 'ἔσταλκα', 'στέλλω').augmentedStems).toEqual(['ἐσταλκ']);
  });

  it('takes the unaugmented stem from brackets', () => {
    expect(parsePrincipalPart('aorist', 'εἶδον[ἰδ-]', 'ὁράω').stem).toBe('ἰδ');
  });

  it('takes the augmented stems from parentheses', () => {
    const { augmentedStems } = parsePrincipalPart('present', 'μέλλω(ἔμελλον,ἤμελλον)', 'μέλλω');

    expect(augmentedStems).toEqual(['ἐμελλ', 'ἠμελλ']);
  });

  it('rejects a part with an unknown ending', () => {
    expect(() => parsePrincipalPart('aorist', 'γράψω', 'γράφω')).toThrow(
      'principal part "γράψω" matches no aorist formation',
    );
  });

  it('rejects a past tense of another formation', () => {
    expect(() => parsePrincipalPart('present', 'ὁράω(ἑώρουν)', 'ὁράω')).toThrow(
      'expected "ἑωρουν" to end with "ων"',
    );
  });
});
