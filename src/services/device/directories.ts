import { File, type Directory } from 'expo-file-system';

/** Returns the file `fileName` in `directory`, which is created if absent. */
export function prepareFile(directory: Directory, fileName: string): File {
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export function deleteIfPresent(entry: Directory | File): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}
