import { randomBytes } from 'node:crypto';
import { Refusal } from '@bpc/protocol';
import { Webhook } from 'standardwebhooks';
import { explainFailure, guardedRequest } from '../../../platform/outbound';
import type { Platform } from '../../../platform/platform';
import { decrypt, encrypt } from '../../../platform/secrets';

const keyOf = ({ identity }: Platform): Uint8Array => identity.keyFor('webhook targets');

/** Makes a signing secret, and encrypts it with the address. A private host is found out only on connecting. */
export async function newTarget(
  platform: Platform,
  url: string,
): Promise<{ host: string; secret: string; target: string }> {
  const { host, hostname, protocol } = new URL(url);
  if (protocol !== 'https:' && !platform.config.outboundAllow.includes(hostname))
    throw new Refusal('invalid', 'url: Use an https address, or have its host added to OUTBOUND_ALLOW.');
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  return { host, secret, target: await encrypt(keyOf(platform), JSON.stringify([url, secret])) };
}

/** One signed attempt. It gives why it failed, or null. */
export async function sendTo(platform: Platform, target: string, id: string, payload: string): Promise<string | null> {
  const [url, secret] = JSON.parse(await decrypt(keyOf(platform), target)) as [string, string];
  const now = platform.clock.now();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'business-phone-chat',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, payload),
  };
  return guardedRequest(platform.config.outboundAllow, url, { method: 'POST', headers, data: payload }).then(
    ({ status }) => (status < 300 ? null : `${new URL(url).host} answered with status ${status}.`),
    (error: unknown) => explainFailure(error, url),
  );
}
