import type { Tables } from './database/schema';

export type SealedColumn = {
  [Table in keyof Tables]: {
    /** For `Identity.keyFor`. */
    purpose: string;
    table: Table;
    id: keyof Tables[Table] & string;
    column: keyof Tables[Table] & string;
    /** Where the column holds JSON, only in rows of this `kind`, and only in this field. */
    within?: { kind: string; field: string };
  };
}[keyof Tables];

/** All that is stored encrypted under `SECRET_KEY`. A rotation seals each anew, and a restore without the key reports it. */
export const sealed = {
  singleSignOn: { purpose: 'single sign-on secrets', table: 'ssoProviders', id: 'orgId', column: 'encryptedSecret' },
  secondFactor: { purpose: 'authenticator keys', table: 'secondFactors', id: 'userId', column: 'encryptedKey' },
  crm: { purpose: 'integration secrets', table: 'crms', id: 'id', column: 'encryptedSettings' },
  webhook: { purpose: 'webhook targets', table: 'webhooks', id: 'id', column: 'target' },
  mail: { purpose: 'queued mail', table: 'jobs', id: 'id', column: 'payload', within: { kind: 'mail', field: 'mail' } },
} satisfies Record<string, SealedColumn>;

export type SealedKind = keyof typeof sealed;
