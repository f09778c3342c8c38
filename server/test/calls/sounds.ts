import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir } from '../support/storage';

export function fileOf(bytes: Buffer) {
  const path = join(scratchDir(), 'message.wav');
  writeFileSync(path, bytes);
  return path;
}

/** One second of silence, in 8-bit samples at 8 kHz. */
const wavHeader = '52494646641f000057415645666d74201000000001000100401f0000401f00000100080064617461401f0000';
export const silentWav = () => fileOf(Buffer.concat([Buffer.from(wavHeader, 'hex'), Buffer.alloc(8000, 128)]));
