import type { Integration, Provider } from '@bpc/protocol';
import type { ComponentType } from 'react';
import { CrmRows } from './CrmRows';
import { IncomingRow } from '../automation/IncomingRow';
import { PhoneLinksRow } from '../automation/PhoneLinksRow';
import { ScreenLinkRow } from '../automation/ScreenLinkRow';

export interface ProviderRowProps {
  provider: Provider;
  /** This provider's entries in `GET /integrations`. */
  connections: Integration[];
}

/** What draws each provider's rows on the Integrations screen, where the plan and the allow-list permit it. */
export const providerRows: Partial<Record<Provider, ComponentType<ProviderRowProps>>> = {
  carddav: CrmRows,
  espocrm: CrmRows,
  http: CrmRows,
  webhook_out: ScreenLinkRow,
  webhook_in: IncomingRow,
  api_token: ScreenLinkRow,
  tel: PhoneLinksRow,
};
