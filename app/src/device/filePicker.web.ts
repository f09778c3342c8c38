import { fromBrowserFile } from '@/utils/browserFile';
import type { PickedFile } from '@/utils/fileShelf';
import type { FileKind } from './filePicker';

export function pickFiles(kind: FileKind): Promise<PickedFile[]> {
  const accept = kind === 'pictures' ? 'image/*,video/*' : '';
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true, accept });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(fromBrowserFile));
      input.remove();
    };
    // Safari reports a choice only for an input that is in the page.
    document.body.appendChild(input).click();
  });
}
