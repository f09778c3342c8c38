import { isGone, type Person, type PersonChanges, Refusal, type Succession } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import { audit, type Deed } from './audit';
import { blankProfile } from './newcomers';
import { exchangeNumber, type MainNumber } from './numbers';
import type { People, Removal } from './people';
import { takeLinks } from './store/links';
import { releaseNumber } from './store/numbers';
import { lockOrganisation } from './store/organisations';
import { deleteCodesOf } from './store/signInCodes';
import { lockWithAdministrators } from './store/users';
import type { OrganisationRow, UserRow } from './tables';
import { toMe, toPerson } from './views';

const anonymous = { ...blankProfile, displayName: 'Deleted user', role: 'member' } as const;

/** What an administrator's action is about, locked until it commits. */
interface Matter {
  tx: Transaction;
  actorId: string;
  organisation: OrganisationRow;
  user: UserRow;
  heir?: UserRow;
  /** Someone who is only invited may never come, so they do not count as another. */
  isLastAdministrator: boolean;
}

function keepAnAdministrator({ user, isLastAdministrator }: Matter): void {
  if (!isLastAdministrator) return;
  throw new Refusal(
    'conflict',
    `${user.displayName} is the last administrator. First give that role to someone who has signed in.`,
  );
}

/** What administrators do to people's accounts. */
export class Staff {
  constructor(
    private readonly platform: Platform,
    private readonly people: People,
    private readonly mainNumber: MainNumber,
  ) {}

  update(caller: Caller, userId: string, { role, businessNumber: typed }: PersonChanges): Promise<Person> {
    return this.act(caller, userId, null, async (matter) => {
      const { tx, organisation } = matter;
      let { user } = matter;
      if (isGone(user)) throw new Refusal('conflict', `Reactivate ${user.displayName} first.`);
      if (role && role !== user.role) {
        keepAnAdministrator(matter);
        user = await this.change(
          matter,
          user,
          { role },
          { action: role === 'admin' ? 'user.promoted' : 'user.demoted' },
        );
      }
      if (typed === undefined) return user;
      return this.giveNumber(matter, user, await exchangeNumber(tx, organisation, user.businessNumber, typed));
    });
  }

  remove(caller: Caller, userId: string, how: Removal['how'], { heirId, freeNumber }: Succession): Promise<Person> {
    return this.act(caller, userId, heirId, async (matter) => {
      const { tx, user, heir, organisation, actorId } = matter;
      if (user.account === how) return user;
      keepAnAdministrator(matter);
      if (heirId && !heir) throw notFound('heir');
      if (heir && (heir === user || isGone(heir))) throw new Refusal('invalid', 'The heir must be someone who stays.');
      const number = user.businessNumber;
      if (number && heir?.businessNumber && !freeNumber) {
        throw new Refusal('conflict', `${heir.displayName} already has a number, so cannot inherit ${number}.`);
      }

      await takeLinks(tx, userId);
      await deleteCodesOf(tx, userId);
      await this.people.removed.emit(tx, { userId, orgId: user.orgId, how, heirId });
      const erased = how === 'deleted' && { ...anonymous, email: userId };
      const changes = { ...erased, account: how, businessNumber: null };
      const gone = await this.change(matter, user, changes, { action: `user.${how}` });

      if (number && heir && !heir.businessNumber) await this.giveNumber(matter, heir, number);
      else await releaseNumber(tx, number);
      if (organisation.mainNumberUserId === userId) {
        await this.mainNumber.save(tx, organisation, organisation.mainNumber, heirId, actorId);
      }
      return gone;
    });
  }

  reactivate(caller: Caller, userId: string): Promise<Person> {
    return this.act(caller, userId, null, async (matter) => {
      const { tx, user } = matter;
      if (!isGone(user)) return user;
      // Only a first sign-in gives a time zone.
      const account = user.timeZone ? 'active' : 'invited';
      const back = await this.change(matter, user, { account }, { action: 'user.reactivated' });
      await this.people.returned.emit(tx, { userId, orgId: user.orgId });
      return back;
    });
  }

  /** All administrators are locked too, so that two cannot remove each other at the same moment. */
  private act(
    { orgId, userId: actorId }: Caller,
    userId: string,
    heirId: string | null,
    work: (matter: Matter) => Promise<UserRow>,
  ): Promise<Person> {
    return this.platform.database.write(async (tx) => {
      const rows = await lockWithAdministrators(tx, orgId, [userId, heirId ?? userId]);
      const [user, heir] = [userId, heirId].map((id) => rows.find((row) => row.id === id));
      const administrators = rows.filter(({ role, account }) => role === 'admin' && account === 'active');
      if (!administrators.some(({ id }) => id === actorId)) {
        throw new Refusal('forbidden', 'You are no longer an administrator.');
      }
      if (!user || user.account === 'deleted') throw notFound('person');
      const isLastAdministrator = administrators.every((row) => row === user);
      const organisation = await lockOrganisation(tx, orgId);
      return toPerson(await work({ tx, actorId, organisation, user, heir, isLastAdministrator }));
    });
  }

  private async giveNumber(matter: Matter, user: UserRow, to: string | null): Promise<UserRow> {
    const from = user.businessNumber;
    if (from === to) return user;
    return this.change(matter, user, { businessNumber: to }, { action: 'user.number', details: { from, to } });
  }

  private async change(
    { tx, actorId, organisation }: Matter,
    { id, orgId }: UserRow,
    changes: Partial<UserRow>,
    reason: Pick<Deed, 'action' | 'details'>,
  ): Promise<UserRow> {
    const { clock, realtime } = this.platform;
    const user = await this.people.change(tx, id, changes);
    await audit(tx, clock, [{ orgId, actorId, subjectId: id, ...reason }]);
    tx.afterCommit(() => realtime.emit(channels.user(id), 'me:updated', toMe(user, organisation)));
    return user;
  }
}
