import { type CallRecord, limits, type MediaPlan, Refusal } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import type { Carrier } from '../carrier';
import type { Recordings } from '../recordings';
import { recorderLink } from './links';
import type { OwnLeg, Records } from './records';
import { findLeg } from './store';
import type { Switchboard } from './switchboard';
import type { Leg } from './tables';

function empty(mailbox: Leg): void {
  Object.assign(mailbox, { voicemailId: null, voicemail: null });
}

/** A missed call's voicemail: spoken to the recorder by a colleague, or brought by the carrier. */
export class Voicemails {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; carrier: Carrier; recordings: Recordings },
    private readonly switchboard: Switchboard,
    private readonly records: Records,
  ) {
    features.carrier.onVoicemail((lineId, path) => this.takeFromCarrier(lineId, path));
    features.recordings.changed.listen(async (tx, { id, ownerId, state }) => {
      const found = await findLeg(tx, { voicemailId: id });
      if (!found) return;
      await switchboard.changeLeg(tx, found, async (call, mailbox) => {
        if (state === 'empty') {
          empty(mailbox);
          return features.recordings.remove(tx, [id]);
        }
        if (mailbox.voicemail === 'leaving') mailbox.voicemail = 'new';
        for (const leg of call.legs) if (leg.voicemailLegId === mailbox.id) leg.voicemailLegId = null;
      });
      // A transcript changes no leg.
      tx.afterCommit(() => platform.realtime.emit(channels.user(ownerId), 'calls:changed', null));
    });
  }

  /** Starting again replaces what was said so far. */
  async start(userId: string, id: string): Promise<MediaPlan> {
    const { recordings } = this.features;
    const voicemailId = orderedId();
    await this.platform.database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg) => {
        const mailbox = this.records.openMailbox(call, leg);
        if (!mailbox) throw new Refusal('conflict', 'A voicemail can be left only just after an unanswered call.');
        if (mailbox.voicemailId) await recordings.remove(tx, [mailbox.voicemailId]);
        Object.assign(mailbox, { voicemailId, voicemail: 'leaving' });
        const details = await this.detailsOf(tx, call.orgId, mailbox);
        await recordings.begin(tx, { id: voicemailId, ...details, maxSeconds: limits.voicemailSeconds });
      }),
    );
    return this.records.plan(userId, [recorderLink(voicemailId)]);
  }

  async finish(userId: string, id: string, send: boolean): Promise<void> {
    const { recordings } = this.features;
    await this.platform.database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg) => {
        const mailbox = call.legs.find((other) => other.id === leg.voicemailLegId);
        if (!mailbox?.voicemailId) return;
        if (send) {
          leg.voicemailLegId = null;
          return recordings.finish(tx, mailbox.voicemailId);
        }
        await recordings.remove(tx, [mailbox.voicemailId]);
        empty(mailbox);
      }),
    );
  }

  markHeard(userId: string, id: string): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (_, leg) => {
      if (leg.voicemail === 'new') Object.assign(leg, { voicemail: 'heard', seen: 1 });
    });
  }

  remove(userId: string, id: string): Promise<CallRecord> {
    return this.platform.database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (_, leg) => {
        if (!leg.voicemailId || leg.voicemail === 'leaving') throw notFound('voicemail');
        await this.features.recordings.remove(tx, [leg.voicemailId]);
        empty(leg);
      }),
    );
  }

  private async takeFromCarrier(lineId: string, path: string): Promise<void> {
    const { database } = this.platform;
    const details = await database.write(async (tx) => {
      let taken: Parameters<Recordings['adopt']>[0] | undefined;
      const line = await findLeg(tx, { id: lineId });
      if (!line) return undefined;
      await this.switchboard.changeLeg(tx, line, async (call, { voicemailLegId }) => {
        const mailbox = call.legs.find((leg): leg is OwnLeg => leg.id === voicemailLegId);
        if (!mailbox) return;
        // The same id on a second try, so that a crash leaves one voicemail.
        Object.assign(mailbox, { voicemailId: lineId, voicemail: 'leaving' });
        taken = { id: lineId, ...(await this.detailsOf(tx, call.orgId, mailbox)) };
      });
      return taken;
    });
    if (details) await this.features.recordings.adopt(details, path);
  }

  private async detailsOf(
    db: Handle,
    orgId: string,
    { userId }: OwnLeg,
  ): Promise<{ orgId: string; ownerId: string; transcribe: boolean }> {
    const { features } = await this.features.accounts.organisations.entitlements(db, orgId);
    return { orgId, ownerId: userId, transcribe: features.includes('transcripts') };
  }
}
