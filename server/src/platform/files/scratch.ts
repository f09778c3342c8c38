import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { day } from '../clock';

const rootIn = (dataDir: string): string => join(dataDir, 'incoming');

/** Lends `work` a folder beside the file store, and removes it with all that is in it afterwards. */
export async function withScratch<Result>(dataDir: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  await mkdir(rootIn(dataDir), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(rootIn(dataDir), 'file-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Removes what a killed server left behind. A recent folder may hold an upload that is still arriving. */
export async function sweepScratch(dataDir: string): Promise<void> {
  const root = rootIn(dataDir);
  await mkdir(root, { recursive: true, mode: 0o700 });
  await removeOlder(root, day);
}

/** Removes what has lain unchanged in a folder for `ageMs`, of all that has a name beginning with `prefix`. */
export async function removeOlder(folder: string, ageMs: number, prefix = ''): Promise<void> {
  for (const name of (await readdir(folder)).filter((each) => each.startsWith(prefix))) {
    const { mtimeMs } = await stat(join(folder, name));
    if (mtimeMs < Date.now() - ageMs) await rm(join(folder, name), { recursive: true, force: true });
  }
}
