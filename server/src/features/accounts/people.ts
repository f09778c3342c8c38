import {
  type Invitation,
  isGone,
  type Me,
  type NewPerson,
  type PeopleList,
  type Preferences,
  Refusal,
} from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import { issueInvitations } from './invitations';
import { createUsers, type Newcomer } from './newcomers';
import { lockOrganisation, requireOrganisation } from './store/organisations';
import {
  activateUsers,
  lockUser,
  requireUser,
  stampUsers,
  statesOf,
  updateUser,
  usersAmong,
  usersByEmail,
  usersOf,
  type UserState,
  zonesOf,
} from './store/users';
import type { UserRow } from './tables';
import { toMe, toPerson, toPreferences } from './views';

/** Each announcement goes to every colleague, so the apps are told to fetch a larger batch. */
const maxAnnouncements = 100;

export interface Removal {
  userId: string;
  orgId: string;
  how: 'deactivated' | 'deleted';
  /** Who inherits their number, and what came to it. */
  heirId: string | null;
}

function requireAllIn(orgId: string, userIds: string[], users: UserState[]): void {
  if (users.filter((user) => user.orgId === orgId).length < new Set(userIds).size) throw notFound('person');
}

function requireNoneGone(users: UserState[]): void {
  const gone = users.find(isGone);
  if (gone) throw new Refusal('conflict', `${gone.displayName} is no longer in the organisation.`);
}

export class People {
  /** Emitted in the transaction that creates users. */
  readonly added = new Signal<{ userIds: string[]; orgId: string }>();
  /** Emitted in the transaction that removes a user, before their row changes. A deactivated one may later be deleted. */
  readonly removed = new Signal<Removal>();
  /** Emitted in the transaction that reactivates a user. */
  readonly returned = new Signal<{ userId: string; orgId: string }>();
  /** Emitted in the transaction that gives users a time zone, at their first sign-in or later. */
  readonly zoned = new Signal<string[]>();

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

  /** Refuses unless all of them are in the organisation, and none is gone. Those who are only invited count. */
  async requireColleagues(db: Handle, orgId: string, userIds: string[]): Promise<void> {
    const users = await statesOf(db, userIds, 'afterCommit' in db ? 'share' : undefined);
    requireAllIn(orgId, userIds, users);
    requireNoneGone(users);
  }

  /** The same, but those who are gone count too. */
  async requireKnown(db: Handle, orgId: string, userIds: string[]): Promise<void> {
    requireAllIn(orgId, userIds, await statesOf(db, userIds));
  }

  async goneAmong(db: Handle, userIds: string[]): Promise<Set<string>> {
    return new Set((await statesOf(db, userIds)).filter(isGone).map(({ id }) => id));
  }

  async preferences(db: Handle, userIds: string[]): Promise<Map<string, Preferences>> {
    return new Map((await usersAmong(db, userIds)).map((row) => [row.id, toPreferences(row)]));
  }

  async names(db: Handle, userIds: string[]): Promise<Map<string, string>> {
    return new Map((await usersAmong(db, userIds)).map(({ id, displayName }) => [id, displayName]));
  }

  async addresses(db: Handle, userIds: string[]): Promise<Map<string, { name: string; address: string }>> {
    const users = await usersAmong(db, userIds);
    return new Map(users.map(({ id, displayName, email }) => [id, { name: displayName, address: email }]));
  }

  zones(db: Handle, userIds: string[]): Promise<{ id: string; orgId: string; timeZone: string }[]> {
    return zonesOf(db, userIds);
  }

  /** Those who have signed in, and are not gone. */
  async activeIn(db: Handle, orgId: string): Promise<string[]> {
    return (await usersOf(db, orgId, 0)).flatMap(({ id, account }) => (account === 'active' ? id : []));
  }

  /** The accounts of these emails, in the same order. */
  async requireByEmail(db: Handle, emails: string[]): Promise<UserRow[]> {
    const users = new Map((await usersByEmail(db, emails)).map((user) => [user.email, user]));
    return emails.map((email) => {
      const user = users.get(email);
      if (!user) throw new Refusal('not_found', `Nobody has the email ${email}.`);
      requireNoneGone([user]);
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
      const [found] = await usersByEmail(tx, [person.email]);
      const known = found && (await lockUser(tx, found.id));
      const user =
        known?.orgId === orgId && known.account === 'invited'
          ? await this.change(tx, known.id, { displayName: person.displayName, role: person.role, invitationFailed: 0 })
          : await this.add(tx, orgId, person);
      return this.inviteIn(tx, user, userId, origin);
    });
  }

  async add(tx: Transaction, orgId: string, person: Newcomer): Promise<UserRow> {
    return (await this.addAll(tx, orgId, [person]))[0] as UserRow;
  }

  async addAll(tx: Transaction, orgId: string, people: Newcomer[]): Promise<UserRow[]> {
    await lockOrganisation(tx, orgId);
    if (people.length === 0) return [];
    const users = await createUsers(tx, orgId, people, timestamp(this.platform.clock));
    // First, so that apps know the people before they hear of anything that the listeners do.
    await this.announce(tx, users);
    await this.added.emit(tx, { userIds: users.map(({ id }) => id), orgId });
    return users;
  }

  async change(tx: Transaction, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
    const user = await updateUser(tx, userId, changes);
    await this.announce(tx, [user]);
    if (changes.timeZone) await this.zoned.emit(tx, [userId]);
    return user;
  }

  /** Every way of signing in ends here. The first time makes an account active and gives it a time zone. */
  async activate(tx: Transaction, userIds: string[], timeZone: string | undefined): Promise<void> {
    if ((await statesOf(tx, userIds, 'update')).some(isGone)) {
      throw new Refusal('forbidden', 'This account has been deactivated. Ask your administrator.');
    }
    const users = await activateUsers(tx, userIds, timeZone);
    await this.announce(tx, users);
    await this.zoned.emit(
      tx,
      users.map(({ id }) => id),
    );
  }

  private async announce(tx: Transaction, users: UserRow[]): Promise<void> {
    const { realtime } = this.platform;
    for (const orgId of new Set(users.map((user) => user.orgId))) {
      const colleagues = users.filter((user) => user.orgId === orgId);
      await stampUsers(
        tx,
        orgId,
        colleagues.map(({ id }) => id),
      );
      const to = channels.organisation(orgId);
      tx.afterCommit(() => {
        if (colleagues.length > maxAnnouncements) realtime.emit(to, 'people:changed', null);
        else for (const user of colleagues) realtime.emit(to, 'user:updated', toPerson(user));
      });
    }
  }

  private async inviteIn(tx: Transaction, user: UserRow, actorId: string | null, origin: string): Promise<Invitation> {
    return (await issueInvitations(tx, this.platform, [user], actorId, origin))[0] as Invitation;
  }
}
