import { expect, test } from 'vitest';
import { hidesAddress, readMessageLink, writeMessageLink } from './messageLinks';

const server = 'https://chat.example';
const message = { conversationId: crypto.randomUUID(), id: crypto.randomUUID() };

test('only a link to this server opens in the app', () => {
  expect(readMessageLink(server, writeMessageLink(server, message))).toEqual(message);
  expect(readMessageLink(server, writeMessageLink(`${server}.org`, message))).toBeUndefined();
  expect(readMessageLink(server, `${server}/app/messages/${message.conversationId}`)).toBeUndefined();
});

test.each([
  ['example.com', 'https://example.com/', false],
  ['ana@example.com', 'mailto:ana@example.com', false],
  ['the quote', 'https://example.com', true],
  ['https://example.com', 'https://example.com.other.example', true],
])('%s for %s hides its address: %s', (text, url, hidden) => {
  expect(hidesAddress(text, url)).toBe(hidden);
});
