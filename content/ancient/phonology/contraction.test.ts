import { contractVowels } from './contraction';

it.each([
  ['τῑμά-ομεν', 'τῑμ-ῶμεν'],
  ['τῑμά-εις', 'τῑμ-ᾷς'],
  ['τῑμά-εν', 'τῑμ-ᾶν'],
  ['ποιέ-ουσι(ν)', 'ποι-οῦσι(ν)'],
  ['δηλό-ῃ', 'δηλ-οῖ'],
  ['ζή-ει', 'ζ-ῇ'],
  ['ἐά-ω', 'ἐ-ῶ'],
])('gives %s the circumflex because its first vowel is accented', (word, expected) => {
  expect(contractVowels(word)).toBe(expected);
});

it.each([
  ['τῑμα-όμεθα', 'τῑμ-ώμεθα'],
  ['ποιε-έτω', 'ποι-είτω'],
  ['ἑστα-ώς', 'ἑστ-ώς'],
])('keeps the acute of the second vowel of %s', (word, expected) => {
  expect(contractVowels(word)).toBe(expected);
});

it.each([
  ['ἐποίε-ε', 'ἐποί-ει'],
  ['ποιε-ομένη', 'ποι-ουμένη'],
])('leaves the accent of %s on another syllable', (word, expected) => {
  expect(contractVowels(word)).toBe(expected);
});

it('rejects a stem that does not contract', () => {
  expect(() => contractVowels('λύ-ω')).toThrow('"λύ-ω" has no pair of vowels');
});
