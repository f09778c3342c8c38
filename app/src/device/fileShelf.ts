import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FileShelf } from '@/utils/fileShelf';

/** Among the app's documents, since the system may empty the cache, where pickers leave their copies. */
export function openShelf(owner: string): FileShelf {
  const folder = new Directory(Paths.document, 'unsent', owner);
  const fileOf = (id: string): File => new File(folder, id);
  return {
    async keep(id, { source }) {
      folder.create({ intermediates: true, idempotent: true });
      const picked = new File(source as string);
      // A picker's own copy is moved, so that none stays behind after signing out.
      await (picked.uri.startsWith(Paths.cache.uri) ? picked.move(fileOf(id)) : picked.copy(fileOf(id)));
    },
    ids: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    async remove(ids) {
      for (const file of ids.map(fileOf)) if (file.exists) file.delete();
    },
    preview: async (id) => ({ uri: fileOf(id).uri }),
    async post(id, { url, headers, signal, onProgress }) {
      const task = fileOf(id).createUploadTask(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
      return task.uploadAsync().finally(() => task.release());
    },
  };
}
