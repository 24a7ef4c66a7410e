import { readLemmaForms } from '@/lib/lexicon/forms';
import { createTestDevice } from '@/test/testDevice';

import { createGridTables } from './gridTables';

let database;

beforeAll(async () => {
  ({ database } = await createTestDevice());
});

async function readTables(lemmaId) {
  return createGridTables(await readLemmaForms(database, lemmaId));
}

async function readTable(lemmaId, title) {
  return (await readTables(lemmaId)).find((table) => table.title === title);
}

function listRowTexts({ rows }) {
  return rows.map(({ label, cells }) => [label, ...cells.map((form) => form?.text ?? null)]);
}

function listFormIds(tables) {
  const rows = tables.flatMap((table) => table.groups).flatMap((group) => group.rows);
  return rows.flatMap((row) => row.cells).flatMap((form) => form?.id ?? []);
}

describe('createGridTables', () => {
  it('gives every form of every lemma exactly one cell', async () => {
    const lemmas = await database.queryRows('SELECT lemma_id AS id FROM lemmas');
    const paradigms = await Promise.all(lemmas.map(({ id }) => readLemmaForms(database, id)));

    const formIds = paradigms.flatMap((forms) => listFormIds(createGridTables(forms)));

    expect(formIds.sort()).toEqual(
      paradigms
        .flat()
        .map((form) => form.id)
        .sort(),
    );
  });

  it('arranges a noun by case down and number across', async () => {
    const table = await readTable('grc-logos', 'Masculine noun');

    expect(table.columnLabels).toEqual(['Singular', 'Plural']);
    expect(listRowTexts(table.groups[0])).toEqual([
      ['Nom.', 'λόγος', 'λόγοι'],
      ['Gen.', 'λόγου', 'λόγων'],
      ['Dat.', 'λόγῳ', 'λόγοις'],
      ['Acc.', 'λόγον', 'λόγους'],
      ['Voc.', 'λόγε', 'λόγοι'],
    ]);
  });

  it('gives an adjective a column per gender', async () => {
    const table = await readTable('el-kalos', 'Singular');

    expect(table.columnLabels).toEqual(['Masculine', 'Feminine', 'Neuter']);
    expect(listRowTexts(table.groups[0])[0]).toEqual(['Nom.', 'καλός', 'καλή', 'καλό']);
  });

  it('arranges a tense by voice down and person and number across', async () => {
    const table = await readTable('grc-luo', 'Imperfect indicative');

    expect(table.columnLabels.slice(2, 4)).toEqual(['3rd singular', '1st plural']);
    expect(listRowTexts(table.groups[0])).toEqual([
      ['Active', 'ἔλυον', 'ἔλυες', 'ἔλυε', 'ἐλύομεν', 'ἐλύετε', 'ἔλυον'],
      ['Mid./pass.', 'ἐλυόμην', 'ἐλύου', 'ἐλύετο', 'ἐλυόμεθα', 'ἐλύεσθε', 'ἐλύοντο'],
    ]);
  });

  it('groups the rows of a tense by mood', async () => {
    const { groups } = await readTable('grc-luo', 'Aorist');

    expect(groups.map((group) => group.title)).toEqual([
      'Indicative',
      'Subjunctive',
      'Optative',
      'Imperative',
    ]);
  });

  it('gives a tense with one voice a row per mood', async () => {
    const { groups } = await readTable('el-prepei', 'Present active');

    expect(listRowTexts(groups[0])).toEqual([
      ['Indic.', 'πρέπει'],
      ['Subj.', 'να πρέπει'],
      ['Cond.', 'θα έπρεπε'],
    ]);
  });

  it('leaves the cells that a paradigm lacks empty', async () => {
    const { groups } = await readTable('el-grafo', 'Aorist');

    expect(listRowTexts(groups.at(-1))[0]).toEqual([
      'Active',
      null,
      'γράψε',
      null,
      null,
      'γράψτε',
      null,
    ]);
  });

  it('omits the columns that an impersonal verb lacks', async () => {
    const table = await readTable('el-prepei', 'Imperfect indicative');

    expect(table.columnLabels).toEqual(['3rd singular']);
  });

  it('puts the infinitives of a tense side by side', async () => {
    const table = await readTable('grc-luo', 'Aorist infinitive');

    expect(table.columnLabels).toEqual(['Active', 'Middle', 'Passive']);
    expect(listRowTexts(table.groups[0])).toEqual([['', 'λῦσαι', 'λύσασθαι', 'λυθῆναι']]);
  });

  it.each([
    [
      'grc-luo',
      [
        'Present',
        'Present infinitive',
        'Present participle active',
        'Present participle middle/passive',
      ],
    ],
    ['el-kalos', ['Singular', 'Plural', 'Comparative singular', 'Comparative plural']],
    ['el-aftos', ['Strong singular', 'Strong plural', 'Weak singular', 'Weak plural']],
    ['grc-ego', ['Strong forms', 'Weak forms']],
    ['grc-ho', ['Singular', 'Plural']],
  ])('titles the first tables of %s', async (lemmaId, expectedTitles) => {
    const tables = await readTables(lemmaId);

    expect(tables.slice(0, 4).map((table) => table.title)).toEqual(expectedTitles);
  });

  it('gives a second aorist its own section', async () => {
    const table = await readTable('grc-lego', 'Second aorist infinitive');

    expect(table.section).toBe('Second aorist');
    expect(table.groups[0].rows[0].cells[0].text).toBe('εἰπεῖν');
  });
});
