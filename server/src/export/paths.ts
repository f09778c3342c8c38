import { extname } from 'node:path';

/** Short enough, in any script, for a file system's 255 bytes. */
const stemLength = 48;

/** A path that every system can unpack, whatever the file was called. The id in front keeps it unique and inert. */
export function pathOfFile(id: string, fileName: string): string {
  const extension = /^\.[a-z\d]{1,10}$/i.test(extname(fileName)) ? extname(fileName) : '';
  const stem = fileName.slice(0, fileName.length - extension.length).replace(/[^\p{L}\p{M}\p{N}-]+/gu, '_');
  return `files/${id}-${[...stem].slice(0, stemLength).join('')}${extension}`;
}

export const pathOfPhoto = (userId: string): string => `photos/${userId}.webp`;
