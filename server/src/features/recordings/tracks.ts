import { join } from 'node:path';
import type { Transaction } from '../../platform/database/database';
import type { Messaging } from '../messaging';
import { deleteTracks, insertTrack } from './store';
import type { RecordingRow, Span, TrackRow } from './tables';

export type StoredTrack = TrackRow & { fileId: string };
/** With a copy of its file in a scratch folder. */
export type LocalTrack = Pick<TrackRow, 'kind' | 'linkId' | 'startMs'> & { path: string };

export const storedAmong = (tracks: TrackRow[]): StoredTrack[] =>
  tracks.filter((track): track is StoredTrack => track.fileId !== null);

export const fileIdsOf = (tracks: TrackRow[]): string[] => storedAmong(tracks).map(({ fileId }) => fileId);

/** From the start of the first to the end of the last. */
export function spanOf(tracks: Span[]): Span {
  if (tracks.length === 0) return { startMs: 0, durationMs: 0 };
  const startMs = Math.min(...tracks.map((track) => track.startMs));
  return { startMs, durationMs: Math.max(...tracks.map((track) => track.startMs + track.durationMs)) - startMs };
}

/** Keeps tracks and the attachments that hold them in step. */
export class TrackFiles {
  constructor(private readonly messaging: Messaging) {}

  /** Moves a scratch file into the store, and gives its id. `add` or `discard` follows. */
  async upload(recording: RecordingRow, path: string, extension: string): Promise<string> {
    const name = `recording-${recording.startedAt.slice(0, 10)}.${extension}`;
    return (await this.messaging.uploads.take(recording.ownerId, name, path)).id;
  }

  async add(tx: Transaction, recording: RecordingRow, track: Omit<StoredTrack, 'recordingId'>): Promise<void> {
    const { keptFiles } = this.messaging;
    await insertTrack(tx, { ...track, recordingId: recording.id });
    await keptFiles.keep(tx, recording.id, [track.fileId]);
    // The recording may have changed hands since the upload.
    await keptFiles.handOver(tx, [track.fileId], recording.ownerId);
  }

  discard(tx: Transaction, recordingId: string, fileId: string): Promise<void> {
    return this.messaging.keptFiles.drop(tx, recordingId, [fileId]);
  }

  async remove(tx: Transaction, tracks: TrackRow[]): Promise<void> {
    await deleteTracks(
      tx,
      tracks.map(({ id }) => id),
    );
    for (const { recordingId, fileId } of storedAmong(tracks)) await this.discard(tx, recordingId, fileId);
  }

  async fetch(tracks: StoredTrack[], folder: string): Promise<LocalTrack[]> {
    const copies = tracks.map((track) => ({ ...track, path: join(folder, track.fileId) }));
    for (const { fileId, path } of copies) await this.messaging.keptFiles.copyTo(fileId, path);
    return copies;
  }
}
