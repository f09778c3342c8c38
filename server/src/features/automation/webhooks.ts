import { isDeepStrictEqual } from 'node:util';
import {
  type CreatedWebhook,
  fillPath,
  limits,
  type NewWebhook,
  organisationEvents,
  Refusal,
  roomEvents,
  routes,
  type Webhook,
  type WebhookChanges,
  type WebhookDelivery,
  type WebhookEvent,
  webhookProviders,
} from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { notFound } from '../../platform/refusals';
import { hashSecret, newSecret } from '../../platform/secrets';
import { audit } from '../accounts';
import type { Integrations } from '../integrations';
import { membersAmong, type Messaging, requireMember, requireOwner, requireUnarchived } from '../messaging';
import type { Courier } from './outgoing/courier';
import { eventsOf } from './outgoing/events';
import { movedTarget, newTarget, targetLost } from './outgoing/targets';
import { deleteWebhook, findWebhook, lockWebhooks, outgoingOfRooms, updateWebhook, webhooksOf } from './store';
import type { WebhookRow } from './tables';

type Change = 'added' | 'changed' | 'removed' | 'dropped';
type Described = Pick<WebhookRow, 'id' | 'orgId' | 'conversationId' | 'direction' | 'name' | 'host'>;

/** The audit log's action, and the room's system line. */
const reports = {
  outgoing: {
    added: ['webhook.added', 'webhook_added'],
    changed: ['webhook.changed', 'webhook_changed'],
    removed: ['webhook.removed', 'webhook_removed'],
  },
  incoming: {
    added: ['app.added', 'app_added'],
    changed: ['app.changed', 'webhook_changed'],
    removed: ['app.removed', 'app_removed'],
  },
} as const;
const dropped = ['webhook.dropped', 'webhook_dropped'] as const;

function toWebhook(row: WebhookRow, active: boolean): Webhook {
  const { id, direction, name, conversationId, host, error, makerId, createdAt } = row;
  return { id, direction, name, conversationId, host, events: eventsOf(row), active, error, makerId, createdAt };
}

/** The chosen events as they are stored. */
function storedEvents(chosen: WebhookEvent[], roomId: string | null): string {
  const offered: readonly WebhookEvent[] = roomId ? roomEvents : organisationEvents;
  if (!chosen.every((event) => offered.includes(event)))
    throw new Refusal('invalid', `events: Choose from ${offered.join(', ')}.`);
  return JSON.stringify(offered.filter((event) => chosen.includes(event)));
}

