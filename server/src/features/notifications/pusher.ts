import type { PushNote } from '@bpc/protocol';
import { second, timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Messaging } from '../messaging';
import type { Personal } from '../personal';
import type { Alert, Audience, Cause } from './audience';
import type { Badges } from './badges';
import { gainsMention, mentionsOf } from './mentionEdits';
import { retryTime } from './retries';
import { anyTargets, putShownAlerts } from './store';
import type { Targets } from './targets';
import { wordAlert } from './wording';

interface PushJob {
  causes: Cause[];
  /** Left out, every member's devices. */
  deviceIds?: string[];
  attempt: number;
}

/** Long enough for a message that is on someone's screen to be marked read. */
const graceMs = 2 * second;
const devicesPerJob = 100;

/** Push, as durable jobs: one for a whole commit batch, and then one for each retry. */
export class Pusher {
  private readonly job: JobKind<PushJob>;

  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; messaging: Messaging; personal: Personal },
    private readonly audience: Audience,
    private readonly targets: Targets,
    private readonly badges: Badges,
  ) {
    this.job = platform.jobs.define('push', (job: PushJob) => this.run(job));
    features.messaging.signals.written.listen((tx, { added, revised }) =>
      this.book(tx, graceMs, [
        ...added.filter(({ kind }) => kind !== 'system').map(({ id }) => ({ messageId: id })),
        ...revised.filter(gainsMention).map(({ before }) => ({ messageId: before.id, before: mentionsOf(before) })),
      ]),
    );
    features.personal.saved.reminded.listen((tx, { userId, message }) =>
      this.book(tx, 0, [{ messageId: message.id, reminderOf: userId }]),
    );
  }

  private async book(tx: Transaction, delayMs: number, causes: Cause[]): Promise<void> {
    if (causes.length === 0 || !(await anyTargets(tx))) return;
    await this.job.schedule(tx, { causes, attempt: 1 }, { at: timestamp(this.platform.clock, delayMs) });
  }

  private async run({ causes, deviceIds, attempt }: PushJob): Promise<void> {
    const { database, clock } = this.platform;
    const alerts = await this.audience.alertsFor(database, causes, deviceIds);
    if (alerts.length === 0) return;
    const devices = [...new Set(alerts.map(({ target }) => target.deviceId))];
    if (devices.length > devicesPerJob) {
      return database.write(async (tx) => {
        for (let at = 0; at < devices.length; at += devicesPerJob)
          await this.job.schedule(tx, { causes, deviceIds: devices.slice(at, at + devicesPerJob), attempt });
      });
    }

    const notes = await this.toNotes(database, alerts);
    // Recorded first, so that reading the message while the push is on its way still clears it.
    const shown = alerts
      .filter(({ target, cause }) => target.service !== 'web' && !cause.reminderOf)
      .map(({ target: { userId }, tag, message: { conversationId, seq } }) => ({ userId, tag, conversationId, seq }));
    if (shown.length > 0) await database.write((tx) => putShownAlerts(tx, shown));
    await Promise.all(
      notes.map(async ([{ target, cause }, note]) => {
        const at = retryTime(clock, note, await this.targets.send(target, note), attempt);
        if (!at) return;
        const again = { causes: [cause], deviceIds: [target.deviceId], attempt: attempt + 1 };
        // Keyed, so that an outage leaves one push for each device and conversation, not one for each message.
        await database.write((tx) => this.job.schedule(tx, again, { at, key: target.deviceId + note.tag }));
      }),
    );
  }

  private async toNotes(db: Handle, alerts: Alert[]): Promise<[Alert, PushNote][]> {
    const { accounts, messaging } = this.features;
    const messages = alerts.map(({ message }) => message);
    const people = await accounts.people.names(
      db,
      messages.flatMap(({ senderId, mentionIds = [] }) => [senderId, ...mentionIds]),
    );
    const conversations = await messaging.lookups.findConversations(
      db,
      messages.map(({ conversationId }) => conversationId),
    );
    const badges = await this.badges.of(alerts.map(({ target }) => target.userId));
    return alerts.map((alert) => {
      const { id, conversationId, threadId, seq } = alert.message;
      const room = conversations.find((conversation) => conversation.id === conversationId)?.name ?? null;
      const { tag, target, preferences } = alert;
      const details = { tag, sound: preferences.sound, badge: badges.get(target.userId) };
      return [
        alert,
        {
          type: 'alert',
          ...wordAlert(alert, { people, room }),
          ...details,
          message: { id, conversationId, threadId, seq },
        },
      ];
    });
  }
}
