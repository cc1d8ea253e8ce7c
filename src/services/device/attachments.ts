import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { deleteIfPresent, prepareFile } from './directories';
import type { Attachments } from './services';

export function createAttachments(): Attachments {
  const attachmentDirectory = new Directory(Paths.document, 'attachments');
  // iOS moves the app's container at each update, so only the file name of a stored URI stays valid.
  const resolveFile = (uri: string): File => new File(attachmentDirectory, Paths.basename(uri));
  return {
    async pickImage() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        // Without this mode, iOS returns HEIC files, which the server refuses.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      if (!assets?.[0]) return null;
      const source = new File(assets[0].uri);
      const file = prepareFile(attachmentDirectory, source.name);
      await source.copy(file, { overwrite: true });
      return { uri: file.uri, mimeType: file.type, byteCount: file.size };
    },
    readBlob: (uri) => Promise.resolve(resolveFile(uri)),
    deleteFile: (uri) => deleteIfPresent(resolveFile(uri)),
    deleteAllFiles: () => deleteIfPresent(attachmentDirectory),
  };
}
