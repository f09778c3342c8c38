import { setMaxListeners } from 'node:events';
import type { CrmConnection } from '@bpc/protocol';
import type { Platform } from '../../../platform/platform';
import { sealed } from '../../../platform/sealed';
import { decrypt, encrypt } from '../../../platform/secrets';
import { CardDav } from './cardDav';
import { type Connector, CrmFault } from './connector';
import { CrmClient, patience } from './crmClient';
import { EspoCrm } from './espoCrm';
import { HttpLookup } from './httpLookup';

export const settingsUnreadable = 'The saved settings cannot be read. Enter them again.';

type Purpose = keyof typeof patience;

/** Makes the connector for some settings, which are stored encrypted as a whole. */
export class Connectors {
  private readonly key: Uint8Array;
  private readonly stopping = new AbortController();

  constructor(private readonly platform: Platform) {
    this.key = platform.identity.keyFor(sealed.crm.purpose);
    setMaxListeners(0, this.stopping.signal);
  }

  get stopped(): boolean {
    return this.stopping.signal.aborted;
  }

  /** Ends every request, so that no CRM can keep the server from stopping. */
  stop(): void {
    this.stopping.abort();
  }

  create(settings: CrmConnection, country: string, purpose: Purpose): Connector<CrmConnection> {
    const client = new CrmClient(this.platform, settings.url, patience[purpose], this.stopping.signal);
    switch (settings.provider) {
      case 'carddav':
        return new CardDav(settings, client);
      case 'espocrm':
        return new EspoCrm(settings, client);
      case 'http':
        return new HttpLookup(settings, client, country);
    }
  }

  encrypt(settings: CrmConnection): Promise<string> {
    return encrypt(this.key, JSON.stringify(settings));
  }

  async open(encrypted: string, country: string, purpose: Purpose): Promise<Connector<CrmConnection>> {
    const settings = await decrypt(this.key, encrypted).catch(() => {
      throw new CrmFault(settingsUnreadable);
    });
    return this.create(JSON.parse(settings) as CrmConnection, country, purpose);
  }
}
