import { routes } from '@bpc/protocol';
import { membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';
import { farFuture } from '../world';

const shifts = [{ day: 1, from: '09:00', to: '17:00' }];
const daysOff = [{ from: '2027-12-24', to: '2027-12-26', name: 'Christmas' }];

export const rows: Row[] = [
  ...[routes.getHours, routes.followUsualHours, routes.getDuty, routes.getUsualHours].map((route) => ({
    route,
    verdicts: ownDataOnly,
  })),
  {
    route: routes.setHours,
    input: ({ member }) => ({ body: { timeZone: 'UTC', shifts, daysOff, coverUserId: member.id, autoReply: 'Away' } }),
    verdicts: organisationOnly,
  },
  { route: routes.tapDuty, input: () => ({ body: { action: 'pause', until: farFuture } }), verdicts: ownDataOnly },
  {
    route: routes.updateDuty,
    input: ({ member }) => ({ body: { coverUserId: member.id, allowUrgent: false } }),
    verdicts: organisationOnly,
  },
  {
    route: routes.letThrough,
    input: ({ member }) => ({ params: { kind: 'people', id: member.id } }),
    verdicts: organisationOnly,
  },
  {
    route: routes.letThrough,
    input: ({ room }) => ({ params: { kind: 'rooms', id: room.id } }),
    verdicts: membersOnly,
  },
  {
    route: routes.letThrough,
    input: ({ contact }) => ({ params: { kind: 'contacts', id: contact.id } }),
    verdicts: organisationOnly,
  },
  {
    route: routes.stopLettingThrough,
    input: ({ room }) => ({ params: { kind: 'rooms', id: room.id } }),
    verdicts: ownDataOnly,
  },
  {
    route: routes.setUsualHours,
    input: () => ({ body: { shifts, holidays: daysOff } }),
    verdicts: { ...ownDataOnly, colleague: 'refused', administrator: 'entitled' },
  },
  { route: routes.markUrgent, input: ({ mention }) => ({ params: mention }), verdicts: membersOnly },
  ...[routes.getAvailability, routes.getUrgentAllowance].map((route): Row => ({
    route,
    input: ({ member }) => ({ params: { id: member.id }, query: { at: farFuture } }),
    verdicts: organisationOnly,
  })),
];
