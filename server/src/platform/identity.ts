import { createHash, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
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

function readSecret({ secretKey, dataDir }: Config): string {
  if (secretKey) return secretKey;
  const file = join(dataDir, 'secret.key');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600, flag: 'wx', flush: true });
  return readFileSync(file, 'utf8').trim();
}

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
  const keyFor = (purpose: string): Uint8Array => new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
  const fingerprint = createHash('sha256').update(keyFor('fingerprint')).digest('hex');
  if ((await settleFact(database, 'keyFingerprint', fingerprint)) !== fingerprint) {
    throw new Error('SECRET_KEY is not the key that this database was set up with.');
  }
  return { epoch: await settleFact(database, 'epoch', randomUUID()), keyFor };
}
