import { randomUUID } from 'node:crypto';
import { Refusal } from '@bpc/protocol';
import { type Clock, hour, minute, second, timestamp } from './clock';
import type { Database, Transaction } from './database/database';
import type { Log } from './log';

interface JobRow {
  /** The kind and the caller's key, so that scheduling a key again replaces its job. */
  id: string;
  kind: string;
  payload: string;
  runAt: string;
  attempts: number;
  /** Set by the server that is running it, and cleared by scheduling it anew. */
  claim: string | null;
}

declare module './database/schema' {
  interface Tables {
    jobs: JobRow;
  }
}

export interface JobKind<Payload> {
  schedule(tx: Transaction, payload: Payload, options?: { at?: string; key?: string }): Promise<void>;
  cancel(tx: Transaction, key: string): Promise<void>;
}

type Handler<Payload> = (payload: Payload, isLastTry: boolean) => Promise<void>;

const pollMs = second;
/** A job whose server died runs again after this long. */
const leaseMs = minute;
const maxRunning = 32;
const maxAttempts = 12;

/** Durable work, claimed by one server at a time. A crash can repeat a job, so handlers are idempotent. */
export class Jobs {
  private readonly handlers = new Map<string, Handler<never>>();
  private readonly longKinds = new Set<string>();
  private readonly running = new Set<Promise<void>>();
  private claiming: Promise<number> = Promise.resolve(0);
  private cancelPoll?: () => void;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** A `long` job may take more than a minute, so its lease is renewed while it runs. */
  define<Payload>(kind: string, handler: Handler<Payload>, { long = false } = {}): JobKind<Payload> {
    this.handlers.set(kind, handler);
    if (long) this.longKinds.add(kind);
    return {
      schedule: async (tx, payload, { at, key = randomUUID() } = {}) => {
        const job = { payload: JSON.stringify(payload), runAt: at ?? timestamp(this.clock), attempts: 0, claim: null };
        await tx.sql
          .insertInto('jobs')
          .values({ id: `${kind}:${key}`, kind, ...job })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(job))
          .execute();
        if (!at) tx.afterCommit(() => this.wake());
      },
      cancel: async (tx, key) => {
        await tx.sql.deleteFrom('jobs').where('id', '=', `${kind}:${key}`).execute();
      },
    };
  }

  start(): void {
    this.cancelPoll = this.clock.after(pollMs, () => this.start());
    this.wake();
  }

  async stop(): Promise<void> {
    this.cancelPoll?.();
    this.cancelPoll = undefined;
    await this.claiming;
    await Promise.all(this.running);
  }

  /** Resolves once nothing is due and nothing is running. */
  async settle(): Promise<void> {
    while ((await this.claimNext()) > 0 || this.running.size > 0) await Promise.all(this.running);
  }

  async countOverdue(): Promise<number> {
    const due = this.database.sql
      .selectFrom('jobs')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('runAt', '<=', timestamp(this.clock));
    return (await due.executeTakeFirstOrThrow()).count;
  }

  private wake(): void {
    if (this.cancelPoll) void this.claimNext();
  }

  private claimNext(): Promise<number> {
    this.claiming = this.claiming
      .then(() => this.claimDue())
      .catch((err: unknown) => {
        this.log.error({ err }, 'could not claim jobs');
        return 0;
      });
    return this.claiming;
  }

  private async claimDue(): Promise<number> {
    const { sql } = this.database;
    const now = timestamp(this.clock);
    const room = maxRunning - this.running.size;
    const due = await sql
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(room)
      .execute();
    if (due.length === 0) return 0;
    const claimed = await sql
      .updateTable('jobs')
      .set((job) => ({ claim: randomUUID(), runAt: timestamp(this.clock, leaseMs), attempts: job('attempts', '+', 1) }))
      .where(
        'id',
        'in',
        due.map(({ id }) => id),
      )
      .where('runAt', '<=', now)
      .returningAll()
      .execute();
    for (const job of claimed) {
      const run: Promise<void> = this.run(job)
        .catch((err: unknown) => this.log.error({ err, kind: job.kind }, 'could not finish a job'))
        .finally(() => {
          const wasFull = this.running.size === maxRunning;
          this.running.delete(run);
          if (wasFull) this.wake();
        });
      this.running.add(run);
    }
    return claimed.length;
  }

  private async postpone({ id, claim }: JobRow, delayMs: number): Promise<void> {
    const runAt = timestamp(this.clock, delayMs);
    await this.database.sql
      .updateTable('jobs')
      .set({ runAt })
      .where('id', '=', id)
      .where('claim', '=', claim)
      .execute();
  }

  private async holdLease(job: JobRow, work: Promise<void>): Promise<void> {
    const renew = (): void => {
      cancel = this.clock.after(leaseMs / 3, renew);
      this.postpone(job, leaseMs).catch((err: unknown) => this.log.warn({ err }, 'could not renew a lease'));
    };
    let cancel = this.clock.after(leaseMs / 3, renew);
    await work.finally(() => cancel());
  }

  private async run(job: JobRow): Promise<void> {
    const { id, kind, payload, attempts, claim } = job;
    const { sql } = this.database;
    try {
      const handler = this.handlers.get(kind);
      if (!handler) throw new Error('This server has no handler for the job.');
      const work = handler(JSON.parse(payload) as never, attempts >= maxAttempts);
      await (this.longKinds.has(kind) ? this.holdLease(job, work) : work);
    } catch (err) {
      this.log.warn({ err, kind, attempts }, 'job failed');
      // A recording waits for room, however long that takes.
      const awaitsRoom = err instanceof Refusal && err.code === 'no_space';
      if (attempts < maxAttempts || awaitsRoom) return this.postpone(job, Math.min(hour, 2 ** attempts * second));
    }
    await sql.deleteFrom('jobs').where('id', '=', id).where('claim', '=', claim).execute();
  }
}
