import {
  type AccessClaims,
  type DevicePlatform,
  entitlementsOf,
  hasActivePlan,
  type NewDevice,
  Refusal,
  type Route,
} from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { day, minute, second, timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Transaction } from '../../platform/database/database';
import { type Gathered, gathered } from '../../platform/database/gathered';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { noPlan } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import { audit } from './audit';
import type { People } from './people';
import { hashSecret, newSecret } from '../../platform/secrets';
import {
  advanceGeneration,
  deviceByRefreshHash,
  deviceIdsOf,
  endDevices,
  findSessionStates,
  forgetDeviceNames,
  idleDeviceIds,
  liveDevicesOf,
  markSeen,
  type OwnedDevice,
  type SessionStates,
} from './store/devices';
import { requireUser } from './store/users';
import type { SessionEnd, UserRow } from './tables';
import { AccessTokens, type RefreshClaims, RefreshTokens } from './tokens';

/** A session ends once its device has been away this long. */
export const sessionIdleMs = 90 * day;
/** And this long after its sign-in, however much it is used. */
const sessionLifeMs = 365 * day;
const seenEveryMs = 10 * minute;

export interface Session {
  accessToken: string;
  refreshToken: string;
  platform: DevicePlatform;
}

function sessionEnded(how?: SessionEnd | null): Refusal {
  return how === 'revoked'
    ? new Refusal('revoked', 'This device was signed out.')
    : new Refusal('unauthenticated', 'Sign in to continue.');
}

/** One session for each signed-in device. */
export class Sessions {
  /** Emitted with the devices whose sessions end. */
  readonly ended = new Signal<string[]>();
  private readonly accessTokens: AccessTokens;
  private readonly refreshTokens: RefreshTokens;
  private readonly states: Gathered<SessionStates>;
  private readonly markSeen: Gathered<void>;

  constructor(
    private readonly platform: Platform,
    private readonly people: People,
  ) {
    this.accessTokens = new AccessTokens(platform.identity, platform.clock);
    this.refreshTokens = new RefreshTokens(platform.identity);
    const { database, clock, log } = platform;
    this.states = gathered((deviceIds) => findSessionStates(database, deviceIds));
    // A full disk must not stop people from reading.
    this.markSeen = gathered((deviceIds) =>
      markSeen(database, deviceIds, timestamp(clock)).catch((err: unknown) =>
        log.warn({ err }, 'could not record when a device was seen'),
      ),
    );
    people.removed.listen(async (tx, { userId, how }) => {
      await this.end(tx, await deviceIdsOf(tx, userId), 'revoked');
      if (how === 'deleted') await forgetDeviceNames(tx, userId);
    });
  }

  async authenticate(accessToken: string | undefined, route?: Pick<Route, 'withoutPlan'>): Promise<Caller> {
    const claims = accessToken && (await this.accessTokens.read(accessToken));
    if (!claims) throw sessionEnded();
    return this.admit(claims, route);
  }

  /** For a device that has proved itself: its session must still stand, and the plan be active. */
  async admit(
    claims: Pick<AccessClaims, 'sub' | 'org' | 'dev'> & { exp?: number },
    route?: Pick<Route, 'withoutPlan'>,
  ): Promise<Caller> {
    const { clock } = this.platform;
    const state = (await this.states([claims.dev])).get(claims.dev);
    if (!state || state.endedAs) throw sessionEnded(state?.endedAs);
    const isPaid = hasActivePlan(state, clock.now());
    if (!isPaid && !route?.withoutPlan) throw noPlan();
    if (Date.parse(state.lastSeenAt) < clock.now().getTime() - seenEveryMs) await this.markSeen([claims.dev]);
    const tokenExpiresAt = claims.exp ? new Date(claims.exp * second) : null;
    const features = isPaid ? entitlementsOf(state).features : [];
    return { userId: claims.sub, orgId: claims.org, deviceId: claims.dev, role: state.role, features, tokenExpiresAt };
  }

  async isLive(deviceId: string): Promise<boolean> {
    const state = (await findSessionStates(this.platform.database, [deviceId])).get(deviceId);
    return state?.endedAs === null && hasActivePlan(state, this.platform.clock.now());
  }

  open(userId: string, device: NewDevice): Promise<Session> {
    return this.platform.database.write(async (tx) => this.openIn(tx, await requireUser(tx, userId), device));
  }

  async openIn(tx: Transaction, user: UserRow, device: NewDevice): Promise<Session> {
    const [opened] = await this.openMany(tx, [user], device);
    return opened as Session;
  }

