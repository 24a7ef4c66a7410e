import { createWiktionaryDictionary } from './dictionary';

// All words and pages are invented. Only the markup follows Wiktionary.
const formatPage = (...lines) => ['==Greek==', ...lines].join('\n');
const formatOutline = (senses) => senses.map(({ level, text }) => `${level} ${text}`);

const createLemma = (overrides) => ({
  headword: 'βλέμος',
  alternativeHeadwords: [],
  partOfSpeech: 'noun',
  gender: 'm',
  gloss: 'stack',
  ...overrides,
});

const findOutline = (pages, lemma) =>
  formatOutline(createWiktionaryDictionary(pages).findSenses(createLemma(lemma)));

const HOMOGRAPH_PAGE = formatPage(
  '===Etymology 1===',
  '====Noun====',
  '# whistle',
  '===Etymology 2===',
  '====Noun====',
  '# stack',
);

it.each([
  ["[[stack]], ''[[heap#Noun|heaps]]''.", 'stack, heaps'],
  ['{{lb|el|often|_|informal|or|rare}} {{l|en|stack}}', '(often informal or rare) stack'],
  ['{{lb|el|with {{m|el|από}}}} stack {{gloss|of [[wood|logs]]}}', '(with από) stack (of logs)'],
  ['stack<ref>{{R:Book}}</ref><!-- check --> {{C|el|Wood}}', 'stack'],
  ['{{diminutive of|el|βλέμα|t=stack}}', 'diminutive of βλέμα “stack”'],
  ['{{l-UK-US|stack|ise}}; {{l-UK-US|stacque|stack}}', 'stackise; stacque, stack'],
  ['{{diminutive of|el|βλέμα|gloss=stack}}', 'diminutive of βλέμα “stack”'],
  ['{{alt form|el|βλέμας|t=stack}}', 'stack'],
  ['stack,heap (in idioms:)', 'stack, heap (in idioms)'],
  ['stack (for declension see {{m|el|βλέμα}})', 'stack'],
  ['stack see {{m|el|βλέμα}}', 'stack'],
  ['(ο ~) stack', '(ο βλέμος) stack'],
])('renders %s as plain text', (wikitext, expectedText) => {
  expect(findOutline({ βλέμος: formatPage('===Noun===', `# ${wikitext}`) })).toEqual([
    `1 ${expectedText}`,
  ]);
});

it('keeps a subsense', () => {
  const page = formatPage('===Noun===', '# stack', '## woodpile');

  expect(findOutline({ βλέμος: page })).toEqual(['1 stack', '2 woodpile']);
});

it.each([
  ['an example', '#: an example'],
  ['an inflection', '# {{infl of|el|βλέμα||gen|s}}'],
])('omits %s', (_description, line) => {
  const page = formatPage('===Noun===', '# stack', line);

  expect(findOutline({ βλέμος: page })).toEqual(['1 stack']);
});

it('omits a line that only points to another page', () => {
  const page = formatPage('===Noun===', '# stack', '# for the village, see {{m|el|Βλέμος}}');

  expect(findOutline({ βλέμος: page })).toEqual(['1 stack']);
});

it('omits a sense that another section of the word repeats', () => {
  const page = formatPage('===Adverb===', '# atop', '===Preposition===', '# atop');

  expect(findOutline({ βλέμος: page }, { partOfSpeech: 'other' })).toEqual(['1 atop']);
});

it.each([
  ['I stack, I heap', 'to stack, to heap'],
  ['I am stacked', 'to be stacked'],
  ['I can stack', 'I can stack'],
])('renders the verb sense "%s" as "%s"', (wikitext, expectedText) => {
  const page = formatPage('===Verb===', `# ${wikitext}`);

  expect(findOutline({ βλέμω: page }, { headword: 'βλέμω', partOfSpeech: 'verb' })).toEqual([
    `1 ${expectedText}`,
  ]);
});

it('translates the base word of a derivation from its own page', () => {
  const pages = {
    βλέμος: formatPage('===Noun===', '# {{diminutive of|el|βλέμα}}'),
    βλέμα: formatPage('===Noun===', '# {{lb|el|farming}} rick'),
  };

  expect(findOutline(pages)).toEqual(['1 diminutive of βλέμα “rick”']);
});

it('reads only the Modern Greek part of a page', () => {
  const page = [
    '==Ancient Greek==',
    '===Noun===',
    '# altar',
    formatPage('===Noun===', '# heap'),
    '==Pontic Greek==',
    '===Noun===',
    '# hill',
  ];

  expect(findOutline({ βλέμος: page.join('\n') })).toEqual(['1 heap']);
});

it('prefers the section with the part of speech and the gender of the lemma', () => {
  const page = formatPage(
    '===Adjective===',
    '# neat',
    '===Noun===',
    '{{el-noun|n}}',
    '# hill',
    '===Noun===',
    '{{el-noun|m}}',
    '# heap',
  );

  expect(findOutline({ βλέμος: page })).toEqual(['1 heap']);
});

it('prefers the homograph that matches the gloss', () => {
  expect(findOutline({ βλέμος: HOMOGRAPH_PAGE })).toEqual(['1 stack']);
});

it('returns a referenced homograph', () => {
  const dictionary = createWiktionaryDictionary({ βλέμος: HOMOGRAPH_PAGE });

  const senses = dictionary.getSenses(
    { headword: 'βλέμος', homograph: 1, sectionPaths: [] },
    createLemma(),
  );

  expect(formatOutline(senses)).toEqual(['1 whistle']);
});

it('follows an alternative form', () => {
  const pages = {
    βλέμος: formatPage('===Noun===', '# {{alternative form of|el|βλέμας}}'),
    βλέμας: formatPage('===Noun===', '# heap'),
  };

  expect(findOutline(pages)).toEqual(['1 heap']);
});

it.each([
  '* {{l|el|βλέμος||small stack}}',
  '* {{l|el|βλέμος|g=m|t=small stack}}',
  '|βλέμος<g:m><t:small stack>',
])('defines a word without a page by the mention %s', (mention) => {
  expect(findOutline({ βλέμα: formatPage('====Related terms====', mention) })).toEqual([
    '1 small stack',
  ]);
});

it('ignores a mention that does not match the gloss', () => {
  expect(findOutline({ βλέμα: formatPage('* {{l|el|βλέμος||whistle}}') })).toEqual([]);
});
