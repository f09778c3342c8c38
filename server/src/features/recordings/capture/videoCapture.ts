import { basename, dirname, join } from 'node:path';
import type { RtpPacket } from 'werift';
import { second } from '../../../platform/clock';
import type { Platform } from '../../../platform/platform';
import { FrameAssembler, isKeyFrame } from '../picture/frames';
import { type Scene, type VideoKind, videoKinds } from '../tables';
import { FrameLog } from './frameLog';
import type { Peer } from './peer';

/** What a link may send, in bits a second. Video that is not recorded gets next to nothing. */
const bitrates = { sound: 96_000, camera: 500_000, screen: 1_000_000 };
const repeatMs = second;
/** Each shot of the film is decoded from the key frame before it. */
const keyFrameGapMs = 15 * second;

interface Feed {
  assembler: FrameAssembler;
  isWanted: boolean;
  askedMs: number;
  keyFrameMs: number;
  file?: FrameLog;
}

/** A link's video lies beside its sound. */
export const videoPathOf = (soundPath: string, kind: VideoKind): string =>
  join(dirname(soundPath), `${kind}-${basename(soundPath)}`);

const newFeed = (): Feed => ({ assembler: new FrameAssembler(), isWanted: false, askedMs: -Infinity, keyFrameMs: 0 });

/** Records one link's camera and screen, while the scene has them. */
export class VideoCapture {
  private readonly feeds = { camera: newFeed(), screen: newFeed() };
  private sceneNumber = 0;
  private limitedMs = -Infinity;

  constructor(
    private readonly peer: Peer,
    private readonly link: { id: string; soundPath: string; elapsedMs: () => number },
    private readonly platform: Platform,
  ) {
    peer.onVideo = (kind, packet) => this.take(kind, packet);
  }

  follow({ n, screen, cameras }: Scene): void {
    if (n <= this.sceneNumber) return;
    this.sceneNumber = n;
    const wanted = { camera: cameras.includes(this.link.id), screen: screen === this.link.id };
    for (const kind of videoKinds) {
      const feed = this.feeds[kind];
      if (feed.isWanted === wanted[kind]) continue;
      feed.isWanted = wanted[kind];
      feed.assembler.interrupt();
      this.limitBitrate();
      // A still screen sends nothing unless it is asked.
      if (feed.isWanted) this.peer.askForKeyFrame(kind);
    }
  }

  async close(): Promise<void> {
    this.peer.onVideo = undefined;
    await Promise.all(videoKinds.map(async (kind) => this.feeds[kind].file?.close()));
  }

  private take(kind: VideoKind, { header: { timestamp, sequenceNumber, marker }, payload }: RtpPacket): void {
    const [feed, arrivedMs] = [this.feeds[kind], this.link.elapsedMs()];
    if (arrivedMs - this.limitedMs >= repeatMs) this.limitBitrate();
    if (!feed.isWanted) return;
    for (const frame of feed.assembler.take({ arrivedMs, timestamp, sequenceNumber, endsFrame: marker, payload })) {
      if (isKeyFrame(frame.data)) feed.keyFrameMs = arrivedMs;
      else if (!feed.file) continue;
      (feed.file ??= new FrameLog(videoPathOf(this.link.soundPath, kind), this.platform)).append(frame);
    }
    const isDue = feed.assembler.needsKeyFrame || (marker && arrivedMs - feed.keyFrameMs > keyFrameGapMs);
    if (!isDue || arrivedMs - feed.askedMs < repeatMs) return;
    feed.askedMs = arrivedMs;
    this.peer.askForKeyFrame(kind);
  }

  private limitBitrate(): void {
    this.limitedMs = this.link.elapsedMs();
    const wanted = videoKinds.filter((kind) => this.feeds[kind].isWanted);
    this.peer.limitBitrate(wanted.reduce((sum, kind) => sum + bitrates[kind], bitrates.sound));
  }
}
