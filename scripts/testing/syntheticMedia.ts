import { randomUUID } from 'node:crypto';
import { type EventAnswer, type FeedName, feedSources, type RoomEvents } from '@bpc/protocol';
import type { Socket } from 'socket.io-client';
import {
  MediaStreamTrack,
  RTCPeerConnection,
  type RTCSessionDescription,
  RtpHeader,
  RtpPacket,
  useOPUS,
  useVP8,
} from 'werift';

const nameOf = ({ seatId, source }: FeedName): string => `${seatId} ${source}`;

/** A participant's two links to Janus, light enough for hundreds: it counts packets, and decrypts none. */
export class SyntheticMedia {
  /** The links that the server has called lost. */
  readonly lost: string[] = [];
  /** What the latest offer from Janus carries. */
  carried: FeedName[] = [];
  private readonly counts = new Map<string, number>();
  private readonly names = new Map<number, string>();
  private readonly connections = new Map<string, RTCPeerConnection>();
  private readonly timers: NodeJS.Timeout[] = [];
  private watchLinkId = randomUUID();

  constructor(
    private readonly socket: Socket,
    /** This machine's, on the link to Janus. */
    private readonly address: string,
  ) {
    socket.on('signal', (signal: RoomEvents['signal']) => void this.receive(signal));
  }

  packetsFrom(feed: FeedName): number {
    return this.counts.get(nameOf(feed)) ?? 0;
  }

  watch(feeds: FeedName[]): Promise<EventAnswer> {
    return this.socket.emitWithAck('watch', { linkId: this.watchLinkId, feeds }) as Promise<EventAnswer>;
  }

  /** Sends fifty packets of filler a second from each source. */
  async publish(): Promise<EventAnswer> {
    const linkId = randomUUID();
    const connection = this.connect(linkId);
    for (const source of feedSources) {
      const track = new MediaStreamTrack({ kind: source === 'mic' ? 'audio' : 'video' });
      connection.addTransceiver(track, { direction: 'sendonly' });
      let sent = 0;
      const next = (): RtpPacket =>
        new RtpPacket(new RtpHeader({ sequenceNumber: ++sent % 2 ** 16, timestamp: sent * 960 }), Buffer.alloc(40));
      this.timers.push(setInterval(() => track.writeRtp(next()), 20));
    }
    return this.describe(linkId, connection, await connection.createOffer());
  }

  async close(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer);
    await Promise.all([...this.connections.values()].map((connection) => connection.close()));
  }

  private connect(linkId: string): RTCPeerConnection {
    const connection = new RTCPeerConnection({
      iceServers: [],
      iceUseIpv4: false,
      iceUseIpv6: false,
      iceAdditionalHostAddresses: [this.address],
      iceInterfaceAddresses: { udp4: this.address },
      bundlePolicy: 'max-bundle',
      codecs: { audio: [useOPUS()], video: [useVP8()] },
    });
    this.connections.set(linkId, connection);
    return connection;
  }

  private async describe(
    linkId: string,
    connection: RTCPeerConnection,
    made: RTCSessionDescription,
  ): Promise<EventAnswer> {
    // Even with no ICE servers, werift would ask a public one.
    for (const { connection: ice } of connection.iceTransports) ice.stunServer = undefined;
    await connection.setLocalDescription(made);
    const description = { type: made.type, sdp: connection.localDescription?.sdp };
    return this.socket.emitWithAck('signal', { peer: 'janus', linkId, description }) as Promise<EventAnswer>;
  }

  private async receive({ linkId, description, tracks = [], lost }: RoomEvents['signal']): Promise<void> {
    if (lost) this.lost.push(linkId);
    if (lost && linkId === this.watchLinkId) this.watchLinkId = randomUUID();
    if (!description) return;
    const connection = this.connections.get(linkId) ?? this.connectToCount(linkId);
    // werift takes no second offer while it is connecting.
    if (connection.connectionState === 'connecting') await connection.connectionStateChange.asPromise();
    await connection.setRemoteDescription(description);
    if (description.type === 'answer') return;
    const sections = description.sdp.split(/^m=/m).slice(1);
    for (const track of tracks) this.names.set(Number(/a=ssrc:(\d+)/.exec(sections[track.index]!)?.[1]), nameOf(track));
    await this.describe(linkId, connection, await connection.createAnswer());
    this.carried = tracks.map(({ seatId, source }) => ({ seatId, source }));
  }

  private connectToCount(linkId: string): RTCPeerConnection {
    const connection = this.connect(linkId);
    connection.connectionStateChange.subscribe((state) => {
      const packets = connection.iceTransports[0]?.connection.onData;
      if (state !== 'connected' || !packets) return;
      packets.allUnsubscribe();
      packets.subscribe((packet) => {
        // The stream's number stands in the clear, in the header of each RTP packet.
        const name = packet.length > 12 && this.names.get(packet.readUInt32BE(8));
        if (name) this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
      });
    });
    return connection;
  }
}
