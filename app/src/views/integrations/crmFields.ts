import type { ConnectionTo, CrmProvider } from '@bpc/protocol';

type FieldOf<Name extends CrmProvider> = Exclude<keyof ConnectionTo<Name>, 'provider'>;
export type CrmField = { [Name in CrmProvider]: FieldOf<Name> }[CrmProvider];

/** Each provider's form, in order. */
export const crmFields: { [Name in CrmProvider]: FieldOf<Name>[] } = {
  carddav: ['url', 'username', 'password'],
  espocrm: ['url', 'apiKey'],
  http: [
    'url',
    'headerName',
    'headerValue',
    'resultsPath',
    'namePath',
    'companyPath',
    'titlePath',
    'numberPath',
    'link',
  ],
};

export const secretFields: CrmField[] = ['password', 'apiKey', 'headerValue'];

export const isCrmProvider = (name: string): name is CrmProvider => Object.keys(crmFields).includes(name);
