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
  for (const name of await readdir(root)) {
    const { mtimeMs } = await stat(join(root, name));
    if (mtimeMs < Date.now() - day) await rm(join(root, name), { recursive: true, force: true });
  }
}
