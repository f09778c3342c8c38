import { routes } from '@bpc/protocol';
import { membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';
import { farFuture } from '../world';

export const rows: Row[] = [
  ...[routes.listDrafts, routes.listScheduled, routes.listSaved, routes.listActivity].map((route) => ({
    route,
    verdicts: ownDataOnly,
  })),
  ...[routes.saveDraft, routes.scheduleMessage].map((route): Row => ({
    route,
    input: ({ room }) => ({ params: room, body: { body: 'Later', sendAt: farFuture } }),
    verdicts: membersOnly,
  })),
  ...[routes.updateScheduled, routes.sendScheduledNow, routes.cancelScheduled].map((route): Row => ({
    route,
    input: ({ scheduled }) => ({ params: scheduled, body: { body: 'Changed' } }),
    verdicts: membersOnly,
  })),
  { route: routes.saveMessage, input: ({ message }) => ({ params: message }), verdicts: membersOnly },
  { route: routes.unsaveMessage, input: ({ message }) => ({ params: message }), verdicts: ownDataOnly },
  {
    route: routes.dismissActivity,
    input: ({ message }) => ({ params: { id: `reply:${message.id}` } }),
    verdicts: ownDataOnly,
  },

  { route: routes.setStatus, input: () => ({ body: { text: 'Away' } }), verdicts: ownDataOnly },
  { route: routes.listSeenBy, input: ({ message }) => ({ params: message }), verdicts: membersOnly },
  { event: 'typing', payload: ({ room }) => ({ conversationId: room.id }), verdicts: membersOnly },
  { event: 'presence:set', payload: () => ({ presence: 'busy' }), verdicts: ownDataOnly },
  { event: 'presence:watch', payload: ({ member }) => ({ userIds: [member.id] }), verdicts: organisationOnly },
];
