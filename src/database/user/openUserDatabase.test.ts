import { readFileSync } from 'node:fs';

import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { buildLine, buildOrder } from '../../../test/orderFixtures';
import type { Database } from '../Database';
import { openUserDatabase, USER_DATABASE_FILE } from './openUserDatabase';
import { getPendingOrder, listSentOrders } from './orderRepository';
import { listHeaderEntries } from './padHeaderRepository';
import { getPad } from './padRepository';
import { listRecentVehicles } from './recentVehicleRepository';
import { listSavedLists } from './savedListRepository';

describe('a version 1 file', () => {
  let database: Database;

  beforeAll(async () => {
    const driver = createNodeSqlDriver();
    const connection = await driver.open(USER_DATABASE_FILE);
    await connection.exec(
      readFileSync('test/fixtures/userDatabaseVersion1.sql', 'utf8'),
    );
    await connection.close();
    database = await openUserDatabase(driver);
  });

  afterAll(() => database.close());

  it('gets the schema of a new file', async () => {
    const listSchema = (source: Database) =>
      source.read(executor =>
        executor.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name'),
      );
    const expected = await listSchema(
      await openUserDatabase(createNodeSqlDriver()),
    );
    expect(await listSchema(database)).toEqual(expected);
  });

  it('keeps its pad', async () => {
    expect(await getPad(database)).toMatchObject([
      buildLine('AZ-MC050', { quantity: 4, note: 'Rush' }),
      { productId: undefined, partNumber: 'Válvulas', quantity: 1 },
    ]);
  });

  it('keeps its header fields', async () => {
    expect(await listHeaderEntries(database)).toEqual([
      { field: 'shopName', value: 'Northside Tire', isSent: true },
      { field: 'poReference', value: 'PO-1183', isSent: false },
    ]);
  });

  it('keeps its history', async () => {
    expect(await listSentOrders(database, 10)).toEqual([buildOrder()]);
  });

  it('keeps its pending order', async () => {
    expect(await getPendingOrder(database)).toMatchObject({ id: 'order-2' });
  });

  it('keeps its saved lists', async () => {
    expect(await listSavedLists(database)).toMatchObject([
      {
        name: 'Weekly restock',
        items: [{ productId: 'az-mc050', quantity: 4 }],
      },
    ]);
  });

  it('keeps its recent vehicles', async () => {
    expect(await listRecentVehicles(database)).toMatchObject([
      { vehicle: { year: 2018, make: 'Honda', model: 'Accord' } },
    ]);
  });
});
