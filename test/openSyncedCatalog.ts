import { applyCatalogChanges } from '../src/database/catalog/applyCatalogChanges';
import { openCatalogDatabase } from '../src/database/catalog/openCatalogDatabase';
import type { Database } from '../src/database/Database';
import {
  type CatalogResponse,
  parseCatalogChanges,
} from '../src/services/catalogResponse';
import { sampleSnapshot } from './fakes/fakeCatalogApi';
import { createNodeSqlDriver } from './fakes/nodeSqlDriver';

export const SYNCED_AT = '2026-01-05T08:00:00.000Z';

/** Opens a cache of the sample catalog, with the lists in `overrides` replaced. */
export async function openSyncedCatalog(
  overrides: Partial<CatalogResponse> = {},
  driver = createNodeSqlDriver(),
): Promise<Database> {
  const database = await openCatalogDatabase(driver);
  const changes = parseCatalogChanges({ ...sampleSnapshot, ...overrides });
  await applyCatalogChanges(database, changes, SYNCED_AT);
  return database;
}
