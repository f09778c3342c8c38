import { isGone, limits, type NewCredential, type Passkey, type PasskeyProof, Refusal } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../../platform/caller';
import { timestamp } from '../../../platform/clock';
import type { Handle } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { notFound } from '../../../platform/refusals';
import { reportCredentialChange } from '../notices';
import type { People } from '../people';
import type { Claim, Reconfirmation } from '../reconfirmation';
import { isFactorRequired, lacksAuthenticator } from '../secondFactor/policy';
import type { SignIn } from '../signIn';
import { isSsoOnly, refuseIfSsoOnly } from '../sso/onlyWay';
import { liveDevicesOf } from '../store/devices';
import { lockUser, requireUser } from '../store/users';
import { Tickets } from '../tickets';
import { deletePasskey, deletePasskeysOf, insertPasskey, markUsed, passkeyByCredential, passkeysOf } from './store';
import { challengeOf, checkProof, creationOptions, readCredential, requestOptions, supportsPasskeys } from './webAuthn';

/** Leave to add one passkey, which lasts no longer than the session that asked for it. */
type Permit = Pick<Caller, 'userId' | 'deviceId'> & { name: string };

const permitExpired = (): Refusal => new Refusal('link_expired', 'This took too long. Start again from Settings.');

async function requireSession(db: Handle, { userId, deviceId }: Permit): Promise<void> {
  if (!(await liveDevicesOf(db, userId)).some(({ id }) => id === deviceId)) throw permitExpired();
}

/** Adding passkeys, and signing in with them. `site` is the origin at which people reach the server. */
export class Passkeys {
  private readonly permits: Tickets<Permit>;
  private readonly creations: Tickets<Permit>;
  private readonly challenges: Tickets<true>;

  constructor(
    private readonly platform: Platform,
    people: People,
    private readonly signIn: SignIn,
    private readonly reconfirmation: Reconfirmation,
  ) {
    this.permits = new Tickets(platform, 'passkey permit');
    this.creations = new Tickets(platform, 'passkey creation');
    this.challenges = new Tickets(platform, 'passkey sign-in');
    people.removed.listen(async (tx, { userId, how }) => {
      if (how === 'deleted') await deletePasskeysOf(tx, userId);
    });
  }

  async areAvailable(site: string, orgId: string): Promise<boolean> {
    return supportsPasskeys(site) && !(await isSsoOnly(this.platform.database, orgId));
  }

  async list(userId: string): Promise<Passkey[]> {
    const rows = await passkeysOf(this.platform.database, userId);
    return rows.map(({ id, name, createdAt, lastUsedAt }) => ({ id, name, createdAt, lastUsedAt }));
  }

  async remove(caller: Caller, id: string, claim: Claim): Promise<void> {
    const { userId, orgId } = caller;
    await this.reconfirmation.require(caller, claim);
    await this.platform.database.write(async (tx) => {
      await lockUser(tx, userId);
      if (!(await deletePasskey(tx, userId, id))) throw notFound('passkey');
      const wasLast = (await passkeysOf(tx, userId)).length === 0;
      if (wasLast && (await isFactorRequired(tx, orgId)) && (await lacksAuthenticator(tx, userId))) {
        throw new Refusal(
          'conflict',
          'Your organisation requires two-step sign-in. Set up an authenticator app first.',
        );
      }
      await reportCredentialChange(tx, this.platform, userId, 'passkeyRemoved');
    });
  }

  async permit(site: string, caller: Caller, name: string, claim: Claim): Promise<string> {
    const { database } = this.platform;
    const { userId, deviceId, orgId } = caller;
    if (!(await this.areAvailable(site, orgId))) throw new Refusal('invalid', 'Passkeys cannot be used here.');
    await this.requireRoom(database, userId);
    await this.reconfirmation.require(caller, claim);
    return this.permits.issue({ userId, deviceId, name });
  }

  async start(site: string, ticket: string): Promise<unknown> {
    const { database } = this.platform;
    const permit = await this.permits.spend(ticket);
    if (!permit) throw permitExpired();
    await requireSession(database, permit);
    const [user, held] = [await requireUser(database, permit.userId), await passkeysOf(database, permit.userId)];
    return creationOptions(site, await this.creations.issue(permit), user, held);
  }

  async finish(site: string, credential: NewCredential): Promise<void> {
    const { database, clock } = this.platform;
    const permit = await this.creations.spend(challengeOf(credential));
    if (!permit) throw permitExpired();
    const key = await readCredential(site, credential);
    if (!key) throw new Refusal('invalid', 'This passkey could not be checked. Start again from Settings.');
    const { userId, name } = permit;
    await database.write(async (tx) => {
      await refuseIfSsoOnly(tx, (await lockUser(tx, userId)).orgId);
      await requireSession(tx, permit);
      await this.requireRoom(tx, userId);
      const row = { ...key, id: uuid(), userId, name, createdAt: timestamp(clock), lastUsedAt: null };
      if (!(await insertPasskey(tx, row))) throw new Refusal('conflict', 'This passkey has been added already.');
      await reportCredentialChange(tx, this.platform, userId, 'passkeyAdded');
    });
  }

  async challenge(site: string): Promise<unknown> {
    return requestOptions(site, await this.challenges.issue(true));
  }

  /** A sign-in code for the passkey's owner. */
  async signInWith(site: string, proof: PasskeyProof, address: string, codeChallenge?: string): Promise<string> {
    const { database, clock } = this.platform;
    if (!(await this.challenges.spend(challengeOf(proof)))) {
      throw new Refusal('unauthenticated', 'That took too long. Try your passkey again.');
    }
    const passkey = await passkeyByCredential(database, proof.id);
    const counter = passkey && (await checkProof(site, proof, passkey));
    const user = passkey && (await requireUser(database, passkey.userId));
    if (!passkey || counter === undefined || !user || isGone(user)) {
      throw new Refusal('unauthenticated', 'That passkey does not work here. It may have been removed.');
    }
    await refuseIfSsoOnly(database, user.orgId);
    await markUsed(database, passkey.id, counter, timestamp(clock));
    return this.signIn.issueCode(user, { way: 'passkey', address }, codeChallenge);
  }

  private async requireRoom(db: Handle, userId: string): Promise<void> {
    if ((await passkeysOf(db, userId)).length < limits.passkeys) return;
    throw new Refusal('limit_reached', `You have ${limits.passkeys} passkeys. Remove one first.`);
  }
}
