import { generateNominalParadigm } from './paradigm';
import { NOMINAL_ROW, NOUN_ROW } from './rows';

const COMMON_CELLS = {
  id: 'grc-test',
  frequency: '1',
  tieBreakFrequency: '1',
  gloss: 'test',
  usage: '',
  etymology: '',
};
const LOGOS = { headword: 'λόγος', class: 'λόγος', gender: 'm' };
const SOPHOS = { headword: 'σοφός', class: 'ἀγαθός', comparative: 'σοφώτερος' };

function generateParadigm(partOfSpeech, cells, { rank = 1, irregularCells, slotShares = {} } = {}) {
  const row = NOMINAL_ROW.parse({ ...COMMON_CELLS, ...cells });
  const lemma = {
    row,
    partOfSpeech,
    irregularCells,
    slotShares: new Map(Object.entries(slotShares)),
  };
  return generateNominalParadigm(lemma, rank);
}

function listCommonTexts({ forms }) {
  return forms.filter((form) => form.isCommon).map((form) => form.text);
}

function findForm({ forms }, text) {
  return forms.find((form) => form.text === text);
}

it('makes the four most frequent slots of a rare noun common', () => {
  const slotShares = {
    'nom.sg': 6,
    'acc.sg': 5,
    'gen.sg': 4,
    'acc.pl': 3,
    'nom.pl': 2,
    'dat.sg': 1,
  };

  const paradigm = generateParadigm('noun', LOGOS, { rank: 5000, slotShares });

  expect(listCommonTexts(paradigm)).toEqual(['λόγον', 'λόγου', 'λόγους', 'λόγοι']);
});

it.each([
  [1000, true],
  [1001, false],
])('at rank %i, whether the comparative is common is %s', (rank, expected) => {
  expect(findForm(generateParadigm('adjective', SOPHOS, { rank }), 'σοφώτερος').isCommon).toBe(
    expected,
  );
});

it('keeps the plural and the vocative of a mass noun out of its common forms', () => {
  const cells = { headword: 'ἄργυρος', class: 'λόγος', gender: 'm', usage: 'mass' };

  const paradigm = generateParadigm('noun', cells);

  expect(listCommonTexts(paradigm)).toEqual(['ἀργύρου', 'ἀργύρῳ', 'ἄργυρον']);
});

it('declines each spelling in its own class', () => {
  const cells = { headword: 'ὠφέλεια', spellings: 'ὠφέλεια / ὠφελίᾱ', class: 'μοῖρα / χώρα' };

  expect(findForm(generateParadigm('noun', cells), 'ὠφέλειαν').alternatives).toEqual(['ὠφελίαν']);
});

it('replaces a regular cell with an irregular one', () => {
  const irregularCells = { singular: { vocative: 'δέσποτ-α' } };

  const paradigm = generateParadigm(
    'noun',
    { headword: 'δεσπότης', class: 'πολίτης' },
    { irregularCells },
  );

  expect(findForm(paradigm, 'δέσποτα').alternatives).toEqual([]);
});

it('leaves out the cells that a word lacks', () => {
  const cells = { headword: 'ὄργια', class: 'δῶρον', lacks: 'singular / vocative' };

  const { forms } = generateParadigm('noun', cells);

  expect(forms.map((form) => form.text)).toEqual(['ὀργίων', 'ὀργίοις', 'ὄργια', 'ὄργια']);
});

it('gives an uninflected word one form with its other spellings', () => {
  const { forms } = generateParadigm('other', { headword: 'οὐ', spellings: 'οὐ / οὐκ / οὐχ' });

  expect(forms).toMatchObject([{ features: {}, text: 'οὐ', alternatives: ['οὐκ', 'οὐχ'] }]);
});

it.each([
  ['noun', LOGOS, '-ου, ὁ'],
  ['noun', { headword: 'θεός', class: 'λόγος', gender: 'm / f' }, '-οῦ, ὁ/ἡ'],
  ['noun', { headword: 'σῶμα', class: 'σῶμα', stem: 'σώματ', gender: 'n' }, 'σώματος, τό'],
  ['noun', { headword: 'ὄργια', class: 'δῶρον', lacks: 'singular', gender: 'n' }, '-ων, τά'],
  ['adjective', SOPHOS, '-ή, -όν'],
  ['adjective', { headword: 'ἀληθής', class: 'ἀληθής' }, '-ές'],
  ['other', { headword: 'καί' }, null],
])('formats the citation suffix of the %s %j', (partOfSpeech, cells, expected) => {
  expect(generateParadigm(partOfSpeech, cells).citationSuffix).toBe(expected);
});

it('cites the genitive of a monosyllabic headword in full', () => {
  const irregularCells = { singular: { nominative: 'μῦ-ς', genitive: 'μυ-ός' } };

  const paradigm = generateParadigm('noun', { headword: 'μῦς', gender: 'm' }, { irregularCells });

  expect(paradigm.citationSuffix).toBe('μυός, ὁ');
});

it('rejects a noun without a gender', () => {
  expect(() => NOUN_ROW.parse({ ...COMMON_CELLS, ...LOGOS, gender: '' })).toThrow(
    'expected at least one gender',
  );
});

it('rejects a class that does not produce the headword', () => {
  expect(() => generateParadigm('noun', { headword: 'μοῖρα', class: 'χώρα' })).toThrow(
    'headword "μοῖρα" is not among its forms',
  );
});

it('rejects a first spelling that is not the headword', () => {
  expect(() => generateParadigm('noun', { ...LOGOS, spellings: 'νόμος' })).toThrow(
    'expected the headword',
  );
});
