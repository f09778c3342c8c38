import { type FeedName, feedSources, type MediaLink, Refusal, type RoomEvents } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { describeFailure } from '@/api/describeFailure';
import { insist } from '../calls/insist';
import { type Lane, PeerLink } from '../media/peerLink';
import { type Feed, isSending, lanesOf, type MediaOwner, type RoomMedia, type Scene } from './roomMedia';

/** The sound of all who are unmuted, a shared screen, and the cameras that are on screen. */
function wantedIn({ room, watchedIds }: Scene): FeedName[] {
  return room.participants.flatMap((person) =>
    feedSources
      .filter((source) => person.id !== room.myId && person[source])
      .filter((source) => source !== 'camera' || watchedIds.includes(person.id))
      .map((source) => ({ seatId: person.id, source })),
  );
}

const encodings = { camera: { maxBitrate: 400_000 }, screen: { maxFramerate: 10 } };

/** Through Janus: one link that carries my tracks, and one that brings everyone else's. A broken link is replaced. */
export class JanusMedia implements RoomMedia {
  private scene?: Scene;
  private outgoing?: { plan: MediaLink; link: PeerLink };
  /** It has no connection until Janus has something to offer. */
  private incoming: { id: string; asked?: string; link?: PeerLink; tracks?: RoomEvents['signal']['tracks'] } = {
    id: randomUUID(),
  };
  private isRefused = false;
  private hasStalled = false;

  constructor(private readonly owner: MediaOwner) {}

  get feeds(): Map<string, Feed> {
    const { link, tracks = [] } = this.incoming;
    const feeds = new Map<string, Feed>(this.scene?.room.participants.map(({ id }) => [id, { state: 'connected' }]));
    for (const { seatId, source } of this.scene ? wantedIn(this.scene) : []) {
      const carried = tracks.find((each) => each.seatId === seatId && each.source === source);
      const track = carried && link?.received[carried.index];
      const state = this.isRefused || this.hasStalled ? 'stalled' : link && track ? link.state : 'connecting';
      feeds.set(seatId, { ...feeds.get(seatId), state, [source]: track });
    }
    return feeds;
  }

  follow(scene: Scene): void {
    this.scene = scene;
    this.publish(scene);
    this.watch(scene);
    this.owner.onChange();
  }

  receive({ peer, tracks, lost, ...signal }: RoomEvents['signal']): void {
    const { scene, incoming, outgoing } = this;
    if (peer !== 'janus' || !scene) return;
    if (signal.linkId === outgoing?.plan.id) {
      if (lost) this.replace('outgoing');
      else outgoing.link.receive(signal);
    } else if (signal.linkId === incoming.id) {
      if (lost) return this.replace('incoming');
      incoming.tracks = tracks;
      incoming.link ??= this.open({ id: incoming.id, offers: false, sends: false, userId: null }, scene);
      incoming.link.receive(signal);
    }
  }

  /** The server ends both links with the socket that they were opened on. */
  resume(): void {
    this.replace('outgoing', 'incoming');
  }

  close(): void {
    this.scene = undefined;
    this.replace('outgoing', 'incoming');
  }

  private open(plan: MediaLink, { room }: Scene): PeerLink {
    const { stream, socket } = this.owner;
    return new PeerLink(plan, room.iceServers, {
      stream,
      lanes: (): Lane[] => lanesOf(this.scene?.mine ?? {}, encodings),
      signal: (signal) => socket.tell('signal', { ...signal, peer: 'janus' }),
      onChange: () => this.check(),
    });
  }

  /** Only the end that offers mends a link by itself. */
  private check(): void {
    const state = this.incoming.link?.state;
    if (state && state !== 'connecting') this.hasStalled = state === 'stalled';
    if (state === 'stalled') this.replace('incoming');
    else this.owner.onChange();
  }

  private replace(...sides: ('outgoing' | 'incoming')[]): void {
    for (const side of sides) this[side]?.link?.close();
    if (sides.includes('outgoing')) this.outgoing = undefined;
    if (sides.includes('incoming')) this.incoming = { id: randomUUID() };
    if (this.scene) this.follow(this.scene);
  }

  private publish(scene: Scene): void {
    if (!isSending(scene)) {
      this.outgoing?.link.close();
      this.outgoing = undefined;
    } else if (this.outgoing) this.outgoing.link.follow(this.outgoing.plan);
    else {
      const plan = { id: randomUUID(), offers: true, sends: true, userId: null };
      this.outgoing = { plan, link: this.open(plan, scene) };
    }
  }

  private watch(scene: Scene): void {
    const { incoming } = this;
    const feeds = wantedIn(scene);
    const asked = JSON.stringify(feeds);
    if (asked === incoming.asked) return;
    incoming.asked = asked;
    const matters = (): boolean => incoming === this.incoming && asked === incoming.asked;
    void insist(async () => {
      try {
        await this.owner.socket.ask('watch', { linkId: incoming.id, feeds });
        if (matters()) this.takeOutcome();
      } catch (error) {
        if (matters() && error instanceof Refusal) this.takeOutcome(error);
        throw error;
      }
    }, matters);
  }

  private takeOutcome(refusal?: Refusal): void {
    if (this.isRefused === !!refusal) return;
    this.isRefused = !!refusal;
    this.owner.say(refusal && describeFailure(refusal));
    if (refusal) this.owner.onChange();
    // My own link need not wait out its pause between offers.
    else this.replace('outgoing');
  }
}
