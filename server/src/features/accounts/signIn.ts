import { type NewDevice, Refusal } from '@bpc/protocol';
import { minute, timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { type Guesser, GuessThrottle } from './guessThrottle';
import { matchesPassword } from './passwords';
import { hashSecret, newSecret } from '../../platform/secrets';
import type { Session, Sessions } from './sessions';
import { insertCode, takeCode } from './store/signInCodes';
import { usersByEmail } from './store/users';

const codeLifeMs = 2 * minute;

/** A password earns a single-use code, which the app trades for a session. */
export class SignIn {
  private readonly throttle: GuessThrottle;

  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
  ) {
    this.throttle = new GuessThrottle(platform);
  }

  async withPassword(guesser: Guesser, password: string, challenge?: string): Promise<{ code: string; pass: string }> {
    const { database, clock } = this.platform;
    const forgive = await this.throttle.admit(guesser);
    const [user] = await usersByEmail(database, [guesser.email]);
    const isRight = await matchesPassword(user?.passwordHash, password);
    if (!user || !isRight) throw new Refusal('unauthenticated', 'That email and password do not match.');
    await forgive();
    const code = newSecret();
    const expiresAt = timestamp(clock, codeLifeMs);
    const row = { hash: hashSecret(code), userId: user.id, challenge: challenge ?? null, expiresAt };
    await database.write((tx) => insertCode(tx, row, timestamp(clock)));
    return { code, pass: this.throttle.passFor(user.email) };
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
