import * as z from 'zod';
import { passwordAgainSchema } from '../accounts/routes';
import { idField, idParams, listOf } from '../fields';
import type { Route } from '../route';
import {
  apiTokenSchema,
  createdWebhookSchema,
  deliverySchema,
  namedSchema,
  newRoomWebhookSchema,
  outgoingWebhookSchema,
  webhookChangesSchema,
  webhookSchema,
} from './models';

export const automationRoutes = {
  listWebhooks: {
    method: 'GET',
    path: '/webhooks',
    summary: "The organisation's outgoing webhooks",
    access: 'admin',
    response: listOf(webhookSchema),
  },
  createWebhook: {
    method: 'POST',
    path: '/webhooks',
    summary: 'Send events about outside calls and contacts to an address',
    access: 'admin',
    feature: 'integrations',
    body: outgoingWebhookSchema,
    response: createdWebhookSchema,
  },
  listRoomWebhooks: {
    method: 'GET',
    path: '/conversations/:id/webhooks',
    summary: "A room's webhooks, for any of its members",
    params: idParams,
    response: listOf(webhookSchema),
  },
  createRoomWebhook: {
    method: 'POST',
    path: '/conversations/:id/webhooks',
    summary: 'Add a webhook to a room that I own, and tell the room',
    feature: 'integrations',
    inPerson: true,
    params: idParams,
    body: newRoomWebhookSchema,
    response: createdWebhookSchema,
  },
  updateWebhook: {
    method: 'PATCH',
    path: '/webhooks/:id',
    summary: "Change a webhook's name, address or events. Its secret stays the same",
    feature: 'integrations',
    inPerson: true,
    params: idParams,
    body: webhookChangesSchema,
    response: webhookSchema,
  },
  removeWebhook: {
    method: 'DELETE',
    path: '/webhooks/:id',
    summary: "Remove a webhook: a room's as its owner, or the organisation's as an administrator",
    params: idParams,
  },
  testWebhook: {
    method: 'POST',
    path: '/webhooks/:id/test',
    summary: 'Send a test event',
    feature: 'integrations',
    params: idParams,
  },
  listDeliveries: {
    method: 'GET',
    path: '/webhooks/:id/deliveries',
    summary: "An outgoing webhook's latest deliveries, newest first",
    params: idParams,
    response: listOf(deliverySchema),
  },
  redeliver: {
    method: 'POST',
    path: '/webhooks/:id/deliveries/:deliveryId/retry',
    summary: 'Send an event again now, under the same id',
    feature: 'integrations',
    params: idParams.extend({ deliveryId: idField }),
  },
  postByWebhook: {
    method: 'POST',
    path: '/hooks/:secret',
    summary: "Post to a room with Slack's payload, as JSON or as the form field `payload`. It answers `ok`",
    access: 'public',
    params: z.object({ secret: z.string() }),
    bytes: true,
  },
  listApiTokens: { method: 'GET', path: '/api-tokens', summary: 'My API tokens', response: listOf(apiTokenSchema) },
  createApiToken: {
    method: 'POST',
    path: '/api-tokens',
    summary:
      'Make a bearer token, which is given only this once. Removing its device revokes it. Forbidden without my password, unless I have just signed in',
    feature: 'integrations',
    inPerson: true,
    body: namedSchema.extend(passwordAgainSchema.shape),
    response: apiTokenSchema.extend({ secret: z.string() }),
  },
} as const satisfies Record<string, Route>;
