import type { CatalogStatus } from '../../domain/catalog';
import type { Database } from '../Database';

interface StatusRow {
  version: number;
  revisionId: string;
  lastSyncAt: string;
  name: string;
  lineAName: string;
  lineBName: string;
}

/** Returns null when no catalog was ever downloaded. */
export async function getCatalogStatus(
  database: Database,
): Promise<CatalogStatus | null> {
  const [row] = await database.read(executor =>
    executor.getAll<StatusRow>(
      `SELECT version, revision_id AS revisionId, last_sync_at AS lastSyncAt,
         manufacturer_name AS name, line_a_name AS lineAName,
         line_b_name AS lineBName
       FROM catalog_status WHERE id = 1`,
    ),
  );
  if (!row) {
    return null;
  }
  const { version, revisionId, lastSyncAt, ...manufacturer } = row;
  return { version, revisionId, lastSyncAt, manufacturer };
}

export function setLastSyncAt(
  database: Database,
  lastSyncAt: string,
): Promise<void> {
  return database.write(executor =>
    executor.run('UPDATE catalog_status SET last_sync_at = ? WHERE id = 1', [
      lastSyncAt,
    ]),
  );
}
