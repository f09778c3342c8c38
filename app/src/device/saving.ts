import type { SharedFile } from '@bpc/protocol';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A file whose size is unknown is made on request, so it is fetched each time. */
export type SavedFile = Pick<SharedFile, 'id' | 'fileName' | 'mime'> & { sizeBytes?: number };

/** Fetches a file into the app's own cache, unless it is there already. */
export async function fetchToCache(url: string, file: SavedFile, onProgress?: (part: number) => void): Promise<File> {
  // A folder each, so that a file keeps its name beside another of the same name.
  const folder = new Directory(Paths.cache, 'downloads', file.id);
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, file.fileName.replace(/[/\\]|^\.+$/g, '_'));
  if (!target.exists || target.size !== file.sizeBytes) {
    try {
      await File.downloadFileAsync(url, target, {
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten / (file.sizeBytes || 1)),
      });
    } catch (error) {
      folder.delete();
      throw error;
    }
  }
  return target;
}

/** Offers a file in the share sheet, which can save or open it. */
export async function saveFile(url: string, file: SavedFile, onProgress?: (part: number) => void): Promise<void> {
  const { uri } = await fetchToCache(url, file, onProgress);
  await shareAsync(uri, { mimeType: file.mime, dialogTitle: file.fileName });
}
