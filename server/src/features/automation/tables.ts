import type { Webhook, WebhookDelivery } from '@bpc/protocol';

export interface WebhookRow extends Omit<Webhook, 'events' | 'active'> {
  orgId: string;
  /** As JSON. */
  events: string;
  /** An outgoing one's address and signing secret, encrypted. */
  target: string | null;
  /** The hash of the secret in an incoming one's address. */
  secretHash: string | null;
  /** Until then a server is delivering for it, and no other may. */
  busyUntil: string;
}

export interface DeliveryRow extends WebhookDelivery {
  webhookId: string;
  /** The message whose text it holds. */
  messageId: string | null;
  payload: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    webhooks: WebhookRow;
    deliveries: DeliveryRow;
  }
}
