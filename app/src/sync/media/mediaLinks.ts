import type { LinkSignal, MediaPlan } from '@bpc/protocol';
import { type LinkOwner, type LinkState, PeerLink } from './peerLink';

const maxEarlySignals = 200;

/** Holds exactly the connections that the server's plan lists. */
export class MediaLinks {
  private readonly links = new Map<string, PeerLink>();
  /** A peer can hear of a link, and offer it, before this end does. */
  private early: LinkSignal[] = [];

  constructor(private readonly owner: LinkOwner) {}

  get all(): PeerLink[] {
    return [...this.links.values()];
  }

  /** The worst state among the links. The recorder's counts only when it is the only one. */
  get state(): LinkState {
    const { all } = this;
    const people = all.filter(({ userId }) => userId);
    const states = (people.length > 0 ? people : all).map(({ state }) => state);
    return (['stalled', 'connecting'] as const).find((state) => states.includes(state)) ?? 'connected';
  }

  follow({ links, iceServers }: MediaPlan): void {
    for (const [id, link] of this.links) {
      if (links.some((planned) => planned.id === id)) continue;
      link.close();
      this.links.delete(id);
    }
    for (const planned of links) {
      const link = this.links.get(planned.id);
      if (link) link.follow(planned);
      else this.links.set(planned.id, new PeerLink(planned, iceServers, this.owner));
    }
    for (const signal of this.early.splice(0)) this.receive(signal);
    this.owner.onChange();
  }

  receive(signal: LinkSignal): void {
    const link = this.links.get(signal.linkId);
    if (link) link.receive(signal);
    else this.early = [...this.early, signal].slice(-maxEarlySignals);
  }

  close(): void {
    for (const link of this.links.values()) link.close();
    this.links.clear();
  }
}
