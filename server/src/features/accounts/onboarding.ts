import { type accountRoutes, Refusal, type RouteAnswer, type RouteRequest, type UsualHours } from '@bpc/protocol';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { hashSecret } from '../../platform/secrets';
import { Signal } from '../../platform/signal';
import { issueLink, linkExpired, spendLink } from './links';
import type { Organisations } from './organisations';
import { hashNewPassword } from './passwords';
import type { People } from './people';
import type { Resets } from './resets';
import type { Offers } from './secondFactor/offers';
import { isFactorRequired } from './secondFactor/policy';
import type { SecondFactors } from './secondFactor/secondFactors';
import { factorOf } from './secondFactor/store';
import type { Session, Sessions } from './sessions';
import { linkGivesWay, ssoOnlyReason } from './sso/onlyWay';
import { deleteExpiredLinks, liveLink } from './store/links';
import { anyOrganisationExists } from './store/organisations';
import { updateUser } from './store/users';
import type { LinkRow, UserRow } from './tables';

type Routes = typeof accountRoutes;
type Acceptance = RouteRequest<Routes['acceptLink']>['body'];

/** The ways in that start from a link: first set-up, invitations and password resets. */
export class Onboarding {
  /** Emitted in the transaction that sets up the first organisation, before it has anyone in it. */
  readonly founded = new Signal<{ orgId: string; usualHours?: UsualHours }>();

  constructor(
    private readonly platform: Platform,
    private readonly organisations: Organisations,
    private readonly people: People,
    private readonly sessions: Sessions,
    private readonly resets: Resets,
    private readonly secondFactors: SecondFactors,
    private readonly offers: Offers,
  ) {}

  /** A new set-up link, while no organisation exists. */
  setUpUrl(): Promise<string | undefined> {
    const { database, clock, config } = this.platform;
    return database.write(async (tx) => {
      if (await anyOrganisationExists(tx)) return undefined;
      return config.publicUrl + (await issueLink(tx, clock, 'setup', null)).path;
    });
  }

  async describe(token: string): Promise<RouteAnswer<Routes['describeLink']>> {
    const { database } = this.platform;
    const { purpose, userId, hash } = await this.requireLink(token);
    if (purpose === 'setup' || !userId) return { purpose: 'setup' };
    const { user, organisation } = await this.people.me(userId);
    const ssoOnly = await linkGivesWay(database, organisation.id, hash);
    const needsCode = await this.resets.needsCode(userId, hash);
    const { email, displayName } = user;
    const needsFactor = !ssoOnly && !needsCode && (await isFactorRequired(database, organisation.id));
    const offer = needsFactor ? await this.offers.make(email, hash) : null;
    return { purpose, email, displayName, organisationName: organisation.name, ssoOnly, needsCode, offer };
  }

  async setUp(details: RouteRequest<Routes['setUp']>['body'], address: string): Promise<Session> {
    const { token, organisation, usualHours, displayName, email, password, device } = details;
    const link = await this.requireLink(token);
    if (link.purpose !== 'setup') throw linkExpired();
    const passwordHash = await hashNewPassword(password, [email, displayName, organisation.name]);
    return this.platform.database.write(async (tx) => {
      await spendLink(tx, link);
      if (await anyOrganisationExists(tx)) throw linkExpired();
      const { id: orgId } = await this.organisations.createIn(tx, organisation);
      await this.founded.emit(tx, { orgId, usualHours });
      const { id } = await this.people.add(tx, orgId, { email, displayName, role: 'admin' });
      tx.afterCommit(() => this.platform.securityLog.record('signedIn', { way: 'setup', userId: id, address }));
      return this.sessions.openIn(tx, await updateUser(tx, id, { passwordHash }), device);
    });
  }

  async accept(acceptance: Acceptance, address: string): Promise<Session> {
    const { token, password, displayName, device } = acceptance;
    const link = await this.requireLink(token);
    const { userId } = link;
    if (!userId) throw linkExpired();
    const { user: known, organisation } = await this.people.me(userId);
    const names = [known.email, displayName ?? known.displayName, organisation.name];
    const passwordHash = await hashNewPassword(password, names);
    return this.platform.database.write(async (tx) => {
      await spendLink(tx, link);
      const user = await this.people.change(tx, userId, { passwordHash, displayName });
      if (await linkGivesWay(tx, user.orgId, link.hash)) throw new Refusal('conflict', ssoOnlyReason);
      if (link.purpose === 'reset') await this.resets.finish(tx, user, link.hash);
      // After the reset, which may have cleared the factor. A refusal undoes it all, and leaves the link unspent.
      await this.requireFactor(tx, user, link, acceptance, address);
      tx.afterCommit(() => this.platform.securityLog.record('signedIn', { way: link.purpose, userId, address }));
      return this.sessions.openIn(tx, user, device);
    });
  }

  sweep(): Promise<void> {
    return deleteExpiredLinks(this.platform.database, timestamp(this.platform.clock));
  }

  /** A code from the person's second factor, or else from the one on offer. `conflict` means that the link must be described again. */
  private async requireFactor(
    tx: Transaction,
    { id, orgId, email }: UserRow,
    link: LinkRow,
    { ticket, code }: Acceptance,
    address: string,
  ): Promise<void> {
    if (await factorOf(tx, id)) return this.secondFactors.require(tx, id, code, address);
    if (ticket) {
      const offer = await this.offers.reopen(email, link.hash, ticket);
      if (offer) return this.offers.takeUp(tx, id, offer, code);
      throw new Refusal('conflict', 'That took too long. Scan the new key, and save the new recovery codes.');
    }
    if (await isFactorRequired(tx, orgId)) {
      throw new Refusal('conflict', 'Your organisation requires two-step sign-in. Set up an authenticator app.');
    }
  }

  private async requireLink(token: string): Promise<LinkRow> {
    const link = await liveLink(this.platform.database, hashSecret(token), timestamp(this.platform.clock));
    if (!link) throw linkExpired();
    return link;
  }
}
