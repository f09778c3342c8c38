import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { extract } from 'tar-stream';
import { checksumLine, checksumsName } from './writeArchive';

export interface ArchiveEntry {
  name: string;
  size: number;
  /** How far into the archive it begins. */
  offset: number;
  /** Whatever is left unread is skipped. */
  bytes: AsyncIterable<Buffer>;
}

/** The file is cut short, altered, or no such archive at all. */
export class DamagedArchive extends Error {}

/** What the system says of the file stays as it is. Any other fault lies in the bytes. */
async function parsing<Result>(step: Promise<Result>): Promise<Result> {
  try {
    return await step;
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).syscall ? cause : new DamagedArchive('It is not whole tar.', { cause });
  }
}

/**
 * The entries of what `writeArchive` made, in bounded memory. The checksums come last, so nothing that was read can
 * be trusted until the loop has ended without an error.
 */
export async function* readArchive(path: string): AsyncGenerator<ArchiveEntry> {
  const [file, tar] = [createReadStream(path, { highWaterMark: 2 ** 20 }), extract()];
  const sources = tar[Symbol.asyncIterator]();
  file.on('error', (error) => tar.destroy(error)).pipe(tar as unknown as NodeJS.WritableStream);
  const expected = createHash('sha256');
  let isWhole = false;
  try {
    for (let next; !(next = await parsing(sources.next())).done;) {
      const { header, offset } = next.value;
      const { name, size, type } = header;
      if (isWhole || type !== 'file') throw new DamagedArchive(`${name} does not belong in it.`);
      const chunks = next.value[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
      const hash = createHash('sha256');
      const take = async (): Promise<IteratorResult<Buffer>> => {
        const chunk = await parsing(chunks.next());
        if (!chunk.done) hash.update(chunk.value);
        return chunk;
      };
      if (name !== checksumsName)
        yield { name, size, offset, bytes: { [Symbol.asyncIterator]: () => ({ next: take }) } };
      while (!(await take()).done);
      if (name !== checksumsName) expected.update(checksumLine(name, hash.digest('hex')));
      else isWhole = hash.digest('hex') === expected.copy().digest('hex');
    }
    if (!isWhole) throw new DamagedArchive('Its checksums are missing or wrong.');
  } finally {
    file.destroy();
    tar.destroy();
  }
}
