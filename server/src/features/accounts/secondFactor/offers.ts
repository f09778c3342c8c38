import { type FactorOffer, Refusal } from '@bpc/protocol';
import { minute, timestamp } from '../../../platform/clock';
import type { Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { sealed } from '../../../platform/sealed';
import { decrypt, encrypt } from '../../../platform/secrets';
import { reportCredentialChange } from '../notices';
import { hashRecoveryCode, newKey, newRecoveryCodes, stepOf, uriOf } from './codes';
import { replaceFactor } from './store';

/** Long enough to install an authenticator app. */
const ticketLifeMs = 30 * minute;

interface Contents {
  key: string;
  recoveryCodes: string[];
  holder: string;
  expiresAt: string;
}

/**
 * A new key and its recovery codes, which travel in an encrypted ticket until a code proves that the key was saved.
 * Till then nothing changes. Only its `holder` can take an offer up: a device, a link, or a password.
 */
export class Offers {
  private readonly storageKey: Uint8Array;
  private readonly ticketKey: Uint8Array;

  constructor(private readonly platform: Platform) {
    this.storageKey = platform.identity.keyFor(sealed.secondFactor.purpose);
    this.ticketKey = platform.identity.keyFor('authenticator tickets');
  }

  async make(email: string, holder: string): Promise<FactorOffer> {
    const [key, recoveryCodes] = [newKey(), newRecoveryCodes()];
    const contents: Contents = { key, recoveryCodes, holder, expiresAt: timestamp(this.platform.clock, ticketLifeMs) };
    const ticket = await encrypt(this.ticketKey, JSON.stringify(contents));
    return { key, uri: uriOf(key, email), recoveryCodes, ticket };
  }

  /** The offer in a ticket, unless it is too old or someone else's. */
  async reopen(email: string, holder: string, ticket: string): Promise<FactorOffer | undefined> {
    const contents = await decrypt(this.ticketKey, ticket).then(
      (json) => JSON.parse(json) as Contents,
      () => undefined,
    );
    if (contents?.holder !== holder || contents.expiresAt <= timestamp(this.platform.clock)) return undefined;
    const { key, recoveryCodes } = contents;
    return { key, uri: uriOf(key, email), recoveryCodes, ticket };
  }

  /** Replaces any earlier key and recovery codes, or refuses a wrong code as `forbidden`. */
  async takeUp(tx: Transaction, userId: string, { key, recoveryCodes }: FactorOffer, code = ''): Promise<void> {
    if (!code.trim()) throw new Refusal('forbidden', 'Enter the code from your authenticator app.');
    const lastStep = stepOf(key, code, this.platform.clock.now());
    if (lastStep === undefined) {
      throw new Refusal(
        'forbidden',
        'That code is wrong. Try the next one, and check that your phone’s clock is right.',
      );
    }
    const row = { userId, encryptedKey: await encrypt(this.storageKey, key), lastStep };
    await replaceFactor(tx, row, recoveryCodes.map(hashRecoveryCode));
    await reportCredentialChange(tx, this.platform, userId, 'secondFactorOn');
  }
}
