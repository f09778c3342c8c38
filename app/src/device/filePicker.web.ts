import { askForFiles, fromBrowserFile } from '@/utils/browserFile';
import type { PickedFile } from '@/utils/fileShelf';
import type { FileKind } from './filePicker';

const accepted: Partial<Record<FileKind, string>> = {
  pdf: 'application/pdf',
  pictures: 'image/*,video/*',
  // With HEIC left out, Safari hands such a photo over as JPEG.
  photos: 'image/jpeg,image/png,image/webp',
};

export async function pickFiles(kind: FileKind): Promise<PickedFile[]> {
  const files = await askForFiles({ accept: accepted[kind] ?? '', multiple: kind !== 'pdf' });
  return files.map(fromBrowserFile);
}
