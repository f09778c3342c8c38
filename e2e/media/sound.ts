import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { scratchDir } from '../../server/test/support/storage';

const rate = 8000;

export const ffmpeg = (...args: string[]) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);

export function speechFile(words: string) {
  const path = join(scratchDir(), 'speech.wav');
  execFileSync('flite', ['-voice', 'slt', '-t', words, '-o', path]);
  return path;
}

/** Opus packets of 20 ms, from ffmpeg's arguments for an input. */
export async function opusPackets(...input: string[]) {
  const path = join(scratchDir(), 'sound.ogg');
  ffmpeg(...input, '-c:a', 'libopus', '-b:a', '32k', path);
  const file = new Input({ source: new BufferSource(readFileSync(path)), formats: ALL_FORMATS });
  const payloads: Uint8Array[] = [];
  for await (const { data } of new EncodedPacketSink((await file.getPrimaryAudioTrack())!).packets())
    payloads.push(data);
  return payloads;
}

export const tone = async (hertz: number) => (await opusPackets('-f', 'lavfi', '-i', `sine=${hertz}:d=1`)).slice(0, 50);

/** For each second of a file, which of some tones sound in the middle of it. */
export function tonesBySecond(bytes: Buffer, tones: number[]) {
  const path = join(scratchDir(), 'sound');
  writeFileSync(path, bytes);
  const pcm = ffmpeg('-i', path, '-ac', '1', '-ar', String(rate), '-f', 'f32le', '-');
  const strength = (hertz: number, from: number, count: number) => {
    let [real, imaginary] = [0, 0];
    for (let at = from; at < from + count; at++) {
      real += pcm.readFloatLE(4 * at) * Math.cos((2 * Math.PI * hertz * at) / rate);
      imaginary += pcm.readFloatLE(4 * at) * Math.sin((2 * Math.PI * hertz * at) / rate);
    }
    return (2 * Math.hypot(real, imaginary)) / count;
  };
  // A tone has the strength 0.125. Both ends of the second are sampled, so a shift of 0.2 s would show.
  return Array.from({ length: Math.round(pcm.length / 4 / rate) }, (_, second) =>
    tones.filter((hertz) =>
      [0.1, 0.8].every((part) => strength(hertz, Math.round((second + part) * rate), rate / 10) > 0.08),
    ),
  );
}
