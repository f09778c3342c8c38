import { expect, test } from 'vitest';
import { FrameAssembler } from '../../src/features/recordings/picture/frames';
import { planShots } from '../../src/features/recordings/picture/shots';
import { hour, minute } from '../../src/platform/clock';

const key = [0, 0, 0, 0x9d, 0x01, 0x2a, 64, 0, 36, 0];
/** Payload descriptors as browsers send them, with a picture id of two bytes. */
const [opening, following] = [0x90, 0x80].map((first) => [first, 0x80, 0x81, 0x01]);

function assembling() {
  const assembler = new FrameAssembler();
  const take = (sequenceNumber: number, bytes: number[], { arrivedMs = 0, sentMs = 0, endsFrame = true } = {}) =>
    assembler
      .take({ sequenceNumber, arrivedMs, timestamp: sentMs * 90, endsFrame, payload: Buffer.from(bytes) })
      .map(({ atMs, data }) => [atMs, ...data]);
  return { assembler, take };
}

test('frames come whole and in order through reordering, repeats, padding and a wrapping sequence', () => {
  const { take } = assembling();
  expect(take(65_533, [...opening, 1])).toEqual([]);
  expect(take(65_534, [...opening, ...key], { endsFrame: false })).toEqual([]);
  expect(take(1, [...opening, 3], { arrivedMs: 180, sentMs: 100 })).toEqual([]);
  expect(take(0, [])).toEqual([]);
  expect(take(65_535, [...following, 2], { arrivedMs: 200 })).toEqual([
    [0, ...key, 2],
    [100, 3],
  ]);
  expect(take(1, [...opening, 3])).toEqual([]);
  expect(take(2, [...opening, 5], { arrivedMs: 9000, sentMs: 200 })).toEqual([[9000, 5]]);
});

test('after a loss nothing comes until a key frame of a sane size', () => {
  const { assembler, take } = assembling();
  take(1, [...opening, ...key]);
  take(3, [...opening, 1]);
  expect(assembler.needsKeyFrame).toBe(false);
  expect(take(4, [...opening, 1], { arrivedMs: 600 })).toEqual([]);
  expect(take(5, [...opening, ...key.slice(0, 6), 255, 255, 255, 255])).toEqual([]);
  expect(assembler.needsKeyFrame).toBe(true);
  expect(take(6, [...opening, ...key], { arrivedMs: 700, sentMs: 700 })).toEqual([[700, ...key]]);
});

test('a long meeting is cut into short shots without gaps, each with the latest track of a link', () => {
  const camera = (startMs: number) => ({ kind: 'camera' as const, linkId: 'ana', startMs, path: `from ${startMs}` });
  const flicker = Array.from({ length: 1000 }, (_, n) => ({ n, atMs: n, screen: null, cameras: n % 2 ? ['ana'] : [] }));
  const shots = planShots([camera(0), camera(hour)], flicker, { startMs: 0, durationMs: 4 * hour });
  expect(shots.length).toBeLessThan(55);
  expect(Math.max(...shots.map(({ durationMs }) => durationMs))).toBe(5 * minute);
  expect(shots.reduce((end, shot) => (shot.startMs === end ? end + shot.durationMs : NaN), 0)).toBe(4 * hour);
  expect(shots.find(({ startMs }) => startMs === hour)?.tracks).toEqual([camera(hour)]);
});
