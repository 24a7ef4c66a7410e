import { createForm } from './spelling';

it('removes length marks', () => {
  expect(createForm({}, ['τῑμ-ᾱ́ς']).text).toBe('τιμάς');
});

it('records where the ending starts', () => {
  expect(createForm({}, ['τῑμ-ᾱ́ς']).endingIndex).toBe(3);
});

it('spells out a movable consonant as an alternative', () => {
  expect(createForm({}, ['λέγ-ουσι(ν)'])).toMatchObject({
    text: 'λέγουσι',
    alternatives: ['λέγουσιν'],
  });
});

it('drops a variant that differs only in vowel length', () => {
  expect(createForm({}, ['ἰχθ-ῡ́ς', 'ἰχθ-ύς']).alternatives).toEqual([]);
});

it.each(['ἀνήρ', 'δαῖμον-', '-ὤν'])('has no ending index for %s', (spelling) => {
  expect(createForm({}, [spelling]).endingIndex).toBeNull();
});
