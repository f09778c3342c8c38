import { setImmediate as nextTurn } from 'node:timers/promises';
import { isStorageFault } from './faults';

interface Waiter<Item, Outcome> {
  item: Item;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/** Gathers the items that arrive while one commit is under way into the next, so that they share a disk flush. */
export class GroupCommit<Item, Outcome> {
  private readonly waiting: Waiter<Item, Outcome>[] = [];
  private lastSize = 0;
  private endWait?: () => void;
  private draining?: Promise<void>;

  /** `commit` returns an outcome for each item, in order. */
  constructor(
    private readonly commit: (items: Item[]) => Promise<Outcome[]>,
    private readonly maxBatch: number,
  ) {}

  add(item: Item): Promise<Outcome> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ item, resolve, reject });
      if (this.waiting.length >= this.lastSize) this.endWait?.();
      this.draining ??= this.drain();
    });
  }

  private async drain(): Promise<void> {
    do {
      // One turn of the event loop reads every socket that has data, which fills the batch.
      await nextTurn();
      if (this.waiting.length < this.lastSize) await this.waitForRegulars();
      const batch = this.waiting.splice(0, this.maxBatch);
      this.lastSize = batch.length;
      await this.settle(batch);
    } while (this.waiting.length > 0);
    this.draining = undefined;
  }

  /** Those whom the last batch answered are often about to send again, and a flush costs more than this wait. */
  private async waitForRegulars(): Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.endWait = resolve;
      timer = setTimeout(resolve, 1);
    });
    clearTimeout(timer);
  }

  private async settle(batch: Waiter<Item, Outcome>[]): Promise<void> {
    try {
      const outcomes = await this.commit(batch.map(({ item }) => item));
      outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
    } catch (error) {
      if (batch.length === 1 || isStorageFault(error)) for (const waiter of batch) waiter.reject(error);
      // One bad item must not fail its neighbours.
      else for (const waiter of batch) await this.settle([waiter]);
    }
  }
}
