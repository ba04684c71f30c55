import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { TextFile } from '../domain/orderEmail';

/**
 * Writes `file` as UTF-8 to a new directory in the cache and returns its URI.
 * A mail app can read an attachment long after its screen has closed, so no
 * later order overwrites or deletes it.
 */
export function writeCacheFile({ name, content }: TextFile): string {
  const file = new File(Paths.cache, randomUUID(), name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}
