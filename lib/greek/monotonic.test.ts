import { convertToMonotonic } from './monotonic';

describe('convertToMonotonic', () => {
  it.each([
    ['ἄνθρωπος', 'άνθρωπος'],
    ['ἀνδρῶν', 'ανδρών'],
    ['θεὸς', 'θεός'],
    ['ἱερᾷ', 'ιερά'],
    ['ῥήτωρ', 'ρήτωρ'],
    ['υἱός', 'υιός'],
  ])('writes %s with one accent and no other marks', (text, expected) => {
    expect(convertToMonotonic(text)).toBe(expected);
  });

  it.each([
    ['τῷ', 'τω'],
    ['καί', 'και'],
    ['οὖν', 'ουν'],
    ['ἥ', 'η'],
    ['λελυμένος ὦ', 'λελυμένος ω'],
  ])('drops the accent of the monosyllable in %s', (text, expected) => {
    expect(convertToMonotonic(text)).toBe(expected);
  });

  it.each([
    ['ἤ', 'ή'],
    ['ποῦ', 'πού'],
    ['πῶς', 'πώς'],
  ])('keeps the distinguishing accent of %s', (text, expected) => {
    expect(convertToMonotonic(text)).toBe(expected);
  });

  it.each([
    ['ἀίδιος', 'αΐδιος'],
    ['πρωΐ', 'πρωί'],
    ['ὄϊς', 'όις'],
    ['προϊέναι', 'προϊέναι'],
  ])('writes a diaeresis in %s only where it prevents a diphthong', (text, expected) => {
    expect(convertToMonotonic(text)).toBe(expected);
  });

  it.each(['θα γράψω', 'ό,τι', 'πού', 'ρολόι', 'μαϊμού', 'ποιος'])(
    'leaves the monotonic text %s unchanged',
    (text) => {
      expect(convertToMonotonic(text)).toBe(text);
    },
  );
});
