export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Either the database or one of its open transactions. */
export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `work` must use only `transaction`: a call on the database waits for the commit and deadlocks. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
