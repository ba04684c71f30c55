import type { SqlDriver, SqlValue } from '../src/database/sqlDriver';
import { sampleSnapshot } from './fakes/fakeCatalogApi';
import { interceptSqlDriver } from './fakes/interceptSqlDriver';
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
  return interceptSqlDriver(createNodeSqlDriver(), async (call, execute) => {
    await beforeCall(call.sql, call.parameters);
    return execute();
  });
}
