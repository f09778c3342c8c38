import * as z from 'zod';
import type { Me, Person } from './accounts/models';
import type { Organisation } from './accounts/organisation';
import type { CallRecord } from './calls/models';
import { callEvents } from './calls/routes';
import type { Problem } from './errors';
import type { MyDuty } from './hours/models';
import type { LinkSignal } from './media/links';
import type { MeetingCard } from './messaging/card';
import type { ConversationInfo, Standing } from './messaging/conversation';
import { readMarkSchema } from './messaging/conversationRoutes';
import { type Addressing, type Message, type NewMessage, sendMessageSchema } from './messaging/message';
import type { Notice } from './notifications/notice';
import type { PushServices } from './notifications/push';
import type { PersonalList, SyncedDraft } from './personal/models';
import { type Presence, presenceEvents } from './presence/presence';
import type { Task } from './tasks/models';

/** What a client may send. Each takes an optional callback, which gets an `EventAnswer`. */
export const clientEvents = {
  'auth:renew': z.object({ token: z.string().max(2000) }),
  'message:send': sendMessageSchema,
  read: readMarkSchema,
  ...presenceEvents,
  ...callEvents,
} as const;

export type ClientEvent = keyof typeof clientEvents;
export type ClientPayload<Event extends ClientEvent> = z.input<(typeof clientEvents)[Event]>;

export interface EventAnswer {
  error?: Problem;
}

export interface MessageAck {
  clientId: string;
  id: string;
  seq: number;
}

/** A change that mentions someone new or breaks through for them, with whom the message called on before. */
export interface MentionEdit {
  message: NewMessage;
  before: Addressing;
}

/** What the server sends, by event name. */
export interface ServerEvents {
  /** The socket is subscribed to everything. A new epoch means that the data was restored from a backup. */
  ready: { epoch: string };
  /** Sent just before the server closes the socket of a device that was signed out. */
  'session:revoked': null;
  'me:updated': Me;
  'user:updated': Person;
  /** Too many changed to name each. */
  'people:changed': null;
  /** If the subscription is cancelled, the server then closes the socket. */
  'organisation:updated': Organisation;
  'conversation:added': { conversationId: string };
  'conversation:updated': ConversationInfo;
  'conversation:removed': { conversationId: string };
  'message:ack': MessageAck;
  'message:refused': { clientId: string | null; error: Problem };
  'message:new': NewMessage[];
  'message:updated': Message[];
  'message:mentioned': MentionEdit;
  'unread:count': Standing;
  'draft:updated': SyncedDraft;
  /** One of my lists is worth fetching again. */
  'personal:changed': { list: PersonalList };
  'reminder:due': Message;
  /** The list of integrations is worth fetching again. */
  'integrations:changed': null;
  notice: Notice;
  'push:changed': PushServices;
  typing: { conversationId: string; threadId: string | null; userId: string };
  presence: Presence[];
  /** I went on or off duty, or something that decides it changed. */
  'duty:updated': MyDuty;
  /** My summary of an absence is worth fetching again. */
  'away:changed': null;
  /** Whether I am using another device, and not this one. It starts false on each connection. */
  'presence:elsewhere': { active: boolean };
  /** Someone has read a message of mine in this conversation. */
  'seen:changed': { conversationId: string };
  /** Linked customers, my sharing choices and caller cards are worth fetching again. */
  'customers:changed': null;
  /** A task that I may see is new or has changed. */
  'task:updated': Task;
  /** My tasks are worth fetching again: one was deleted, taken from me, or seen. */
  'tasks:changed': null;
  'call:incoming': CallRecord;
  /** Any other news of a record of mine, live or past. */
  'call:state': CallRecord;
  'call:move-offer': CallRecord;
  'call:signal': LinkSignal & { id: string };
  /** Keys that a colleague in the call has pressed. */
  'call:tones': { id: string; tones: string };
  /** My history and its counts are worth fetching again. */
  'calls:changed': null;
  /** My faxes and their count are worth fetching again. */
  'fax:changed': null;
  /** My texts, their threads and their count are worth fetching again. */
  'texts:changed': null;
  /** A meeting that I am invited to is worth fetching again. */
  'meetings:changed': { id: string };
  /** A meeting's card in one of my conversations was posted or has changed. Its message also comes as any other does. */
  'meeting:card': MeetingCard & { conversationId: string; messageId: string };
  /** Contacts, the spam list and the names on numbers are worth fetching again. */
  'contacts:changed': null;
  /** How much of the file that this device is importing has been saved, from 0 to 1. */
  'contacts:importing': { part: number };
}

export type ServerEvent = keyof ServerEvents;
