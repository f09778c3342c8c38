import type { Accounts } from '../accounts';
import { Lookup } from './lookup';

export interface Contacts {
  lookup: Lookup;
}

export function createContacts(accounts: Accounts): Contacts {
  return { lookup: new Lookup(accounts) };
}
