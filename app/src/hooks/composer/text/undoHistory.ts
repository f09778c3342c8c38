import type { Range } from './shownText';

export interface Snapshot {
  body: string;
  selection: Range;
}

const depth = 200;

/** Undo for bodies. An input's own knows only the names, so it could not bring a mention back. */
export class UndoHistory {
  private undo: Snapshot[] = [];
  private redo: Snapshot[] = [];
  private latest?: string;
  private inWord = false;

  /** Letters typed in a row are one step. */
  record(before: Snapshot, body: string, isLetter: boolean): void {
    this.follow(before);
    if (!isLetter || !this.inWord) this.undo = [...this.undo.slice(-depth), before];
    this.redo = [];
    this.inWord = isLetter;
    this.latest = body;
  }

  step(direction: 'undo' | 'redo', current: Snapshot): Snapshot | undefined {
    this.follow(current);
    const target = this[direction].pop();
    if (!target) return undefined;
    this[direction === 'undo' ? 'redo' : 'undo'].push(current);
    this.inWord = false;
    this.latest = target.body;
    return target;
  }

  /** A body that came from elsewhere, as after sending or from another device, starts afresh. */
  private follow({ body }: Snapshot): void {
    if (body === this.latest) return;
    this.undo = [];
    this.redo = [];
    this.inWord = false;
  }
}
