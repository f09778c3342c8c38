import * as z from 'zod';
import { idField, lineField, nameField, timestampField } from '../fields';

/** What an organisation's webhook can hear. Each has its label in the app's `i18n/en/automation.ts`. */
export const organisationEvents = [
  'call.started',
  'call.answered',
  'call.ended',
  'call.missed',
  'voicemail.received',
  'text.received',
  'text.sent',
  'text.delivered',
  'text.failed',
  'fax.received',
  'fax.delivered',
  'fax.failed',
  'contact.created',
  'contact.updated',
  'contact.deleted',
] as const;
export type OrganisationEvent = (typeof organisationEvents)[number];

/** What only a room's own webhook can hear. */
export const roomEvents = [
  'message.created',
  'message.edited',
  'message.deleted',
  'task.created',
  'task.updated',
  'task.deleted',
] as const;

const eventSchema = z.enum([...organisationEvents, ...roomEvents]);
export type WebhookEvent = z.infer<typeof eventSchema>;

export const webhookSchema = z.object({
  id: idField,
  direction: z.enum(['outgoing', 'incoming']),
  name: z.string(),
  /** Null for the organisation's. */
  conversationId: idField.nullable(),
  /** Where an outgoing one sends. The rest of its address can hold a secret, and is never sent back. */
  host: z.string().nullable(),
  events: z.array(eventSchema),
  /** False while the plan or the allow-list keeps it from working. */
  active: z.boolean(),
  /** Why the latest attempt to deliver failed. */
  error: z.string().nullable(),
  makerId: idField,
  createdAt: timestampField,
});
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookProviders = { outgoing: 'webhook_out', incoming: 'webhook_in' } as const;

/** `secret` is an outgoing webhook's signing secret, or an incoming one's address. It is given only this once. */
export const createdWebhookSchema = webhookSchema.extend({ secret: z.string() });
export type CreatedWebhook = z.infer<typeof createdWebhookSchema>;

export const namedSchema = z.object({ name: nameField });

export const outgoingWebhookSchema = namedSchema.extend({
  url: lineField(2000).pipe(
    z.url({ protocol: /^https?$/, error: 'Enter an address, such as https://example.com/hook.' }),
  ),
  events: z.array(eventSchema).min(1, 'Choose at least one event.').max(eventSchema.options.length),
});
export type OutgoingWebhook = z.infer<typeof outgoingWebhookSchema>;

/** What is left out stays as it is. An incoming webhook has only its name. */
export const webhookChangesSchema = outgoingWebhookSchema.partial();
export type WebhookChanges = z.infer<typeof webhookChangesSchema>;

export const newRoomWebhookSchema = z.discriminatedUnion('direction', [
  outgoingWebhookSchema.extend({ direction: z.literal('outgoing') }),
  namedSchema.extend({ direction: z.literal('incoming') }),
]);
export type NewWebhook = z.infer<typeof newRoomWebhookSchema>;

export const deliverySchema = z.object({
  /** Also its `webhook-id` header, at every attempt. */
  id: idField,
  type: z.enum([...eventSchema.options, 'test']),
  state: z.enum(['pending', 'delivered', 'failed']),
  attempts: z.int(),
  error: z.string().nullable(),
  createdAt: timestampField,
  /** When the next attempt is due. */
  dueAt: timestampField.nullable(),
});
export type WebhookDelivery = z.infer<typeof deliverySchema>;

export const apiTokenSchema = z.object({
  /** Also its id among the person's devices. */
  id: idField,
  name: z.string(),
  createdAt: timestampField,
  lastUsedAt: timestampField.nullable(),
});
export type ApiToken = z.infer<typeof apiTokenSchema>;
