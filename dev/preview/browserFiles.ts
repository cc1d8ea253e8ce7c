import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Attachments, Documents } from '@/services/device/services';

function downloadFile(fileName: string, text: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const browserDocuments: Documents = {
  // A page cannot write a PDF, so it downloads the HTML that a phone prints.
  sharePdf: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
  shareText: async ({ fileName, text, mimeType }) => downloadFile(fileName, text, mimeType),
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboardText: () => navigator.clipboard.readText(),
  deleteExportedFiles: () => Promise.resolve(),
};

/** A picked image is an object URL, which lasts until the page reloads. */
export const browserAttachments: Attachments = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const file = assets?.[0]?.file;
    return file ? { uri: URL.createObjectURL(file), mimeType: file.type, byteCount: file.size } : null;
  },
  readBlob: async (uri) => (await fetch(uri)).blob(),
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  deleteAllFiles: () => Promise.resolve(),
};
