import type { CatalogChanges } from '../../domain/catalog';
import type { Database } from '../Database';
import type { SqlExecutor } from '../sqlDriver';
import { listTableInserts, type TableInsert } from './catalogRows';

/** Bounds how long one batch holds the JavaScript thread. */
const BATCH_ROW_COUNT = 1000;

/**
 * Applies a snapshot or a delta and stores its version, in one transaction.
 * `onProgress` receives the fraction of the rows that are written.
 */
export function applyCatalogChanges(
  database: Database,
  changes: CatalogChanges,
  lastSyncAt: string,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return database.write(async executor => {
    if (changes.isSnapshot) {
      const indexDefinitions = await dropRuleIndexes(executor);
      await deleteAllRecords(executor);
      await insertRecords(executor, changes, onProgress);
      await executor.exec(indexDefinitions);
    } else {
      await deleteStaleRecords(executor, changes);
      await insertRecords(executor, changes, onProgress);
    }
    const { name, lineAName, lineBName } = changes.manufacturer;
    await executor.run(
      `INSERT OR REPLACE INTO catalog_status (id, version, revision_id,
         last_sync_at, manufacturer_name, line_a_name, line_b_name)
       VALUES (1, ?, ?, ?, ?, ?, ?)`,
      [
        changes.version,
        changes.revisionId,
        lastSyncAt,
        name,
        lineAName,
        lineBName,
      ],
    );
  });
}

/**
 * Returns the SQL that recreates the indexes. Building them after a snapshot is
 * about three times faster than updating them for each rule.
 */
async function dropRuleIndexes(executor: SqlExecutor): Promise<string> {
  const indexes = await executor.getAll<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema
     WHERE type = 'index' AND tbl_name = 'fitment_rules' AND sql IS NOT NULL`,
  );
  await executor.exec(
    indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'),
  );
  return indexes.map(({ sql }) => sql).join(';');
}

function deleteAllRecords(executor: SqlExecutor): Promise<void> {
  return executor.exec(`
    INSERT INTO product_search (product_search) VALUES ('delete-all');
    DELETE FROM product_barcodes;
    DELETE FROM products;
    DELETE FROM clip_styles;
    DELETE FROM fitment_rules;
    DELETE FROM articles;
    DELETE FROM contacts`);
}

/** Deletes the records that a delta removes or replaces. */
async function deleteStaleRecords(
  executor: SqlExecutor,
  { deleted, ...changed }: CatalogChanges,
): Promise<void> {
  const keyList = '(SELECT value FROM json_each(?))';
  const productRowIds = `SELECT row_id FROM products WHERE id IN ${keyList}`;
  const listIds = (deletedIds: string[], records: { id: string }[]) =>
    deletedIds.concat(records.map(record => record.id));
  const productIds = listIds(deleted.productIds, changed.products);
  const deletions: [string, string[]][] = [
    [
      `DELETE FROM product_search WHERE rowid IN (${productRowIds} AND active)`,
      productIds,
    ],
    [
      `DELETE FROM product_barcodes WHERE product_row_id IN (${productRowIds})`,
      productIds,
    ],
    [`DELETE FROM products WHERE id IN ${keyList}`, productIds],
    [
      `DELETE FROM clip_styles WHERE code IN ${keyList}`,
      deleted.clipStyleCodes.concat(changed.clipStyles.map(({ code }) => code)),
    ],
    [
      `DELETE FROM fitment_rules WHERE id IN ${keyList}`,
      listIds(deleted.fitmentRuleIds, changed.fitmentRules),
    ],
    [
      `DELETE FROM articles WHERE id IN ${keyList}`,
      listIds(deleted.articleIds, changed.articles),
    ],
    [
      `DELETE FROM contacts WHERE id IN ${keyList}`,
      listIds(deleted.contactIds, changed.contacts),
    ],
  ];
  for (const [sql, keys] of deletions) {
    if (keys.length > 0) {
      await executor.run(sql, [JSON.stringify(keys)]);
    }
  }
}

async function getNextProductRowId(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.getAll<{ maxRowId: number | null }>(
    'SELECT max(row_id) AS maxRowId FROM products',
  );
  return (row?.maxRowId ?? 0) + 1;
}

async function insertRecords(
  executor: SqlExecutor,
  changes: CatalogChanges,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const inserts = listTableInserts(
    changes,
    await getNextProductRowId(executor),
  );
  const totalRowCount = inserts.reduce(
    (sum, insert) => sum + insert.rowCount,
    0,
  );
  let writtenRowCount = 0;
  for (const insert of inserts) {
    for (let index = 0; index < insert.rowCount; index += BATCH_ROW_COUNT) {
      writtenRowCount += await insertBatch(executor, insert, index);
      onProgress?.(writtenRowCount / totalRowCount);
    }
  }
}

/** Inserts the batch that starts at `startIndex`, sent as one JSON parameter. */
async function insertBatch(
  executor: SqlExecutor,
  { table, columns, rowCount, getRow }: TableInsert,
  startIndex: number,
): Promise<number> {
  const rows = Array.from(
    { length: Math.min(BATCH_ROW_COUNT, rowCount - startIndex) },
    (_, offset) => getRow(startIndex + offset),
  );
  const values = columns.map((_, index) => `value ->> ${index}`);
  // OR FAIL needs no statement journal; the transaction rolls back on failure.
  await executor.run(
    `INSERT OR FAIL INTO ${table} (${columns.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  return rows.length;
}
