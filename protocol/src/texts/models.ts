import * as z from 'zod';
import { remoteSchema } from '../calls/models';
import { idField, timestampField } from '../fields';

/** Stands for the number of a sender who gave none. */
export const withheldSender = 'withheld';

export const smsMessageSchema = z.object({
  /** Ids rise with time, so they also give the order. */
  id: idField,
  userId: idField,
  direction: z.enum(['inbound', 'outbound']),
  /** A number, a sender's name, or `withheld`. */
  fromNumber: z.string(),
  toNumber: z.string(),
  body: z.string(),
  segments: z.int(),
  status: z.enum(['queued', 'sent', 'delivered', 'failed', 'received']),
  failure: z.enum(['undeliverable', 'opted_out', 'not_in_plan', 'restored']).nullable(),
  autoReply: z.boolean(),
  seen: z.boolean(),
  simulated: z.boolean(),
  createdAt: timestampField,
});
export type SmsMessage = z.infer<typeof smsMessageSchema>;

const partySchema = remoteSchema.extend({
  /** Names the thread in requests: a number, a sender's name, or `withheld`. */
  with: z.string(),
});
export type TextParty = z.infer<typeof partySchema>;

/** One person's texts with one outside party. */
export const textThreadSchema = partySchema.extend({ last: smsMessageSchema, unseen: z.int() });
export type TextThread = z.infer<typeof textThreadSchema>;

/** How things stand for writing to a party, whether or not there are texts with them yet. */
export const textLineSchema = partySchema.extend({
  /** The number that a text to them would come from. */
  fromNumber: z.string().nullable(),
  optedOut: z.boolean(),
  simulated: z.boolean(),
});
export type TextLine = z.infer<typeof textLineSchema>;

/** The page of a thread in the app. */
export const textThreadPath = (party: string): string => `/app/texts/thread?with=${encodeURIComponent(party)}`;
