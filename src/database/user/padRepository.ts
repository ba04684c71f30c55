import {
  type Pad,
  type PadEdit,
  type PadLine,
  sortLines,
} from '../../domain/orderPad';
import type { Database } from '../Database';
import type { SqlExecutor } from '../sqlDriver';

export interface StoredPadEdit extends PadEdit {
  previousLines: Pad;
}

type PadLineRow = Omit<PadLine, 'productId'> & { productId: string | null };

export function getPad(database: Database): Promise<Pad> {
  return database.read(selectPad);
}

/** Applies `edit` to the stored pad, so concurrent edits build on each other. */
export function editPad(
  database: Database,
  edit: (pad: Pad) => PadEdit,
): Promise<StoredPadEdit> {
  return database.write(executor => applyPadEdit(executor, edit));
}

/** `editPad` inside the caller's transaction. */
export async function applyPadEdit(
  executor: SqlExecutor,
  edit: (pad: Pad) => PadEdit,
): Promise<StoredPadEdit> {
  const previousLines = await selectPad(executor);
  const result = edit(previousLines);

  const remainingIds = new Set(result.lines.map(line => line.id));
  const removedIds = previousLines
    .map(line => line.id)
    .filter(id => !remainingIds.has(id));
  if (removedIds.length > 0) {
    await executor.run(
      'DELETE FROM pad_lines WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(removedIds)],
    );
  }

  const unchangedLines = new Set(previousLines);
  const changedLines = result.lines.filter(line => !unchangedLines.has(line));
  if (changedLines.length > 0) {
    await executor.run(
      `INSERT OR REPLACE INTO pad_lines (id, sequence_number, product_id,
         part_number, name, quantity, note, added_by, added_at)
       SELECT value ->> 'id', value ->> 'sequenceNumber', value ->> 'productId',
         value ->> 'partNumber', value ->> 'name', value ->> 'quantity',
         value ->> 'note', value ->> 'addedBy', value ->> 'addedAt'
       FROM json_each(?)`,
      [JSON.stringify(changedLines)],
    );
  }
  return { ...result, previousLines };
}

async function selectPad(executor: SqlExecutor): Promise<Pad> {
  const rows = await executor.getAll<PadLineRow>(
    `SELECT id, sequence_number AS sequenceNumber, product_id AS productId,
       part_number AS partNumber, name, quantity, note, added_by AS addedBy,
       added_at AS addedAt
     FROM pad_lines`,
  );
  return sortLines(
    rows.map(row => ({ ...row, productId: row.productId ?? undefined })),
  );
}
