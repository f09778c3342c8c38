import { createECDH } from 'node:crypto';
import type { PushNote, PushTarget } from '@bpc/protocol';
import type { Config } from '../config';
import type { Identity } from '../identity';
import { lifeSecondsOf, outcomeOf, type PushOutcome, type PushSender } from './sender';

/** Browsers' own push services. The note is encrypted for the browser, so the service cannot read it. */
export class WebPush implements PushSender<'web'> {
  readonly publicKey: string;
  private readonly privateKey: string;

  /** The key pair comes from `SECRET_KEY`, so there is nothing to set up, and all servers agree on it. */
  constructor(
    private readonly config: Config,
    identity: Identity,
  ) {
    const secret = Buffer.from(identity.keyFor('web push'));
    const pair = createECDH('prime256v1');
    pair.setPrivateKey(secret);
    this.privateKey = secret.toString('base64url');
    this.publicKey = pair.getPublicKey('base64url');
  }

  async send(target: Extract<PushTarget, { service: 'web' }>, note: PushNote): Promise<PushOutcome> {
    const [{ generateRequestDetails }, { guardedRequest }] = await Promise.all([
      import('web-push'),
      import('../outbound'),
    ]);
    const { publicKey, privateKey, config } = this;
    const { headers, body } = generateRequestDetails(target, JSON.stringify(note), {
      vapidDetails: { subject: config.publicUrl.replace(/^http:/, 'https:'), publicKey, privateKey },
      TTL: lifeSecondsOf(note),
      // A call's end takes the place of a ring that is still waiting. A topic has at most 32 characters.
      topic: note.callId?.replaceAll('-', ''),
      urgency: 'high',
    });
    const answer = await guardedRequest(config.outboundAllow, target.endpoint, { method: 'POST', headers, data: body });
    if (answer.status === 404 || answer.status === 410) return { result: 'gone' };
    return outcomeOf(answer.status, '', answer.headers['retry-after']);
  }
}
