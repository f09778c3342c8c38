// Written here because the maintained vCard libraries leave out version 2.1, which Android and Outlook still export.
import iconv from 'iconv-lite';
import { LRUCache } from 'lru-cache';

/** What one card says, as it says it: any text may be empty, and numbers are not yet normalised. */
export interface VCard {
  uid: string;
  /** The program that wrote it. */
  producer: string;
  name: string;
  company: string;
  title: string;
  email: string;
  /** `label` is the card's own name for the number, or its types: `Work fax`. */
  phones: { value: string; label: string }[];
  /** False when the text ends inside the card, so that its last value may be cut short. */
  whole: boolean;
}

interface Property {
  group: string;
  name: string;
  parameters: string;
  value: string;
}

const wanted = new Set([
  'BEGIN',
  'END',
  'AGENT',
  'UID',
  'PRODID',
  'FN',
  'N',
  'ORG',
  'TITLE',
  'EMAIL',
  'TEL',
  'X-ABLABEL',
]);
const labelTypes = /^(cell|mobile|iphone|home|work|fax|pager|main|car)$/;
const headReach = 1000;
const paddingReach = 80;
const valueReach = 8000;

function decodeQuotedPrintable(value: string, parameters: string): string {
  const declared = /charset="?([\w-]+)/i.exec(parameters)?.[1] ?? '';
  const charset = iconv.encodingExists(declared) ? declared : 'utf-8';
  const bytes = Buffer.from(iconv.encode(value.replace(/=[ \t]*[\r\n]+/g, ''), charset))
    .toString('latin1')
    .replace(/[\r\n]+[ \t]?/g, '')
    .replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return iconv.decode(Buffer.from(bytes, 'latin1'), charset);
}

const unfolded = (lines: string): string => lines.replace(/[\r\n]+[ \t]?/g, '');

/** Reads what stands before a value. */
function readHead(head: string): Omit<Property, 'value'> & { isQuoted: boolean } {
  const [, group = '', name = '', parameters = ''] = /^\s*(?:([\w-]+)\.)?([\w-]+)(.*):$/.exec(unfolded(head)) ?? [];
  return { group, name: name.toUpperCase(), parameters, isQuoted: /quoted-printable/i.test(parameters) };
}

/** The properties that matter. Others, photos above all, are stepped over without being copied. */
function* propertiesOf(text: string): Generator<Property> {
  const lineEnd = /[\r\n](?![ \t\r\n])|$/g;
  const endOfLine = (from: number): number => {
    lineEnd.lastIndex = from;
    return Math.min(text.length, (lineEnd.exec(text)?.index ?? text.length) + 1);
  };
  // The same few come on every card.
  const heads = new LRUCache<string, ReturnType<typeof readHead>>({ max: 100 });
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = endOfLine(start);
    const opening = text.slice(start, Math.min(end, start + headReach));
    const head = /^(?:[^:"]|"[^"]*")*:/.exec(opening)?.[0] ?? '';
    const known = heads.get(head);
    const parts = known ?? readHead(head);
    if (!known) heads.set(head, parts);
    const { group, name, parameters, isQuoted } = parts;
    // Quoted-printable has its own folding: an `=` at the end of a line, perhaps with spaces after it.
    while (
      isQuoted &&
      end < text.length &&
      /=[ \t]*(\r*\n|\r)$/.test(text.slice(Math.max(start, end - paddingReach), end))
    ) {
      if (/^END:VCARD/i.test(text.slice(end, end + 9))) break;
      end = endOfLine(end);
    }
    if (!wanted.has(name)) continue;
    const raw = text.slice(start + head.length, Math.min(end, start + valueReach));
    yield { group, name, parameters, value: isQuoted ? decodeQuotedPrintable(raw, parameters) : unfolded(raw) };
  }
}

const unescaped = (value = ''): string =>
  (value.includes('\\')
    ? value.replace(/\\([\\,;:nN])/g, (_, mark: string) => (/n/i.test(mark) ? ' ' : mark))
    : value
  ).trim();

const partsOf = (value: string): string[] =>
  !value.includes('\\')
    ? value.split(';')
    : Array.from(`${value};`.matchAll(/((?:\\.|[^;])*);/gs), ([, part = '']) => part);

function nameFromParts(value: string): string {
  const [family, given, middle] = partsOf(value).map((part) => unescaped(part.replace(/(?<!\\),/g, ' ')));
  return [given, middle, family].filter(Boolean).join(' ');
}

function labelFrom(types: string[]): string {
  const words = [...new Set(types.map((type) => type.replace(/cell|iphone/, 'mobile')))].join(' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function toCard(properties: Property[], whole: boolean): VCard {
  const first = (wantedName: string): string =>
    properties.find(({ name, value }) => name === wantedName && value.trim())?.value ?? '';
  const labels = new Map(
    properties.filter(({ name }) => name === 'X-ABLABEL').map(({ group, value }) => [group, value]),
  );
  const phones = properties
    .filter(({ name, value }) => name === 'TEL' && value.trim())
    .map(({ group, parameters, value }) => {
      const types = (parameters.toLowerCase().match(/[a-z]+/g) ?? []).filter((word) => labelTypes.test(word));
      // Apple wraps the labels that it translates: _$!<Other>!$_
      const label = unescaped(group && labels.get(group)).replace(/^_\$!<(.*)>!\$_$/, '$1');
      return { value: unescaped(value).replace(/^tel:/i, ''), label: label || labelFrom(types) };
    });
  return {
    uid: unescaped(first('UID')),
    producer: first('PRODID'),
    name: unescaped(first('FN')) || nameFromParts(first('N')),
    company: unescaped(partsOf(first('ORG'))[0]),
    title: unescaped(first('TITLE')),
    email: unescaped(first('EMAIL')).replace(/^mailto:/i, ''),
    phones,
    whole,
  };
}

/** Reads vCard 2.1, 3.0 and 4.0, a card at a time. Text that holds no card gives none. */
export function* readVCards(text: string): Generator<VCard> {
  let card: Property[] | undefined;
  let inAgent = false;
  for (const property of propertiesOf(text)) {
    const mark = /^\s*vcard\s*$/i.test(property.value) && property.name;
    if (inAgent) {
      inAgent = mark !== 'END';
    } else if (mark === 'BEGIN' && card?.at(-1)?.name === 'AGENT' && !card.at(-1)?.value.trim()) {
      // Version 2.1 puts an assistant's whole card inside their principal's.
      card.pop();
      inAgent = true;
    } else if (mark === 'BEGIN' || mark === 'END') {
      if (card) yield toCard(card, true);
      card = mark === 'BEGIN' ? [] : undefined;
    } else {
      card?.push(property);
    }
  }
  if (card) yield toCard(card, false);
}
