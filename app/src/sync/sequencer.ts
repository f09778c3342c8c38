/** More than this are not worth holding: the catch-up that the gap has started will bring them. */
const maxWaiting = 1000;

/** Releases one conversation's changes in unbroken `rev` order, holding back those that arrive early. */
export class Sequencer<Change extends { rev: number }> {
  private readonly waiting = new Map<number, Change>();
  private highest = 0;

  /** The cursor is unknown until a first answer from the server says where things stand. */
  constructor(public cursor?: number) {}

  get hasGap(): boolean {
    return this.cursor === undefined || this.highest > this.cursor;
  }

  /** Takes live changes, and returns those that are now next in line. */
  offer(changes: Change[]): Change[] {
    for (const change of changes) {
      this.highest = Math.max(this.highest, change.rev);
      if (change.rev > (this.cursor ?? 0) && this.waiting.size < maxWaiting) this.waiting.set(change.rev, change);
    }
    return this.release();
  }

  /** Records that everything up to `rev` has been fetched, and returns the held changes that follow it. */
  advanceTo(rev: number): Change[] {
    this.cursor = Math.max(this.cursor ?? 0, rev);
    for (const held of this.waiting.keys()) if (held <= this.cursor) this.waiting.delete(held);
    return this.release();
  }

  private release(): Change[] {
    const released: Change[] = [];
    while (this.cursor !== undefined) {
      const next = this.waiting.get(this.cursor + 1);
      if (!next) break;
      this.waiting.delete(++this.cursor);
      released.push(next);
    }
    return released;
  }
}
