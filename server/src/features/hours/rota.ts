import { type AlwaysThrough, type Availability, availabilityAt, dutyOf, type MyDuty } from '@bpc/protocol';
import type { Clock } from '../../platform/clock';
import type { Handle } from '../../platform/database/database';
import { notFound } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import { blankDuty, findDuties, findUsualHours } from './store';
import { type DutyFile, toAlwaysThrough, toDutySettings } from './views';

/** How things stand for a person at this moment. */
export interface DutyNow extends Availability {
  /** When they last came back. A return whose job has yet to run counts from now. */
  onSince: string | null;
  coverUserId: string | null;
  autoReply: string | null;
  allowUrgent: boolean;
  alwaysThrough: AlwaysThrough;
}

export function toMyDuty(file: DutyFile, now: Date): MyDuty {
  const settings = toDutySettings(file);
  return { ...settings, ...availabilityAt(dutyOf(settings), now) };
}

function availabilityOf(file: DutyFile, at: Date): Availability {
  const { schedule, override } = dutyOf(toDutySettings(file));
  const isBeforeTap = at.getTime() < Date.parse(file.row.tappedAt ?? '');
  return availabilityAt({ schedule, override: isBeforeTap ? null : override }, at);
}

/** Who is on duty. It is worked out from the schedules at each asking, so a late job can never make it wrong. */
export class Rota {
  constructor(
    private readonly clock: Clock,
    private readonly accounts: Accounts,
  ) {}

  /** Three queries for any number of people, and one sum for all who share a schedule. */
  async of(db: Handle, userIds: string[]): Promise<Map<string, DutyNow>> {
    const now = this.clock.now();
    const known = new Map<string, Availability>();
    return new Map(
      (await this.files(db, userIds)).map((file) => {
        const { row, timeZone, usual } = file;
        const key = [usual?.orgId, timeZone, row.shifts, row.daysOff, row.override].join('|');
        const availability = known.get(key) ?? availabilityAt(dutyOf(toDutySettings(file)), now);
        known.set(key, availability);
        const { coverUserId, autoReply } = row;
        const passes = { allowUrgent: row.allowUrgent === 1, alwaysThrough: toAlwaysThrough(row) };
        const onSince = availability.onDuty && row.offSince ? now.toISOString() : row.onSince;
        return [row.id, { ...availability, onSince, coverUserId, autoReply, ...passes }];
      }),
    );
  }

  async ofOne(db: Handle, userId: string): Promise<DutyNow> {
    const duty = (await this.of(db, [userId])).get(userId);
    if (!duty) throw notFound('person');
    return duty;
  }

  async offAmong(db: Handle, userIds: string[]): Promise<Set<string>> {
    return new Set([...(await this.of(db, userIds))].flatMap(([userId, { onDuty }]) => (onDuty ? [] : userId)));
  }

  /** For those of these people who are off duty, the cover who is on duty now. A cover's own cover never counts. */
  async covers(db: Handle, duties: Map<string, DutyNow>): Promise<Map<string, string>> {
    const named = [...duties].flatMap(([userId, { onDuty, coverUserId }]) =>
      !onDuty && coverUserId ? { userId, coverUserId } : [],
    );
    const away = await this.offAmong(
      db,
      named.map(({ coverUserId }) => coverUserId),
    );
    return new Map(named.flatMap(({ userId, coverUserId }) => (away.has(coverUserId) ? [] : [[userId, coverUserId]])));
  }

  /** Those of these people who, as things stand, come back on duty at exactly this moment. */
  async returningAt(db: Handle, userIds: string[], moment: string): Promise<string[]> {
    const time = Date.parse(moment);
    return (await this.files(db, userIds)).flatMap((file) => {
      const { onDuty, changesAt } = availabilityAt(dutyOf(toDutySettings(file)), new Date(time - 1));
      return !onDuty && Date.parse(changesAt ?? '') === time ? file.row.id : [];
    });
  }

  async mine(db: Handle, userId: string): Promise<MyDuty> {
    return toMyDuty(await this.file(db, userId), this.clock.now());
  }

  async availability(db: Handle, orgId: string, userId: string, at = this.clock.now()): Promise<Availability> {
    await this.accounts.people.requireKnown(db, orgId, [userId]);
    return availabilityOf(await this.file(db, userId), at);
  }

  async offAt(db: Handle, orgId: string, userIds: string[], at: Date): Promise<string[]> {
    await this.accounts.people.requireKnown(db, orgId, userIds);
    return (await this.files(db, userIds)).flatMap((file) => (availabilityOf(file, at).onDuty ? [] : file.row.id));
  }

  async files(db: Handle, userIds: string[]): Promise<DutyFile[]> {
    if (userIds.length === 0) return [];
    const people = await this.accounts.people.zones(db, userIds);
    const rows = new Map((await findDuties(db, userIds)).map((row) => [row.id, row]));
    const orgIds = [...new Set(people.map(({ orgId }) => orgId))];
    const usual = new Map((await findUsualHours(db, orgIds)).map((row) => [row.orgId, row]));
    return people.map(({ id, orgId, timeZone }) => ({
      row: rows.get(id) ?? blankDuty(id),
      timeZone,
      usual: usual.get(orgId),
    }));
  }

  private async file(db: Handle, userId: string): Promise<DutyFile> {
    const [file] = await this.files(db, [userId]);
    if (!file) throw notFound('person');
    return file;
  }
}
