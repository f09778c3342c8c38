import type { PickedFile } from '@/utils/fileShelf';

export function fileForm({ source }: Omit<PickedFile, 'sizeBytes'>): FormData {
  const form = new FormData();
  form.append('file', source as Blob);
  return form;
}
