import { expect, test } from 'vitest';
import { limits } from '../limits';
import { parseQuery, resolveQuery } from './query';

function senders(text: string, count: number) {
  const people = Array.from({ length: count }, (_, n) => ({ id: `id-${n}`, displayName: `Anna ${n}`, email: '' }));
  const context = { myId: 'me', now: new Date(0), timeZone: 'UTC', people, conversations: [] };
  return resolveQuery(parseQuery(text), context).senderIds;
}

test('a person who is named twice is searched for once', () => {
  expect(senders('from:anna from:ann', 2)).toEqual(['id-0', 'id-1']);
});

test('a name that fits too many people is refused', () => {
  expect(senders('from:anna', limits.searchSenders)).toHaveLength(limits.searchSenders);
  expect(() => senders('from:anna', limits.searchSenders + 1)).toThrow('more of the name');
});
