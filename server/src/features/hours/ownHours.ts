import {
  type AlwaysThrough,
  type DaysOff,
  type DutyChanges,
  dutyOf,
  type DutyTap,
  limits,
  type MyDuty,
  overrideFor,
  Refusal,
  type WorkingHours,
} from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { requireFuture } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { DutyEdit, Timekeeper } from './timekeeper';
import { toAlwaysThrough, toDutySettings } from './views';

type Owner = Pick<Caller, 'userId' | 'orgId'>;

const storedDaysOff = (daysOff: DaysOff[] = []): string | null => (daysOff.length > 0 ? JSON.stringify(daysOff) : null);

/** What people set about their own duty. */
export class OwnHours {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly timekeeper: Timekeeper,
  ) {}

  /** The time zone is the profile's, so that a person has only one. */
  set(owner: Owner, { timeZone, shifts, daysOff, coverUserId, autoReply }: WorkingHours): Promise<MyDuty> {
    const { people, profiles } = this.accounts;
    return this.platform.database.write(async (tx) => {
      await this.requireCover(tx, owner, coverUserId);
      const isMoved = (await people.zones(tx, [owner.userId]))[0]?.timeZone !== timeZone;
      if (isMoved) await profiles.updateIn(tx, owner.userId, { timeZone });
      return this.editIn(tx, owner.userId, ({ row, usual }) => {
        const schedule = { shifts: JSON.stringify(shifts), daysOff: storedDaysOff(daysOff) };
        const isSame = schedule.shifts === (row.shifts ?? usual?.shifts ?? '[]') && schedule.daysOff === row.daysOff;
        const override = isSame && !isMoved ? row.override : null;
        return { ...schedule, override, coverUserId: coverUserId ?? null, autoReply: autoReply || null };
      });
    });
  }

  followUsual(userId: string): Promise<MyDuty> {
    return this.edit(userId, ({ row }) => (row.shifts === null ? {} : { shifts: null, override: null }));
  }

  update(owner: Owner, { daysOff, coverUserId, autoReply, allowUrgent }: DutyChanges): Promise<MyDuty> {
    return this.platform.database.write(async (tx) => {
      await this.requireCover(tx, owner, coverUserId);
      return this.editIn(tx, owner.userId, ({ row }) => ({
        ...(daysOff && storedDaysOff(daysOff) !== row.daysOff && { daysOff: storedDaysOff(daysOff), override: null }),
        ...(coverUserId !== undefined && { coverUserId }),
        ...(autoReply !== undefined && { autoReply: autoReply || null }),
        ...(allowUrgent !== undefined && { allowUrgent: flag(allowUrgent) }),
      }));
    });
  }

  tap(userId: string, tap: DutyTap): Promise<MyDuty> {
    const { clock } = this.platform;
    return this.edit(userId, (file) => {
      const now = clock.now();
      if (tap.action === 'pause') requireFuture(clock, tap.until);
      const override =
        tap.action === 'pause'
          ? { kind: 'paused', until: tap.until }
          : overrideFor(dutyOf(toDutySettings(file)).schedule, tap.action === 'start' ? 'started' : 'ended', now);
      return { override: override && JSON.stringify(override), tappedAt: now.toISOString() };
    });
  }

  /** The caller has checked that the person may know of `id`. */
  letThrough(userId: string, kind: keyof AlwaysThrough, id: string, on: boolean): Promise<MyDuty> {
    return this.edit(userId, ({ row }) => {
      const before = toAlwaysThrough(row);
      const ids = on ? [...new Set([...before[kind], id])] : before[kind].filter((other) => other !== id);
      if (ids.length > limits.alwaysThrough) {
        throw new Refusal('limit_reached', `At most ${limits.alwaysThrough} ${kind} can always get through.`);
      }
      return { alwaysThrough: JSON.stringify({ ...before, [kind]: ids }) };
    });
  }

  private async requireCover(tx: Transaction, { userId, orgId }: Owner, coverUserId?: string | null): Promise<void> {
    if (coverUserId === userId) throw new Refusal('invalid', 'coverUserId: You cannot cover for yourself.');
    if (coverUserId) await this.accounts.people.requireColleagues(tx, orgId, [coverUserId]);
  }

  private edit(userId: string, edit: DutyEdit): Promise<MyDuty> {
    return this.platform.database.write((tx) => this.editIn(tx, userId, edit));
  }

  private async editIn(tx: Transaction, userId: string, edit: DutyEdit): Promise<MyDuty> {
    return (await this.timekeeper.change(tx, [userId], edit))[0] as MyDuty;
  }
}
