import { findAccentError, findSpellingError } from './validation';

it.each(['ἄνθρωπος', 'οἶκος', 'υἱός', 'ῥήτωρ', 'ἀΐδιος', 'καλοκἀγαθία'])(
  'accepts the spelling of %s',
  (text) => {
    expect(findSpellingError(text)).toBeNull();
  },
);

it.each([
  ['άνθρωπος', 'initial vowel has no breathing'],
  ['ρήτωρ', 'initial ρ has no rough breathing'],
  ['ὔδωρ', 'initial υ has no rough breathing'],
  ['προὁράω', 'rough breathing inside the word'],
  ['ἀπἔχω', 'more than one breathing'],
  ['προςέχω', 'misplaced sigma'],
  ['χώρᾱ', 'unexpected character'],
])('rejects the spelling of %s', (text, expected) => {
  expect(findSpellingError(text)).toBe(expected);
});

it.each(['ἄνθρωποι', 'χώρα', 'χῶραι', 'πόλεως', 'τιμῶν'])('accepts the accent of %s', (text) => {
  expect(findAccentError(text)).toBeNull();
});

it('accepts an acute before the long -οι of the optative', () => {
  expect(findAccentError('παιδεύοι', true)).toBeNull();
});

it.each([
  ['λογος', 'no accent'],
  ['λόγός', 'more than one accent'],
  ['δῶρου', 'circumflex before a long ultima'],
  ['δώρον', 'acute on a long penult before a short ultima'],
  ['ἄνθρωπου', 'accent on the antepenult before a long ultima'],
  ['σῶματος', 'circumflex on the antepenult'],
  ['ὄνοματος', 'accent before the antepenult'],
])('rejects the accent of %s', (text, expected) => {
  expect(findAccentError(text)).toBe(expected);
});
