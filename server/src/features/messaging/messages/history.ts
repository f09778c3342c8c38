import { type HistoryPage, type HistoryQuery, limits, type Message } from '@bpc/protocol';
import type { Database, Handle } from '../../../platform/database/database';
import { notFound } from '../../../platform/refusals';
import { requireMember, requireReadable } from '../access';
import { findConversations } from '../conversations/store';
import { findBeside, findChanges, findPinned, type TimelineKey } from './store';

/** Up to `count` messages on one side of a place, nearest first, and the one after them if there is one. */
async function readSide(
  db: Handle,
  timeline: TimelineKey,
  side: '<' | '>',
  seq: number,
  count: number,
): Promise<{ items: Message[]; next?: Message }> {
  const found = await findBeside(db, timeline, side, seq, count + 1);
  return { items: found.slice(0, count), next: found[count] };
}

async function readTimeline(
  db: Handle,
  timeline: TimelineKey,
  { before, around, beyond, limit = limits.pageSize }: HistoryQuery,
  lastSeq: number,
): Promise<Omit<HistoryPage, 'rev'>> {
  // Messages below the split are read backwards, and the rest forwards.
  const split = Math.min(lastSeq + 1, beyond === undefined ? (before ?? around ?? Infinity) : beyond + 1);
  const olderCount = around === undefined ? limit : Math.floor(limit / 2);
  const older = beyond === undefined ? await readSide(db, timeline, '<', split, olderCount) : undefined;
  const newer =
    (around ?? beyond) === undefined
      ? undefined
      : await readSide(db, timeline, '>', split - 1, limit - (older?.items.length ?? 0));
  const startAfter = (neighbour?: Message): number => (neighbour ? neighbour.seq + 1 : 0);
  const end = newer ? newer.next?.seq : split > lastSeq ? undefined : split;
  return {
    items: [...(older?.items.reverse() ?? []), ...(newer?.items ?? [])],
    more: Boolean((older ?? newer)?.next),
    span: { fromSeq: older ? startAfter(older.next) : split, toSeq: end === undefined ? null : Math.max(0, end - 1) },
  };
}

/** Reading messages back. */
export class History {
  constructor(private readonly database: Database) {}

  page(userId: string, conversationId: string, query: HistoryQuery): Promise<HistoryPage> {
    return this.database.snapshot(async (db) => {
      await requireMember(db, conversationId, userId);
      const { threadId, after, limit = limits.pageSize } = query;
      const [conversation] = await findConversations(db, [conversationId]);
      const root = threadId ? await requireReadable(db, threadId, userId) : undefined;
      if (!conversation || (root && root.conversationId !== conversationId)) throw notFound('thread');
      const { rev, lastSeq } = conversation;
      if (after === undefined)
        return { ...(await readTimeline(db, { conversationId, threadId }, query, lastSeq)), rev };
      const changes = await findChanges(db, conversationId, after, limit + 1);
      return { items: changes.slice(0, limit), more: changes.length > limit, rev };
    });
  }

  message(userId: string, messageId: string): Promise<Message> {
    return requireReadable(this.database, messageId, userId);
  }

  async pins(userId: string, conversationId: string): Promise<Message[]> {
    await requireMember(this.database, conversationId, userId);
    return findPinned(this.database, conversationId);
  }
}
