import { type accountRoutes, Refusal, type RouteAnswer, type RouteRequest, type UsualHours } from '@bpc/protocol';
import { timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { hashSecret } from '../../platform/secrets';
import { Signal } from '../../platform/signal';
import { issueLink, linkExpired, spendLink } from './links';
import type { Organisations } from './organisations';
import { hashPassword } from './passwords';
import type { People } from './people';
import type { Resets } from './resets';
import type { Session, Sessions } from './sessions';
import { linkGivesWay, ssoOnlyReason } from './sso/onlyWay';
import { deleteExpiredLinks, liveLink } from './store/links';
import { anyOrganisationExists } from './store/organisations';
import { updateUser } from './store/users';
import type { LinkRow } from './tables';

type Routes = typeof accountRoutes;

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
    const { purpose, userId, hash } = await this.requireLink(token);
    if (purpose === 'setup' || !userId) return { purpose: 'setup' };
    const { user, organisation } = await this.people.me(userId);
    const ssoOnly = await linkGivesWay(this.platform.database, organisation.id, hash);
    return { purpose, email: user.email, displayName: user.displayName, organisationName: organisation.name, ssoOnly };
  }

  async setUp(details: RouteRequest<Routes['setUp']>['body']): Promise<Session> {
    const { token, organisation, usualHours, displayName, email, password, device } = details;
    const link = await this.requireLink(token);
    if (link.purpose !== 'setup') throw linkExpired();
    const passwordHash = await hashPassword(password);
    return this.platform.database.write(async (tx) => {
      await spendLink(tx, link);
      if (await anyOrganisationExists(tx)) throw linkExpired();
      const { id: orgId } = await this.organisations.createIn(tx, organisation);
      await this.founded.emit(tx, { orgId, usualHours });
      const { id } = await this.people.add(tx, orgId, { email, displayName, role: 'admin' });
      return this.sessions.openIn(tx, await updateUser(tx, id, { passwordHash }), device);
    });
  }

  async accept({ token, password, displayName, device }: RouteRequest<Routes['acceptLink']>['body']): Promise<Session> {
    const link = await this.requireLink(token);
    const { userId } = link;
    if (!userId) throw linkExpired();
    const passwordHash = await hashPassword(password);
    return this.platform.database.write(async (tx) => {
      await spendLink(tx, link);
      const user = await this.people.change(tx, userId, { passwordHash, displayName });
      if (await linkGivesWay(tx, user.orgId, link.hash)) throw new Refusal('conflict', ssoOnlyReason);
      if (link.purpose === 'reset') await this.resets.finish(tx, user, link.hash);
      return this.sessions.openIn(tx, user, device);
    });
  }

  sweep(): Promise<void> {
    return deleteExpiredLinks(this.platform.database, timestamp(this.platform.clock));
  }

  private async requireLink(token: string): Promise<LinkRow> {
    const link = await liveLink(this.platform.database, hashSecret(token), timestamp(this.platform.clock));
    if (!link) throw linkExpired();
    return link;
  }
}
