import type { Presence } from '@bpc/protocol';
import { requireFuture, second, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Connection } from '../../platform/realtime/connection';
import { Turns } from '../../platform/turns';
import type { Accounts } from '../accounts';
import { DeviceUse } from './deviceUse';
import { findStatuses, putStatus } from './store';

/** The sockets that are showing a person. Telling everyone of every change would not scale. */
const watchersOf = (userId: string): string => `p:${userId}`;

/** Who is around, combined across their devices. Changes go out once a second, which also hides a brief drop. */
export class PresenceBoard {
  private readonly use: DeviceUse;
  private readonly watched = new WeakMap<Connection, Set<string>>();
  private readonly turns = new Turns();
  private readonly changed = new Set<string>();
  private readonly expiry: JobKind<string>;
  private cancelFlush?: () => void;
  private stopped = false;
  private inCall?: (userIds: string[]) => Promise<string[]>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
  ) {
    this.use = new DeviceUse(platform, (userId) => this.publishSoon(userId));
    this.expiry = platform.jobs.define('status-expiry', (userId: string) => this.publish([userId]));
    accounts.people.removed.listen(async (tx, { userId }) => {
      await putStatus(tx, userId, { busy: 0, text: '', expiresAt: null });
      tx.afterCommit(() => this.publish([userId]));
    });
  }

  track(connection: Connection): void {
    this.use.track(connection);
  }

  /** Takes the way to find who is in a call. Whoever gives it publishes those who start or end one. */
  showCalls(inCall: (userIds: string[]) => Promise<string[]>): void {
    this.inCall = inCall;
  }

  setActive(connection: Connection, active: boolean): void {
    this.use.set(connection, active);
  }

  /** The devices that a person is using now. */
  activeDevices(userId: string): string[] {
    return this.use.roster.activeDevices(userId);
  }

  watch(connection: Connection, userIds: string[]): Promise<void> {
    const { userId, orgId } = connection.caller;
    return this.turns.take(userId, async () => {
      const wanted = new Set(userIds);
      const before = this.watched.get(connection) ?? new Set();
      const added = [...wanted].filter((id) => !before.has(id));
      await this.accounts.people.requireKnown(this.platform.database, orgId, added);
      this.watched.set(connection, wanted);
      connection.leave([...before].filter((id) => !wanted.has(id)).map(watchersOf));
      connection.join(added.map(watchersOf));
      if (added.length > 0) connection.emit('presence', await this.read(added));
    });
  }

  setBusy(userId: string, busy: boolean): Promise<void> {
    return this.change(userId, (tx) => putStatus(tx, userId, { busy: flag(busy) }));
  }

  setStatus(userId: string, text: string, expiresAt: string | null): Promise<void> {
    return this.change(userId, async (tx) => {
      if (expiresAt) {
        requireFuture(this.platform.clock, expiresAt);
        await this.expiry.schedule(tx, userId, { at: expiresAt, key: userId });
      }
      await putStatus(tx, userId, { text, expiresAt });
    });
  }

  start(): void {
    this.use.roster.start();
  }

  stop(): void {
    this.stopped = true;
    this.use.roster.stop();
    this.cancelFlush?.();
  }

  private change(userId: string, store: (tx: Transaction) => Promise<void>): Promise<void> {
    return this.turns.take(userId, () =>
      this.platform.database.write(async (tx) => {
        await store(tx);
        tx.afterCommit(() => this.publish([userId]));
      }),
    );
  }

  private publishSoon(userId: string): void {
    if (this.stopped) return;
    this.changed.add(userId);
    this.cancelFlush ??= this.platform.clock.after(second, () => this.flush());
  }

  private flush(): void {
    const userIds = [...this.changed];
    this.changed.clear();
    this.cancelFlush = undefined;
    this.publish(userIds).catch((err: unknown) => this.platform.log.error({ err }, 'could not publish presence'));
  }

  async publish(userIds: string[]): Promise<void> {
    for (const presence of await this.read(userIds)) {
      this.platform.realtime.emit(watchersOf(presence.userId), 'presence', [presence]);
    }
  }

  private async read(userIds: string[]): Promise<Presence[]> {
    const now = timestamp(this.platform.clock);
    const rows = new Map((await findStatuses(this.platform.database, userIds)).map((row) => [row.userId, row]));
    const inCall = new Set(await this.inCall?.(userIds));
    return userIds.map((userId) => {
      const { busy, text = '', expiresAt = null } = rows.get(userId) ?? {};
      const whenConnected = inCall.has(userId) ? 'in_call' : busy ? 'busy' : 'available';
      return {
        userId,
        presence: this.use.roster.isConnected(userId) ? whenConnected : 'offline',
        status: text && !(expiresAt && expiresAt <= now) ? { text, expiresAt } : null,
      };
    });
  }
}
