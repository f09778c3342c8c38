import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { hashSecret, newSecret, seal, unseal } from '../../platform/secrets';

export interface Guesser {
  email: string;
  address: string;
  /** What `passFor` gave this browser at an earlier sign-in. */
  pass?: string;
}

const seconds = 15 * 60;

/**
 * Slows password guessing without letting a stranger lock anyone out. One address cannot use up an email's
 * allowance, and a browser that has signed in to the account before is counted apart from everyone else.
 */
export class GuessThrottle {
  private readonly byGuesser: RateLimit;
  private readonly byAddress: RateLimit;
  private readonly byEmail: RateLimit;
  private readonly key: Uint8Array;

  constructor({ rateLimit, identity }: Platform) {
    this.byGuesser = rateLimit({ name: 'guesses', uses: 10, seconds });
    this.byAddress = rateLimit({ name: 'guesses-by-address', uses: 100, seconds });
    this.byEmail = rateLimit({ name: 'guesses-by-email', uses: 50, seconds });
    this.key = identity.keyFor('browser passes');
  }

  /** Counts a guess before it is checked, so that parallel ones count too. Returns what to call if it was right. */
  async admit({ email, address, pass = '' }: Guesser): Promise<() => Promise<void>> {
    const isKnown = unseal(this.key, pass)?.startsWith(`${hashSecret(email)}.`);
    const guesser = isKnown ? pass : `${address} ${email}`;
    await this.byGuesser.use(guesser);
    if (isKnown) return () => this.byGuesser.forget(guesser);
    await this.byAddress.use(address);
    await this.byEmail.use(email);
    return async () => {
      await Promise.all([this.byGuesser.forget(guesser), this.byAddress.refund(address), this.byEmail.refund(email)]);
    };
  }

  passFor(email: string): string {
    return seal(this.key, `${hashSecret(email)}.${newSecret()}`);
  }
}
