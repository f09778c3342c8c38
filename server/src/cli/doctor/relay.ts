import { lookup } from 'node:dns/promises';
import type { IceServer } from '@bpc/protocol';
import {
  classes,
  Message,
  methods,
  TcpTransport,
  TlsTransport,
  type Transport,
  TurnProtocol,
  UdpTransport,
} from 'werift';
import { systemClock } from '../../platform/clock';
import type { Config } from '../../platform/config';
import { iceServersFor } from '../../platform/turn';
import { hostOf } from './address';
import { broken, inTime, off, ok, reasonOf, type Verdict, warning } from './finding';

const lifetimeSec = 60;
const privateAddress = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;

async function connect(url: string): Promise<[Transport, [string, number]]> {
  const parsed = new URL(url.replace(':', '://'));
  const [host, secure] = [hostOf(parsed.href), parsed.protocol === 'turns:'];
  const port = Number(parsed.port || (secure ? 5349 : 3478));
  if (secure) return [await TlsTransport.init([host, port]), [host, port]];
  if (parsed.searchParams.get('transport') === 'tcp') return [await TcpTransport.init([host, port]), [host, port]];
  const { address, family } = await lookup(host);
  return [await UdpTransport.init(family === 6 ? 'udp6' : 'udp4'), [address, port]];
}

/** Takes a relayed address as a device in a call would, and gives it back. Undefined for a wrong secret. */
async function allocate(url: string, { username = '', credential = '' }: IceServer): Promise<string | undefined> {
  const [transport, server] = await inTime(connect(url));
  const client = new TurnProtocol(server, username, credential, lifetimeSec, transport);
  try {
    await inTime(client.connectionMade());
    const release = new Message(methods.REFRESH, classes.REQUEST).setAttribute('LIFETIME', 0);
    await inTime(client.requestWithRetry(release, client.server)).catch(() => {});
    return client.relayedAddress[0];
  } catch (error) {
    // A relay cannot sign its refusal of a secret, so the client ignores it: after the challenge, it hears nothing.
    if (client.realm && !(error as { response?: Message }).response) return undefined;
    throw error;
  } finally {
    await client.close();
  }
}

async function tryRelay(url: string, server: IceServer): Promise<Verdict> {
  try {
    const relayed = await allocate(url, server);
    if (!relayed)
      return broken(`${url} refused the secret: set TURN_SECRET to its static-auth-secret, and check both clocks.`);
    return privateAddress.test(relayed)
      ? warning(`${url} relays from the private address ${relayed}: if it is behind NAT, set its external-ip.`)
      : ok(url);
  } catch (error) {
    const { response, str } = error as { response?: Message; str?: string };
    const [code] = (response?.getAttributeValue('ERROR-CODE') ?? []) as [number?];
    if (code) return broken(`${url} gave no relayed address (error ${code}): read its log, and check its ports.`);
    // The client words its own time-out in `str`.
    const reason = reasonOf(str ? new Error(str) : error);
    return broken(`${url} cannot be used, as ${reason}: check TURN_URL, and the relay's firewall.`);
  }
}

export async function checkRelay(config: Config): Promise<Verdict> {
  const [server] = iceServersFor({ config, clock: systemClock }, 'doctor');
  if (!server) return off('Calls may not connect between networks. Set TURN_URL for that: see docs/deploying.md.');
  const verdicts = await Promise.all(server.urls.map((url) => tryRelay(url, server)));
  const worst = ['broken', 'warning'].flatMap((bad) => verdicts.filter(({ status }) => status === bad))[0];
  return worst ?? ok(`The secret got a relayed address from ${server.urls.join(' and ')}.`);
}
