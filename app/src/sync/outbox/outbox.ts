import { newClientId, plainReason, type Problem, Refusal } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import { isPassing } from '@/api/failure';
import { backoffMs } from '@/utils/backoff';
import { Chore } from '@/utils/chore';
import type { Tabs } from '@/utils/tabs';
import type { Link } from '../link';
import type { UnsentRecords } from '../unsentRecords';
import type { Action, OutboxEntry } from './entry';

/** Tries for an error that is neither passing nor a clear refusal. Time offline uses none. */
const maxAttempts = 5;

interface Lane {
  draining: Chore;
  pause?: ReturnType<typeof setTimeout>;
  pauses: number;
  attempts: number;
}

/** What I have done and the server does not have yet. It goes out in order, one at a time in each conversation. */
export class Outbox {
  /** The last refusal of something that has no row to show it on, such as a reaction. */
  readonly refusals = createStore<{ last?: Problem }>(() => ({}));
  private readonly lanes = new Map<string, Lane>();
  private lastOrder = 0;

  constructor(
    readonly records: UnsentRecords<OutboxEntry>,
    private readonly link: Link,
    private readonly tabs: Tabs,
    private readonly deliver: (entry: OutboxEntry) => Promise<void>,
  ) {}

  entries(conversationId?: string): OutboxEntry[] {
    return this.records
      .values()
      .filter((entry) => !conversationId || entry.conversationId === conversationId)
      .sort((a, b) => a.order - b.order);
  }

  /** Resolves once the action is stored on the device, and rejects if it could not be. */
  async add(conversationId: string, action: Action): Promise<void> {
    this.lastOrder = Math.max(Date.now(), this.lastOrder + 1, (this.entries().at(-1)?.order ?? 0) + 1);
    const entry = {
      id: newClientId(),
      conversationId,
      order: this.lastOrder,
      createdAt: new Date().toISOString(),
      action,
    };
    await this.records.write(entry.id, entry);
    if (action.type === 'edit' || action.type === 'delete') await this.dropFailedEdits(action.messageId);
    this.wake(conversationId);
  }

  async retry(id: string): Promise<void> {
    const entry = this.records.get(id);
    if (!entry) return;
    await this.records.write(id, { ...entry, failure: undefined });
    this.wake(entry.conversationId);
  }

  discard(id: string): Promise<void> {
    return this.records.write(id, undefined);
  }

  /** Sends whatever is waiting, in one conversation or in all. */
  wake(conversationId?: string): void {
    for (const id of new Set(this.entries(conversationId).map((entry) => entry.conversationId))) {
      const lane = this.laneOf(id);
      // What fails here is the device's storage. The entry stays, and the next wake tries it again.
      if (!lane.pause) lane.draining.run().catch(() => {});
    }
  }

  endPauses(): void {
    for (const lane of this.lanes.values()) {
      clearTimeout(lane.pause);
      lane.pause = undefined;
    }
  }

  /** Left in place, a refused edit would go on covering the newer text, or outlive the deletion. */
  private async dropFailedEdits(messageId: string): Promise<void> {
    for (const { id, action, failure } of this.entries()) {
      if (failure && action.type === 'edit' && action.messageId === messageId) await this.discard(id);
    }
  }

  private laneOf(conversationId: string): Lane {
    const lane: Lane = this.lanes.get(conversationId) ?? {
      draining: new Chore(() =>
        this.tabs.exclusively(`outbox:${conversationId}`, () => this.drain(conversationId, lane)),
      ),
      pauses: 0,
      attempts: 0,
    };
    this.lanes.set(conversationId, lane);
    return lane;
  }

  private async drain(conversationId: string, lane: Lane): Promise<void> {
    while (this.link.online && !lane.pause) {
      const next = this.entries(conversationId).find(({ failure }) => !failure);
      if (!next) return;
      const entry = await this.records.reread(next.id);
      if (!entry || entry.failure) continue;
      try {
        await this.deliver(entry);
        await this.discard(entry.id);
      } catch (error) {
        const problem = this.judge(error, lane);
        if (!problem) return this.pause(conversationId, lane, error);
        await this.fail(entry, problem);
      }
      lane.pauses = lane.attempts = 0;
    }
  }

  /** The problem that ends an entry's tries, if this one does. */
  private judge(error: unknown, lane: Lane): Problem | undefined {
    if (isPassing(error)) return undefined;
    if (error instanceof Refusal && error.code !== 'internal')
      return { ...error.toProblem(), message: plainReason(error) };
    return ++lane.attempts < maxAttempts ? undefined : { code: 'internal', message: (error as Error).message };
  }

  private pause(conversationId: string, lane: Lane, error: unknown): void {
    if (!this.link.online) return;
    const asked = error instanceof Refusal ? error.retryAfterMs : undefined;
    lane.pause = setTimeout(
      () => {
        lane.pause = undefined;
        this.wake(conversationId);
      },
      asked ?? backoffMs(lane.pauses++),
    );
  }

  private async fail(entry: OutboxEntry, failure: Problem): Promise<void> {
    const holdsText = entry.action.type === 'send' || entry.action.type === 'edit';
    if (holdsText) return this.records.get(entry.id) && this.records.write(entry.id, { ...entry, failure });
    await this.discard(entry.id);
    this.refusals.setState({ last: failure });
  }
}
