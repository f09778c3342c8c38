import type { PickedFile } from './fileShelf';

export function fromBrowserFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, mime: file.type, source: file };
}
