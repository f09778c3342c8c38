import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

const linksOfContact = { ...ownDataOnly, foreigner: 'refused' } as const;

export const rows: Row[] = [
  { route: routes.getCallerCard, input: ({ call }) => ({ params: call }), verdicts: membersOnly },
  {
    route: routes.chooseCaller,
    input: ({ call }) => ({ params: call, body: { contactId: null } }),
    verdicts: membersOnly,
  },
  {
    route: routes.saveCallNote,
    input: ({ call }) => ({ params: call, body: { text: 'Note' } }),
    verdicts: membersOnly,
  },
  // The call is with a colleague. The tests of customers try these two as strangers with a customer's call.
  {
    route: routes.shareCallNote,
    input: ({ call, room }) => ({ params: call, body: { conversationId: room.id, text: 'Note' } }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  {
    route: routes.reportCallBack,
    input: ({ call, message }) => ({ params: message, body: { callId: call.id } }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  { route: routes.listRoomCustomers, input: ({ room }) => ({ params: room }), verdicts: membersOnly },
  { route: routes.listContactRooms, input: ({ contact }) => ({ params: contact }), verdicts: linksOfContact },
  {
    route: routes.linkCustomer,
    input: ({ openRoom, contact }) => ({ params: openRoom, body: { contactId: contact.id } }),
    verdicts: membersOnly,
  },
  { route: routes.unlinkCustomer, input: ({ customerLink }) => ({ params: customerLink }), verdicts: membersOnly },
  {
    route: routes.shareCalls,
    input: ({ customerLink }) => ({ params: customerLink, body: { on: true } }),
    verdicts: membersOnly,
  },
];
