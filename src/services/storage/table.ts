import type { SqlExecutor, SqlRow, SqlValue } from '@/types/database.types';

type ColumnEncoding = 'plain' | 'boolean' | 'json';

interface TableDefinition<Item> {
  name: string;
  columns: Record<keyof Item, ColumnEncoding>;
  /** Columns that exist only for indexing. They are recomputed on each write and never read back. */
  deriveColumns?: (record: Item) => SqlRow;
}

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  switch (encoding) {
    case 'plain':
      return value as SqlValue;
    case 'boolean':
      return value ? 1 : 0;
    case 'json':
      return JSON.stringify(value);
  }
}

function decodeValue(value: unknown, encoding: ColumnEncoding): unknown {
  switch (encoding) {
    case 'plain':
      return value;
    case 'boolean':
      return value === 1;
    case 'json':
      return JSON.parse(String(value));
  }
}

/** Maps records to the rows of a table whose column names equal the record's field names. */
export function defineTable<Item extends { id: string }>(definition: TableDefinition<Item>) {
  const { name, columns, deriveColumns } = definition;
  const fieldNames = Object.keys(columns) as (keyof Item & string)[];

  function encodeFields(fields: Partial<Item>): SqlRow {
    const row: SqlRow = {};
    for (const fieldName of fieldNames) {
      if (fields[fieldName] !== undefined) {
        row[fieldName] = encodeValue(fields[fieldName], columns[fieldName]);
      }
    }
    return row;
  }

  function decodeRow(row: SqlRow): Item {
    const record: Record<string, unknown> = {};
    for (const fieldName of fieldNames) {
      record[fieldName] = decodeValue(row[fieldName], columns[fieldName]);
    }
    return record as Item;
  }

  async function selectRecords(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]) {
    const sql = `SELECT ${fieldNames.join(', ')} FROM ${name} ${clauses}`;
    return (await executor.selectRows(sql, parameters)).map(decodeRow);
  }

  async function findRecord(executor: SqlExecutor, id: string): Promise<Item | null> {
    const [record] = await selectRecords(executor, 'WHERE id = ?', [id]);
    return record ?? null;
  }

  async function getRecord(executor: SqlExecutor, id: string): Promise<Item> {
    const record = await findRecord(executor, id);
    if (!record) {
      throw new Error(`Table ${name} has no row with id ${id}`);
    }
    return record;
  }

  async function insertRecord(executor: SqlExecutor, record: Item): Promise<void> {
    const row = { ...encodeFields(record), ...deriveColumns?.(record) };
    const columnNames = Object.keys(row);
    const placeholders = columnNames.map(() => '?');
    await executor.runStatement(
      `INSERT INTO ${name} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
      Object.values(row),
    );
  }

  /** `currentRecord` must have been read in `transaction`: derived columns are computed from it. */
  async function updateRecord(
    transaction: SqlExecutor,
    currentRecord: Item,
    changes: Partial<Item>,
  ): Promise<Item> {
    const updatedRecord = { ...currentRecord, ...changes };
    const row = { ...encodeFields(changes), ...deriveColumns?.(updatedRecord) };
    const assignments = Object.keys(row).map((columnName) => `${columnName} = ?`);
    await transaction.runStatement(`UPDATE ${name} SET ${assignments.join(', ')} WHERE id = ?`, [
      ...Object.values(row),
      currentRecord.id,
    ]);
    return updatedRecord;
  }

  function deleteRecord(executor: SqlExecutor, id: string): Promise<void> {
    return executor.runStatement(`DELETE FROM ${name} WHERE id = ?`, [id]);
  }

  return { selectRecords, findRecord, getRecord, insertRecord, updateRecord, deleteRecord };
}
