import { spawn, type SpawnOptions } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

export interface Service {
  pid: number | undefined;
  /** All that it has printed so far. */
  output(): string;
  /** Waits until its output matches. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  /** Resolves once it has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServiceOptions extends SpawnOptions {
  /** What it prints once it takes connections. */
  ready: RegExp;
}

/** Starts a server program and waits until it is ready. It never outlives this process's own exit. */
export async function startService(command: string, args: string[], options: ServiceOptions): Promise<Service> {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const terminate = (): void => void child.kill();
  process.once('exit', terminate);
  const exited = once(child, 'close').finally(() => process.off('exit', terminate));

  let output = '';
  const printing = new EventEmitter();
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      printing.emit('text');
    });
  }

  async function printed(pattern: RegExp): Promise<RegExpExecArray> {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      const running = await Promise.race([once(printing, 'text'), exited.then(() => false)]);
      if (!running) throw new Error(`${command} stopped without printing ${pattern}:\n${output}`);
    }
  }

  await printed(options.ready);
  return {
    pid: child.pid,
    output: () => output,
    printed,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
