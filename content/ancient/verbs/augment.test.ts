import { addAugment, removeAugment } from './augment';

describe('addAugment', () => {
  it.each([
    ['γραφ', 'ἐγραφ'],
    ['ῥαπτ', 'ἐρραπτ'],
  ])('prefixes ἐ- to the consonant stem %s', (stem, expected) => {
    expect(addAugment(stem)).toEqual([expected]);
  });

  it.each([
    ['ἀγ', 'ἠγ'],
    ['ἐλπιζ', 'ἠλπιζ'],
    ['ὁριζ', 'ὡριζ'],
    ['ἱκετευ', 'ῑ̔κετευ'],
    ['αἱρε', 'ᾑρε'],
    ['ᾀδ', 'ᾐδ'],
    ['οἰκε', 'ᾠκε'],
    ['αὐξαν', 'ηὐξαν'],
  ])('lengthens the initial vowel of %s', (stem, expected) => {
    expect(addAugment(stem)).toEqual([expected]);
  });

  it.each(['ἡκ', 'ὠφελε', 'εἰργ', 'οὐταζ'])('leaves the long vowel of %s unchanged', (stem) => {
    expect(addAugment(stem)).toEqual([stem]);
  });

  it('accepts both ηὐ- and εὐ-', () => {
    expect(addAugment('εὑρισκ')).toEqual(['ηὑρισκ', 'εὑρισκ']);
  });
});

describe('removeAugment', () => {
  it.each([
    ['ἐλαβ', 'λαμβανω', 'λαβ'],
    ['ἐρραψ', 'ῥαπτω', 'ῥαψ'],
    ['ἐσχ', 'ἐχω', 'σχ'],
    ['ἠγαγ', 'ἀγω', 'ἀγαγ'],
    ['ἠλθ', 'ἐρχομαι', 'ἐλθ'],
    ['ᾐσθ', 'αἰσθανομαι', 'αἰσθ'],
    ['ηὑρ', 'εὑρισκω', 'εὑρ'],
  ])('restores the stem of %s from the present %s', (stem, present, expected) => {
    expect(removeAugment(stem, present)).toBe(expected);
  });

  it('rejects an augment that the present does not explain', () => {
    expect(() => removeAugment('εἰδ', 'ὁραω')).toThrow('stem "εἰδ" has no regular augment');
  });
});
