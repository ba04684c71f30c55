import type { SavedList } from '../../domain/order';
import { type OrderItem, toOrderItem } from '../../domain/orderLine';
import type { Database } from '../Database';

type SavedListRow = Omit<SavedList, 'items'> & { itemsJson: string };

/** Newest first. */
export async function listSavedLists(database: Database): Promise<SavedList[]> {
  const rows = await database.read(executor =>
    executor.getAll<SavedListRow>(
      `SELECT id, name, created_at AS createdAt, items_json AS itemsJson
       FROM saved_lists ORDER BY created_at DESC`,
    ),
  );
  return rows.map(({ itemsJson, ...list }) => ({
    ...list,
    items: JSON.parse(itemsJson) as OrderItem[],
  }));
}

/** Creates `list`, or replaces the list with its id. */
export function saveList(database: Database, list: SavedList): Promise<void> {
  return database.write(executor =>
    executor.run(
      'INSERT OR REPLACE INTO saved_lists (id, name, created_at, items_json) VALUES (?, ?, ?, ?)',
      [
        list.id,
        list.name,
        list.createdAt,
        JSON.stringify(list.items.map(toOrderItem)),
      ],
    ),
  );
}

export function deleteList(database: Database, listId: string): Promise<void> {
  return database.write(executor =>
    executor.run('DELETE FROM saved_lists WHERE id = ?', [listId]),
  );
}
