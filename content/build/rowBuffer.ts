import type { Database, SqlValue } from 'sql.js';

/** Buffers one row. Its values are in the order of the columns that were prepared. */
export type RowInserter = (row: SqlValue[]) => void;

const ROWS_PER_STATEMENT = 500;

/** Collects rows and inserts many per statement, which is faster than one statement per row. */
export class RowBuffer {
  private readonly tableFlushers: (() => void)[] = [];

  constructor(private readonly database: Database) {}

  /** `insertClause` is the statement up to its column list, such as `INSERT INTO forms`. */
  prepareInsert(insertClause: string, columnNames: string[]): RowInserter {
    const columnList = columnNames.map((name) => `"${name}"`).join();
    const rowParameters = `(${columnNames.map(() => '?').join()})`;
    const createSql = (rowCount: number): string =>
      `${insertClause} (${columnList}) VALUES ${Array(rowCount).fill(rowParameters).join()}`;
    const statement = this.database.prepare(createSql(ROWS_PER_STATEMENT));
    const values: SqlValue[] = [];

    this.tableFlushers.push(() => {
      const rowCount = values.length / columnNames.length;
      if (rowCount > 0) this.database.run(createSql(rowCount), values.splice(0));
    });
    return (row) => {
      values.push(...row);
      if (values.length === ROWS_PER_STATEMENT * columnNames.length)
        statement.run(values.splice(0));
    };
  }

  /** Inserts the remaining rows of every table. */
  flush(): void {
    for (const flushTable of this.tableFlushers) flushTable();
  }
}
