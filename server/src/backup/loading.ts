import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CompiledQuery, Migrator } from 'kysely';
import { DamagedArchive } from '../platform/archive/readArchive';
import type { Handle } from '../platform/database/database';
import { migrationsFor } from '../platform/database/migrations';
import type { FileStore } from '../platform/files/fileStore';
import { type Contents, type Manifest, placeOf, type Progress } from './format';
import { layoutAfter, quoted } from './layout';
import { Overlap } from './overlap';
import { entriesOf, readLines } from './reading';

/** Where an archive's parts go. The database is empty, and in a transaction. */
interface Destination {
  db: Handle;
  files: FileStore;
  /** Laid out as a data folder. */
  folder: string;
}

/** PostgreSQL's text cannot hold a zero character, which SQLite's can. */
const withoutZeros = (json: string): string =>
  json.includes('\\u0000') ? json.replace(/\\(u0000|\\)/g, (escape) => (escape === '\\\\' ? escape : '\\ufffd')) : json;

/** Both databases read the JSON themselves, which is quicker than binding each value. */
async function insertLines({ sql, engine }: Handle, table: string, columns: string[], lines: string[]): Promise<void> {
  const rows = `[${lines.join()}]`;
  const [source, parameter] =
    engine === 'sqlite'
      ? [`${columns.map((name) => `value ->> '${name}'`).join()} from jsonb_each(?)`, rows]
      : [`${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`, withoutZeros(rows)];
  await sql.executeQuery(
    CompiledQuery.raw(`insert into "${table}" (${quoted(columns)}) select ${source}`, [parameter]),
  );
}

async function migrate({ sql, engine }: Handle, only?: string[]): Promise<void> {
  const steps = Object.entries(migrationsFor(engine)).filter(([name]) => only?.includes(name) ?? true);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db: sql, provider, disableTransactions: true }).migrateToLatest();
  if (error) throw error as Error;
}

/** Makes the tables as they were, fills them, and then brings them up to this release. */
export async function load(
  path: string,
  { migrations, rows }: Manifest & Contents,
  { db, files, folder }: Destination,
  progress: Progress,
): Promise<void> {
  const layout = await layoutAfter(migrations);
  const loaded = new Map<string, number>();
  await migrate(db, migrations);
  await mkdir(join(folder, 'recordings'), { mode: 0o700 });
  const storing = new Overlap<void>();
  await storing.during(async () => {
    for await (const entry of entriesOf(path, 'Restoring', progress)) {
      const place = placeOf(entry.name);
      if (place?.kind === 'tables') {
        const [columns, lines] = [layout.get(place.table), await readLines(entry)];
        if (!columns) throw new DamagedArchive(`${place.table} is not one of its tables.`);
        await insertLines(db, place.table, columns, lines);
        loaded.set(place.table, (loaded.get(place.table) ?? 0) + lines.length);
      } else if (place) {
        const isRaw = place.kind === 'recordings';
        const localPath = isRaw ? join(folder, 'recordings', place.key) : join(folder, `arriving-${entry.offset}`);
        await pipeline(entry.bytes, createWriteStream(localPath, { mode: 0o600, flush: isRaw }));
        if (!isRaw) await storing.add(files.put(place.key, localPath).then(() => rm(localPath, { force: true })));
      }
    }
  });
  for (const table of layout.keys()) {
    if ((loaded.get(table) ?? 0) !== rows[table]) throw new DamagedArchive(`${table} lacks rows that it lists.`);
  }
  await migrate(db);
}
