import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {attempt, noop} from 'es-toolkit';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type Transaction,
} from 'react-native-nitro-sqlite';

import type {
  SqlAdapter,
  SqlConnection,
  SqlExecutor,
  SqlValue,
} from '@/platform/sql';

const DATABASE_NAME = 'doormark.sqlite';
const DATABASE_DIRECTORY_NAME = 'database';

function createExecutor(
  target: NitroSQLiteConnection | Transaction,
): SqlExecutor {
  return {
    async execute<Row>(
      statement: string,
      parameters: readonly SqlValue[] = [],
    ): Promise<Row[]> {
      const {rows} = await target.executeAsync(statement, [...parameters]);
      // `results` is a native getter that would convert every row a second time.
      return rows._array as Row[];
    },
  };
}

function createConnection(database: NitroSQLiteConnection): SqlConnection {
  return {
    ...createExecutor(database),
    async runTransaction(callback) {
      // The library replaces the callback's error with a NitroSQLiteError.
      let callbackError: unknown;
      try {
        return await database.transaction(async transaction => {
          try {
            return await callback(createExecutor(transaction));
          } catch (error) {
            callbackError = error;
            throw error;
          }
        });
      } catch (error) {
        throw callbackError ?? error;
      }
    },
  };
}

export function createNativeSql(): SqlAdapter {
  let database: NitroSQLiteConnection | null = null;

  return {
    async openConnection() {
      // Backup is opt-in. Android's equivalent is data_extraction_rules.xml.
      await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY_NAME}`, {
        NSURLIsExcludedFromBackupKey: true,
      });

      // `close` throws while operations are queued, so wait behind them first.
      await database?.executeAsync('SELECT 1').catch(noop);
      database?.close();
      database = null;
      // A native connection outlives a JavaScript reload. `close` throws if there is none.
      attempt(() => NitroSQLite.native.close(DATABASE_NAME));

      database = open({name: DATABASE_NAME, location: DATABASE_DIRECTORY_NAME});
      // Before Android 13, SQLite finds no temporary directory, so a statement
      // journal or a sort that spills to a file fails with "disk I/O error".
      await database.executeAsync('PRAGMA temp_store = MEMORY');
      return createConnection(database);
    },
  };
}
