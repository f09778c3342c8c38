import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export interface Service {
  /** All that it has printed so far. */
  output(): string;
  /** Resolves once it has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServiceOptions extends SpawnOptions {
  /** What it prints once it takes connections. */
  ready: RegExp;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a server program and waits until it is ready. It never outlives this process's own exit. */
export async function startService(command: string, args: string[], options: ServiceOptions): Promise<Service> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const terminate = (): void => void child.kill();
  process.once('exit', terminate);
  const exited = once(child, 'close').finally(() => process.off('exit', terminate));

  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (options.ready.test(output)) resolve();
      });
    }
    exited.then(() => reject(new Error(`${command} stopped before it was ready:\n${output}`)), reject);
  });

  return {
    output: () => output,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
