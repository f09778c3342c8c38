// Installs the dependencies when they are missing or out of date. Plain JavaScript, as nothing is installed yet.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const stampFile = 'node_modules/.lockfile-hash';
const lockfileHash = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

// npm writes this file last, so an interrupted first install starts again.
const installed = existsSync('node_modules/.package-lock.json');
const current = installed && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === lockfileHash();

if (!current) {
  console.error(installed ? 'Updating dependencies…' : 'Installing dependencies. The first time takes a few minutes…');
  const command = `npm ${installed ? 'install --no-save' : 'ci'} --include=dev --loglevel=error`;
  // Standard output belongs to the command that the person asked for.
  const { status } = spawnSync(command, { shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  // Replaced, not overwritten: a copied node_modules can share its files with the original.
  rmSync(stampFile, { force: true });
  writeFileSync(stampFile, lockfileHash());
}
