import { createForm } from './spelling';

it('removes length marks and records where the ending starts', () => {
  expect(createForm({}, ['τῑμ-ᾱ́ς'])).toMatchObject({ text: 'τιμάς', endingIndex: 3 });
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
