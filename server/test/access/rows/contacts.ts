import { routes } from '@bpc/protocol';
import { membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';

const readByOrganisation = { ...organisationOnly, foreigner: 'harmless' } as const;
const administratorsOnly = { ...membersOnly, administrator: 'entitled' } as const;
const details = {
  name: 'Sam Lee',
  title: '',
  company: '',
  email: '',
  numbers: [{ number: '+12025550143', label: '' }],
};

export const rows: Row[] = [
  { route: routes.listContacts, input: () => ({ query: { q: 'Customer', after: '' } }), verdicts: readByOrganisation },
  { route: routes.listContacts, verdicts: readByOrganisation },
  {
    route: routes.lookUpNumber,
    input: ({ contact }) => ({ query: { number: contact.numbers[0].number } }),
    verdicts: readByOrganisation,
  },
  { route: routes.getContact, input: ({ contact }) => ({ params: { id: contact.id } }), verdicts: organisationOnly },
  { route: routes.createContact, input: () => ({ body: details }), verdicts: readByOrganisation },
  {
    route: routes.updateContact,
    input: ({ contact: { id, rev } }) => ({ params: { id }, body: { ...details, rev } }),
    verdicts: organisationOnly,
  },
  { route: routes.deleteContact, input: ({ contact }) => ({ params: { id: contact.id } }), verdicts: organisationOnly },
  { route: routes.listSpam, verdicts: { ...ownDataOnly, colleague: 'refused', administrator: 'entitled' } },
  {
    route: routes.addSpam,
    input: () => ({ body: { number: '+12025550166', note: 'Robot' } }),
    verdicts: { ...administratorsOnly, foreigner: 'harmless' },
  },
  {
    route: routes.removeSpam,
    input: ({ spam }) => ({ params: { number: spam.number } }),
    verdicts: administratorsOnly,
  },
];
