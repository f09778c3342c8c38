import { findMentions } from '@bpc/protocol';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatters, lineBreak, replaced } from './formatting';
import { bodyOf, caretAt, liveMarks, settledBody, showBody, spliceBetween, spliced } from './shownText';
import { beginningWith, inCodeBlock, triggerAt } from './triggers';

const ids = [1, 2, 3].map((n) => `aaaaaaaa-0000-0000-0000-00000000000${n}`);
const [sam, otherSam, samLee] = ids.map((id) => `<@${id}>`);
const label = ({ id }) => (id ? `@${id === ids[2] ? 'Sam Lee' : 'Sam'}` : '@room');
const show = (body) => showBody(body, label);
const words = fc.constantFrom('@Sam', ' Lee', ' ', '@', '`', '\n', '```\n', '*', '\\', '😀', 'a', '@room');
const bodies = fc.array(fc.oneof(words, fc.constantFrom(sam, otherSam, samLee, '<!room>'))).map((all) => all.join(''));
const typed = fc.array(words, { maxLength: 3 }).map((all) => all.join(''));
const rangeIn = (text, a, b) => {
  const [start, end] = [a % (text.length + 1), b % (text.length + 1)].sort((x, y) => x - y);
  return { start, end };
};
const seeded = { seed: 3, numRuns: 500 };

describe('names and references', () => {
  test('a body comes back from its shown text, whatever the names are', () => {
    fc.assert(
      fc.property(bodies, fc.string(), (body, name) => {
        expect(bodyOf(showBody(body, () => `@${name}`))).toBe(body);
        expect(show(body).text).not.toContain('<');
      }),
      seeded,
    );
  });

  test('typing over a selection keeps exactly the mentions outside it, and makes none', () => {
    fc.assert(
      fc.property(bodies, fc.nat(), fc.nat(), typed, (body, a, b, insert) => {
        const shown = show(body);
        const { start, end } = rangeIn(shown.text, a, b);
        const after = shown.text.slice(0, start) + insert + shown.text.slice(end);
        const next = show(bodyOf(spliced(shown, spliceBetween(shown.text, after, { start, end }))));
        const outside = shown.marks.filter((mark) => mark.end <= start || mark.start >= end);
        expect(next.text).toBe(after);
        expect(next.marks.map(({ source }) => source)).toEqual(outside.map(({ source }) => source));
      }),
      seeded,
    );
  });

  test('with a wrong selection, the text is still what was typed', () => {
    fc.assert(
      fc.property(bodies, bodies, fc.nat(60), fc.nat(9), (body, other, start, length) => {
        const [shown, { text }] = [show(body), show(other)];
        const splice = spliceBetween(shown.text, text, { start, end: start + length });
        expect(show(bodyOf(spliced(shown, splice))).text).toBe(text);
      }),
      seeded,
    );
  });

  test('of two people with one name, the one before the caret is deleted', () => {
    const shown = show(`${sam} ${otherSam} `);
    const left = (caret) => bodyOf(spliced(shown, spliceBetween(shown.text, '@Sam ', caretAt(caret))));
    expect([left(5), left(10)]).toEqual([`${otherSam} `, `${sam} `]);
  });

  test('the server finds the mentions that the composer marks', () => {
    fc.assert(
      fc.property(bodies, (body) => {
        const { userIds, room } = findMentions(body);
        const found = [...userIds.map((id) => `<@${id}>`), ...(room ? ['<!room>'] : [])];
        expect(new Set(liveMarks(show(body)).map(({ source }) => source))).toEqual(new Set(found));
      }),
      seeded,
    );
    expect(settledBody(`\`${sam}\` ${samLee}\n\`\`\`\n<!room>`, label)).toBe(`\`@Sam\` ${samLee}\n\`\`\`\n@room`);
  });
});

describe('pickers', () => {
  test.each([
    ['(@Ana', '@Ana'],
    ['hi @sam l', '@sam l'],
    ['你好@An', '@An'],
    ['see #dis', '#dis'],
    ['@Ana is :smi', ':smi'],
    ['/', '/'],
    ['call me /lat', '/lat'],
    ['`a` @', '@'],
    ['mail ben@ana', undefined],
    ['https://example.com/@ana', undefined],
    ['at 10:30', undefined],
    ['either /', undefined],
    ['meet @ ', undefined],
    ['`see @An', undefined],
    ['```\n@An', undefined],
    [`${sam} `, undefined],
  ])('%j opens %j', (body, opened) => {
    const shown = show(body);
    const trigger = triggerAt(shown, caretAt(shown.text.length));
    expect(trigger && trigger.sign + trigger.query).toBe(opened);
  });

  test('names match by their beginnings, and prose matches none', () => {
    const find = (query) => beginningWith(query, ['Ana Samson', 'Sam Lee', 'Sam', 'Élodie'], String);
    expect(find('sam')).toEqual(['Sam', 'Sam Lee', 'Ana Samson']);
    expect(find('elo')).toEqual(['Élodie']);
    expect(find('sam is late')).toEqual([]);
  });
});

describe('formatting', () => {
  test.each([
    ['bold', 'a «word »b', 'a **«word»** b'],
    ['bold', '**«word»**', '«word»'],
    ['bold', '**word«»**', '**word**«»'],
    ['italic', '**«word»**', '***«word»***'],
    ['italic', '***«word»***', '**«word»**'],
    ['list', '«a\nb»', '«- a\n- b»'],
    ['quote', '> a«»', 'a«»'],
    ['codeBlock', 'run «ls» now', 'run \n```\n«ls»\n```\n now'],
    ['link', '«plan»', '[plan](«https://»)'],
    ['link', '«https://a.example»', '[«»](https://a.example)'],
  ])('%s turns %j into %j', (format, before, after) => {
    const selection = { start: before.indexOf('«'), end: before.indexOf('»') - 1 };
    const next = formatters[format]({ shown: show(before.replace(/[«»]/g, '')), selection });
    const [{ text }, { start, end }] = [next.shown, next.selection];
    expect(`${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`).toBe(after);
  });

  test('no format loses a mention', () => {
    fc.assert(
      fc.property(bodies, fc.nat(), fc.nat(), fc.constantFrom(...Object.values(formatters)), (body, a, b, format) => {
        const shown = show(body);
        expect(format({ shown, selection: rangeIn(shown.text, a, b) }).shown.marks).toHaveLength(shown.marks.length);
      }),
      seeded,
    );
  });

  test.each([
    ['- a', '- a\n- '],
    ['9. a', '9. a\n10. '],
    ['- a\n- ', '- a\n\n'],
    ['```\n- a', '```\n- a\n'],
  ])('a line break after %j gives %j', (before, after) => {
    expect(replaced(show(before), lineBreak(before, before.length)).shown.text).toBe(after);
  });

  test('a code block is open until its closing fence', () => {
    const isOpen = (text) => inCodeBlock(text, text.length);
    expect(['```js', '```\na', '```\na\n```', '```a```'].map(isOpen)).toEqual([true, true, false, false]);
  });
});
