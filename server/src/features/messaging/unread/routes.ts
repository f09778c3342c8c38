import { routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import type { Sockets } from '../../../platform/realtime/sockets';
import type { Messaging } from '../messaging';

export function serveReading({ reading }: Messaging, api: Api, sockets: Sockets): void {
  sockets.on('read', (mark, { caller }) => reading.markRead(caller.userId, mark));
  api.on(routes.markAllRead, ({ caller }) => reading.markAllRead(caller.userId));
  api.on(routes.markUnread, ({ caller, params }) => reading.markUnread(caller.userId, params.id));
  api.on(routes.updateMembership, ({ caller, params, body }) => reading.updateSettings(caller.userId, params.id, body));
}
