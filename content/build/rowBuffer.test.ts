import initSqlJs from 'sql.js';

import { RowBuffer } from './rowBuffer';

describe('RowBuffer', () => {
  it.each([0, 1, 1000, 1001])('has inserted all of %i rows after a flush', async (rowCount) => {
    const database = new (await initSqlJs()).Database().run('CREATE TABLE cells (id, "case")');
    const rows = Array.from({ length: rowCount }, (_, index) => [index, 'dative']);
    const rowBuffer = new RowBuffer(database);

    rows.forEach(rowBuffer.prepareInsert('INSERT INTO cells', ['id', 'case']));
    rowBuffer.flush();

    expect(database.exec('SELECT * FROM cells').flatMap(({ values }) => values)).toEqual(rows);
  });
});
