import { type CallRecord, isLiveCall, routes } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import { isRefusedAs } from '@/api/failure';
import type { Link } from '../link';

/** My live calls, on whichever device. Events and answers arrive in any order, so the highest `rev` stands. */
export class LiveCalls {
  readonly store = createStore<CallRecord[]>(() => []);
  private readonly revs = new Map<string, number>();
  private readonly listeners = new Set<(record: CallRecord) => void>();

  constructor(
    private readonly api: ApiClient,
    link: Link,
    inBackground: (work: Promise<unknown>) => void,
  ) {
    link.on('call:incoming', (record) => this.merge(record));
    link.on('call:state', (record) => this.merge(record));
    link.on('ready', () => inBackground(this.refresh()));
  }

  find(id: string): CallRecord | undefined {
    return this.store.getState().find((record) => record.id === id);
  }

  /** Hears of each newer record, the last of a call included. Returns a function that stops listening. */
  listen(listener: (record: CallRecord) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  merge(record: CallRecord): void {
    if (record.rev <= (this.revs.get(record.id) ?? -1)) return;
    this.revs.set(record.id, record.rev);
    const others = this.store.getState().filter(({ id }) => id !== record.id);
    const live = isLiveCall(record) ? [...others, record] : others;
    live.sort((a, b) => a.position.localeCompare(b.position));
    this.store.setState(live, true);
    for (const listener of this.listeners) listener(record);
  }

  private async refresh(): Promise<void> {
    const known = this.store.getState();
    const { live } = await this.api.call(routes.summariseCalls);
    for (const record of live) this.merge(record);
    const over = known.filter(({ id }) => !live.some((record) => record.id === id));
    await Promise.all(over.map((record) => this.learnEnd(record)));
  }

  private async learnEnd(record: CallRecord): Promise<void> {
    const last = await this.api.call(routes.getCall, { params: { id: record.id } }).catch((error: unknown) => {
      if (!isRefusedAs(error, 'not_found')) throw error;
      return { ...record, state: 'failed', reason: 'lost' } as const;
    });
    // A server restored from a backup may know an older record, or none.
    this.merge(isLiveCall(last) ? last : { ...last, rev: Infinity });
  }
}
