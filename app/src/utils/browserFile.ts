import type { PickedFile } from './fileShelf';

export function fromBrowserFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, mime: file.type, source: file };
}

/** Opens the browser's file dialog. Resolves with nothing if the person backs out. */
export function askForFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    // Safari reports a choice only for an input that is in the page.
    document.body.appendChild(input).click();
  });
}
