import { parseEtymology } from './parseEtymology';

const parseCell = (etymology, language = 'ancient') =>
  parseEtymology({ etymology, language, location: 'nouns.tsv:7' });

it('returns no chains for an empty cell', () => {
  expect(parseCell('')).toEqual([]);
});

it.each([
  ['λέγω', { languageCode: 'grc', word: 'λέγω' }],
  ['δέω (bind)', { languageCode: 'grc', word: 'δέω', gloss: 'bind' }],
  ['pie:*(s)teg- (cover)', { languageCode: 'pie', word: '*(s)teg-', gloss: 'cover' }],
  ['fr:chemin de fer', { languageCode: 'fr', word: 'chemin de fer' }],
  ['pre-greek:', { languageCode: 'pre-greek' }],
])('parses the term "%s"', (termText, expectedTerm) => {
  expect(parseCell(`from ${termText}`)).toEqual([[{ relation: 'from', terms: [expectedTerm] }]]);
});

it('gives a term without a code the language of its lemma', () => {
  const [[step]] = parseCell('from fr:auto + κινητός', 'modern');

  expect(step.terms.map((term) => term.languageCode)).toEqual(['fr', 'el']);
});

it('parses a qualifier', () => {
  expect(parseCell('probably imitative')).toEqual([
    [{ qualifier: 'probably', relation: 'imitative', terms: [] }],
  ]);
});

it('splits a cell into chains and steps', () => {
  const chains = parseCell('diminutive παῖς < uncertain; related παίζω');

  expect(chains).toMatchObject([
    [{ relation: 'diminutive' }, { relation: 'uncertain' }],
    [{ relation: 'related' }],
  ]);
});

it.each([
  ['form λέγω', 'unknown relation "form"'],
  ['from xx:word', 'unknown language code "xx"'],
  ['from constructor:word', 'unknown language code "constructor"'],
  ['from porta', 'expected a language code before the non-Greek word "porta"'],
  ['from', 'relation "from" takes at least one term'],
  ['uncertain λέγω', 'relation "uncertain" takes no terms'],
  ['from ἀπό+βάλλω', 'expected "code:word (gloss)", found "ἀπό+βάλλω"'],
  ['from δέω (bind', 'expected "code:word (gloss)", found "δέω (bind"'],
])('rejects "%s" with its location', (cell, problem) => {
  expect(() => parseCell(cell)).toThrow(`nouns.tsv:7: invalid etymology "${cell}": ${problem}`);
});
