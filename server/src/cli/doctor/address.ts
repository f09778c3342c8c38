import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { day } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { readCertificate } from '../../platform/http/certificate';
import { broken, off, ok, patienceMs, reasonOf, type Verdict, warning } from './finding';

const renewWithinDays = 14;

export const hostOf = (url: string): string => new URL(url).hostname.replace(/^\[|\]$/g, '');
const isLocal = (host: string): boolean => /^(localhost|127\.[\d.]+|::1)$/.test(host);

/** Whether HOST, PUBLIC_URL and TRUST_PROXY make sense together. */
export function checkAddress({ host, publicUrl, tls, trustProxy, rateLimits }: Config): Verdict {
  if (!rateLimits) return warning('Passwords can be guessed freely: remove RATE_LIMITS=off.');
  if (isLocal(hostOf(publicUrl))) {
    return isLocal(host) && !trustProxy
      ? ok(`Only this machine can reach ${publicUrl}. To open it to others, see docs/deploying.md.`)
      : warning(`Links will lead to ${publicUrl}: set PUBLIC_URL to the address that people use.`);
  }
  if (publicUrl.startsWith('http:'))
    return warning('Passwords travel in the clear, and browsers allow no calls: use HTTPS, as in docs/deploying.md.');
  if (tls && isLocal(host) && !trustProxy) return warning('Only this machine can connect: set HOST to 0.0.0.0.');
  if (!tls && !trustProxy)
    return warning(
      "Everyone behind your proxy shares one rate limit: set TRUST_PROXY to loopback, or the proxy's address.",
    );
  if (!tls && trustProxy === 'loopback' && !isLocal(host))
    return warning('Other machines can go around your proxy, without HTTPS: remove HOST.');
  return ok(`People use ${publicUrl}.`);
}

/** A warning at worst, since the server may be stopped on purpose. */
export async function checkServer({ publicUrl }: Config): Promise<Verdict> {
  if (hostOf(publicUrl) === 'localhost') return off('With PUBLIC_URL set, the server is asked there.');
  const reason = await fetch(`${publicUrl}/health`, { redirect: 'manual', signal: AbortSignal.timeout(patienceMs) })
    .then(async (answer) => ((await answer.text()).includes('"ok"') ? undefined : `it answered ${answer.status}`))
    .catch(reasonOf);
  return reason
    ? warning(`The server is not at ${publicUrl}, as ${reason}: start it, or check DNS, the firewall and your proxy.`)
    : ok(`It answers at ${publicUrl}.`);
}

export function checkCertificate({ tls, publicUrl }: Config): Verdict {
  if (!tls) return off('HTTPS is left to a proxy. Set TLS_CERT and TLS_KEY to serve it directly.');
  const certificate = new X509Certificate(readCertificate(tls).cert);
  const [expiry, host] = [new Date(certificate.validTo), hostOf(publicUrl)];
  const [date, daysLeft] = [expiry.toISOString().slice(0, 10), (expiry.getTime() - Date.now()) / day];
  if (daysLeft < 0) return broken(`The certificate in TLS_CERT expired on ${date}: renew it.`);
  if (!(isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)))
    return warning(`The certificate is not for ${host}: get one that is, or correct PUBLIC_URL.`);
  if (daysLeft < renewWithinDays)
    return warning(`The certificate expires on ${date}: renew it, and restart the server.`);
  return ok(`The certificate is for ${host}, until ${date}.`);
}
