import { type AuthenticatorSetUp, Refusal } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import type { Platform } from '../../../platform/platform';
import { reportCredentialChange } from '../notices';
import type { Claim, Reconfirmation } from '../reconfirmation';
import { liveDevicesOf } from '../store/devices';
import { lockUser, requireUser } from '../store/users';
import type { Offers } from './offers';
import { isFactorRequired } from './policy';
import { deleteFactorOf } from './store';

/** A signed-in person turning their own second factor on or off. */
export class Enrolment {
  constructor(
    private readonly platform: Platform,
    private readonly reconfirmation: Reconfirmation,
    private readonly offers: Offers,
  ) {}

  async start(caller: Caller, claim: Claim): Promise<AuthenticatorSetUp> {
    await this.reconfirmation.requirePassword(caller, claim);
    const { email } = await requireUser(this.platform.database, caller.userId);
    const { key, uri, ticket } = await this.offers.make(email, caller.deviceId);
    return { key, uri, ticket };
  }

  /** Gives the recovery codes. They and the key replace any earlier ones. */
  finish({ userId, deviceId }: Caller, ticket: string, code: string): Promise<string[]> {
    return this.platform.database.write(async (tx) => {
      const offer = await this.offers.reopen((await lockUser(tx, userId)).email, deviceId, ticket);
      // A reset may have ended this session just now.
      if (!offer || !(await liveDevicesOf(tx, userId)).some(({ id }) => id === deviceId)) {
        throw new Refusal('link_expired', 'This took too long. Close this, and start again.');
      }
      await this.offers.takeUp(tx, userId, offer, code);
      return offer.recoveryCodes;
    });
  }

  async stop(caller: Caller, claim: Claim): Promise<void> {
    const { userId, orgId } = caller;
    await this.reconfirmation.requirePassword(caller, claim);
    await this.platform.database.write(async (tx) => {
      if (await isFactorRequired(tx, orgId)) {
        throw new Refusal('conflict', 'Your organisation requires two-step sign-in.');
      }
      if (await deleteFactorOf(tx, userId)) await reportCredentialChange(tx, this.platform, userId, 'secondFactorOff');
    });
  }
}
