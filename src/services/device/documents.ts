import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { toSafeFileName } from '@/domain/input/fileName';

import { deleteIfPresent, prepareFile } from './directories';
import type { Documents } from './services';

const A4_POINTS = { width: 595, height: 842 };
// iOS takes the margins from this option, Android from the document's `@page` rule.
const MARGIN_POINTS = { top: 51, right: 51, bottom: 51, left: 51 };

export function createDocuments(): Documents {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  return {
    async sharePdf({ fileName, html }) {
      const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
      const file = prepareFile(exportDirectory, toSafeFileName(fileName));
      await new File(uri).move(file, { overwrite: true });
      await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareText({ fileName, text, mimeType }) {
      const file = prepareFile(exportDirectory, toSafeFileName(fileName));
      file.create({ overwrite: true });
      file.write(text);
      await Sharing.shareAsync(file.uri, { mimeType });
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    readClipboardText: () => Clipboard.getStringAsync(),
    deleteExportedFiles: () => deleteIfPresent(exportDirectory),
  };
}
