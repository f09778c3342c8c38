import { randomBytes } from 'node:crypto';
import { Refusal } from '@bpc/protocol';
import { Webhook } from 'standardwebhooks';
import { explainFailure, guardedRequest } from '../../../platform/outbound';
import type { Platform } from '../../../platform/platform';
import { sealed } from '../../../platform/sealed';
import { decrypt, encrypt } from '../../../platform/secrets';

export const targetLost = 'Its address was lost in a restore without the server’s key. Remove it and add it again.';

const keyOf = ({ identity }: Platform): Uint8Array => identity.keyFor(sealed.webhook.purpose);

interface Target {
  host: string;
  /** The address and the signing secret, encrypted. */
  target: string;
}

/** A private host is found out only on connecting. */
async function seal(platform: Platform, url: string, secret: string): Promise<Target> {
  const { host, hostname, protocol } = new URL(url);
  if (protocol !== 'https:' && !platform.config.outboundAllow.includes(hostname))
    throw new Refusal('invalid', 'url: Use an https address, or have its host added to OUTBOUND_ALLOW.');
  return { host, target: await encrypt(keyOf(platform), JSON.stringify([url, secret])) };
}

async function unseal(platform: Platform, target: string): Promise<[url: string, secret: string]> {
  return JSON.parse(await decrypt(keyOf(platform), target)) as [string, string];
}

export async function newTarget(platform: Platform, url: string): Promise<Target & { secret: string }> {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  return { ...(await seal(platform, url, secret)), secret };
}

/** Another address, with the same signing secret. */
export async function movedTarget(platform: Platform, target: string, url: string): Promise<Target> {
  const [, secret] = await unseal(platform, target);
  return seal(platform, url, secret);
}

/** One signed attempt. It gives why it failed, or null. */
export async function sendTo(platform: Platform, target: string, id: string, payload: string): Promise<string | null> {
  const [url, secret] = await unseal(platform, target);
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
