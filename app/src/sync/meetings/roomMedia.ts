import { limits, type MediaSwitches, type Room, type RoomEvents } from '@bpc/protocol';
import type { Lane, LinkState } from '../media/peerLink';
import type { RoomSocket } from './roomSocket';

export type Tracks = Partial<Record<keyof MediaSwitches, MediaStreamTrack>>;

/** What has come from one participant. A video track says nothing of whether it is on: their switches do. */
export interface Feed extends Tracks {
  state: LinkState;
}

/** All that decides which media is sent and received. */
export interface Scene {
  room: Room;
  mine: Tracks;
  /** The participants whose cameras are on screen. A shared screen is always wanted. */
  watchedIds: string[];
}

export interface MediaOwner {
  /** The microphone's. */
  stream: MediaStream;
  socket: RoomSocket;
  /** To be called when `feeds` has changed. */
  onChange: () => void;
  /** Shows a notice, or takes it away. */
  say: (notice: string | undefined) => void;
}

/** Carries the media of one session, and plays its sound. */
export interface RoomMedia {
  /** By participant id. */
  readonly feeds: ReadonlyMap<string, Feed>;
  /** Called first, and then whenever any of the scene may have changed. */
  follow(scene: Scene): void;
  /** Gets every signal, also those of links that are not its own. */
  receive(signal: RoomEvents['signal']): void;
  /** Called when the socket is back, in the same session. */
  resume?(): void;
  close(): void;
}

export const isLarge = ({ participants }: Room): boolean => participants.length > limits.peerParticipants;

/** In a large meeting, someone who has nothing switched on holds no link for sending. */
export const isSending = ({ room, mine }: Scene): boolean =>
  !isLarge(room) || Object.values(mine).some(({ enabled }) => enabled);

/** Every link of a meeting has these three, in this order. */
export function lanesOf(
  { mic, camera, screen }: Tracks,
  encodings: Partial<Record<keyof Tracks, RTCRtpEncodingParameters>> = {},
): Lane[] {
  return [
    { kind: 'audio', track: mic, encoding: encodings.mic },
    { kind: 'video', track: camera, encoding: encodings.camera },
    { kind: 'video', track: screen, encoding: encodings.screen },
  ];
}
