import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlValue } from '../../src/database/sqlDriver';

/** One tab at a time can hold the files, so a second tab waits for the first to close. */
function acquireFileLock() {
  return new Promise<void>(resolve => {
    void navigator.locks.request('rimwise-sqlite', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

const filePool = acquireFileLock()
  .then(() => initializeSqlite())
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({}));
const databasesByFileName = new Map<string, Database>();

function getDatabase(fileName: string): Database {
  const database = databasesByFileName.get(fileName);
  if (!database) {
    throw new Error(`Database ${fileName} is not open`);
  }
  return database;
}

const sqliteWorker = {
  async open(fileName: string) {
    const { OpfsSAHPoolDb } = await filePool;
    databasesByFileName.set(fileName, new OpfsSAHPoolDb(`/${fileName}`));
  },
  exec(fileName: string, sql: string) {
    getDatabase(fileName).exec(sql);
  },
  query(fileName: string, sql: string, parameters: SqlValue[]): unknown[] {
    const bindings = parameters.length > 0 ? parameters : undefined;
    return getDatabase(fileName).selectObjects(sql, bindings);
  },
  close(fileName: string) {
    getDatabase(fileName).close();
    databasesByFileName.delete(fileName);
  },
  async delete(fileName: string) {
    (await filePool).unlink(`/${fileName}`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
