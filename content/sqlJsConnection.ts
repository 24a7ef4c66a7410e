import type { Database, Statement } from 'sql.js';

import type { SqlConnection, SqlParameters } from '@/services/database';

/** Adapts an in-memory sql.js database, for the content commands, the dev entry and the tests. */
export function createSqlJsConnection(database: Database): SqlConnection {
  const statementsBySql = new Map<string, Statement>();

  async function queryRows<Row>(sql: string, parameters: SqlParameters = []): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind(parameters);
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((columnName, index) => (row[columnName] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  }

  return {
    queryRows,
    async runStatement(sql, parameters): Promise<void> {
      await queryRows(sql, parameters);
    },
    async runScript(sql): Promise<void> {
      database.run(sql);
    },
  };
}
