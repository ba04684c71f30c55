import type { FileSharer } from '../../src/services/fileSharer';

/** Downloads the file, since a desktop browser has no share sheet. */
export const previewFileSharer: FileSharer = {
  async share({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = name;
    link.click();
  },
};
