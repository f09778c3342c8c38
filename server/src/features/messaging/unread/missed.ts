import { type Absence, limits, type Message, type MessageExtras, type Notify } from '@bpc/protocol';
import type { Handle } from '../../../platform/database/database';
import { findConversations } from '../conversations/store';
import { wholeRoom } from '../messages/rows';
import { findMessages } from '../messages/store';
import type { MessageRow } from '../tables';
import { findStandings } from './standings';

/** What is still unread in one timeline or followed thread, of all that came in a span of time. */
export interface Missed {
  direct: boolean;
  notify: Notify;
  isThread: boolean;
  newest: Message;
  count: number;
  /** One of them broke through to the person. */
  urgent: boolean;
  mentions: Message[];
}

interface Place extends Pick<Missed, 'direct' | 'notify' | 'isThread'> {
  /** The conversation's, or the thread's. */
  id: string;
  readSeq: number;
  mentionCount: number;
}

type Arrival = Pick<MessageRow, 'id' | 'createdAt' | 'extras'>;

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
    .select(['id', 'createdAt', 'extras'])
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
    .select(['id', 'createdAt', 'extras'])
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
  const within = (rows: Arrival[]): Arrival[] => rows.filter(({ createdAt }) => createdAt >= since);
  const brokeThrough = ({ extras }: Arrival): boolean =>
    (JSON.parse(extras ?? '{}') as MessageExtras).urgentFor?.includes(userId) === true;
  const found: { place: Place; unread: Arrival[]; named: Arrival[] }[] = [];
  for (const place of await unreadPlaces(db, userId, since)) {
    const unread = within(await newestUnread(db, userId, place, until));
    const named = place.mentionCount > 0 ? within(await newestMentions(db, userId, place, until)) : [];
    found.push({ place, unread, named });
  }
  const wanted = found.flatMap(({ unread, named }) => [...unread.slice(0, 1), ...named]).map(({ id }) => id);
  const messages = new Map((await findMessages(db, wanted)).map((message) => [message.id, message]));
  return found.flatMap(({ place: { direct, notify, isThread }, unread, named }) => {
    const newest = messages.get(unread[0]?.id ?? '');
    if (!newest) return [];
    const mentions = named.flatMap(({ id }) => messages.get(id) ?? []);
    return { direct, notify, isThread, newest, count: unread.length, urgent: unread.some(brokeThrough), mentions };
  });
}
