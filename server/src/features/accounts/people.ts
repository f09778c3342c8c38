import { type Invitation, type Me, type NewPerson, type PeopleList, type Preferences, Refusal } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import { audit } from './audit';
import { issueInvitation } from './invitations';
import { claimNumber } from './store/numbers';
import { requireOrganisation } from './store/organisations';
import {
  activateUsers,
  countUsersAmong,
  insertUser,
  requireUser,
  stampUsers,
  updateUser,
  usersAmong,
  usersByEmail,
  usersOf,
} from './store/users';
import type { UserRow } from './tables';
import { toMe, toPerson, toPreferences } from './views';

type Newcomer = NewPerson & { businessNumber?: string };

/** Each announcement goes to every colleague, so a larger batch waits for the apps' next fetch of the list. */
const maxAnnouncements = 100;

export interface Removal {
  userId: string;
  orgId: string;
  how: 'deactivated' | 'deleted';
  /** Who inherits their number, and what came to it. */
  heirId: string | null;
}

export class People {
  /** Emitted in the transaction that creates a user. */
  readonly added = new Signal<{ userId: string; orgId: string }>();
  /** Emitted in the transaction that removes a user, before their row changes. A deactivated one may later be deleted. */
  readonly removed = new Signal<Removal>();

  constructor(private readonly platform: Platform) {}

  me(userId: string): Promise<Me> {
    return this.platform.database.snapshot(async (db) => {
      const user = await requireUser(db, userId);
      return toMe(user, await requireOrganisation(db, user.orgId));
    });
  }

  /** Everyone, or those who have changed since a `rev`. */
  async list(orgId: string, afterRev = 0): Promise<PeopleList> {
    const users = await usersOf(this.platform.database, orgId, afterRev);
    return { items: users.map(toPerson), more: false, rev: users.at(-1)?.rev ?? afterRev };
  }

  /** Refuses unless all of them are in the organisation. Those who are only invited count. */
  async requireColleagues(db: Handle, orgId: string, userIds: string[]): Promise<void> {
    if ((await countUsersAmong(db, orgId, userIds)) < new Set(userIds).size) throw notFound('person');
  }

  async preferences(db: Handle, userIds: string[]): Promise<Map<string, Preferences>> {
    return new Map((await usersAmong(db, userIds)).map((row) => [row.id, toPreferences(row)]));
  }

  async names(db: Handle, userIds: string[]): Promise<Map<string, string>> {
    return new Map((await usersAmong(db, userIds)).map(({ id, displayName }) => [id, displayName]));
  }

  /** The accounts of these emails, in the same order. */
  async requireByEmail(db: Handle, emails: string[]): Promise<UserRow[]> {
    const users = new Map((await usersByEmail(db, emails)).map((user) => [user.email, user]));
    return emails.map((email) => {
      const user = users.get(email);
      if (!user) throw new Refusal('not_found', `Nobody has the email ${email}.`);
      return user;
    });
  }

  /** The operator adds someone new. */
  invite(orgId: string, person: Newcomer): Promise<Invitation> {
    const { database, config } = this.platform;
    return database.write(async (tx) => this.inviteIn(tx, await this.add(tx, orgId, person), null, config.publicUrl));
  }

  /** An administrator adds someone new, or renews the link of a colleague who has not joined yet. */
  inviteOrRenew({ orgId, userId }: Caller, person: NewPerson, origin: string): Promise<Invitation> {
    return this.platform.database.write(async (tx) => {
      const [known] = await usersByEmail(tx, [person.email]);
      const user =
        known?.orgId === orgId && known.account === 'invited'
          ? await this.change(tx, known.id, { displayName: person.displayName, role: person.role })
          : await this.add(tx, orgId, person);
      return this.inviteIn(tx, user, userId, origin);
    });
  }

  async add(tx: Transaction, orgId: string, person: Newcomer): Promise<UserRow> {
    const { email, displayName, role, businessNumber = null } = person;
    await requireOrganisation(tx, orgId);
    const user: UserRow = {
      id: uuid(),
      orgId,
      email,
      displayName,
      role,
      businessNumber,
      callerNumber: 'own',
      title: null,
      photoId: null,
      account: 'invited',
      timeZone: null,
      theme: 'system',
      preferences: '{}',
      rev: 0,
      passwordHash: null,
      createdAt: timestamp(this.platform.clock),
    };
    if (!(await insertUser(tx, user)) || (businessNumber && !(await claimNumber(tx, orgId, businessNumber)))) {
      const [holder] = await usersByEmail(tx, [email]);
      throw new Refusal(
        'conflict',
        holder && holder.id !== user.id ? `${email} already has an account.` : `${businessNumber} is already in use.`,
      );
    }
    // First, so that apps know the person before they hear of anything that the listeners do.
    await this.announce(tx, [user]);
    await this.added.emit(tx, { userId: user.id, orgId });
    return user;
  }

  async change(tx: Transaction, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
    const user = await updateUser(tx, userId, changes);
    await this.announce(tx, [user]);
    return user;
  }

  /** A first sign-in makes an account active and gives it a time zone. Later ones change nothing. */
  async activate(tx: Transaction, userIds: string[], timeZone: string | undefined): Promise<void> {
    await this.announce(tx, await activateUsers(tx, userIds, timeZone));
  }

  private async announce(tx: Transaction, users: UserRow[]): Promise<void> {
    for (const orgId of new Set(users.map((user) => user.orgId))) {
      await stampUsers(
        tx,
        orgId,
        users.filter((user) => user.orgId === orgId).map(({ id }) => id),
      );
    }
    for (const user of users.length <= maxAnnouncements ? users : []) {
      tx.afterCommit(() =>
        this.platform.realtime.emit(channels.organisation(user.orgId), 'user:updated', toPerson(user)),
      );
    }
  }

  private async inviteIn(tx: Transaction, user: UserRow, actorId: string | null, origin: string): Promise<Invitation> {
    const { clock } = this.platform;
    await audit(tx, clock, [{ orgId: user.orgId, actorId, action: 'user.invited', subjectId: user.id }]);
    return issueInvitation(tx, this.platform, user, actorId, origin);
  }
}
