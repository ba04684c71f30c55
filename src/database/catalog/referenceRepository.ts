import type { Article, ClipStyle, Contact } from '../../domain/catalog';
import type { Database } from '../Database';

export async function listClipStyles(database: Database): Promise<ClipStyle[]> {
  const rows = await database.read(executor =>
    executor.getAll<Omit<ClipStyle, 'imageUrl'> & { imageUrl: string | null }>(
      `SELECT code, name, description, image_url AS imageUrl
       FROM clip_styles ORDER BY code`,
    ),
  );
  return rows.map(row => ({ ...row, imageUrl: row.imageUrl ?? undefined }));
}

interface ContactRow extends Omit<Contact, 'email' | 'phone'> {
  email: string | null;
  phone: string | null;
}

export async function listContacts(database: Database): Promise<Contact[]> {
  const rows = await database.read(executor =>
    executor.getAll<ContactRow>(
      `SELECT id, name, region, email, phone FROM contacts
       ORDER BY name COLLATE NOCASE, region COLLATE NOCASE`,
    ),
  );
  return rows.map(row => ({
    ...row,
    email: row.email ?? undefined,
    phone: row.phone ?? undefined,
  }));
}

/** Lists the articles that exist among `ids`, in the order of `ids`. */
export function listArticleTitles(
  database: Database,
  ids: readonly string[],
): Promise<Pick<Article, 'id' | 'title'>[]> {
  return database.read(executor =>
    executor.getAll(
      `SELECT articles.id, title FROM json_each(?) AS requested
       JOIN articles ON articles.id = requested.value ORDER BY requested.key`,
      [JSON.stringify(ids)],
    ),
  );
}

export async function listArticleImageUrls(
  database: Database,
): Promise<string[]> {
  const rows = await database.read(executor =>
    executor.getAll<{ url: string }>(
      `SELECT DISTINCT value AS url FROM articles, json_each(image_urls)
       WHERE image_urls <> '[]'`,
    ),
  );
  return rows.map(row => row.url);
}
