import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { readArchive } from '../../src/platform/archive/readArchive';
import { writeArchive } from '../../src/platform/archive/writeArchive';
import { readConfig } from '../../src/platform/config';
import type { TestServer } from '../support';
import { scratchDir } from '../support/storage';

export async function backupOf(server: TestServer, options: Parameters<typeof backUp>[3] = {}) {
  const { config, clock } = server.running.platform;
  const path = join(scratchDir(), 'backup.tar');
  return { path, ...(await backUp(config, clock, path, options)) };
}

/** By the server's clock, into its own storage unless `settings` name another. */
export const restoreFor = (server: TestServer, path: string, settings: Record<string, string>, replace = false) =>
  restore(readConfig(settings), server.running.platform.clock, path, { replace });

/** Takes a server back to a backup, and starts it again. */
export async function rollBack(server: TestServer, { path }: { path: string }) {
  await server.stop();
  const restored = await restoreFor(server, path, server.settings, true);
  await server.restart();
  return restored;
}

export async function unpack(path: string) {
  const entries = new Map<string, Buffer | string>();
  for await (const { name, bytes } of readArchive(path)) entries.set(name, await buffer(bytes));
  return entries;
}

/** An archive whose checksums are right, whatever it holds. */
export async function pack(entries: Map<string, Buffer | string>) {
  const path = join(scratchDir(), 'made.tar');
  await writeArchive(path, async (archive) => {
    for (const [name, content] of entries) await archive.add(name, content);
  });
  return path;
}

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Each file's checksum, by its path within a folder. */
export function checksumsIn(folder: string) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const paths = files.map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(paths.map((path) => [relative(folder, path), sha256(readFileSync(path))]));
}
