import { Mutex } from 'async-mutex';

import type { Database, SqlConnection, SqlExecutor } from '@/types/database.types';

/**
 * Serializes every use of `connection`. On a single connection, a statement that runs during
 * another caller's transaction would otherwise become part of that transaction.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();

  const executor: SqlExecutor = {
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };

  async function runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(executor);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has rolled back by itself, as it does on a full disk.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => executor.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => mutex.runExclusive(() => executor.selectRows(sql, parameters)),
    runTransaction: (work) => mutex.runExclusive(() => runTransaction(work)),
  };
}
