import { type HistoryPage, type Message, showsInRoom } from '@bpc/protocol';
import { Sequencer } from '../sequencer';
import { covers, joinSpans, type Span } from './spans';

/** A thread's id, or null for the conversation's own timeline. */
export type TimelineId = string | null;

export interface Stretch {
  span: Span;
  messages: Message[];
}

/** A part worth keeping: `size` messages of a timeline around a `seq`, or at its newest end. */
export interface Keep {
  timeline: TimelineId;
  around: number | null;
  size: number;
}

export interface SavedHistory {
  conversationId: string;
  cursor: number | undefined;
  spans: [TimelineId, Span[]][];
  messages: Message[];
}

/**
 * The messages held for one conversation. Every change up to the cursor is in them, and each span has every
 * message of its timeline. Live changes outside the spans are held too, since a page on its way may be older.
 */
export class History {
  readonly sequencer: Sequencer<Message>;
  private messages = new Map<string, Message>();
  private spans = new Map<TimelineId, Span[]>();

  constructor(
    readonly conversationId: string,
    saved?: SavedHistory,
  ) {
    this.sequencer = new Sequencer(saved?.cursor);
    if (saved) this.replaceWith(saved);
  }

  get size(): number {
    return this.messages.size;
  }

  /** Least recently loaded first. */
  get timelines(): TimelineId[] {
    return [...this.spans.keys()];
  }

  get(id: string): Message | undefined {
    return this.messages.get(id);
  }

  all(): Message[] {
    return [...this.messages.values()];
  }

  /** The one way in, for live events, catch-up and pages alike: the higher `rev` wins. */
  merge(messages: Message[]): void {
    for (const message of messages) {
      if (message.rev > (this.messages.get(message.id)?.rev ?? 0)) this.messages.set(message.id, message);
    }
  }

  addPage(timeline: TimelineId, { items, span, rev }: HistoryPage): void {
    this.merge(items);
    const spans = joinSpans([...(this.spans.get(timeline) ?? []), ...(span ? [span] : [])]);
    this.spans.delete(timeline);
    this.spans.set(timeline, spans);
    // Only a first page sets the cursor: it says nothing of changes to messages that were held before it.
    if (this.sequencer.cursor === undefined) this.merge(this.sequencer.advanceTo(rev));
  }

  /** The unbroken run of a timeline that holds `seq`, oldest first. */
  stretchAt(timeline: TimelineId, seq: number | null): Stretch | undefined {
    const span = this.spans.get(timeline)?.find((candidate) => covers(candidate, seq));
    if (!span) return undefined;
    const messages = this.all()
      .filter(
        (message) => (timeline ? message.threadId === timeline : showsInRoom(message)) && covers(span, message.seq),
      )
      .sort((a, b) => a.seq - b.seq);
    return { span, messages };
  }

  /** A copy of the given parts alone, with the first message of each thread among them. */
  extract(keeps: Keep[]): SavedHistory {
    const messages = new Set<Message>();
    const spans = new Map<TimelineId, Span[]>();
    for (const { timeline, around, size } of keeps) {
      const stretch = this.stretchAt(timeline, around);
      if (!stretch) continue;
      const kept = narrow(stretch, around, size);
      const root = timeline ? this.messages.get(timeline) : undefined;
      for (const message of root ? [root, ...kept.messages] : kept.messages) messages.add(message);
      spans.set(timeline, joinSpans([...(spans.get(timeline) ?? []), kept.span]));
    }
    const { conversationId, sequencer } = this;
    return { conversationId, cursor: sequencer.cursor, spans: [...spans], messages: [...messages] };
  }

  replaceWith({ messages, spans }: SavedHistory): void {
    this.messages = new Map(messages.map((message) => [message.id, message]));
    this.spans = new Map(spans);
  }
}

function narrow({ span, messages }: Stretch, around: number | null, size: number): Stretch {
  const older = around === null ? messages.length : messages.filter(({ seq }) => seq < around).length;
  const start = Math.max(0, Math.min(older - size / 2, messages.length - size));
  const [before, after] = [messages[start - 1], messages[start + size]];
  return {
    span: { fromSeq: before ? before.seq + 1 : span.fromSeq, toSeq: after ? after.seq - 1 : span.toSeq },
    messages: messages.slice(start, start + size),
  };
}
