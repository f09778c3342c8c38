/** A file that waits on this device, in a tray or in a queued message. */
export interface KeptFile {
  id: string;
  name: string;
  sizeBytes: number;
  mime: string;
}

/** How an unfinished upload stands. One that is waiting for its turn has none. */
export type UploadStatus =
  { state: 'uploading'; fraction: number } | { state: 'paused' } | { state: 'failed'; reason: string };
