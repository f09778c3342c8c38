import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../commands';
import { filesAt } from './files';

const rule = `\n\n${'='.repeat(80)}\n\n`;

function noticeOf(folder: string): string {
  const read = (name: string): string => readFileSync(join(folder, name), 'utf8').trim();
  const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
  const texts = readdirSync(folder).filter((file) => /^(licen[cs]e|copying|notice)/i.test(file));
  return [`${name} ${version} (${license})`, ...texts.sort().map(read)].join('\n\n');
}

/** Writes `notices.txt`: NOTICES.md, then the licence of each library that has a module in the bundle. */
export function writeNotices(outDir: string, modulePaths: string[]): void {
  const folders = modulePaths
    .flatMap((path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [])
    .map((folder) => (folder.startsWith(root) ? folder : join(root, folder)));
  const notices = new Set([...new Set(folders)].map(noticeOf).sort());
  writeFileSync(join(outDir, 'notices.txt'), [readFileSync(join(root, 'NOTICES.md'), 'utf8'), ...notices].join(rule));
}

/** The modules that a build's source maps name. The maps are deleted, since they serve nothing else. */
export function takeMappedModules(outDir: string): string[] {
  return filesAt(outDir)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => {
      const { sources } = JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] };
      const script = file.slice(0, -'.map'.length);
      writeFileSync(script, readFileSync(script, 'utf8').replace(/\n\/\/# sourceMappingURL=.*\n.*$/, ''));
      rmSync(file);
      return sources;
    });
}
