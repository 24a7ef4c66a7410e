import { Grade } from '@/lib/scheduling/card';
import { STRICTNESS_LEVELS } from '@/lib/settings/settings';

import { checkAnswer, proposeGrade } from './checkAnswer';

const EXACT = { language: 'ancient', strictness: 'exact', acceptMonotonicAncient: false };
const IGNORE_ACCENTS = { ...EXACT, strictness: 'ignoreAccents' };
const IGNORE_ALL = { ...EXACT, strictness: 'ignoreAll' };
const MONOTONIC = { ...EXACT, acceptMonotonicAncient: true };
const MODERN = { ...EXACT, language: 'modern' };

/** `spellings` is the primary text and the alternatives, separated by "|". */
function createForm(spellings, features = {}) {
  const [text, ...alternatives] = spellings.split('|');
  return { text, alternatives, features, endingIndex: null };
}

function checkSpelling(spellings, typed, rules = EXACT) {
  return checkAnswer(typed, createForm(spellings), [], rules);
}

describe('Exact', () => {
  it.each([
    ['λόγος', 'λ\u1F79γος'],
    ['λόγος', 'λο\u0301γος'],
    ['λόγος', 'Λόγος'],
    ['λόγος', 'λόγοσ'],
    ['μόνος', '\u00B5όνος'],
    ['Ἀθῆναι', 'ἀθῆναι'],
    ['ᾖ', 'η\u0345\u0342\u0313'],
  ])('accepts an equivalent encoding or letter case of %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed).outcome).toBe('correct');
  });

  it.each([
    ['λύουσι|λύουσιν', 'λύουσι', EXACT],
    ['λύουσι|λύουσιν', 'λύουσιν', EXACT],
    ['λύει|λύῃ', 'λύῃ', EXACT],
    ['γράφουν|γράφουνε', 'γράφουνε', MODERN],
  ])('accepts each spelling of %s: %s', (expected, typed, rules) => {
    expect(checkSpelling(expected, typed, rules).outcome).toBe('correct');
  });

  it.each([
    ['λόγος', 'λογος'],
    ['θεός', 'θεὸς'],
    ['ὁδός', 'οδός'],
    ['τῷ', 'τῶ'],
    ['προϊέναι', 'προιέναι'],
  ])('rejects other diacritics than those of %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed).outcome).toBe('wrong');
  });
});

describe('Ignore accents', () => {
  it.each([
    ['ὁδός', 'ὁδος'],
    ['ὁδός', 'ὅδὸς'],
    ['τῷ', 'τῳ'],
    ['προϊέναι', 'προιεναι'],
  ])('ignores the accents and diaeresis of %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed, IGNORE_ACCENTS).outcome).toBe('correct');
  });

  it('marks and names a wrong breathing', () => {
    expect(checkSpelling('ὁδός', 'ὀδός', IGNORE_ACCENTS)).toMatchObject({
      outcome: 'wrong',
      explanation: 'The first letter takes a rough breathing.',
      diff: {
        typedWords: [
          [
            { kind: 'wrong', text: 'ὀ' },
            { kind: 'match', text: 'δός' },
          ],
        ],
        expectedWords: [
          [
            { kind: 'correction', text: 'ὁ' },
            { kind: 'match', text: 'δός' },
          ],
        ],
      },
    });
  });

  it('names a missing iota subscript but not the ignored accent', () => {
    expect(checkSpelling('τῷ', 'τω', IGNORE_ACCENTS).explanation).toBe(
      'The last letter takes an iota subscript.',
    );
  });
});

describe('Ignore all diacritics', () => {
  it.each([
    ['τῷ', 'τω'],
    ['ὁδός', 'ὄδος'],
  ])('ignores every mark of %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed, IGNORE_ALL).outcome).toBe('correct');
  });
});

describe('accept monotonic', () => {
  it.each([
    ['τῷ', 'τω'],
    ['τῷ', 'τώ'],
    ['τῷ', 'τῷ'],
    ['ἡμέρᾳ', 'ημέρα'],
    ['εἰσί|εἰσίν', 'εισίν'],
    ['λελυμένος ὦ', 'λελυμένος ώ'],
  ])('accepts for %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed, MONOTONIC).outcome).toBe('correct');
  });

  it.each([
    ['ἡμέρᾳ', 'ημερα'],
    ['ἡμέρᾳ', 'ἠμέρα'],
    ['οἱ', 'οί'],
  ])('rejects what is neither spelling of %s: %s', (expected, typed) => {
    expect(checkSpelling(expected, typed, MONOTONIC).outcome).toBe('wrong');
  });

  it('has no effect on Modern', () => {
    const rules = { ...MODERN, acceptMonotonicAncient: true };

    expect(checkSpelling('γράφουν', 'γραφουν', rules).outcome).toBe('wrong');
  });

  it('combines with Ignore accents', () => {
    const rules = { ...IGNORE_ACCENTS, acceptMonotonicAncient: true };

    expect(checkSpelling('ἡμέρᾳ', 'ημερα', rules).outcome).toBe('correct');
  });

  it('shows the polytonic answer and marks only what monotonic spelling requires', () => {
    expect(checkSpelling('ἡμέρᾳ', 'ημερα', MONOTONIC).diff.expectedWords).toEqual([
      [
        { kind: 'match', text: 'ἡμ' },
        { kind: 'correction', text: 'έ' },
        { kind: 'match', text: 'ρᾳ' },
      ],
    ]);
  });
});

