import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportOrganisation } from '../../src/export/exporting';
import { systemClock } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { openPlatform } from '../../src/platform/platform';
import type { TestServer } from '../support';
import { scratchDir } from '../support/storage';

/** Unpacks with the system's own tar. */
function unpack(path: string) {
  const folder = scratchDir();
  execFileSync('tar', ['-xf', path, '-C', folder]);
  const text = (name: string) => readFileSync(join(folder, name), 'utf8');
  const names = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(folder.length + 1));
  const records = (part: string) =>
    text(`${part}.jsonl`)
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  return { names, text, records, everything: names.map((name) => name + text(name)).join() };
}

/** Exports beside a running server, over connections of its own, as the command does. */
export async function exportFrom(
  { settings }: TestServer,
  orgId: string,
  options?: Parameters<typeof exportOrganisation>[3],
  path = join(scratchDir(), 'export.tar'),
) {
  const platform = await openPlatform({ ...readConfig(settings), redisUrl: undefined }, systemClock, () => {});
  const manifest = await exportOrganisation(platform, orgId, path, options).finally(() => platform.close());
  return { path, manifest, ...unpack(path) };
}
