import { type Database, openDatabase } from '../Database';
import type { SqlDriver } from '../sqlDriver';
import { userMigrations } from './userMigrations';

export const USER_DATABASE_FILE = 'user.db';

/** Unlike the catalog cache, this file is never deleted after an error. */
export function openUserDatabase(driver: SqlDriver): Promise<Database> {
  return openDatabase(driver, USER_DATABASE_FILE, userMigrations);
}
