import { existsSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { failure } from '../backup/failure';
import { withEnclosedFeatures } from '../backup/oneTransaction';
import { openReader, unusedDatabase } from '../backup/reader';
import { targetOf } from '../backup/targets';
import { endSessions, recordEverywhere } from '../features/accounts/restoring';
import type { Clock } from '../platform/clock';
import type { Config } from '../platform/config';
import { type Database, openDatabase } from '../platform/database/database';
import { flushToDisk } from '../platform/files/diskStore';
import { createKeyFile, fingerprintOf, nextSecretFileIn, secretFileIn } from '../platform/identity';
import { createLog } from '../platform/log';
import { reseal, type Resealed } from './resealing';

export interface Rotated extends Resealed {
  /** An earlier run had changed the database already. */
  wasDone: boolean;
  /** Where the keys now are, unless the new one was given. */
  files?: { current: string; previous: string };
}

const readKey = (file: string): string | undefined =>
  existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined;

async function requireUsed(config: Config): Promise<void> {
  const reader = await openReader(config);
  const migrations = await reader.begin().finally(() => reader.close());
  if (migrations.length === 0) throw new Error(unusedDatabase);
}

/** It is on the disk before anything depends on it. */
async function makeNextKey(dataDir: string): Promise<string> {
  rmSync(nextSecretFileIn(dataDir), { force: true });
  const key = createKeyFile(nextSecretFileIn(dataDir));
  await flushToDisk(dataDir);
  return key;
}

/** The old key is kept, since earlier backups need it. At no moment is `secret.key` missing. */
async function swapKeyFiles(dataDir: string, clock: Clock, oldKey: string): Promise<Rotated['files']> {
  const current = secretFileIn(dataDir);
  const previous = `${current}.until-${clock.now().toISOString().replace(/\D/g, '')}`;
  try {
    createKeyFile(previous, oldKey);
    renameSync(nextSecretFileIn(dataDir), current);
    await flushToDisk(dataDir);
  } catch (cause) {
    throw failure('The new key is not in its place yet, so run "key rotate" again', cause);
  }
  return { current, previous };
}

/**
 * Ties a database to another `SECRET_KEY`, in one transaction, while no server uses it. Without `givenKey`, it makes
 * one for the data folder. Cut short at any point, it can be run again.
 */
export async function rotateKey(config: Config, clock: Clock, givenKey?: string): Promise<Rotated> {
  const { secretKey, dataDir } = config;
  if (secretKey && !givenKey) throw new Error('Leave SECRET_KEY as it is, and put the new key in NEW_SECRET_KEY.');
  await requireUsed(config);
  const oldKey = secretKey ?? readKey(secretFileIn(dataDir));
  if (!oldKey)
    throw new Error(`The present key is missing: set SECRET_KEY to it, or put back ${secretFileIn(dataDir)}.`);
  if (givenKey === oldKey) throw new Error('NEW_SECRET_KEY is the key that is in use: choose another.');
  const log = createLog(config.logLevel);
  const target = targetOf(config, log);
  const inUse = new Error(`${target.name} is in use: stop every server, then rotate the key.`);
  if ((await target.occupant()) === 'server') throw inUse;
  // This brings the tables up to date.
  await (await openDatabase(config, log)).close();

  async function rotate(database: Database): Promise<Rotated> {
    const fact = database.sql.selectFrom('serverFacts').select('value').where('name', '=', 'keyFingerprint');
    const { value: standing } = await fact.executeTakeFirstOrThrow();
    const awaited = givenKey ?? readKey(nextSecretFileIn(dataDir));
    if (awaited && standing === fingerprintOf(awaited)) return { wasDone: true, resealed: 0, unreadable: 0 };
    if (!oldKey || standing !== fingerprintOf(oldKey))
      throw new Error(`${secretKey ? 'SECRET_KEY' : secretFileIn(dataDir)} is not this database's present key.`);
    const newKey = givenKey ?? (await makeNextKey(dataDir));
    const value = fingerprintOf(newKey);
    await database.sql.updateTable('serverFacts').set({ value }).where('name', '=', 'keyFingerprint').execute();
    return withEnclosedFeatures(database, { ...config, secretKey: newKey }, clock, async (tx, { accounts }) => {
      const counts = await reseal(tx, oldKey, newKey);
      // Their tokens were signed under the old key.
      await endSessions(tx, accounts, { apiTokens: false });
      await recordEverywhere(tx, clock, 'key.rotated');
      return { wasDone: false, ...counts };
    });
  }

  const rotated = await target.alone(rotate, inUse).catch((cause: unknown) => {
    throw cause === inUse ? inUse : failure('The rotation did not finish', cause);
  });
  return givenKey ? rotated : { ...rotated, files: await swapKeyFiles(dataDir, clock, oldKey) };
}
