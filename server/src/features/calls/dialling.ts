import { type CallRecord, type CallTarget, idField, type PlaceCall, Refusal, type Party } from '@bpc/protocol';
import { parseSender } from '@bpc/protocol/numbers';
import { v4 as randomId, v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import type { Accounts } from '../accounts';
import type { Carrier } from '../carrier';
import type { Contacts } from '../contacts';
import type { Lines } from '../lines';
import type { Approach, Reach } from './reach';
import { asRemote } from './records';
import { advanceLine, divert, invite, isPresent, type NewLeg, requireTalking, start } from './rules';
import { findLeg, insertCall } from './store';
import type { Switchboard } from './switchboard';
import type { Call, Leg } from './tables';

/** A colleague, or an outside party. */
type Target = { userId: string; number: string | null } | (Party & { userId?: undefined });
type Remote = ReturnType<typeof asRemote>;

const remoteOf = (target: Target): Remote =>
  target.userId === undefined
    ? { remoteKind: target.kind, remoteNumber: target.number || null, remoteUserId: null }
    : { remoteKind: 'number', remoteNumber: target.number, remoteUserId: target.userId };

/** Brings parties into calls: placed here, arriving from the carrier, added or transferred. */
export class Dialling {
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; carrier: Carrier; contacts: Contacts; lines: Lines },
    private readonly switchboard: Switchboard,
    private readonly reach: Reach,
  ) {
    this.limit = platform.rateLimit({ name: 'calls', uses: 30, seconds: 60 });
    features.carrier.incoming.listen((tx, line) => this.receive(tx, line));
    features.carrier.progress.listen(async (tx, { lineId, status }) => {
      const line = await findLeg(tx, { id: lineId });
      // A carrier may skip the ringing, which a record never does.
      for (const step of status === 'answered' ? (['ringing', status] as const) : [status]) {
        if (line) await switchboard.changeLeg(tx, line, (call, leg, now) => advanceLine(call, leg, step, now));
      }
    });
  }

  async place(
    { userId, orgId, deviceId }: Caller,
    { id = randomId(), to, seat, anyway }: PlaceCall,
  ): Promise<CallRecord> {
    await this.limit.use(userId);
    return this.platform.database.write(async (tx) => {
      if (await this.open(tx, id, orgId)) {
        const target = await this.resolve(tx, orgId, to);
        if (target.userId === userId) throw new Refusal('invalid', 'You cannot call yourself.');
        const localNumber = await this.features.accounts.lines.callsFrom(tx, userId);
        const caller = { id: orderedId(), userId, localNumber, deviceId, seat: seat ?? randomId() };
        const behind = await this.behindExtension(tx, orgId, target);
        await this.switchboard.change(tx, id, (call, now) => {
          const leg = start(call, { ...caller, ...remoteOf(target), ...behind }, now);
          return this.ring(tx, call, target, { from: leg, about: leg, anyway }, now);
        });
      }
      return this.switchboard.changeOwn(tx, userId, id, () => {});
    });
  }

  async bringIn(
    { userId, orgId }: Caller,
    id: string,
    { to, anyway }: CallTarget,
    how: 'added' | 'transfer',
  ): Promise<CallRecord> {
    await this.limit.use(userId);
    return this.platform.database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg, now) => {
        requireTalking(leg);
        const others = call.legs.filter((other) => other !== leg && isPresent(other));
        // Whoever is rung most needs to know the customer, if there is one.
        const about = others.find((other) => !other.userId) ?? (how === 'transfer' ? others[0] : leg);
        if (!about) throw new Refusal('conflict', 'There is nobody to transfer yet.');
        await this.ring(tx, call, await this.resolve(tx, orgId, to), { from: leg, about, anyway, via: how }, now);
      }),
    );
  }

  private open(tx: Transaction, id: string, orgId: string): Promise<boolean> {
    return insertCall(tx, { id, orgId, rev: 0, simulated: 0, restored: 0, recordingId: null, recordingLegId: null });
  }

  private async receive(
    tx: Transaction,
    { lineId, from, to }: { lineId: string; from: string; to: string },
  ): Promise<void> {
    const { lines, organisations } = this.features.accounts;
    const { orgId, userId } = (await lines.whoAnswers(tx, to)) ?? {};
    if (!orgId || !userId) throw new Refusal('not_found', `Nobody here answers ${to}.`);
    const { features } = await organisations.entitlements(tx, orgId);
    const { country } = await organisations.find(tx, orgId);
    if (!features.includes('calls')) throw new Refusal('forbidden', 'This organisation has no active plan.');
    if (!(await this.open(tx, lineId, orgId))) return;
    await this.switchboard.change(tx, lineId, (call, now) => {
      const line = start(
        call,
        { id: lineId, userId: null, localNumber: to, ...remoteOf(parseSender(from, country)) },
        now,
      );
      return this.ring(tx, call, { userId, number: to }, { from: line, about: line }, now);
    });
  }

  private async ring(
    tx: Transaction,
    call: Call,
    target: Target,
    cause: Approach & { via?: Leg['via'] },
    now: Date,
  ): Promise<void> {
    const { from, about, via = null } = cause;
    const party: NewLeg = {
      id: orderedId(),
      via,
      viaUserId: via && from.userId,
      ...(target.userId === undefined
        ? { userId: null, localNumber: from.localNumber, extension: target.extension ?? null, ...remoteOf(target) }
        : { userId: target.userId, localNumber: target.number, ...asRemote(about) }),
    };
    const passer = via === 'transfer' ? from : undefined;
    if (!party.userId) return invite(call, party, now, passer);
    const way = await this.reach.wayTo(tx, call, party.userId, cause);
    if (!way.rings) {
      const cover = way.coverId ? { ...party, id: orderedId(), userId: way.coverId } : undefined;
      return divert(call, party, cover, now, passer);
    }
    if (way.through === 'urgent' && !via) from.through = way.through;
    invite(call, { ...party, through: way.through }, now, passer);
  }

  /** A switchboard's number goes by its company's name, but an extension can say who is meant. */
  private async behindExtension(
    tx: Transaction,
    orgId: string,
    target: Target,
  ): Promise<Pick<Leg, 'extension' | 'contactId'>> {
    if (target.userId !== undefined || !target.extension) return {};
    const { number, extension } = target;
    const { matches } = await this.features.contacts.lookup.match(tx, orgId, number);
    const holders = matches.filter((match) => match.extension === extension);
    const isOnePerson = new Set(holders.map(({ name }) => name)).size === 1;
    return { extension, contactId: isOnePerson ? holders[0]?.id : null };
  }

  /** A colleague's business number reaches them directly, without the carrier. */
  private async resolve(tx: Transaction, orgId: string, to: string): Promise<Target> {
    const { people, lines } = this.features.accounts;
    const userId = idField.safeParse(to).data;
    if (userId) {
      await people.requireColleagues(tx, orgId, [userId]);
      return { userId, number: await lines.callsFrom(tx, userId) };
    }
    const party = await this.features.lines.recipient(tx, orgId, to);
    const line = await lines.whoAnswers(tx, party.number);
    return line?.orgId === orgId && line.userId ? { userId: line.userId, number: party.number } : party;
  }
}
