import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { root } from './commands';
import { freePort } from './freePort';
import { type Service, startService } from './services';

const program = join(root, 'dist/server/main.mjs');

export interface ServerOptions {
  /** Serves HTTPS under this name, which must end in `.test`, with a throwaway certificate. */
  httpsHost?: string;
  settings?: Record<string, string>;
}

async function writeCertificate(host: string, folder: string): Promise<Record<string, string>> {
  const { generate } = await import('selfsigned');
  const pair = await generate([{ name: 'commonName', value: host }], { keyType: 'ec', algorithm: 'sha256' });
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  writeFileSync(files.TLS_CERT, pair.cert);
  writeFileSync(files.TLS_KEY, pair.private);
  return files;
}

/** The built server as a child process, on a free port, with a data folder of its own. */
export class ServerProcess {
  private service?: Service;

  private constructor(
    /** The address that browsers use. */
    readonly url: string,
    /** The address for requests from Node, which cannot resolve the browser's `.test` names. */
    readonly loopbackUrl: string,
    private readonly folder: string,
    readonly settings: Record<string, string | undefined>,
  ) {}

  static async launch({ httpsHost, settings }: ServerOptions = {}): Promise<ServerProcess> {
    const folder = mkdtempSync(join(tmpdir(), 'bpc-browser-'));
    const port = await freePort();
    const scheme = httpsHost ? 'https' : 'http';
    const url = `${scheme}://${httpsHost ?? 'localhost'}:${port}`;
    // Nothing else is inherited: a developer's own DATABASE_URL must never reach a test.
    const server = new ServerProcess(url, `${scheme}://127.0.0.1:${port}`, folder, {
      PATH: process.env.PATH,
      PORT: String(port),
      PUBLIC_URL: url,
      DATA_DIR: join(folder, 'data'),
      ...(httpsHost && (await writeCertificate(httpsHost, folder))),
      ...settings,
    });
    await server.start();
    return server;
  }

  /** What it has printed since it last started. */
  get output(): string {
    return this.service?.output() ?? '';
  }

  get pid(): number | undefined {
    return this.service?.pid;
  }

  /** The one-time link that a server with no organisation prints. */
  async setUpLink(): Promise<string> {
    const [link] = await this.service!.printed(/https?:\/\/\S+\/app\/\S*set-?up\S+(?=\s)/);
    return link;
  }

  async start(): Promise<void> {
    const ready = /is running at/;
    this.service = await startService(process.execPath, [program, 'start'], { env: this.settings, ready });
  }

  /** `SIGKILL` makes it a crash. The data stays, and `start` brings it back on the same port. */
  async stop(signal?: NodeJS.Signals): Promise<void> {
    await this.service?.stop(signal);
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  /** Runs a command with `--json`, and gives the first object that it prints. */
  async cli<Printed = Record<string, string>>(...args: string[]): Promise<Printed> {
    const { stdout } = await promisify(execFile)(process.execPath, [program, ...args, '--json'], {
      env: this.settings,
    });
    return JSON.parse(stdout.split('\n')[0]!) as Printed;
  }

  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
