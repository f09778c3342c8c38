import { Refusal, type SsoConnection } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../../platform/caller';
import { timestamp } from '../../../platform/clock';
import type { Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { sealed } from '../../../platform/sealed';
import { decrypt, encrypt } from '../../../platform/secrets';
import { audit } from '../audit';
import { ProviderClient } from './providerClient';
import { deleteProvider, lockProvider, providerOf, type ProviderRow, saveProvider, updateProvider } from './store';

type Change = 'sso.saved' | 'sso.required' | 'sso.optional' | 'sso.removed';

/** Each organisation's OpenID Connect provider, as its administrators set it up. */
export class Providers {
  private readonly key: Uint8Array;
  private readonly checkLimit: RateLimit;

  constructor(private readonly platform: Platform) {
    this.key = platform.identity.keyFor(sealed.singleSignOn.purpose);
    this.checkLimit = platform.rateLimit({ name: 'sso-checks', uses: 20, seconds: 60 });
  }

  of(orgId: string): Promise<ProviderRow | undefined> {
    return providerOf(this.platform.database, orgId);
  }

  async clientFor({ issuer, clientId, encryptedSecret }: ProviderRow): Promise<ProviderClient> {
    if (!encryptedSecret)
      throw new Refusal('conflict', 'Single sign-on has to be connected again. Ask your administrator.');
    const clientSecret = await decrypt(this.key, encryptedSecret);
    return ProviderClient.discover({ issuer, clientId, clientSecret }, this.platform.config.outboundAllow);
  }

  /** Saves nothing unless the provider answers as one should. */
  async connect(caller: Caller, { issuer, clientId, clientSecret }: SsoConnection): Promise<void> {
    const { orgId } = caller;
    await this.checkLimit.use(orgId);
    const stored = await this.of(orgId);
    // A stored secret never goes to another address, where whoever typed that address could read it.
    const kept = stored?.issuer === issuer ? stored.encryptedSecret : undefined;
    const encryptedSecret = clientSecret ? await encrypt(this.key, clientSecret) : kept;
    if (!encryptedSecret) throw new Refusal('invalid', 'clientSecret: Enter the client secret.');
    const row = { orgId, revision: uuid(), issuer, clientId, encryptedSecret, triedBy: null, requiredSince: null };
    await this.clientFor(row);
    await this.platform.database.write(async (tx) => {
      if ((await lockProvider(tx, orgId))?.requiredSince) {
        throw new Refusal('conflict', 'Allow other ways to sign in first, so that a slip here locks nobody out.');
      }
      await saveProvider(tx, row);
      await this.record(tx, caller, 'sso.saved', row);
    });
  }

  setRequired(caller: Caller, required: boolean): Promise<void> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      const provider = await lockProvider(tx, caller.orgId);
      if (required === Boolean(provider?.requiredSince)) return;
      if (!provider || (required && provider.triedBy !== caller.userId)) {
        throw new Refusal('conflict', 'Try single sign-on yourself first, so that you cannot lock yourself out.');
      }
      await updateProvider(tx, provider, { requiredSince: required ? timestamp(clock) : null });
      await this.record(tx, caller, required ? 'sso.required' : 'sso.optional', provider);
    });
  }

  remove(caller: Caller): Promise<void> {
    return this.platform.database.write(async (tx) => {
      const provider = await lockProvider(tx, caller.orgId);
      if (!provider) return;
      await deleteProvider(tx, caller.orgId);
      await this.record(tx, caller, 'sso.removed', provider);
    });
  }

  private record(tx: Transaction, { orgId, userId }: Caller, action: Change, { issuer }: ProviderRow): Promise<void> {
    return audit(tx, this.platform.clock, [
      { orgId, actorId: userId, action, subjectId: orgId, details: { name: issuer } },
    ]);
  }
}
