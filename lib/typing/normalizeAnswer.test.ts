import { normalizeAnswer } from './normalizeAnswer';

it.each([
  ['an oxia', 'λ\u1F79γος', 'λόγος'],
  ['NFD', 'λο\u0301γος', 'λόγος'],
  ['an accent before the breathing', 'ε\u0301\u0313λυε', 'ἔλυε'],
  ['an accent before the diaeresis', 'μαι\u0301\u0308ου', 'μαΐου'],
  ['a repeated mark', 'λό\u0301γος', 'λόγος'],
  ['a combining tilde', 'τω\u0303ν', 'τῶν'],
  ['a macron and a breve', 'λῡ\u0301σᾰς', 'λύσας'],
  ['a spacing tonos before its vowel', 'λ\u0384ογος', 'λόγος'],
  ['a spacing acute after its vowel', 'λο\u00B4γος', 'λόγος'],
  ['a spacing acute at the end', 'καλα\u00B4', 'καλά'],
  ['a spacing tonos between vowels', 'θε\u0384ος', 'θεός'],
  ['a spacing diaeresis with tonos', 'μα\u0385ιου', 'μαΐου'],
  ['a spacing breathing with oxia', '\u1FCEελυε', 'ἔλυε'],
  ['a spacing rough breathing', '\u1FFEοδός', 'ὁδός'],
  ['a spacing iota subscript', 'τῶ\u037A', 'τῷ'],
  ['an ASCII tilde', 'τ~ων', 'τῶν'],
  ['a backtick', 'τ`ον', 'τὸν'],
  ['lunate sigmas', '\u03F2οφό\u03F2', 'σοφός'],
  ['symbol variants of letters', '\u03D1υ\u00B5ός', 'θυμός'],
  ['Latin homoglyphs', '\u004E\u00F3μ\u006Fς', 'Νόμος'],
  ['zero-width characters', '\uFEFFλό\u200Bγος', 'λόγος'],
  ['repeated and no-break spaces', ' έχω \u00A0γράψει\n', 'έχω γράψει'],
  ['a trailing period', 'λόγος. ', 'λόγος'],
  ['a Greek question mark', 'τίς\u037E', 'τίς'],
  ['curly quotation marks', '‘λόγος’,', 'λόγος'],
  ['a movable nu in parentheses', 'λύουσι(ν)', 'λύουσιν'],
])('normalizes %s', (_description, typed, expected) => {
  expect(normalizeAnswer(typed)).toBe(expected);
});
