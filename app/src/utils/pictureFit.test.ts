import { expect, test } from 'vitest';
import { formatFileSize } from './fileSize';
import { adjustZoom, fitted, thumbnailBox } from './pictureFit';

test.each([
  [4000, 3000, 304, 228],
  [20_000, 10, 304, 96],
  [10, 20_000, 96, 304],
  [1, 1, 96, 96],
  [200, 100, 200, 100],
])('a picture of %i × %i takes %i × %i', (width, height, ...box) => {
  expect(Object.values(thumbnailBox({ width, height }, 304, 96))).toEqual(box);
});

test('a zoomed picture cannot be dragged off the stage, and centres again when fitted', () => {
  const sizes = [
    { width: 2000, height: 1000 },
    { width: 400, height: 800 },
  ] as const;
  const dragged = adjustZoom(fitted, { scale: 2, x: 9000, y: 9000 }, ...sizes);
  expect(dragged).toEqual({ scale: 2, x: 200, y: 0 });
  expect(adjustZoom(dragged, { scale: 0.1 }, ...sizes)).toEqual(fitted);
  expect(adjustZoom(dragged, { scale: 99 }, ...sizes).scale).toBe(10);
});

test('a size takes the unit that keeps it short', () => {
  const sizes = [0, 1023, 219_136, 1_048_575, 104_857_600].map(formatFileSize);
  expect(sizes).toEqual(['0 B', `${(1023).toLocaleString()} B`, '214 KB', '1 MB', '100 MB']);
});
