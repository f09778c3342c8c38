import MarkdownIt from 'markdown-it';
import type { RuleBlock } from 'markdown-it/lib/parser_block.mjs';
import type StateInline from 'markdown-it/lib/rules_inline/state_inline.mjs';
import type Token from 'markdown-it/lib/token.mjs';

const uuid = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const referenceSource = `<(?:@(${uuid})|#(${uuid})|!room)>`;
const referenceHere = new RegExp(referenceSource, 'y');
const everyReference = new RegExp(referenceSource, 'g');

/** What a body can point at. The kind is also the type of the parser's token, whose content is the id. */
export type Reference = { kind: 'person_mention' | 'room_link'; id: string } | { kind: 'room_mention'; id?: undefined };

function referenceOf(personId: string | undefined, roomId: string | undefined): Reference {
  if (personId) return { kind: 'person_mention', id: personId };
  return roomId ? { kind: 'room_link', id: roomId } : { kind: 'room_mention' };
}

export function writeReference({ kind, id }: Reference): string {
  if (kind === 'room_mention') return '<!room>';
  return `<${kind === 'person_mention' ? '@' : '#'}${id}>`;
}

/** Swaps every reference in raw text, code included, as an editor needs. */
export function replaceReferences(body: string, replace: (reference: Reference) => string): string {
  return body.replace(everyReference, (_, personId?: string, roomId?: string) =>
    replace(referenceOf(personId, roomId)),
  );
}

function readReference(state: StateInline, silent: boolean): boolean {
  referenceHere.lastIndex = state.pos;
  const match = referenceHere.exec(state.src);
  if (!match || referenceHere.lastIndex > state.posMax) return false;
  if (!silent) {
    const { kind, id } = referenceOf(match[1], match[2]);
    state.push(kind, '', 0).content = id ?? '';
  }
  state.pos += match[0].length;
  return true;
}

/** The one parser for rendering, mentions, previews and notifications. It has no HTML and no images. */
export const markup: MarkdownIt = new MarkdownIt('zero', { linkify: true, breaks: true }).enable([
  'autolink',
  'backticks',
  'blockquote',
  'emphasis',
  'escape',
  'fence',
  'link',
  'linkify',
  'list',
  'newline',
  'strikethrough',
]);
markup.inline.ruler.before('autolink', 'reference', readReference);
const paragraph = markup.block.ruler.getRules('').at(-1) as RuleBlock;
// The parser drops whatever is nested 20 levels deep, a list counting as two, so well before that it stays as typed.
markup.block.ruler.before('blockquote', 'too_deep', (state, ...rest) => state.level >= 16 && paragraph(state, ...rest));
markup.validateLink = (url: string): boolean => /^(https?:\/\/|mailto:|tel:)/i.test(url);
// Without a scheme, file names such as `setup.py` and `notes.md` would read as hosts.
markup.linkify.set({ fuzzyLink: false });

function leavesOf(body: string): Token[] {
  return markup.parse(body, {}).flatMap((token) => token.children ?? token);
}

export interface Mentions {
  userIds: string[];
  room: boolean;
}

export function findMentions(body: string): Mentions {
  if (!body.includes('<@') && !body.includes('<!room>')) return { userIds: [], room: false };
  const leaves = leavesOf(body);
  return {
    userIds: [...new Set(leaves.filter((leaf) => leaf.type === 'person_mention').map((leaf) => leaf.content))],
    room: leaves.some((leaf) => leaf.type === 'room_mention'),
  };
}

export function hasLink(body: string): boolean {
  return /:\/\/|]\(/.test(body) && leavesOf(body).some((leaf) => /^http/i.test(leaf.attrGet('href') ?? ''));
}

/** Most messages have none of these, and parsing them would cost more than storing them. */
const mayHoldMarkup = /[*_~`<[\\\n]|:\/\/|^\s*([->+]|\d+[.)])/;
const onOneLine = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

/** The body on one line without its markup, for previews and notifications. */
export function plainText(body: string, label: (reference: Reference) => string): string {
  if (!mayHoldMarkup.test(body)) return onOneLine(body);
  const pieces = leavesOf(body).map(({ type, content, block }) => {
    if (type === 'person_mention' || type === 'room_link') return label({ kind: type, id: content });
    if (type === 'room_mention') return label({ kind: type });
    return block || type.endsWith('break') ? ` ${content}` : content;
  });
  return onOneLine(pieces.join(''));
}

/** The length that the limit applies to: code points, with a reference as one. */
export function bodyLength(body: string): number {
  return [...replaceReferences(body, () => '@')].length;
}

/** The body that reads as exactly this text, on one line. */
export function literalBody(text: string): string {
  return onOneLine(text)
    .replace(/[\\*_~`[\]<>]|^[-+]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}
