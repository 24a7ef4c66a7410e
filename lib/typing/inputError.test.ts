import { findInputError } from './inputError';

it.each(['logos', 'o', 'TO', '123', 'слово'])('asks for Greek letters instead of %s', (typed) => {
  expect(findInputError(typed)).toBe('Type your answer in Greek letters.');
});

it.each([
  ['λόγοv', '“v” is a Latin letter. Use Greek letters only.'],
  ['λ0γος', 'Remove “0”. Use Greek letters only.'],
  ['λόγος🙂', 'Remove “🙂”. Use Greek letters only.'],
  ['’εγώ', 'Remove the apostrophe. Marks have their own keys.'],
  ["λ'ογος", 'Remove the apostrophe. Marks have their own keys.'],
])('names the invalid character in %s', (typed, expected) => {
  expect(findInputError(typed)).toBe(expected);
});

it.each(['ᾖ', 'ΛΌΓΟΣ', 'έχω γράψει.', 'λόγ\u006Fς', '', ' ', '\u0301'])(
  'allows %j to be graded',
  (typed) => {
    expect(findInputError(typed)).toBeNull();
  },
);
