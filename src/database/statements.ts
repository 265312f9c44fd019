import {chunk} from 'es-toolkit';

import type {SqlExecutor, SqlValue} from '@/platform/sql';

// Keeps the widest table well under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 250;

export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** Runs a statement that yields one row with one numeric column. */
export async function selectNumber(
  executor: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const rows = await executor.execute(statement, parameters);
  return Number(rows.flatMap(Object.values)[0]);
}

/** Binds `tuples` to a VALUES list, using as many statements as their count requires. */
export async function executeWithValues(
  executor: SqlExecutor,
  tuples: readonly SqlValue[][],
  createStatement: (valuesClause: string) => string,
): Promise<void> {
  for (const batch of chunk(tuples, ROWS_PER_STATEMENT)) {
    const placeholders = batch.map(tuple => `(${createPlaceholders(tuple)})`);
    await executor.execute(
      createStatement(`VALUES ${placeholders.join(', ')}`),
      batch.flat(),
    );
  }
}

/** Inserts or updates `rows`, whose property names are the column names. */
export async function upsertRows<Column extends string>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Record<Column, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as Column[];
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  await executeWithValues(
    executor,
    rows.map(row => columns.map(column => row[column])),
    // INSERT OR REPLACE would cascade-delete a place's entrance and note.
    valuesClause => `INSERT INTO ${tableName} (${columns.join(', ')}) ${valuesClause}
      ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
  );
}
