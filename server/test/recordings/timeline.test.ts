import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillGaps, placePackets } from '../../src/features/recordings/sound/timeline';

const stretch = fc.record({
  packets: fc.integer({ min: 150, max: 300 }),
  pauseMs: fc.constantFrom(0, 500, 3000, 60_000),
  /** What the sender's clock does during the pause before. */
  clock: fc.constantFrom('runs', 'stops', 'starts afresh'),
  stallMs: fc.integer({ min: 0, max: 2000 }),
});

test('each packet is heard when it was spoken, through pauses, stalls, jitter and a clock that wraps', () => {
  const jitter = fc.array(fc.integer({ min: 0, max: 45 }), { minLength: 1 });
  const property = fc.property(fc.array(stretch, { minLength: 1, maxLength: 5 }), jitter, (stretches, delays) => {
    let [spokenMs, timestamp, ssrc] = [1000, 2 ** 32 - 9600, 1];
    const sent = stretches.flatMap(({ packets, pauseMs, clock, stallMs }) => {
      spokenMs += pauseMs;
      if (clock === 'runs') timestamp += pauseMs * 48;
      if (clock === 'starts afresh' && pauseMs > 0) [timestamp, ssrc] = [timestamp + 2 ** 30, ssrc + 1];
      const stalledUntil = spokenMs + stallMs;
      return Array.from({ length: packets }, (_, index) => {
        [spokenMs, timestamp] = [spokenMs + 20, (timestamp + 960) % 2 ** 32];
        const arrivedMs = Math.max(spokenMs + delays[index % delays.length], stalledUntil);
        return { arrivedMs, timestamp, ssrc, payload: Uint8Array.of(0xf8, 1, 2, 3), spokenMs: spokenMs - 20 };
      });
    });
    const placed = placePackets([...sent].sort((a, b) => a.arrivedMs - b.arrivedMs));
    const heardMs = new Map<Uint8Array, number>();
    let atMs = placed[0].atMs;
    for (const { payload, durationMs } of fillGaps(placed)) {
      heardMs.set(payload, atMs);
      atMs += durationMs;
    }
    expect(sent.filter(({ payload, spokenMs }) => !(Math.abs(heardMs.get(payload)! - spokenMs) < 250))).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
