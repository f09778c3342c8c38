import { isBlank, limits, literalBody, parseInput, Refusal, textField, writeReference } from '@bpc/protocol';
import * as z from 'zod';
import { fenced, fromMrkdwn, link, unescape } from './slackText';

// Senders differ in what they put where, so a part of the wrong shape is passed over.
const text = z.union([z.string(), z.number().transform(String)]).catch('');
const many = <Item extends z.ZodType>(item: Item): z.ZodCatch<z.ZodArray<Item>> => z.array(item).catch([]);
const parts = many(z.unknown());

/** A block, an element or a text object: they nest in each other, and share their fields. */
const partSchema = z.object({
  ...{ type: text, url: text, image_url: text, alt_text: text, name: text },
  text: z.unknown().optional(),
  accessory: z.unknown().optional(),
  fields: parts,
  elements: parts,
});

const attachmentSchema = z.object({
  ...{ pretext: text, author_name: text, title: text, title_link: text, text, image_url: text, footer: text },
  fallback: text,
  fields: many(z.object({ title: text, value: text })),
  blocks: parts,
});

const payloadSchema = z.object(
  { text, mrkdwn: z.boolean().catch(true), blocks: parts, attachments: many(attachmentSchema) },
  'Send a JSON object, such as {"text": "Hello"}.',
);

const maxDepth = 6;
const maxMessages = 10;

const lines = (all: string[]): string => all.filter((line) => !isBlank(line)).join('\n');
const bold = (body: string): string => body && `**${body}**`;
/** Keeps spaces and line breaks. */
const literal = (plain: string): string => plain.replace(/\S+/g, literalBody);

function renderPart(given: unknown, depth = 0): string {
  const part = depth < maxDepth ? partSchema.safeParse(given).data : undefined;
  if (!part) return '';
  const render = (inner: unknown): string => renderPart(inner, depth + 1);
  const wordsOf = (inner: unknown): string => text.parse(partSchema.safeParse(inner).data?.text);
  const words = text.parse(part.text);
  switch (part.type) {
    case 'mrkdwn':
      return fromMrkdwn(words);
    case 'markdown':
      return words;
    case 'plain_text':
      return literal(unescape(words));
    case 'text':
      return literal(words);
    case 'header':
      return bold(render(part.text).trim());
    case 'link':
      return link(part.url, words);
    case 'button':
      return part.url && link(part.url, wordsOf(part.text));
    case 'image':
      return depth === 0 ? link(part.image_url, part.alt_text) : '';
    case 'emoji':
      return literal(`:${part.name}:`);
    case 'broadcast':
      return writeReference({ kind: 'room_mention' });
    case 'rich_text_section':
    case 'rich_text_quote':
      return part.elements.map(render).join('');
    case 'rich_text_preformatted':
      return fenced(part.elements.map(wordsOf).join(''));
    case 'rich_text_list':
      return `${lines(part.elements.map((item) => `- ${render(item)}`))}\n`;
    default:
      return lines([part.text, ...part.fields, ...part.elements, part.accessory].map(render));
  }
}

const renderBlocks = (blocks: unknown[]): string => lines(blocks.map((block) => renderPart(block)));

function renderAttachment(attachment: z.infer<typeof attachmentSchema>): string {
  const { pretext, author_name: author, title, title_link: titleUrl, fields, footer, fallback } = attachment;
  const shown = lines([
    fromMrkdwn(pretext),
    literal(unescape(author)),
    bold(link(titleUrl, unescape(title))),
    fromMrkdwn(attachment.text),
    ...fields.map(({ title: name, value }) => `${bold(literalBody(unescape(name)))} ${fromMrkdwn(value)}`.trim()),
    renderBlocks(attachment.blocks),
    link(attachment.image_url),
    fromMrkdwn(footer),
  ]);
  return shown || fromMrkdwn(fallback);
}

/** The declared type is no guide: `curl -d` calls JSON a form. */
function readJson(raw: string): unknown {
  try {
    return JSON.parse(/^\s*[{[]/.test(raw) ? raw : (new URLSearchParams(raw).get('payload') ?? ''));
  } catch {
    throw new Refusal('invalid', 'Send JSON, as the body or as the form field "payload".');
  }
}

const upTo = `[^]{1,${limits.messageLength}}`;
const messageSized = new RegExp(`${upTo}$|${upTo}(?=\\n)|${upTo}`, 'gu');

/** The messages for a request in Slack's format. There is one, unless it is too long and is split between lines. */
export function readSlackPayload(raw: string): string[] {
  const payload = parseInput(payloadSchema, readJson(raw));
  // With blocks, `text` is only their summary.
  const main = renderBlocks(payload.blocks) || (payload.mrkdwn ? fromMrkdwn : literal)(payload.text);
  const whole = [main, ...payload.attachments.map(renderAttachment)].filter((part) => !isBlank(part)).join('\n\n');
  const bodies = (parseInput(textField, whole).match(messageSized) ?? []).filter((body) => !isBlank(body));
  if (bodies.length === 0)
    throw new Refusal('invalid', 'There is no text to post. Send "text", "blocks" or "attachments".');
  if (bodies.length > maxMessages) throw new Refusal('too_large', `This would take more than ${maxMessages} messages.`);
  return bodies.map((body) => body.trim());
}
