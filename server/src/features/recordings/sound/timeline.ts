import type { OpusPacket } from './containers';

/** An RTP packet as it came in. */
export interface Arrival {
  /** By the server's clock, from the start of the recording. */
  arrivedMs: number;
  /** By the sender's clock, at 48 kHz, from a random start. */
  timestamp: number;
  ssrc: number;
  payload: Uint8Array;
}

export interface PlacedPacket extends OpusPacket {
  atMs: number;
}

const ticksPerMs = 48;
/** A step in the sender's clock that the server's clock misses by more than this is not believed. */
const leapMs = 5000;
/** Less lateness than this is the network's jitter, and opens no gap. */
const jitterMs = 200;
const silence: OpusPacket = { payload: Uint8Array.of(0xf8, 0xff, 0xfe), durationMs: 20 };

/** From the packet's first bytes (RFC 6716, section 3.1). It is 0 for one that is not Opus. */
function durationOf([toc, countByte = 0]: Uint8Array): number {
  if (toc === undefined) return 0;
  const config = toc >> 3;
  const sizes = config < 12 ? [10, 20, 40, 60] : config < 16 ? [10, 20] : [2.5, 5, 10, 20];
  const durationMs = (sizes[config % sizes.length] ?? 0) * ([1, 2, 2][toc & 3] ?? countByte & 0x3f);
  return durationMs <= 120 ? durationMs : 0;
}

type SentPacket = PlacedPacket & { arrivedMs: number };

/** Runs of packets, each timed on one unbroken clock of the sender's. */
function splitIntoRuns(arrivals: Arrival[]): SentPacket[][] {
  const runs: SentPacket[][] = [];
  let atMs = 0;
  arrivals.forEach(({ arrivedMs, timestamp, ssrc, payload }, index) => {
    const before = arrivals[index - 1];
    const stepMs = before ? ((timestamp - before.timestamp) | 0) / ticksPerMs : 0;
    const follows = ssrc === before?.ssrc && stepMs > -leapMs && stepMs < arrivedMs - before.arrivedMs + leapMs;
    if (!follows) runs.push([]);
    atMs += stepMs;
    runs.at(-1)?.push({ atMs, arrivedMs, payload, durationMs: durationOf(payload) });
  });
  return runs;
}

/**
 * Some senders stop their own clock while they send nothing. Such a pause makes every later packet late, whereas a
 * stalled network catches up again. So the least lateness from a packet onwards is the true distance between the
 * sender's clock and the server's at that packet.
 */
function placeRun(run: SentPacket[]): PlacedPacket[] {
  const packets = run
    .filter(({ durationMs }) => durationMs > 0)
    .sort((a, b) => a.atMs - b.atMs)
    .filter(({ atMs }, index, sorted) => atMs !== sorted[index - 1]?.atMs);
  let leastMs = Infinity;
  const distances = [...packets]
    .reverse()
    .map(({ arrivedMs, atMs, durationMs }) => (leastMs = Math.min(leastMs, arrivedMs - durationMs - atMs)))
    .reverse();
  let shiftMs = -Infinity;
  return packets.map(({ atMs, payload, durationMs }, index) => {
    const distanceMs = distances[index] ?? 0;
    if (distanceMs - shiftMs > jitterMs) shiftMs = distanceMs;
    return { atMs: Math.max(0, atMs + shiftMs), payload, durationMs };
  });
}

/** Puts packets in order, and says when each was spoken, by the server's clock. */
export const placePackets = (arrivals: Arrival[]): PlacedPacket[] => splitIntoRuns(arrivals).flatMap(placeRun);

/** From the first packet on, with silence wherever none came, so that the track keeps time with the others. */
export function* fillGaps(packets: PlacedPacket[]): Generator<OpusPacket> {
  let endMs = packets[0]?.atMs ?? 0;
  for (const packet of packets) {
    for (; packet.atMs - endMs >= silence.durationMs; endMs += silence.durationMs) yield silence;
    // A sender with a fast clock would otherwise push the rest of its track ever later.
    if (endMs - packet.atMs > leapMs) continue;
    endMs += packet.durationMs;
    yield packet;
  }
}
