import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

// Below 32768, where the system starts to give ports out by itself.
const [first, count] = [20_000, 6000];

async function tryToListen(port: number, signal?: AbortSignal): Promise<Server | undefined> {
  const server = createServer().listen({ port, host: '127.0.0.1', signal }).unref();
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
  }
}

/**
 * A port that stays free while a program starts or restarts on it. Listening on a twin port claims it against other
 * callers, in any process, until this process ends or `release` is aborted.
 */
export async function freePort(release?: AbortSignal): Promise<number> {
  const start = randomInt(count);
  for (let step = 0; step < count; step++) {
    const port = first + ((start + step) % count);
    const probe = (await tryToListen(port + count, release)) && (await tryToListen(port));
    if (!probe) continue;
    await once(probe.close(), 'close');
    return port;
  }
  throw new Error(`Every port from ${first} to ${first + count - 1} is taken.`);
}
