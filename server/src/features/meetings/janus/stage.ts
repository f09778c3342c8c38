import { createHmac } from 'node:crypto';
import type { HandleOwner, JanusHandle, JanusSession, RoomNews } from './session';

/** A participant's publishing link, as Janus names it. `mids` are in the order of `feedSources`. */
export interface Feed {
  id: number;
  mids: string[];
}

export interface RoomKeys {
  room: number;
  pin: string;
  secret: string;
}

const noSuchRoom = 426;
const roomExists = 427;

const roomSettings = {
  is_private: true,
  // The door limits who is in the meeting.
  publishers: 1000,
  audiocodec: 'opus',
  videocodec: 'vp8',
  bitrate: 1_000_000,
  bitrate_cap: true,
};

/** Every server works out the same, so they need not agree on who makes the room. */
export function keysOf(key: Uint8Array, meetingId: string): RoomKeys {
  const digest = createHmac('sha512', key).update(meetingId).digest();
  return {
    room: digest.readUIntBE(0, 6) + 1,
    pin: digest.toString('hex', 8, 24),
    secret: digest.toString('hex', 24, 40),
  };
}

export async function destroyRoom(session: JanusSession, { room, secret }: RoomKeys): Promise<void> {
  const handle = await session.attach();
  await handle.ask({ request: 'destroy', room, secret }, { expected: noSuchRoom }).finally(() => handle.detach());
}

/**
 * A meeting's room in Janus. One handle joins it without publishing, and so hears of every feed, whichever server
 * holds it.
 */
export class Stage {
  /** By seat. */
  readonly feeds = new Map<string, Feed>();
  private lookout?: JanusHandle;

  constructor(
    private readonly session: JanusSession,
    private readonly keys: RoomKeys,
    private readonly owner: { onFeeds(): void; onLost(): void },
  ) {}

  /** The start of a request to join. */
  get entry(): object {
    return { room: this.keys.room, pin: this.keys.pin };
  }

  async open(): Promise<this> {
    const early: RoomNews[] = [];
    const listener = { onNews: (news: RoomNews): void => void early.push(news), onLost: () => this.owner.onLost() };
    const lookout = (this.lookout = await this.attach(listener));
    await lookout.ask({ request: 'create', ...this.keys, ...roomSettings }, { expected: roomExists });
    const joined = await lookout.ask({ request: 'join', ptype: 'publisher', ...this.entry });
    // News can be read off the socket before the answer that came ahead of it has been taken.
    for (const news of [joined, ...early]) this.hear(news);
    listener.onNews = (news): void => this.hear(news);
    return this;
  }

  attach(owner: HandleOwner): Promise<JanusHandle> {
    return this.session.attach(owner);
  }

  close(): void {
    this.lookout?.detach();
  }

  private hear({ videoroom, publishers = [], unpublished, leaving }: RoomNews): void {
    if (videoroom === 'destroyed') return this.owner.onLost();
    for (const { id, display, streams } of publishers)
      this.feeds.set(display, { id, mids: streams.map(({ mid }) => mid) });
    for (const [seatId, { id }] of this.feeds) if (id === unpublished || id === leaving) this.feeds.delete(seatId);
    this.owner.onFeeds();
  }
}
