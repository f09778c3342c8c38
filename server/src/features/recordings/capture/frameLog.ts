// A video track on disk while it is recorded. Like a packet log, it is only ever appended to.
import { createWriteStream, type WriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import type { Platform } from '../../../platform/platform';
import { type Frame, isKeyFrame } from '../picture/frames';

/** The time and the length, in four bytes each. */
const headBytes = 8;
/** Past this, the rest of a track is dropped. The longest recording at the rate that senders are given needs less. */
const maxBytes = 1900 * 2 ** 20;

export class FrameLog {
  private readonly file: WriteStream;
  private bytesLeft = maxBytes;
  /** After a frame for which there was no room, only a key frame can be decoded. */
  private hasGap = false;

  constructor(
    path: string,
    private readonly platform: Platform,
  ) {
    this.file = createWriteStream(path, { flags: 'wx', mode: 0o600 });
    this.file.on('error', (err) => platform.log.error({ err }, 'could not write a video track'));
  }

  append({ atMs, data }: Frame): void {
    this.bytesLeft -= headBytes + data.length;
    if (this.bytesLeft < 0 || !this.file.writable) return;
    this.hasGap = !this.platform.space.hasRoom(headBytes + data.length) || (this.hasGap && !isKeyFrame(data));
    if (this.hasGap) return;
    const entry = Buffer.concat([Buffer.alloc(headBytes), data]);
    entry.writeInt32BE(atMs, 0);
    entry.writeUInt32BE(data.length, 4);
    this.file.write(entry);
  }

  close(): Promise<void> {
    return finished(this.file.end()).catch(() => {});
  }
}

/** One frame at a time, up to the last whole one. */
export async function* readFrameLog(path: string): AsyncGenerator<Frame> {
  const file = await open(path);
  const read = async (length: number): Promise<Buffer | undefined> => {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length);
    return bytesRead === length && length > 0 ? buffer : undefined;
  };
  try {
    for (let head = await read(headBytes); head; head = await read(headBytes)) {
      const data = await read(head.readUInt32BE(4));
      if (!data) return;
      yield { atMs: head.readInt32BE(0), data };
    }
  } finally {
    await file.close();
  }
}
