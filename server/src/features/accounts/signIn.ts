import { isGone, type NewDevice, Refusal } from '@bpc/protocol';
import { minute, timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { type Guesser, GuessThrottle } from './guessThrottle';
import { matchesPassword } from './passwords';
import { hashSecret, newSecret } from '../../platform/secrets';
import type { Session, Sessions } from './sessions';
import { refuseIfSsoOnly } from './sso/onlyWay';
import { takeLinks } from './store/links';
import { insertCode, takeCode } from './store/signInCodes';
import { usersByEmail } from './store/users';
import type { UserRow } from './tables';

const codeLifeMs = 2 * minute;

/** A password, a passkey or a provider's word earns a single-use code, which the app trades for a session. */
export class SignIn {
  private readonly throttle: GuessThrottle;

  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
  ) {
    this.throttle = new GuessThrottle(platform);
  }

  /** The account that a password opens. Wrong guesses are slowed. */
  async ownerOfPassword(guesser: Guesser, password: string): Promise<UserRow | undefined> {
    const forgive = await this.throttle.admit(guesser);
    const [user] = await usersByEmail(this.platform.database, [guesser.email]);
    const isRight = await matchesPassword(user?.passwordHash, password);
    if (!user || !isRight || isGone(user)) return undefined;
    await forgive();
    return user;
  }

  async withPassword(guesser: Guesser, password: string, challenge?: string): Promise<{ code: string; pass: string }> {
    const user = await this.ownerOfPassword(guesser, password);
    if (!user) throw new Refusal('unauthenticated', 'That email and password do not match.');
    await refuseIfSsoOnly(this.platform.database, user.orgId);
    return { code: await this.issueCode(user, challenge), pass: this.throttle.passFor(user.email) };
  }

  /** For someone who has just proved who they are. */
  async issueCode(user: UserRow, challenge: string | undefined): Promise<string> {
    const { database, clock } = this.platform;
    const code = newSecret();
    const expiresAt = timestamp(clock, codeLifeMs);
    const row = { hash: hashSecret(code), userId: user.id, challenge: challenge ?? null, expiresAt };
    await database.write(async (tx) => {
      // An invitation that went unused would stay a way to put a password on the account.
      if (user.account === 'invited') await takeLinks(tx, user.id);
      await insertCode(tx, row, timestamp(clock));
    });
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
}
