import { type List, routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import { addressOf } from '../../platform/http/provenance';
import type { Platform } from '../../platform/platform';
import type { Automation } from './automation';

const maxPayloadBytes = 128 * 1024;

const whole = async <Item>(items: Promise<Item[]>): Promise<List<Item>> => ({ items: await items, more: false });

export async function serveAutomation(automation: Automation, { database }: Platform, api: Api): Promise<void> {
  const { webhooks, inlet, tokens } = automation;
  api.on(routes.listWebhooks, ({ caller }) => whole(webhooks.list(database, caller, null)));
  api.on(routes.createWebhook, ({ caller, body }) => webhooks.create(caller, null, { ...body, direction: 'outgoing' }));
  api.on(routes.listRoomWebhooks, ({ caller, params }) => whole(webhooks.list(database, caller, params.id)));
  api.on(routes.createRoomWebhook, ({ caller, params, body }) => webhooks.create(caller, params.id, body));
  api.on(routes.updateWebhook, ({ caller, params, body }) => webhooks.update(caller, params.id, body));
  api.on(routes.removeWebhook, ({ caller, params }) => webhooks.remove(caller, params.id));
  api.on(routes.testWebhook, ({ caller, params }) => webhooks.test(caller, params.id));
  api.on(routes.listDeliveries, ({ caller, params }) => whole(webhooks.deliveries(caller, params.id)));
  api.on(routes.redeliver, ({ caller, params }) => webhooks.redeliver(caller, params.id, params.deliveryId));
  api.on(routes.listApiTokens, ({ caller }) => whole(tokens.list(caller)));
  api.on(routes.createApiToken, ({ caller, body: { name, password }, request }) =>
    tokens.create(caller, name, { password, address: addressOf(request) }),
  );

  // A scope of its own, in which a body of any type arrives as text.
  await api.fastify.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string', bodyLimit: maxPayloadBytes }, (_, body, done) =>
      done(null, body),
    );
    api.on(
      routes.postByWebhook,
      async ({ params, request }) => {
        await inlet.post(params.secret, (request.body as string | undefined) ?? '');
        // Slack's client libraries look for this very word.
        return 'ok';
      },
      scope,
    );
  });
}
