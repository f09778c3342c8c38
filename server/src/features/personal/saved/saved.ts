import { limits, type Message, Refusal, type SavedItem } from '@bpc/protocol';
import { requireFuture, timestamp } from '../../../platform/clock';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import { channels } from '../../../platform/realtime/realtime';
import { Signal } from '../../../platform/signal';
import { type Messaging, readableAmong, requireReadable } from '../../messaging';
import { announceChange, requireWithin } from '../lists';
import { deleteOfMember, deleteOfMessages } from '../store';
import { deleteSave, findSaves, putSave, type SaveKey, takeReminder } from './store';

/** Saved messages. A reminder is a saved message with a time. */
export class Saved {
  readonly reminded = new Signal<{ userId: string; message: Message }>();
  private readonly job: JobKind<SaveKey>;

  constructor(
    private readonly platform: Platform,
    { signals }: Messaging,
  ) {
    const { realtime, jobs } = platform;
    this.job = jobs.define('reminder', (key: SaveKey) => this.remind(key));
    signals.memberLeft.listen(async (tx, member) => {
      announceChange(tx, realtime, 'saved', await deleteOfMember(tx, 'saves', member));
    });
    signals.written.listen(async (tx, { revised }) => {
      const deletedIds = revised.flatMap(({ after }) => (after.deletedAt ? after.id : []));
      announceChange(tx, realtime, 'saved', await deleteOfMessages(tx, 'saves', deletedIds));
    });
  }

  list(userId: string): Promise<SavedItem[]> {
    return this.platform.database.snapshot(async (db) => {
      const saves = await findSaves(db, userId);
      const messages = await readableAmong(
        db,
        saves.map(({ messageId }) => messageId),
        userId,
      );
      return saves.flatMap(({ messageId, savedAt, remindAt }) => {
        const message = messages.get(messageId);
        return message ? { message, savedAt, remindAt } : [];
      });
    });
  }

  /** Left out, `remindAt` stays as it is. Null clears it. */
  save(userId: string, messageId: string, remindAt: string | null | undefined): Promise<void> {
    const { database, clock, realtime } = this.platform;
    return database.write(async (tx) => {
      const { conversationId, deletedAt } = await requireReadable(tx, messageId, userId);
      if (deletedAt) throw new Refusal('conflict', 'This message has been deleted.');
      const row = { userId, messageId, conversationId, savedAt: timestamp(clock), remindAt: remindAt ?? null };
      await putSave(tx, row, remindAt !== undefined);
      await requireWithin(tx, 'saves', userId, limits.savedMessages, 'saved messages');
      if (remindAt) {
        requireFuture(clock, remindAt);
        await this.job.schedule(tx, { userId, messageId }, { at: remindAt, key: userId + messageId });
      }
      announceChange(tx, realtime, 'saved', [row]);
    });
  }

  forget(userId: string, messageId: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      announceChange(tx, this.platform.realtime, 'saved', await deleteSave(tx, { userId, messageId }));
    });
  }

  private remind(key: SaveKey): Promise<void> {
    const { database, clock, realtime } = this.platform;
    const { userId, messageId } = key;
    return database.write(async (tx) => {
      if (!(await takeReminder(tx, key, timestamp(clock)))) return;
      const message = (await readableAmong(tx, [messageId], userId)).get(messageId);
      if (!message) return;
      await this.reminded.emit(tx, { userId, message });
      announceChange(tx, realtime, 'saved', [key]);
      tx.afterCommit(() => realtime.emit(channels.user(userId), 'reminder:due', message));
    });
  }
}
