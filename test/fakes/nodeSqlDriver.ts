import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '../../src/database/sqlDriver';

const openedDatabases: Sqlite.Database[] = [];

// Node closes each open database as it exits, which takes longer than Jest waits
// for a worker. Benchmarks and fault scenarios load this file outside Jest.
if (typeof afterAll === 'function') {
  afterAll(() => openedDatabases.forEach(database => database.close()));
}

/** Real SQLite for Node, with its files in `directory`. */
export function createNodeSqlDriver(
  directory = mkdtempSync(
    path.join(process.env.RIMWISE_TEST_DIRECTORY ?? tmpdir(), 'sqlite-'),
  ),
): SqlDriver {
  return {
    async open(fileName) {
      const database = new Sqlite(path.join(directory, fileName));
      openedDatabases.push(database);
      return {
        async exec(sql) {
          database.exec(sql);
        },
        async run(sql, parameters = []) {
          database.prepare(sql).run(parameters);
        },
        async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
          return database.prepare<[SqlValue[]], Row>(sql).all(parameters);
        },
        async close() {
          database.close();
        },
      };
    },
    async delete(fileName) {
      for (const suffix of ['', '-wal', '-shm']) {
        rmSync(path.join(directory, fileName + suffix), { force: true });
      }
    },
  };
}
