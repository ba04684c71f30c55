import type { HeaderEntry, HeaderField, OrderHeader } from '../../domain/order';
import { collapseWhitespace } from '../../domain/text';
import type { Database } from '../Database';
import type { SqlExecutor } from '../sqlDriver';

export function listHeaderEntries(database: Database): Promise<HeaderEntry[]> {
  return database.read(selectEntries);
}

/** Returns all entries as stored. */
export function saveHeaderField(
  database: Database,
  field: HeaderField,
  value: string,
): Promise<HeaderEntry[]> {
  return database.write(async executor => {
    await executor.run(
      'INSERT OR REPLACE INTO pad_header_entries (field, value, is_sent) VALUES (?, ?, 0)',
      [field, value],
    );
    return selectEntries(executor);
  });
}

/**
 * Marks the entries that went out in `sentHeader` and clears the PO reference.
 * An entry that was edited since belongs to the next order and stays as it is.
 */
export async function markHeaderSent(
  executor: SqlExecutor,
  sentHeader: OrderHeader,
): Promise<HeaderEntry[]> {
  for (const { field, value } of await selectEntries(executor)) {
    if (collapseWhitespace(value) === sentHeader[field]) {
      await executor.run(
        field === 'poReference'
          ? 'DELETE FROM pad_header_entries WHERE field = ?'
          : 'UPDATE pad_header_entries SET is_sent = 1 WHERE field = ?',
        [field],
      );
    }
  }
  return selectEntries(executor);
}

async function selectEntries(executor: SqlExecutor): Promise<HeaderEntry[]> {
  const rows = await executor.getAll<{
    field: HeaderField;
    value: string;
    isSent: number;
  }>('SELECT field, value, is_sent AS isSent FROM pad_header_entries');
  return rows.map(row => ({ ...row, isSent: row.isSent === 1 }));
}
