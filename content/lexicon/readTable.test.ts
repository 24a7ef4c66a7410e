import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { COMMON_COLUMNS, readTable, readYaml } from './readTable';

const HEADER = 'id\theadword\tfrequency\tgloss\tusage\tetymology';
const ROW_SCHEMA = z.object(COMMON_COLUMNS);
const directory = mkdtempSync(join(tmpdir(), 'deltos-'));

function writeLines(fileName, lines) {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, lines.join('\n'));
  return filePath;
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('readTable', () => {
  it('returns each row with its location', () => {
    const filePath = writeLines('nouns.tsv', [HEADER, 'grc-logos\tλόγος\t12.5\tword']);

    expect(readTable(filePath, ROW_SCHEMA)).toEqual([
      {
        id: 'grc-logos',
        headword: 'λόγος',
        frequency: 12.5,
        gloss: 'word',
        usage: '',
        etymology: '',
        location: expect.stringMatching(/nouns\.tsv:2$/),
      },
    ]);
  });

  it.each([
    ['a byte order mark', [`\uFEFF${HEADER}`, 'grc-logos\tλόγος\t1\tword']],
    ['CRLF line endings', [`${HEADER}\r`, 'grc-logos\tλόγος\t1\tword\r', '']],
  ])('reads a file with %s', (_description, lines) => {
    const filePath = writeLines('nouns.tsv', lines);

    expect(readTable(filePath, ROW_SCHEMA)).toMatchObject([{ id: 'grc-logos', gloss: 'word' }]);
  });

  it('counts an empty line in the line numbers', () => {
    const filePath = writeLines('nouns.tsv', [HEADER, '', 'grc-logos\tλόγος\t1\tword']);

    expect(readTable(filePath, ROW_SCHEMA)[0].location).toMatch(/nouns\.tsv:3$/);
  });

  it.each([
    ['grc-logos\tλόγος\tmany\tword', 'nouns.tsv:2: invalid frequency "many"'],
    ['grc-logos\tλόγoς\t1\tword', 'nouns.tsv:2: invalid headword "λόγoς"'],
    ['grc-logos\tλόγος\t1\tword\t\t\textra', 'nouns.tsv:2: expected 6 cells, found 7'],
  ])('names the file, line and value of the bad row %j', (row, expected) => {
    const filePath = writeLines('nouns.tsv', [HEADER, row]);

    expect(() => readTable(filePath, ROW_SCHEMA)).toThrow(expected);
  });
});

describe('readYaml', () => {
  const schema = z.record(z.string(), z.string());

  it('returns the validated document', () => {
    expect(readYaml(writeLines('a.yaml', ['dative: ἐμοί']), schema)).toEqual({ dative: 'ἐμοί' });
  });

  it('names the file, line and value of a bad node', () => {
    const filePath = writeLines('a.yaml', ['dative: ἐμοί', 'genitive: 7']);

    expect(() => readYaml(filePath, schema)).toThrow('a.yaml:2: invalid genitive 7');
  });
});
