import {Mutex} from 'es-toolkit';
import initSqlJs, {type Database, type SqlJsConfig} from 'sql.js';

import type {
  SqlAdapter,
  SqlConnection,
  SqlExecutor,
  SqlValue,
} from '@/platform/sql';

import {executeSingleStatement, exportDatabaseImage} from './sqlJsDatabase';

const READ_ONLY_STATEMENT_PATTERN = /^\s*(SELECT|PRAGMA(?! user_version =))\b/i;

export interface FakeSqlOptions {
  /** The content of the SQLite file to start from. */
  image?: Uint8Array;
  sqlJsConfig?: SqlJsConfig;
  /** Awaited after each committed write, before that write resolves. */
  onWrite?: (
    executor: SqlExecutor,
    exportImage: () => Uint8Array,
  ) => Promise<void>;
}

/** An sql.js database with the restrictions of react-native-nitro-sqlite. */
export class FakeSql implements SqlAdapter {
  /** While true, `openConnection` rejects. */
  isOpenFailing = false;
  /** While set, each statement that matches it rejects. */
  failingStatementPattern: RegExp | null = null;
  onStatement: ((statement: string) => void) | null = null;

  private readonly options: FakeSqlOptions;
  private readonly mutex = new Mutex();
  private database: Database | null = null;
  private hasWritten = false;

  constructor(options: FakeSqlOptions = {}) {
    this.options = options;
  }

  async openConnection(): Promise<SqlConnection> {
    if (this.isOpenFailing) {
      throw new Error('unable to open database file');
    }
    // The default of a new connection on a device.
    await this.enqueue(database => database.run('PRAGMA foreign_keys = OFF'));
    return {
      execute: this.execute,
      runTransaction: callback =>
        this.enqueue(database => this.runTransaction(database, callback)),
    };
  }

  /** Runs a statement without opening a new connection. */
  execute: SqlExecutor['execute'] = (statement, parameters) =>
    this.enqueue(database =>
      this.createExecutor(database).execute(statement, parameters),
    );

  exportImage(): Promise<Uint8Array> {
    return this.enqueue(exportDatabaseImage);
  }

  private async enqueue<Result>(
    operation: (database: Database) => Result | Promise<Result>,
  ): Promise<Result> {
    const {image, sqlJsConfig, onWrite} = this.options;
    await this.mutex.acquire();
    try {
      this.database ??= new (await initSqlJs(sqlJsConfig)).Database(image);
      const {database} = this;
      const result = await operation(database);
      if (onWrite && this.hasWritten) {
        await onWrite(this.createExecutor(database), () =>
          exportDatabaseImage(database),
        );
      }
      return result;
    } finally {
      this.hasWritten = false;
      this.mutex.release();
    }
  }

  private async runTransaction<Result>(
    database: Database,
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    database.run('BEGIN');
    try {
      const result = await callback(this.createExecutor(database));
      database.run('COMMIT');
      return result;
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  private createExecutor(database: Database): SqlExecutor {
    return {
      execute: async <Row>(
        statement: string,
        parameters: readonly SqlValue[] = [],
      ): Promise<Row[]> => {
        this.onStatement?.(statement);
        if (this.failingStatementPattern?.test(statement)) {
          throw new Error('database or disk is full');
        }
        this.hasWritten ||= !READ_ONLY_STATEMENT_PATTERN.test(statement);
        return executeSingleStatement<Row>(database, statement, parameters);
      },
    };
  }
}
