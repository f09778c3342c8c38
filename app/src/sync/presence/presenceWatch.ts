import { limits, type Presence } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { Link } from '../link';

/** Long enough for a screen, or a scroll, to become one request. */
const batchMs = 100;
const longestLookUpMs = 2000;

/** The presence of the people on screen. Someone who is not in the store is unknown, as everyone is while offline. */
export class PresenceWatch {
  readonly store = createStore<ReadonlyMap<string, Presence>>(() => new Map());
  /** How many places show each person, the most recently shown last. */
  private readonly showings = new Map<string, number>();
  private subscribed = new Set<string>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly link: Link,
    private readonly myId: string,
  ) {
    link.on('ready', () => this.subscribe());
    link.on('presence', (changes) => this.keep(changes));
    link.store.subscribe(({ status }) => {
      if (status === 'online') return;
      this.subscribed = new Set();
      this.keep([]);
    });
  }

  /** Follows a person until the returned function is called. */
  watch(userId: string): () => void {
    const count = this.showings.get(userId) ?? 0;
    this.showings.delete(userId);
    this.count(userId, count + 1);
    return () => this.count(userId, (this.showings.get(userId) ?? 1) - 1);
  }

  /** A person's presence, whether or not they are on screen. Undefined if the server is slow to say. */
  lookUp(userId: string): Promise<Presence | undefined> {
    return new Promise((resolve) => {
      const settle = (): void => {
        resolve(this.store.getState().get(userId));
        clearTimeout(timer);
        for (const stop of stops) stop();
      };
      const stops = [this.watch(userId), this.store.subscribe((known) => known.has(userId) && settle())];
      const timer = setTimeout(settle, longestLookUpMs);
      this.subscribe();
    });
  }

  private count(userId: string, count: number): void {
    if (count > 0) this.showings.set(userId, count);
    else this.showings.delete(userId);
    if (this.link.online) this.timer ??= setTimeout(() => this.subscribe(), batchMs);
  }

  private subscribe(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.link.online) return;
    const others = [...this.showings.keys()].filter((id) => id !== this.myId);
    const userIds = [this.myId, ...others.slice(1 - limits.watchedPeople)];
    if (userIds.length === this.subscribed.size && userIds.every((id) => this.subscribed.has(id))) return;
    this.subscribed = new Set(userIds);
    this.keep([]);
    this.link.tell('presence:watch', { userIds });
  }

  /** Only what the server will keep up to date stays. */
  private keep(changes: Presence[]): void {
    const current = [...this.store.getState().values(), ...changes].filter(({ userId }) => this.subscribed.has(userId));
    this.store.setState(new Map(current.map((presence) => [presence.userId, presence])), true);
  }
}
