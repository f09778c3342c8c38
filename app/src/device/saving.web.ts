import type { SharedFile } from '@bpc/protocol';

/** The browser takes over, and shows the progress itself. */
export function saveFile(href: string, { fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

/** What a browser has saved is its user's. */
export function forgetSavedFiles(): void {}
