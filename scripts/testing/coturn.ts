import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../freePort';
import { startService } from '../services';
import { coturn, pathOf } from './programs';

export interface TurnServer {
  settings: { TURN_URL: string; TURN_SECRET: string };
  stop(): Promise<void>;
}

/** A throwaway coturn that listens and relays on loopback alone. */
export async function startCoturn(): Promise<TurnServer> {
  const [port, secret] = [await freePort(), 'shared by the server and the relay'];
  const folder = mkdtempSync(join(tmpdir(), 'bpc-coturn-'));
  const args = [
    ...['-n', '--use-auth-secret', `--static-auth-secret=${secret}`, '--realm=chat.test', '--fingerprint'],
    ...['--listening-ip=127.0.0.1', `--listening-port=${port}`, '--relay-ip=127.0.0.1', '--relay-threads=1'],
    ...['--allow-loopback-peers', '--denied-peer-ip=0.0.0.0-255.255.255.255', '--allowed-peer-ip=127.0.0.1'],
    ...['--no-cli', '--no-tls', '--no-dtls', '--no-tcp-relay', '--no-multicast-peers'],
    ...['--log-file=stdout', `--pidfile=${join(folder, 'pid')}`, `--userdb=${join(folder, 'users')}`],
  ];
  const service = await startService(pathOf(coturn), args, { ready: /Total General servers|Total auth threads/ });
  return {
    settings: { TURN_URL: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
    async stop() {
      await service.stop('SIGKILL');
      rmSync(folder, { recursive: true });
    },
  };
}
