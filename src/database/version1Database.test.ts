import {readFileSync} from 'node:fs';

import {omit} from 'es-toolkit';
import initSqlJs from 'sql.js';

import {createBackupPayload} from '@/models/backupPayload';

import {openDatabase} from './openDatabase';
import {listPlaceRecords} from './placeRecords';
import {FakeSql} from '../../dev/fakes/fakeSql';
import {dumpDatabase} from '../../dev/testing/backup/databaseFaults';
import version1Payload from '../../dev/testing/backup/version1/payload.json';

const DUMP_PATH =
  require.resolve('../../dev/testing/backup/version1/database.sql');

async function loadVersion1Database() {
  const database = new (await initSqlJs()).Database();
  database.exec(readFileSync(DUMP_PATH, 'utf8'));
  return new FakeSql({image: database.export()});
}

async function listMigratedColumns(sql: FakeSql) {
  const connection = await openDatabase(sql);
  return connection.execute(
    `SELECT objects.name AS objectName, columns.name, columns.type
    FROM sqlite_schema AS objects LEFT JOIN pragma_table_info(objects.name) AS columns
    ORDER BY 1, 2`,
  );
}

it('reads the places, entrances and notes of a version 1 database', async () => {
  const connection = await openDatabase(await loadVersion1Database());

  expect(createBackupPayload(await listPlaceRecords(connection))).toEqual(
    version1Payload,
  );
});

it('keeps every row of a version 1 database', async () => {
  const sql = await loadVersion1Database();
  const initialRows = omit(await dumpDatabase(sql), ['schema', 'version']);

  await openDatabase(sql);

  expect(await dumpDatabase(sql)).toMatchObject(initialRows);
});

it('migrates a version 1 database to the schema of a new one', async () => {
  expect(await listMigratedColumns(await loadVersion1Database())).toEqual(
    await listMigratedColumns(new FakeSql()),
  );
});
