import { fromBrowserFile } from '@/utils/browserFile';
import type { PickedFile } from '@/utils/fileShelf';
import type { DropListener } from './fileDrop';

const holdsFiles = (data: DataTransfer | null): data is DataTransfer => data?.types.includes('Files') === true;

function filesIn({ items }: DataTransfer): PickedFile[] {
  return [...items].flatMap((item) => {
    const file = item.getAsFile();
    return file ? { ...fromBrowserFile(file), isFolder: item.webkitGetAsEntry()?.isDirectory } : [];
  });
}

// A file that misses its target would otherwise open in place of the app.
window.addEventListener('dragover', (event) => {
  if (event.defaultPrevented || !holdsFiles(event.dataTransfer)) return;
  event.preventDefault();
  event.dataTransfer.dropEffect = 'none';
});

export function watchDrops(view: HTMLElement | null, { onHover, onFiles }: DropListener): () => void {
  const pane = view?.parentElement;
  const watching = new AbortController();
  const on = <Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void => pane?.addEventListener(name, listener, { signal: watching.signal });

  on('dragover', (event) => {
    if (!holdsFiles(event.dataTransfer)) return;
    event.preventDefault();
    onHover(true);
  });
  on('dragleave', ({ relatedTarget }) => {
    if (!pane?.contains(relatedTarget as Node | null)) onHover(false);
  });
  on('drop', (event) => {
    onHover(false);
    if (!holdsFiles(event.dataTransfer)) return;
    event.preventDefault();
    onFiles(filesIn(event.dataTransfer));
  });
  on('paste', (event) => {
    const data = event.clipboardData;
    // Spreadsheets and word processors copy a picture of their text along with it.
    if (!holdsFiles(data) || (data.types.includes('text/html') && data.getData('text/plain').trim())) return;
    event.preventDefault();
    onFiles(filesIn(data));
  });
  return () => watching.abort();
}
