import { Refusal } from '@bpc/protocol';
import type { Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { sealed } from '../../../platform/sealed';
import { decrypt } from '../../../platform/secrets';
import { reportCredentialChange } from '../notices';
import type { People } from '../people';
import { hashRecoveryCode, isRecoveryCode, stepOf } from './codes';
import { deleteFactorOf, factorOf, type SecondFactorRow, takeRecoveryCode, takeStep } from './store';

const keyLostReason =
  'Your app’s codes stopped working when this server was restored. Enter a recovery code, or ask your administrator.';

/** Checks the code that must come with a password, or with a link that sets one. */
export class SecondFactors {
  private readonly key: Uint8Array;
  private readonly guessLimits: RateLimit[];

  constructor(
    private readonly platform: Platform,
    people: People,
  ) {
    this.key = platform.identity.keyFor(sealed.secondFactor.purpose);
    // By person, from wherever they come: only someone with the password or a reset link gets to guess.
    this.guessLimits = [
      platform.rateLimit({ name: 'code-guesses', uses: 5, seconds: 15 * 60 }),
      platform.rateLimit({ name: 'code-guesses-by-day', uses: 20, seconds: 24 * 60 * 60 }),
    ];
    people.removed.listen(async (tx, { userId, how }) => {
      if (how === 'deleted') await deleteFactorOf(tx, userId);
    });
  }

  /** Uses a code up, or refuses. Someone who has no second factor needs none. */
  async require(tx: Transaction, userId: string, typed: string | undefined, address: string): Promise<void> {
    const factor = await factorOf(tx, userId);
    if (!factor) return;
    if (!typed?.trim()) throw new Refusal('forbidden', 'Enter the code from your authenticator app.');
    const isRight = isRecoveryCode(typed)
      ? await this.spendRecoveryCode(tx, userId, typed)
      : await this.spendAppCode(tx, factor, typed);
    if (isRight) return;
    this.platform.securityLog.record('wrongCode', { userId, address });
    throw new Refusal('forbidden', 'That code is wrong, or has been used. Try the next one.');
  }

  /** Not throttled, so that whoever has the password cannot keep its owner out by guessing. */
  private async spendRecoveryCode(tx: Transaction, userId: string, typed: string): Promise<boolean> {
    if (!(await takeRecoveryCode(tx, userId, hashRecoveryCode(typed)))) return false;
    await reportCredentialChange(tx, this.platform, userId, 'recoveryCodeUsed');
    return true;
  }

  private async spendAppCode(tx: Transaction, factor: SecondFactorRow, typed: string): Promise<boolean> {
    const { userId, encryptedKey } = factor;
    if (!encryptedKey) throw new Refusal('forbidden', keyLostReason);
    for (const limit of this.guessLimits) await limit.use(userId);
    const step = stepOf(await decrypt(this.key, encryptedKey), typed, this.platform.clock.now());
    if (step === undefined || !(await takeStep(tx, userId, step))) return false;
    for (const limit of this.guessLimits) await limit.refund(userId);
    return true;
  }
}
