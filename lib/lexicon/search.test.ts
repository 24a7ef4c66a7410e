import * as fc from 'fast-check';

import { createTestContent, createTestEntry } from '@/content/build/testLexicon';
import { createSqlJsConnection } from '@/content/sqlJsConnection';

import { searchLexicon } from './search';
import { SELECT_MATCHING_FORMS, SELECT_MATCHING_LEMMAS } from './searchQueries';

const createNoun = (id, headword, gloss) =>
  createTestEntry({ id, headword, gloss, partOfSpeech: 'noun', gender: 'm' }, [
    [headword, { case: 'nominative' }],
  ]);

const ANCIENT = [
  createNoun('grc-theosebeia', 'θεοσέβεια', 'fear of god'),
  createNoun('grc-logos', 'λόγος', 'word, reason'),
  createNoun('grc-theos', 'θεός', 'god'),
  createNoun('grc-hodos', 'ὁδός', 'road'),
  createNoun('grc-psuche', 'ψυχή', 'soul'),
  createTestEntry({ id: 'grc-luo', headword: 'λύω', gloss: 'loosen' }, [
    ['λύ-ω', { tense: 'present' }],
    ['ἔλυ-ον', { tense: 'imperfect', person: 'first', number: 'singular' }],
    ['ἔλυ-ον', { tense: 'imperfect', person: 'third', number: 'plural' }],
    ['ἐλύ-οντο', { tense: 'imperfect', voice: 'mediopassive' }],
  ]),
  createTestEntry({ id: 'grc-phero', headword: 'φέρω', gloss: 'carry' }, [
    ['φέρ-ω', { tense: 'present' }],
    ['ἤνεγκ-α', { tense: 'aorist' }, 'ἤνεγκον'],
  ]),
  createTestEntry(
    { id: 'grc-pratto', headword: 'πράττω', alternativeHeadwords: ['πράσσω'], gloss: 'carry out' },
    [
      ['πράττ-ω', { tense: 'present' }],
      ['ἔπραττ-ον', { tense: 'imperfect' }, 'ἔπρασσον'],
      ['πεπραγμέν-οι εἰσί', { tense: 'perfect' }],
    ],
  ),
];

const MODERN = [
  createTestEntry({ id: 'el-grafo', headword: 'γράφω', gloss: 'write' }, [
    ['γράφ-ω', { tense: 'present' }],
    ['θα γράψ-ω', { tense: 'future' }],
    ['να γράψ-ω', { tense: 'aorist', mood: 'subjunctive' }],
    ['έχω γράψ-ει', { tense: 'perfect' }],
  ]),
];

let reader;

beforeAll(async () => {
  reader = createSqlJsConnection(await createTestContent(MODERN, ANCIENT));
});

async function findHeadwords(language, query, limit) {
  const results = await searchLexicon(reader, language, query, limit);
  return results.map(({ lemma }) => lemma.headword);
}

