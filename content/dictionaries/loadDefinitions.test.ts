import { SourceUnavailableError } from '../sources/pinnedFiles';
import { loadDefinitions } from './loadDefinitions';
import { verifyDictionaries } from './verify';

const LSJ_XML = '<div2><head>βλέμω</head><sense n="" level="1"><i>heap up</i></sense></div2>';
const WIKTIONARY_JSON = JSON.stringify({ βλέμω: '==Greek==\n===Verb===\n# to pile' });

const createEntry = (id, language, overrides) => ({
  id,
  language,
  headword: 'βλέμω',
  alternativeHeadwords: [],
  partOfSpeech: 'verb',
  gender: null,
  gloss: 'stack',
  etymology: '',
  location: 'verbs.tsv:2',
  ...overrides,
});

const ENTRIES = [
  createEntry('grc-blemo', 'ancient', { etymology: 'uncertain' }),
  createEntry('grc-glemo', 'ancient', { headword: 'γλέμω' }),
  createEntry('el-vlemo', 'modern'),
];

const readFixture = async ({ path }) =>
  Buffer.from(path.endsWith('.json') ? WIKTIONARY_JSON : LSJ_XML);
const readUnavailableFile = () => Promise.reject(new SourceUnavailableError('Cannot download'));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['grc-blemo', 'heap up', 'LSJ'],
  ['el-vlemo', 'to pile', 'Wiktionary'],
  ['grc-glemo', 'stack', 'Deltos'],
])('defines %s as "%s" with the source %s', async (id, text, source) => {
  const { definitionsById } = await loadDefinitions(ENTRIES, {
    isRelease: true,
    readFile: readFixture,
  });

  expect(definitionsById.get(id)).toEqual([{ level: 1, text, source }]);
});

describe('a development build without sources', () => {
  let warn, result;

  beforeEach(async () => {
    warn = jest.spyOn(console, 'warn').mockImplementation();
    result = await loadDefinitions(ENTRIES, { isRelease: false, readFile: readUnavailableFile });
  });

  it('defines a lemma by its gloss', () => {
    expect(result.definitionsById.get('grc-blemo')).toEqual([
      { level: 1, text: 'stack', source: 'Deltos' },
    ]);
  });

  it('reports that it has no dictionaries', () => {
    expect(result.hasDictionaries).toBe(false);
  });

  it('names the mirror variable in a warning', () => {
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('DELTOS_SOURCES_DIRECTORY'));
  });
});

it('fails in a release build without sources', async () => {
  const result = loadDefinitions(ENTRIES, { isRelease: true, readFile: readUnavailableFile });

  await expect(result).rejects.toThrow('Cannot download');
});

it('fails in a development build with a corrupt source', async () => {
  const readFile = () => Promise.reject(new Error('expected SHA-256'));

  await expect(loadDefinitions(ENTRIES, { isRelease: false, readFile })).rejects.toThrow(
    'expected SHA-256',
  );
});

it('uses the gloss where an override rejects the dictionary entry', async () => {
  const { definitionsById } = await loadDefinitions([createEntry('grc-hupo', 'ancient')], {
    isRelease: true,
    readFile: readFixture,
  });

  expect(definitionsById.get('grc-hupo')).toMatchObject([{ source: 'Deltos' }]);
});

it('fails with the location of an override that selects no senses', async () => {
  const result = loadDefinitions([createEntry('el-na', 'modern')], {
    isRelease: true,
    readFile: readFixture,
  });

  await expect(result).rejects.toThrow(/overrides.tsv:\d+: no senses for "el-na"/);
});

it('measures the coverage of definitions and etymologies by language', async () => {
  const results = await verifyDictionaries(ENTRIES, readFixture);

  expect(results).toMatchObject([
    { matchCount: 1, totalCount: 2, minimumRate: 0.97, mismatches: ['verbs.tsv:2: γλέμω "stack"'] },
    { matchCount: 1, totalCount: 1, minimumRate: 0.85 },
    { matchCount: 1, totalCount: 2, minimumRate: 0.85 },
    { matchCount: 0, totalCount: 1, minimumRate: 0.9 },
  ]);
});
