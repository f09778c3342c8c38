import type { PickedFile } from '@/utils/fileShelf';

/** A request body with the file as its field `file`. React Native reads it from the disk as it sends it. */
export function fileForm({ source, name, mime }: Omit<PickedFile, 'sizeBytes'>): FormData {
  const form = new FormData();
  form.append('file', { uri: source, name, type: mime || 'application/octet-stream' } as unknown as Blob);
  return form;
}
