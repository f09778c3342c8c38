import { routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import type { Sockets } from '../../../platform/realtime/sockets';
import { conversationChannel } from '../access';
import type { Messaging } from '../messaging';

export function serveConversations({ listing, rooms, members }: Messaging, api: Api, sockets: Sockets): void {
  sockets.subscribeTo(conversationChannel(''), async ({ userId }) =>
    (await listing.ids(userId)).map(conversationChannel),
  );

  api.on(routes.listConversations, async ({ caller }) => ({ items: await listing.list(caller.userId), more: false }));
  api.on(routes.compareConversations, ({ caller, body }) => listing.changes(caller.userId, body.known));
  api.on(routes.listOpenRooms, async ({ caller }) => ({ items: await listing.openRooms(caller.orgId), more: false }));
  api.on(routes.getConversation, ({ caller, params }) => listing.get(caller.userId, params.id));
  api.on(routes.createConversation, async ({ caller, body }) => {
    const id = await (body.kind === 'room' ? rooms.createRoom(caller, body) : rooms.openDirect(caller, body.memberIds));
    return listing.get(caller.userId, id);
  });
  api.on(routes.updateRoom, async ({ caller, params, body }) => {
    await rooms.update(caller, params.id, body);
    return listing.get(caller.userId, params.id);
  });

  api.on(routes.listMembers, async ({ caller, params }) => ({
    items: await listing.members(caller.userId, params.id),
    more: false,
  }));
  api.on(routes.addMembers, async ({ caller, params, body }) => {
    await members.add(caller, params.id, body.userIds);
    return listing.get(caller.userId, params.id);
  });
  api.on(routes.joinRoom, async ({ caller, params }) => {
    await members.join(caller, params.id);
    return listing.get(caller.userId, params.id);
  });
  api.on(routes.removeMember, ({ caller, params }) => members.remove(caller, params.id, params.userId));
}
