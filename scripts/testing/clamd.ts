import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from '../freePort';
import { startService } from '../services';
import { clamd, pathOf } from './programs';

export interface Clamd {
  tcpAddress: string;
  socketPath: string;
  stop(): Promise<void>;
  /** Starts it again at the same addresses. */
  start(): Promise<void>;
}

/** The one thing that this clamd takes for a virus. */
export const pretendVirus = 'only-a-pretend-virus-for-tests';

/** A throwaway clamd in an empty folder, with one signature. `lines` are added to its settings. */
export async function startClamd(folder: string, lines: string[] = []): Promise<Clamd> {
  const port = await freePort();
  const [settings, socketPath] = [join(folder, 'clamd.conf'), join(folder, 'socket')];
  writeFileSync(join(folder, 'tests.ndb'), `Tests.Pretend:0:*:${Buffer.from(pretendVirus).toString('hex')}\n`);
  const places = [`DatabaseDirectory ${folder}`, `TemporaryDirectory ${folder}`, `LocalSocket ${socketPath}`];
  writeFileSync(
    settings,
    ['Foreground yes', 'TCPAddr 127.0.0.1', `TCPSocket ${port}`, ...places, ...lines, ''].join('\n'),
  );
  const launch = (): ReturnType<typeof startService> =>
    startService(pathOf(clamd), ['--config-file', settings], { ready: /Self checking every/ });
  let service = await launch();
  return {
    tcpAddress: `tcp://127.0.0.1:${port}`,
    socketPath,
    stop: () => service.stop('SIGKILL'),
    async start() {
      service = await launch();
    },
  };
}
