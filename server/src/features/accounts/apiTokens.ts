import { type ApiToken, limits, Refusal, type Route } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { hashSecret, newSecret } from '../../platform/secrets';
import { audit } from './audit';
import { reportCredentialChange } from './notices';
import type { Sessions } from './sessions';
import { advanceGeneration, deviceByRefreshHash, liveDevicesOf, tokenIdsIn } from './store/devices';
import type { DeviceRow } from './tables';

const prefix = 'bpc_';

function toApiToken({ id, name, createdAt, generation, lastSeenAt }: DeviceRow): ApiToken {
  return { id, name, createdAt, lastUsedAt: generation > 0 ? lastSeenAt : null };
}

/** Bearer tokens for scripts. Each is a device that never expires, so whatever signs devices out revokes it. */
export class ApiTokens {
  readonly idsIn = tokenIdsIn;

  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
  ) {}

  recognises(bearer: string | undefined): bearer is `${typeof prefix}${string}` {
    return bearer?.startsWith(prefix) ?? false;
  }

  async list(db: Handle, userId: string): Promise<ApiToken[]> {
    const devices = (await liveDevicesOf(db, userId)).filter(({ isToken }) => isToken);
    return devices.map(toApiToken).sort((a, b) => b.id.localeCompare(a.id));
  }

  async create(tx: Transaction, { orgId, userId }: Caller, name: string): Promise<ApiToken & { secret: string }> {
    const { clock } = this.platform;
    if ((await this.list(tx, userId)).length >= limits.apiTokens)
      throw new Refusal('limit_reached', `You can have at most ${limits.apiTokens} tokens. Revoke one first.`);
    const [secret, now] = [prefix + newSecret(), timestamp(clock)];
    const device: DeviceRow = {
      ...{ id: uuid(), userId, name, refreshHash: hashSecret(secret), createdAt: now, lastSeenAt: now },
      platform: 'api',
      isToken: 1,
      generation: 0,
      endedAs: null,
    };
    await insertRows(tx, 'devices', [device]);
    await audit(tx, clock, [
      { orgId, actorId: userId, action: 'apiToken.created', subjectId: userId, details: { name } },
    ]);
    await reportCredentialChange(tx, this.platform, userId, 'apiTokenCreated');
    return { ...toApiToken(device), secret };
  }

  /** A token is never an administrator, since that role can invite people and reset their passwords. */
  async authenticate(secret: string, route?: Pick<Route, 'access' | 'inPerson'>): Promise<Caller> {
    const { database, clock } = this.platform;
    const device = await deviceByRefreshHash(database, hashSecret(secret));
    if (!device?.isToken) throw new Refusal('unauthenticated', 'This API token is not known.');
    const caller = await this.sessions.admit({ sub: device.userId, org: device.orgId, dev: device.id });
    if (route?.inPerson || route?.access === 'admin')
      throw new Refusal('forbidden', 'An API token cannot do this. Sign in to the app.');
    if (device.generation === 0) await advanceGeneration(database, device.id, 1, timestamp(clock));
    return { ...caller, role: 'member' };
  }
}
