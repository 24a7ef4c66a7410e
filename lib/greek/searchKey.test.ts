import { createSearchKey } from './searchKey';

describe('createSearchKey', () => {
  it.each([
    ['θεὸς', 'θεοσ'],
    ['ΘΕΟΣ', 'θεοσ'],
    ['ᾠδῇ', 'ωδη'],
    ['προϊόν', 'προιον'],
    ['\u00B5όνος', 'μονοσ'],
    ['Psychē', 'psyche'],
  ])('folds %s to %s', (text, expected) => {
    expect(createSearchKey(text)).toBe(expected);
  });
});
