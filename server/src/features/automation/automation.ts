import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Calls } from '../calls';
import type { Contacts } from '../contacts';
import type { Faxes } from '../fax';
import type { Integrations } from '../integrations';
import type { Messaging } from '../messaging';
import type { Tasks } from '../tasks';
import type { Texts } from '../texts';
import { Inlet } from './incoming/inlet';
import { Courier } from './outgoing/courier';
import { Events } from './outgoing/events';
import { followCalls, followContacts, followFaxes, followMessages, followTexts } from './outgoing/sources';
import { followTasks } from './outgoing/taskSource';
import { Tokens } from './tokens';
import { Webhooks } from './webhooks';

interface Sources {
  accounts: Accounts;
  messaging: Messaging;
  tasks: Tasks;
  contacts: Contacts;
  integrations: Integrations;
  faxes: Faxes;
  calls: Calls;
  texts: Texts;
}

export interface Automation {
  webhooks: Webhooks;
  courier: Courier;
  inlet: Inlet;
  tokens: Tokens;
}

export function createAutomation(platform: Platform, features: Sources): Automation {
  const { accounts, messaging, contacts, integrations, calls } = features;
  const courier = new Courier(platform, integrations);
  const events = new Events(integrations, courier);
  followCalls(events, calls);
  followTexts(events, features.texts);
  followContacts(events, contacts);
  followFaxes(events, features.faxes);
  followMessages(events, accounts, messaging);
  followTasks(events, features.tasks);

  const webhooks = new Webhooks(platform, features, courier);
  integrations.catalogue.register(async (db, caller) => {
    const shared = caller.role === 'admin' ? await webhooks.list(db, caller, null) : [];
    const own = await accounts.apiTokens.list(db, caller.userId);
    return [
      ...shared.map(({ id, name }) => ({ id, name, provider: 'webhook_out' as const })),
      ...own.map(({ id, name }) => ({ id, name, provider: 'api_token' as const })),
    ];
  });
  return { webhooks, courier, inlet: new Inlet(platform, features), tokens: new Tokens(platform, features) };
}
