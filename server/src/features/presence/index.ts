import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Realtime } from '../../platform/realtime/realtime';
import type { Sockets } from '../../platform/realtime/sockets';
import { notFound } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import { conversationChannel, type Messaging } from '../messaging';
import { PresenceBoard } from './board';
import { Seen } from './seen';

/** The signs that a person is there: presence, status, typing and "Seen by". */
export interface PresenceFeature {
  board: PresenceBoard;
  seen: Seen;
  realtime: Realtime;
}

export function createPresence(platform: Platform, accounts: Accounts, messaging: Messaging): PresenceFeature {
  const { realtime } = platform;
  return { board: new PresenceBoard(platform, accounts), seen: new Seen(platform, accounts, messaging), realtime };
}

export function servePresence({ board, seen, realtime }: PresenceFeature, api: Api, sockets: Sockets): void {
  sockets.onConnection((connection) => board.track(connection));
  api.fastify.addHook('onListen', () => board.start());
  api.fastify.addHook('onClose', () => board.stop());
  sockets.on('presence:watch', ({ userIds }, connection) => board.watch(connection, userIds));
  sockets.on('presence:set', ({ presence }, { caller }) => board.setBusy(caller.userId, presence === 'busy'));
  sockets.on('presence:active', ({ active }, connection) => board.setActive(connection, active));
  sockets.on('typing', ({ conversationId, threadId = null }, connection) => {
    const channel = conversationChannel(conversationId);
    // Being subscribed is the access check's standing result, so a keystroke costs no query.
    if (!connection.isIn(channel)) throw notFound('conversation');
    realtime.emit(channel, 'typing', { conversationId, threadId, userId: connection.caller.userId });
  });

  api.on(routes.setStatus, ({ caller, body }) => board.setStatus(caller.userId, body.text, body.expiresAt ?? null));
  api.on(routes.listSeenBy, async ({ caller, params }) => ({
    items: await seen.readers(caller.userId, params.id),
    more: false,
  }));
}
