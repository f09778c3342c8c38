import * as z from 'zod';
import { roomEvents } from '../automation/models';
import { webhookPayloads } from '../automation/payloads';
import { timestampField } from '../fields';
import type { Components } from './components';
import { json } from './operation';

const parameters = Object.entries({
  'webhook-id': 'The same at every attempt to deliver one event',
  'webhook-timestamp': 'When this attempt was made, in seconds since 1970',
  'webhook-signature': 'Signed to Standard Webhooks, with the secret that was given when the webhook was added',
}).map(([name, description]) => ({ name, in: 'header', required: true, description, schema: { type: 'string' } }));

function summaryOf(type: string): string {
  if (type === 'test') return 'Sent to any outgoing webhook, on request';
  return `Sent to ${roomEvents.some((event) => event === type) ? "a room's" : "the organisation's"} outgoing webhooks`;
}

export function describeWebhooks(components: Components): Record<string, object> {
  const described = Object.entries(webhookPayloads).map(([type, data]): [string, object] => {
    const body = components.convert(z.object({ type: z.literal(type), timestamp: timestampField, data }), 'output');
    const responses = { '2XX': { description: 'Received. Any other answer is a failed attempt' } };
    const requestBody = { required: true, ...json(body) };
    return [type, { post: { summary: summaryOf(type), security: [], parameters, requestBody, responses } }];
  });
  return Object.fromEntries(described);
}
