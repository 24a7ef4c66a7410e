import type { Database, SqlValue, Statement } from 'sql.js';

/** Buffers one row. Its values are in the order of the columns that were prepared. */
export type RowInserter = (row: SqlValue[]) => void;

interface BufferedTable {
  columnCount: number;
  singleRowStatement: Statement;
  multiRowStatement: Statement;
  /** The values of the buffered rows, concatenated. */
  values: SqlValue[];
}

const ROWS_PER_STATEMENT = 50;

function flushTable(table: BufferedTable): void {
  const { columnCount, singleRowStatement, multiRowStatement, values } = table;
  const multiRowValueCount = ROWS_PER_STATEMENT * columnCount;
  let index = 0;
  for (; index + multiRowValueCount <= values.length; index += multiRowValueCount) {
    multiRowStatement.run(values.slice(index, index + multiRowValueCount));
  }
  for (; index < values.length; index += columnCount) {
    singleRowStatement.run(values.slice(index, index + columnCount));
  }
  table.values = [];
}

/** Collects rows and inserts many per statement, which is faster than one statement per row. */
export class RowBuffer {
  private readonly tables: BufferedTable[] = [];

  constructor(private readonly database: Database) {}

  /** `insertClause` is the statement up to its column list, such as `INSERT INTO forms`. */
  prepareInsert(insertClause: string, columnNames: string[]): RowInserter {
    const columnList = columnNames.map((name) => `"${name}"`).join();
    const rowParameters = `(${columnNames.map(() => '?').join()})`;
    const prepareStatement = (rowCount: number): Statement =>
      this.database.prepare(
        `${insertClause} (${columnList}) VALUES ${Array(rowCount).fill(rowParameters).join()}`,
      );
    const table: BufferedTable = {
      columnCount: columnNames.length,
      singleRowStatement: prepareStatement(1),
      multiRowStatement: prepareStatement(ROWS_PER_STATEMENT),
      values: [],
    };
    this.tables.push(table);
    return (row) => table.values.push(...row);
  }

  flush(): void {
    this.tables.forEach(flushTable);
  }
}
