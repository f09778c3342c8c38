import type { Presence, RouteAnswer, routes } from '@bpc/protocol';
import { requireFuture, second, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { gathered } from '../../platform/database/gathered';
import { flag } from '../../platform/database/schema';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Connection } from '../../platform/realtime/connection';
import { Turns } from '../../platform/turns';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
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
  private readonly lookUp = gathered((userIds) => this.find(userIds));
  private readonly expiry: JobKind<string>;
  private cancelFlush?: () => void;
  private stopped = false;
  private inCall?: (userIds: string[]) => Promise<string[]>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly hours: Hours,
  ) {
    this.use = new DeviceUse(platform, (userId) => this.publishSoon(userId));
    this.expiry = platform.jobs.define('status-expiry', (userId: string) => this.announce([userId]));
    hours.changed.listen((tx, userIds) => tx.afterCommit(() => this.announce(userIds)));
    accounts.people.removed.listen(async (tx, { userId }) => {
      await putStatus(tx, userId, { busy: 0, text: '', expiresAt: null });
      tx.afterCommit(() => this.announce([userId]));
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

  /** A person's own profile, with the presence that colleagues see. */
  async me(userId: string): Promise<RouteAnswer<typeof routes.getMe>> {
    const [me, [own]] = await Promise.all([this.accounts.people.me(userId), this.read([userId])]);
    return { ...me, user: { ...me.user, presence: own?.presence ?? 'offline' } };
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
    return this.change(userId, async (tx) => {
      await putStatus(tx, userId, { busy: flag(busy) });
      tx.afterCommit(() => this.publish([userId]));
    });
  }

  setStatus(userId: string, text: string, expiresAt: string | null): Promise<void> {
    return this.change(userId, async (tx) => {
      if (expiresAt) {
        requireFuture(this.platform.clock, expiresAt);
        await this.expiry.schedule(tx, userId, { at: expiresAt, key: userId });
      }
      await putStatus(tx, userId, { text, expiresAt });
      tx.afterCommit(() => this.announce([userId]));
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
    return this.turns.take(userId, () => this.platform.database.write(store));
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

  /** For what people do. Even an unchanged presence would show that someone off duty had picked up their phone. */
  async publish(userIds: string[]): Promise<void> {
    this.emit((await this.read(userIds)).filter(({ onDuty }) => onDuty));
  }

  private async announce(userIds: string[]): Promise<void> {
    this.emit(await this.read(userIds));
  }

  private emit(presences: Presence[]): void {
    this.platform.realtime.emitItems('presence', presences, ({ userId }) => watchersOf(userId));
  }

  private async read(userIds: string[]): Promise<Presence[]> {
    if (userIds.length === 0) return [];
    const found = await this.lookUp(userIds);
    return userIds.map((userId) => found.get(userId) as Presence);
  }

  private async find(userIds: string[]): Promise<Map<string, Presence>> {
    const { database, clock } = this.platform;
    const now = timestamp(clock);
    const rows = new Map((await findStatuses(database, userIds)).map((row) => [row.userId, row]));
    const inCall = new Set(await this.inCall?.(userIds));
    const duties = await this.hours.rota.of(database, userIds);
    const covers = await this.hours.rota.covers(database, duties);
    const presences = userIds.map((userId): Presence => {
      const { onDuty = true, changesAt = null } = duties.get(userId) ?? {};
      const { busy, text = '', expiresAt = null } = rows.get(userId) ?? {};
      const whenConnected = inCall.has(userId) ? 'in_call' : busy ? 'busy' : 'available';
      const whenOnDuty = this.use.roster.isConnected(userId) ? whenConnected : 'offline';
      return {
        userId,
        presence: onDuty ? whenOnDuty : 'off_duty',
        onDuty,
        backAt: onDuty ? null : changesAt,
        coverUserId: covers.get(userId) ?? null,
        status: text && !(expiresAt && expiresAt <= now) ? { text, expiresAt } : null,
      };
    });
    return new Map(presences.map((presence) => [presence.userId, presence]));
  }
}
