import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyLength, findMentions, markup, plainText } from './markup';

const sam = '0a1b2c3d-0000-4000-8000-000000000001';
const leaves = (body: string) => markup.parse(body, {}).flatMap((token) => token.children ?? []);
const links = (body: string) => leaves(body).flatMap((token) => token.attrGet('href') ?? []);
const preview = (body: string) => plainText(body, ({ kind }) => `[${kind}]`);

test.each([
  ['see https://example.com/a_-_b_(c).', 'https://example.com/a_-_b_(c)'],
  ['https://example.com/pkg/__init__.py#L16', 'https://example.com/pkg/__init__.py#L16'],
  ['mail ben@ana.example.com', 'mailto:ben@ana.example.com'],
])('%s holds one whole link', (body, link) => {
  expect(links(body)).toEqual([link]);
  expect(preview(body)).toBe(body);
});

test.each([
  '<img src=x onerror=alert(1)>',
  '[x](javascript:alert(1))',
  '[x](data:text/html,hi)',
  '&lt;b&gt;',
  '# 1 of 2',
  'run setup.py',
])('%s stays text', (body) => {
  expect(leaves(body).map(({ type, content }) => [type, content])).toEqual([['text', body]]);
});

test('an image is never more than a link', () => {
  expect(markup.render('![](https://example.com/p.png)')).not.toContain('<img');
});

test('mentions are found once each, and not in code', () => {
  expect(findMentions(`**<@${sam}>**. <@${sam}>, <!room>`)).toEqual({ userIds: [sam], room: true });
  expect(findMentions(`\`<@${sam}>\`\n\`\`\`\n<!room>\n\`\`\``)).toEqual({ userIds: [], room: false });
});

test('a preview is one line without markup', () => {
  expect(preview(`> **Hi** <@${sam}>\n\n- one\n- ~~two~~\n\`\`\`\ncode\n\`\`\``)).toBe(
    'Hi [person_mention] one two code',
  );
});

test('any mix of markup parses to safe links, and counts no more than its length', () => {
  const piece = fc.constantFrom(
    '*',
    '_',
    '`',
    '[',
    '](',
    ')',
    '<',
    '>',
    '\n',
    '!',
    'javascript:',
    'https://a.example/',
    `<@${sam}>`,
    '😀',
    ' ',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const body = pieces.join('');
      for (const link of links(body)) expect(link).toMatch(/^(https:|mailto:|$)/);
      expect(bodyLength(body)).toBeLessThanOrEqual(body.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('text is never lost, however deep its lists and quotes are nested', () => {
  for (const mark of ['>', '- ', '1. ', '> - ']) {
    for (let depth = 1; depth < 40; depth++) {
      expect(plainText(`${mark.repeat(depth)}inside\n\nafter`, () => '')).toMatch(/inside after$/);
    }
  }
});
