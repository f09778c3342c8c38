import { mkdirSync } from 'node:fs';
import type { Clock } from './clock';
import type { Config } from './config';
import { type Database, openDatabase } from './database/database';
import { diskStore } from './files/diskStore';
import type { FileStore } from './files/fileStore';
import { type Identity, loadIdentity } from './identity';
import { Jobs } from './jobs';
import { createLog, type Log } from './log';
import { type CreateRateLimit, memoryRateLimit, noRateLimit } from './rateLimits';
import { type Deliver, Realtime } from './realtime/realtime';

/** The parts that every feature is handed. */
export interface Platform {
  config: Config;
  clock: Clock;
  log: Log;
  database: Database;
  files: FileStore;
  identity: Identity;
  jobs: Jobs;
  realtime: Realtime;
  rateLimit: CreateRateLimit;
}

export async function openPlatform(config: Config, clock: Clock, deliver: Deliver): Promise<Platform> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog(config.logLevel);
  const database = await openDatabase(config, log);
  try {
    return {
      config,
      clock,
      log,
      database,
      files: diskStore(config.dataDir),
      identity: await loadIdentity(config, database),
      jobs: new Jobs(database, clock, log),
      realtime: new Realtime(deliver),
      rateLimit: config.rateLimits ? memoryRateLimit : noRateLimit,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
