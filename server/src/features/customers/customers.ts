import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Calls } from '../calls';
import type { Contacts } from '../contacts';
import type { Messaging } from '../messaging';
import { CallerCards } from './callerCards';
import { Links } from './links';
import { Notes } from './notes';
import { RoomCards } from './roomCards';
import { Sharing } from './sharing';

export interface Customers {
  links: Links;
  sharing: Sharing;
  roomCards: RoomCards;
  notes: Notes;
  callerCards: CallerCards;
}

interface Needs {
  accounts: Accounts;
  messaging: Messaging;
  contacts: Contacts;
  calls: Calls;
}

export function createCustomers(platform: Platform, features: Needs): Customers {
  const { accounts, messaging, contacts, calls } = features;
  const links = new Links(platform, contacts, messaging);
  const sharing = new Sharing(platform, messaging, links, accounts);
  const roomCards = new RoomCards(platform, features, links, sharing);
  const notes = new Notes(platform, calls, roomCards, accounts);
  const callerCards = new CallerCards(platform, features, { links, notes, roomCards });
  return { links, sharing, roomCards, notes, callerCards };
}
