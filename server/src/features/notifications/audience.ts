import {
  type Addressing,
  countsIn,
  attention,
  type AttentionEvent,
  type Message,
  type Preferences,
  showsInRoom,
} from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { PresenceFeature } from '../presence';
import { findTargets } from './store';
import type { TargetRow } from './tables';

/** Something that may deserve a push. It names a message and holds none of its text. */
export interface Cause {
  messageId: string;
  /** For an edit, whom the message mentioned before. */
  before?: Addressing;
  /** For a reminder, whose it is. */
  reminderOf?: string;
}

export interface Alert {
  cause: Cause;
  message: Message;
  tag: string;
  target: TargetRow;
  preferences: Preferences;
}

/** Works out who gets a push, from how things stand now: membership, settings, duty and read marks. */
export class Audience {
  constructor(
    private readonly accounts: Accounts,
    private readonly hours: Hours,
    private readonly messaging: Messaging,
    private readonly presence: PresenceFeature,
  ) {}

  /** At most one alert for each device and tag: the newest. */
  async alertsFor(db: Handle, causes: Cause[], onlyDeviceIds?: string[]): Promise<Alert[]> {
    const found = await this.messaging.lookups.findMessages(
      db,
      causes.map(({ messageId }) => messageId),
    );
    const messages = new Map(found.map((message) => [message.id, message]));
    const alerts: Alert[] = [];
    for (const conversationId of new Set(found.map((message) => message.conversationId))) {
      const here = causes.flatMap((cause) => {
        const message = messages.get(cause.messageId);
        return message?.conversationId === conversationId && !message.deletedAt ? { cause, message } : [];
      });
      alerts.push(...(await this.alertsIn(db, conversationId, here, onlyDeviceIds)));
    }
    return [...new Map(alerts.map((alert) => [alert.target.deviceId + alert.tag, alert])).values()];
  }

  private async alertsIn(
    db: Handle,
    conversationId: string,
    causes: Pick<Alert, 'cause' | 'message'>[],
    onlyDeviceIds?: string[],
  ): Promise<Alert[]> {
    const { lookups } = this.messaging;
    const seats = new Map((await lookups.findSeats(db, conversationId)).map((seat) => [seat.userId, seat]));
    const targets = await (onlyDeviceIds
      ? findTargets(db, 'deviceId', onlyDeviceIds)
      : findTargets(db, 'userId', [...seats.keys()]));
    if (targets.length === 0) return [];
    const userIds = targets.map(({ userId }) => userId);
    const [conversation] = await lookups.findConversations(db, [conversationId]);
    const follows = await lookups.findFollows(
      db,
      causes.flatMap(({ message }) => message.threadId ?? []),
    );
    const threadMarks = new Map(
      follows.filter((row) => row.following).map((row) => [row.threadId + row.userId, row.readSeq]),
    );
    const preferencesOf = await this.accounts.people.preferences(db, userIds);
    const duties = await this.hours.rota.of(db, userIds);

    return targets.flatMap((target) => {
      const { userId: id, deviceId } = target;
      const [seat, preferences, inUse] = [seats.get(id), preferencesOf.get(id), this.presence.board.activeDevices(id)];
      const duty = duties.get(id);
      // An app that is in use shows its own alerts.
      if (!seat || !preferences || !duty || inUse.includes(deviceId)) return [];
      const moment = { looking: false, activeElsewhere: inUse.length > 0 };
      const newest = new Map<string, Alert>();
      for (const { cause, message } of causes) {
        const { before, reminderOf } = cause;
        const threadMark = threadMarks.get(`${message.threadId}${id}`);
        const isRead = message.seq <= (showsInRoom(message) ? seat.readSeq : (threadMark ?? 0));
        if (reminderOf ? reminderOf !== id : isRead && !before) continue;
        // However late this runs, what came before someone's return belongs to their summary.
        if (!reminderOf && !before && message.createdAt < (duty.onSince ?? '')) continue;
        const event: AttentionEvent = reminderOf
          ? { type: 'reminder' }
          : {
              type: 'message',
              message,
              before,
              notify: seat.notify,
              direct: conversation?.kind === 'direct',
              following: threadMark !== undefined,
            };
        const tag = reminderOf ? message.id : countsIn(message);
        if (attention({ id, preferences, duty }, moment, event) === 'alert')
          newest.set(tag, { cause, message, tag, target, preferences });
      }
      return [...newest.values()];
    });
  }
}