/** Adding, changing and removing webhooks. A room's are its owner's to manage, and the others the administrators'. */
export class Webhooks {
  private readonly sendLimit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { messaging: Messaging; integrations: Integrations },
    private readonly courier: Courier,
  ) {
    this.sendLimit = platform.rateLimit({ name: 'webhook-sends', uses: 60, seconds: 60 });
    // The room is told afterwards, since its ledger is open while someone leaves.
    const farewell: JobKind<[Described, string]> = platform.jobs.define(
      'webhook-dropped',
      ([webhook, makerId]: [Described, string]) =>
        platform.database.write(async (tx) => {
          await this.report(tx, webhook, 'dropped', makerId);
          await farewell.cancel(tx, webhook.id);
        }),
    );
    // Otherwise someone who was removed would go on reading the room at their own address.
    features.messaging.signals.memberLeft.listen(async (tx, { conversationId, userId }) => {
      for (const { id, orgId, direction, name, host, makerId } of await outgoingOfRooms(tx, [conversationId])) {
        if (makerId !== userId) continue;
        await deleteWebhook(tx, id);
        await farewell.schedule(tx, [{ id, orgId, conversationId, direction, name, host }, userId], { key: id });
      }
    });
  }

  async list(db: Handle, { orgId, userId }: Caller, roomId: string | null): Promise<Webhook[]> {
    if (roomId) await requireMember(db, roomId, userId);
    const permitted = await this.features.integrations.catalogue.permitted(db, orgId);
    const rows = await webhooksOf(db, orgId, roomId);
    return rows.map((row) => toWebhook(row, permitted.includes(webhookProviders[row.direction])));
  }

  async create({ orgId, userId }: Caller, roomId: string | null, wanted: NewWebhook): Promise<CreatedWebhook> {
    const { database, clock } = this.platform;
    const { direction, name } = wanted;
    const { secret, ...ends } = await this.makeEnds(wanted, roomId);
    return database.write(async (tx) => {
      await this.lockOwnRoom(tx, roomId, userId);
      await this.features.integrations.catalogue.require(tx, orgId, webhookProviders[direction]);
      if ((await webhooksOf(tx, orgId, roomId)).length >= limits.webhooks)
        throw new Refusal('limit_reached', `There can be at most ${limits.webhooks} webhooks here. Remove one first.`);
      const row: WebhookRow = {
        ...{ id: orderedId(), orgId, conversationId: roomId, makerId: userId, direction, name, ...ends },
        error: null,
        busyUntil: '',
        createdAt: timestamp(clock),
      };
      await insertRows(tx, 'webhooks', [row]);
      await this.report(tx, row, 'added', userId);
      return { ...toWebhook(row, true), secret };
    });
  }

  update(caller: Caller, id: string, { name, url, events }: WebhookChanges): Promise<Webhook> {
    const { orgId, userId } = caller;
    return this.platform.database.write(async (tx) => {
      const { conversationId, direction } = await this.requireManaged(tx, caller, id);
      await this.lockOwnRoom(tx, conversationId, userId);
      await this.features.integrations.catalogue.require(tx, orgId, webhookProviders[direction]);
      const [old] = await lockWebhooks(tx, [id]);
      if (!old) throw notFound('webhook');
      if (!old.target && (url ?? events))
        throw new Refusal('invalid', direction === 'incoming' ? 'An incoming webhook has only a name.' : targetLost);
      const row = {
        ...old,
        name: name ?? old.name,
        events: events ? storedEvents(events, conversationId) : old.events,
      };
      // Whoever gives the address becomes its maker, so that it goes when they leave the room.
      if (url && old.target)
        Object.assign(row, await movedTarget(this.platform, old.target, url), { makerId: userId, error: null });
      if (!isDeepStrictEqual(row, old)) {
        await updateWebhook(tx, id, row);
        await this.report(tx, row, 'changed', userId);
      }
      return toWebhook(row, true);
    });
  }

  /** Whatever the plan, so that nobody is left with one that they cannot be rid of. */
  remove(caller: Caller, id: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      const webhook = await this.requireManaged(tx, caller, id);
      // The room's lock comes before the webhook's, as it does for a message.
      const rooms = webhook.conversationId ? [webhook.conversationId] : [];
      await this.features.messaging.ledgers.within(tx, (ledger) => ledger.lock(rooms));
      if (await deleteWebhook(tx, id)) await this.report(tx, webhook, 'removed', caller.userId);
    });
  }

  async deliveries(caller: Caller, id: string): Promise<WebhookDelivery[]> {
    await this.requireManaged(this.platform.database, caller, id);
    return this.courier.log(id);
  }

  test(caller: Caller, id: string): Promise<void> {
    return this.send(caller, id, (tx) =>
      this.courier.enqueue(tx, [{ webhookId: id, type: 'test', data: { webhookId: id } }]),
    );
  }

  redeliver(caller: Caller, id: string, deliveryId: string): Promise<void> {
    return this.send(caller, id, (tx) => this.courier.redeliver(tx, id, deliveryId));
  }

  private async lockOwnRoom(tx: Transaction, roomId: string | null, userId: string): Promise<void> {
    if (!roomId) return;
    await this.features.messaging.ledgers.within(tx, async (ledger) => {
      const room = await ledger.lockAsMember(roomId, userId);
      requireOwner(room, userId);
      requireUnarchived(room);
    });
  }

  private async send(caller: Caller, id: string, work: (tx: Transaction) => Promise<void>): Promise<void> {
    await this.sendLimit.use(caller.userId);
    await this.platform.database.write(async (tx) => {
      const { direction } = await this.requireManaged(tx, caller, id);
      if (direction === 'incoming') throw new Refusal('invalid', 'An incoming webhook sends nothing.');
      await this.features.integrations.catalogue.require(tx, caller.orgId, 'webhook_out');
      await work(tx);
    });
  }

  private async makeEnds(
    wanted: NewWebhook,
    roomId: string | null,
  ): Promise<Pick<WebhookRow, 'host' | 'target' | 'secretHash' | 'events'> & { secret: string }> {
    if (wanted.direction === 'incoming') {
      const secret = newSecret();
      const address = this.platform.config.publicUrl + fillPath(routes.postByWebhook, { secret });
      return { host: null, target: null, secretHash: hashSecret(secret), events: '[]', secret: address };
    }
    const events = storedEvents(wanted.events, roomId);
    return { ...(await newTarget(this.platform, wanted.url)), secretHash: null, events };
  }

  private async requireManaged(db: Handle, { orgId, userId, role }: Caller, id: string): Promise<WebhookRow> {
    const webhook = await findWebhook(db, 'id', id);
    if (webhook?.orgId !== orgId) throw notFound('webhook');
    const roomId = webhook.conversationId;
    const maySee = roomId ? (await membersAmong(db, roomId, [userId])).length > 0 : role === 'admin';
    if (!maySee) throw notFound('webhook');
    for (const room of await this.features.messaging.lookups.findConversations(db, roomId ? [roomId] : []))
      requireOwner(room, userId);
    return webhook;
  }

  /** The audit log names no room, since administrators may not know of private ones. */
  private async report(tx: Transaction, webhook: Described, change: Change, actorId: string): Promise<void> {
    const { messaging, integrations } = this.features;
    const { id, orgId, conversationId, direction, name, host } = webhook;
    const [action, type] = change === 'dropped' ? dropped : reports[direction][change];
    await audit(tx, this.platform.clock, [{ orgId, actorId, action, subjectId: id, details: { name, to: host } }]);
    if (!conversationId) return integrations.catalogue.announce(tx, orgId);
    await messaging.ledgers.within(tx, async (ledger) => {
      await ledger.lock([conversationId]);
      const room = ledger.conversation(conversationId);
      ledger.note(room, actorId, { type, name });
      ledger.amend(room, { relayed: flag((await outgoingOfRooms(tx, [conversationId])).length > 0) });
    });
  }
}
