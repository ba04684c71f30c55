import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { buildLine, buildLines, seedPad } from '../../../test/orderFixtures';
import { adjustLineQuantity, appendLines } from '../../domain/orderPad';
import { openUserDatabase } from './openUserDatabase';
import { editPad, getPad } from './padRepository';

it('returns the same lines after the file is reopened', async () => {
  const driver = createNodeSqlDriver();
  const lines = [
    buildLine('007', { productId: undefined, name: '', note: `"¼" 🛞\n'; --` }),
    buildLine('AZ-MC125', { quantity: 999, addedBy: 'scan' }),
  ];
  const database = await openUserDatabase(driver);
  await seedPad(database, lines);
  await database.close();

  const actual = await getPad(await openUserDatabase(driver));

  expect(actual).toEqual(appendLines([], lines).lines);
});

it('gives one line of 2 for two simultaneous adds of one product', async () => {
  const database = await openUserDatabase(createNodeSqlDriver());

  await Promise.all(
    ['first', 'second'].map(id => seedPad(database, [buildLine('A', { id })])),
  );

  expect(await getPad(database)).toMatchObject([{ id: 'first', quantity: 2 }]);
});

it('counts every one of many simultaneous steps', async () => {
  const database = await openUserDatabase(createNodeSqlDriver());
  await seedPad(database, buildLines(1));

  await Promise.all(
    Array.from({ length: 50 }, () =>
      editPad(database, pad => adjustLineQuantity(pad, 'line-PART-1', 1)),
    ),
  );

  expect(await getPad(database)).toMatchObject([{ quantity: 51 }]);
});

it('rejects and changes nothing when the database is full', async () => {
  const database = await openUserDatabase(createNodeSqlDriver());
  await seedPad(database, buildLines(1));
  const expected = await getPad(database);
  // SQLite raises the value to the current size, so the file cannot grow.
  await database.read(executor => executor.exec('PRAGMA max_page_count = 1'));

  await expect(seedPad(database, buildLines(200))).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });

  expect(await getPad(database)).toEqual(expected);
});
