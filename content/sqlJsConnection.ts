import type { Database } from 'sql.js';

import type { SqlConnection, SqlParameters } from '@/services/database';

/** Adapts an in-memory sql.js database, for the content commands, the dev entry and the tests. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async queryRows<Row>(sql: string, parameters: SqlParameters = []): Promise<Row[]> {
      const [result] = database.exec(sql, parameters);
      if (!result) return [];
      return result.values.map((values) => {
        const row: Record<string, unknown> = {};
        result.columns.forEach((column, index) => (row[column] = values[index]));
        return row as Row;
      });
    },
    async runStatement(sql, parameters = []): Promise<void> {
      database.run(sql, parameters);
    },
    async runScript(sql): Promise<void> {
      database.run(sql);
    },
  };
}
