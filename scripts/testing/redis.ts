import { tmpdir } from 'node:os';
import { freePort } from '../freePort';
import { type Service, startService } from '../services';
import { pathOf, redis } from './programs';

export interface RedisServer {
  url: string;
  stop(): Promise<void>;
  /** Starts it again on the same port, with nothing in it. */
  start(): Promise<void>;
}

/** A throwaway Redis on loopback. */
export async function startRedis(): Promise<RedisServer> {
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', '', '--dir', tmpdir()];
  let service: Service;
  const start = async (): Promise<void> => {
    service = await startService(pathOf(redis), args, { ready: /Ready to accept connections/ });
  };
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, stop: () => service.stop('SIGKILL') };
}
