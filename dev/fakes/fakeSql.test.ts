import {FakeSql, type FakeSqlOptions} from './fakeSql';

async function openDatabase(options?: FakeSqlOptions) {
  const sql = new FakeSql(options);
  const connection = await sql.openConnection();
  await connection.execute('CREATE TABLE IF NOT EXISTS items (name TEXT);');
  return {sql, connection};
}

it('rejects a string with two statements and runs neither', async () => {
  const {connection} = await openDatabase();

  await expect(
    connection.execute("INSERT INTO items VALUES ('a'); SELECT 1"),
  ).rejects.toThrow('Expected one SQL statement');
  expect(await connection.execute('SELECT * FROM items')).toEqual([]);
});

it('accepts a trigger with inner semicolons', async () => {
  const {connection} = await openDatabase();

  await connection.execute(
    "CREATE TRIGGER rename_item AFTER INSERT ON items BEGIN SELECT 1; UPDATE items SET name = 'b'; END;",
  );
  await connection.execute("INSERT INTO items VALUES ('a')");

  expect(await connection.execute('SELECT * FROM items')).toEqual([
    {name: 'b'},
  ]);
});

it.each([undefined, true, new Date(0)])(
  'rejects the parameter %p',
  async value => {
    const {connection} = await openDatabase();

    await expect(
      connection.execute('SELECT ?', [value as never]),
    ).rejects.toThrow('Invalid parameters[0]');
  },
);

it('keeps a concurrent write when a transaction rolls back', async () => {
  const {sql, connection} = await openDatabase();
  sql.failingStatementPattern = /DELETE/;

  await Promise.allSettled([
    connection.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO items VALUES ('discarded')");
      await transaction.execute('DELETE FROM items');
    }),
    connection.execute("INSERT INTO items VALUES ('kept')"),
  ]);

  expect(await connection.execute('SELECT * FROM items')).toEqual([
    {name: 'kept'},
  ]);
});

it('loads an exported image', async () => {
  const {sql, connection} = await openDatabase();
  await connection.execute("INSERT INTO items VALUES ('a')");

  const copy = await openDatabase({image: await sql.exportImage()});

  expect(await copy.connection.execute('SELECT * FROM items')).toEqual([
    {name: 'a'},
  ]);
});

it('keeps foreign keys on after an export', async () => {
  const {sql, connection} = await openDatabase();

  await connection.execute('PRAGMA foreign_keys = ON');
  await sql.exportImage();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);
});
