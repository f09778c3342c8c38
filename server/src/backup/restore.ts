import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DamagedArchive } from '../platform/archive/readArchive';
import type { Clock } from '../platform/clock';
import type { Config } from '../platform/config';
import { diskStore, flushToDisk } from '../platform/files/diskStore';
import { withScratch } from '../platform/files/scratch';
import { createLog } from '../platform/log';
import { openFiles } from '../platform/platform';
import { Moves } from './dataFolder';
import { failure } from './failure';
import type { Contents, Manifest, Progress } from './format';
import { load } from './loading';
import { requireBackup, verify } from './reading';
import { type Settlement, settle } from './settling';
import type { Occupant } from './target';
import { targetOf } from './targets';

export interface Restored extends Manifest, Contents, Settlement {
  /** Where the data that was there before has gone. */
  replaced: { folder?: string; schema?: string };
}

const fileFolders = ['files', 'recordings'];

/** Brings a backup into the database and the file store that `config` names. A refusal or a failure changes neither. */
export async function restore(
  config: Config,
  clock: Clock,
  path: string,
  { replace = false, progress = () => {} }: { replace?: boolean; progress?: Progress } = {},
): Promise<Restored> {
  const { dataDir, databaseUrl, s3 } = config;
  const target = targetOf(config, createLog(config.logLevel));
  const refuse = (occupant: Occupant, mayReplace: boolean): void => {
    if (occupant === 'server') throw new Error(`${target.name} is in use: stop every server, then restore.`);
    if (occupant === 'data' && !mayReplace)
      throw new Error(`${target.name} holds data already: add --replace to set that aside and restore.`);
  };
  const giveUp = (cause: unknown): never => {
    const isDamaged = cause instanceof DamagedArchive;
    throw isDamaged
      ? new Error(`${path} is damaged or incomplete, so nothing was restored.`, { cause })
      : failure('Nothing was restored', cause);
  };

  await requireBackup(path);
  const found = await target.occupant();
  refuse(found, replace);
  const archive = await verify(path, progress).catch(giveUp);
  const keepAs = found === 'data' ? `replaced_${clock.now().toISOString().replace(/\D/g, '')}` : undefined;

  const rebuild = (folder: string): Promise<Settlement> => {
    const moves = new Moves(dataDir);
    const rebuilding = target.rebuild({
      folder,
      keepAs,
      moves,
      check: (occupant) => refuse(occupant, found === 'data'),
      async work(db) {
        // A bucket is only ever added to, so what a failed restore has put there harms nothing.
        const files = s3 ? await openFiles(config) : diskStore(folder);
        await load(path, archive, { db, files, folder }, progress);
        return settle(config, clock, db, archive, progress);
      },
      placeFiles() {
        if (keepAs) moves.setAside(fileFolders, keepAs);
        for (const name of fileFolders) moves.bringIn(folder, name);
      },
    });
    return rebuilding.catch((error: unknown) => {
      moves.undo();
      throw error;
    });
  };
  const settlement = await withScratch(dataDir, rebuild).catch(giveUp);
  await flushToDisk(dataDir);
  const kept = keepAs && existsSync(join(dataDir, keepAs)) ? join(dataDir, keepAs) : undefined;
  return { ...archive, ...settlement, replaced: { folder: kept, schema: databaseUrl && keepAs } };
}
