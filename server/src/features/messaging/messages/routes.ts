import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import type { Sockets } from '../../../platform/realtime/sockets';
import type { Messaging } from '../messaging';

export function serveMessages({ posting, history, revisions, threads }: Messaging, api: Api, sockets: Sockets): void {
  sockets.on(
    'message:send',
    async (content, connection) => {
      const { clientId, id, seq } = await posting.post({ ...content, senderId: connection.caller.userId });
      connection.emit('message:ack', { clientId, id, seq });
    },
    (input, error, connection) => {
      const { clientId } = (input ?? {}) as { clientId?: unknown };
      connection.emit('message:refused', { clientId: typeof clientId === 'string' ? clientId : null, error });
    },
  );
  api.on(routes.postMessage, ({ caller, params, body: { clientId = randomUUID(), ...content } }) =>
    posting.post({ ...content, clientId, conversationId: params.id, senderId: caller.userId }),
  );

  api.on(routes.listMessages, ({ caller, params, query }) => history.page(caller.userId, params.id, query));
  api.on(routes.getMessage, ({ caller, params }) => history.message(caller.userId, params.id));
  api.on(routes.listPins, async ({ caller, params }) => ({
    items: await history.pins(caller.userId, params.id),
    more: false,
  }));

  api.on(routes.editMessage, ({ caller, params, body }) => revisions.edit(caller.userId, params.id, body.body));
  api.on(routes.markUrgent, ({ caller, params }) => revisions.markUrgent(caller.userId, params.id));
  api.on(routes.deleteMessage, ({ caller, params }) => revisions.delete(caller.userId, params.id));
  api.on(routes.addReaction, ({ caller, params }) => revisions.react(caller.userId, params.id, params.emoji, true));
  api.on(routes.removeReaction, ({ caller, params }) => revisions.react(caller.userId, params.id, params.emoji, false));
  api.on(routes.pinMessage, ({ caller, params }) => revisions.pin(caller.userId, params.id, true));
  api.on(routes.unpinMessage, ({ caller, params }) => revisions.pin(caller.userId, params.id, false));

  api.on(routes.getThread, ({ caller, params }) => threads.get(caller.userId, params.id));
  api.on(routes.followThread, ({ caller, params, body }) => threads.follow(caller.userId, params.id, body.following));
}
