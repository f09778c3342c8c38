import { createStore } from 'zustand/vanilla';
import { type Place, placeKey } from '../drafts';
import type { Link } from '../link';

const repeatMs = 3000;
/** Outlasts the gap between two signals, so that steady typing does not blink. */
const shownMs = 2 * repeatMs;

interface Typist {
  place: string;
  userId: string;
  timer: ReturnType<typeof setTimeout>;
}

/** Who else is typing where, in the order that they began, and the signal that I am. */
export class Typists {
  readonly store = createStore<readonly Typist[]>(() => []);
  private lastSignal?: { place: string; at: number };

  constructor(
    private readonly link: Link,
    myId: string,
  ) {
    link.on('typing', ({ userId, ...place }) => userId !== myId && this.begin(placeKey(place), userId));
    link.on('message:new', (messages) => {
      for (const { conversationId, threadId, senderId } of messages) {
        // My message ends the line for the others, so my next keystroke has to start it again.
        if (senderId === myId) this.lastSignal = undefined;
        else this.end(this.find(placeKey({ conversationId, threadId }), senderId));
      }
    });
    link.store.subscribe(({ status }) => {
      if (status !== 'online') for (const typist of this.store.getState()) this.end(typist);
    });
  }

  /** Call on every keystroke. */
  signal({ conversationId, threadId }: Place): void {
    const place = placeKey({ conversationId, threadId });
    const at = Date.now();
    if (this.lastSignal?.place === place && Math.abs(at - this.lastSignal.at) < repeatMs) return;
    this.lastSignal = { place, at };
    this.link.tell('typing', { conversationId, threadId });
  }

  private find(place: string, userId: string): Typist | undefined {
    return this.store.getState().find((typist) => typist.place === place && typist.userId === userId);
  }

  private begin(place: string, userId: string): void {
    const timer = setTimeout(() => this.end(this.find(place, userId)), shownMs);
    const known = this.find(place, userId);
    if (!known) return this.store.setState((typists) => [...typists, { place, userId, timer }], true);
    clearTimeout(known.timer);
    known.timer = timer;
  }

  private end(typist: Typist | undefined): void {
    if (!typist) return;
    clearTimeout(typist.timer);
    this.store.setState((typists) => typists.filter((other) => other !== typist), true);
  }
}
