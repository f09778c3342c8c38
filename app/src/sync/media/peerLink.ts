import type { IceServer, LinkSignal, MediaLink } from '@bpc/protocol';
import { createConnection, playSound } from '@/device/webrtc';

/** `stalled` is a link that has been without a connection for long enough to say so. */
export type LinkState = 'connecting' | 'connected' | 'stalled';

/** One of a link's fixed transceivers. Its track can come and go without a new offer. */
export interface Lane {
  kind: 'audio' | 'video';
  track?: MediaStreamTrack;
  /** Limits on what is sent, for the end that offers. */
  encoding?: RTCRtpEncodingParameters;
}

export interface LinkOwner {
  /** Groups what this end sends, so that sound and picture stay in step. */
  stream: MediaStream;
  /** The same kinds in the same order each time, and at both ends. */
  lanes(): Lane[];
  signal(signal: LinkSignal, link: MediaLink): void;
  onChange(): void;
}

const stalledAfterMs = 10_000;
const unansweredMs = 3000;
const unconnectedMs = 8000;
/** A connection that has only lapsed often comes back by itself. */
const lapsedMs = 2000;
const longestWaitMs = 20_000;

/** One WebRTC connection. The end that offers keeps offering, with an ICE restart, until it is connected. */
export class PeerLink {
  state: LinkState = 'connecting';
  /** What the other end sends, lane by lane. */
  received: MediaStreamTrack[] = [];
  private connection: RTCPeerConnection;
  private readonly players = new Map<MediaStreamTrack, () => void>();
  private readonly earlyCandidates: RTCIceCandidateInit[] = [];
  private steps = Promise.resolve();
  private offersMade = 0;
  private offerTimer?: ReturnType<typeof setTimeout>;
  private stallTimer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private plan: MediaLink,
    private readonly iceServers: IceServer[],
    private readonly owner: LinkOwner,
  ) {
    this.connection = this.connect();
    this.awaitConnection();
    if (plan.offers) this.offer();
  }

  get userId(): string | null {
    return this.plan.userId;
  }

  /** Also takes up the owner's present tracks. */
  follow(plan: MediaLink): void {
    this.plan = plan;
    this.step(() => this.feed());
  }

  receive({ description, candidate }: LinkSignal): void {
    if (candidate) this.earlyCandidates.push(candidate);
    this.step(async () => {
      if (description) await this.take(description);
      if (!this.connection.remoteDescription) return;
      await Promise.allSettled(this.earlyCandidates.splice(0).map((each) => this.connection.addIceCandidate(each)));
    });
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.offerTimer);
    clearTimeout(this.stallTimer);
    for (const stop of this.players.values()) stop();
    this.connection.close();
  }

  private connect(): RTCPeerConnection {
    const { owner, plan } = this;
    const connection = createConnection(this.iceServers);
    for (const { kind, encoding } of plan.offers ? owner.lanes() : []) {
      connection.addTransceiver(kind, { streams: [owner.stream], ...(encoding && { sendEncodings: [encoding] }) });
    }
    connection.addEventListener('icecandidate', ({ candidate: found }) => {
      // The recorder learns this end's address from its packets.
      if (!found?.candidate || !plan.userId) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      owner.signal({ linkId: plan.id, candidate: { candidate, sdpMid, sdpMLineIndex } }, plan);
    });
    connection.addEventListener('track', ({ track }) => {
      // A lane that was idle for a while announces its track again.
      if (track.kind === 'audio' && !this.players.has(track)) this.players.set(track, playSound(track));
    });
    connection.addEventListener('connectionstatechange', () => connection === this.connection && this.check());
    return connection;
  }

  private check(): void {
    if (this.closed) return;
    const { connectionState, signalingState } = this.connection;
    if (connectionState === 'connected') {
      if (signalingState === 'stable') clearTimeout(this.offerTimer);
      clearTimeout(this.stallTimer);
      this.offersMade = 1;
      this.enter('connected');
    } else if (this.state === 'connected') {
      this.awaitConnection();
      this.offerAfter(connectionState === 'failed' ? 0 : lapsedMs);
    }
  }

  private awaitConnection(): void {
    this.stallTimer = setTimeout(() => this.enter('stalled'), stalledAfterMs);
    this.enter('connecting');
  }

  private enter(state: LinkState): void {
    if (state === this.state) return;
    this.state = state;
    this.owner.onChange();
  }

  private offerAfter(waitMs: number): void {
    clearTimeout(this.offerTimer);
    if (this.plan.offers && !this.closed) this.offerTimer = setTimeout(() => this.offer(), waitMs);
  }

  private offer(): void {
    const isRepeat = this.offersMade++ > 0;
    this.offerAfter(Math.min(longestWaitMs, unansweredMs * this.offersMade));
    this.step(async () => {
      // The recorder answers each offer from a new peer, which an old connection could not talk to.
      if (isRepeat && !this.plan.userId) {
        this.connection.close();
        this.connection = this.connect();
      }
      await this.feed();
      await this.describe('offer', await this.connection.createOffer({ iceRestart: isRepeat }));
    });
  }

  private async take(description: NonNullable<LinkSignal['description']>): Promise<void> {
    const { connection } = this;
    if (description.type === 'offer') {
      await connection.setRemoteDescription(description);
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = 'sendrecv';
        // Phones lack it.
        if ('setStreams' in transceiver.sender) transceiver.sender.setStreams(this.owner.stream);
      }
      await this.feed();
      await this.describe('answer', await connection.createAnswer());
    } else if (connection.signalingState === 'have-local-offer') {
      await connection.setRemoteDescription(description);
      this.offerAfter(unconnectedMs);
      this.check();
    }
    this.received = connection.getTransceivers().map(({ receiver }) => receiver.track);
    this.owner.onChange();
  }

  private async describe(type: 'offer' | 'answer', made: RTCSessionDescriptionInit): Promise<void> {
    await this.connection.setLocalDescription(made);
    this.owner.signal({ linkId: this.plan.id, description: { type, sdp: made.sdp ?? '' } }, this.plan);
  }

  /** A link that must not send has no track at all, so nothing leaves the device. */
  private async feed(): Promise<void> {
    const lanes = this.plan.sends ? this.owner.lanes() : [];
    for (const [index, { sender }] of this.connection.getTransceivers().entries()) {
      const track = lanes[index]?.track ?? null;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  /** One at a time. A step that fails leaves the link unconnected, which the next offer mends. */
  private step(work: () => Promise<void>): void {
    this.steps = this.steps.then(() => (this.closed ? undefined : work())).catch(() => {});
  }
}
