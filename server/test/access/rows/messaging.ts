import { type Route, routes } from '@bpc/protocol';
import { membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';
import type { World } from '../world';

const onRoom = (route: Route, rest: (world: World) => object = () => ({})): Row => ({
  route,
  input: (world) => ({ params: { id: world.room.id, userId: world.member.id }, ...rest(world) }),
  verdicts: membersOnly,
});

const onMessage = (route: Route, body?: object): Row => ({
  route,
  input: ({ message }) => ({ params: { id: message.id, emoji: '👍' }, body }),
  verdicts: membersOnly,
});

export const rows: Row[] = [
  { route: routes.compareConversations, input: () => ({ body: { known: [] } }), verdicts: ownDataOnly },
  ...[routes.listConversations, routes.listOpenRooms, routes.markAllRead].map((route) => ({
    route,
    verdicts: ownDataOnly,
  })),
  ...['room', 'direct'].map((kind): Row => ({
    route: routes.createConversation,
    input: ({ newcomer }) => ({ body: { kind, name: 'New', memberIds: [newcomer.id] } }),
    verdicts: organisationOnly,
  })),
  { route: routes.joinRoom, input: ({ openRoom }) => ({ params: { id: openRoom.id } }), verdicts: organisationOnly },
  onRoom(routes.joinRoom),

  onRoom(routes.getConversation),
  onRoom(routes.updateRoom, () => ({ body: { description: 'Changed' } })),
  onRoom(routes.listMembers),
  onRoom(routes.addMembers, ({ newcomer }) => ({ body: { userIds: [newcomer.id] } })),
  onRoom(routes.removeMember),
  onRoom(routes.updateMembership, () => ({ body: { notify: 'off' } })),
  onRoom(routes.postMessage, () => ({ body: { body: 'Hello' } })),
  onRoom(routes.listMessages),
  onRoom(routes.listMessages, () => ({ query: { after: 0 } })),
  onRoom(routes.listMessages, ({ message }) => ({ query: { threadId: message.id } })),
  onRoom(routes.listPins),

  onMessage(routes.getMessage),
  onMessage(routes.editMessage, { body: 'Changed' }),
  onMessage(routes.deleteMessage),
  onMessage(routes.addReaction),
  onMessage(routes.removeReaction),
  onMessage(routes.pinMessage),
  onMessage(routes.unpinMessage),
  onMessage(routes.markUnread),
  onMessage(routes.getThread),
  onMessage(routes.followThread, { following: true }),

  {
    event: 'message:send',
    payload: ({ room }) => ({ conversationId: room.id, clientId: crypto.randomUUID(), body: 'Hello' }),
    verdicts: membersOnly,
  },
  { event: 'read', payload: ({ room }) => ({ conversationId: room.id }), verdicts: membersOnly },
];
