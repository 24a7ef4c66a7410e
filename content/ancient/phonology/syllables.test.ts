import { countSyllables, findNuclei } from './syllables';

it.each([
  ['λόγος', 2],
  ['παιδεύουσι', 4],
  ['υἱός', 2],
  ['ἀΐδιος', 4],
  ['προϊών', 3],
  ['πόλε-ι', 2],
  ['στρ', 0],
])('counts the syllables of %s', (word, expected) => {
  expect(countSyllables(word)).toBe(expected);
});

it.each([
  ['θάλαττα', [false, false, false]],
  ['χώρᾱ', [true, true]],
  ['πρᾶγμα', [true, false]],
  ['οἰκίᾳ', [true, false, true]],
])('finds the long vowels of %s', (word, expected) => {
  const nuclei = findNuclei(word.normalize('NFD'));

  expect(nuclei.map((nucleus) => nucleus.isLong)).toEqual(expected);
});
