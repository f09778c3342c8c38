import { type Counts, limits, type Standing, totalCounts, type UnreadThread } from '@bpc/protocol';
import { type Expression, type RawBuilder, sql as fragment, type SqlBool } from 'kysely';
import { among } from '../../../platform/database/bulk';
import type { Handle } from '../../../platform/database/database';
import { wholeRoom } from '../messages/rows';

/** Some people's memberships, in some conversations or in all of theirs. */
export interface Whose {
  userIds: string[];
  conversationIds?: string[];
}

export interface MemberStanding {
  userId: string;
  standing: Standing;
}

const capped = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  fragment`(select count(*) from (select 1 ${rows} limit ${fragment.lit(limits.unreadCount)}) as unread)`;

// In these, `mine` is a membership or a follow: both have a conversation, a user and a read mark.
const unreadIn = (timeline: RawBuilder<unknown>): RawBuilder<number> =>
  capped(fragment`from messages m
    where ${timeline} and m.seq > mine."readSeq" and m.countable = 1 and m."senderId" <> mine."userId"`);

const mentionsIn = (place: 'conversationId' | 'threadId'): RawBuilder<number> =>
  capped(fragment`from mentions n
    where n.place = ${fragment.ref(`mine.${place}`)} and n.target in (mine."userId", ${fragment.lit(wholeRoom)})
      and n.seq > mine."readSeq" and n."senderId" <> mine."userId"`);

const inRoom = fragment`m."conversationId" = mine."conversationId" and m."inRoom" = 1`;
const inThread = fragment`m."threadId" = mine."threadId" and m."inRoom" = 0`;
const unlessCaughtUp = (count: RawBuilder<number>): RawBuilder<number> =>
  fragment`case when mine."readSeq" >= conversations."previewSeq" then 0 else ${count} end`;

function belongsTo(db: Handle, { userIds, conversationIds }: Whose): Expression<SqlBool> {
  const people = among(db, 'mine.userId', userIds);
  return conversationIds
    ? fragment<SqlBool>`${people} and ${among(db, 'mine.conversationId', conversationIds)}`
    : people;
}

async function findUnreadThreads(db: Handle, whose: Whose): Promise<Map<string, UnreadThread[]>> {
  const rows = await db.sql
    .selectFrom('follows as mine')
    .select(['conversationId', 'userId', 'threadId', 'readSeq'])
    .select([unreadIn(inThread).as('unreadCount'), mentionsIn('threadId').as('mentionCount')])
    .where(belongsTo(db, whose))
    .where('following', '=', 1)
    .where(unreadIn(inThread), '>', 0)
    .execute();
  const threads = new Map<string, UnreadThread[]>();
  for (const { conversationId, userId, ...thread } of rows) {
    const list = threads.get(conversationId + userId) ?? [];
    list.push(thread);
    threads.set(conversationId + userId, list);
  }
  return threads;
}

/** Counts are worked out from read marks when asked for, and never stored, so they cannot drift. Use a snapshot. */
export async function findStandings(db: Handle, whose: Whose): Promise<MemberStanding[]> {
  const rows = await db.sql
    .selectFrom('memberships as mine')
    .crossJoin('conversations')
    .select(['conversationId', 'userId', 'rev', 'stamp', 'notify', 'favourite', 'readSeq', 'lastReadAt'])
    .select(unlessCaughtUp(unreadIn(inRoom)).as('unreadCount'))
    .select(unlessCaughtUp(mentionsIn('conversationId')).as('mentionCount'))
    .whereRef('conversations.id', '=', 'mine.conversationId')
    .where(belongsTo(db, whose))
    .execute();
  const threads = await findUnreadThreads(db, whose);
  return rows.map((row) => {
    const { conversationId, userId, rev, stamp, notify, readSeq, lastReadAt } = row;
    const timeline: Counts = { unreadCount: row.unreadCount, mentionCount: row.mentionCount };
    const unreadThreads = threads.get(conversationId + userId) ?? [];
    const { unreadCount, mentionCount } = totalCounts([timeline, ...unreadThreads]);
    const favourite = row.favourite === 1;
    return {
      userId,
      standing: {
        conversationId,
        rev,
        stamp,
        notify,
        favourite,
        readSeq,
        lastReadAt,
        unreadCount,
        mentionCount,
        timeline,
        unreadThreads,
      },
    };
  });
}
