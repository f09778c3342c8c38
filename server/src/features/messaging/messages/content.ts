import { isBlank, type Mentions, type Message, type MessageExtras, type Quote, Refusal } from '@bpc/protocol';

export function requireContent({ body, quote, attachments }: Pick<Message, 'body' | 'quote' | 'attachments'>): void {
  if (isBlank(body) && !quote && !attachments) throw new Refusal('invalid', 'A message cannot be blank.');
}

/** Only members are mentioned: anyone else hears nothing of it, even if they join later. */
export function mentionExtras(
  { userIds, room }: Mentions,
  isMember: (userId: string) => boolean,
): Pick<MessageExtras, 'mentionIds' | 'mentionsRoom'> {
  const mentionIds = userIds.filter(isMember);
  return { mentionIds: mentionIds.length > 0 ? mentionIds : undefined, mentionsRoom: room || undefined };
}

export function quoteOf(source: Message): Quote {
  const { id, conversationId, senderId, appName, body, createdAt, deletedAt, quote, attachments } = source;
  // A bare forward says nothing itself, so it passes on what it holds.
  if (quote && isBlank(body) && !attachments) return quote;
  return { id, conversationId, senderId, appName, body, attachments, createdAt, deleted: deletedAt !== null };
}
