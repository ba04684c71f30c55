import { createNodeSqlDriver } from '../../test/fakes/nodeSqlDriver';
import { openDatabase, type Database } from './Database';

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT)';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT';
const INSERT_ROW = "INSERT INTO notes (text) VALUES ('first')";

function listNotes(database: Database) {
  return database.read(executor => executor.getAll('SELECT * FROM notes'));
}

test('a later build applies only the migrations that the file lacks', async () => {
  const driver = createNodeSqlDriver();
  await (
    await openDatabase(driver, 'a.db', [CREATE_TABLE, INSERT_ROW])
  ).close();

  const database = await openDatabase(driver, 'a.db', [
    CREATE_TABLE,
    INSERT_ROW,
    ADD_COLUMN,
  ]);

  expect(await listNotes(database)).toEqual([{ text: 'first', author: null }]);
});

test('a migration that fails changes nothing', async () => {
  const driver = createNodeSqlDriver();
  await expect(
    openDatabase(driver, 'a.db', [CREATE_TABLE, `${INSERT_ROW}; NOT SQL`]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  const database = await openDatabase(driver, 'a.db', [CREATE_TABLE]);

  expect(await listNotes(database)).toEqual([]);
});

test('a file from a newer build is refused', async () => {
  const driver = createNodeSqlDriver();
  await (
    await openDatabase(driver, 'a.db', [CREATE_TABLE, ADD_COLUMN])
  ).close();

  await expect(openDatabase(driver, 'a.db', [CREATE_TABLE])).rejects.toThrow(
    'a.db has schema version 2',
  );
});

test('a read never sees the rows of a write that rolls back', async () => {
  const database = await openDatabase(createNodeSqlDriver(), 'a.db', [
    CREATE_TABLE,
  ]);
  let concurrentRead: Promise<unknown> | undefined;

  const write = database.write(async executor => {
    await executor.run(INSERT_ROW);
    concurrentRead = listNotes(database);
    await executor.run(INSERT_ROW);
    throw new Error('The write failed');
  });

  await expect(write).rejects.toThrow('The write failed');
  expect(await concurrentRead).toEqual([]);
});
