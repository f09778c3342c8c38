import { lookup } from 'node:dns/promises';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { Config } from '../../../platform/config';

export interface Reach {
  /** The addresses that an answer names. */
  announced: string[];
  /** The one to listen on. Left out, it is all of the machine's. */
  bound?: string;
}

const isLoopback = (address: string): boolean => address.startsWith('127.') || address === '::1';

async function addressesOf(host: string): Promise<string[]> {
  const found = await lookup(host.replace(/^\[|\]$/g, ''), { all: true }).catch(() => []);
  return found.map(({ address }) => address);
}

/** Each address takes a port for each link, so IPv6 is used only where there is nothing else. */
function fewest(addresses: string[]): string[] {
  const distinct = [...new Set(addresses)];
  return distinct.some(isIPv4) ? distinct.filter(isIPv4) : distinct;
}

/** The recorder is as reachable as the server is. A proxy passes no UDP, so behind one it listens by itself. */
export async function findReach({ host, publicUrl, recorder }: Config): Promise<Reach> {
  if (recorder.addresses) return { announced: recorder.addresses };
  const [own = '127.0.0.1'] = fewest(await addressesOf(host));
  const named = (await addressesOf(new URL(publicUrl).hostname)).filter((address) => !isLoopback(address));
  const isProxied = isLoopback(own) && named.length > 0;
  if (!isProxied && own !== '0.0.0.0' && own !== '::') {
    return { announced: [...new Set([own, ...named])].filter((each) => isIPv4(each) === isIPv4(own)), bound: own };
  }
  const local = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ internal, scopeid }) => !internal && !scopeid)
    .map(({ address }) => address);
  const announced = fewest([...named, ...local]);
  return { announced: announced.length > 0 ? announced : ['127.0.0.1'] };
}
