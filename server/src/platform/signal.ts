import type { Transaction } from './database/database';

type Listener<Payload> = (tx: Transaction, payload: Payload) => Promise<void> | void;

/** A typed event between features. Listeners run inside the emitting transaction, and fail with it. */
export class Signal<Payload> {
  private readonly listeners: Listener<Payload>[] = [];

  listen(listener: Listener<Payload>): void {
    this.listeners.push(listener);
  }

  async emit(tx: Transaction, payload: Payload): Promise<void> {
    for (const listener of this.listeners) await listener(tx, payload);
  }
}
