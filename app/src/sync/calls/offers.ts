import { type CallRecord, limits } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import { useCallStore } from '@/stores/callStore';
import type { LiveCalls } from './liveCalls';

const isOnOffer = ({ direction, state, moving }: CallRecord): boolean =>
  moving || (direction === 'inbound' && state === 'ringing');

/** The calls that this device could take: those that ring, and those that my other device offers. */
export class Offers {
  readonly store = createStore<CallRecord | undefined>(() => undefined);
  /** Each has a time limit of its own, since the server's word may never come. */
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly silenced = new Set<string>();

  constructor(private readonly calls: LiveCalls) {}

  /** Returns a way to stop. */
  start(): () => void {
    const stops = [this.calls.store.subscribe(() => this.review()), useCallStore.subscribe(() => this.review())];
    this.review();
    return () => {
      for (const stop of stops) stop();
      for (const timer of this.timers.values()) clearTimeout(timer);
      this.timers.clear();
    };
  }

  silence(id: string): void {
    if (this.timers.has(id)) this.silenced.add(id);
    this.review();
  }

  private review(): void {
    const offered = this.calls.store.getState().filter(isOnOffer);
    for (const [id, timer] of this.timers) {
      if (offered.some((record) => record.id === id)) continue;
      clearTimeout(timer);
      this.timers.delete(id);
      this.silenced.delete(id);
    }
    for (const { id } of offered.filter((record) => !this.timers.has(record.id))) {
      this.timers.set(
        id,
        setTimeout(() => this.silence(id), limits.ringSeconds * 1000),
      );
    }
    const ownId = useCallStore.getState().call?.id;
    this.store.setState(
      offered.find(({ id }) => id !== ownId && !this.silenced.has(id)),
      true,
    );
  }
}
