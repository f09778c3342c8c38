import { expect, test } from 'vitest';
import { findHighlights } from './phrases';
import { parseQuery } from './query';

test.each([
  ['Élodie Müller', 'elodie', ['Élodie']],
  ['un cafe\u0301 noir', 'cafe noir', ['cafe\u0301', 'noir']],
  ['😀 Straße', 'strasse', ['Straße']],
  ['明天在北京开会', '北京', ['北京']],
  ['明天在北京开会', '京', ['京']],
  ['100% of 100', '100%', ['100%']],
  ['the due date is due', '"due date" date', ['due date']],
])('in %s, %s highlights the right letters', (text, q, expected) => {
  expect(findHighlights(text, parseQuery(q).phrases).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});
