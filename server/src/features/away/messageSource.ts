import { type AwayItemOf, countsIn, isTaskCardFor, type Message } from '@bpc/protocol';
import type { Accounts } from '../accounts';
import type { Messaging } from '../messaging';
import type { AwaySource } from './away';

type Item = AwayItemOf<'message'>;

function toItem(why: Item['why'], message: Message, count: number, urgent: boolean): Item {
  const id = `${why}:${why === 'mention' ? message.id : countsIn(message)}`;
  const section = why === 'room' ? 'rooms' : 'needsYou';
  return { type: 'message', id, section, at: message.createdAt, count, why, message, urgent };
}

/** Unread direct messages, mentions, followed threads and rooms. It follows each conversation's alert setting. */
export function messageSource(accounts: Accounts, { lookups }: Messaging): AwaySource {
  return async (db, userId, absence) => {
    const places = await lookups.findMissed(db, userId, absence);
    if (places.length === 0) return [];
    const preferences = (await accounts.people.preferences(db, [userId])).get(userId);
    return places.flatMap(({ direct, notify, isThread, newest, count, urgent, mentions }) => {
      if (count === 1 && isTaskCardFor(newest.card, userId)) return [];
      if (direct && !isThread && notify === 'all') return toItem('direct', newest, count, urgent);
      const named = mentions
        .filter(({ mentionIds }) => mentionIds?.includes(userId) || preferences?.alertRoomMentions)
        .map((message) => toItem('mention', message, 1, message.urgentFor?.includes(userId) === true));
      if (isThread) return named.length === 0 && notify === 'all' ? toItem('thread', newest, count, urgent) : named;
      return count > named.length ? [...named, toItem('room', newest, count, false)] : named;
    });
  };
}
