import type { CallRecord } from '@bpc/protocol';
import { v4 as randomId } from 'uuid';
import type { Caller } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Carrier } from '../carrier';
import { accept, hold, isBeingRung, leave, offerMove, requireTalking } from './rules';
import type { Switchboard } from './switchboard';

/** What a person can do to a call that they are in. */
export class Controls {
  constructor(
    private readonly platform: Platform,
    private readonly carrier: Carrier,
    private readonly switchboard: Switchboard,
  ) {}

  accept({ userId, deviceId }: Caller, id: string, seat = randomId()): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (call, leg, now) => accept(call, leg, { deviceId, seat }, now));
  }

  /** Unlike End, it leaves alone a call that another device has just answered. */
  decline(userId: string, id: string): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (call, leg, now) =>
      isBeingRung(leg) ? leave(call, leg, now) : undefined,
    );
  }

  end(userId: string, id: string): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (call, leg, now) => leave(call, leg, now));
  }

  hold(userId: string, id: string, on: boolean): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (_, leg) => hold(leg, on));
  }

  move(userId: string, id: string, on: boolean): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (_, leg, now) => offerMove(leg, on, now));
  }

  async sendTones(userId: string, id: string, tones: string): Promise<void> {
    const { database, realtime } = this.platform;
    await database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg) => {
        requireTalking(leg);
        for (const other of call.legs.filter((other) => other !== leg && other.state === 'active')) {
          const { deviceId, recordId } = other;
          if (!deviceId) await this.carrier.sendTones(tx, other.id, tones);
          else tx.afterCommit(() => realtime.emit(channels.device(deviceId), 'call:tones', { id: recordId, tones }));
        }
      }),
    );
  }
}
