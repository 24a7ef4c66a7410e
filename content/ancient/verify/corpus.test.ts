import { agreesWithTag, hasElisionOrCrasis, isSameWord, normalizeToken } from './corpus';

it.each([
  ['τὴν', 'τήν'],
  ['ἄνθρωπός', 'ἄνθρωπος'],
  ['δῶρόν', 'δῶρον'],
  ['Θεός', 'θεός'],
])('spells the token %s as it stands alone', (token, expected) => {
  expect(normalizeToken(token)).toBe(expected);
});

it.each([
  ['ἀλλ’', true],
  ['κἀγώ', true],
  ['-τε', true],
  ['οὐκ', false],
  ['ῥήτωρ', false],
])('tells whether %s has elision or crasis', (text, expected) => {
  expect(hasElisionOrCrasis(text)).toBe(expected);
});

it.each([
  ['τινα', 'τινά', true],
  ['εἴ', 'εἰ', true],
  ['τίνα', 'τινά', false],
])('compares the token %s with the spelling %s', (token, spelling, expected) => {
  expect(isSameWord(token, spelling)).toBe(expected);
});

it.each([
  ['n-s---fg-', true],
  ['n-p---fg-', false],
])('compares a genitive singular with the tag %s', (tag, expected) => {
  expect(agreesWithTag({ case: 'genitive', number: 'singular' }, tag)).toBe(expected);
});
