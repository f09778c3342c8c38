import { Refusal } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { minute, timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { SignIn } from './signIn';
import { isSsoOnly, refuseIfSsoOnly } from './sso/onlyWay';
import { liveDevicesOf } from './store/devices';
import { requireUser } from './store/users';

const recentMs = 10 * minute;

/** What a caller offers as proof, and from which network address. */
export interface Claim {
  password?: string;
  address: string;
}

/** Finding someone's screen unlocked must not be enough to change the ways into their account. */
export class Reconfirmation {
  constructor(
    private readonly platform: Platform,
    private readonly signIn: SignIn,
  ) {}

  /** A sign-in on this device in the last few minutes, or else the password. */
  async require(caller: Caller, claim: Claim): Promise<void> {
    const { database, clock } = this.platform;
    const device = (await liveDevicesOf(database, caller.userId)).find(({ id }) => id === caller.deviceId);
    if (device && device.createdAt > timestamp(clock, -recentMs)) return;
    if (!(await requireUser(database, caller.userId)).passwordHash || (await isSsoOnly(database, caller.orgId))) {
      throw new Refusal('conflict', 'Sign out and in again, then do this within 10 minutes.');
    }
    await this.requirePassword(caller, claim);
  }

  /** Refuses as `forbidden` when the password is missing or wrong, which tells the app to ask for it. */
  async requirePassword({ userId, orgId }: Caller, { password, address }: Claim): Promise<void> {
    const { database } = this.platform;
    await refuseIfSsoOnly(database, orgId);
    const { email } = await requireUser(database, userId);
    if (password === undefined) throw new Refusal('forbidden', 'Enter your password to do this.');
    if (!(await this.signIn.ownerOfPassword({ email, address }, password))) {
      throw new Refusal('forbidden', 'That is not your password.');
    }
  }
}
