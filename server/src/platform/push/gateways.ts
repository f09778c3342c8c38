import type { PushNote, PushTarget } from '@bpc/protocol';
import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Identity } from '../identity';
import { Apns } from './apns';
import { Fcm } from './fcm';
import type { PushOutcome } from './sender';
import { WebPush } from './webPush';

/** The platforms' own gateways, with no relay between. Nothing is contacted until there is a push to send. */
export class PushGateways {
  readonly web: WebPush;
  readonly apns?: Apns;
  readonly fcm?: Fcm;

  constructor(config: Config, identity: Identity, clock: Clock) {
    const { apns, fcm } = config;
    this.web = new WebPush(config, identity);
    this.apns = apns && new Apns(apns, clock);
    this.fcm = fcm && new Fcm(fcm, clock);
  }

  async send(target: PushTarget, note: PushNote): Promise<PushOutcome> {
    try {
      const outcome = target.service === 'web' ? this.web.send(target, note) : this[target.service]?.send(target, note);
      return (await outcome) ?? { result: 'refused', reason: 'This kind of push is not set up.' };
    } catch (error) {
      return { result: 'retry', reason: (error as Error).message };
    }
  }

  close(): void {
    this.apns?.close();
  }
}
