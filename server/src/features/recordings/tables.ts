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

/** In the order in which an offer has them. */
export const videoKinds = ['camera', 'screen'] as const;
export type VideoKind = (typeof videoKinds)[number];

/** The links whose video is recorded and shown, from one moment until the next scene. */
export interface Scene {
  /** Counts from 1 in each recording. */
  n: number;
  atMs: number;
  screen: string | null;
  cameras: string[];
}

/** Where a track lies in its recording. */
export interface Span {
  startMs: number;
  durationMs: number;
}

export interface TrackRow extends Span {
  id: string;
  recordingId: string;
  /** A film is a finished track with both picture and sound. */
  kind: 'sound' | VideoKind | 'film';
  /** Null for a finished track, such as a mix, which takes the place of those that it was made of. */
  linkId: string | null;
  /** An attachment. Null while the link's sound and video are on one server's disk alone. */
  fileId: string | null;
}

declare module '../../platform/database/schema' {
  interface Tables {
    recordings: RecordingRow;
    recordingTracks: TrackRow;
    /** `cameras` is JSON. */
    recordingScenes: Omit<Scene, 'cameras'> & { recordingId: string; cameras: string };
  }
}
