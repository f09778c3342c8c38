import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Sockets } from '../../platform/realtime/sockets';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import { PresenceBoard } from './board';
import { Seen } from './seen';
import { TypingRelay } from './typing';

/** The signs that a person is there: presence, status, typing and "Seen by". */
export interface PresenceFeature {
  board: PresenceBoard;
  seen: Seen;
  typing: TypingRelay;
}

export function createPresence(
  platform: Platform,
  accounts: Accounts,
  messaging: Messaging,
  hours: Hours,
): PresenceFeature {
  return {
    board: new PresenceBoard(platform, accounts, hours),
    seen: new Seen(platform, accounts, messaging),
    typing: new TypingRelay(platform, hours),
  };
}

export function servePresence({ board, seen, typing }: PresenceFeature, api: Api, sockets: Sockets): void {
  sockets.onConnection((connection) => board.track(connection));
  api.fastify.addHook('onListen', () => board.start());
  api.fastify.addHook('onClose', () => board.stop());
  sockets.on('presence:watch', ({ userIds }, connection) => board.watch(connection, userIds));
  sockets.on('presence:set', ({ presence }, { caller }) => board.setBusy(caller.userId, presence === 'busy'));
  sockets.on('presence:active', ({ active }, connection) => board.setActive(connection, active));
  sockets.on('typing', ({ conversationId, threadId = null }, connection) =>
    typing.relay(connection, conversationId, threadId),
  );

  api.on(routes.getMe, ({ caller }) => board.me(caller.userId));
  api.on(routes.setStatus, ({ caller, body }) => board.setStatus(caller.userId, body.text, body.expiresAt ?? null));
  api.on(routes.listSeenBy, async ({ caller, params }) => ({
    items: await seen.readers(caller.userId, params.id),
    more: false,
  }));
}
