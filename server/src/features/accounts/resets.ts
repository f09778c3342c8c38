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
import { reportCredentialChange } from './notices';
import { deletePasskeysOf } from './passkeys/store';
import { hashNewPassword, matchesPassword } from './passwords';
import type { People } from './people';
import { isFactorRequired } from './secondFactor/policy';
import { countRecoveryCodes, deleteFactorOf, factorOf } from './secondFactor/store';
import type { Sessions } from './sessions';
import { isSsoOnly, refuseIfSsoOnly } from './sso/onlyWay';
import { deleteSubjectsOf } from './sso/subjects';
import { takeLinks } from './store/links';
import { requireOrganisation } from './store/organisations';
import {
  deleteResetsBefore,
  insertReset,
  markResetUsed,
  type PasswordResetRow,
  resetByLink,
  usedResetsOf,
} from './store/passwordResets';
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
    const factor = await factorOf(database, userId);
    const secondFactor = factor
      ? { recoveryCodesLeft: await countRecoveryCodes(database, userId), keyLost: !factor.encryptedKey }
      : null;
    const secondFactorRequired = await isFactorRequired(database, orgId);
    const resets = await usedResetsOf(database, userId);
    return { hasPassword: passwordHash !== null, ssoOnly, secondFactorRequired, secondFactor, resets };
  }

  async change({ userId, orgId, deviceId }: Caller, { currentPassword, newPassword }: PasswordChange): Promise<void> {
    const { database, securityLog } = this.platform;
    const wrong = new Refusal('forbidden', 'That is not your current password.');
    await refuseIfSsoOnly(database, orgId);
    await this.guesses.use(userId);
    const { passwordHash: oldHash, email, displayName } = await requireUser(database, userId);
    if (!(await matchesPassword(oldHash, currentPassword))) {
      securityLog.record('wrongPassword', { userId });
      throw wrong;
    }
    const { name } = await requireOrganisation(database, orgId);
    const passwordHash = await hashNewPassword(newPassword, [email, displayName, name]);
    await database.write(async (tx) => {
      await takeLinks(tx, userId);
      // A reset may have landed while the hashes were worked out.
      if ((await lockUser(tx, userId)).passwordHash !== oldHash) throw wrong;
      await updateUser(tx, userId, { passwordHash });
      await deleteCodesOf(tx, userId);
      await this.sessions.expireAll(tx, userId, deviceId);
      await reportCredentialChange(tx, this.platform, userId, 'passwordChanged');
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

  /** The last way in, so it clears a second factor. */
  linkFromOperator(email: string): Promise<ResetLink> {
    return this.platform.database.write(async (tx) => {
      const [user] = (await this.people.requireByEmail(tx, [email])) as [UserRow];
      return this.makeLink(tx, user, null, this.platform.config.publicUrl, true);
    });
  }

  linkFromAdministrator(caller: Caller, userId: string, origin: string, clearFactor: boolean): Promise<ResetLink> {
    return this.platform.database.write(async (tx) => {
      const user = await requireUser(tx, userId);
      if (user.orgId !== caller.orgId) throw notFound('person');
      await refuseIfSsoOnly(tx, user.orgId);
      // Or a borrowed, signed-in device would be enough to take the account over.
      if (userId === caller.userId) throw new Refusal('conflict', 'Change your own password in Settings.');
      if (user.account === 'invited') throw new Refusal('conflict', 'Send a new invitation instead.');
      return this.makeLink(tx, user, caller.userId, origin, clearFactor);
    });
  }

  async needsCode(userId: string, linkHash: string): Promise<boolean> {
    const { database } = this.platform;
    return Boolean(await factorOf(database, userId)) && !(await resetByLink(database, linkHash))?.clearsFactor;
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
    if (reset) await this.vouch(tx, orgId, reset);
    const to = { user, organisation: await requireOrganisation(tx, orgId) };
    const origin = reset && {
      maker: maker?.displayName,
      madeAt: reset.madeAt,
      clearedFactor: Boolean(reset.clearsFactor),
    };
    await mail.send(tx, resetDoneMail(to, usedAt, origin));
  }

  sweep(): Promise<void> {
    return deleteResetsBefore(this.platform.database, timestamp(this.platform.clock, -resetsKeptMs));
  }

  /** What a link does beyond a mailed one, since its maker has vouched for whoever holds it. */
  private async vouch(tx: Transaction, orgId: string, reset: PasswordResetRow): Promise<void> {
    const { clock, securityLog } = this.platform;
    const { userId, madeById, clearsFactor } = reset;
    await audit(tx, clock, [{ orgId, actorId: userId, action: 'user.resetUsed', subjectId: userId }]);
    await deleteSubjectsOf(tx, userId);
    if (!clearsFactor || !(await deleteFactorOf(tx, userId))) return;
    await audit(tx, clock, [{ orgId, actorId: madeById, action: 'user.factorCleared', subjectId: userId }]);
    tx.afterCommit(() => securityLog.record('secondFactorOff', { userId }));
  }

  private async makeLink(
    tx: Transaction,
    user: UserRow,
    madeById: string | null,
    origin: string,
    clearFactor: boolean,
  ): Promise<ResetLink> {
    const { clock } = this.platform;
    const { id: userId, orgId } = user;
    if (isGone(user)) throw new Refusal('conflict', 'This account is not active.');
    const { path, hash: linkHash, expiresAt } = await issueLink(tx, clock, 'reset', userId);
    const clearsFactor = clearFactor && (await factorOf(tx, userId)) ? 1 : 0;
    await insertReset(tx, { linkHash, userId, madeById, madeAt: timestamp(clock), usedAt: null, clearsFactor });
    await audit(tx, clock, [{ orgId, actorId: madeById, action: 'user.reset', subjectId: userId }]);
    return { resetUrl: origin + path, expiresAt, localOnly: isLocalOnly(origin) };
  }

  private mailLink(email: string): Promise<void> {
    const { database, clock, config, mail } = this.platform;
    return database.write(async (tx) => {
      const [user] = await usersByEmail(tx, [email]);
      if (user?.account !== 'active' || (await isSsoOnly(tx, user.orgId))) return;
      const organisation = await requireOrganisation(tx, user.orgId);
      const { path, hash } = await issueLink(tx, clock, 'forgotten', user.id);
      const letter = resetMail({ user, organisation }, config.publicUrl + path);
      await mail.send(tx, letter, { topic: { kind: 'link', id: hash } });
    });
  }
}
