import { emojiField } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { isOnlyEmoji, loadEmoji, searchEmoji } from './emoji';

test('every emoji on offer is a valid reaction, and shows large alone', async () => {
  const all = (await loadEmoji()).flatMap(({ emoji, tones }) => [emoji, ...tones]);
  expect(all.length).toBeGreaterThan(3000);
  expect(all.filter((emoji) => !emojiField.safeParse(emoji).success || !isOnlyEmoji(emoji))).toEqual([]);
});

test.each([
  [':+1:', '👍'],
  ['tada', '🎉'],
  ['Red Heart', '❤️'],
  ['white_check', '✅'],
])('%s finds %s first', async (query, emoji) => {
  expect((await searchEmoji(query))[0]?.emoji).toBe(emoji);
});

test.each(['', '1', '#', 'ok 👍', '👍'.repeat(7)])('%j is ordinary text', (text) => {
  expect(isOnlyEmoji(text)).toBe(false);
});
