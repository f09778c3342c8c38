import { type PushNote, type PushServices, type PushTarget, Refusal, testTag } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Platform } from '../../platform/platform';
import type { PushGateways } from '../../platform/push/gateways';
import type { PushOutcome } from '../../platform/push/sender';
import type { RateLimit } from '../../platform/rateLimits';
import { channels } from '../../platform/realtime/realtime';
import { type Accounts, audit } from '../accounts';
import { deleteTargets, findTargets, hasWebPush, putTarget, setWebPush } from './store';
import type { TargetRow } from './tables';

/** Where each device takes its push. A target lasts no longer than its session. */
export class Targets {
  private readonly testLimit: RateLimit;

  constructor(
    private readonly platform: Platform,
    readonly gateways: PushGateways,
    private readonly accounts: Accounts,
  ) {
    this.testLimit = platform.rateLimit({ name: 'test-push', uses: 10, seconds: 60 });
    accounts.sessions.ended.listen((tx, deviceIds) => deleteTargets(tx, 'deviceId', deviceIds));
  }

  async services(orgId: string): Promise<PushServices> {
    const { web, apns, fcm } = this.gateways;
    const webPushKey = (await hasWebPush(this.platform.database, orgId)) ? web.publicKey : null;
    return { webPushKey, apns: Boolean(apns), fcm: Boolean(fcm) };
  }

  async switchWebPush({ orgId, userId }: Caller, on: boolean): Promise<PushServices> {
    const { database, clock } = this.platform;
    await database.write(async (tx) => {
      if ((await hasWebPush(tx, orgId)) === on) return;
      await setWebPush(tx, orgId, on);
      await audit(tx, clock, [{ orgId, actorId: userId, action: on ? 'webPush.on' : 'webPush.off', subjectId: orgId }]);
    });
    const services = await this.services(orgId);
    this.platform.realtime.emit(channels.organisation(orgId), 'push:changed', services);
    return services;
  }

  set({ deviceId, userId, orgId }: Caller, target: PushTarget): Promise<void> {
    return this.platform.database.write(async (tx) => {
      const { service } = target;
      if (!(service === 'web' ? await hasWebPush(tx, orgId) : this.gateways[service])) {
        throw new Refusal('conflict', 'This kind of push is not switched on.');
      }
      const address = target.service === 'web' ? target.endpoint : target.token;
      await putTarget(tx, { deviceId, userId, orgId, service, address, target: JSON.stringify(target) });
    });
  }

  remove(deviceId: string): Promise<void> {
    return deleteTargets(this.platform.database, 'deviceId', [deviceId]);
  }

  /** Sends one note, and forgets an address that the gateway calls dead. */
  async send({ target, address, service, userId }: TargetRow, note: PushNote): Promise<PushOutcome> {
    if (!(await this.accounts.organisations.hasPlanFor(this.platform.database, userId))) {
      return { result: 'refused', reason: 'no active plan' };
    }
    const outcome = await this.gateways.send(JSON.parse(target) as PushTarget, note);
    if (outcome.result === 'gone') await deleteTargets(this.platform.database, 'address', [address]);
    if ('reason' in outcome) this.platform.log.warn({ service, reason: outcome.reason }, 'a push was not taken');
    return outcome;
  }

  async test({ userId, deviceId }: Caller, badge?: number): Promise<void> {
    await this.testLimit.use(userId);
    const [row] = await findTargets(this.platform.database, 'deviceId', [deviceId]);
    const note = {
      type: 'alert',
      tag: testTag,
      title: 'Notifications work',
      body: 'This is a test.',
      sound: true,
      badge,
    } as const;
    const { result } = row ? await this.send(row, note) : { result: 'gone' };
    if (result === 'gone')
      throw new Refusal('conflict', 'This device is not set up for push. Turn notifications on again.');
    // The gateway's own words stay in the log, since they could describe a host that the caller may not see.
    if (result !== 'sent')
      throw new Refusal('unavailable', "The push service did not take the test. The server's log says why.");
  }
}
