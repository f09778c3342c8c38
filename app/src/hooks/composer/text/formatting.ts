import { caretAt, type Range, type ShownText, type Splice, spliced } from './shownText';
import { inCodeBlock, lineStart } from './triggers';

/** A text with its selection. */
export interface Writing {
  shown: ShownText;
  selection: Range;
}

export type Format = 'bold' | 'italic' | 'strike' | 'code' | 'codeBlock' | 'quote' | 'list' | 'link';

const insertion = (at: number, insert: string): Splice => ({ ...caretAt(at), insert });
const removal = (start: number, length: number): Splice => ({ start, end: start + length, insert: '' });
const shifted = ({ start, end }: Range, by: number): Range => ({ start: start + by, end: end + by });

/** Takes splices in the order of the text, and applies the last first so that the others' positions hold. */
const withAll = (shown: ShownText, splices: Splice[]): ShownText => splices.reduceRight(spliced, shown);

export function replaced(shown: ShownText, splice: Splice): Writing {
  return { shown: spliced(shown, splice), selection: caretAt(splice.start + splice.insert.length) };
}

/** Signs work only when they touch their words, and must not land inside a name. */
function snug({ shown: { text, marks }, selection }: Writing): Range {
  const around = (at: number): Range | undefined => marks.find((mark) => mark.start < at && at < mark.end);
  const start = around(selection.start)?.start ?? selection.start;
  const chosen = text.slice(start, around(selection.end)?.end ?? selection.end);
  const first = start + chosen.length - chosen.trimStart().length;
  return { start: first, end: first + chosen.trim().length };
}

function surrounded(shown: ShownText, range: Range, opening: string, closing: string): Writing {
  return {
    shown: withAll(shown, [insertion(range.start, opening), insertion(range.end, closing)]),
    selection: shifted(range, opening.length),
  };
}

function toggleSign(writing: Writing, sign: string): Writing {
  const { shown } = writing;
  const { length } = sign;
  const range = snug(writing);
  const before = shown.text.slice(0, range.start);
  const closesHere = shown.text.startsWith(sign, range.end);
  // Two stars are bold, so italic is on only where their number is odd.
  const isOn = before.endsWith(sign) && (sign !== '*' || !/(^|[^*])\*\*$/.test(before));
  if (closesHere && isOn) {
    const splices = [removal(range.start - length, length), removal(range.end, length)];
    return { shown: withAll(shown, splices), selection: shifted(range, -length) };
  }
  // The same keys that began a bold word end it.
  if (closesHere && range.start === range.end && !before.endsWith(sign) && before.includes(sign)) {
    return { shown, selection: shifted(range, length) };
  }
  return surrounded(shown, range, sign, sign);
}

function togglePrefix({ shown, selection }: Writing, prefix: string): Writing {
  const first = lineStart(shown.text, selection.start);
  const breaks = [...shown.text.slice(first, Math.max(first, selection.end - 1)).matchAll(/\n/g)];
  const starts = [first, ...breaks.map(({ index }) => first + index + 1)];
  const lacking = starts.filter((start) => !shown.text.startsWith(prefix, start));
  const splices = lacking.length
    ? lacking.map((start) => insertion(start, prefix))
    : starts.map((start) => removal(start, prefix.length));
  const next = withAll(shown, splices);
  const end = Math.max(first, selection.end + next.text.length - shown.text.length);
  return { shown: next, selection: selection.start === selection.end ? caretAt(end) : { start: first, end } };
}

function fence(writing: Writing): Writing {
  const { text } = writing.shown;
  const range = snug(writing);
  const opening = lineStart(text, range.start) === range.start ? '```\n' : '\n```\n';
  return surrounded(writing.shown, range, opening, (text[range.end] ?? '\n') === '\n' ? '\n```' : '\n```\n');
}

/** Leaves the caret on the half that is missing: the words for an address, or the address for words. */
function link(writing: Writing): Writing {
  const range = snug(writing);
  if (/^https?:\/\/\S+$/.test(writing.shown.text.slice(range.start, range.end))) {
    return { ...surrounded(writing.shown, range, '[](', ')'), selection: caretAt(range.start + 1) };
  }
  const scheme = 'https://';
  const next = surrounded(writing.shown, range, '[', `](${scheme})`);
  const address = range.end + '[]('.length;
  return range.start === range.end ? next : { ...next, selection: { start: address, end: address + scheme.length } };
}

export const formatters: Record<Format, (writing: Writing) => Writing> = {
  bold: (writing) => toggleSign(writing, '**'),
  italic: (writing) => toggleSign(writing, '*'),
  strike: (writing) => toggleSign(writing, '~~'),
  code: (writing) => toggleSign(writing, '`'),
  link,
  list: (writing) => togglePrefix(writing, '- '),
  quote: (writing) => togglePrefix(writing, '> '),
  codeBlock: fence,
};

/** A line break that carries a list or a quote on, or ends it at an empty item. */
export function lineBreak(text: string, at: number): Splice {
  const start = lineStart(text, at);
  const [prefix] = /^ *(?:[-*>]|\d{1,8}[.)]) /.exec(text.slice(start, at)) ?? [];
  if (!prefix || inCodeBlock(text, at)) return insertion(at, '\n');
  // Without a blank line, what follows would be read as part of the last item.
  if (start + prefix.length === at && (text[at] ?? '\n') === '\n') return { start, end: at, insert: '\n' };
  return insertion(at, `\n${prefix.replace(/\d+/, (number) => String(Number(number) + 1))}`);
}
