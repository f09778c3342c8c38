import { join } from 'node:path';
import type { Transaction } from '../../platform/database/database';
import type { Messaging } from '../messaging';
import { deleteTracks, insertTrack } from './store';
import type { RecordingRow, Span, TrackRow } from './tables';

export type StoredTrack = TrackRow & { fileId: string };

export const storedAmong = (tracks: TrackRow[]): StoredTrack[] =>
  tracks.filter((track): track is StoredTrack => track.fileId !== null);

export const fileIdsOf = (tracks: TrackRow[]): string[] => storedAmong(tracks).map(({ fileId }) => fileId);

/** From the first sound to the last. */
export function spanOf(tracks: Span[]): Span {
  if (tracks.length === 0) return { startMs: 0, durationMs: 0 };
  const startMs = Math.min(...tracks.map((track) => track.startMs));
  return { startMs, durationMs: Math.max(...tracks.map((track) => track.startMs + track.durationMs)) - startMs };
}

/** Keeps tracks and the attachments that hold their sound in step. */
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

  /** Local copies, each timed from the first of them. */
  async fetch(tracks: StoredTrack[], folder: string): Promise<{ path: string; delayMs: number }[]> {
    const { startMs } = spanOf(tracks);
    const copies = [];
    for (const track of tracks) {
      const path = join(folder, track.fileId);
      await this.messaging.keptFiles.copyTo(track.fileId, path);
      copies.push({ path, delayMs: track.startMs - startMs });
    }
    return copies;
  }
}
