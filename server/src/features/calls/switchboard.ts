import { isDeepStrictEqual } from 'node:util';
import { type CallRecord, isLiveCall } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import type { Carrier } from '../carrier';
import type { Recordings } from '../recordings';
import { isOwn, type OwnLeg, type Records } from './records';
import { expire, isTalking, nextDeadline, wentUnanswered } from './rules';
import { findLeg, lockCall, saveCall } from './store';
import type { Call, Leg } from './tables';

/** A change to one person's record. `before` is missing for a new one. */
export interface CallChange {
  callId: string;
  orgId: string;
  record: CallRecord;
  before?: Pick<Leg, 'state' | 'voicemail'>;
  /** With this change, it is settled that nobody answered for this person. */
  unanswered: boolean;
}

type Edit<Subject extends unknown[]> = (call: Call, ...rest: [...Subject, now: Date]) => Promise<unknown> | void;

/** The one way to change a call: under its lock, with the carrier, the recorder and the apps told of what differs. */
export class Switchboard {
  readonly changed = new Signal<CallChange[]>();
  private readonly deadline: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    private readonly features: { carrier: Carrier; recordings: Recordings },
    private readonly records: Records,
  ) {
    this.deadline = platform.jobs.define('call-deadline', async (callId: string) => {
      await platform.database.write((tx) => this.change(tx, callId, expire));
    });
  }

  edit(userId: string, recordId: string, edit: Edit<[leg: OwnLeg]>): Promise<CallRecord> {
    return this.platform.database.write((tx) => this.changeOwn(tx, userId, recordId, edit));
  }

  /** Changes a call through a person's own record of it, and gives that record. */
  async changeOwn(tx: Transaction, userId: string, recordId: string, edit: Edit<[leg: OwnLeg]>): Promise<CallRecord> {
    const leg = await findLeg(tx, { userId, recordId });
    if (!leg) throw notFound('call');
    await this.changeLeg(tx, leg, (call, current, now) => (isOwn(current) ? edit(call, current, now) : undefined));
    const [record] = await this.records.load(tx, [leg]);
    if (!record) throw notFound('call');
    return record;
  }

  changeLeg(tx: Transaction, { id, callId }: Leg, edit: Edit<[leg: Leg]>): Promise<void> {
    return this.change(tx, callId, (call, now) => {
      const leg = call.legs.find((other) => other.id === id);
      return leg && edit(call, leg, now);
    });
  }

  async change(tx: Transaction, callId: string, edit: Edit<[]>): Promise<void> {
    const before = await lockCall(tx, callId);
    if (!before) return;
    const call = structuredClone(before);
    await edit(call, this.platform.clock.now());
    const at = nextDeadline(call);
    await (at ? this.deadline.schedule(tx, callId, { at, key: callId }) : this.deadline.cancel(tx, callId));
    if (isDeepStrictEqual(before, call)) return;

    const earlier = new Map(before.legs.map((leg) => [leg.id, leg]));
    const changed = call.legs.filter((leg) => !isDeepStrictEqual(leg, earlier.get(leg.id)));
    call.rev += 1;
    call.simulated = flag(this.features.carrier.simulated && !call.legs.every(isOwn));
    await saveCall(tx, call, changed);
    await this.tellCarrier(
      tx,
      changed.filter((leg) => !isOwn(leg)),
      earlier,
    );
    if (before.recordingId && !call.recordingId) await this.features.recordings.finish(tx, before.recordingId);
    const concerned = new Set(changed.flatMap(({ id, forLegId }) => [id, forLegId]));
    const told = call.legs.filter(isOwn).filter((leg) => isLiveCall(leg) || concerned.has(leg.id));
    await this.announce(tx, call, told, earlier);
  }

  /** Sends a live call's records again under a higher `rev`, because a name on them may have changed. */
  async retell(tx: Transaction, callId: string): Promise<void> {
    const call = await lockCall(tx, callId);
    if (!call) return;
    call.rev += 1;
    await saveCall(tx, call, []);
    const told = call.legs.filter(isOwn).filter(isLiveCall);
    await this.announce(tx, call, told, new Map(call.legs.map((leg) => [leg.id, leg])));
  }

  private async tellCarrier(tx: Transaction, lines: Leg[], earlier: Map<string, Leg>): Promise<void> {
    const { carrier } = this.features;
    // A transfer between outside parties leaves nobody here in the call, so the new line is closed from the start.
    const passedOn = lines.find((line) => line.direction === 'inbound' && !earlier.has(line.id) && !isLiveCall(line));
    const redirect = passedOn?.remoteNumber ? { redirectTo: passedOn.remoteNumber } : undefined;
    for (const line of lines.filter((other) => other !== passedOn)) {
      const { id: lineId, localNumber: from, remoteNumber: to } = line;
      const before = earlier.get(lineId);
      if (before?.endedAt) continue;
      if (!isLiveCall(line))
        await carrier.release(tx, lineId, line.voicemailLegId ? 'voicemail' : (redirect ?? 'hang_up'));
      else if (line.direction === 'inbound' && !before && to) await carrier.dial(tx, { lineId, from, to });
      else if (line.direction === 'outbound' && isTalking(line) && !before?.answeredAt)
        await carrier.answer(tx, lineId);
      else if (line.extension && isTalking(line) && !before?.answeredAt)
        await carrier.sendTones(tx, lineId, line.extension);
    }
  }

  private async announce(tx: Transaction, call: Call, legs: OwnLeg[], earlier: Map<string, Leg>): Promise<void> {
    const records = await this.records.describe(
      tx,
      legs.map((leg) => ({ call, leg })),
    );
    const changes = records.map((record) => ({
      record,
      before: earlier.get(record.position),
      unanswered: wentUnanswered(call.legs, record.position) && !wentUnanswered([...earlier.values()], record.position),
    }));
    tx.afterCommit(() => {
      for (const { record, before } of changes) {
        const to = channels.user(record.userId);
        const isRinging = !before && record.direction === 'inbound' && isLiveCall(record);
        this.platform.realtime.emit(to, isRinging ? 'call:incoming' : 'call:state', record);
        if (record.moving && !before?.moveUntil) this.platform.realtime.emit(to, 'call:move-offer', record);
      }
    });
    if (call.restored) return;
    await this.changed.emit(
      tx,
      changes.map((change) => ({ callId: call.id, orgId: call.orgId, ...change })),
    );
  }
}
