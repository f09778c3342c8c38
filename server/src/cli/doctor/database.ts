import { constants, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../../platform/config';
import { migrationsFor } from '../../platform/database/migrations';
import { openReadOnly, type ReadOnly } from '../../platform/database/readOnly';
import { sqliteFileName } from '../../platform/database/sqlite';
import { historyQuery, newerDatabase } from '../../platform/database/upgrade';
import { fingerprintOf, secretFileIn, wrongKeyAdvice } from '../../platform/identity';
import { broken, ok, patienceMs, reasonOf, type Verdict } from './finding';
import { mayUse } from './machine';

/** By PostgreSQL's error code. */
const postgresFaults: [code: RegExp, sentence: string][] = [
  [/^28|^undefined SASL/, 'PostgreSQL refused the user or password: check DATABASE_URL, and its pg_hba.conf.'],
  [/^3D000/, 'PostgreSQL has no database of that name: create it, or correct DATABASE_URL.'],
  [/^42501/, 'The user in DATABASE_URL may not use that database: make them its owner.'],
];

function postgresAdvice(error: NodeJS.ErrnoException): string {
  const known = postgresFaults.find(([sign]) => sign.test(`${error.code} ${error.message}`));
  return known?.[1] ?? `PostgreSQL cannot be used, as ${reasonOf(error)}: check DATABASE_URL.`;
}

function sqliteAdvice(path: string, { code = '', message }: NodeJS.ErrnoException): string {
  if (!code.startsWith('SQLITE'))
    return 'SQLite was not built for this version of Node.js: install Business Phone Chat again.';
  return /NOTADB|CORRUPT/.test(code)
    ? `${path} is damaged, or is not a database: restore a backup, or check DATA_DIR.`
    : `${path} cannot be opened (${message}): check its owner and its disk.`;
}

/** Reads one column, or throws with what to do. */
async function read(config: Config, query: string): Promise<string[]> {
  let connection: ReadOnly | undefined;
  try {
    connection = await openReadOnly(config, { waitMs: patienceMs, answerMs: patienceMs });
    return (await connection?.ask(query)) ?? [];
  } catch (cause) {
    const error = cause as NodeJS.ErrnoException;
    // No such table, as before the first start.
    if (error.code === '42P01' || error.message.startsWith('no such table')) return [];
    const { databaseUrl, dataDir } = config;
    throw new Error(databaseUrl ? postgresAdvice(error) : sqliteAdvice(join(dataDir, sqliteFileName), error), {
      cause,
    });
  } finally {
    // A server that has stopped answering would not answer this either.
    void connection?.close();
  }
}

export async function checkDatabase(config: Config): Promise<Verdict> {
  const [engine, title] = config.databaseUrl ? (['postgres', 'PostgreSQL'] as const) : (['sqlite', 'SQLite'] as const);
  const applied = await read(config, historyQuery);
  const known = Object.keys(migrationsFor(engine));
  if (applied.some((name) => !known.includes(name))) return broken(newerDatabase);
  if (applied.length === 0) return ok(`${title}, which the first start will set up.`);
  const pending = known.length - applied.length;
  return ok(pending > 0 ? `${title}. Migrations that the next start will run: ${pending}.` : `${title}, up to date.`);
}

/** Throws when the database cannot be read. */
export async function checkKey(config: Config): Promise<Verdict> {
  const { secretKey, dataDir } = config;
  const [expected] = await read(config, `select value from "serverFacts" where name = 'keyFingerprint'`);
  const file = secretFileIn(dataDir);
  const inFile = !secretKey && existsSync(file);
  if (inFile && !mayUse(file, constants.R_OK)) return broken(`This user cannot read ${file}: change its owner.`);
  const secret = inFile ? readFileSync(file, 'utf8').trim() : secretKey;
  if (secret === undefined) {
    return expected
      ? broken(`The key of this database is missing: set SECRET_KEY to it, or put back ${file}.`)
      : ok(`The first start will make one in ${file}. Keep a copy apart from your backups.`);
  }
  const source = secretKey ? 'SECRET_KEY' : file;
  if (expected && expected !== fingerprintOf(secret))
    return broken(`${source} is not the key of this database: ${wrongKeyAdvice(dataDir)}.`);
  return ok(`It is in ${source}. Keep a copy apart from your backups.`);
}
