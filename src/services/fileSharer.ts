import { shareAsync } from 'expo-sharing';

import type { TextFile } from '../domain/orderEmail';
import { writeCacheFile } from './cacheFile';

export interface FileSharer {
  /** Resolves when the share sheet closes, whether or not the user shared. */
  share(file: TextFile): Promise<void>;
}

export function createDeviceFileSharer(): FileSharer {
  return {
    async share(file) {
      await shareAsync(writeCacheFile(file), { mimeType: file.mimeType });
    },
  };
}
