import { type Message, showsInRoom } from '@bpc/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Place } from './drafts';
import type { SyncEngine } from './engine';
import type { Stretch, TimelineId } from './history/history';
import type { HistoryKeeper, Viewer } from './history/historyKeeper';
import type { Span } from './history/spans';
import { type OutboxEntry, type ShownMessage, showUnsent, withUnsentChange } from './outbox/entry';

export interface TimelineState {
  /** Oldest first, with unsent messages last. A message that has not changed keeps its identity. */
  messages: ShownMessage[];
  /** For a thread, the message that started it. */
  root?: ShownMessage;
  /** False while no history is held for the part in view. */
  loaded: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
  /** Why the last page could not be fetched. */
  error?: Error;
}

type Position = Parameters<HistoryKeeper['loadPage']>[1];

/** What one screen shows of a conversation or a thread: an unbroken stretch, with the outbox laid over it. */
export class Timeline implements Viewer {
  readonly store: StoreApi<TimelineState>;
  readonly timeline: TimelineId;
  private keeper: HistoryKeeper;
  private loading?: Promise<void>;
  /** What I sent before any history had come, which would otherwise leave the screen once it is delivered. */
  private readonly sentEarly = new Map<string, Message>();

  /** `focus` is the `seq` to start at, or null for the newest end. */
  constructor(
    private readonly engine: SyncEngine,
    private readonly place: Place,
    public focus: number | null = null,
  ) {
    this.timeline = place.threadId ?? null;
    this.keeper = engine.histories.keep(place.conversationId);
    this.store = createStore(() => this.compose());
  }

  /** Starts following changes, and returns a function that stops. */
  open(): () => void {
    const { histories, outbox, link, conversations } = this.engine;
    const { conversationId } = this.place;
    this.keeper = histories.keep(conversationId);
    this.keeper.viewers.add(this);
    const stops = [
      outbox.records.store.subscribe(() => this.historyChanged()),
      link.on('message:new', (messages) => this.keepEarly(messages)),
      link.on('message:updated', (messages) => this.keepEarly(messages.filter(({ id }) => this.sentEarly.has(id)))),
      link.on('ready', () => void this.reload()),
      conversations.store.subscribe(({ byId }, before) => {
        if (byId.has(conversationId) && !before.byId.has(conversationId)) void this.reload();
      }),
    ];
    this.historyChanged();
    return () => {
      this.keeper.viewers.delete(this);
      for (const stop of stops) stop();
    };
  }

  historyChanged(): void {
    this.store.setState(this.compose());
    const { loaded, error } = this.store.getState();
    if (!loaded && !error && !this.loading) void this.reload();
  }

  /** Says where the person has scrolled to, which decides what stays in memory. */
  setFocus(seq: number | null): void {
    const span = this.stretch()?.span;
    // The end of an older stretch is not the newest end.
    this.focus = seq ?? span?.toSeq ?? null;
  }

  /** Shows the stretch around a `seq`, or the newest. It resolves to false if that could not be loaded. */
  async goTo(seq: number | null): Promise<boolean> {
    await this.loading;
    if (!this.keeper.history.stretchAt(this.timeline, seq)) await this.load(seq === null ? {} : { around: seq });
    const held = this.keeper.history.stretchAt(this.timeline, seq) !== undefined;
    if (held) this.focus = seq;
    this.historyChanged();
    return held;
  }

  loadOlder(): Promise<void> {
    return this.extend('fromSeq', (before) => (before > 0 ? { before } : undefined));
  }

  loadNewer(): Promise<void> {
    return this.extend('toSeq', (beyond) => ({ beyond }));
  }

  /** Fetches the part in view if it is not held, as after an error. */
  async reload(): Promise<void> {
    await this.loading;
    if (this.stretch()) this.store.setState({ error: undefined });
    else await this.load(this.focus === null ? {} : { around: this.focus });
  }

  /** Loads the page past one end of the stretch, unless the load that is under way turns out to be that one. */
  private async extend(end: keyof Span, positionAt: (seq: number) => Position | undefined): Promise<void> {
    const seq = this.stretch()?.span[end];
    await this.loading;
    const position = typeof seq === 'number' && seq === this.stretch()?.span[end] && positionAt(seq);
    if (position) await this.load(position);
  }

  private load(position: Position): Promise<void> {
    this.loading ??= this.keeper
      .loadPage(this.timeline, position)
      .then(
        () => undefined,
        (error: unknown) => error as Error,
      )
      .then((error) => {
        this.loading = undefined;
        // Offline, the newest messages in the cache are better than none.
        if (error && !this.stretch() && this.keeper.history.stretchAt(this.timeline, null)) this.focus = null;
        this.store.setState({ error });
        if (this.keeper.viewers.has(this)) this.historyChanged();
      });
    return this.loading;
  }

  private keepEarly(messages: Message[]): void {
    if (this.store.getState().loaded) return;
    const mine = messages.filter((message) => message.senderId === this.engine.userId && this.holds(message));
    for (const message of mine) this.sentEarly.set(message.id, message);
    if (mine.length > 0) this.historyChanged();
  }

  private holds(message: ShownMessage): boolean {
    if (message.conversationId !== this.place.conversationId) return false;
    return this.timeline ? message.threadId === this.timeline : showsInRoom(message);
  }

  private stretch(): Stretch | undefined {
    return this.keeper.history.stretchAt(this.timeline, this.focus);
  }

  private compose(): TimelineState {
    const { userId, outbox } = this.engine;
    const stretch = this.stretch();
    const entries = outbox.entries(this.place.conversationId);
    const overlay = (message: ShownMessage): ShownMessage =>
      entries.reduce((shown, entry) => withUnsentChange(shown, entry, userId), message);
    if (stretch) this.sentEarly.clear();
    const held = stretch?.messages ?? [...this.sentEarly.values()];
    const hasNewer = typeof stretch?.span.toSeq === 'number';
    const root = this.timeline ? this.keeper.history.get(this.timeline) : undefined;
    return {
      messages: [...held.map(overlay), ...(hasNewer ? [] : this.unsent(entries, held))],
      root: root && overlay(root),
      loaded: stretch !== undefined,
      hasOlder: Boolean(stretch?.span.fromSeq),
      hasNewer,
    };
  }

  private unsent(entries: OutboxEntry[], held: ShownMessage[]): ShownMessage[] {
    const { userId } = this.engine;
    if (entries.length === 0) return [];
    const stored = new Set(held.filter(({ senderId }) => senderId === userId).map(({ clientId }) => clientId));
    return entries
      .flatMap((entry) => (stored.has(entry.id) ? [] : (showUnsent(entry, userId) ?? [])))
      .filter((message) => this.holds(message));
  }
}
