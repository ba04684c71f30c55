import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../src/database/sqlDriver';
import { sampleSnapshot } from './fakes/fakeCatalogApi';
import { createNodeSqlDriver } from './fakes/nodeSqlDriver';

export function getSampleProduct(partNumber: string) {
  const product = sampleSnapshot.products.find(
    candidate => candidate.partNumber === partNumber,
  );
  if (!product) {
    throw new Error(`The sample catalog has no partNumber ${partNumber}`);
  }
  return product;
}

/** Real SQLite that awaits `beforeCall` before each call; a rejection fails the call. */
export function createObservedSqlDriver(
  beforeCall: (sql: string, parameters?: SqlValue[]) => unknown,
): SqlDriver {
  const driver = createNodeSqlDriver();
  return {
    ...driver,
    async open(fileName): Promise<SqlConnection> {
      const connection = await driver.open(fileName);
      return {
        close: connection.close,
        async exec(sql) {
          await beforeCall(sql);
          return connection.exec(sql);
        },
        async run(sql, parameters) {
          await beforeCall(sql, parameters);
          return connection.run(sql, parameters);
        },
        async getAll(sql, parameters) {
          await beforeCall(sql, parameters);
          return connection.getAll(sql, parameters);
        },
      };
    },
  };
}
