import {
  type ActivityItem,
  limits,
  type List,
  mentionsPerson,
  type Message,
  type NewMessage,
  showsInRoom,
} from '@bpc/protocol';
import { timestamp } from '../../../platform/clock';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { conversationChannel, type Messaging, readableAmong, type Revision } from '../../messaging';
import { announceChange } from '../lists';
import type { Saved } from '../saved/saved';
import { deleteOfMember, deleteOfMessages } from '../store';
import type { ActivityRow } from '../tables';
import {
  deleteRoomMention,
  findRoomMentions,
  findSkippers,
  hasRoomMentions,
  insertRoomMention,
  insertSkips,
} from './roomMentionStore';
import { deleteActivity, type Entry, findActivity, findShowingReply, putActivity } from './store';

type Kind = ActivityItem['kind'];

const idOf = (kind: Kind, message: Message): string => `${kind}:${kind === 'reply' ? message.threadId : message.id}`;
const without = (userIds: string[], others: string[]): string[] => {
  const excluded = new Set(others);
  return userIds.filter((userId) => !excluded.has(userId));
};
const mentionsEveryMember = (message: Message): boolean => Boolean(message.mentionsRoom) && showsInRoom(message);
const newerFirst = (a: Entry, b: Entry): number => (a.at + a.id < b.at + b.id ? 1 : -1);
const reactionsByOthers = ({ reactions = [], senderId }: Message): number =>
  reactions.flatMap(({ userIds }) => userIds).filter((userId) => userId !== senderId).length;

/** What concerns one person. It points at messages and holds none of their text. */
export class Activity {
  constructor(
    private readonly platform: Platform,
    private readonly messaging: Messaging,
    saved: Saved,
  ) {
    const { written, memberLeft } = messaging.signals;
    written.listen(async (tx, { added, revised }) => {
      const rows: ActivityRow[][] = [];
      for (const message of added) {
        if (message.mentionIds ?? message.mentionsRoom ?? message.threadId)
          rows.push(await this.rowsForNew(tx, message));
      }
      for (const revision of revised) rows.push(await this.followRevision(tx, revision));
      await this.record(tx, rows.flat());
    });
    memberLeft.listen(async (tx, member) => {
      this.announce(tx, await deleteOfMember(tx, 'activity', member));
      if (await hasRoomMentions(tx, member.conversationId)) this.announce(tx, [member]);
    });
    saved.reminded.listen((tx, { userId, message }) => this.record(tx, this.rows('reminder', message, [userId])));
  }

  list(userId: string, before?: string): Promise<List<ActivityItem>> {
    return this.platform.database.snapshot(async (db) => {
      const limit = limits.pageSize + 1;
      const own = await findActivity(db, userId, before, limit);
      const rows = [...own, ...(await this.roomMentions(db, userId, { before, limit }))]
        .sort(newerFirst)
        .slice(0, limit);
      const messages = await readableAmong(
        db,
        rows.map(({ messageId }) => messageId),
        userId,
      );
      const roots = await readableAmong(
        db,
        [...messages.values()].flatMap(({ threadId }) => threadId ?? []),
        userId,
      );
      const items = rows.slice(0, limits.pageSize).flatMap(({ id, kind, at, messageId }) => {
        const message = messages.get(messageId);
        return message ? { id, kind, at, message, root: roots.get(message.threadId ?? '') } : [];
      });
      return { items, more: rows.length > limits.pageSize };
    });
  }

