import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import { Catalogue } from './catalogue';
import { Connectors } from './connectors';
import { Crms } from './crms';

export interface Integrations {
  catalogue: Catalogue;
  connectors: Connectors;
  crms: Crms;
}

export function createIntegrations(platform: Platform, accounts: Accounts, contacts: Contacts): Integrations {
  const catalogue = new Catalogue(platform, accounts);
  const connectors = new Connectors(platform);
  return { catalogue, connectors, crms: new Crms({ platform, accounts, contacts, catalogue, connectors }) };
}

export function serveIntegrations({ catalogue, crms }: Integrations, api: Api): void {
  api.on(routes.listIntegrations, ({ caller }) => catalogue.list(caller));
  api.on(routes.connectCrm, ({ caller, body }) => crms.connect(caller, body));
  api.on(routes.reconnectCrm, ({ caller, params, body }) => crms.reconnect(caller, params.id, body));
  api.on(routes.syncCrm, ({ caller, params }) => crms.sync(caller, params.id));
  api.on(routes.tryCrm, async ({ caller, params, body }) => {
    return { items: await crms.tryNumber(caller, params.id, body.number), more: false };
  });
  api.on(routes.disconnectCrm, ({ caller, params }) => crms.disconnect(caller, params.id));
}
