import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Customers } from './customers';

export function serveCustomers({ links, sharing, roomCards, notes, callerCards }: Customers, api: Api): void {
  api.on(routes.getCallerCard, ({ caller, params }) => callerCards.get(caller, params.id));
  api.on(routes.chooseCaller, ({ caller, params, body }) => callerCards.choose(caller, params.id, body.contactId));
  api.on(routes.saveCallNote, async ({ caller, params, body }) => ({
    text: await notes.save(caller.userId, params.id, body),
  }));
  api.on(routes.shareCallNote, ({ caller, params, body }) =>
    roomCards.shareNote(caller, params.id, body.conversationId, body.text),
  );
  api.on(routes.reportCallBack, ({ caller, params, body }) =>
    roomCards.reportCallBack(caller.userId, params.id, body.callId),
  );

  api.on(routes.listRoomCustomers, async ({ caller, params }) => ({
    items: await links.ofRoom(caller, params.id),
    more: false,
  }));
  api.on(routes.listContactRooms, async ({ caller, params }) => ({
    items: await links.ofContact(caller, params.id),
    more: false,
  }));
  api.on(routes.linkCustomer, ({ caller, params, body }) => links.add(caller, params.id, body));
  api.on(routes.unlinkCustomer, ({ caller, params }) => links.remove(caller, params.id));
  api.on(routes.shareCalls, ({ caller, params, body }) => sharing.choose(caller.userId, params.id, body.on));
}
