import type { NewOrganisation, Organisation } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { audit } from './audit';
import { takeLinks } from './store/links';
import { insertOrganisation, requireOrganisation, updateOrganisation } from './store/organisations';
import { usersOf } from './store/users';
import type { OrganisationRow } from './tables';
import { toMe, toOrganisation } from './views';

type OrganisationChanges = Partial<Pick<Organisation, 'plan' | 'country' | 'subscriptionStatus'>>;

export class Organisations {
  constructor(private readonly platform: Platform) {}

  create(details: NewOrganisation): Promise<Organisation> {
    return this.platform.database.write((tx) => this.createIn(tx, details));
  }

  async createIn(tx: Transaction, { name, plan, country, timeZone }: NewOrganisation): Promise<Organisation> {
    const { clock } = this.platform;
    const row: OrganisationRow = {
      id: uuid(),
      name,
      plan,
      country,
      timeZone,
      subscriptionStatus: 'active',
      pastDueSince: null,
      mainNumber: null,
      mainNumberUserId: null,
      peopleRev: 0,
      createdAt: timestamp(clock),
    };
    // Set-up links are for a server with no organisation.
    await takeLinks(tx, null);
    await insertOrganisation(tx, row);
    await audit(tx, clock, [{ orgId: row.id, actorId: null, action: 'organisation.created', subjectId: row.id }]);
    return toOrganisation(row);
  }

  change(id: string, changes: OrganisationChanges): Promise<Organisation> {
    const { database, clock, realtime } = this.platform;
    return database.write(async (tx) => {
      const before = await requireOrganisation(tx, id);
      const isPastDue = (changes.subscriptionStatus ?? before.subscriptionStatus) === 'past_due';
      const pastDueSince = isPastDue ? (before.pastDueSince ?? timestamp(clock)) : null;
      const row = await updateOrganisation(tx, id, { ...changes, pastDueSince });
      await audit(tx, clock, [{ orgId: id, actorId: null, action: 'organisation.changed', subjectId: id }]);
      const users = await usersOf(tx, id);
      tx.afterCommit(() => {
        for (const user of users) realtime.emit(channels.user(user.id), 'me:updated', toMe(user, row));
      });
      return toOrganisation(row);
    });
  }
}
