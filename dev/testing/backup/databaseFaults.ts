import type {SqlValue} from '@/platform/sql';

import type {FakeSql} from '../../fakes/fakeSql';

/** The schema, its version and every row. */
export async function dumpDatabase(
  sql: FakeSql,
): Promise<Record<string, Record<string, SqlValue>[]>> {
  const schema = await sql.execute('SELECT type, name, sql FROM sqlite_schema');
  const tableEntries = await Promise.all(
    schema
      .filter(({type}) => type === 'table')
      .map(async ({name}) => [
        name,
        await sql.execute(`SELECT * FROM ${name}`),
      ]),
  );
  return {
    schema,
    version: await sql.execute('PRAGMA user_version'),
    ...Object.fromEntries(tableEntries),
  };
}

/**
 * Runs `operation` with its first statement failing, then its second, and so
 * on until it succeeds. Returns a dump of the database after each failure.
 */
export async function failEachStatement(
  sql: FakeSql,
  operation: () => Promise<unknown>,
): Promise<unknown[]> {
  const injectedError = new Error('database or disk is full');
  const dumps: unknown[] = [];
  for (;;) {
    let statementCount = 0;
    sql.onStatement = () => {
      statementCount += 1;
      if (statementCount === dumps.length + 1) {
        throw injectedError;
      }
    };
    const [result] = await Promise.allSettled([operation()]);
    sql.onStatement = null;
    if (statementCount <= dumps.length) {
      expect(result.status).toBe('fulfilled');
      return dumps;
    }
    expect(result).toEqual({status: 'rejected', reason: injectedError});
    dumps.push(await dumpDatabase(sql));
  }
}