describe.each(STRICTNESS_LEVELS)('at strictness %s', (strictness) => {
  const rules = { ...EXACT, strictness };

  it('rejects a missing final nu', () => {
    expect(checkSpelling('λόγον', 'λόγο', rules).outcome).toBe('wrong');
  });

  it('marks one missing sigma', () => {
    expect(checkSpelling('θάλασσα', 'θάλασα', rules).diff).toEqual({
      typedWords: [
        [
          { kind: 'match', text: 'θάλασ' },
          { kind: 'gap', text: '' },
          { kind: 'match', text: 'α' },
        ],
      ],
      expectedWords: [
        [
          { kind: 'match', text: 'θάλασ' },
          { kind: 'correction', text: 'σ' },
          { kind: 'match', text: 'α' },
        ],
      ],
    });
  });

  it.each(['', ' ', '\u0301'])('treats %j as an empty answer', (typed) => {
    expect(checkSpelling('ὁ', typed, rules)).toEqual({ outcome: 'empty' });
  });
});

describe('a form with a particle', () => {
  it.each(['γράψω', 'θα γράψω', 'Θά  γράψω'])('accepts %j', (typed) => {
    expect(checkSpelling('θα γράψω', typed, MODERN)).toEqual({
      outcome: 'correct',
      typedText: 'θα γράψω',
    });
  });

  it('marks the other particle', () => {
    expect(checkSpelling('θα γράψω', 'να γράψω', MODERN).diff.typedWords).toEqual([
      [
        { kind: 'wrong', text: 'ν' },
        { kind: 'match', text: 'α' },
      ],
      [{ kind: 'match', text: 'γράψω' }],
    ]);
  });
});

describe('the explanation', () => {
  it.each([
    ['λόγος', 'λογος', 'The marked omicron takes an acute accent.'],
    ['δῶρον', 'δώρον', 'The omega takes a circumflex.'],
    ['ἀνθρώπου', 'ἄνθρωπου', 'The omega takes an acute accent.'],
    ['ἄνθρωπος', 'ἄνθρώπος', 'The omega takes no acute accent.'],
    ['χώρα', 'χώρᾳ', 'The last letter takes no iota subscript.'],
    ['αὐτός', 'ἀυτός', 'The upsilon takes a smooth breathing.'],
    [
      'ἱερᾷ',
      'ιερά',
      'The marked letters take a rough breathing, a circumflex and an iota subscript.',
    ],
    ['θάλασσα', 'θάλασα', 'One sigma is missing.'],
    ['λόγος', 'λόγγος', "There's an extra gamma."],
    ['λόγων', 'λόγον', "It's spelled with omega, not omicron."],
    ['λελυμένος ὦ', 'λελυμένοςὦ', 'One space is missing.'],
    ['λόγος', 'μῦθος', 'Several letters are different.'],
  ])('for %s typed as %s is "%s"', (expected, typed, explanation) => {
    expect(checkSpelling(expected, typed).explanation).toBe(explanation);
  });

  it('does not call the Modern accent an acute', () => {
    expect(checkSpelling('έγραψα', 'εγράψα', MODERN).explanation).toBe(
      'The first letter takes an accent.',
    );
  });

  it('says when only the ending is wrong', () => {
    const form = { ...createForm('λόγοις'), endingIndex: 3 };

    expect(checkAnswer('λόγεσι', form, [], EXACT).explanation).toBe(
      "The stem is right, but the ending isn't.",
    );
  });
});

describe('the spelling shown for a wrong answer', () => {
  it('is the alternative that the learner attempted', () => {
    expect(checkSpelling('έγραψαν|γράψανε', 'γραψανε', MODERN).expectedText).toBe('γράψανε');
  });

  it('is the primary text if the answer resembles no spelling', () => {
    expect(checkSpelling('έγραψαν|γράψανε', 'θάλασα', MODERN).expectedText).toBe('έγραψαν');
  });
});

it.each([
  ['correct', Grade.Good],
  ['wrong', Grade.Again],
  ['empty', Grade.Again],
])('proposes for a %s answer the grade %i', (outcome, expected) => {
  expect(proposeGrade({ outcome })).toBe(expected);
});
