import { idField, literalBody, markup, writeReference } from '@bpc/protocol';

const entities: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

/** Slack has these three escapes, and no others. */
export const unescape = (text: string): string => text.replace(/&(?:amp|lt|gt);/g, (found) => entities[found] ?? found);

/** Where the address is not one that a message may link to, only the label stays. */
export function link(url = '', label = url): string {
  const text = literalBody(label || url);
  return markup.validateLink(url) ? `[${text}](<${markup.normalizeLink(url)}>)` : text;
}

export const fenced = (code: string): string => `\n\`\`\`\n${code.replace(/^\n|\n$/g, '')}\n\`\`\`\n`;

/** What stands between angle brackets: a link, a mention or a date, with an optional label after a bar. */
function convertBrackets(inside: string): string {
  const [target = '', ...rest] = unescape(inside).split('|');
  const label = rest.join('|');
  if (/^!(channel|here|everyone)$/.test(target)) return writeReference({ kind: 'room_mention' });
  const personId = target.startsWith('@') && idField.safeParse(target.slice(1)).data;
  if (personId) return writeReference({ kind: 'person_mention', id: personId });
  if (/^[@#]/.test(target)) return literalBody(label ? target.charAt(0) + label : target);
  if (target.startsWith('!')) return literalBody(label || target);
  return markup.validateLink(target) ? link(target, label) : literalBody(`<${unescape(inside)}>`);
}

const pieces = new RegExp(
  [
    '```([^]+?)```',
    '(`[^`\\n]+`)',
    '<([^<>\\s][^<>\\n]*)>',
    '(https?://[^\\s<>]+)',
    '(?<![A-Za-z0-9*~])([*~])(?![\\s*~])((?:(?!\\5).)+)(?<!\\s)\\5(?![A-Za-z0-9])',
    '&(?:amp|lt|gt);|[\\\\[\\]<*~]',
  ].join('|'),
  'g',
);

/** Slack's `mrkdwn` as a message's markup. Bold and struck text double their marks, and what is text there stays text. */
export function fromMrkdwn(text: string): string {
  type Group = string | undefined;
  return text.replace(
    pieces,
    (found, block: Group, code: Group, inside: Group, url: Group, mark: Group, marked: string) => {
      if (block) return fenced(unescape(block));
      if (code ?? url) return unescape(found);
      if (inside) return convertBrackets(inside);
      if (mark) return mark + mark + fromMrkdwn(marked) + mark + mark;
      // At the start of a line, it opens a quote.
      return found === '&gt;' ? '>' : literalBody(unescape(found));
    },
  );
}
