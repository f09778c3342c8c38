import axios from 'axios';
import type { FileShelf } from './fileShelf';
import type { KeyValueStore } from './keyValueStore';

/** A shelf on a store that can hold Blobs, as IndexedDB can. */
export function blobShelf(store: KeyValueStore): FileShelf {
  async function read(id: string): Promise<Blob> {
    const blob = await store.get<Blob>(id);
    if (!blob) throw new Error('The file is not on this device.');
    return blob;
  }

  return {
    keep: (id, { source }) => store.set(id, source),
    ids: () => store.keys(),
    remove: (ids) => store.remove(ids),
    async preview(id) {
      const uri = URL.createObjectURL(await read(id));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async post(id, { url, headers, signal, onProgress }) {
      const form = new FormData();
      form.append('file', await read(id));
      const { status, data } = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { status, body: data };
    },
  };
}
