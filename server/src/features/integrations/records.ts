import { parseParty } from '@bpc/protocol/numbers';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { hashSecret } from '../../platform/secrets';
import { giveWay } from '../../platform/slices';
import type { Accounts } from '../accounts';
import type { ContactEntry, Contacts } from '../contacts';
import type { Catalogue } from './catalogue';
import type { Connectors } from './connectors';
import type { CrmRecord } from './connectors/connector';
import type { CrmRow } from './tables';

export interface CrmParts {
  platform: Platform;
  accounts: Accounts;
  contacts: Contacts;
  catalogue: Catalogue;
  connectors: Connectors;
}

export type CrmEntry = ContactEntry & { externalId: string };
export type Write = (work: (tx: Transaction) => Promise<unknown>) => Promise<unknown>;

const removedAtOnce = 500;

/** A CRM's ids can be any text at all, so the index holds their hashes. */
export function toEntry({ id, name, company, title, email, phones, link }: CrmRecord, country: string): CrmEntry {
  const numbers = phones.flatMap(({ value, label }) => {
    const party = parseParty(value, country);
    return party ? { number: party.number, extension: party.extension, label } : [];
  });
  return { externalId: hashSecret(id), name, company, title, email, url: link, numbers };
}

export const namesACaller = ({ name, company, numbers }: CrmEntry): boolean =>
  numbers.length > 0 && Boolean(name?.trim() || company?.trim());

/** What a lookup finds is kept for that number alone, beside the record that a sync keeps. */
export const foundId = (recordId: string, number: string): string => `${recordId}@${number}`;
export const recordIdOf = (externalId: string): string => externalId.replace(/@.*/, '');

/** Removes a CRM's records from the index, a few at a time so that other writers get their turn. */
export async function removeRecords(
  { platform, contacts: { directory } }: CrmParts,
  { id, orgId }: Pick<CrmRow, 'id' | 'orgId'>,
  isKept: (externalId: string) => boolean = () => false,
  write: Write = (work) => platform.database.write(work),
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const held: string[] = await directory.externalIds(platform.database, orgId, id, after, removedAtOnce);
    const gone = held.filter((externalId) => !isKept(externalId));
    if (gone.length > 0) await write((tx) => directory.removeExternal(tx, orgId, id, gone));
    after = held.at(-1);
    await giveWay();
  }
}
