import { findHighlights, parseQuery } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { snippetOf } from './snippet';

const snippet = (text: string, query: string) => snippetOf(text, parseQuery(query).phrases);

test('a match near the start leaves the text whole', () => {
  expect(snippet('The invoice is late', 'invoice')).toBe('The invoice is late');
});

test('a late match brings a few whole words with it', () => {
  expect(snippet('We spoke on Monday and they’re still waiting for the invoice.', 'invoice')).toBe(
    '…still waiting for the invoice.',
  );
});

test('without a match it is the start of the text', () => {
  expect(snippet('word '.repeat(100), 'has:file')).toMatch(/^(word ){32}word…$/);
});

test.each(['word ', '明天', '😀', '𠮷', 'cafe\u0301 ', 'x'])('the match stays early and whole amid %s', (filler) => {
  const { phrases } = parseQuery('"due date"');
  for (let count = 0; count < 60; count++) {
    const shown = snippetOf(`${filler.repeat(count)} due date ${filler.repeat(count * 4)}`, phrases);
    const [match] = findHighlights(shown, phrases);
    expect(shown.slice(match?.start, match?.end)).toBe('due date');
    expect(match?.start).toBeLessThanOrEqual(25);
    expect(shown).not.toMatch(/\p{Cs}|…\p{M}/u);
  }
});
