import { createPrivateKey, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { callChannel, isRing, type PushNote } from '@bpc/protocol';
import { SignJWT } from 'jose';
import { type Clock, minute, second } from '../clock';
import type { ApnsSettings } from '../config';
import { readKeyFile } from '../keyFile';
import { Credential } from './credential';
import { answerTimeoutMs, lifeSecondsOf, outcomeOf, type PushOutcome, type PushSender } from './sender';

/** Apple refuses a token older than an hour, and one that is renewed more often than every 20 minutes. */
const tokenLifeMs = 40 * minute;

function parseKey(bytes: Buffer): KeyObject {
  const key = createPrivateKey(bytes);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('ES256 needs a P-256 key.');
  return key;
}

function toPayload(note: PushNote): object {
  const aps =
    note.type === 'alert'
      ? {
          alert: { title: note.title, body: note.body },
          badge: note.badge,
          sound: note.sound ? 'default' : undefined,
          category: isRing(note) ? callChannel : undefined,
          'thread-id': note.tag,
        }
      : { 'content-available': 1 };
  // expo-notifications hands `body` to the app as the notification's data.
  return { aps, body: note };
}

/** Apple's push gateway, over one HTTP/2 connection. */
export class Apns implements PushSender<'apns'> {
  private readonly credential: Credential;
  private session?: ClientHttp2Session;

  constructor(
    private readonly settings: ApnsSettings,
    private readonly clock: Clock,
  ) {
    const key = readKeyFile('APNS_KEY_FILE', settings.keyFile, 'a .p8 key from Apple', parseKey);
    this.credential = new Credential(clock, tokenLifeMs, () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
        .setIssuer(settings.teamId)
        .setIssuedAt(clock.now())
        .sign(key),
    );
  }

  async send({ token }: { token: string }, note: PushNote): Promise<PushOutcome> {
    const isAlert = note.type === 'alert';
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${await this.credential.get()}`,
      'apns-topic': this.settings.topic,
      'apns-push-type': isAlert ? 'alert' : 'background',
      'apns-priority': isAlert ? 10 : 5,
      'apns-expiration': Math.floor(this.clock.now().getTime() / second) + lifeSecondsOf(note),
      'apns-collapse-id': note.tag,
    };
    const session = this.connection();
    const request = session.request(headers).end(JSON.stringify(toPayload(note)));
    // A link that has gone quiet would otherwise swallow every later push too.
    request.setTimeout(answerTimeoutMs, () => session.destroy(new Error('APNs did not answer.')));
    const [[answer], body] = await Promise.all([
      once(request, 'response', { signal: AbortSignal.timeout(2 * answerTimeoutMs) }) as Promise<[IncomingHttpHeaders]>,
      text(request),
    ]);
    const status = Number(answer[':status']);
    const { reason = '' } = JSON.parse(body || '{}') as { reason?: string };
    if (status === 410 || reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') return { result: 'gone' };
    if (reason === 'ExpiredProviderToken') this.credential.forget();
    const passes = reason === 'ExpiredProviderToken' || reason === 'IdleTimeout';
    return passes ? { result: 'retry', reason } : outcomeOf(status, reason);
  }

  close(): void {
    this.session?.close();
  }

  private connection(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // Each request under way hears of the error itself.
      this.session = connect(this.settings.url).on('error', () => {});
    }
    return this.session;
  }
}
