import * as z from 'zod';
import { idField, idParams, lineField, listOf, textField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { smsMessageSchema, textLineSchema, textThreadSchema } from './models';
import { segmentsOf, textTooLong } from './segments';

const partyField = textField.min(1).max(2 * limits.nameLength);

const newTextSchema = z.object({
  to: lineField(100).min(1, 'Give a number.'),
  body: textField
    .refine((body) => body.trim() !== '', 'Write something to send.')
    .refine((body) => segmentsOf(body) <= limits.textSegments, textTooLong),
  /** Chosen by the sender, so that a repeated request sends once. */
  clientId: lineField(100).min(1).optional(),
});
export type NewText = z.infer<typeof newTextSchema>;

const pageSchema = z.object({ before: idField.optional() });
const textQuerySchema = pageSchema.extend({ with: partyField.optional() });
export type TextQuery = z.infer<typeof textQuerySchema>;

export const textRoutes = {
  sendText: {
    method: 'POST',
    path: '/sms',
    summary: 'Send a text from my business number',
    feature: 'sms',
    body: newTextSchema,
    response: smsMessageSchema,
  },
  retryText: {
    method: 'POST',
    path: '/sms/:id/retry',
    summary: 'Send a failed text again',
    feature: 'sms',
    params: idParams,
    response: smsMessageSchema,
  },
  listTexts: {
    method: 'GET',
    path: '/sms',
    summary: 'My texts, newest first: all of them, or those with one party',
    query: textQuerySchema,
    response: listOf(smsMessageSchema),
  },
  listTextThreads: {
    method: 'GET',
    path: '/sms/threads',
    summary: 'My threads, by their newest text',
    query: pageSchema,
    response: listOf(textThreadSchema),
  },
  getTextLine: {
    method: 'GET',
    path: '/sms/line',
    summary: 'Who a party is, whether they have opted out, and the number that I would text them from',
    query: z.object({ with: partyField }),
    response: textLineSchema,
  },
  summariseTexts: {
    method: 'GET',
    path: '/sms/summary',
    summary: 'How many texts I have not seen, and whether I have any at all',
    response: z.object({ unseen: z.int(), any: z.boolean() }),
  },
  markTextsSeen: {
    method: 'POST',
    path: '/sms/seen',
    summary: 'Mark a thread as seen, up to one of its texts',
    body: z.object({ with: partyField, upTo: idField }),
  },
} as const satisfies Record<string, Route>;
