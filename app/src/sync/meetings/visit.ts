import type { MediaSwitches, Room, RoomEvents, SeatStatus } from '@bpc/protocol';
import type { MicrophoneProblem } from '@/stores/callStore';
import type { Feed, Tracks } from './roomMedia';

/** What the screens show of my time in one meeting. */
export interface Visit {
  /** Missing until I am let in. */
  room?: Room;
  isWaiting: boolean;
  isReconnecting: boolean;
  /** Who waits, for the host. */
  lobby: RoomEvents['lobby'];
  switches: MediaSwitches;
  /** What I have asked for. `switches` is what the devices have given. */
  chosen: Partial<MediaSwitches>;
  mine: Tracks;
  feeds: ReadonlyMap<string, Feed>;
  /** The latest thing to tell me. A toast would lie hidden behind the room. */
  notice?: string;
  /** The chat message that I am writing. */
  draft?: { id: string; body: string };
  /** The last chat message that I have seen. */
  readLineId?: string;
}

/** `elsewhere` is a seat that another tab has taken over, and `closed` a page that is going away. */
export type Ending =
  | { reason: Exclude<SeatStatus, 'lobby' | 'in'> | 'elsewhere' | 'closed' }
  | { reason: 'microphone'; problem: MicrophoneProblem }
  | { reason: 'failure'; error: unknown };

export interface Entrance {
  serverUrl: string;
  getTicket: () => Promise<string>;
  /** Both are on unless this says otherwise. */
  switches?: Partial<MediaSwitches>;
  onEnd: (ending: Ending) => void;
}
