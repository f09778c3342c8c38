import { isLiveCall, type LinkSignal, Refusal } from '@bpc/protocol';
import { timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { Connection } from '../../platform/realtime/connection';
import { keepLeased, leaseMs } from '../../platform/realtime/lease';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import type { Recordings } from '../recordings';
import { linksOf } from './links';
import { callOver } from './rules';
import { findCalls, findLeg, renewSeat } from './store';
import type { Leg } from './tables';

/** The sockets that carry calls: it passes their links' signals on, and keeps their calls alive. */
export class Seats {
  /** For each socket, a way to stop renewing each seat that it holds. */
  private readonly leases = new WeakMap<Connection, Map<string, () => void>>();

  constructor(
    private readonly platform: Platform,
    private readonly recordings: Recordings,
  ) {}

  async attend(connection: Connection, id: string, seat: string): Promise<void> {
    const { database, clock } = this.platform;
    const leg = await this.requireLeg(connection, id);
    if (!isLiveCall(leg) || leg.seat !== seat) throw callOver();
    if (!connection.isOpen) return;
    const leases = this.leasesOf(connection);
    const key = leg.id + seat;
    if (leases.has(key)) return;
    const renew = async (dueAt: string): Promise<boolean> => {
      const isHeld = await renewSeat(database, leg, dueAt);
      if (!isHeld) leases.delete(key);
      return isHeld;
    };
    leases.set(key, keepLeased(this.platform, renew));
    await renew(timestamp(clock, leaseMs));
  }

  async signal(connection: Connection, id: string, signal: LinkSignal): Promise<void> {
    const { database, realtime } = this.platform;
    const leg = await this.requireLeg(connection, id);
    const [call] = await findCalls(database, [leg.callId]);
    const link = call && linksOf(call, leg).find((link) => link.id === signal.linkId);
    if (link?.peer?.deviceId) {
      return realtime.emit(channels.device(link.peer.deviceId), 'call:signal', { ...signal, id: link.peer.recordId });
    }
    const mailbox = call?.legs.find(({ id }) => id === leg.voicemailLegId);
    const recordingId = link ? call.recordingId : mailbox?.voicemailId === signal.linkId && signal.linkId;
    if (!recordingId) throw new Refusal('conflict', 'This link is closed.');
    if (signal.description?.type !== 'offer') return;
    const sdp = await this.recordings.answer(recordingId, signal.linkId, signal.description.sdp);
    connection.emit('call:signal', { id, linkId: signal.linkId, description: { type: 'answer', sdp } });
  }

  private leasesOf(connection: Connection): Map<string, () => void> {
    const known = this.leases.get(connection);
    if (known) return known;
    const leases = new Map<string, () => void>();
    this.leases.set(connection, leases);
    connection.onClose(() => leases.forEach((stop) => stop()));
    return leases;
  }

  private async requireLeg({ caller: { userId, deviceId } }: Connection, recordId: string): Promise<Leg> {
    const leg = await findLeg(this.platform.database, { userId, recordId });
    if (leg?.deviceId !== deviceId) throw notFound('call');
    return leg;
  }
}
