import * as z from 'zod';
import { idField, timestampField } from '../fields';
import { messageContentSchema, messageSchema } from '../messaging/message';

export const syncedDraftSchema = z.object({
  conversationId: idField,
  threadId: idField.nullable(),
  /** Empty in an event means that the draft is gone. */
  body: z.string(),
  /** The device that wrote it, which lets an app know its own writes. */
  deviceId: idField,
});
export type SyncedDraft = z.infer<typeof syncedDraftSchema>;

export const scheduledMessageSchema = messageContentSchema.extend({
  id: idField,
  conversationId: idField,
  sendAt: timestampField,
  /** Why it could not be sent when its time came. It stays listed, to be rescheduled or cancelled. */
  failure: z.string().nullable(),
});
export type ScheduledMessage = z.infer<typeof scheduledMessageSchema>;

export const savedItemSchema = z.object({
  message: messageSchema,
  savedAt: timestampField,
  /** Set until the reminder is due. */
  remindAt: timestampField.nullable(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

export const activityItemSchema = z.object({
  id: z.string(),
  /** `reply` stands for a whole followed thread, by its latest reply; `reaction` for all those on one message. */
  kind: z.enum(['mention', 'reply', 'reaction', 'reminder']),
  at: timestampField,
  message: messageSchema,
  /** For a reply, the message that started the thread. */
  root: messageSchema.optional(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;
