import { attention, type Listener, type Notice, noteOf, type PushNote } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
import type { PresenceFeature } from '../presence';
import type { Badges } from './badges';
import { retryTime } from './retries';
import { findTargets, putShownAlerts } from './store';
import type { TargetRow } from './tables';
import type { Targets } from './targets';

export interface NoticeKind<Subject> {
  /** `at` sends it later. Sending a `key` again replaces the one that waits. */
  send(tx: Transaction, userId: string, subject: Subject, options?: { at?: string; key?: string }): Promise<void>;
}

interface NoticeSource<Subject> {
  /** Words the notice from how things stand at each try, or gives nothing if it is no longer due. */
  compose(userId: string, subject: Subject): Promise<Notice | undefined>;
  /** Its feature takes it off the person's phones again, with `Clearing.withdraw`. */
  withdrawn?: boolean;
  /** Runs once the gateways have answered. */
  afterPush?(userId: string, subject: Subject): Promise<void>;
}

interface NoticeJob<Subject> {
  userId: string;
  subject: Subject;
  /** For a retry, the device that is still owed it. */
  deviceId?: string;
  attempt: number;
}

/** Alerts for everything but messages: to a person's open apps, and by push to the devices that they are not using. */
export class Notices {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; hours: Hours; presence: PresenceFeature },
    private readonly targets: Targets,
    private readonly badges: Badges,
  ) {}

  /** A subject is stored until it is sent, so it holds ids and no text. */
  define<Subject>(name: string, source: NoticeSource<Subject>): NoticeKind<Subject> {
    const { jobs, database, realtime, clock } = this.platform;
    const kind: JobKind<NoticeJob<Subject>> = jobs.define(`notice-${name}`, async (job: NoticeJob<Subject>) => {
      const { userId, subject, attempt } = job;
      const notice = await source.compose(userId, subject);
      if (!notice) return;
      if (!job.deviceId) realtime.emit(channels.user(userId), 'notice', notice);
      const pushes = await this.pushesFor(job, notice);
      if (source.withdrawn && pushes.some(([{ service }]) => service !== 'web'))
        await database.write((tx) => putShownAlerts(tx, [{ userId, tag: notice.tag, conversationId: '', seq: 0 }]));
      await Promise.all(
        pushes.map(async ([target, note]) => {
          const at = retryTime(clock, note, await this.targets.send(target, note), attempt);
          if (!at) return;
          const again = { ...job, deviceId: target.deviceId, attempt: attempt + 1 };
          await database.write((tx) => kind.schedule(tx, again, { at, key: target.deviceId + notice.id }));
        }),
      );
      if (pushes.length > 0) await source.afterPush?.(userId, subject);
    });
    return { send: (tx, userId, subject, options) => kind.schedule(tx, { userId, subject, attempt: 1 }, options) };
  }

  private async pushesFor({ userId, deviceId }: NoticeJob<unknown>, notice: Notice): Promise<[TargetRow, PushNote][]> {
    const { database } = this.platform;
    const inUse = this.features.presence.board.activeDevices(userId);
    // An app that is in use shows its own alerts.
    const targets = (await findTargets(database, 'userId', [userId])).filter(
      (target) => !inUse.includes(target.deviceId) && (!deviceId || target.deviceId === deviceId),
    );
    if (targets.length === 0) return [];
    const preferences = (await this.features.accounts.people.preferences(database, [userId])).get(userId);
    const duty = await this.features.hours.rota.ofOne(database, userId);
    const note = preferences && (await this.noteFor({ id: userId, preferences, duty }, inUse.length > 0, notice));
    return note ? targets.map((target) => [target, note]) : [];
  }

  private async noteFor(person: Listener, activeElsewhere: boolean, notice: Notice): Promise<PushNote | undefined> {
    const { event, tag, callId, parting } = notice;
    const isSilent = attention(person, { looking: false, activeElsewhere }, event) === 'silent';
    if (isSilent && !parting) return undefined;
    const badge = await this.badges.ofOne(person.id);
    return isSilent ? { type: 'clear', tag, badge, callId, parting } : noteOf(notice, person.preferences, badge);
  }
}
