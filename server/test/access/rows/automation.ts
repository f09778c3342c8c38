import { routes } from '@bpc/protocol';
import { everyone, membersOnly, ownDataOnly, type Row } from '../table';
import type { World } from '../world';

const ownOrganisation = { ...membersOnly, administrator: 'entitled', foreigner: 'harmless' } as const;
const incoming = ({ webhook }: World) => ({ params: { id: webhook.id } });
// The world's webhook is an incoming one, so that nothing is ever sent.
const sendsNothing = { verdicts: membersOnly, ownerIsRefused: true };

export const rows: Row[] = [
  { route: routes.listWebhooks, verdicts: ownOrganisation },
  {
    route: routes.createWebhook,
    // Plain HTTP is refused before any connection is made. The feature's own tests have a receiver.
    input: () => ({ body: { name: 'CRM', url: 'http://receiver.invalid', events: ['call.ended'] } }),
    ...sendsNothing,
  },
  { route: routes.listRoomWebhooks, input: ({ room }) => ({ params: { id: room.id } }), verdicts: membersOnly },
  {
    route: routes.createRoomWebhook,
    input: ({ room }) => ({ params: { id: room.id }, body: { direction: 'incoming', name: 'Builds' } }),
    verdicts: membersOnly,
  },
  {
    route: routes.updateWebhook,
    input: (world) => ({ ...incoming(world), body: { name: 'Deploys' } }),
    verdicts: membersOnly,
  },
  { route: routes.removeWebhook, input: incoming, verdicts: membersOnly },
  { route: routes.listDeliveries, input: incoming, verdicts: membersOnly },
  { route: routes.testWebhook, input: incoming, ...sendsNothing },
  {
    route: routes.redeliver,
    input: ({ webhook: { id } }) => ({ params: { id, deliveryId: id } }),
    ...sendsNothing,
  },
  {
    route: routes.postByWebhook,
    input: ({ webhook }) => ({ params: { secret: webhook.id }, body: { text: 'Hello' } }),
    verdicts: everyone('refused'),
    ownerIsRefused: true,
  },
  { route: routes.listApiTokens, verdicts: ownDataOnly },
  { route: routes.createApiToken, input: () => ({ body: { name: 'Report' } }), verdicts: ownDataOnly },
];
