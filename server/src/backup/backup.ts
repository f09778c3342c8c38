import { existsSync } from 'node:fs';
import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { type ArchiveWriter, type Content, writeArchive } from '../platform/archive/writeArchive';
import { type Clock, timestamp } from '../platform/clock';
import type { Config } from '../platform/config';
import { type FileStore, unlessMissing } from '../platform/files/fileStore';
import { openFiles } from '../platform/platform';
import { failure } from './failure';
import {
  type Contents,
  contentsName,
  formatName,
  formatVersion,
  type Manifest,
  manifestName,
  partName,
  placeOf,
  type Progress,
} from './format';
import { knowsMigrations, type Layout, layoutAfter } from './layout';
import { Overlap } from './overlap';
import { openReader, type Reader, unusedDatabase } from './reader';
import { fileNamings } from './storedFiles';

interface NamedFile {
  key: string;
  table: string;
  where: [column: string, value: string];
}

const partLength = 2 ** 20;
const smallFileBytes = 2 ** 20;
const asJson = (value: object): string => `${JSON.stringify(value, null, 2)}\n`;

function giveUp(cause: unknown): never {
  throw failure('No backup was made', cause);
}

/** A large file is streamed in its turn, since a store hangs up on a reader that keeps it waiting. */
async function readIfSmall(store: FileStore, key: string): Promise<Buffer | undefined> {
  const bytes = await store.read(key).catch(unlessMissing);
  if (!bytes) return undefined;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > smallFileBytes) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One backup, while it is being written. */
class Copying {
  readonly contents: Contents = { rows: {}, files: 0, fileBytes: 0, deletedFiles: [], lostFiles: [] };
  private readonly named: NamedFile[] = [];

  constructor(
    private readonly archive: ArchiveWriter,
    private readonly reader: Reader,
    private readonly progress: Progress,
  ) {}

  /** What calls and meetings have recorded so far. It leaves this folder when they end, so it is copied first. */
  async recordings(folder: string): Promise<void> {
    for (const key of existsSync(folder) ? await readdir(folder) : []) {
      const name = `recordings/${key}`;
      const file = placeOf(name) && (await open(join(folder, key)).catch(unlessMissing));
      if (file) await this.addFile(name, file.createReadStream());
    }
  }

  async tables(layout: Layout): Promise<void> {
    const { rows } = this.contents;
    let [done, total] = [0, 0];
    for (const table of layout.keys()) total += rows[table] = await this.reader.count(table);
    for (const [table, columns] of layout) {
      let [text, part] = ['', 0];
      const flush = async (): Promise<void> => {
        await this.archive.add(partName(table, ++part), await promisify(gzip)(text, { level: 1 }));
        this.progress('Copying rows', done, total);
        text = '';
      };
      for await (const line of this.reader.lines(table, columns)) {
        this.noteFiles(table, line);
        text += `${line}\n`;
        done += 1;
        if (text.length >= partLength) await flush();
      }
      if (text) await flush();
    }
  }

  /** A stored file never changes, so it can be copied after the tables' moment. It can only have gone. */
  async files(store: FileStore): Promise<void> {
    const { deletedFiles, lostFiles } = this.contents;
    let done = 0;
    const fetching = new Overlap<[NamedFile, Buffer | undefined]>(async ([{ key, table, where }, held]) => {
      const bytes = held ?? (await store.read(key).catch(unlessMissing));
      if (bytes) await this.addFile(`files/${key}`, bytes);
      else ((await this.reader.count(table, where)) > 0 ? lostFiles : deletedFiles).push(key);
      this.progress('Copying files', ++done, this.named.length);
    });
    await fetching.during(async () => {
      for (const file of this.named) await fetching.add(readIfSmall(store, file.key).then((held) => [file, held]));
    });
  }

  private noteFiles(table: string, line: string): void {
    const naming = fileNamings[table];
    if (!naming) return;
    const row = JSON.parse(line) as Record<string, string | null>;
    for (const key of naming.keysOf(row))
      this.named.push({ key, table, where: [naming.column, row[naming.column] ?? ''] });
  }

  private async addFile(name: string, bytes: Content): Promise<void> {
    this.contents.fileBytes += await this.archive.add(name, bytes);
    this.contents.files += 1;
  }
}

/** Writes all of a server's data, as of one moment, into one archive. It changes nothing, and holds up no writer. */
export async function backUp(
  config: Config,
  clock: Clock,
  path: string,
  { replace = false, progress = () => {} }: { replace?: boolean; progress?: Progress } = {},
): Promise<Manifest & Contents> {
  const store = await openFiles(config);
  const reader = await openReader(config);
  try {
    const migrations = await reader.begin().catch(giveUp);
    const takenAt = timestamp(clock);
    if (migrations.length === 0) throw new Error(unusedDatabase);
    if (!knowsMigrations(migrations)) throw new Error('This database is from a newer release: back it up with that.');
    const layout = await layoutAfter(migrations);
    const manifest = {
      format: formatName,
      version: formatVersion,
      takenAt,
      database: reader.engine,
      migrations,
    } as const;
    const fill = async (archive: ArchiveWriter): Promise<Manifest & Contents> => {
      const copying = new Copying(archive, reader, progress);
      await archive.add(manifestName, asJson(manifest));
      await copying.recordings(join(config.dataDir, 'recordings'));
      await copying.tables(layout);
      // While a moment is held, neither database can tidy up behind its writers.
      await reader.end();
      await copying.files(store);
      await archive.add(contentsName, asJson(copying.contents));
      return { ...manifest, ...copying.contents };
    };
    return await writeArchive(path, (archive) => fill(archive).catch(giveUp), { replace });
  } finally {
    await reader.close();
  }
}
