import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, rmSync } from 'node:fs';
import { appendFile, lstat, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type Pack, pack } from 'tar-stream';
import { day } from '../clock';
import { isDiskFull } from '../database/faults';
import { flushToDisk } from '../files/diskStore';
import { removeOlder } from '../files/scratch';

export type Content = string | Buffer | Iterable<string | Buffer> | AsyncIterable<string | Buffer>;

export interface ArchiveWriter {
  /** Adds one file, and gives its size in bytes. Await each before the next. A failed source adds nothing. */
  add(name: string, content: Content): Promise<number>;
}

/** The last entry, in the form that `sha256sum -c` reads. */
export const checksumsName = 'SHA256SUMS';
export const checksumLine = (name: string, sha256: string): string => `${sha256}  ${name}\n`;

const asidePrefix = '.unfinished-archive-';
const heldBytes = 8 * 2 ** 20;
const stopSignals = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Bytes that wait in memory while they are few, and in a file after that, since tar states a size first. */
class Spool {
  size = 0;
  private held: Buffer[] = [];
  private spilled = 0;

  constructor(private readonly path: string) {}

  async write(chunk: Buffer): Promise<void> {
    this.held.push(chunk);
    this.size += chunk.length;
    if (this.size - this.spilled <= heldBytes) return;
    await appendFile(this.path, Buffer.concat(this.held), { mode: 0o600, flag: this.spilled > 0 ? 'a' : 'w' });
    this.held = [];
    this.spilled = this.size;
  }

  async *read(): AsyncGenerator<Buffer> {
    if (this.spilled > 0) yield* createReadStream(this.path, { highWaterMark: 2 ** 20 });
    if (this.size > this.spilled) yield Buffer.concat(this.held);
  }
}

async function fillTar<Result>(
  tar: Pack,
  folder: string,
  fill: (archive: ArchiveWriter) => Promise<Result>,
): Promise<Result> {
  const checksums = new Spool(join(folder, 'checksums'));
  const append = (name: string, spool: Spool): Promise<void> =>
    pipeline(spool.read(), tar.entry({ name, size: spool.size, mode: 0o600 }));
  const result = await fill({
    async add(name, content) {
      const spool = new Spool(join(folder, 'entry'));
      const hash = createHash('sha256');
      for await (const piece of typeof content === 'string' || Buffer.isBuffer(content) ? [content] : content) {
        const chunk = typeof piece === 'string' ? Buffer.from(piece) : piece;
        hash.update(chunk);
        await spool.write(chunk);
      }
      await append(name, spool);
      await checksums.write(Buffer.from(checksumLine(name, hash.digest('hex'))));
      return spool.size;
    },
  });
  await append(checksumsName, checksums);
  tar.finalize();
  return result;
}

async function writeTar<Result>(path: string, fill: (archive: ArchiveWriter) => Promise<Result>): Promise<Result> {
  const tar = pack();
  const file = createWriteStream(path, { mode: 0o600, flags: 'wx', flush: true, highWaterMark: 2 ** 20 });
  const [written, filled] = await Promise.allSettled([
    pipeline(tar, file),
    fillTar(tar, dirname(path), fill).catch((error: Error) => {
      tar.destroy(error);
      throw error;
    }),
  ]);
  if (written.status === 'rejected') throw written.reason;
  if (filled.status === 'rejected') throw filled.reason;
  return filled.value;
}

/** A failure to write in a folder, as a sentence. Any other error stays as it is. */
function explained(cause: unknown, folder: string): unknown {
  if (isDiskFull(cause)) return new Error(`The disk that holds ${folder} is full, so nothing was written.`, { cause });
  const { code, syscall = '' } = cause as NodeJS.ErrnoException;
  const isWriting = /^(writev?|fsync|rename)$/.test(syscall);
  return isWriting ? new Error(`Writing in ${folder} failed (${code}), so no archive was made.`, { cause }) : cause;
}

/**
 * Writes a tar file that its owner alone can read, in bounded memory. It is written aside and renamed, so `path` is
 * never half an archive. A file that is there already stays, unless `replace` is given.
 */
export async function writeArchive<Result>(
  path: string,
  fill: (archive: ArchiveWriter) => Promise<Result>,
  { replace = false } = {},
): Promise<Result> {
  const there = await lstat(path).catch(() => undefined);
  if (there && !there.isFile()) throw new Error(`${path} is not a plain file: choose another name.`);
  if (there && !replace) throw new Error(`${path} exists already: choose another name, or add --replace.`);
  const parent = dirname(resolve(path));
  const folder = await mkdtemp(join(parent, asidePrefix)).catch((error: NodeJS.ErrnoException) => {
    if (isDiskFull(error)) throw explained(error, parent);
    throw new Error(`The folder ${parent} is missing, or cannot be written to (${error.code}).`, { cause: error });
  });
  const giveUp = (signal: NodeJS.Signals): void => {
    rmSync(folder, { recursive: true, force: true });
    process.kill(process.pid, signal);
  };
  for (const signal of stopSignals) process.once(signal, giveUp);
  try {
    // What a killed command left. In a shared folder, some of it may be other people's to remove.
    await removeOlder(parent, day, asidePrefix).catch(() => {});
    const aside = join(folder, 'archive');
    const result = await writeTar(aside, fill);
    await rename(aside, path);
    await flushToDisk(parent);
    return result;
  } catch (error) {
    throw explained(error, parent);
  } finally {
    for (const signal of stopSignals) process.off(signal, giveUp);
    await rm(folder, { recursive: true, force: true });
  }
}
