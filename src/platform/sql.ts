export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement with positional parameters and returns its rows. */
  execute<Row = Record<string, SqlValue>>(
    statement: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /**
   * Commits when `callback` resolves; rolls back and rethrows its error
   * otherwise. Operations are queued, so awaiting the connection instead of
   * `transaction` inside `callback` deadlocks.
   */
  runTransaction<Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export interface SqlAdapter {
  /** Opens the app's database file, closing any earlier connection to it. */
  openConnection(): Promise<SqlConnection>;
}
