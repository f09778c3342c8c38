import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { Catalogue } from './catalogue';

export interface Integrations {
  catalogue: Catalogue;
}

export function createIntegrations(platform: Platform, accounts: Accounts): Integrations {
  return { catalogue: new Catalogue(platform, accounts) };
}

export function serveIntegrations({ catalogue }: Integrations, api: Api): void {
  api.on(routes.listIntegrations, ({ caller }) => catalogue.list(caller));
}