describe('searchLexicon', () => {
  it.each([
    ['ancient', 'θεὸς', 'θεός'],
    ['ancient', 'θεοσ', 'θεός'],
    ['ancient', 'ΘΕΟΣ', 'θεός'],
    ['ancient', ' θεός, ', 'θεός'],
    ['ancient', 'θεός\u0387', 'θεός'],
    ['ancient', 'ελυον', 'λύω'],
    ['ancient', 'ηνεγκον', 'φέρω'],
    ['ancient', 'πρασσω', 'πράττω'],
    ['ancient', 'επρασσον', 'πράττω'],
    ['ancient', 'πεπραγμενοι', 'πράττω'],
    ['ancient', 'logos', 'λόγος'],
    ['ancient', 'hodos', 'ὁδός'],
    ['ancient', 'psychē', 'ψυχή'],
    ['ancient', 'word', 'λόγος'],
    ['ancient', 'Carry  out', 'πράττω'],
    ['modern', 'γραψω', 'γράφω'],
    ['modern', 'grafo', 'γράφω'],
  ])('matches the %s query %j exactly with %s', async (language, query, headword) => {
    const [result] = await searchLexicon(reader, language, query);

    expect(result).toMatchObject({ lemma: { headword }, isExact: true });
  });

  it('returns every cell that has the searched form', async () => {
    const [result] = await searchLexicon(reader, 'ancient', 'ελυον');

    expect(result.matchedForms.map((form) => form.id)).toEqual([
      'grc-luo:impf.1.sg',
      'grc-luo:impf.3.pl',
    ]);
  });

  it.each([
    ['modern', 'γραψω', ['θα γράψω', 'να γράψω']],
    ['modern', 'να γραψω', ['να γράψω']],
    ['ancient', 'ηνεγκον', ['ἤνεγκον']],
    ['ancient', 'ηνε', ['ἤνεγκα']],
    ['ancient', 'ελυοντ', ['ἐλύοντο']],
    ['ancient', 'φερ', []],
    ['ancient', 'word', []],
  ])('reports for the %s query %s the forms %j', async (language, query, expected) => {
    const [result] = await searchLexicon(reader, language, query);

    expect(result.matchedForms.map((form) => form.text)).toEqual(expected);
  });

  it('finds a form by each of its prefixes, wherever its ending starts', async () => {
    const letters = (minLength) =>
      fc.string({ unit: fc.constantFrom(...'αβγ'), minLength, maxLength: 5 });
    const property = fc.asyncProperty(
      letters(0),
      letters(1),
      fc.integer({ min: 1, max: 10 }),
      async (stem, ending, prefixLength) => {
        const entry = createTestEntry({ id: 'grc-luo', headword: 'λύω', gloss: 'loosen' }, [
          [`${stem}-${ending}`, { tense: 'aorist' }],
        ]);
        const connection = createSqlJsConnection(await createTestContent([entry]));

        expect(
          await searchLexicon(connection, 'ancient', (stem + ending).slice(0, prefixLength)),
        ).toHaveLength(1);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('puts an exact match before a more frequent prefix match', async () => {
    expect(await findHeadwords('ancient', 'θεοσ')).toEqual(['θεός', 'θεοσέβεια']);
  });

  it('orders prefix matches by rank', async () => {
    expect(await findHeadwords('ancient', 'θ')).toEqual(['θεοσέβεια', 'θεός']);
  });

  it('returns at most limit results', async () => {
    expect(await findHeadwords('ancient', 'θ', 1)).toEqual(['θεοσέβεια']);
  });

  it('searches one language only', async () => {
    expect(await findHeadwords('modern', 'θεος')).toEqual([]);
  });

  it('does not find a verb by its auxiliary', async () => {
    expect(await findHeadwords('modern', 'εχω')).toEqual([]);
  });

  it.each(['%', '_', "'", '"', 'θε%', 'θε_ς'])('treats %s as text', async (query) => {
    expect(await findHeadwords('ancient', query)).toEqual([]);
  });

  it.each(['', ' ', '\u0301', '\u0000'])('finds nothing for the blank query %j', async (query) => {
    expect(await findHeadwords('ancient', query)).toEqual([]);
  });

  it('ignores everything after the first 100 characters', async () => {
    const query = 'λόγος'.padEnd(100, ' ').padEnd(10_000, 'α');

    expect(await findHeadwords('ancient', query)).toEqual(['λόγος']);
  });

  it.each([
    ['lemmas', SELECT_MATCHING_LEMMAS],
    ['forms', SELECT_MATCHING_FORMS],
  ])('scans no table to find the matching %s', async (_name, sql) => {
    const plan = await reader.queryRows(`EXPLAIN QUERY PLAN ${sql}`);

    expect(JSON.stringify(plan)).not.toMatch(
      /SCAN (forms|lemmas|slots|stems|endings|search_\w+)\b/,
    );
  });
});
