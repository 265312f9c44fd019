import {CREATE_TABLES_STATEMENTS} from './001_createTables';

/**
 * The migration at index N upgrades schema version N to N + 1. Append new
 * migrations and never edit a released one. Each string is one statement,
 * because the SQLite library silently skips any that follow the first.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_TABLES_STATEMENTS,
];
