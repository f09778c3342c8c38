import { second } from '../../../platform/clock';

/** An RTP packet of VP8 (RFC 7741) as it came in. */
export interface VideoPacket {
  /** By the server's clock, from the start of the recording. */
  arrivedMs: number;
  /** By the sender's clock, at 90 kHz, from a random start. */
  timestamp: number;
  sequenceNumber: number;
  endsFrame: boolean;
  payload: Buffer;
}

export interface Frame {
  /** By the server's clock, from the start of the recording. */
  atMs: number;
  data: Buffer;
}

/** Slightly under 90, so that frames keep catching up with their arrival even if the sender's clock is slow. */
const ticksPerMs = 89.9;
/** How long a missing packet has to be sent again. */
const repairMs = second / 2;
/** A frame that seems later than this shows that the sender's clock has stood still. */
const maxLatenessMs = second;
/** Bounds the memory that one frame, or one wait for a packet, can take. */
const maxPackets = 2000;
const maxPixels = 2 ** 24;
const sequenceMask = 0xffff;

export const isKeyFrame = (data: Buffer): boolean =>
  data.length >= 10 && (data.readUInt8(0) & 1) === 0 && data.readUIntBE(3, 3) === 0x9d012a;

/** Only a key frame has one (RFC 6386, section 9.1). */
export function sizeOf(keyFrame: Buffer): { width: number; height: number } {
  return { width: keyFrame.readUInt16LE(6) & 0x3fff, height: keyFrame.readUInt16LE(8) & 0x3fff };
}

/** What follows the payload descriptor, whose first two bytes say which optional fields it has. */
function contentOf(payload: Buffer): Buffer {
  const [first = 0, fields = 0, pictureId = 0] = payload;
  if (!(first & 0x80)) return payload.subarray(1);
  const pictureIdBytes = fields & 0x80 ? (pictureId & 0x80 ? 2 : 1) : 0;
  return payload.subarray(2 + pictureIdBytes + (fields & 0x40 ? 1 : 0) + (fields & 0x30 ? 1 : 0));
}

const startsFrame = ([first = 0]: Buffer): boolean => (first & 0x17) === 0x10;
const startsKeyFrame = (payload: Buffer): boolean => startsFrame(payload) && isKeyFrame(contentOf(payload));

function hasUsableSize(keyFrame: Buffer): boolean {
  const { width, height } = sizeOf(keyFrame);
  return Math.min(width, height) >= 2 && width * height <= maxPixels;
}

/** Makes whole frames of packets. After a loss it gives none until a key frame, so every frame can be decoded. */
export class FrameAssembler {
  private readonly early = new Map<number, VideoPacket>();
  private parts: VideoPacket[] = [];
  private expected?: number;
  private last?: { atMs: number; timestamp: number };

  get needsKeyFrame(): boolean {
    return this.expected === undefined;
  }

  /** Drops what is unfinished, and starts again at the next key frame. */
  interrupt(): void {
    this.early.clear();
    this.parts = [];
    this.expected = undefined;
  }

  take(packet: VideoPacket): Frame[] {
    const { sequenceNumber, payload, arrivedMs } = packet;
    const ahead = (sequenceNumber - (this.expected ?? sequenceNumber)) & sequenceMask;
    if (ahead > sequenceMask - maxPackets) return [];
    const [oldest] = this.early.values();
    const isOverdue = ahead > 0 && arrivedMs - (oldest?.arrivedMs ?? arrivedMs) > repairMs;
    const isKey = startsKeyFrame(payload);
    if (isOverdue || (isKey && ahead > 0) || ahead + this.parts.length > maxPackets) this.interrupt();
    if (isKey) this.expected ??= sequenceNumber;
    if (this.expected === undefined) return [];
    this.early.set(sequenceNumber, packet);
    return [...this.release()];
  }

  private *release(): Generator<Frame> {
    while (this.expected !== undefined) {
      const packet = this.early.get(this.expected);
      if (!packet) return;
      this.early.delete(this.expected);
      this.expected = (this.expected + 1) & sequenceMask;
      // Senders pad the stream with empty packets.
      if (packet.payload.length === 0) continue;
      if (startsFrame(packet.payload)) this.parts = [];
      this.parts.push(packet);
      if (!packet.endsFrame) continue;
      const [first = packet] = this.parts;
      const data = Buffer.concat(this.parts.splice(0).map(({ payload }) => contentOf(payload)));
      if (!startsFrame(first.payload) || (isKeyFrame(data) && !hasUsableSize(data))) return this.interrupt();
      yield { atMs: this.timeOf(first), data };
    }
  }

  /** The sender's clock spaces the frames, and none can have been taken after it arrived. */
  private timeOf({ arrivedMs, timestamp }: VideoPacket): number {
    const { last } = this;
    const dueMs = last ? last.atMs + ((timestamp - last.timestamp) | 0) / ticksPerMs : arrivedMs;
    const believedMs = arrivedMs - dueMs > maxLatenessMs ? arrivedMs : Math.min(dueMs, arrivedMs);
    this.last = { atMs: Math.max(believedMs, last ? last.atMs + 1 : 0), timestamp };
    return Math.floor(this.last.atMs);
  }
}
