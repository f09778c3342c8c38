import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';
import { idField, positionField, textField, timestampField } from '../fields';
import { limits } from '../limits';
import { sharedFileSchema } from './attachment';
import { cardSchema } from './card';
import { bodyLength } from './markup';

/** What a system line reports. The app words it; the message's sender is who did it. */
export const systemEventSchema = z.object({
  type: z.enum([
    'joined',
    'added',
    'left',
    'removed',
    'renamed',
    'archived',
    'unarchived',
    'owner_changed',
    'webhook_added',
    'webhook_changed',
    'webhook_removed',
    'webhook_dropped',
    'app_added',
    'app_removed',
    'customer_linked',
    'customer_unlinked',
  ]),
  userIds: z.array(idField).optional(),
  name: z.string().optional(),
});
export type SystemEvent = z.infer<typeof systemEventSchema>;

/** A quoted or forwarded message as it read then. Deleting the original empties it. */
export const quoteSchema = z.object({
  id: idField,
  conversationId: idField,
  senderId: idField,
  appName: z.string().optional(),
  body: z.string(),
  createdAt: timestampField,
  deleted: z.boolean(),
  attachments: z.array(sharedFileSchema).optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const reactionSchema = z.object({ emoji: z.string(), userIds: z.array(idField) });
export type Reaction = z.infer<typeof reactionSchema>;

/** The parts that most messages lack. They are left out when empty, which keeps broadcasts small. */
export const messageExtrasSchema = z
  .object({
    system: systemEventSchema,
    card: cardSchema,
    /** The name of the incoming webhook that posted it. `senderId` is then the webhook's id, and no person's. */
    appName: z.string(),
    /** A reply that also shows in the room. */
    alsoToRoom: z.literal(true),
    /** The members that the body mentions. */
    mentionIds: z.array(idField),
    mentionsRoom: z.literal(true),
    urgent: z.literal(true),
    /** Those who were off duty, and for whom it broke through. */
    urgentFor: z.array(idField),
    /** Those for whose return it was held. Their summary tells of it, in place of an alert. */
    heldFor: z.array(idField),
    attachments: z.array(sharedFileSchema),
    quote: quoteSchema,
    reactions: z.array(reactionSchema),
    replies: z.object({ count: z.int(), userIds: z.array(idField), lastAt: timestampField }),
    pin: z.object({ userId: idField, at: timestampField }),
  })
  .partial();
export type MessageExtras = z.infer<typeof messageExtrasSchema>;

export const messageSchema = messageExtrasSchema.extend({
  id: idField,
  conversationId: idField,
  senderId: idField,
  clientId: z.string(),
  /** Its fixed place in the conversation. */
  seq: positionField,
  /** Its latest change. */
  rev: positionField,
  kind: z.enum(['text', 'call_card', 'text_card', 'task_card', 'meeting_card', 'system']),
  state: z.literal('sent'),
  body: z.string(),
  attachmentIds: z.array(idField),
  threadId: idField.nullable(),
  createdAt: timestampField,
  editedAt: timestampField.nullable(),
  deletedAt: timestampField.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** True for what the conversation's own timeline shows, as against replies that stay in their thread. */
export function showsInRoom(message: Pick<Message, 'threadId' | 'alsoToRoom'>): boolean {
  return !message.threadId || message.alsoToRoom === true;
}

/** The id of the conversation or thread in which a message counts as unread, and whose alert stands for it. */
export function countsIn(message: Pick<Message, 'conversationId' | 'threadId' | 'alsoToRoom'>): string {
  return (!message.alsoToRoom && message.threadId) || message.conversationId;
}

export function mentionsPerson(message: MessageExtras, userId: string): boolean {
  return message.mentionsRoom === true || (message.mentionIds?.includes(userId) ?? false);
}

/** Only what is for particular people can be urgent, so nobody wakes a whole room. */
export function canBeUrgent(
  { senderId, mentionIds }: Pick<Message, 'senderId' | 'mentionIds'>,
  direct: boolean,
): boolean {
  return direct || (mentionIds?.some((id) => id !== senderId) ?? false);
}

export const bodyField = textField.refine(
  (body) => body.length <= limits.messageLength || bodyLength(body) <= limits.messageLength,
  `A message holds at most ${limits.messageLength.toLocaleString('en')} characters.`,
);

export function isBlank(body: string): boolean {
  return !/[^\s\u200B-\u200D\u2060]/.test(body);
}

export const clientIdField = textField.min(1).max(100);

/** Any text will do. One that starts with the time is stored next to other recent ones, which is quicker. */
export const newClientId = (): string => Date.now().toString(36) + nanoid(16);

export const messageContentSchema = z.object({
  body: bodyField.default(''),
  attachmentIds: z
    .array(idField)
    .max(limits.attachmentsPerMessage, `A message holds at most ${limits.attachmentsPerMessage} files.`)
    .default([]),
  threadId: idField.nullish(),
  alsoToRoom: z.boolean().optional(),
  /** A message to quote or, from another conversation, to forward. */
  quoteId: idField.optional(),
  /** Ignored unless the message is in a direct chat, or mentions someone. */
  urgent: z.boolean().optional(),
});

export const sendMessageSchema = messageContentSchema.extend({ conversationId: idField, clientId: clientIdField });
export type SendMessage = z.output<typeof sendMessageSchema>;

export const emojiField = z
  .string()
  .max(32)
  .regex(
    /^(?=.*[\p{Extended_Pictographic}\p{Regional_Indicator}\u20E3])[\p{Extended_Pictographic}\p{Emoji_Component}]+$/u,
    'React with an emoji.',
  );

/** The reactions after one person adds or takes back an emoji. The same list comes back if nothing changes. */
export function withReaction(reactions: Reaction[], emoji: string, userId: string, on: boolean): Reaction[] {
  const current = reactions.find((reaction) => reaction.emoji === emoji);
  if (on === (current?.userIds.includes(userId) ?? false)) return reactions;
  if (!current) return [...reactions, { emoji, userIds: [userId] }];
  const userIds = on ? [...current.userIds, userId] : current.userIds.filter((id) => id !== userId);
  return reactions
    .map((reaction) => (reaction === current ? { emoji, userIds } : reaction))
    .filter((reaction) => reaction.userIds.length > 0);
}
