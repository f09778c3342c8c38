import type { ApiToken } from '@bpc/protocol';
import type { Authenticate, Caller } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts, Claim } from '../accounts';
import type { Integrations } from '../integrations';

/** API tokens, for as long as the plan and the allow-list permit them. */
export class Tokens {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; integrations: Integrations },
  ) {
    const { accounts, integrations } = features;
    accounts.organisations.changed.listen(async (tx, { after: { id } }) => {
      if (await integrations.catalogue.permits(tx, id, 'api_token')) return;
      const deviceIds = await accounts.apiTokens.idsIn(tx, id);
      tx.afterCommit(() => platform.realtime.disconnect(deviceIds.map(channels.device)));
    });
  }

  /** Takes an API token or a session's access token. */
  readonly authenticate: Authenticate = async (bearer, route) => {
    const { accounts, integrations } = this.features;
    if (!accounts.apiTokens.recognises(bearer)) return accounts.authenticate(bearer, route);
    const caller = await accounts.apiTokens.authenticate(bearer, route);
    await integrations.catalogue.require(this.platform.database, caller.orgId, 'api_token');
    return caller;
  };

  list({ userId }: Caller): Promise<ApiToken[]> {
    return this.features.accounts.apiTokens.list(this.platform.database, userId);
  }

  async create(caller: Caller, name: string, claim: Claim): Promise<ApiToken & { secret: string }> {
    const { accounts, integrations } = this.features;
    await accounts.reconfirmation.require(caller, claim);
    return this.platform.database.write(async (tx) => {
      await integrations.catalogue.require(tx, caller.orgId, 'api_token');
      return accounts.apiTokens.create(tx, caller, name);
    });
  }
}
