import {
  type AuditAction,
  type Entitlements,
  entitlementsOf,
  graceEnd,
  hasActivePlan,
  type NewOrganisation,
  noEntitlements,
  type Organisation,
  type Plan,
  type Provider,
  Refusal,
} from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import { audit, type Deed } from './audit';
import { takeLinks } from './store/links';
import { insertOrganisation, lockOrganisation, requireOrganisation, updateOrganisation } from './store/organisations';
import { requireUser } from './store/users';
import type { OrganisationRow } from './tables';
import { toOrganisation } from './views';

const fieldActions = {
  name: 'organisation.renamed',
  plan: 'organisation.plan',
  country: 'organisation.country',
  timeZone: 'organisation.timeZone',
  subscriptionStatus: 'subscription.changed',
} as const satisfies Record<string, AuditAction>;

type Field = keyof typeof fieldActions;
type OrganisationChanges = Partial<Pick<Organisation, Field>>;
export type Reason = Pick<Deed, 'action' | 'details'> & { subjectId?: string };

/** Organisations, their plans and their subscriptions. */
export class Organisations {
  /** Emitted in the transaction that changes anything about one. */
  readonly changed = new Signal<{ before: Organisation; after: Organisation }>();
  private readonly lapseJob: JobKind<{ id: string }>;

  constructor(private readonly platform: Platform) {
    this.lapseJob = platform.jobs.define('plan-lapse', ({ id }: { id: string }) =>
      platform.database.write(async (tx) => void (await this.lapseIfDue(tx, await lockOrganisation(tx, id)))),
    );
  }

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
      forbiddenIntegrations: '[]',
      mainNumber: null,
      mainNumberUserId: null,
      appLockRequired: 0,
      secondFactorRequired: 0,
      peopleRev: 0,
      createdAt: timestamp(clock),
    };
    // Set-up links are for a server with no organisation.
    await takeLinks(tx, null);
    await insertOrganisation(tx, row);
    await audit(tx, clock, [{ orgId: row.id, actorId: null, action: 'organisation.created', subjectId: row.id }]);
    return toOrganisation(row);
  }

  async find(db: Handle, id: string): Promise<Organisation> {
    return toOrganisation(await requireOrganisation(db, id));
  }

  /** The features and limits at this moment. Without an active plan there are none. */
  async entitlements(db: Handle, id: string): Promise<Entitlements> {
    const row = await requireOrganisation(db, id);
    return hasActivePlan(row, this.platform.clock.now()) ? entitlementsOf(row) : noEntitlements;
  }

  /** For work that is done for someone later, with no request of theirs to refuse. */
  async hasPlanFor(db: Handle, userId: string): Promise<boolean> {
    const { orgId } = await requireUser(db, userId);
    return hasActivePlan(await requireOrganisation(db, orgId), this.platform.clock.now());
  }

  /** With no actor, it is the operator's doing. */
  change(id: string, changes: OrganisationChanges, actorId: string | null = null): Promise<Organisation> {
    return this.platform.database.write(async (tx) =>
      this.changeIn(tx, await lockOrganisation(tx, id), changes, actorId),
    );
  }

  purchase({ orgId, userId }: Caller, plan: Plan): Promise<Organisation> {
    return this.platform.database.write(async (tx) => {
      const before = await lockOrganisation(tx, orgId);
      if (before.subscriptionStatus !== 'active') {
        throw new Refusal('conflict', 'The plan cannot be changed while a payment is overdue.');
      }
      return this.changeIn(tx, before, { plan }, userId);
    });
  }

  allowIntegration({ orgId, userId }: Caller, provider: Provider, allowed: boolean): Promise<Organisation> {
    return this.platform.database.write(async (tx) => {
      const before = await lockOrganisation(tx, orgId);
      const forbidden = JSON.parse(before.forbiddenIntegrations) as Provider[];
      if (forbidden.includes(provider) !== allowed) return toOrganisation(before);
      const list = allowed ? forbidden.filter((other) => other !== provider) : [...forbidden, provider];
      const action = allowed ? 'integration.allowed' : 'integration.forbidden';
      const reasons: Reason[] = [{ action, details: { name: provider } }];
      return toOrganisation(
        await this.save(tx, before, { forbiddenIntegrations: JSON.stringify(list) }, userId, reasons),
      );
    });
  }

  requireAppLock({ orgId, userId }: Caller, required: boolean): Promise<Organisation> {
    return this.platform.database.write(async (tx) => {
      const before = await lockOrganisation(tx, orgId);
      const appLockRequired = Number(required);
      if (before.appLockRequired === appLockRequired) return toOrganisation(before);
      const action = required ? 'appLock.required' : 'appLock.optional';
      return toOrganisation(await this.save(tx, before, { appLockRequired }, userId, [{ action }]));
    });
  }

  private async changeIn(
    tx: Transaction,
    before: OrganisationRow,
    changes: OrganisationChanges,
    actorId: string | null,
  ): Promise<Organisation> {
    const reasons = (Object.keys(fieldActions) as Field[]).flatMap((field): Reason[] => {
      const [from, to = from] = [before[field], changes[field]];
      return from === to ? [] : [{ action: fieldActions[field], details: { from, to } }];
    });
    if (reasons.length === 0) return toOrganisation(before);
    const status = changes.subscriptionStatus ?? before.subscriptionStatus;
    // Only becoming active clears it, so that reporting the same debt again wins no more days.
    let pastDueSince = status === 'active' ? null : before.pastDueSince;
    if (status === 'past_due') {
      pastDueSince ??= timestamp(this.platform.clock);
      await this.lapseJob.schedule(tx, { id: before.id }, { at: graceEnd(pastDueSince).toISOString(), key: before.id });
    }
    const row = await this.save(tx, before, { ...changes, pastDueSince }, actorId, reasons);
    return toOrganisation(await this.lapseIfDue(tx, row));
  }

  /** Requests are refused by the clock alone. This tells the apps, and closes their sockets. */
  private async lapseIfDue(tx: Transaction, row: OrganisationRow): Promise<OrganisationRow> {
    if (row.subscriptionStatus !== 'past_due' || hasActivePlan(row, this.platform.clock.now())) return row;
    return this.save(tx, row, { subscriptionStatus: 'cancelled' }, null, [{ action: 'subscription.lapsed' }]);
  }

  async save(
    tx: Transaction,
    before: OrganisationRow,
    changes: Partial<OrganisationRow>,
    actorId: string | null,
    reasons: Reason[],
  ): Promise<OrganisationRow> {
    const { clock, realtime } = this.platform;
    const { id } = before;
    const row = await updateOrganisation(tx, id, changes);
    const deeds = reasons.map((reason) => ({ orgId: id, actorId, subjectId: id, ...reason }));
    await audit(tx, clock, deeds);
    const after = toOrganisation(row);
    await this.changed.emit(tx, { before: toOrganisation(before), after });
    tx.afterCommit(() => {
      realtime.emit(channels.organisation(id), 'organisation:updated', after);
      if (after.subscriptionStatus === 'cancelled') realtime.disconnect(channels.organisation(id));
    });
    return row;
  }
}
