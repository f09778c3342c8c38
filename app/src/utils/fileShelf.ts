/** A file that the person chose, dropped or pasted. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  mime: string;
  /** Its bytes in a browser, and its address on a phone. */
  source: Blob | string;
  isFolder?: boolean;
}

export interface RefusedFile {
  name: string;
  cause: 'folder' | 'tooLarge' | 'tooMany' | 'notKept';
}

export interface FilePost {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Preview {
  uri: string;
  release?: () => void;
}

/** Where one person's files wait on the device until their message is sent. */
export interface FileShelf {
  keep(id: string, file: PickedFile): Promise<void>;
  ids(): Promise<string[]>;
  remove(ids: string[]): Promise<void>;
  preview(id: string): Promise<Preview>;
  /** Sends a file as the multipart field `file`. It rejects only when no answer comes. */
  post(id: string, request: FilePost): Promise<{ status: number; body: string }>;
}
