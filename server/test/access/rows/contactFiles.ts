import { routes } from '@bpc/protocol';
import { fileForm } from '../../files/upload';
import { everyone, organisationOnly, type Row } from '../table';

const ownOrganisation = { ...organisationOnly, foreigner: 'harmless' } as const;

export const rows: Row[] = [
  {
    route: routes.importContacts,
    input: () => ({ body: fileForm('contacts.csv', 'name,phone\nSam Lee,+12025550143') }),
    verdicts: ownOrganisation,
  },
  { route: routes.exportContacts, input: () => ({ body: { format: 'csv' } }), verdicts: ownOrganisation },
  {
    route: routes.downloadContacts,
    input: ({ contact, owner }) => ({ query: { ticket: ['csv', contact.orgId, owner.deviceId, 9e12].join('.') } }),
    verdicts: everyone('refused'),
    ownerIsRefused: true,
  },
];
