import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './fileStore';

export async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(dataDir: string): FileStore {
  // Spread over folders, so that none grows huge.
  const pathOf = (key: string): string => join(dataDir, 'files', key.slice(0, 2), key);
  return {
    async put(key, localPath) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await flushToDisk(localPath);
      await rename(localPath, path);
      await flushToDisk(dirname(path));
    },
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
