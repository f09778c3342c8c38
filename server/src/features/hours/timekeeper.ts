import { type Duty, dutyOf, type MyDuty, type Override, overrideFor } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import { type Rota, toMyDuty } from './rota';
import { findCovered, forgetPerson, lockDuties, saveDuties } from './store';
import type { DutyRow } from './tables';
import { type DutyFile, toDutySettings } from './views';

/** Someone went off duty, or came back. `offSince` is when that spell off began. */
export interface DutyTurn {
  userId: string;
  onDuty: boolean;
  offSince: string;
}

export type DutyEdit = (file: DutyFile) => Partial<DutyRow>;

interface Outcome {
  row: DutyRow;
  duty: MyDuty;
  turn?: DutyTurn;
  /** Whether colleagues can see a difference. Telling them of any other edit would show who is up late. */
  shows: boolean;
}

const peoplePerJob = 100;

/** A tap lasts until the schedule's next change, wherever that now lies. */
function refit({ schedule, override }: Duty, now: Date): Override | null {
  if (!override || (override.until !== null && Date.parse(override.until) <= now.getTime())) return null;
  return override.kind === 'paused' ? override : overrideFor(schedule, override.kind, now);
}

/** A turn that fell due counts from then, so a server that was down all night still reports the night. */
function turnOf({ id: userId, offSince, dueAt }: DutyRow, onDuty: boolean, now: string): DutyTurn | undefined {
  if (offSince) return onDuty ? { userId, onDuty, offSince } : undefined;
  if (dueAt && dueAt <= now) return { userId, onDuty, offSince: dueAt };
  return onDuty ? undefined : { userId, onDuty, offSince: now };
}

function settle(file: DutyFile, changes: Partial<DutyRow>, now: Date): Outcome {
  const before = file.row;
  const row = { ...before, ...changes, rev: before.rev + 1 };
  const override = refit(dutyOf(toDutySettings({ ...file, row })), now);
  row.override = override && JSON.stringify(override);
  const duty = toMyDuty({ ...file, row }, now);
  const turn = turnOf(before, duty.onDuty, now.toISOString());
  if (turn) row.offSince = turn.onDuty ? null : turn.offSince;
  if (turn?.onDuty) row.onSince = now.toISOString();
  // Times are compared as text, in which a year of five digits would come first.
  row.dueAt = duty.changesAt?.startsWith('+') ? null : duty.changesAt;
  const isReplanned = row.dueAt !== before.dueAt || row.coverUserId !== before.coverUserId;
  const shows = turn !== undefined || (!duty.onDuty && isReplanned);
  return { row, duty: { ...duty, onSince: row.onSince }, turn, shows };
}

/** The one way to change a person's duty. It tells their devices, signals a turn, and books a job for the next one. */
export class Timekeeper {
  readonly turned = new Signal<DutyTurn>();
  /** The people about whom colleagues may now be told something else. */
  readonly changed = new Signal<string[]>();
  private readonly job: JobKind<string[]>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly rota: Rota,
  ) {
    this.job = platform.jobs.define('duty-turn', async (userIds: string[]) => {
      await platform.database.write((tx) => this.change(tx, userIds));
    });
    accounts.people.zoned.listen((tx, userIds) => this.reviewSoon(tx, userIds));
    accounts.people.returned.listen((tx, { userId }) => this.reviewSoon(tx, [userId]));
    accounts.people.removed.listen(async (tx, { userId, how }) => {
      await this.change(tx, await findCovered(tx, [userId]), () => ({ coverUserId: null }));
      await this.job.cancel(tx, userId);
      if (how === 'deleted') await forgetPerson(tx, userId);
    });
  }

  /** For people whose schedules have moved under them. Those who have never had one cost nothing. */
  async reviewSoon(tx: Transaction, userIds: string[]): Promise<void> {
    const files = await this.rota.files(tx, userIds);
    const waiting = files.flatMap(({ row, usual }) => (usual || row.rev > 0 ? row.id : []));
    while (waiting.length > 0) await this.job.schedule(tx, waiting.splice(0, peoplePerJob));
  }

  async change(tx: Transaction, userIds: string[], edit?: DutyEdit): Promise<MyDuty[]> {
    const { clock, realtime } = this.platform;
    const gone = await this.accounts.people.goneAmong(tx, userIds);
    const affected = edit ? userIds : userIds.filter((userId) => !gone.has(userId));
    if (affected.length === 0) return [];
    await lockDuties(tx, affected);
    const now = clock.now();
    const outcomes = (await this.rota.files(tx, affected)).map((file) => settle(file, edit?.(file) ?? {}, now));
    await saveDuties(
      tx,
      outcomes.map(({ row }) => row),
    );
    for (const { row, duty, turn } of outcomes.filter(({ row }) => !gone.has(row.id))) {
      const { id, dueAt } = row;
      await (dueAt ? this.job.schedule(tx, [id], { at: dueAt, key: id }) : this.job.cancel(tx, id));
      tx.afterCommit(() => realtime.emit(channels.user(id), 'duty:updated', duty));
      if (turn) await this.turned.emit(tx, turn);
    }
    const turners = outcomes.flatMap(({ turn }) => turn?.userId ?? []);
    const shown = outcomes.flatMap(({ row, shows }) => (shows ? row.id : []));
    await this.changed.emit(tx, [...shown, ...(await findCovered(tx, turners))]);
    return outcomes.map(({ duty }) => duty);
  }
}
