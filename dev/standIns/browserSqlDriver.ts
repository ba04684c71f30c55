import { wrap } from 'comlink';

import type { SqlDriver, SqlValue } from '../../src/database/sqlDriver';
import type { SqliteWorker } from './sqliteWorker';

const workerUrl = '/sqlite/sqliteWorker.js';

/** SQLite's own WebAssembly build, because expo-sqlite's has no FTS5. */
export function createBrowserSqlDriver(): SqlDriver {
  const worker = wrap<SqliteWorker>(new Worker(workerUrl, { type: 'module' }));
  return {
    async open(fileName) {
      await worker.open(fileName);
      return {
        exec: sql => worker.exec(fileName, sql),
        async run(sql, parameters = []) {
          await worker.query(fileName, sql, parameters);
        },
        getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
          worker.query(fileName, sql, parameters) as Promise<Row[]>,
        close: () => worker.close(fileName),
      };
    },
    delete: fileName => worker.delete(fileName),
  };
}
