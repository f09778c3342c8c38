// Fields are picked one by one, so that nothing new reaches an outside system by oversight.
import * as z from 'zod';
import { callRecordSchema } from '../calls/models';
import { contactSchema } from '../contacts/models';
import { faxSchema } from '../fax/models';
import { idField } from '../fields';
import { messageSchema } from '../messaging/message';
import { taskSchema } from '../tasks/models';
import { smsMessageSchema } from '../texts/models';
import type { WebhookDelivery } from './models';

const parties = { userId: true, direction: true, localNumber: true, remoteNumber: true, simulated: true } as const;
const remoteName = z.string().nullable();

const call = callRecordSchema
  .pick({ ...parties, label: true, state: true, reason: true, startedAt: true, answeredAt: true, durationSec: true })
  .extend({ callId: idField, remoteName });
const text = smsMessageSchema.pick({
  ...{ id: true, userId: true, direction: true, fromNumber: true, toNumber: true, body: true, segments: true },
  ...{ status: true, failure: true, autoReply: true, simulated: true, createdAt: true },
});
const fax = faxSchema
  .pick({ ...parties, id: true, pages: true, status: true, error: true, attempts: true, createdAt: true })
  .extend({ remoteName });
const contact = contactSchema.pick({ id: true, name: true, title: true, company: true, email: true, numbers: true });
const message = messageSchema
  .pick({ id: true, conversationId: true, threadId: true, senderId: true, body: true, createdAt: true })
  .extend({
    senderName: z.string().nullable(),
    text: z.string().describe('The body without its markup'),
    fileNames: z.array(z.string()),
  });

/** The `data` of each event that an outgoing webhook sends. */
export const webhookPayloads = {
  'call.started': call,
  'call.answered': call,
  'call.ended': call,
  'call.missed': call,
  'voicemail.received': call,
  'text.received': text,
  'text.sent': text,
  'text.delivered': text,
  'text.failed': text,
  'fax.received': fax,
  'fax.delivered': fax,
  'fax.failed': fax,
  'contact.created': contact,
  'contact.updated': contact,
  'contact.deleted': contact,
  'message.created': message,
  'message.edited': message,
  'message.deleted': message,
  'task.created': taskSchema,
  'task.updated': taskSchema,
  'task.deleted': taskSchema.pick({ id: true, conversationId: true }),
  test: z.object({ webhookId: idField }),
} as const satisfies Record<WebhookDelivery['type'], z.ZodType>;

export type WebhookData<Type extends WebhookDelivery['type']> = z.infer<(typeof webhookPayloads)[Type]>;
