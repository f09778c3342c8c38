import { useStore } from 'zustand';
import type { KeptFile } from '@/sync/files/keptFile';
import { filesOfEntry, type OutboxEntry } from '@/sync/outbox/entry';
import { useEngine } from '../session/useWorkspace';

/** A queued message's files. Once they are all up, the server may have the message, so it is too late to cancel. */
export function useUnsentFiles(entry: OutboxEntry): { files: KeptFile[]; cancellable: boolean } {
  const files = filesOfEntry(entry);
  const uploading = useStore(useEngine().uploads.finished.store, (done) => files.some(({ id }) => !done.has(id)));
  return { files, cancellable: uploading && !entry.failure };
}
