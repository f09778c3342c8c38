import { askForFiles, fromBrowserFile } from '@/utils/browserFile';
import type { PickedFile } from '@/utils/fileShelf';
import type { FileKind } from './filePicker';

export async function pickFiles(kind: FileKind): Promise<PickedFile[]> {
  const files = await askForFiles({ accept: kind === 'pictures' ? 'image/*,video/*' : '', multiple: true });
  return files.map(fromBrowserFile);
}
