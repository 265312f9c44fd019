import {mkdir} from './__tests__/fileSystemMock';
import {
  nativeSqliteMock,
  resetNativeDatabase,
} from './__tests__/nitroModulesMock';
import {createNativeSql} from './nativeSql';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__tests__/fileSystemMock'),
);
jest.mock('react-native-nitro-modules', () =>
  require('./__tests__/nitroModulesMock'),
);

const sql = createNativeSql();

async function openNotesDatabase() {
  const connection = await sql.openConnection();
  await connection.execute('CREATE TABLE notes (text TEXT, lat REAL)');
  return connection;
}

beforeEach(resetNativeDatabase);

describe('createNativeSql', () => {
  it('keeps the database in a directory that is excluded from backup', async () => {
    await sql.openConnection();

    expect(mkdir).toHaveBeenCalledWith('/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(nativeSqliteMock.open).toHaveBeenCalledWith(
      'doormark.sqlite',
      'database',
    );
  });

  it('keeps temporary data in memory', async () => {
    const connection = await sql.openConnection();

    expect(await connection.execute('PRAGMA temp_store')).toEqual([
      {temp_store: 2},
    ]);
  });

  it('binds parameters and returns rows', async () => {
    const connection = await openNotesDatabase();

    await connection.execute('INSERT INTO notes VALUES (?, ?)', [
      "Joe's",
      null,
    ]);

    expect(await connection.execute('SELECT * FROM notes')).toEqual([
      {text: "Joe's", lat: null},
    ]);
  });

  it('commits a transaction and returns its result', async () => {
    const connection = await openNotesDatabase();

    const result = await connection.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO notes DEFAULT VALUES');
      return 'saved';
    });

    expect(result).toBe('saved');
    expect(await connection.execute('SELECT * FROM notes')).toHaveLength(1);
  });

  it('rolls back and rethrows the original error of a failed callback', async () => {
    const connection = await openNotesDatabase();
    const error = new RangeError('Too many places');

    const result = connection.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO notes DEFAULT VALUES');
      throw error;
    });

    await expect(result).rejects.toBe(error);
    expect(await connection.execute('SELECT * FROM notes')).toEqual([]);
  });

  it('keeps a concurrent write when a transaction rolls back', async () => {
    const connection = await openNotesDatabase();

    await Promise.allSettled([
      connection.runTransaction(transaction => transaction.execute('INVALID')),
      connection.execute('INSERT INTO notes DEFAULT VALUES'),
    ]);

    expect(await connection.execute('SELECT * FROM notes')).toHaveLength(1);
  });

  it('finishes a queued write before it reopens the database', async () => {
    const firstConnection = await openNotesDatabase();

    const [, connection] = await Promise.all([
      firstConnection.execute('INSERT INTO notes DEFAULT VALUES'),
      sql.openConnection(),
    ]);

    expect(await connection.execute('SELECT * FROM notes')).toHaveLength(1);
  });

  it('opens again after a failure to open', async () => {
    nativeSqliteMock.open.mockImplementationOnce(() => {
      throw new Error('DatabaseCannotBeOpened');
    });
    await expect(sql.openConnection()).rejects.toThrow(
      'DatabaseCannotBeOpened',
    );

    const connection = await sql.openConnection();

    expect(await connection.execute('SELECT 1 AS one')).toEqual([{one: 1}]);
  });

  it('opens after a JavaScript reload left the native connection open', async () => {
    await openNotesDatabase();
    let reloadedSql = sql;
    jest.isolateModules(() => {
      reloadedSql = require('./nativeSql').createNativeSql();
    });

    const connection = await reloadedSql.openConnection();

    expect(await connection.execute('SELECT * FROM notes')).toEqual([]);
  });
});
