import type { OrganisationEvent, WebhookData, WebhookEvent } from '@bpc/protocol';
import type { Transaction } from '../../../platform/database/database';
import type { Integrations } from '../../integrations';
import { lockWebhooks, outgoingOfRooms, webhooksOf } from '../store';
import type { WebhookRow } from '../tables';
import type { Courier, Parcel } from './courier';

type RoomEvent = Omit<Parcel, 'webhookId'> & { conversationId: string };

export const eventsOf = ({ events }: WebhookRow): WebhookEvent[] => JSON.parse(events) as WebhookEvent[];

const hears = (webhook: WebhookRow, type: Parcel['type']): boolean => eventsOf(webhook).some((each) => each === type);

/** Hands each event to the webhooks that asked for it, in the transaction that causes it. */
export class Events {
  constructor(
    private readonly integrations: Integrations,
    private readonly courier: Courier,
  ) {}

  async tellOrganisation<Type extends OrganisationEvent>(
    tx: Transaction,
    orgId: string,
    type: Type,
    data: WebhookData<Type>,
  ): Promise<void> {
    const webhooks = await webhooksOf(tx, orgId, null);
    const listeners = await this.permitted(
      tx,
      webhooks.filter((webhook) => hears(webhook, type)),
    );
    // All at once, since a transaction with several events could otherwise take these locks in any order.
    if (listeners.length > 0)
      await lockWebhooks(
        tx,
        webhooks.map(({ id }) => id),
      );
    await this.courier.enqueue(
      tx,
      listeners.map(({ id }) => ({ webhookId: id, type, data })),
    );
  }

  async tellRooms(tx: Transaction, events: RoomEvent[]): Promise<void> {
    const rooms = [...new Set(events.map(({ conversationId }) => conversationId))];
    const webhooks = await this.permitted(tx, await outgoingOfRooms(tx, rooms));
    const parcels = events.flatMap((event) =>
      webhooks
        .filter((webhook) => webhook.conversationId === event.conversationId && hears(webhook, event.type))
        .map(({ id }) => ({ ...event, webhookId: id })),
    );
    await this.courier.enqueue(tx, parcels);
  }

  private async permitted(tx: Transaction, webhooks: WebhookRow[]): Promise<WebhookRow[]> {
    const orgIds = new Set(webhooks.map(({ orgId }) => orgId));
    for (const orgId of orgIds)
      if (!(await this.integrations.catalogue.permits(tx, orgId, 'webhook_out'))) orgIds.delete(orgId);
    return webhooks.filter(({ orgId }) => orgIds.has(orgId));
  }
}
