import { File, Paths } from 'expo-file-system';

import type { TextFile } from '../domain/orderEmail';

/**
 * Writes `file` as UTF-8 to the cache directory and returns its URI. The file
 * stays, because a mail app can read an attachment after its screen has closed.
 */
export function writeCacheFile({ name, content }: TextFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}
