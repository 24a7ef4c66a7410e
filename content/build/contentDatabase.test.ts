import { exportLemmas } from '../commands/exportLemmas';
import { createSqlJsConnection } from '../sqlJsConnection';
import { serializeDatabase, writeDefinitionsAndAudioKeys } from './contentDatabase';
import { rankLemmas } from './rankedLemmas';
import { createReleaseRecord } from './release/releaseRecord';
import { createTestContent, createTestEntry } from './testLexicon';

const VERB_COLUMNS = { id: 'grc-luo', headword: 'λύω', gloss: 'loosen' };
const VERB = createTestEntry(VERB_COLUMNS, [
  ['λύ-ω', { tense: 'present', mood: 'indicative' }],
  ['λύ-ειν', { tense: 'present', mood: 'infinitive' }],
  ['λύ-ων', { tense: 'present', mood: 'participle' }],
]);
const NOUN = createTestEntry(
  { id: 'grc-pais', headword: 'παῖς', gloss: 'child', partOfSpeech: 'noun', gender: 'm' },
  [
    ['παῖς', { case: 'nominative', number: 'singular' }],
    ['παι-σί', { case: 'dative', number: 'plural' }, 'παισίν'],
  ],
);
const INDECLINABLE_NOUN = createTestEntry(
  { id: 'grc-alpha', headword: 'ἄλφα', gloss: 'alpha', partOfSpeech: 'noun', gender: 'n' },
  [['ἄλφα', {}]],
);

const DEFINITIONS = new Map([['grc-pais', [{ level: 1, text: 'a youngster', source: 'LSJ' }]]]);
const AUDIO_KEYS = new Map([['grc-pais', '0-2048']]);

async function selectValues(entries, sql) {
  return (await createTestContent(entries)).exec(sql)[0].values;
}

describe('createContentDatabase', () => {
  it('assigns participles and featureless forms to their own decks', async () => {
    const slots = await selectValues(
      [VERB, INDECLINABLE_NOUN],
      'SELECT code, deck FROM slots ORDER BY code',
    );

    expect(slots).toEqual([
      ['base', 'other'],
      ['pres.ind', 'verb'],
      ['pres.inf', 'verb'],
      ['pres.ptcp', 'participle'],
    ]);
  });

  it("gives a noun's slots its gender without putting it in their codes", async () => {
    expect(await selectValues([NOUN], 'SELECT code, gender FROM slots')).toEqual([
      ['dat.pl', 'm'],
      ['nom.sg', 'm'],
    ]);
  });

  it('lists the slots of each deck and form scope', async () => {
    const slotCounts = await selectValues(
      [VERB],
      `SELECT deck, form_scope, count(*) FROM deck_lemmas JOIN slot_sets USING (form_scope, slot_set_key)
       GROUP BY deck, form_scope`,
    );

    expect(slotCounts).toEqual([
      ['participle', 'all', 1],
      ['verb', 'all', 2],
      ['verb', 'common', 1],
    ]);
  });

  it('moves the shares of the inflected forms spelled like the headword to the lemma', async () => {
    const neuter = createTestEntry(
      { id: 'grc-doron', headword: 'δῶρον', gloss: 'gift', partOfSpeech: 'noun' },
      [
        ['δῶρ-ον', { case: 'nominative' }],
        ['δῶρ-ον', { case: 'accusative' }],
        ['δώρ-ου', { case: 'genitive' }],
        ['δώρ-ῳ', { case: 'dative' }],
      ],
    );

    const shares = await selectValues(
      [neuter, INDECLINABLE_NOUN],
      `SELECT headword, citation_share_basis_points, sum(share_basis_points)
       FROM lemmas JOIN forms USING (lemma_key) GROUP BY lemma_key`,
    );

    expect(shares).toEqual([
      ['δῶρον', 5000, 5000],
      ['ἄλφα', 0, 10000],
    ]);
  });

  it('produces the same bytes from the same entries', async () => {
    const firstBytes = serializeDatabase(await createTestContent([VERB, NOUN]));
    const secondBytes = serializeDatabase(await createTestContent([VERB, NOUN]));

    expect(Buffer.compare(firstBytes, secondBytes)).toBe(0);
  });

  it.each([
    [[], 'test.tsv:2: "grc-luo" has no forms'],
    [[['λύo', { tense: 'present' }]], 'test.tsv:2: "grc-luo" has the form "λύo"'],
    [
      [
        ['λύω', { tense: 'present' }],
        ['λύσω', { tense: 'present' }],
      ],
      'test.tsv:2: "grc-luo" has two forms in the slot "pres"',
    ],
  ])('rejects the forms %j with the location of their row', async (forms, expected) => {
    await expect(createTestContent([createTestEntry(VERB_COLUMNS, forms)])).rejects.toThrow(
      expected,
    );
  });
});

describe('rankLemmas', () => {
  it('rejects a duplicate id with both locations', () => {
    expect(() => rankLemmas([[VERB, { ...VERB, location: 'test.tsv:9' }]])).toThrow(
      'test.tsv:9: duplicate id "grc-luo", also at test.tsv:2',
    );
  });
});

describe('createReleaseRecord', () => {
  it('does not depend on dictionary definitions or audio', async () => {
    const database = await createTestContent([NOUN]);
    const recordWithoutSources = createReleaseRecord(database);

    writeDefinitionsAndAudioKeys(database, DEFINITIONS, AUDIO_KEYS);

    expect(createReleaseRecord(database)).toEqual(recordWithoutSources);
  });

  it('has another hash after a gloss changes', async () => {
    const before = createReleaseRecord(await createTestContent([NOUN]));
    const after = createReleaseRecord(await createTestContent([{ ...NOUN, gloss: 'boy' }]));

    expect(after.contentHash).not.toBe(before.contentHash);
  });
});

describe('exportLemmas', () => {
  it('writes the lemma with the given headword as one JSON line', async () => {
    const database = await createTestContent([VERB, NOUN]);
    writeDefinitionsAndAudioKeys(database, DEFINITIONS, AUDIO_KEYS);

    const { value: line } = await exportLemmas(
      createSqlJsConnection(database),
      'ancient',
      'παῖς',
    ).next();

    expect(JSON.parse(line)).toEqual({
      id: 'grc-pais',
      lang: 'ancient',
      headword: 'παῖς',
      pos: 'noun',
      gender: 'm',
      freqRank: 2,
      ipa: 'pâi̯s',
      audioKey: '0-2048',
      etymology: '',
      definitions: [{ text: 'a youngster', source: 'LSJ' }],
      gloss: 'child',
      forms: [
        {
          id: 'grc-pais:dat.pl',
          lemmaId: 'grc-pais',
          text: 'παισί',
          textMonotonic: 'παισί',
          alternatives: ['παισίν'],
          tense: null,
          mood: null,
          voice: null,
          person: null,
          case: 'dative',
          number: 'plural',
          gender: 'm',
          degree: null,
          variant: null,
          glossEn: 'to the children',
          deck: 'noun',
          isCommon: true,
        },
        expect.objectContaining({ text: 'παῖς', textMonotonic: 'παις', isCommon: false }),
      ],
    });
  });

  it('rejects an unknown headword', async () => {
    const reader = createSqlJsConnection(await createTestContent([NOUN]));

    await expect(exportLemmas(reader, 'ancient', 'λύω').next()).rejects.toThrow(
      'No ancient lemma has the headword "λύω"',
    );
  });
});
