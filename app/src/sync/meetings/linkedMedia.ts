import type { MediaLink, RoomEvents } from '@bpc/protocol';
import { MediaLinks } from '../media/mediaLinks';
import { type Feed, isSending, lanesOf, type MediaOwner, type RoomMedia, type Scene, type Tracks } from './roomMedia';

/** A link's `userId` is here the id of the participant at its other end. */
type Planner = (scene: Scene, session: string) => MediaLink[];

/** Links that each carry all of my tracks. */
class LinkedMedia implements RoomMedia {
  private readonly links: MediaLinks;
  private mine: Tracks = {};

  constructor(
    private readonly owner: MediaOwner,
    private readonly plan: Planner,
    encodings?: Parameters<typeof lanesOf>[1],
  ) {
    this.links = new MediaLinks({
      stream: owner.stream,
      lanes: () => lanesOf(this.mine, encodings),
      signal: (signal, { userId }) => owner.socket.tell('signal', { ...signal, peer: userId ?? 'recorder' }),
      onChange: owner.onChange,
    });
  }

  get feeds(): Map<string, Feed> {
    const feeds = new Map<string, Feed>();
    for (const { userId, state, received } of this.links.all) {
      const [mic, camera, screen] = received;
      if (userId) feeds.set(userId, { state, mic, camera, screen });
    }
    return feeds;
  }

  follow(scene: Scene): void {
    this.mine = scene.mine;
    this.links.follow({ links: this.plan(scene, this.owner.socket.session), iceServers: scene.room.iceServers });
  }

  receive({ peer, ...signal }: RoomEvents['signal']): void {
    // Otherwise one participant could pass for another, or for the recorder.
    if (signal.linkId.includes(peer)) this.links.receive(signal);
  }

  close(): void {
    this.links.close();
  }
}

const toEachOther: Planner = ({ room: { participants, myId } }, session) =>
  participants
    .filter(({ id }) => id !== myId)
    .map((other) => ({
      id: [`${myId}/${session}`, `${other.id}/${other.session}`].sort().join(' '),
      offers: myId < other.id,
      sends: true,
      userId: other.id,
    }));

/** A link opens once there is something to send, and then stays, since a recording takes only so many. */
function toRecorder(): Planner {
  let joinedId: string | null = null;
  return (scene, session) => {
    const { recordingId } = scene.room;
    if (isSending(scene)) joinedId = recordingId;
    if (!recordingId || recordingId !== joinedId) return [];
    return [{ id: `recorder/${recordingId}/${session}`, offers: true, sends: true, userId: null }];
  };
}

/** Peer to peer: one link to each other participant. */
export const openPeerMedia = (owner: MediaOwner): RoomMedia => new LinkedMedia(owner, toEachOther);

/** A link to the server for as long as it records, however the meeting itself is carried. */
export const openRecorderMedia = (owner: MediaOwner): RoomMedia =>
  new LinkedMedia(owner, toRecorder(), {
    camera: { maxBitrate: 300_000, maxFramerate: 15 },
    screen: { maxBitrate: 800_000, maxFramerate: 5 },
  });
