import type { SavedFile } from './saving';

/** The browser takes over, and shows the progress itself. */
export function saveFile(href: string, { fileName }: SavedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}
