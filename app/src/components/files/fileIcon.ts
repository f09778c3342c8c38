import type { IconName } from '../common/Icon';

const icons: [RegExp, IconName][] = [
  [/^image\//, 'image-outline'],
  [/^video\//, 'videocam-outline'],
  [/^audio\//, 'musical-notes-outline'],
  [/spreadsheet|excel|csv/, 'grid-outline'],
  [/presentation|powerpoint/, 'easel-outline'],
  [/zip|compressed|x-tar|rar$/, 'archive-outline'],
  [/html|json|javascript|\/xml/, 'code-slash-outline'],
  [/^text\/|pdf|word|opendocument|rtf/, 'document-text-outline'],
];

export function fileIcon(mime: string): IconName {
  return icons.find(([types]) => types.test(mime))?.[1] ?? 'document-outline';
}