  /** The operator's way in for scripts and bots: a session for each email, or none if any is unknown. */
  openByEmail(emails: string[]): Promise<(Session & { email: string })[]> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      const users = await this.people.requireByEmail(tx, emails);
      await audit(
        tx,
        clock,
        users.map(({ id, orgId }) => ({ orgId, actorId: null, action: 'token.issued', subjectId: id })),
      );
      return this.openMany(tx, users, { platform: 'api', name: 'Command line token' });
    });
  }

  /** A token stays good until its successor is first used. Use after that means that it was copied. */
  async refresh(refreshToken: string | undefined): Promise<Session> {
    const { database, clock, securityLog } = this.platform;
    const found = await this.find(refreshToken);
    if (!found || found.device.endedAs) throw sessionEnded(await this.howItEnded(refreshToken));
    const { device, secret, generation } = found;
    const isInDate =
      device.lastSeenAt > timestamp(clock, -sessionIdleMs) && device.createdAt > timestamp(clock, -sessionLifeMs);
    if (isInDate && (await advanceGeneration(database, device.id, generation, timestamp(clock)))) {
      return this.issue(device, { secret, generation: generation + 1 });
    }
    if (isInDate) securityLog.record('refreshTokenReplayed', { userId: device.userId, deviceId: device.id });
    await database.write((tx) => this.end(tx, [device.id], 'expired'));
    throw sessionEnded();
  }

  async signOut(refreshToken: string | undefined, how: SessionEnd = 'revoked'): Promise<void> {
    const found = await this.find(refreshToken);
    if (found) await this.platform.database.write((tx) => this.end(tx, [found.device.id], how));
  }

  /** The apps keep their unsent work for when the person signs in again. */
  async expireAll(tx: Transaction, userId: string, exceptDeviceId?: string): Promise<void> {
    const deviceIds = (await liveDevicesOf(tx, userId)).map(({ id }) => id).filter((id) => id !== exceptDeviceId);
    await this.end(tx, deviceIds, 'expired');
  }

  /** A device that is never seen again cannot end its own session, and would get push for ever. Its row stays, so that it can be told to wipe. */
  sweep(): Promise<void> {
    const { database, clock } = this.platform;
    return database.write(async (tx) =>
      this.end(tx, await idleDeviceIds(tx, timestamp(clock, -sessionIdleMs)), 'expired'),
    );
  }

  async end(tx: Transaction, deviceIds: string[], how: SessionEnd): Promise<void> {
    const { realtime } = this.platform;
    await endDevices(tx, deviceIds, how);
    await this.ended.emit(tx, deviceIds);
    tx.afterCommit(() => {
      const sockets = deviceIds.map(channels.device);
      if (how === 'revoked') realtime.emit(sockets, 'session:revoked', null);
      realtime.disconnect(sockets);
    });
  }

  private async openMany(
    tx: Transaction,
    users: UserRow[],
    { platform, name, timeZone }: NewDevice,
  ): Promise<(Session & { email: string })[]> {
    const now = timestamp(this.platform.clock);
    const shared = {
      platform,
      name,
      generation: 0,
      isToken: 0 as const,
      endedAs: null,
      createdAt: now,
      lastSeenAt: now,
    };
    const openings = users.map((user) => {
      const secret = newSecret();
      return { user, secret, device: { id: uuid(), userId: user.id, refreshHash: hashSecret(secret), ...shared } };
    });
    const [devices, userIds] = [openings.map(({ device }) => device), users.map(({ id }) => id)];
    await insertRows(tx, 'devices', devices);
    await this.people.activate(tx, userIds, timeZone);
    return Promise.all(
      openings.map(async ({ user: { email, orgId }, secret, device }) => {
        return { email, ...(await this.issue({ ...device, orgId }, { secret, generation: 0 })) };
      }),
    );
  }

  private async issue({ id, userId, orgId, platform }: OwnedDevice, claims: RefreshClaims): Promise<Session> {
    const accessToken = await this.accessTokens.sign({ sub: userId, org: orgId, dev: id });
    return { accessToken, refreshToken: this.refreshTokens.sign(claims), platform };
  }

  /** The seal is not checked, so that a removed device is told to wipe itself under a new `SECRET_KEY` too. */
  private async howItEnded(refreshToken = ''): Promise<SessionEnd | null | undefined> {
    const [secret] = refreshToken.split('.');
    return secret ? (await deviceByRefreshHash(this.platform.database, hashSecret(secret)))?.endedAs : undefined;
  }

  private async find(refreshToken = ''): Promise<(RefreshClaims & { device: OwnedDevice }) | undefined> {
    const claims = this.refreshTokens.read(refreshToken);
    const device = claims && (await deviceByRefreshHash(this.platform.database, hashSecret(claims.secret)));
    return device && { ...claims, device };
  }
}
