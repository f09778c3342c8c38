import { type HistoryQuery, limits, type Message, routes } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import { Chore } from '@/utils/chore';
import { History, type Keep, type SavedHistory, type TimelineId } from './history';

/** A screen that shows part of a conversation. */
export interface Viewer {
  readonly timeline: TimelineId;
  /** The `seq` in view, or null at the newest end. */
  readonly focus: number | null;
  historyChanged(): void;
}

/** Further behind than this many changes, starting again from the newest page is quicker. */
const maxCatchUp = 1000;
const trimAbove = 1500;
const keptInView = 600;
const keptAtEnd = 100;
const keptThreads = 5;

/** Keeps one conversation's history true and bounded: it fetches pages, fills gaps and drops what is out of view. */
export class HistoryKeeper {
  history: History;
  readonly viewers = new Set<Viewer>();
  private readonly catchingUp = new Chore(() => this.fetchChanges());
  private fetches = 0;

  constructor(
    private readonly conversationId: string,
    private readonly api: ApiClient,
    private readonly onChange: () => void,
    saved?: SavedHistory,
  ) {
    this.history = new History(conversationId, saved);
  }

  /** True when the conversation's head, or a live event, is past what is held. */
  isBehind(headRev = 0): boolean {
    const { cursor, hasGap } = this.history.sequencer;
    return cursor !== undefined && (hasGap || headRev > cursor);
  }

  applyLive(messages: Message[]): void {
    this.history.merge(this.history.sequencer.offer(messages));
    this.changed();
  }

  catchUp(): Promise<void> {
    return this.catchingUp.run();
  }

  async loadPage(timeline: TimelineId, position: Pick<HistoryQuery, 'before' | 'around' | 'beyond'>): Promise<void> {
    await this.fetchInto(async (history) => {
      const query = { ...position, threadId: timeline ?? undefined };
      const page = await this.api.call(routes.listMessages, { params: { id: this.conversationId }, query });
      history.addPage(timeline, page);
      // Fetched after the page, so that it is no older than a cursor that the page has just set.
      if (timeline && !history.get(timeline)) {
        const root = await this.api.call(routes.getMessage, { params: { id: timeline } });
        // A mistyped link can pair a thread with the wrong conversation.
        if (root.conversationId === this.conversationId) history.merge([root]);
      }
    });
    if (this.isBehind()) await this.catchUp();
  }

  /** Merges the message that a request answers with. */
  mergeAnswer(request: () => Promise<Message>): Promise<void> {
    return this.fetchInto(async (history) => {
      const hadCursor = history.sequencer.cursor !== undefined;
      const message = await request();
      if (hadCursor) history.merge([message]);
    });
  }

  reset(): void {
    this.history = new History(this.conversationId);
    this.changed();
  }

  /** The newest part of the timeline and of the last few threads, for starting offline. */
  save(): SavedHistory | undefined {
    return this.history.sequencer.cursor === undefined ? undefined : this.history.extract(this.ends());
  }

  private ends(): Keep[] {
    const threads = this.history.timelines.filter((timeline) => timeline !== null).slice(-keptThreads);
    return [null, ...threads].map((timeline) => ({ timeline, around: null, size: keptAtEnd }));
  }

  private fetchChanges(): Promise<void> {
    return this.fetchInto(async (history) => {
      const changes: Message[] = [];
      const { cursor } = history.sequencer;
      if (cursor === undefined) return;
      for (;;) {
        const query = { after: changes.at(-1)?.rev ?? cursor, limit: limits.maxPageSize };
        const page = await this.api.call(routes.listMessages, { params: { id: this.conversationId }, query });
        changes.push(...page.items);
        // Merged all at once, since `rev` order puts an edited message after its neighbours.
        if (!page.more) return history.merge([...changes, ...history.sequencer.advanceTo(page.rev)]);
        if (page.rev - cursor > maxCatchUp) return this.reset();
      }
    });
  }

  private async fetchInto(fetch: (history: History) => Promise<void>): Promise<void> {
    this.fetches += 1;
    try {
      await fetch(this.history);
    } finally {
      this.fetches -= 1;
      this.changed();
    }
  }

  private changed(): void {
    // Trimming during a fetch could drop a change that is newer than the answer.
    if (this.fetches === 0 && this.history.size > trimAbove) {
      const inView = [...this.viewers].map(({ timeline, focus }) => ({ timeline, around: focus, size: keptInView }));
      this.history.replaceWith(this.history.extract([...this.ends(), ...inView]));
    }
    for (const viewer of this.viewers) viewer.historyChanged();
    this.onChange();
  }
}
