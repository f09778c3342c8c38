import { stat } from 'node:fs/promises';
import { buffer, json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type * as z from 'zod';
import { type ArchiveEntry, DamagedArchive, readArchive } from '../platform/archive/readArchive';
import {
  type Contents,
  contentsName,
  contentsSchema,
  formatVersion,
  type Manifest,
  manifestName,
  manifestSchema,
  placeOf,
  type Progress,
  signatureSchema,
} from './format';
import { knowsMigrations } from './layout';

/** The most that is held in memory of any entry. Real ones are far smaller. */
const maxHeldBytes = 2 ** 26;

function held({ name, size, bytes }: ArchiveEntry): AsyncIterable<Buffer> {
  if (size > maxHeldBytes) throw new DamagedArchive(`${name} is too large.`);
  return bytes;
}

function parsed<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data } = schema.safeParse(value);
  if (!data) throw new DamagedArchive('Its description of itself is missing or wrong.');
  return data;
}

const readJson = (entry: ArchiveEntry): Promise<unknown> =>
  json(held(entry)).catch((error: Error) => {
    if (!(error instanceof SyntaxError)) throw error;
  });

/** One part of a table: a JSON object for each row. */
export async function readLines(entry: ArchiveEntry): Promise<string[]> {
  const unpacked = promisify(gunzip)(await buffer(held(entry)), { maxOutputLength: maxHeldBytes });
  const bytes = await unpacked.catch((cause: unknown) => {
    throw new DamagedArchive(`${entry.name} cannot be unpacked.`, { cause });
  });
  return bytes.toString().split('\n').slice(0, -1);
}

/** Goes through an archive and says how far it is. */
export async function* entriesOf(path: string, stage: string, progress: Progress): AsyncGenerator<ArchiveEntry> {
  const { size } = await stat(path);
  for await (const entry of readArchive(path)) {
    progress(stage, entry.offset, size);
    yield entry;
  }
  progress(stage, size, size);
}

/** Reads only the start, which is enough to turn away what is not a backup. */
export async function requireBackup(path: string): Promise<void> {
  let first: unknown;
  try {
    for await (const entry of readArchive(path)) {
      if (entry.name === manifestName) first = await readJson(entry);
      break;
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code) throw new Error(`${path} is missing, or cannot be read (${code}).`, { cause: error });
  }
  if (!signatureSchema.safeParse(first).success)
    throw new Error(`${path} is not a Business Phone Chat backup, or its start is damaged.`);
}

/** Reads every byte against the checksums, and writes none. */
export async function verify(path: string, progress: Progress): Promise<Manifest & Contents> {
  const described = new Map<string, unknown>();
  let [files, strays] = [0, 0];
  for await (const entry of entriesOf(path, 'Checking', progress)) {
    const place = placeOf(entry.name);
    if ([manifestName, contentsName].includes(entry.name)) described.set(entry.name, await readJson(entry));
    else if (!place) strays += 1;
    else if (place.kind !== 'tables') files += 1;
  }
  const tooNew = new Error(`${path} is from a newer release: upgrade this server to restore it.`);
  if (parsed(signatureSchema, described.get(manifestName)).version > formatVersion) throw tooNew;
  const manifest = parsed(manifestSchema, described.get(manifestName));
  if (!knowsMigrations(manifest.migrations)) throw tooNew;
  const contents = parsed(contentsSchema, described.get(contentsName));
  if (strays > 0 || contents.files !== files) throw new DamagedArchive('It does not hold what it lists.');
  return { ...manifest, ...contents };
}
