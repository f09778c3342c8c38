import { Refusal, type RoomEvents, type RoomPayload } from '@bpc/protocol';
import { withoutCandidates } from '../../../platform/sdp';
import { Turns } from '../../../platform/turns';
import type { SeatRow } from '../tables';
import type { JanusHandle } from './session';
import type { Stage } from './stage';
import { Subscription } from './subscription';

export type Emit = (signal: RoomEvents['signal']) => void;

function requireThreeSources(sdp: string): void {
  const kinds = sdp.match(/^m=\w+/gm)?.join(' ');
  if (kinds !== 'm=audio m=video m=video')
    throw new Refusal('invalid', 'Offer a microphone, a camera and a screen, in that order.');
}

/** The two Janus links of one participant's socket. All that touches them takes its turn. */
export class Attendee {
  private readonly turns = new Turns();
  private published?: { linkId: string; handle: JanusHandle };
  private subscription?: Subscription;
  private isFollowDue = false;

  constructor(
    readonly seat: SeatRow,
    private readonly emit: Emit,
    /** Refuses someone who is not in the meeting now. */
    private readonly reachStage: () => Promise<Stage>,
  ) {}

  watch({ linkId, feeds }: RoomPayload<'watch'>): Promise<void> {
    return this.inTurn(async () => {
      const stage = await this.reachStage();
      if (this.subscription?.linkId !== linkId) {
        this.subscription?.close();
        this.subscription = new Subscription(linkId, stage, () => this.drop(linkId));
      }
      this.subscription.wanted = feeds;
      this.follow();
    });
  }

  /** Janus learns this end's address from its packets, so no participant can point it at another. */
  signal({ linkId, description }: RoomPayload<'signal'>): Promise<void> {
    return this.inTurn(async () => {
      const stage = await this.reachStage();
      if (!description) return;
      const sdp = withoutCandidates(description.sdp);
      if (description.type === 'offer') return this.publish(stage, linkId, sdp);
      if (this.subscription?.linkId !== linkId) return;
      await this.subscription.takeAnswer(sdp).catch((error: unknown) => {
        this.drop(linkId);
        throw error;
      });
      this.follow();
    });
  }

  follow(): void {
    if (this.isFollowDue) return;
    this.isFollowDue = true;
    void this.inTurn(async () => {
      this.isFollowDue = false;
      const { subscription } = this;
      const offer = await subscription?.follow().catch(() => this.drop(subscription.linkId));
      if (offer) this.emit(offer);
    });
  }

  /** Ends both links, and has the app open them again. */
  reset(): void {
    void this.inTurn(() => {
      for (const link of [this.published, this.subscription]) if (link) this.drop(link.linkId);
    });
  }

  cutOff(): Promise<void> {
    return this.inTurn(() => {
      this.stopPublishing();
      this.stopWatching();
    });
  }

  /** Each offer comes from a new connection, and replaces the one before. */
  private async publish(stage: Stage, linkId: string, sdp: string): Promise<void> {
    requireThreeSources(sdp);
    this.stopPublishing();
    const handle = await stage.attach({ onLost: () => this.drop(linkId) });
    this.published = { linkId, handle };
    const request = { request: 'joinandconfigure', ptype: 'publisher', display: this.seat.id, ...stage.entry };
    const { jsep } = await handle.ask(request, { jsep: { type: 'offer', sdp } });
    if (jsep) this.emit({ peer: 'janus', linkId, description: { type: 'answer', sdp: jsep.sdp } });
  }

  private drop(linkId: string): void {
    void this.inTurn(() => {
      if (this.published?.linkId === linkId) this.stopPublishing();
      else if (this.subscription?.linkId === linkId) this.stopWatching();
      else return;
      this.emit({ peer: 'janus', linkId, lost: true });
    });
  }

  private stopPublishing(): void {
    this.published?.handle.detach();
    this.published = undefined;
  }

  private stopWatching(): void {
    this.subscription?.close();
    this.subscription = undefined;
  }

  private inTurn(work: () => Promise<void> | void): Promise<void> {
    return this.turns.take('links', async () => work());
  }
}
