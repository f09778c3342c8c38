// Reading and writing sound files with no outside program. The library loads on first use.
import { createWriteStream } from 'node:fs';
import { Writable } from 'node:stream';
import { second } from '../../../platform/clock';

/** RFC 7845's identification header: version 1, two channels, nothing to skip, 48 kHz, no gain. */
const opusHead = Buffer.concat([Buffer.from('OpusHead'), Buffer.from([1, 2, 0, 0, 0x80, 0xbb, 0, 0, 0, 0, 0])]);
const decoderConfig = { codec: 'opus', sampleRate: 48_000, numberOfChannels: 2, description: opusHead };

export interface OpusPacket {
  payload: Uint8Array;
  durationMs: number;
}

/** Writes packets one after another as Ogg Opus, and gives their length in milliseconds. */
export async function writeOgg(packets: Iterable<OpusPacket>, path: string): Promise<number> {
  const { AppendOnlyStreamTarget, EncodedAudioPacketSource, EncodedPacket, OggOutputFormat, Output } =
    await import('mediabunny');
  const file = createWriteStream(path, { mode: 0o600 });
  const format = new OggOutputFormat({ maximumPageDuration: 1 });
  const output = new Output({ format, target: new AppendOnlyStreamTarget(Writable.toWeb(file)) });
  const source = new EncodedAudioPacketSource('opus');
  output.addAudioTrack(source);
  let atMs = 0;
  try {
    await output.start();
    for (const { payload, durationMs } of packets) {
      await source.add(new EncodedPacket(payload, 'key', atMs / second, durationMs / second), { decoderConfig });
      atMs += durationMs;
    }
    await output.finalize();
  } finally {
    file.destroy();
  }
  return Math.round(atMs);
}

/** A file's length in milliseconds, or 0 if it holds no sound in a format that browsers play. */
export async function measureSound(path: string): Promise<number> {
  const { ADTS, FilePathSource, FLAC, Input, MP3, MP4, OGG, WAVE, WEBM } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, WAVE, OGG, FLAC, WEBM, MP3, ADTS] });
  try {
    const track = await input.getPrimaryAudioTrack();
    return track ? Math.round((await track.computeDuration()) * second) : 0;
  } catch {
    return 0;
  } finally {
    input.dispose();
  }
}
