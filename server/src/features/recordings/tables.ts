import type { Recording } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface RecordingRow {
  id: string;
  orgId: string;
  ownerId: string;
  state: Recording['state'];
  transcribe: Flag;
  transcript: string | null;
  startedAt: string;
  /** When it must end, and afterwards when it did. */
  endsAt: string;
}

/** Where a piece of sound lies in its recording. */
export interface Span {
  startMs: number;
  durationMs: number;
}

export interface TrackRow extends Span {
  id: string;
  recordingId: string;
  /** Null for a finished track, such as a mix, which takes the place of those that it was made of. */
  linkId: string | null;
  /** An attachment. Null while the sound is on one server's disk alone. */
  fileId: string | null;
}

declare module '../../platform/database/schema' {
  interface Tables {
    recordings: RecordingRow;
    recordingTracks: TrackRow;
  }
}
