import { Refusal } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import { membersAmong, type Messaging, type ReadStep, requireReadable } from '../messaging';

/** Apps show "Seen by" live only near the end of a timeline, so older messages' senders need not hear. */
const recentMessages = 20;

/** "Seen by". Someone who switches it off is never listed, causes no event, and gets neither. Nor does a read off duty show. */
export class Seen {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly messaging: Messaging,
  ) {
    messaging.signals.read.listen((tx, steps) =>
      tx.afterCommit(() => this.tellSenders(steps.filter(({ discreet }) => !discreet))),
    );
  }

  readers(userId: string, messageId: string): Promise<string[]> {
    return this.platform.database.snapshot(async (db) => {
      const message = await requireReadable(db, messageId, userId);
      if (message.senderId !== userId) throw new Refusal('forbidden', 'Only its sender sees who has read a message.');
      const sharers = await this.sharersAmong(db, [userId, ...(await this.messaging.lookups.findReaders(db, message))]);
      return sharers.delete(userId) ? [...sharers] : [];
    });
  }

  private tellSenders(steps: ReadStep[]): Promise<void> {
    return this.platform.database.snapshot(async (db) => {
      const readers = await this.sharersAmong(
        db,
        steps.map(({ userId }) => userId),
      );
      const senders = new Map<string, Set<string>>();
      for (const step of steps.filter(({ userId }) => readers.has(userId))) {
        const { conversationId, userId, fromSeq, toSeq } = step;
        const read = await this.messaging.lookups.findBeside(
          db,
          step,
          '<',
          toSeq + 1,
          Math.min(recentMessages, toSeq - fromSeq),
        );
        const others = read
          .filter(({ seq, senderId }) => seq > fromSeq && senderId !== userId)
          .map(({ senderId }) => senderId);
        senders.set(conversationId, new Set([...(senders.get(conversationId) ?? []), ...others]));
      }
      for (const [conversationId, userIds] of senders) {
        const told = await membersAmong(db, conversationId, [...(await this.sharersAmong(db, [...userIds]))]);
        this.platform.realtime.emit(told.map(channels.user), 'seen:changed', { conversationId });
      }
    });
  }

  private async sharersAmong(db: Handle, userIds: string[]): Promise<Set<string>> {
    const preferences = await this.accounts.people.preferences(db, userIds);
    return new Set(userIds.filter((userId) => preferences.get(userId)?.shareSeen));
  }
}
