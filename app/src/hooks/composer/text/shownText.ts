import { findMentions, type Reference, replaceReferences, writeReference } from '@bpc/protocol';

/** A stretch of text in UTF-16 units, such as the selection. */
export interface Range {
  start: number;
  end: number;
}

/** A stretch that reads as a name and stands for a reference. */
export interface Mark extends Range {
  source: string;
}

/** A body as its writer sees it. */
export interface ShownText {
  text: string;
  marks: Mark[];
}

/** The replacement of one stretch. */
export interface Splice extends Range {
  insert: string;
}

export type Labeller = (reference: Reference) => string;

export const caretAt = (position: number): Range => ({ start: position, end: position });

export function showBody(body: string, label: Labeller): ShownText {
  const marks: Mark[] = [];
  let read = 0;
  let growth = 0;
  const text = replaceReferences(body, (reference) => {
    const source = writeReference(reference);
    const name = label(reference);
    const at = body.indexOf(source, read);
    marks.push({ start: at + growth, end: at + growth + name.length, source });
    read = at + source.length;
    growth += name.length - source.length;
    return name;
  });
  return { text, marks };
}

export function bodyOf({ text, marks }: ShownText): string {
  const pieces = marks.map(({ start, source }, index) => text.slice(marks[index - 1]?.end ?? 0, start) + source);
  return pieces.join('') + text.slice(marks.at(-1)?.end ?? 0);
}

/** A name that the change cuts into is no longer a mention: what is left of it is ordinary text. */
export function spliced({ text, marks }: ShownText, { start, end, insert }: Splice): ShownText {
  const growth = insert.length - (end - start);
  return {
    text: text.slice(0, start) + insert + text.slice(end),
    marks: marks.flatMap((mark) => {
      if (mark.end <= start) return mark;
      return mark.start >= end ? { ...mark, start: mark.start + growth, end: mark.end + growth } : [];
    }),
  };
}

/** What an input did to its text. Two people can share a name, so the selection decides where the text cannot. */
export function spliceBetween(before: string, after: string, selection: Range): Splice {
  const growth = after.length - before.length;
  const spliceOf = ({ start, end }: Range): Splice => ({ start, end, insert: after.slice(start, end + growth) });
  const explains = ({ start, end }: Range): boolean =>
    start >= 0 &&
    end <= before.length &&
    start <= end + Math.min(growth, 0) &&
    after.startsWith(before.slice(0, start)) &&
    after.endsWith(before.slice(end));
  const { start: caret } = selection;
  const likely = [selection, { start: caret + growth, end: caret }, { start: caret, end: caret - growth }];
  const found = likely.find(explains);
  if (found) return spliceOf(found);

  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let tail = 0;
  while (tail < shorter - start && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return spliceOf({ start, end: before.length - tail });
}

const probeId = (index: number): string => `00000000-0000-0000-0000-${String(index).padStart(12, '0')}`;

/** The marks that will count once sent, which those in code do not. The server's own parser is asked. */
export function liveMarks({ text, marks }: ShownText): Mark[] {
  const probes = marks.map((mark, index) => ({ ...mark, source: `<@${probeId(index)}>` }));
  const found = new Set(findMentions(bodyOf({ text, marks: probes })).userIds);
  return marks.filter((_, index) => found.has(probeId(index)));
}

/** The body to send: a reference that ended up in code becomes its name, so that readers never meet an id. */
export function settledBody(body: string, label: Labeller): string {
  const shown = showBody(body, label);
  return bodyOf({ ...shown, marks: liveMarks(shown) }).trim();
}
