import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { scratchDir } from '../../server/test/support/storage';
import { ffmpeg } from './sound';

/** By which of red, green and blue are bright. */
const colours = ['black', 'red', 'lime', 'yellow', 'blue', 'magenta', 'cyan', 'white'];

export const openMedia = (bytes: Buffer) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

/** A VP8 key frame of one colour, and a frame that follows from it. */
export async function framesOf(colour: string, size = '64x36') {
  const path = join(scratchDir(), 'picture.webm');
  ffmpeg('-f', 'lavfi', '-i', `color=${colour}:s=${size}:r=2:d=1`, '-c:v', 'libvpx', path);
  const frames: Uint8Array[] = [];
  const track = await openMedia(readFileSync(path)).getPrimaryVideoTrack();
  for await (const { data } of new EncodedPacketSink(track!).packets()) frames.push(data);
  return { key: frames[0], next: frames[1] };
}

/** For each second of a file, the colours from left to right across its middle. It must not change within the second. */
export function coloursBySecond(bytes: Buffer) {
  const path = join(scratchDir(), 'film');
  writeFileSync(path, bytes);
  const [width, perSecond] = [16, 10];
  const filter = `fps=${perSecond},crop=iw:2,scale=${width}:1:flags=neighbor`;
  const rgb = ffmpeg('-i', path, '-vf', filter, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-');
  const across = (frame: number) =>
    Array.from({ length: width }, (_, x) => {
      const [red, green, blue] = [...rgb.subarray(3 * (frame * width + x)).subarray(0, 3)].map((level) => level >> 7);
      return colours[red + 2 * green + 4 * blue];
    })
      .filter((colour, x, all) => colour !== all[x - 1])
      .join(' ');
  return Array.from({ length: Math.round(rgb.length / 3 / width / perSecond) }, (_, second) =>
    [...new Set([1, 8].map((part) => across(second * perSecond + part)))].join(', then '),
  );
}
