import type { Device, List } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import { audit } from './audit';
import { sessionIdleMs, type Sessions } from './sessions';
import { deviceById, liveDevicesOf } from './store/devices';
import { requireUser } from './store/users';

function mayManage(caller: Caller, userId: string, orgId: string): boolean {
  return caller.userId === userId || (caller.role === 'admin' && caller.orgId === orgId);
}

/** Signed-in devices, as their owner and administrators see them. */
export class Devices {
  constructor(
    private readonly platform: Platform,
    private readonly sessions: Sessions,
  ) {}

  async list(caller: Caller, userId: string): Promise<List<Device>> {
    const { database, clock } = this.platform;
    if (!mayManage(caller, userId, (await requireUser(database, userId)).orgId)) throw notFound('person');
    const devices = await liveDevicesOf(database, userId, timestamp(clock, -sessionIdleMs));
    const items = devices.map(({ id, platform, name, lastSeenAt }) => {
      return { id, userId, platform, name, lastSeenAt, current: id === caller.deviceId };
    });
    return { items, more: false };
  }

  signOut(caller: Caller, deviceId: string): Promise<void> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      const device = await deviceById(tx, deviceId);
      if (!device || device.endedAs || !mayManage(caller, device.userId, device.orgId)) throw notFound('device');
      await this.sessions.end(tx, [deviceId], 'revoked');
      if (device.userId === caller.userId && !device.isToken) return;
      const { orgId, userId: subjectId, name, platform } = device;
      const details = { name: name || platform };
      const action = device.isToken ? 'apiToken.revoked' : 'device.signedOut';
      await audit(tx, clock, [{ orgId, actorId: caller.userId, action, subjectId, details }]);
    });
  }
}
