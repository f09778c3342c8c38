import { expect, test } from 'vitest';
import { segmentsOf } from './segments';

test.for([
  ['', 1, 0],
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 1600, 10],
  ['a', 1700, 11],
  ['é', 160, 1],
  ['€', 160, 1],
  ['\n', 160, 1],
  ['`', 71, 2],
  ['ł', 70, 1],
  ['ł', 701, 11],
  ['😀', 35, 1],
  ['😀', 36, 2],
] as const)('%j, %i times, makes %i segments', ([character, times, segments]) => {
  expect(segmentsOf(character.repeat(times))).toBe(segments);
});

test('one character outside the alphabet shortens every segment', () => {
  expect(segmentsOf(`${'a'.repeat(140)}’`)).toBe(3);
});
