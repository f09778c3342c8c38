import { expect, test } from 'vitest';
import { serverOrigin } from './serverAddress';

test.each([
  [' Chat.Example.com ', 'https://chat.example.com'],
  ['http://192.168.1.20:4000/', 'http://192.168.1.20:4000'],
  ['https://chat.example.com/app/invite/abc', 'https://chat.example.com'],
  ['', undefined],
  ['https://', undefined],
  ['ada@example.com', undefined],
  ['ftp://example.com', undefined],
  ['two words', undefined],
])('the server of %j is %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});
