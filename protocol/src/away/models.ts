import * as z from 'zod';
import { callRecordSchema } from '../calls/models';
import { faxSchema } from '../fax/models';
import { timestampField } from '../fields';
import { messageSchema } from '../messaging/message';
import { textThreadSchema } from '../texts/models';
import { taskSchema } from '../tasks/models';

/** In the order shown. Only `needsYou` is worth a notification. */
export const awaySections = ['needsYou', 'cover', 'rooms'] as const;

/** The tag of the summary's notification. */
export const awayTag = 'away';

const itemSchema = z.object({
  id: z.string(),
  section: z.enum(awaySections),
  /** When the newest thing that it stands for happened. */
  at: timestampField,
  /** How many things it stands for. */
  count: z.int(),
});

export const awayItemSchema = z.discriminatedUnion('type', [
  itemSchema.extend({
    type: z.literal('message'),
    /** A mention is one message. The others stand for all that is unread in their place, by the newest. */
    why: z.enum(['direct', 'mention', 'thread', 'room']),
    message: messageSchema,
    /** It, or another that it stands for, broke through to me. */
    urgent: z.boolean(),
  }),
  itemSchema.extend({ type: z.literal('task'), task: taskSchema }),
  itemSchema.extend({ type: z.literal('fax'), fax: faxSchema }),
  itemSchema.extend({ type: z.literal('call'), call: callRecordSchema }),
  itemSchema.extend({ type: z.literal('text'), thread: textThreadSchema }),
]);
export type AwayItem = z.infer<typeof awayItemSchema>;
export type AwayItemOf<Type extends AwayItem['type']> = Extract<AwayItem, { type: Type }>;

/** From `since`, up to but not including `until`. */
export const absenceSchema = z.object({ since: timestampField, until: timestampField });
export type Absence = z.infer<typeof absenceSchema>;

export const awaySummarySchema = z.object({
  absence: absenceSchema.nullable(),
  /** Newest first within each section. */
  items: z.array(awayItemSchema),
  /** A section is longer than is shown. The rest move up as items clear. */
  more: z.boolean(),
});
export type AwaySummary = z.infer<typeof awaySummarySchema>;
