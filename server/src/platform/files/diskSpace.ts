import { statfsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@bpc/protocol';
import { type Clock, minute } from '../clock';
import type { Config } from '../config';
import type { Log } from '../log';

export const megabyte = 2 ** 20;

/** What this user may still write on a folder's disk. */
export function freeBytesAt(path: string): number {
  const { bavail, bsize } = statfsSync(path);
  return bavail * bsize;
}

/** Keeps the last of the data folder's disk for the database. Whatever writes people's files there goes through it. */
export class DiskSpace {
  /** For writes under way, which the disk may not count yet. */
  private promisedBytes = 0;
  private toldAtMs = -Infinity;

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  freeBytes(): number {
    return freeBytesAt(this.config.dataDir);
  }

  /** A no is also told to the operator, once a minute at most. */
  hasRoom(bytes = 0): boolean {
    const { diskReserveBytes } = this.config;
    const freeBytes = this.freeBytes();
    if (freeBytes - this.promisedBytes - bytes >= diskReserveBytes) return true;
    const nowMs = this.clock.now().getTime();
    if (nowMs - this.toldAtMs < minute) return false;
    this.toldAtMs = nowMs;
    this.log.error(
      { freeMegabytes: Math.floor(freeBytes / megabyte), reserveMegabytes: diskReserveBytes / megabyte },
      'the disk of DATA_DIR is nearly full, so files and recordings are refused: make room',
    );
    return false;
  }

  requireRoom(bytes = 0): void {
    if (this.hasRoom(bytes)) return;
    throw new Refusal('no_space', 'The server is out of storage space. Tell an administrator, and try again later.');
  }

  /** Holds room while `work` writes about so many bytes. Nothing is awaited before it is held, so no two get the same. */
  async withRoom<Result>(bytes: number, work: () => Promise<Result>): Promise<Result> {
    this.requireRoom(bytes);
    this.promisedBytes += bytes;
    try {
      return await work();
    } finally {
      this.promisedBytes -= bytes;
    }
  }

  /** Writes bytes of any length into a scratch folder, for as long as there is room. */
  save(bytes: AsyncIterable<Buffer>, path: string): Promise<void> {
    return pipeline(bytes, async (chunks) => {
      const file = await open(path, 'w', 0o600);
      try {
        for await (const chunk of chunks) await this.withRoom(chunk.length, () => file.appendFile(chunk));
      } finally {
        await file.close();
      }
    });
  }
}
