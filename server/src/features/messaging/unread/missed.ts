import { type Absence, limits, type Message, type Notify } from '@bpc/protocol';
import type { Handle } from '../../../platform/database/database';
import { findConversations } from '../conversations/store';
import { wholeRoom } from '../messages/rows';
import { findMessages } from '../messages/store';
import { findStandings } from './standings';

/** What is still unread in one timeline or followed thread, of all that came in a span of time. */
export interface Missed {
  direct: boolean;
  notify: Notify;
  isThread: boolean;
  newest: Message;
  count: number;
  mentions: Message[];
}

interface Place extends Pick<Missed, 'direct' | 'notify' | 'isThread'> {
  /** The conversation's, or the thread's. */
  id: string;
  readSeq: number;
  mentionCount: number;
}

type Arrival = Pick<Message, 'id' | 'createdAt'>;

/** Of each sort, so that a long absence costs no more than a short one. */
const mostPlaces = 4 * limits.awayItems;

async function unreadPlaces(db: Handle, userId: string, since: string): Promise<Place[]> {
  const standings = new Map(
    (await findStandings(db, { userIds: [userId] }))
      .filter(({ standing }) => standing.unreadCount > 0 && standing.notify !== 'off')
      .map(({ standing }) => [standing.conversationId, standing]),
  );
  const rows = await findConversations(db, [...standings.keys()]);
  const places = rows
    .sort((a, b) => (a.lastActivityAt < b.lastActivityAt ? 1 : -1))
    .flatMap(({ id, kind, lastActivityAt }): Place[] => {
      const standing = standings.get(id);
      if (!standing) return [];
      const { notify, readSeq, timeline, unreadThreads } = standing;
      const shared = { direct: kind === 'direct', notify };
      const threads = unreadThreads.map((thread) => ({ ...shared, ...thread, id: thread.threadId, isThread: true }));
      const hasMoved = timeline.unreadCount > 0 && lastActivityAt >= since;
      return hasMoved ? [{ ...shared, ...timeline, id, readSeq, isThread: false }, ...threads] : threads;
    });
  const sortOf = ({ isThread, direct, mentionCount }: Place): string =>
    mentionCount > 0 ? 'mention' : isThread ? 'thread' : direct ? 'direct' : 'room';
  return ['mention', 'direct', 'thread', 'room'].flatMap((sort) =>
    places.filter((place) => sortOf(place) === sort).slice(0, mostPlaces),
  );
}

function newestUnread({ sql }: Handle, userId: string, place: Place, until: string): Promise<Arrival[]> {
  return sql
    .selectFrom('messages')
    .select(['id', 'createdAt'])
    .where(place.isThread ? 'threadId' : 'conversationId', '=', place.id)
    .where((row) => row('inRoom', '=', row.lit(place.isThread ? 0 : 1)))
    .where('seq', '>', place.readSeq)
    .where('countable', '=', 1)
    .where('senderId', '<>', userId)
    .where('createdAt', '<', until)
    .orderBy('seq', 'desc')
    .limit(limits.unreadCount)
    .execute();
}

function newestMentions({ sql }: Handle, userId: string, place: Place, until: string): Promise<Arrival[]> {
  return sql
    .selectFrom('mentions')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['id', 'createdAt'])
    .where('place', '=', place.id)
    .where('target', 'in', [userId, wholeRoom])
    .where('mentions.seq', '>', place.readSeq)
    .where('mentions.senderId', '<>', userId)
    .where('createdAt', '<', until)
    .orderBy('mentions.seq', 'desc')
    .limit(limits.awayItems + 1)
    .execute();
}

/** Only in a person's own conversations, and not in those that they have muted. Use a snapshot. */
export async function findMissed(db: Handle, userId: string, { since, until }: Absence): Promise<Missed[]> {
  // The start is applied here: in SQL, it would have a room's whole backlog read to find no more.
  const idsOf = (rows: Arrival[]): string[] => rows.flatMap(({ id, createdAt }) => (createdAt >= since ? id : []));
  const found: { place: Place; ids: string[]; mentionIds: string[] }[] = [];
  for (const place of await unreadPlaces(db, userId, since)) {
    const ids = idsOf(await newestUnread(db, userId, place, until));
    const mentionIds = place.mentionCount > 0 ? idsOf(await newestMentions(db, userId, place, until)) : [];
    found.push({ place, ids, mentionIds });
  }
  const wanted = found.flatMap(({ ids, mentionIds }) => [...ids.slice(0, 1), ...mentionIds]);
  const messages = new Map((await findMessages(db, wanted)).map((message) => [message.id, message]));
  return found.flatMap(({ place: { direct, notify, isThread }, ids, mentionIds }) => {
    const newest = messages.get(ids[0] ?? '');
    const mentions = mentionIds.flatMap((id) => messages.get(id) ?? []);
    return newest ? { direct, notify, isThread, newest, count: ids.length, mentions } : [];
  });
}
