import type { UsualHours } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { type Accounts, audit } from '../accounts';
import { findUsualHours, putUsualHours } from './store';
import type { Timekeeper } from './timekeeper';
import { toUsualHours } from './views';

function save(tx: Transaction, orgId: string, { shifts, holidays }: UsualHours): Promise<void> {
  return putUsualHours(tx, { orgId, shifts: JSON.stringify(shifts), holidays: JSON.stringify(holidays) });
}

/** An organisation's usual hours, which apply until a person sets their own, and its holidays, which always do. */
export class OrganisationHours {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly timekeeper: Timekeeper,
  ) {
    accounts.onboarding.founded.listen((tx, { orgId, usualHours }) => usualHours && save(tx, orgId, usualHours));
  }

  async get(orgId: string): Promise<UsualHours> {
    return toUsualHours((await findUsualHours(this.platform.database, [orgId]))[0]);
  }

  set({ orgId, userId: actorId }: Caller, hours: UsualHours): Promise<UsualHours> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      await save(tx, orgId, hours);
      await audit(tx, clock, [{ orgId, actorId, action: 'organisation.hours', subjectId: orgId }]);
      await this.timekeeper.reviewSoon(tx, await this.accounts.people.activeIn(tx, orgId));
      return hours;
    });
  }
}
