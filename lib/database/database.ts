import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlParameters, SqlReader } from '@/services/database';

/** The connection as seen inside `Database.runInTransaction`. */
export type Transaction = SqlConnection;

/**
 * Serializes all use of one SQLite connection, so that no query joins or observes another caller's
 * open transaction. A callback must use the connection that it receives: calling this object from
 * inside one would deadlock.
 */
export class Database implements SqlReader {
  private readonly connection: SqlConnection;
  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<() => void>();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  queryRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    return this.runExclusively((connection) => connection.queryRows<Row>(sql, parameters));
  }

  /** For statements that SQLite forbids inside a transaction, such as `DETACH`. */
  runExclusively<Result>(
    callback: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => callback(this.connection));
  }

  /** Commits every write of `callback`, or none if it throws. */
  async runInTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const committedResult = await this.runExclusively(async (connection) => {
      await connection.runScript('BEGIN');
      try {
        const result = await callback(connection);
        await connection.runScript('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
        // fails with "no transaction is active", which must not hide the original error.
        await connection.runScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    this.commitListeners.forEach((listener) => listener());
    return committedResult;
  }

  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }
}
