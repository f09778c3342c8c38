import { createHash, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';
import type { Database } from './database/database';

/** What makes this installation itself, across restarts and across the servers that share its database. */
export interface Identity {
  /** Changes when the data is restored from a backup, which tells apps to drop their caches. */
  epoch: string;
  /** A 32-byte key for one purpose, derived from `SECRET_KEY`. */
  keyFor(purpose: string): Uint8Array;
}

export const secretFileIn = (dataDir: string): string => join(dataDir, 'secret.key');

/** Holds the new key while a rotation is under way. */
export const nextSecretFileIn = (dataDir: string): string => `${secretFileIn(dataDir)}.next`;

export const deriveKey = (secret: string, purpose: string): Uint8Array =>
  new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));

/** What a database keeps to know its secret by. */
export const fingerprintOf = (secret: string): string =>
  createHash('sha256').update(deriveKey(secret, 'fingerprint')).digest('hex');

/** Gives the key. A write that fails leaves no file, since part of a key would pass for a whole one. */
export function createKeyFile(file: string, key = randomBytes(32).toString('hex')): string {
  try {
    writeFileSync(file, key, { mode: 0o600, flag: 'wx', flush: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') rmSync(file, { force: true });
    throw error;
  }
  return key;
}

function readSecret({ secretKey, dataDir }: Config): string {
  if (secretKey) return secretKey;
  const file = secretFileIn(dataDir);
  const secret = existsSync(file) ? readFileSync(file, 'utf8').trim() : createKeyFile(file);
  if (!secret) throw new Error(`${file} is empty: put the key back, or remove the file if there never was one.`);
  return secret;
}

/** What to do about a key that is not the database's. */
export const wrongKeyAdvice = (dataDir: string): string =>
  existsSync(nextSecretFileIn(dataDir))
    ? 'run "key rotate" again, which was cut short'
    : 'use the one that it was set up with, or last rotated to';

/** Stores a value unless one is there already, and returns the one that stands. */
async function settleFact({ sql }: Database, name: string, value: string): Promise<string> {
  await sql
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const fact = await sql.selectFrom('serverFacts').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return fact.value;
}

export async function loadIdentity(config: Config, database: Database): Promise<Identity> {
  const secret = readSecret(config);
  const keyFor = (purpose: string): Uint8Array => deriveKey(secret, purpose);
  const fingerprint = fingerprintOf(secret);
  if ((await settleFact(database, 'keyFingerprint', fingerprint)) !== fingerprint) {
    throw new Error(`SECRET_KEY is not the key of this database: ${wrongKeyAdvice(config.dataDir)}.`);
  }
  return { epoch: await settleFact(database, 'epoch', randomUUID()), keyFor };
}

/** Gives restored data a new epoch, and ties it to this server's key. True if that is the key that it had. */
export async function renewIdentity(config: Config, database: Database): Promise<boolean> {
  const facts = database.sql.deleteFrom('serverFacts').where('name', 'in', ['epoch', 'keyFingerprint']);
  const earlier = await facts.returning('value').execute();
  await loadIdentity(config, database);
  const fingerprint = await settleFact(database, 'keyFingerprint', '');
  return earlier.some(({ value }) => value === fingerprint);
}
