import { type Accounts, createAccounts, serveAccounts } from './features/accounts';
import { type Automation, createAutomation, serveAutomation } from './features/automation';
import { type Away, createAway, serveAway } from './features/away';
import { type Calls, createCalls, serveCalls } from './features/calls';
import { SimulatedCarrier, SimulatedFaxLine, SimulatedTexts } from './features/carrier';
import { type Contacts, createContacts, serveContactFiles, serveContacts } from './features/contacts';
import { createHours, type Hours, serveHours } from './features/hours';
import { createIntegrations, type Integrations, serveIntegrations } from './features/integrations';
import { createCustomers, type Customers, serveCustomers } from './features/customers';
import { createFaxes, type Faxes, serveFaxes } from './features/fax';
import { Lines } from './features/lines';
import { alertOfMeetings, createMeetings, type Meetings, serveMeetings } from './features/meetings';
import { createMessaging, type Messaging, serveMessaging } from './features/messaging';
import { createNotifications, type Notifications, serveNotifications } from './features/notifications';
import { createPersonal, type Personal, servePersonal } from './features/personal';
import { createPresence, type PresenceFeature, servePresence } from './features/presence';
import { Recordings } from './features/recordings';
import { Search, serveSearch } from './features/search';
import { createTexts, serveTexts, type Texts } from './features/texts';
import { createTasks, serveTasks, type Tasks } from './features/tasks';
import type { Api } from './platform/http/api';
import type { Platform } from './platform/platform';
import type { Sockets } from './platform/realtime/sockets';

export interface Features {
  accounts: Accounts;
  hours: Hours;
  messaging: Messaging;
  personal: Personal;
  presence: PresenceFeature;
  recordings: Recordings;
  contacts: Contacts;
  integrations: Integrations;
  carrier: SimulatedCarrier;
  lines: Lines;
  textCarrier: SimulatedTexts;
  texts: Texts;
  faxLine: SimulatedFaxLine;
  faxes: Faxes;
  calls: Calls;
  customers: Customers;
  meetings: Meetings;
  search: Search;
  notifications: Notifications;
  away: Away;
  tasks: Tasks;
  automation: Automation;
}

/** Builds the features in the order in which they depend on each other, for the server and for commands. */
export function createFeatures(platform: Platform): Features {
  const accounts = createAccounts(platform);
  const hours = createHours(platform, accounts);
  const messaging = createMessaging(platform, accounts, hours);
  const personal = createPersonal(platform, accounts, messaging, hours);
  const presence = createPresence(platform, accounts, messaging, hours);
  const recordings = new Recordings(platform, messaging);
  const contacts = createContacts(platform, accounts);
  const integrations = createIntegrations(platform, accounts, contacts);
  const carrier = new SimulatedCarrier(platform);
  const lines = new Lines({ accounts, hours, contacts });
  const calls = createCalls(platform, { accounts, hours, presence, contacts, lines, carrier, recordings });
  const core = { accounts, hours, messaging, personal, presence, recordings, contacts, carrier, calls, lines };
  const notifications = createNotifications(platform, core);
  const away = createAway(platform, { ...core, notifications });
  const meetings = createMeetings(platform, core);
  alertOfMeetings(platform, { ...core, notifications }, meetings);
  const customers = createCustomers(platform, core);
  const textCarrier = new SimulatedTexts(platform);
  const texts = createTexts(platform, { ...core, textCarrier, customers, notifications, away });
  const tasks = createTasks(platform, { ...core, notifications, away });
  const faxLine = new SimulatedFaxLine(platform);
  const faxes = createFaxes(platform, { ...core, faxLine, customers, notifications, away });
  return {
    ...core,
    integrations,
    customers,
    faxLine,
    faxes,
    textCarrier,
    texts,
    meetings,
    search: new Search(platform, accounts, messaging),
    notifications,
    away,
    tasks,
    automation: createAutomation(platform, { ...core, integrations, faxes, texts, tasks }),
  };
}

export async function serveFeatures(features: Features, platform: Platform, api: Api, sockets: Sockets): Promise<void> {
  await serveAccounts(features.accounts, platform, api);
  serveHours(features, platform, api);
  serveMessaging(features.messaging, api, sockets);
  servePersonal(features.personal, api);
  servePresence(features.presence, api, sockets);
  serveContacts(features.contacts, platform, api);
  serveContactFiles(features.contacts, platform, api);
  serveCalls(features.calls, api, sockets);
  serveFaxes(features.faxes, api);
  serveTexts(features.texts, api);
  serveIntegrations(features.integrations, api);
  serveCustomers(features.customers, api);
  serveMeetings(features.meetings, platform, api, sockets);
  serveSearch(features.search, api);
  serveNotifications(features.notifications, api);
  serveAway(features.away, api);
  serveTasks(features.tasks, platform, api);
  await serveAutomation(features.automation, platform, api);
}
