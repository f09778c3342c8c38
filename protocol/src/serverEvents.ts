// The app needs only the types of this file, so its schemas are exported as values by `@bpc/protocol/openapi` alone.
import * as z from 'zod';
import { meSchema, personSchema } from './accounts/models';
import { organisationSchema } from './accounts/organisation';
import { callRecordSchema } from './calls/models';
import { problemSchema } from './errors';
import { idField, positionField } from './fields';
import { myDutySchema } from './hours/models';
import { linkSignalSchema } from './media/links';
import { meetingCardSchema } from './messaging/card';
import { conversationInfoSchema, standingSchema } from './messaging/conversation';
import { messageSchema } from './messaging/message';
import { addressingSchema, noticeSchema } from './notifications/noticeSchema';
import { pushServicesSchema } from './notifications/push';
import { syncedDraftSchema } from './personal/models';
import { presenceSchema } from './presence/presence';
import { taskSchema } from './tasks/models';

export const eventAnswerSchema = z.object({ error: problemSchema.optional() });
export type EventAnswer = z.infer<typeof eventAnswerSchema>;

const messageAckSchema = z.object({ clientId: z.string(), id: idField, seq: positionField });
export type MessageAck = z.infer<typeof messageAckSchema>;

export const newMessageSchema = messageSchema.extend({
  followerIds: z.array(idField).optional().describe('For a reply, who followed its thread, so that apps can count it'),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

const mentionEditSchema = z.object({
  message: newMessageSchema,
  before: addressingSchema.describe('Whom the message called on before'),
});
export type MentionEdit = z.infer<typeof mentionEditSchema>;

const personalListSchema = z.enum(['activity', 'saved', 'scheduled']);
export type PersonalList = z.infer<typeof personalListSchema>;

const onConversation = z.object({ conversationId: idField });
const stale = (what: string): z.ZodNull => z.null().describe(`Fetch ${what} again`);

/** What the server sends, by event name. */
export const serverEvents = {
  ready: z
    .object({ epoch: z.string() })
    .describe('The socket is subscribed to everything. A new epoch means that the data was restored from a backup'),
  'session:revoked': z.null().describe('This device was signed out. The server then closes the socket'),
  'me:updated': meSchema.describe('My profile or settings changed'),
  'user:updated': personSchema.describe('A colleague is new or has changed'),
  'people:changed': z.null().describe('Too many colleagues changed to name each'),
  'organisation:updated': organisationSchema.describe(
    'The organisation changed. If its subscription is cancelled, the server then closes the socket',
  ),
  'conversation:added': onConversation.describe('I am now in this conversation'),
  'conversation:updated': conversationInfoSchema.describe('A conversation of mine changed'),
  'conversation:removed': onConversation.describe('I am no longer in this conversation'),
  'message:ack': messageAckSchema.describe('My message is durable'),
  'message:refused': z
    .object({ clientId: z.string().nullable(), error: problemSchema })
    .describe('My message was not stored'),
  'message:new': z.array(newMessageSchema).describe('New messages, all of one conversation'),
  'message:updated': z.array(messageSchema).describe('Changed or deleted messages, all of one conversation'),
  'message:mentioned': mentionEditSchema.describe('A change mentions me for the first time, or breaks through for me'),
  'unread:count': standingSchema.describe('My read mark, counts or settings changed, other than by a `message:new`'),
  'draft:updated': syncedDraftSchema.describe('A draft of mine changed'),
  'personal:changed': z.object({ list: personalListSchema }).describe('Fetch this list of mine again'),
  'reminder:due': messageSchema.describe('The reminder for a saved message is due'),
  'integrations:changed': stale('the integrations'),
  notice: noticeSchema.describe('Something other than a message may deserve my attention'),
  'push:changed': pushServicesSchema.describe('A kind of push was switched on or off'),
  typing: onConversation.extend({ threadId: idField.nullable(), userId: idField }).describe('A colleague is typing'),
  presence: z.array(presenceSchema).describe('The presence of people whom this socket watches'),
  'duty:updated': myDutySchema.describe('I went on or off duty, or something that decides it changed'),
  'away:changed': stale('my summary of an absence'),
  'presence:elsewhere': z
    .object({ active: z.boolean() })
    .describe('Whether I am using another device, and not this one. It starts false on each connection'),
  'seen:changed': onConversation.describe('Someone has read a message of mine in this conversation'),
  'customers:changed': stale('linked customers, my sharing choices and caller cards'),
  'task:updated': taskSchema.describe('A task that I may see is new or has changed'),
  'tasks:changed': z.null().describe('A task was deleted, taken from me, or seen'),
  'call:incoming': callRecordSchema.describe('A call is ringing for me'),
  'call:state': callRecordSchema.describe('Any other news of a call of mine, live or past'),
  'call:move-offer': callRecordSchema.describe('My other device offers its call'),
  'call:signal': linkSignalSchema.extend({ id: idField }).describe('WebRTC signalling from the other end of a link'),
  'call:tones': z.object({ id: idField, tones: z.string() }).describe('Keys that a colleague in the call has pressed'),
  'calls:changed': stale('my call history and its counts'),
  'fax:changed': stale('my faxes and their count'),
  'texts:changed': stale('my texts, their threads and their count'),
  'meetings:changed': z.object({ id: idField }).describe('Fetch this meeting again'),
  'meeting:card': meetingCardSchema
    .extend({ conversationId: idField, messageId: idField })
    .describe("A meeting's card was posted or has changed. Its message also comes as any other does"),
  'contacts:changed': stale('contacts, the spam list and the names on numbers'),
  'contacts:importing': z
    .object({ part: z.number() })
    .describe('How much of the file that this device is importing has been saved, from 0 to 1'),
} as const;

export type ServerEvent = keyof typeof serverEvents;
export type ServerEvents = { [Event in ServerEvent]: z.infer<(typeof serverEvents)[Event]> };
