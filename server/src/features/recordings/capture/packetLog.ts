// A track on disk while it is recorded: packets are only ever appended, so a crash costs at most the last of them.
import { createWriteStream, openSync, type WriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import type { Platform } from '../../../platform/platform';
import type { Arrival } from '../sound/timeline';

/** The arrival time, the timestamp and the source in four bytes each, then the payload's length in two. */
const headBytes = 14;
/** Senders use 50. Past these bounds, the rest of a track is dropped. */
const maxPacketsPerSecond = 110;
const maxBytes = 256 * 2 ** 20;

export class PacketLog {
  private readonly file: WriteStream;
  private packetsLeft: number;
  private bytesLeft = maxBytes;

  constructor(
    path: string,
    maxSeconds: number,
    private readonly platform: Platform,
  ) {
    this.packetsLeft = maxSeconds * maxPacketsPerSecond;
    this.file = createWriteStream(path, { fd: openSync(path, 'wx', 0o600) });
    this.file.on('error', (err) => platform.log.error({ err }, 'could not write a track'));
  }

  append({ arrivedMs, timestamp, ssrc, payload }: Arrival): void {
    this.bytesLeft -= headBytes + payload.length;
    if (--this.packetsLeft < 0 || this.bytesLeft < 0 || !this.file.writable) return;
    if (!this.platform.space.hasRoom(headBytes + payload.length)) return;
    const entry = Buffer.concat([Buffer.alloc(headBytes), payload]);
    entry.writeInt32BE(arrivedMs, 0);
    entry.writeUInt32BE(timestamp, 4);
    entry.writeUInt32BE(ssrc, 8);
    entry.writeUInt16BE(payload.length, 12);
    this.file.write(entry);
  }

  /** What was written before a failure still counts, so this never fails. */
  close(): Promise<void> {
    return finished(this.file.end()).catch(() => {});
  }
}

export async function readPacketLog(path: string): Promise<Arrival[]> {
  const bytes = await readFile(path);
  const arrivals: Arrival[] = [];
  for (let at = 0; at + headBytes <= bytes.length;) {
    const end = at + headBytes + bytes.readUInt16BE(at + 12);
    if (end > bytes.length) break;
    arrivals.push({
      arrivedMs: bytes.readInt32BE(at),
      timestamp: bytes.readUInt32BE(at + 4),
      ssrc: bytes.readUInt32BE(at + 8),
      payload: bytes.subarray(at + headBytes, end),
    });
    at = end;
  }
  return arrivals;
}
