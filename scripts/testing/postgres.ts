import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { freePort } from '../freePort';
import { startService } from '../services';
import { isRoot, pathOf, postgres } from './programs';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

function idOfNobody(flag: '-u' | '-g'): number {
  return Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
}

/** A throwaway PostgreSQL on loopback. It does not wait for the disk. */
export async function startPostgres(): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = realpathSync(pathOf(postgres));
  const dataDir = mkdtempSync(join(tmpdir(), 'bpc-postgres-'));
  // PostgreSQL refuses to run as root.
  const account = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (account) chownSync(dataDir, account.uid, account.gid);
  const options = { ...account, cwd: dataDir };

  const initArgs = ['-D', dataDir, '--username=test', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'];
  execFileSync(join(dirname(server), 'initdb'), initArgs, options);
  const port = await freePort();
  const settings = [
    `--port=${port}`,
    '--listen_addresses=127.0.0.1',
    '--unix_socket_directories=',
    '--max_connections=300',
    '--fsync=off',
    '--full_page_writes=off',
  ];
  const ready = /ready to accept connections/;
  const service = await startService(server, ['-D', dataDir, ...settings], { ...options, ready });
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    async stop() {
      await service.stop('SIGINT');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** Vitest's global set-up. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const { url, stop } = await startPostgres();
  project.provide('postgresUrl', url);
  return stop;
}
