import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeSqlDriver } from '../../../test/fakes/nodeSqlDriver';
import { openSyncedCatalog } from '../../../test/openSyncedCatalog';
import { getCatalogStatus } from './catalogStatusRepository';
import {
  CATALOG_FILE_NAME,
  discardCatalogIfDamaged,
  openCatalogDatabase,
} from './openCatalogDatabase';

async function createCatalogFile() {
  const directory = mkdtempSync(
    path.join(process.env.RIMWISE_TEST_DIRECTORY!, 'catalog-'),
  );
  const driver = createNodeSqlDriver(directory);
  await (await openSyncedCatalog({}, driver)).close();
  return { driver, filePath: path.join(directory, CATALOG_FILE_NAME) };
}

test('a file that is not a database is replaced by an empty cache', async () => {
  const { driver, filePath } = await createCatalogFile();
  writeFileSync(filePath, 'not a database'.repeat(100));

  expect(await getCatalogStatus(await openCatalogDatabase(driver))).toBeNull();
});

test('damaged pages that a check finds are replaced at the next launch', async () => {
  const { driver, filePath } = await createCatalogFile();
  const bytes = readFileSync(filePath);
  writeFileSync(filePath, bytes.fill(0xff, bytes.length / 2));
  const damagedDatabase = await openCatalogDatabase(driver);
  expect(await getCatalogStatus(damagedDatabase)).not.toBeNull();

  await discardCatalogIfDamaged(damagedDatabase);
  await damagedDatabase.close();

  expect(await getCatalogStatus(await openCatalogDatabase(driver))).toBeNull();
});

test('an intact cache survives the check', async () => {
  const { driver } = await createCatalogFile();
  const database = await openCatalogDatabase(driver);

  await discardCatalogIfDamaged(database);
  await database.close();

  expect(
    await getCatalogStatus(await openCatalogDatabase(driver)),
  ).toMatchObject({ version: 1 });
});
