// Reading and writing video files with no outside program. The library loads on first use.
import { second } from '../../../platform/clock';
import type { Span } from '../tables';
import { type Frame, isKeyFrame, sizeOf } from './frames';

const frameMs = 50;

/** Writes VP8 frames, of which the first is a key frame, as WebM. Undefined when there are none. */
export async function writeWebm(frames: AsyncIterable<Frame>, path: string): Promise<Span | undefined> {
  const { EncodedPacket, EncodedVideoPacketSource, FilePathTarget, Output, WebMOutputFormat } =
    await import('mediabunny');
  const output = new Output({ format: new WebMOutputFormat(), target: new FilePathTarget(path) });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  let span: Span | undefined;
  try {
    await output.start();
    for await (const { atMs, data } of frames) {
      const size = span ? undefined : sizeOf(data);
      const startMs = span?.startMs ?? atMs;
      span = { startMs, durationMs: atMs - startMs + frameMs };
      await source.add(
        new EncodedPacket(data, isKeyFrame(data) ? 'key' : 'delta', (atMs - startMs) / second, frameMs / second),
        size && { decoderConfig: { codec: 'vp8', codedWidth: size.width, codedHeight: size.height } },
      );
    }
    if (span) await output.finalize();
    return span;
  } finally {
    if (output.state !== 'finalized') await output.cancel();
  }
}

/** Where to start decoding to get the picture at some moment of a file, in seconds. */
export async function keyFrameBefore(path: string, seconds: number): Promise<number> {
  const { EncodedPacketSink, FilePathSource, Input, MP4, WEBM } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(path), formats: [WEBM, MP4] });
  try {
    const track = await input.getPrimaryVideoTrack();
    return (track && (await new EncodedPacketSink(track).getKeyPacket(seconds)))?.timestamp ?? 0;
  } finally {
    input.dispose();
  }
}
