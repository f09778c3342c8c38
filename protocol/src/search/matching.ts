import { filesOf } from '../messaging/attachment';
import { hasLink, plainText } from '../messaging/markup';
import type { Message } from '../messaging/message';
import { holdsAll } from './phrases';
import type { SearchQuery, Trait } from './query';

/** What a search looks through: the words without their markup, a forwarded message's words, and file names. */
export function searchableText(message: Message): string {
  const { body, quote, conversationId } = message;
  const forwarded = quote && quote.conversationId !== conversationId ? [quote.body] : [];
  const words = [body, ...forwarded].map((text) => plainText(text, () => ' '));
  return [...words, ...filesOf(message).map(({ fileName }) => fileName)].join('\n');
}

export function traitsOf(message: Message): Trait[] {
  const traits: Trait[] = filesOf(message).length > 0 ? ['file'] : [];
  return hasLink(message.body) ? [...traits, 'link'] : traits;
}

export const isSearchable = ({ kind, deletedAt }: Message): boolean => kind !== 'system' && !deletedAt;

/** What the server's indexes answer, for searching what a device holds. */
export function matchesQuery(message: Message, query: SearchQuery): boolean {
  const { conversationIds, senderIds, since, until, has, phrases } = query;
  return (
    isSearchable(message) &&
    conversationIds.includes(message.conversationId) &&
    (senderIds?.includes(message.senderId) ?? true) &&
    (!since || message.createdAt >= since) &&
    (!until || message.createdAt < until) &&
    has.every((trait) => traitsOf(message).includes(trait)) &&
    holdsAll(searchableText(message), phrases)
  );
}
