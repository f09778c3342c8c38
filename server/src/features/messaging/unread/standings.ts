import { type Counts, limits, type Standing, totalCounts, type UnreadThread } from '@bpc/protocol';
import { type Compilable, type Expression, type RawBuilder, sql as fragment, type SqlBool } from 'kysely';
import { among } from '../../../platform/database/bulk';
import { builtOnce } from '../../../platform/database/builtOnce';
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

const cap = fragment.lit(limits.unreadCount);
const capped = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  fragment`(select count(*) from (select 1 ${rows} limit ${cap}) as unread)`;
/** The same, and quicker for rows that mostly reach the cap: stepping over one costs less than counting it. */
const likelyCapped = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  fragment`coalesce((select ${cap} ${rows} limit 1 offset ${cap} - 1), (select count(*) ${rows}))`;

// In these, `mine` is a membership or a follow: both have a conversation, a user and a read mark.
const unreadIn = (timeline: RawBuilder<unknown>): RawBuilder<unknown> =>
  fragment`from messages m
    where ${timeline} and m.seq > mine."readSeq" and m.countable = 1 and m."senderId" <> mine."userId"`;

const mentionsIn = (place: 'conversationId' | 'threadId'): RawBuilder<number> =>
  capped(fragment`from mentions n
    where n.place = ${fragment.ref(`mine.${place}`)} and n.target in (mine."userId", ${fragment.lit(wholeRoom)})
      and n.seq > mine."readSeq" and n."senderId" <> mine."userId"`);

const inRoom = unreadIn(fragment`m."conversationId" = mine."conversationId" and m."inRoom" = 1`);
const unreadInRoom = fragment<number>`case when conversations."previewSeq" - mine."readSeq" < ${cap}
  then (select count(*) ${inRoom}) else ${likelyCapped(inRoom)} end`;
const inThread = unreadIn(fragment`m."threadId" = mine."threadId" and m."inRoom" = 0`);
const unreadInThread = capped(inThread);
const lastInThread = fragment<number>`(select m.seq ${inThread} order by m.seq desc limit 1)`;
const unlessCaughtUp = (count: RawBuilder<number>): RawBuilder<number> =>
  fragment`case when mine."readSeq" >= conversations."previewSeq" then 0 else ${count} end`;

/** A reader of the rows of `mine` that belong to someone. */
function belonging<Row>(
  build: (db: Handle, chosen: Expression<SqlBool>) => Compilable<Row>,
): (db: Handle, whose: Whose) => Promise<Row[]> {
  const inAll = builtOnce((db, userIds: string[]) => build(db, among(db, 'mine.userId', userIds)));
  const inSome = builtOnce((db, userIds: string[], ids: string[]) =>
    build(db, fragment`${among(db, 'mine.userId', userIds)} and ${among(db, 'mine.conversationId', ids)}`),
  );
  return (db, { userIds, conversationIds }) =>
    conversationIds ? inSome(db, userIds, conversationIds) : inAll(db, userIds);
}

const countThreads = belonging(({ sql }, chosen) =>
  sql
    .selectFrom('follows as mine')
    .select(['conversationId', 'userId', 'threadId', 'readSeq'])
    .select([unreadInThread.as('unreadCount'), mentionsIn('threadId').as('mentionCount'), lastInThread.as('lastSeq')])
    .where(chosen)
    .where('following', '=', 1)
    .where(unreadInThread, '>', 0),
);

const countTimelines = belonging(({ sql }, chosen) =>
  sql
    .selectFrom('memberships as mine')
    .crossJoin('conversations')
    .select(['conversationId', 'userId', 'rev', 'stamp', 'notify', 'favourite', 'readSeq', 'lastReadAt'])
    .select(unlessCaughtUp(unreadInRoom).as('unreadCount'))
    .select(unlessCaughtUp(mentionsIn('conversationId')).as('mentionCount'))
    .whereRef('conversations.id', '=', 'mine.conversationId')
    .where(chosen),
);

async function findUnreadThreads(db: Handle, whose: Whose): Promise<Map<string, UnreadThread[]>> {
  const rows = await countThreads(db, whose);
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
  const rows = await countTimelines(db, whose);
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
