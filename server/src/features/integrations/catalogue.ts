import { type Integration, type List, type Provider, providerKinds, Refusal } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { requireFeature } from '../../platform/refusals';
import type { Accounts } from '../accounts';

export type Listed = Omit<Integration, 'orgId' | 'kind' | 'connected'>;
/** Gives only what this person may know of. */
type Lister = (db: Handle, caller: Caller) => Promise<Listed[]>;

/** What an organisation may connect, and what it has connected, whichever feature holds it. */
export class Catalogue {
  private readonly listers: Lister[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
  ) {}

  /** The providers that both the plan and the allow-list permit at this moment. */
  async permitted(db: Handle, orgId: string): Promise<Provider[]> {
    const { organisations } = this.accounts;
    const { features } = await organisations.entitlements(db, orgId);
    return features.includes('integrations') ? (await organisations.find(db, orgId)).allowedIntegrations : [];
  }

  async permits(db: Handle, orgId: string, provider: Provider): Promise<boolean> {
    return (await this.permitted(db, orgId)).includes(provider);
  }

  async require(db: Handle, orgId: string, provider: Provider): Promise<void> {
    if (await this.permits(db, orgId, provider)) return;
    requireFeature(await this.accounts.organisations.entitlements(db, orgId), 'integrations');
    throw new Refusal('forbidden', 'Your organisation does not allow this integration.');
  }

  register(lister: Lister): void {
    this.listers.push(lister);
  }

  async list(caller: Caller): Promise<List<Integration>> {
    const { database } = this.platform;
    const { orgId } = caller;
    const permitted = await this.permitted(database, orgId);
    const listed = await Promise.all(this.listers.map((lister) => lister(database, caller)));
    const items = listed.flat().map((item) => {
      return { ...item, orgId, kind: providerKinds[item.provider], connected: permitted.includes(item.provider) };
    });
    return { items, more: false };
  }

  /** Has the organisation's apps fetch the list again. */
  announce(tx: Transaction, orgId: string): void {
    tx.afterCommit(() => this.platform.realtime.emit(channels.organisation(orgId), 'integrations:changed', null));
  }
}
