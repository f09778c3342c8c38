// Apart from the rules that use its types, so that the app loads none of it.
import * as z from 'zod';
import { idField } from '../fields';
import { notifySchema } from '../messaging/conversation';
import { messageSchema } from '../messaging/message';

/** Whom a message calls on. */
export const addressingSchema = messageSchema.pick({ mentionIds: true, mentionsRoom: true, urgentFor: true });
export type Addressing = z.infer<typeof addressingSchema>;

const attentionEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message'),
    message: messageSchema,
    before: addressingSchema.optional().describe('For an edit, the message as it was'),
    notify: notifySchema.describe("The person's setting for the conversation"),
    direct: z.boolean(),
    following: z.boolean().describe("Whether they follow the message's thread"),
  }),
  z.object({ type: z.literal('reminder') }),
  z.object({ type: z.literal('meeting'), hostId: idField }),
  z.object({
    type: z.literal('task').describe('A task was assigned to the person'),
    through: z.boolean().describe('Its giver or its room always gets through'),
  }),
  z.object({ type: z.literal('away').describe('The summary of an absence') }),
  z.object({
    type: z
      .enum(['call', 'callOver', 'missedCall', 'voicemail', 'fax', 'text'])
      .describe('`callOver` is a call that has stopped ringing, and was not missed'),
    through: z
      .boolean()
      .optional()
      .describe('It was let through to someone off duty: it is urgent, or from someone who always gets through'),
  }),
]);
export type AttentionEvent = z.infer<typeof attentionEventSchema>;

/** Something other than a message that may deserve a person's attention, in the server's words. */
export const noticeSchema = z.object({
  id: z.string().describe('The same each time that this is sent, so that a device alerts once'),
  event: attentionEventSchema,
  tag: z.string().describe('It replaces an earlier alert with the same tag'),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The page that a tap opens, starting with `/app/`'),
  callId: idField.optional(),
  ringSeconds: z.number().optional().describe('For a ringing call, how much longer it rings'),
  preview: z
    .object({ title: z.string(), body: z.string() })
    .partial()
    .optional()
    .describe('Fuller words, for inside the app and for those who have asked for previews'),
  parting: z
    .string()
    .optional()
    .describe('A device that may not alert loses the earlier alert with the tag. A browser shows these words briefly'),
});
export type Notice = z.infer<typeof noticeSchema>;
