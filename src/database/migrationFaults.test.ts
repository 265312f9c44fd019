import {MIGRATIONS} from './migrations';
import {openDatabase} from './openDatabase';
import {FakeSql} from '../../dev/fakes/fakeSql';
import {
  dumpDatabase,
  failEachStatement,
} from '../../dev/testing/backup/databaseFaults';

it('leaves the database unchanged when any statement of a migration fails', async () => {
  const sql = new FakeSql();
  const initialDump = await dumpDatabase(sql);

  const dumps = await failEachStatement(sql, () => openDatabase(sql));

  expect(dumps.length).toBeGreaterThan(MIGRATIONS.flat().length);
  expect(dumps).toEqual(dumps.map(() => initialDump));
});
