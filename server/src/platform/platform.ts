import { mkdirSync } from 'node:fs';
import type { Clock } from './clock';
import { type Bus, onlyServer } from './cluster/bus';
import type { RedisBus } from './cluster/redisBus';
import type { Config } from './config';
import { type Database, openDatabase } from './database/database';
import { DiskSpace } from './files/diskSpace';
import { diskStore } from './files/diskStore';
import type { FileStore } from './files/fileStore';
import { VirusScan } from './files/virusScan';
import { type Identity, loadIdentity } from './identity';
import { Jobs } from './jobs';
import { createLog, type Log } from './log';
import { Mailer } from './mail';
import { type CreateRateLimit, noRateLimit, rateLimitIn } from './rateLimits';
import { type Deliver, Realtime } from './realtime/realtime';
import { SecurityLog } from './securityLog';

/** The parts that every feature is handed. */
export interface Platform {
  config: Config;
  clock: Clock;
  log: Log;
  securityLog: SecurityLog;
  database: Database;
  files: FileStore;
  space: DiskSpace;
  virusScan: VirusScan;
  identity: Identity;
  jobs: Jobs;
  mail: Mailer;
  bus: Bus;
  realtime: Realtime;
  rateLimit: CreateRateLimit;
  close(): Promise<void>;
}

// The clients for Redis and S3 load only where they are used, which keeps a single server small and quick to start.
async function joinRedis(
  { redisUrl }: Config,
  identity: Identity,
  clock: Clock,
  log: Log,
): Promise<RedisBus | undefined> {
  if (!redisUrl) return undefined;
  const { RedisBus } = await import('./cluster/redisBus');
  return RedisBus.connect(
    redisUrl,
    `chat:${Buffer.from(identity.keyFor('channel name')).toString('hex', 0, 8)}`,
    clock,
    log,
  );
}

export async function openFiles({ s3, dataDir }: Config): Promise<FileStore> {
  return s3 ? (await import('./files/s3Store')).s3Store(s3) : diskStore(dataDir);
}

export async function openPlatform(config: Config, clock: Clock, deliver: Deliver): Promise<Platform> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog(config.logLevel);
  return platformOn(await openDatabase(config, log), config, clock, log, deliver);
}

/** The other parts, around a database that is open already. They close it, even if they fail to open. */
export async function platformOn(
  database: Database,
  config: Config,
  clock: Clock,
  log: Log,
  deliver: Deliver,
): Promise<Platform> {
  try {
    const identity = await loadIdentity(config, database);
    const files = await openFiles(config);
    const redis = await joinRedis(config, identity, clock, log);
    const bus = redis ?? onlyServer;
    const securityLog = new SecurityLog(log);
    const jobs = new Jobs(database, clock, log);
    const mail = new Mailer(config.mail, { database, jobs, identity, clock, log });
    return {
      config,
      clock,
      log,
      securityLog,
      database,
      files,
      space: new DiskSpace(config, clock, log),
      virusScan: new VirusScan(config.clamd, log, securityLog),
      identity,
      bus,
      jobs,
      mail,
      realtime: new Realtime(deliver, bus),
      rateLimit: config.rateLimits ? rateLimitIn(redis?.commands) : noRateLimit,
      async close() {
        redis?.close();
        await mail.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
