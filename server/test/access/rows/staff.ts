import { routes } from '@bpc/protocol';
import { fileForm } from '../../files/upload';
import { membersOnly, type Row } from '../table';

const administratorsOnly = { ...membersOnly, administrator: 'entitled' } as const;
// Another organisation's administrator reaches only their own.
const ownOrganisation = { ...administratorsOnly, foreigner: 'harmless' } as const;

export const rows: Row[] = [
  {
    route: routes.updatePerson,
    input: ({ newcomer }) => ({ params: { id: newcomer.id }, body: { role: 'admin', businessNumber: null } }),
    verdicts: administratorsOnly,
  },
  ...[routes.deactivatePerson, routes.reactivatePerson, routes.deletePerson].map((route): Row => ({
    route,
    input: ({ newcomer, member }) => ({ params: { id: newcomer.id }, body: { heirId: member.id } }),
    verdicts: administratorsOnly,
  })),
  { route: routes.setMainNumber, input: () => ({ body: { number: null } }), verdicts: ownOrganisation },
  {
    route: routes.setMainNumber,
    input: ({ member }) => ({ body: { number: '+12025550199', userId: member.id } }),
    verdicts: administratorsOnly,
  },
  {
    route: routes.importPeople,
    input: () => ({ body: fileForm('people.csv', `name,email\nNew,${crypto.randomUUID()}@example.com`) }),
    verdicts: ownOrganisation,
  },
];
