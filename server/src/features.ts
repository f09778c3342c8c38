import { type Accounts, createAccounts, serveAccounts } from './features/accounts';
import { createMessaging, type Messaging, serveMessaging } from './features/messaging';
import { createPersonal, type Personal, servePersonal } from './features/personal';
import { createPresence, type PresenceFeature, servePresence } from './features/presence';
import { Search, serveSearch } from './features/search';
import type { Api } from './platform/http/api';
import type { Platform } from './platform/platform';
import type { Sockets } from './platform/realtime/sockets';

export interface Features {
  accounts: Accounts;
  messaging: Messaging;
  personal: Personal;
  presence: PresenceFeature;
  search: Search;
}

/** Builds the features in the order in which they depend on each other, for the server and for commands. */
export function createFeatures(platform: Platform): Features {
  const accounts = createAccounts(platform);
  const messaging = createMessaging(platform, accounts);
  return {
    accounts,
    messaging,
    personal: createPersonal(platform, messaging),
    presence: createPresence(platform, accounts, messaging),
    search: new Search(platform, accounts, messaging),
  };
}

export async function serveFeatures(features: Features, platform: Platform, api: Api, sockets: Sockets): Promise<void> {
  await serveAccounts(features.accounts, platform, api);
  serveMessaging(features.messaging, api, sockets);
  servePersonal(features.personal, api);
  servePresence(features.presence, api, sockets);
  serveSearch(features.search, api);
}
