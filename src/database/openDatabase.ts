import type {SqlAdapter, SqlConnection} from '@/platform/sql';

import {MIGRATIONS} from './migrations';
import {selectNumber} from './statements';

// Holds 20,000 places, so that filtering does not read the file on each keystroke.
const PAGE_CACHE_SIZE_KIB = 32_768;

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(schemaVersion: number) {
    super(
      `Unsupported user_version: expected <= ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
}

/** Opens and migrates the database. A failure leaves its file unchanged. */
export async function openDatabase(
  sqlAdapter: SqlAdapter,
): Promise<SqlConnection> {
  const connection = await sqlAdapter.openConnection();
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);

  const schemaVersion = await selectNumber(connection, 'PRAGMA user_version');
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(schemaVersion);
  }
  if (schemaVersion < MIGRATIONS.length) {
    await connection.runTransaction(async transaction => {
      for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return connection;
}
