import type { WebhookData, WebhookDelivery } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import { day, hour, minute, second, timestamp } from '../../../platform/clock';
import { insertRows } from '../../../platform/database/bulk';
import type { Transaction } from '../../../platform/database/database';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import { notFound } from '../../../platform/refusals';
import type { Integrations } from '../../integrations';
import { lockWebhooks, updateWebhook } from '../store';
import type { DeliveryRow, WebhookRow } from '../tables';
import { deleteFinishedBefore, latestDeliveries, nextDelivery, trimDeliveries, updateDelivery } from './store';
import { sendTo, targetLost } from './targets';

export interface Parcel {
  webhookId: string;
  type: WebhookDelivery['type'];
  data: WebhookData<WebhookDelivery['type']>;
  messageId?: string;
}

const retryDelays = [5 * second, minute, 5 * minute, 30 * minute, 2 * hour, 5 * hour, 10 * hour];
const logLength = 100;
const logLifeMs = 7 * day;
const maxPending = 5000;
/** Longer than the guarded client waits. */
const leaseMs = 30 * second;
/** A quarter of the jobs that run at once, so that receivers which hang leave room for all other work. */
const maxSending = 8;
const stopped = 'Not sent, because the plan or the allow-list has stopped webhooks.';

/** Delivers events. A webhook has one job and one request under way, however much waits for it. */
export class Courier {
  private readonly job: JobKind<string>;
  private sending = 0;

  constructor(
    private readonly platform: Platform,
    private readonly integrations: Integrations,
  ) {
    this.job = platform.jobs.define('webhook', (webhookId: string) => this.run(webhookId));
  }

  async enqueue(tx: Transaction, parcels: Parcel[]): Promise<void> {
    if (parcels.length === 0) return;
    const now = timestamp(this.platform.clock);
    // The lock keeps an attempt that is just ending from putting the job off past these.
    const locked = await lockWebhooks(tx, [...new Set(parcels.map(({ webhookId }) => webhookId))]);
    const ids = locked.map(({ id }) => id);
    const rows = parcels
      .filter(({ webhookId }) => ids.includes(webhookId))
      .map(({ webhookId, type, data, messageId = null }): DeliveryRow => {
        const payload = JSON.stringify({ type, timestamp: now, data });
        const fresh = { state: 'pending', attempts: 0, error: null, dueAt: now, createdAt: now } as const;
        return { id: orderedId(), webhookId, type, messageId, payload, ...fresh };
      });
    await insertRows(tx, 'deliveries', rows);
    for (const webhook of locked) if (webhook.busyUntil <= now) await this.runAt(tx, webhook.id, now);
  }

  async redeliver(tx: Transaction, webhookId: string, id: string): Promise<void> {
    const dueAt = timestamp(this.platform.clock);
    await lockWebhooks(tx, [webhookId]);
    if (!(await updateDelivery(tx, { id, webhookId }, { state: 'pending', dueAt }))) throw notFound('delivery');
    await this.runAt(tx, webhookId, dueAt);
  }

  log(webhookId: string): Promise<WebhookDelivery[]> {
    return latestDeliveries(this.platform.database, webhookId, logLength);
  }

  sweep(): Promise<void> {
    return deleteFinishedBefore(this.platform.database, timestamp(this.platform.clock, -logLifeMs));
  }

  /** Without a moment, nothing waits. */
  private async runAt(tx: Transaction, webhookId: string, moment?: string | null): Promise<void> {
    if (!moment) return;
    const at = moment > timestamp(this.platform.clock) ? moment : undefined;
    await this.job.schedule(tx, webhookId, { at, key: webhookId });
  }

  private async run(webhookId: string): Promise<void> {
    const { database, clock } = this.platform;
    if (this.sending >= maxSending) return database.write((tx) => this.runAt(tx, webhookId, timestamp(clock, second)));
    this.sending += 1;
    try {
      const taken = await database.write((tx) => this.take(tx, webhookId));
      if (!taken) return;
      const [{ orgId, target }, delivery] = taken;
      const permitted = await this.integrations.catalogue.permits(database, orgId, 'webhook_out');
      const reason = permitted ? targetLost : stopped;
      const error = permitted && target ? await sendTo(this.platform, target, delivery.id, delivery.payload) : reason;
      await database.write((tx) => this.record(tx, delivery, error));
    } finally {
      this.sending -= 1;
    }
  }

  private async take(tx: Transaction, webhookId: string): Promise<[WebhookRow, DeliveryRow] | undefined> {
    const { clock } = this.platform;
    const [webhook] = await lockWebhooks(tx, [webhookId]);
    const delivery = await nextDelivery(tx, webhookId);
    if (!webhook || !delivery?.dueAt) return undefined;
    const notBefore = webhook.busyUntil > delivery.dueAt ? webhook.busyUntil : delivery.dueAt;
    if (notBefore > timestamp(clock)) return void (await this.runAt(tx, webhookId, notBefore));
    await updateWebhook(tx, webhookId, { busyUntil: timestamp(clock, leaseMs) });
    return [webhook, delivery];
  }

  private async record(tx: Transaction, delivery: DeliveryRow, error: string | null): Promise<void> {
    const { webhookId, attempts, type } = delivery;
    const delayMs =
      error && ![stopped, targetLost].includes(error) && type !== 'test' ? retryDelays[attempts] : undefined;
    const dueAt = delayMs ? timestamp(this.platform.clock, delayMs) : null;
    const state = dueAt ? 'pending' : error ? 'failed' : 'delivered';
    await updateWebhook(tx, webhookId, { busyUntil: '', error });
    await updateDelivery(tx, delivery, { state, error, dueAt, attempts: attempts + 1 });
    await trimDeliveries(tx, webhookId, 'pending', maxPending);
    await trimDeliveries(tx, webhookId, 'finished', logLength);
    await this.runAt(tx, webhookId, (await nextDelivery(tx, webhookId))?.dueAt);
  }
}
