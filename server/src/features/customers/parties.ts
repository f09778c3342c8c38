import { type CallRemote, canDial, type ContactMatch } from '@bpc/protocol';
import { spellingsOf } from '@bpc/protocol/numbers';
import type { Handle } from '../../platform/database/database';
import type { Contacts } from '../contacts';
import { folded } from './subjects';

/** The customer at the other end of a call. */
export interface Customer {
  matches: ContactMatch[];
  /** The one that was chosen, or else the only one in question. */
  contact?: ContactMatch;
  /** Every record that may be this customer: one person can be both a work contact and in a CRM. */
  records: ContactMatch[];
  /** The call's number, and the others that they are known by. */
  numbers: string[];
}

export function outsideNumberOf({ remoteUserId, remoteKind, remoteNumber }: CallRemote): string | null {
  return !remoteUserId && canDial(remoteKind) ? remoteNumber : null;
}

export async function customerOf(
  db: Handle,
  { lookup }: Contacts,
  orgId: string,
  call: CallRemote & { contactId?: string | null },
): Promise<Customer> {
  const number = outsideNumberOf(call);
  if (!number) return { matches: [], records: [], numbers: [] };
  const matches = (await lookup.match(db, orgId, number)).matches.filter(({ kind }) => kind !== 'colleague');
  const namesakesOf = ({ name }: ContactMatch): ContactMatch[] =>
    matches.filter((match) => folded(match.name) === folded(name));
  const [best] = matches;
  const contact =
    matches.find(({ id }) => id === call.contactId) ??
    (best && namesakesOf(best).length === matches.length ? best : undefined);
  const known = contact ? namesakesOf(contact) : [];
  const numbers = [number, ...known.flatMap((record) => record.numbers.map((own) => own.number))];
  return { matches, contact, records: contact ? known : matches, numbers: [...new Set(numbers.flatMap(spellingsOf))] };
}
