import { measureCardCoverage } from './cardCoverage';
import { measureCorpusAgreement } from './corpusAgreement';
import { indexByCorpusLemma } from './corpusLemmas';
import { checkOrthography } from './orthography';
import { compareCells } from './referenceCells';

const NOMINATIVE = { case: 'nominative', number: 'singular' };
const GENITIVE = { case: 'genitive', number: 'singular' };
const DATIVE = { case: 'dative', number: 'singular' };

function createNoun(headword, forms) {
  const studyForms = forms.map((form) => ({
    features: NOMINATIVE,
    alternatives: [],
    isCommon: true,
    ...form,
  }));
  return {
    headword,
    alternativeHeadwords: [],
    partOfSpeech: 'noun',
    location: 'nouns.tsv:2',
    generateParadigm: () => ({ forms: studyForms }),
  };
}

const ENTRIES = [
  createNoun('γλῶττα', [
    { features: GENITIVE, text: 'γλώττης', alternatives: ['γλώσσης'] },
    { features: DATIVE, text: 'γλώττῃ' },
    { features: NOMINATIVE, text: 'γλῶττα', isCommon: false },
  ]),
];

const CORPUS = [
  { lemma: 'γλῶττα', tag: 'n-s---fg-', text: 'γλώσσης', tokenCount: 1 },
  { lemma: 'γλῶττα', tag: 'n-s---fd-', text: 'γλώττῃ', tokenCount: 10 },
  { lemma: 'γλῶττα', tag: 'n-s---fg-', text: 'γλώσσας', tokenCount: 100 },
  { lemma: 'γλῶττα', tag: 'n-s---fn-', text: 'γλῶττ’', tokenCount: 1000 },
  { lemma: 'ῥόδον', tag: 'n-s---nn-', text: 'ῥόδον', tokenCount: 10_000 },
];

describe('compareCells', () => {
  it.each([
    [GENITIVE, 'γλώττης', { isMatch: true, isPrimaryMatch: true }],
    [GENITIVE, 'γλώσσης', { isMatch: true, isPrimaryMatch: false }],
    [GENITIVE, 'γλωττῆς', { isMatch: false, isMissing: false }],
    [{ case: 'genitive', number: 'plural' }, 'γλωττῶν', { isMatch: false, isMissing: true }],
  ])('compares the cell %j spelled %s', (features, spelling, expected) => {
    const cell = { headword: 'γλῶττα', features, spellings: [spelling] };

    expect(compareCells(ENTRIES, [cell])).toMatchObject([expected]);
  });

  it.each([
    ['another headword', { headword: 'ῥόδον', features: GENITIVE }],
    ['another part of speech', { headword: 'γλῶττα', features: { ...GENITIVE, gender: 'f' } }],
  ])('skips a cell of %s', (_, cell) => {
    expect(compareCells(ENTRIES, [{ ...cell, spellings: [] }])).toEqual([]);
  });
});

it('measures corpus agreement over the unelided tokens of the lemmas in the lexicon', () => {
  expect(measureCorpusAgreement(ENTRIES, CORPUS)[0]).toMatchObject({
    matchCount: 11,
    totalCount: 111,
  });
});

it('measures the coverage of the first cards and their headword over all tokens', () => {
  expect(measureCardCoverage(ENTRIES, CORPUS, 1)).toMatchObject({
    matchCount: 1001,
    totalCount: 11_111,
  });
});

it.each([
  ['φοβέομαι', 'φοβέω'],
  ['ἄπειμι', 'ἀπέρχομαι'],
  ['δεῖ', 'δέω'],
])('finds %s under the corpus lemma %s', (headword, corpusLemma) => {
  const entry = { headword, alternativeHeadwords: [] };

  expect(indexByCorpusLemma([entry]).get(corpusLemma)).toEqual([entry]);
});

it('reports the row of an alternative that breaks a rule of accent', () => {
  const entry = createNoun('δῶρον', [{ text: 'δῶρον', alternatives: ['δώρον'] }]);

  expect(checkOrthography([entry]).mismatches).toEqual([
    'nouns.tsv:2: δώρον: acute on a long penult before a short ultima',
  ]);
});
