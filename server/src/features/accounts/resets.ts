import { type AccountSecurity, isGone, type PasswordChange, Refusal, type ResetLink } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { day, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { notFound } from '../../platform/refusals';
import { audit } from './audit';
import { isLocalOnly, issueLink, linkExpired } from './links';
import { resetDoneMail, resetMail } from './mails';
import { deletePasskeysOf } from './passkeys/store';
import { hashPassword, matchesPassword } from './passwords';
import type { People } from './people';
import type { Sessions } from './sessions';
import { isSsoOnly, refuseIfSsoOnly } from './sso/onlyWay';
import { takeLinks } from './store/links';
import { requireOrganisation } from './store/organisations';
import { deleteResetsBefore, insertReset, markResetUsed, usedResetsOf } from './store/passwordResets';
import { deleteCodesOf } from './store/signInCodes';
import { lockUser, requireUser, updateUser, usersByEmail } from './store/users';
import type { UserRow } from './tables';

const resetsKeptMs = 90 * day;
const seconds = 15 * 60;

/** The ways to a new password: knowing the old one, a mailed link, or a link from an administrator or the operator. */
export class Resets {
  private readonly guesses: RateLimit;
  private readonly byAddress: RateLimit;
  private readonly byEmail: RateLimit;
  private readonly requests: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    private readonly people: People,
    private readonly sessions: Sessions,
  ) {
    this.guesses = platform.rateLimit({ name: 'password-changes', uses: 10, seconds });
    this.byAddress = platform.rateLimit({ name: 'resets-by-address', uses: 30, seconds });
    this.byEmail = platform.rateLimit({ name: 'resets-by-email', uses: 3, seconds });
    this.requests = platform.jobs.define('reset-request', (email: string) => this.mailLink(email));
  }

  async securityOf(userId: string): Promise<AccountSecurity> {
    const { database } = this.platform;
    const { passwordHash, orgId } = await requireUser(database, userId);
    const ssoOnly = await isSsoOnly(database, orgId);
    return { hasPassword: passwordHash !== null, ssoOnly, resets: await usedResetsOf(database, userId) };
  }

  async change({ userId, orgId, deviceId }: Caller, { currentPassword, newPassword }: PasswordChange): Promise<void> {
    const { database } = this.platform;
    const wrong = new Refusal('forbidden', 'That is not your current password.');
    await refuseIfSsoOnly(database, orgId);
    await this.guesses.use(userId);
    const { passwordHash: oldHash } = await requireUser(database, userId);
    if (!(await matchesPassword(oldHash, currentPassword))) throw wrong;
    const passwordHash = await hashPassword(newPassword);
    await database.write(async (tx) => {
      await takeLinks(tx, userId);
      // A reset may have landed while the hashes were worked out.
      if ((await lockUser(tx, userId)).passwordHash !== oldHash) throw wrong;
      await updateUser(tx, userId, { passwordHash });
      await deleteCodesOf(tx, userId);
      await this.sessions.expireAll(tx, userId, deviceId);
    });
  }

  /** The account is looked up later, in a job, so neither the answer nor its timing tells whether there is one. */
  async requestByMail(email: string, address: string): Promise<void> {
    const { database, mail } = this.platform;
    if (!mail.enabled) throw new Refusal('forbidden', 'This server sends no mail. Ask your administrator for a link.');
    await this.byAddress.use(address);
    await this.byEmail.use(email);
    await database.write((tx) => this.requests.schedule(tx, email));
  }

  linkFromOperator(email: string): Promise<ResetLink> {
    return this.platform.database.write(async (tx) => {
      const [user] = (await this.people.requireByEmail(tx, [email])) as [UserRow];
      return this.makeLink(tx, user, null, this.platform.config.publicUrl);
    });
  }

  linkFromAdministrator(caller: Caller, userId: string, origin: string): Promise<ResetLink> {
    return this.platform.database.write(async (tx) => {
      const user = await requireUser(tx, userId);
      if (user.orgId !== caller.orgId) throw notFound('person');
      await refuseIfSsoOnly(tx, user.orgId);
      // Or a borrowed, signed-in device would be enough to take the account over.
      if (userId === caller.userId) throw new Refusal('conflict', 'Change your own password in Settings.');
      if (user.account === 'invited') throw new Refusal('conflict', 'Send a new invitation instead.');
      return this.makeLink(tx, user, caller.userId, origin);
    });
  }

  /** Follows the use of a reset link: ends every session, and tells the person. */
  async finish(tx: Transaction, user: UserRow, linkHash: string): Promise<void> {
    const { clock, mail } = this.platform;
    const { id, orgId } = user;
    const usedAt = timestamp(clock);
    await deleteCodesOf(tx, id);
    // Whoever had the password could have added one.
    await deletePasskeysOf(tx, id);
    await this.sessions.expireAll(tx, id);
    const reset = await markResetUsed(tx, linkHash, usedAt);
    const maker = reset?.madeById ? await requireUser(tx, reset.madeById) : undefined;
    // An administrator must not keep a way in past the end of their role.
    if (maker && (maker.role !== 'admin' || isGone(maker))) throw linkExpired();
    if (reset) await audit(tx, clock, [{ orgId, actorId: id, action: 'user.resetUsed', subjectId: id }]);
    const to = { user, organisation: await requireOrganisation(tx, orgId) };
    await mail.send(tx, resetDoneMail(to, usedAt, reset && { maker: maker?.displayName, madeAt: reset.madeAt }));
  }

  sweep(): Promise<void> {
    return deleteResetsBefore(this.platform.database, timestamp(this.platform.clock, -resetsKeptMs));
  }

  private async makeLink(tx: Transaction, user: UserRow, madeById: string | null, origin: string): Promise<ResetLink> {
    const { clock } = this.platform;
    const { id: userId, orgId } = user;
    if (isGone(user)) throw new Refusal('conflict', 'This account is not active.');
    const { path, hash: linkHash, expiresAt } = await issueLink(tx, clock, 'reset', userId);
    await insertReset(tx, { linkHash, userId, madeById, madeAt: timestamp(clock), usedAt: null });
    await audit(tx, clock, [{ orgId, actorId: madeById, action: 'user.reset', subjectId: userId }]);
    return { resetUrl: origin + path, expiresAt, localOnly: isLocalOnly(origin) };
  }

  private mailLink(email: string): Promise<void> {
    const { database, clock, config, mail } = this.platform;
    return database.write(async (tx) => {
      const [user] = await usersByEmail(tx, [email]);
      if (user?.account !== 'active' || (await isSsoOnly(tx, user.orgId))) return;
      const organisation = await requireOrganisation(tx, user.orgId);
      const { path } = await issueLink(tx, clock, 'forgotten', user.id);
      await mail.send(tx, resetMail({ user, organisation }, config.publicUrl + path));
    });
  }
}
