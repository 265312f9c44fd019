import type {Database} from 'sql.js';

import type {SqlValue} from '@/platform/sql';

function assertBindable(parameters: readonly unknown[]): void {
  parameters.forEach((value, index) => {
    if (value !== null && !['string', 'number'].includes(typeof value)) {
      throw new Error(
        `Invalid parameters[${index}]: expected string, number or null, received ${typeof value}`,
      );
    }
  });
}

/** Throws for input that the device library would truncate or bind incorrectly without an error. */
export function executeSingleStatement<Row>(
  database: Database,
  statement: string,
  parameters: readonly SqlValue[],
): Row[] {
  assertBindable(parameters);
  const rows: Row[] = [];
  const iterator = database.iterateStatements(statement);
  for (const preparedStatement of iterator) {
    try {
      if (iterator.getRemainingSQL().trim() !== '') {
        throw new Error(`Expected one SQL statement, received: ${statement}`);
      }
      preparedStatement.bind([...parameters]);
      while (preparedStatement.step()) {
        rows.push(preparedStatement.getAsObject() as Row);
      }
    } catch (error) {
      preparedStatement.free();
      throw error;
    }
  }
  return rows;
}

export function exportDatabaseImage(database: Database): Uint8Array {
  // export() reopens the database, which resets the connection's pragmas.
  const foreignKeys = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const image = database.export();
  database.run(`PRAGMA foreign_keys = ${Number(foreignKeys)}`);
  return image;
}
