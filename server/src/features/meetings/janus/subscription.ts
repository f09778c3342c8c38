import { type FeedName, feedSources, type RoomEvents } from '@bpc/protocol';
import type { JanusHandle, RoomNews } from './session';
import type { Stage } from './stage';

/** The feed has just ended. The stage hears of that too, and asks for another look. */
const noSuchFeed = 428;

/** Janus makes no offers of its own accord, and groups each person's tracks, which keeps lips and voice in step. */
const joining = { autoupdate: false, use_msid: true };

const keyOf = (feed: number | undefined, mid: string | undefined): string => `${feed} ${mid}`;

/** One participant's subscribing link. Janus offers, and the next change waits for the answer. */
export class Subscription {
  wanted: FeedName[] = [];
  private handle?: JanusHandle;
  private streams: NonNullable<RoomNews['streams']> = [];
  private hasJoined = false;
  private awaitsAnswer = false;

  constructor(
    readonly linkId: string,
    private readonly stage: Stage,
    private readonly onLost: () => void,
  ) {}

  /** Brings the link to what is both wanted and published, and gives the offer that this needs, if any. */
  async follow(): Promise<RoomEvents['signal'] | undefined> {
    if (this.awaitsAnswer) return undefined;
    const due = new Map(
      this.wanted.flatMap((name) => {
        const feed = this.stage.feeds.get(name.seatId);
        const mid = feed?.mids[feedSources.indexOf(name.source)];
        return feed && mid ? [[keyOf(feed.id, mid), { name, stream: { feed: feed.id, mid } }] as const] : [];
      }),
    );
    const held = new Map(this.streams.map(({ feed_id, feed_mid, mid }) => [keyOf(feed_id, feed_mid), mid]));
    const added = [...due].flatMap(([key, { stream }]) => (held.has(key) ? [] : stream));
    const removed = [...held].flatMap(([key, mid]) => (due.has(key) ? [] : { sub_mid: mid }));
    if (added.length + removed.length === 0) return undefined;

    this.handle ??= await this.stage.attach({ onLost: this.onLost });
    const request = this.hasJoined
      ? { request: 'update', ...(added[0] && { subscribe: added }), ...(removed[0] && { unsubscribe: removed }) }
      : { request: 'join', ptype: 'subscriber', ...this.stage.entry, streams: added, ...joining };
    const { jsep, streams = [] } = await this.handle.ask(request, { expected: noSuchFeed });
    if (!jsep) return undefined;
    this.hasJoined = this.awaitsAnswer = true;
    this.streams = streams.filter(({ feed_id }) => feed_id);
    const tracks = this.streams.flatMap(({ mindex: index, feed_id, feed_mid }) => {
      const name = due.get(keyOf(feed_id, feed_mid))?.name;
      return name ? { ...name, index } : [];
    });
    return { peer: 'janus', linkId: this.linkId, description: { type: 'offer', sdp: jsep.sdp }, tracks };
  }

  async takeAnswer(sdp: string): Promise<void> {
    if (!this.awaitsAnswer) return;
    await this.handle?.ask({ request: 'start' }, { jsep: { type: 'answer', sdp } });
    this.awaitsAnswer = false;
  }

  close(): void {
    this.handle?.detach();
  }
}
