import * as z from 'zod';
import { callEvents } from './calls/routes';
import { readMarkSchema } from './messaging/conversationRoutes';
import { sendMessageSchema } from './messaging/message';
import { presenceEvents } from './presence/presence';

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
