import { newClientId } from '@bpc/protocol';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { notFound } from '../../../platform/refusals';
import { hashSecret } from '../../../platform/secrets';
import type { Integrations } from '../../integrations';
import type { Messaging } from '../../messaging';
import { findWebhook } from '../store';
import { readSlackPayload } from './slackPayload';

/** Takes requests to incoming webhooks. The webhook is itself the sender, so its messages owe nothing to its maker. */
export class Inlet {
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { messaging: Messaging; integrations: Integrations },
  ) {
    this.limit = platform.rateLimit({ name: 'incoming', uses: 60, seconds: 60 });
  }

  async post(secret: string, raw: string): Promise<void> {
    const { database } = this.platform;
    const { messaging, integrations } = this.features;
    const webhook = await findWebhook(database, 'secretHash', hashSecret(secret));
    if (!webhook?.conversationId) throw notFound('webhook');
    const { id: senderId, name: appName, orgId, conversationId } = webhook;
    await this.limit.use(senderId);
    await integrations.catalogue.require(database, orgId, 'webhook_in');
    for (const body of readSlackPayload(raw))
      await messaging.posting.post({
        conversationId,
        senderId,
        appName,
        body,
        clientId: newClientId(),
        attachmentIds: [],
      });
  }
}
