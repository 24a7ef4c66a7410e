import {
  findAccent,
  placePenultAccent,
  placePersistentAccent,
  placeRecessiveAccent,
  removeAccent,
} from './accent';

describe('placeRecessiveAccent', () => {
  it.each([
    ['ἐλῡ-ον', 'ἔλῡ-ον'],
    ['παιδευ-ω', 'παιδεύ-ω'],
    ['λῡ-ε', 'λῦ-ε'],
    ['παιδευ-ομαι', 'παιδεύ-ομαι'],
    ['εἰχ-ον', 'εἶχ-ον'],
    ['ᾐσθ-ον', 'ᾖσθ-ον'],
    ['δος', 'δός'],
    ['ἠν', 'ἦν'],
  ])('accents %s as early as the ultima allows', (word, expected) => {
    expect(placeRecessiveAccent(word)).toBe(expected);
  });

  it('counts final -οι as long in the optative', () => {
    expect(placeRecessiveAccent('παιδευ-οι', { isOptative: true })).toBe('παιδεύ-οι');
  });

  it.each([
    ['παρειχ-ον', 'παρεῖχ-ον'],
    ['ἀποδος', 'ἀπόδος'],
    ['παρην', 'παρῆν'],
  ])('stops at the leftmost allowed syllable of %s', (word, expected) => {
    expect(placeRecessiveAccent(word, { leftmostSyllableIndex: 1 })).toBe(expected);
  });

  it('rejects a word without a vowel', () => {
    expect(() => placeRecessiveAccent('στ')).toThrow('"στ" has no vowel');
  });
});

it.each([
  ['ἀνθρωπ-ου', 0, 'ἀνθρώπ-ου'],
  ['ἀνθρωπ-οι', 0, 'ἄνθρωπ-οι'],
  ['χωρ-αι', 0, 'χῶρ-αι'],
  ['χωρ-αις', 0, 'χώρ-αις'],
  ['πολῑτ-α', 1, 'πολῖτ-α'],
  ['νομοφυλαξ', 0, 'νομοφύλαξ'],
])('keeps the accent of %s as near to syllable %i as it can', (word, index, expected) => {
  expect(placePersistentAccent(word, index)).toBe(expected);
});

it.each([
  ['παιδευσ-αι', 'παιδεῦσ-αι'],
  ['λελυκ-εναι', 'λελυκ-έναι'],
])('accents the penult of %s', (word, expected) => {
  expect(placePenultAccent(word)).toBe(expected);
});

it.each([
  ['λιπ-ειν', 'λιπ-εῖν'],
  ['λαβ-ε', 'λαβ-έ'],
])('gives the circumflex to the ultima of %s only if it is long', (word, expected) => {
  expect(placePersistentAccent(word, 1, { ultimaAccent: 'circumflex' })).toBe(expected);
});

it.each([
  ['πρᾶξις', 'πρᾱξις'],
  ['δοῦλος', 'δουλος'],
  ['τιμᾷ', 'τιμᾳ'],
  ['ἄνθρωπος', 'ἀνθρωπος'],
])('removes the accent of %s and keeps its vowel length', (word, expected) => {
  expect(removeAccent(word)).toBe(expected);
});

it.each([
  ['πολῖτα', { syllableIndex: 1, type: 'circumflex' }],
  ['ὁδός', { syllableIndex: 1, type: 'acute' }],
  ['μοι', null],
])('finds the accent of %s', (word, expected) => {
  expect(findAccent(word)).toEqual(expected);
});
