import {
  type CallRecord,
  type CallRemote,
  canDial,
  isLiveCall,
  type MediaLink,
  type MediaPlan,
  unknownCaller,
} from '@bpc/protocol';
import { minute, second, timestamp } from '../../platform/clock';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { iceServersFor } from '../../platform/turn';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import type { Recordings } from '../recordings';
import { linksOf } from './links';
import { findCalls, findRecordings } from './store';
import type { Call, Leg } from './tables';

const voicemailOfferMs = 5 * minute;

export type OwnLeg = Leg & { userId: string };
export const isOwn = (leg: Leg): leg is OwnLeg => leg.userId !== null;

/** A leg as the other parties see it. */
export function asRemote(leg: Leg): Pick<Leg, 'remoteKind' | 'remoteNumber' | 'remoteUserId'> {
  const { userId, localNumber, remoteKind, remoteNumber } = leg;
  return userId
    ? { remoteKind: 'number', remoteNumber: localNumber, remoteUserId: userId }
    : { remoteKind, remoteNumber, remoteUserId: null };
}

function coverOf({ legs }: Call, { id, direction, remoteUserId }: Leg): CallRecord['cover'] {
  const cover = legs.find(
    (leg) => leg.forLegId === id || (direction === 'outbound' && leg.via === 'cover' && leg.viaUserId === remoteUserId),
  );
  return cover?.userId ? { userId: cover.userId, answered: cover.answeredAt !== null } : null;
}

/** Turns legs into what their people see. Names are looked up now, so a contact saved later names earlier calls. */
export class Records {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; contacts: Contacts; recordings: Recordings },
  ) {}

  /** For legs of one organisation, in the order given. */
  async load(db: Handle, legs: Leg[]): Promise<CallRecord[]> {
    const calls = await findCalls(
      db,
      legs.map(({ callId }) => callId),
    );
    const current = new Map(calls.flatMap((call) => call.legs.map((leg) => [leg.id, [call, leg] as const])));
    return this.describe(
      db,
      legs.flatMap(({ id }) => {
        const [call, leg] = current.get(id) ?? [];
        return call && leg && isOwn(leg) ? { call, leg } : [];
      }),
    );
  }

  async describe(db: Handle, parts: { call: Call; leg: OwnLeg }[]): Promise<CallRecord[]> {
    if (!parts[0]) return [];
    const othersOf = (call: Call, leg: Leg): Leg[] =>
      isLiveCall(leg) ? call.legs.filter((other) => other !== leg && isLiveCall(other)) : [];
    const named = await this.namer(
      db,
      parts[0].call.orgId,
      parts.flatMap(({ call, leg }) => [leg, ...othersOf(call, leg).map(asRemote)]),
    );
    const chosenIds = parts.flatMap(({ leg }) => leg.contactId ?? []);
    const chosen =
      chosenIds.length > 0 ? await this.features.contacts.directory.find(db, parts[0].call.orgId, chosenIds) : [];
    const made = await findRecordings(
      db,
      'legId',
      parts.map(({ leg }) => leg.id),
    );
    const recordings = await this.features.recordings.describe(db, [
      ...made.map(({ recordingId }) => recordingId),
      ...parts.flatMap(({ leg }) => leg.voicemailId ?? []),
    ]);

    return parts.map(({ call, leg }) => {
      const { recordId: id, userId, direction, localNumber, state, reason, startedAt, answeredAt, endedAt } = leg;
      const contact = chosen.find(({ id }) => id === leg.contactId);
      const asChosen = (party: CallRemote): CallRemote =>
        contact && party.remoteNumber === leg.remoteNumber
          ? { ...party, caller: { ...party.caller, name: contact.name } }
          : party;
      const remote = asChosen(named(leg));
      const voicemail = leg.voicemail !== 'leaving' && recordings.get(leg.voicemailId ?? '');
      const talkedMs = Date.parse(endedAt ?? timestamp(this.platform.clock)) - Date.parse(answeredAt ?? '');
      return {
        ...{ id, userId, direction, localNumber, state, reason, startedAt, answeredAt, ...remote },
        rev: call.rev,
        position: leg.id,
        label: remote.caller.label,
        contactId: contact?.id,
        extension: leg.extension ?? undefined,
        via: leg.via && leg.viaUserId ? { how: leg.via, userId: leg.viaUserId } : null,
        cover: coverOf(call, leg),
        through: leg.through,
        simulated: call.simulated === 1,
        durationSec: answeredAt ? Math.max(0, Math.ceil(talkedMs / second)) : 0,
        deviceId: leg.deviceId,
        seat: leg.seat,
        media: this.plan(
          userId,
          linksOf(call, leg).map(({ peer: _, ...link }) => link),
        ),
        participants: othersOf(call, leg).map((other) => ({ ...asChosen(named(asRemote(other))), state: other.state })),
        moving: leg.moveUntil !== null,
        recordedBy: (isLiveCall(leg) && call.legs.find((other) => other.id === call.recordingLegId)?.userId) || null,
        recordings: made.flatMap(({ recordingId, legId }) => (legId === leg.id && recordings.get(recordingId)) || []),
        voicemail: voicemail ? { ...voicemail, callId: id, heard: leg.voicemail === 'heard' } : null,
        voicemailFor: this.openMailbox(call, leg)?.userId ?? null,
        seen: leg.seen === 1,
      };
    });
  }

  plan(userId: string, links: MediaLink[]): MediaPlan {
    return { links, iceServers: links.length > 0 ? iceServersFor(this.platform, userId) : [] };
  }

  /** The missed leg for which this one may still leave a voicemail. */
  openMailbox(call: Call, { voicemailLegId, endedAt }: Leg): OwnLeg | undefined {
    if ((endedAt ?? '') < timestamp(this.platform.clock, -voicemailOfferMs)) return undefined;
    return call.legs.filter(isOwn).find(({ id }) => id === voicemailLegId);
  }

  private async namer(
    db: Handle,
    orgId: string,
    remotes: ReturnType<typeof asRemote>[],
  ): Promise<(remote: ReturnType<typeof asRemote>) => CallRemote> {
    const { accounts, contacts } = this.features;
    const colleagues = await accounts.people.names(
      db,
      remotes.flatMap(({ remoteUserId }) => remoteUserId ?? []),
    );
    const outsiders = await contacts.lookup.identify(
      db,
      orgId,
      remotes.flatMap((remote) => (!remote.remoteUserId && canDial(remote.remoteKind) && remote.remoteNumber) || []),
    );
    return ({ remoteKind, remoteNumber, remoteUserId }) => ({
      remoteKind,
      remoteNumber,
      remoteUserId,
      caller: remoteUserId
        ? { name: colleagues.get(remoteUserId) ?? null, label: 'none' }
        : (outsiders.get(remoteNumber ?? '') ?? unknownCaller),
    });
  }
}
