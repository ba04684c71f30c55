import { type Database, openDatabase } from '../Database';
import type { SqlDriver } from '../sqlDriver';
import { catalogMigrations } from './catalogMigrations';
import { getCatalogStatus } from './catalogStatusRepository';

export const CATALOG_FILE_NAME = 'catalog.db';

/** A schema version that no build supports. */
const DAMAGED_SCHEMA_VERSION = 2 ** 31 - 1;

/**
 * Opens the catalog cache. A file that is damaged or from a newer build is
 * replaced by an empty one, which the next sync fills.
 */
export async function openCatalogDatabase(
  driver: SqlDriver,
): Promise<Database> {
  try {
    return await openReadableDatabase(driver);
  } catch {
    await driver.delete(CATALOG_FILE_NAME);
    return openReadableDatabase(driver);
  }
}

async function openReadableDatabase(driver: SqlDriver): Promise<Database> {
  const database = await openDatabase(
    driver,
    CATALOG_FILE_NAME,
    catalogMigrations,
  );
  try {
    await getCatalogStatus(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * Makes the next launch replace the cache if it fails an integrity check.
 * The check reads the whole file, so call this only after a statement failed.
 */
export function discardCatalogIfDamaged(database: Database): Promise<void> {
  return database.read(async executor => {
    const [row] = await executor
      .getAll<{ quick_check: string }>('PRAGMA quick_check(1)')
      .catch(() => []);
    if (row?.quick_check !== 'ok') {
      await executor.exec(`PRAGMA user_version = ${DAMAGED_SCHEMA_VERSION}`);
    }
  });
}
