import type { Attachments, Documents } from '@/services/device/services';

export interface FakeDocuments extends Documents {
  sharedPdfs: Parameters<Documents['sharePdf']>[0][];
  sharedTexts: Parameters<Documents['shareText']>[0][];
  clipboardText: string;
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    sharedPdfs: [],
    sharedTexts: [],
    clipboardText: '',
    sharePdf: async (document) => void documents.sharedPdfs.push(document),
    shareText: async (document) => void documents.sharedTexts.push(document),
    copyText: async (text) => void (documents.clipboardText = text),
    readClipboardText: async () => documents.clipboardText,
    async deleteExportedFiles() {
      documents.sharedPdfs = [];
      documents.sharedTexts = [];
    },
  };
  return documents;
}

export interface FakeAttachments extends Attachments {
  /** The image that the user picks next, or null to cancel. */
  nextImage: Blob | null;
  files: Map<string, Blob>;
}

export function createFakeAttachments(): FakeAttachments {
  let pickCount = 0;
  const attachments: FakeAttachments = {
    nextImage: null,
    files: new Map(),
    async pickImage() {
      const image = attachments.nextImage;
      if (!image) return null;
      const uri = `file:///attachments/${++pickCount}`;
      attachments.files.set(uri, image);
      return { uri, mimeType: image.type, byteCount: image.size };
    },
    async readBlob(uri) {
      const blob = attachments.files.get(uri);
      if (!blob) throw new Error(`No attachment at uri ${uri}`);
      return blob;
    },
    deleteFile: async (uri) => void attachments.files.delete(uri),
    deleteAllFiles: async () => attachments.files.clear(),
  };
  return attachments;
}
