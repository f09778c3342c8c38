import { type FactorOffer, isGone, type NewDevice, Refusal } from '@bpc/protocol';
import { minute, timestamp } from '../../platform/clock';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { hashSecret, newSecret, seal, unseal } from '../../platform/secrets';
import { type Guesser, GuessThrottle } from './guessThrottle';
import { passkeysOf } from './passkeys/store';
import { matchesPassword } from './passwords';
import type { Offers } from './secondFactor/offers';
import { isFactorRequired } from './secondFactor/policy';
import type { SecondFactors } from './secondFactor/secondFactors';
import { factorOf } from './secondFactor/store';
import type { Session, Sessions } from './sessions';
import { refuseIfSsoOnly } from './sso/onlyWay';
import { takeLinks } from './store/links';
import { insertCode, takeCode } from './store/signInCodes';
import { lockUser, usersByEmail } from './store/users';
import type { UserRow } from './tables';
import { ticketLifeMs } from './tickets';

const codeLifeMs = 2 * minute;

interface Proof {
  way: 'password' | 'passkey' | 'sso';
  address: string;
}

/** The sign-in code, and the pass that marks this browser as known. */
interface Admission {
  code: string;
  pass: string;
}

/** What a right password earns: a way in, the page that asks for a code, or the one that sets an authenticator up. */
export type PasswordOutcome = Admission | { halfway: string } | { offer: FactorOffer };

const tooLate = (): Refusal => new Refusal('unauthenticated', 'That took too long. Enter your password again.');

/** Or a password alone could put an authenticator beside the passkey, and so get round it. */
async function refuseIfPasskeyHeld(db: Handle, userId: string): Promise<void> {
  if ((await passkeysOf(db, userId)).length === 0) return;
  throw new Refusal(
    'unauthenticated',
    'Your organisation needs more than a password. Use your passkey, or set up an authenticator app in Settings > Security on a device that is signed in.',
  );
}

/** Ties a half-finished sign-in to the password that began it, so that a new password ends it. */
const stampOf = ({ id, passwordHash }: UserRow): string => hashSecret(`${id} ${passwordHash}`);

/** A password, a passkey or a provider's word earns a single-use code, which the app trades for a session. */
export class SignIn {
  private readonly throttle: GuessThrottle;
  private readonly halfwayKey: Uint8Array;

  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
    private readonly secondFactors: SecondFactors,
    private readonly offers: Offers,
  ) {
    this.throttle = new GuessThrottle(platform);
    this.halfwayKey = platform.identity.keyFor('half-finished sign-ins');
  }

  /** The account that a password opens. Wrong guesses are slowed. */
  async ownerOfPassword(guesser: Guesser, password: string): Promise<UserRow | undefined> {
    const forgive = await this.throttle.admit(guesser);
    const [user] = await usersByEmail(this.platform.database, [guesser.email]);
    const isRight = await matchesPassword(user?.passwordHash, password);
    if (!user || !isRight || isGone(user)) {
      this.platform.securityLog.record('wrongPassword', { userId: user?.id, address: guesser.address });
      return undefined;
    }
    await forgive();
    return user;
  }

  /** A `halfway` is to be brought to `withSecondFactor`, and an `offer` to `withNewFactor`. */
  async withPassword(guesser: Guesser, password: string, challenge?: string): Promise<PasswordOutcome> {
    const { database, clock } = this.platform;
    const user = await this.ownerOfPassword(guesser, password);
    if (!user) throw new Refusal('unauthenticated', 'That email and password do not match.');
    await refuseIfSsoOnly(database, user.orgId);
    if (await factorOf(database, user.id)) {
      return { halfway: seal(this.halfwayKey, `${stampOf(user)} ${timestamp(clock, ticketLifeMs)}`) };
    }
    if (!(await isFactorRequired(database, user.orgId))) return this.admit(user, guesser, challenge);
    await refuseIfPasskeyHeld(database, user.id);
    return { offer: await this.offers.make(user.email, stampOf(user)) };
  }

  /** Refuses as `unauthenticated` when the sign-in has to begin again. */
  async withSecondFactor(guesser: Guesser, halfway: string, typed: string, challenge?: string): Promise<Admission> {
    const { database, clock } = this.platform;
    const [stamp, expiresAt = ''] = unseal(this.halfwayKey, halfway)?.split(' ') ?? [];
    const [user] = await usersByEmail(database, [guesser.email]);
    if (!user || isGone(user) || stamp !== stampOf(user) || expiresAt <= timestamp(clock)) throw tooLate();
    await refuseIfSsoOnly(database, user.orgId);
    await database.write((tx) => this.secondFactors.require(tx, user.id, typed, guesser.address));
    return this.admit(user, guesser, challenge);
  }

  /** The offer that a password earned a while ago. */
  async offerIn(ticket: string, email: string): Promise<FactorOffer> {
    const [user] = await usersByEmail(this.platform.database, [email]);
    const offer = user && (await this.offers.reopen(email, stampOf(user), ticket));
    if (!offer) throw tooLate();
    return offer;
  }

  /** Sets up a first authenticator, and never replaces one. Refuses as `withSecondFactor` does. */
  async withNewFactor(guesser: Guesser, ticket: string, typed: string, challenge?: string): Promise<Admission> {
    const user = await this.platform.database.write(async (tx) => {
      const [found] = await usersByEmail(tx, [guesser.email]);
      const user = found && (await lockUser(tx, found.id));
      const offer = user && (await this.offers.reopen(user.email, stampOf(user), ticket));
      if (!offer || isGone(user) || (await factorOf(tx, user.id))) throw tooLate();
      await refuseIfSsoOnly(tx, user.orgId);
      await refuseIfPasskeyHeld(tx, user.id);
      await this.offers.takeUp(tx, user.id, offer, typed);
      return user;
    });
    return this.admit(user, guesser, challenge);
  }

  /** For someone who has just proved who they are. */
  async issueCode(user: UserRow, proof: Proof, challenge: string | undefined): Promise<string> {
    const { database, clock, securityLog } = this.platform;
    const code = newSecret();
    const expiresAt = timestamp(clock, codeLifeMs);
    const row = { hash: hashSecret(code), userId: user.id, challenge: challenge ?? null, expiresAt };
    await database.write(async (tx) => {
      // An invitation that went unused would stay a way to put a password on the account.
      if (user.account === 'invited') await takeLinks(tx, user.id);
      await insertCode(tx, row, timestamp(clock));
    });
    securityLog.record('signedIn', { ...proof, userId: user.id });
    return code;
  }

  async redeem(code: string, verifier: string | undefined, device: NewDevice): Promise<Session> {
    const row = await takeCode(this.platform.database, hashSecret(code), timestamp(this.platform.clock));
    // A verifier for a code that had no challenge fails too, or someone else's code could be slipped to an app.
    if (!row || row.challenge !== (verifier ? hashSecret(verifier) : null)) {
      throw new Refusal('unauthenticated', 'This sign-in has expired. Start again.');
    }
    return this.sessions.open(row.userId, device);
  }

  private async admit(user: UserRow, { address }: Guesser, challenge: string | undefined): Promise<Admission> {
    const code = await this.issueCode(user, { way: 'password', address }, challenge);
    return { code, pass: this.throttle.passFor(user.email) };
  }
}
