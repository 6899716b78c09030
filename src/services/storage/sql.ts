import type { SqlExecutor, SqlValue } from '@/types/database.types';

/** Binds a list as one JSON parameter, which avoids SQLite's limit on the parameter count. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Runs a query that has one result column. */
export async function selectColumn<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await executor.selectRows<Record<string, Value>>(sql, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Runs a query that has one result column and one row. */
export async function selectValue<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const [value] = await selectColumn<Value>(executor, sql, parameters);
  if (value === undefined) {
    throw new Error(`Expected one row, but the query returned none: ${sql}`);
  }
  return value;
}
