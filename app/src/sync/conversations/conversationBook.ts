import {
  type Conversation,
  type ConversationInfo,
  limits,
  type NewMessage,
  routes,
  type Standing,
} from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import { Chore } from '@/utils/chore';
import type { Cache } from '../cache';
import { Sequencer } from '../sequencer';
import { type Entry, present, withChange, withInfo, withSnapshot, withStanding } from './entry';

export interface BookState {
  byId: ReadonlyMap<string, Conversation>;
  /** False until there is a list to show, from the cache or the server. */
  loaded: boolean;
}

const cacheKey = 'conversations';
const maxArrivals = 4 * limits.unreadCount;

/** My conversations with their previews and counts, kept true by live events and by fetching after a gap. */
export class ConversationBook {
  readonly store = createStore<BookState>(() => ({ byId: new Map(), loaded: false }));
  private readonly entries = new Map<string, Entry>();
  private readonly sequencers = new Map<string, Sequencer<NewMessage>>();
  // One fetch at a time, so that the last answer about who is a member is also the newest.
  private readonly fetching = new Chore(() => this.fetchChanges());

  constructor(
    private readonly api: ApiClient,
    private readonly cache: Cache,
    private readonly userId: string,
    /** Takes a fetch that nobody waits for. */
    private readonly inBackground: (work: Promise<unknown>) => void,
  ) {}

  async open(): Promise<void> {
    const saved = await this.cache.store.get<Entry[]>(cacheKey);
    if (!saved) return;
    for (const entry of saved) {
      this.entries.set(entry.info.id, entry);
      this.sequencers.set(entry.info.id, new Sequencer(entry.head.rev));
    }
    this.publish([...this.entries.keys()], true);
  }

  get(id: string): Conversation | undefined {
    return this.store.getState().byId.get(id);
  }

  /** Fetches whatever differs from the server's list. */
  refresh(): Promise<void> {
    return this.fetching.run();
  }

  applyChanges(id: string, messages: NewMessage[]): void {
    const sequencer = this.sequencerOf(id);
    const ready = sequencer.offer(messages);
    this.update(id, (entry) => this.withChanges(entry, ready));
    const crowded = (this.entries.get(id)?.arrivals.length ?? 0) > maxArrivals;
    if (sequencer.hasGap || crowded) this.inBackground(this.refresh());
  }

  applyInfo(info: ConversationInfo): void {
    this.updateOrFetch(info.id, (entry) => withInfo(entry, info));
  }

  /** Takes the answer to a change. It adds nothing, since I may have been removed while it was on its way. */
  applyAnswer(conversation: Conversation): void {
    if (this.entries.has(conversation.id)) this.adopt([], [conversation]);
  }

  applyStanding(standing: Standing): void {
    this.updateOrFetch(standing.conversationId, (entry) => withStanding(entry, standing));
  }

  /** Hides a conversation at once, then asks, since a list that is on its way may still hold it. */
  applyRemoval(id: string): void {
    this.forget(id);
    this.publish([id]);
    this.inBackground(this.refresh());
  }

  /** Notes a read mark that the server has yet to confirm, or forgets it. */
  setMark(id: string, place: string, seq: number | undefined): void {
    this.update(id, (entry) => {
      const others = Object.entries(entry.marks).filter(([key]) => key !== place);
      return { ...entry, marks: Object.fromEntries(seq === undefined ? others : [...others, [place, seq]]) };
    });
  }

  marks(): { conversationId: string; place: string; seq: number }[] {
    return [...this.entries].flatMap(([conversationId, { marks }]) =>
      Object.entries(marks).map(([place, seq]) => ({ conversationId, place, seq })),
    );
  }

  clear(): void {
    const ids = [...this.entries.keys()];
    this.entries.clear();
    this.sequencers.clear();
    this.publish(ids, false);
  }

  private async fetchChanges(): Promise<void> {
    // The counts can be older than the head, and an event that would have corrected them can have been lost.
    const known = [...this.entries].map(([id, { head, info, standing }]) => ({
      id,
      rev: Math.min(head.rev, standing.rev),
      version: info.version,
      stamp: standing.stamp,
    }));
    const { items, goneIds } = await this.api.call(routes.compareConversations, { body: { known } });
    this.adopt(goneIds, items, true);
  }

  private adopt(goneIds: string[], conversations: Conversation[], loaded?: boolean): void {
    for (const id of goneIds) this.forget(id);
    for (const conversation of conversations) {
      const { id, rev } = conversation;
      const entry = withSnapshot(this.entries.get(id), conversation);
      this.entries.set(id, this.withChanges(entry, this.sequencerOf(id).advanceTo(rev)));
    }
    this.publish([...goneIds, ...conversations.map(({ id }) => id)], loaded);
  }

  private withChanges(entry: Entry, messages: NewMessage[]): Entry {
    return messages.reduce((changed, message) => withChange(changed, message, this.userId), entry);
  }

  private sequencerOf(id: string): Sequencer<NewMessage> {
    const sequencer = this.sequencers.get(id) ?? new Sequencer();
    this.sequencers.set(id, sequencer);
    return sequencer;
  }

  private forget(id: string): void {
    this.entries.delete(id);
    this.sequencers.delete(id);
  }

  private updateOrFetch(id: string, change: (entry: Entry) => Entry): void {
    if (this.entries.has(id)) this.update(id, change);
    else this.inBackground(this.refresh());
  }

  private update(id: string, change: (entry: Entry) => Entry): void {
    const entry = this.entries.get(id);
    const changed = entry && change(entry);
    if (!changed || changed === entry) return;
    this.entries.set(id, changed);
    this.publish([id]);
  }

  private publish(ids: string[], loaded = this.store.getState().loaded): void {
    const byId = new Map(this.store.getState().byId);
    for (const id of ids) {
      const entry = this.entries.get(id);
      if (entry) byId.set(id, present(entry));
      else byId.delete(id);
    }
    this.store.setState({ byId, loaded });
    this.cache.put(cacheKey, () => (this.store.getState().loaded ? [...this.entries.values()] : undefined));
  }
}
