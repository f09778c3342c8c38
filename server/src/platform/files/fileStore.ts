import type { Readable } from 'node:stream';

/** First and last byte, both included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where finished files live. Keys are made by the server, never by a client. */
export interface FileStore {
  /** Takes a local file over. It resolves once the bytes are durable. */
  put(key: string, localPath: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
}

/** True for what `read` throws when there is no such key. */
export const isMissingFile = (error: unknown): boolean =>
  (error as NodeJS.ErrnoException).code === 'ENOENT' || (error as Error).name === 'NoSuchKey';

/** For `catch`: a file that has gone gives nothing, and any other fault stands. */
export function unlessMissing(error: unknown): undefined {
  if (!isMissingFile(error)) throw error;
  return undefined;
}
