import type { Contact, Provider, SpamEntry } from '@bpc/protocol';

export interface ContactRow extends Omit<Contact, 'sourceId' | 'numbers'> {
  /** Empty for a work contact, since a unique index would pass over null. */
  sourceId: string;
  provider: Provider | 'work';
  /** JSON. */
  numbers: string;
  /** The folded name and then the id, so that it alone marks a place in the list. */
  sortKey: string;
  /** The words and endings of numbers to search by, between spaces. */
  terms: string;
}

export type SpamRow = SpamEntry & { orgId: string };

declare module '../../platform/database/schema' {
  interface Tables {
    contacts: ContactRow;
    contactNumbers: { orgId: string; number: string; contactId: string };
    spamNumbers: SpamRow;
  }
}
