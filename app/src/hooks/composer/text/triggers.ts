import { liveMarks, type Range, type ShownText } from './shownText';

/** The start of something that a picker can finish, from its sign up to the caret. */
export interface Trigger extends Range {
  sign: '@' | '#' | ':' | '/';
  query: string;
}

const longestQuery = 80;
const patterns = [
  // Anything but a letter or a part of an address may come before. Scripts without spaces are let through.
  /(?:^|[^\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{M}\p{N}@#/\\.+=&-])([@#])((?:[^\s@#][^\n@#]*)?)$/u,
  /(?:^|[^\w:/])(:)([a-z+-][\w+-]+|100)$/i,
  /^(\/)([a-z]*)$/i,
  /\s(\/)([a-z]+)$/i,
];

export const lineStart = (text: string, position: number): number => text.slice(0, position).lastIndexOf('\n') + 1;

export function inCodeBlock(text: string, position: number): boolean {
  const fences = text.slice(0, position).match(/^ {0,3}(`{3,}[^`\n]*|~{3,}.*)$/gm) ?? [];
  return fences.length % 2 === 1;
}

/** Code that is still open counts, since its writer has yet to reach the closing mark. */
function inCode(text: string, { start, end }: Range): boolean {
  if (liveMarks({ text, marks: [{ start, end, source: '' }] }).length === 0) return true;
  return (text.slice(lineStart(text, start), start).match(/`+/g)?.length ?? 0) % 2 === 1;
}

export function triggerAt({ text, marks }: ShownText, { start, end }: Range): Trigger | undefined {
  if (start !== end) return undefined;
  const recent = text.slice(Math.max(0, end - longestQuery), end);
  const [nearest] = patterns
    .flatMap((pattern) => {
      const [, sign, query = ''] = pattern.exec(recent) ?? [];
      return sign ? { sign: sign as Trigger['sign'], query, start: end - query.length - 1, end } : [];
    })
    .sort((a, b) => b.start - a.start);
  if (!nearest || marks.some((mark) => mark.start < end && mark.end > nearest.start)) return undefined;
  return inCode(text, nearest) ? undefined : nearest;
}

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[\s_-]+/);

/**
 * The items whose name has a word beginning with each word of the query, exact names first.
 * It forgives no slips: Enter picks the first match, so prose after a sign must match nothing.
 */
export function beginningWith<Item>(query: string, items: Item[], nameOf: (item: Item) => string): Item[] {
  const wanted = wordsOf(query);
  const phrase = wanted.join(' ');
  return items
    .flatMap((item) => {
      const words = wordsOf(nameOf(item));
      if (!wanted.every((part) => words.some((word) => word.startsWith(part)))) return [];
      const name = words.join(' ');
      return { item, rank: Number(name !== phrase) + Number(!name.startsWith(phrase)) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
