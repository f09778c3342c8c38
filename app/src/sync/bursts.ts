import type { ServerEvents } from '@bpc/protocol';

type Batch = ServerEvents['message:new'];

/** Messages that follow each other more closely than this are a burst. */
const quietMs = 300;
const gatherMs = 200;

/** Passes a lone message on at once and a burst in a few batches, since each batch redraws the screen. */
export class Bursts {
  private readonly waiting: Batch[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private passedAt = -Infinity;

  constructor(private readonly pass: (messages: Batch) => void) {}

  /** Takes messages of one conversation. */
  add(messages: Batch): void {
    const last = this.waiting.at(-1);
    if (last && last[0]?.conversationId === messages[0]?.conversationId) last.push(...messages);
    else this.waiting.push([...messages]);
    if (this.timer) return;
    if (performance.now() - this.passedAt > quietMs) this.flush();
    else this.timer = setTimeout(() => this.flush(), gatherMs);
  }

  /** Call before acting on anything that the server sent later, to keep its order. */
  flush(): void {
    if (this.waiting.length === 0) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    for (const batch of this.waiting.splice(0)) this.pass(batch);
    this.passedAt = performance.now();
  }
}
