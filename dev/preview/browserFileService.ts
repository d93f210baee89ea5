import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, OutgoingFile } from '../../src/services/files/FileService';

function downloadFile({ baseName, extension, mimeType, bytes }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = baseName + extension;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** In the browser, Share and Save both download the file, and nothing temporary is written. */
export const browserFileService: FileService = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return { kind: 'cancelled' };
    if (file.size > maxByteCount) return { kind: 'too_large' };
    return { kind: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  shareFile(file) {
    downloadFile(file);
    return Promise.resolve('closed');
  },

  saveFile(file) {
    downloadFile(file);
    return Promise.resolve('saved');
  },

  removeTemporaryFiles() {},
};
