// Builds the named targets, or all of them, and skips each one whose sources have not changed.
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../commands';
import { hashSources } from './files';
import { type Target, targets } from './targets';

const dist = join(root, 'dist');
const stampName = '.sources-hash';

async function buildIfStale(name: string, target: Target): Promise<void> {
  const outDir = join(dist, name);
  const stampFile = join(outDir, stampName);
  const hash = hashSources(target.sources);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hash) return;

  console.error(`Building ${target.title}…`);
  const startedAt = Date.now();
  // Built aside, so that a failed build leaves a running server's files alone.
  mkdirSync(dist, { recursive: true });
  const staging = mkdtempSync(join(dist, '.building-'));
  try {
    const built = join(staging, name);
    await target.build(built);
    writeFileSync(join(built, stampName), hash);
    rmSync(outDir, { recursive: true, force: true });
    renameSync(built, outDir);
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
  console.error(`Built ${target.title} in ${((Date.now() - startedAt) / 1000).toFixed(1)} s.`);
}

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(targets)) {
  const target = targets[name];
  if (!target) throw new Error(`Choose what to build from: ${Object.keys(targets).join(', ')}.`);
  await buildIfStale(name, target);
}