  dismiss(userId: string, id: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      await deleteActivity(tx, id, [userId]);
      if ((await this.roomMentions(tx, userId, { id, limit: 1 })).length > 0) await insertSkips(tx, id, [userId]);
      this.announce(tx, [{ userId }]);
    });
  }

  private roomMentions(db: Handle, userId: string, which: Parameters<typeof findRoomMentions>[2]): Promise<Entry[]> {
    return findRoomMentions(db, { userId, joins: this.messaging.lookups.selectJoins(db, userId) }, which);
  }

  private async rowsForNew(tx: Transaction, message: NewMessage): Promise<ActivityRow[]> {
    if (mentionsEveryMember(message)) {
      await this.share(tx, message, message.seq, []);
      return [];
    }
    const mentioned = await this.mentionedBy(tx, message);
    const followers = without(message.followerIds ?? [], [message.senderId, ...mentioned]);
    return [...this.rows('mention', message, mentioned), ...this.rows('reply', message, followers)];
  }

  /** Removes what a change has undone, and returns what it adds. */
  private async followRevision(tx: Transaction, { before, after }: Revision): Promise<ActivityRow[]> {
    if (after.deletedAt) {
      const readers = after.threadId ? await findShowingReply(tx, after.id) : [];
      this.announce(tx, await deleteOfMessages(tx, 'activity', [after.id]));
      if (mentionsEveryMember(before)) await this.unshare(tx, before);
      return readers.length > 0 ? this.rowsForReplyBefore(tx, after, readers) : [];
    }
    if (before.body !== after.body) return this.followEdit(tx, before, after);
    const [had, has] = [reactionsByOthers(before), reactionsByOthers(after)];
    if (had > 0 && has === 0) this.announce(tx, await deleteActivity(tx, idOf('reaction', after), [after.senderId]));
    return has > had && !after.appName ? this.rows('reaction', after, [after.senderId]) : [];
  }

  /** Someone who is mentioned both before and after keeps their item as it is, or stays without if they dismissed it. */
  private async followEdit(tx: Transaction, before: Message, after: Message): Promise<ActivityRow[]> {
    const id = idOf('mention', after);
    if (mentionsEveryMember(after)) {
      if (mentionsEveryMember(before)) return [];
      const [conversation] = await this.messaging.lookups.findConversations(tx, [after.conversationId]);
      await this.share(tx, after, conversation?.lastSeq ?? after.seq, await this.mentionedBy(tx, before));
      return [];
    }
    const is = await this.mentionedBy(tx, after);
    const was = mentionsEveryMember(before) ? await findSkippers(tx, id) : await this.mentionedBy(tx, before);
    const sharedAt = mentionsEveryMember(before) ? await this.unshare(tx, before) : undefined;
    this.announce(tx, await deleteActivity(tx, id, without(was, is)));
    return this.rows('mention', after, without(is, was), sharedAt);
  }

  /** One row for all members, so that mentioning thousands costs no more than mentioning one. */
  private async share(tx: Transaction, message: Message, lastSeq: number, alreadyNamed: string[]): Promise<void> {
    const { id: messageId, conversationId, senderId } = message;
    const id = idOf('mention', message);
    await insertRoomMention(tx, { id, conversationId, messageId, lastSeq, at: timestamp(this.platform.clock) });
    await insertSkips(tx, id, [senderId, ...alreadyNamed]);
    this.announceToRoom(tx, conversationId);
  }

  /** Gives the time that the mention had. */
  private async unshare(tx: Transaction, message: Message): Promise<string | undefined> {
    this.announceToRoom(tx, message.conversationId);
    return (await deleteRoomMention(tx, idOf('mention', message)))?.at;
  }

  /** A thread is listed by its latest reply, so the one before takes a deleted reply's place. */
  private async rowsForReplyBefore(tx: Transaction, deleted: Message, userIds: string[]): Promise<ActivityRow[]> {
    const earlier = await this.messaging.lookups.findBeside(tx, deleted, '<', deleted.seq, limits.maxPageSize);
    return userIds.flatMap((userId) => {
      const reply = earlier.find(
        (each) => !each.deletedAt && each.senderId !== userId && !mentionsPerson(each, userId),
      );
      return reply ? this.rows('reply', reply, [userId], reply.createdAt) : [];
    });
  }

  /** Those who get a row of their own. In a reply that stays in its thread, a mention of the room reaches the followers. */
  private async mentionedBy(tx: Transaction, message: Message): Promise<string[]> {
    const { mentionsRoom, mentionIds = [], threadId, senderId } = message;
    if (!mentionsRoom) return without(mentionIds, [senderId]);
    const follows = await this.messaging.lookups.findFollows(tx, [threadId ?? '']);
    return without(
      follows.filter(({ following }) => following).map(({ userId }) => userId),
      [senderId],
    );
  }

  private rows(kind: Kind, message: Message, userIds: string[], at = timestamp(this.platform.clock)): ActivityRow[] {
    const { id: messageId, conversationId } = message;
    return userIds.map((userId) => ({ userId, id: idOf(kind, message), kind, conversationId, messageId, at }));
  }

  private async record(tx: Transaction, rows: ActivityRow[]): Promise<void> {
    await putActivity(tx, rows);
    this.announce(tx, rows);
  }

  private announce(tx: Transaction, rows: { userId: string }[]): void {
    announceChange(tx, this.platform.realtime, 'activity', rows);
  }

  private announceToRoom(tx: Transaction, conversationId: string): void {
    const { realtime } = this.platform;
    tx.afterCommit(() => realtime.emit(conversationChannel(conversationId), 'personal:changed', { list: 'activity' }));
  }
}
